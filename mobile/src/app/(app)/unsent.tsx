export { UnsentScreen as default } from '@/offline/unsent-screen';
