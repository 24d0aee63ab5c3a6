export { BlockedScreen as default } from '@/friends/blocked-screen';
