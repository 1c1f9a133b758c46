export { RootLayout as default } from '../features/shell/root-layout';
export { CrashScreen as ErrorBoundary } from '../features/shell/crash-screen';
