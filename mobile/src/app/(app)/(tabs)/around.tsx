export { AroundScreen as default } from '@/around/around-screen';
