export { redirectSystemPath } from '@/platform-sign-in/native-intent';
