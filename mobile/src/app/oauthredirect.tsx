export { ProviderReturn as default } from '@/platform-sign-in/provider-return';
