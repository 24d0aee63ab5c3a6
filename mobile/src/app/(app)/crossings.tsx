export { CrossingsScreen as default } from '@/timeline/crossings-screen';
