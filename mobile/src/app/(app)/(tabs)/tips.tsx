export { TipsScreen as default } from '@/tips/tips-screen';
