export { CrashScreen as ErrorBoundary } from '@/components/app/CrashScreen';
export { RootLayout as default } from '@/components/app/RootLayout';

// Keeps the tabs below a screen that a link opens, so that Back has somewhere to go.
export const unstable_settings = { anchor: '(tabs)' };
