import { realDevice, Root, saveSession } from '@family/mobile/src';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { standInsFor } from './stand-ins';

const device = { ...realDevice, ...standInsFor(realDevice) };
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';

registerRootComponent(() => <Root apiUrl={apiUrl} device={device} />);

// The sandbox page, which the API's server serves, opens the sample account by handing in a session.
if (Platform.OS === 'web' && parent !== window) {
  addEventListener('message', ({ origin, data }) => {
    if (origin === apiUrl && data?.signInAs)
      void saveSession(device, data.signInAs).then(() => location.assign('/'));
  });
  parent.postMessage('ready', apiUrl);
}
