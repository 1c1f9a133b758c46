import type * as NativeWallet from '@expensify/react-native-wallet';
import { Platform } from 'react-native';
import type { Device } from './device';

type Add = NonNullable<Device['wallet']>['add'];
type Answer = Parameters<Add>[1];
type Card = Omit<NativeWallet.IOSCardData, 'cardDescription'>;

/** From app.config.ts: the platforms whose wallet has approved this app. */
type Approvals = Partial<Record<typeof Platform.OS, { network: string }>>;

// Loads the module on first use, because importing it throws in a build without its native code.
// This also keeps it out of the web bundle.
function load(): typeof NativeWallet {
  if (Platform.OS !== 'web') return require('@expensify/react-native-wallet');
  throw new Error('A browser is not a phone');
}

export function phoneWallet(approvals: Approvals = {}): Device['wallet'] {
  const approval = approvals[Platform.OS];
  if (!approval) return undefined;
  return {
    async isAvailable() {
      try {
        return await load().checkWalletAvailability();
      } catch {
        return false;
      }
    },

    async add({ last4, holderName }, answer) {
      const card = { network: approval.network, lastDigits: last4, cardHolderName: holderName };
      const status = await (Platform.OS === 'ios' ? addToApple : addToGoogle)(card, answer);
      if (status === 'error') throw new Error('The wallet did not take the card');
      return status === 'success';
    },
  };
}

function addToApple(card: Card, answer: Answer) {
  return new Promise<NativeWallet.TokenizationStatus>((resolve, reject) => {
    async function encrypt(nonce: string, nonceSignature: string, [certificate]: string[]) {
      const pass = await answer({ wallet: 'apple', certificate, nonce, nonceSignature }).catch(
        reject,
      );
      // An empty pass closes Apple's sheet. Rejecting would leave it covering our error.
      return {
        encryptedPassData: pass?.payload ?? '',
        activationData: pass?.activationData ?? '',
        ephemeralPublicKey: pass?.ephemeralPublicKey ?? '',
      };
    }
    load()
      .addCardToAppleWallet({ ...card, cardDescription: 'Family Account' }, encrypt)
      .then(resolve, reject);
  });
}

async function addToGoogle(card: Card, answer: Answer) {
  const system = load();
  const { deviceID, walletAccountID } = await system.getSecureWalletInfo();
  const { payload } = await answer({
    wallet: 'google',
    deviceId: deviceID,
    walletAccountId: walletAccountID,
  });
  return system.addCardToGoogleWallet({
    ...card,
    opaquePaymentCard: payload,
    // The library requires an address, which it uses only to prefill Google's form.
    userAddress: {
      name: card.cardHolderName,
      addressOne: '',
      locality: '',
      administrativeArea: '',
      postalCode: '',
      countryCode: '',
      phoneNumber: '',
    },
  });
}
