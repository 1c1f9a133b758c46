export { SignedInLayout as default } from '../../features/shell/signed-in-layout';

// When a screen is opened by a link, Back leads to Home.
export const unstable_settings = { anchor: '(tabs)' };
