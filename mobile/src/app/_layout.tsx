import { CrashScreen } from '../features/shell/crash-screen';
export { RootLayout as default } from '../features/shell/root-layout';
export { CrashScreen as ErrorBoundary };

export const unstable_settings = { screenErrorBoundary: CrashScreen };
