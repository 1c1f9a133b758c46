import type { Device } from '@family/mobile/src';
import { Alert, Platform } from 'react-native';

const TITLE = 'Stand-in wallet';

/** Like a real wallet's sheet, it belongs to the system and covers whatever the app shows. */
function ask(question: string): Promise<boolean> {
  return new Promise((resolve) => {
    const choices = [
      { text: 'Not now', onPress: () => resolve(false) },
      { text: 'Add card', onPress: () => resolve(true) },
    ];
    if (Platform.OS !== 'web') return Alert.alert(TITLE, question, choices);

    const sheet = document.body.appendChild(document.createElement('dialog'));
    sheet.style.cssText =
      'display: grid; gap: 10px; width: 70%; border: 0; border-radius: 20px; font: 16px system-ui';
    const add = (tag: string, textContent: string) =>
      sheet.appendChild(Object.assign(document.createElement(tag), { textContent }));
    add('strong', TITLE);
    add('span', question);
    for (const { text, onPress } of choices) {
      const button = add('button', text);
      button.style.cssText = 'height: 44px; border: 0; border-radius: 12px; font: inherit';
      button.addEventListener('click', () => {
        onPress();
        sheet.close();
      });
    }
    sheet.addEventListener('close', () => {
      resolve(false);
      sheet.remove();
    });
    sheet.showModal();
  });
}

export const wallet: Device['wallet'] = {
  isAvailable: () => Promise.resolve(true),
  async add({ last4, holderName }, answer) {
    await answer({ wallet: 'apple', nonce: String(Date.now()) });
    return ask(`Add ${holderName}'s card ending in ${last4}?`);
  },
};
