export { ColoursScreen as default } from '@/colours/colours-screen';
