export { AcceptScreen as default } from '@/group-trips/accept-screen';
