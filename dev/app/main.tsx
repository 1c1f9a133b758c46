import { Root, saveSession } from '@family/mobile/src';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { device } from './stand-ins';

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';

registerRootComponent(() => <Root apiUrl={apiUrl} device={device} />);

// The sandbox page, which the API's server serves, opens the sample family by handing in sessions.
if (Platform.OS === 'web' && parent !== window) {
  addEventListener('message', ({ origin, data }) => {
    if (origin !== apiUrl) return;
    if (data?.signInAs) void saveSession(device, data.signInAs).then(() => location.assign('/'));
    if (data?.open) location.assign(data.open);
  });
  parent.postMessage('ready', apiUrl);
}
