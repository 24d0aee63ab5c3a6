export { InviteScreen as default } from '@/friends/invite-screen';
