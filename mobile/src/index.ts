export { saveSession } from './api/saved-session';
export type { Device } from './device/device';
export { realDevice } from './device/real-device';
export { Root } from './root';
