export { RootLayout as default } from '@/navigation/root-layout';
export { CrashedScreen as ErrorBoundary } from '@/navigation/dead-ends';
