export { ProfileScreen as default } from '@/friends/profile-screen';
