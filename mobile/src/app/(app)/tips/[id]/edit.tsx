export { EditTipScreen as default } from '@/tips/tip-screens';
