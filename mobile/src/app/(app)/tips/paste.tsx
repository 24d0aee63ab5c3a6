export { PasteScreen as default } from '@/tips/paste-screen';
