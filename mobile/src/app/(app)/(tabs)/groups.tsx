export { GroupsScreen as default } from '@/groups/groups-screen';
