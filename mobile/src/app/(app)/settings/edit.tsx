export { ProfileForm as default } from '@/settings/profile-form';
