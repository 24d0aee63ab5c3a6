export { FestivalsScreen as default } from '@/festivals/festivals-screen';
