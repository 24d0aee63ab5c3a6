export { MissingScreen as default } from '@/navigation/dead-ends';
