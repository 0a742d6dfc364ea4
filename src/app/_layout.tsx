export { CrashScreen as ErrorBoundary } from '@/components/common/CrashScreen';
export { RootNavigator as default } from '@/components/providers/RootNavigator';
