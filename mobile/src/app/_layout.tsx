import { CrashScreen } from '../features/shell/crash-screen';
export { AppCrashScreen as ErrorBoundary } from '../features/shell/crash-screen';
export { RootLayout as default } from '../features/shell/root-layout';

export const unstable_settings = { screenErrorBoundary: CrashScreen };
