export { SignedInLayout as default } from '../../features/shell/signed-in-layout';

// A screen opened by its address has Home behind it.
export const unstable_settings = { anchor: '(tabs)' };
