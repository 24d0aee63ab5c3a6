export { NewGroupScreen as default } from '@/groups/new-group-screen';
