export { NewTipScreen as default } from '@/tips/tip-screens';
