import { Dimensions } from 'react-native';
import { Icon } from '../../../mobile/src/ui/icon';
import { person } from '../../support/callers';
import { apiUrl } from '../support/outside';
import { phone } from '../support/phone';
import { openAs } from '../support/steps';

const usualWindow = Dimensions.get('window');

afterAll(() => Dimensions.set({ window: usualWindow }));

// By Inter's own metrics, the three buttons with icons need a window of 358 in English, and of 398
// in Filipino.
test.each([
  ['fil', 393, 0, 'Tumanggap'],
  ['fil', 412, 1, 'Tumanggap'],
  ['en', 356, 0, 'Receive'],
  ['en', 360, 1, 'Receive'],
])(
  "to keep to one line in %s at %i points, Home's actions have %i icon",
  async (language, width, icons, name) => {
    Dimensions.set({ window: { ...usualWindow, width, fontScale: 1 } });
    await phone.device.storage.setItem('language', language);
    await openAs(await person(apiUrl));
    expect((await phone.control('button', name)).findAllByType(Icon)).toHaveLength(icons);
  },
);
