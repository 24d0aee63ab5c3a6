export { JoinScreen as default } from '@/groups/join-screen';
