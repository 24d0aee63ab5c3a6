export { SwitchesScreen as default } from '@/settings/switches-screen';
