import { NativeModules, Platform } from 'react-native';
import { phoneWallet } from '../../mobile/src/device/phone-wallet';

// The library's own JavaScript runs, from its compiled build. Only its native half is replaced.
jest.mock('@expensify/react-native-wallet', () =>
  jest.requireActual('@expensify/react-native-wallet/lib/commonjs'),
);

const [ADDED, CLOSED, FAILED] = [0, 1, -1];

const native = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  checkWalletAvailability: jest.fn(),
  ensureGoogleWalletInitialized: async () => true,
  getSecureWalletInfo: async () => ({ deviceID: 'device', walletAccountID: 'account' }),
  addCardToGoogleWallet: jest.fn(),
  IOSPresentAddPaymentPassView: jest.fn(),
  IOSHandleAddPaymentPassResponse: jest.fn(async ({ encryptedPassData }) => {
    if (!encryptedPassData) throw new Error('The sheet closed on an empty pass');
    return null;
  }),
};
NativeModules.RNWallet = native;

const approval = { network: 'visa' };
const wallet = phoneWallet({ [Platform.OS]: approval });
const pass = { payload: 'pass', activationData: 'activation', ephemeralPublicKey: 'key' };

const expected = Platform.select({
  ios: {
    challenge: { wallet: 'apple', certificate: 'leaf', nonce: 'once', nonceSignature: 'signed' },
    handOver: native.IOSHandleAddPaymentPassResponse,
    handed: { encryptedPassData: 'pass', activationData: 'activation', ephemeralPublicKey: 'key' },
    handedOnRefusal: [{ encryptedPassData: '' }],
  },
  android: {
    challenge: { wallet: 'google', deviceId: 'device', walletAccountId: 'account' },
    handOver: native.addCardToGoogleWallet,
    handed: { opaquePaymentCard: 'pass', network: 'visa', lastDigits: '4242' },
    handedOnRefusal: [],
  },
});

function add(status, answer = async () => pass) {
  native.addCardToGoogleWallet.mockResolvedValue(status);
  native.IOSPresentAddPaymentPassView.mockResolvedValue({
    status,
    nonce: 'once',
    nonceSignature: 'signed',
    certificates: ['leaf', 'authority'],
  });
  return wallet.add({ last4: '4242', holderName: 'Maria Reyes' }, answer);
}

test("a build has no wallet without its own platform's approval", () => {
  expect(phoneWallet()).toBeUndefined();
  expect(phoneWallet({ [Platform.OS === 'ios' ? 'android' : 'ios']: approval })).toBeUndefined();
});

test('the wallet is available only when the phone says so', async () => {
  native.checkWalletAvailability
    .mockResolvedValueOnce(true)
    .mockResolvedValueOnce(false)
    .mockRejectedValueOnce(new Error('No wallet is installed'));
  expect(await wallet.isAvailable()).toBe(true);
  expect(await wallet.isAvailable()).toBe(false);
  expect(await wallet.isAvailable()).toBe(false);
});

test("the wallet's challenge reaches the issuer, and the issuer's pass the wallet", async () => {
  const answer = jest.fn(async () => pass);
  expect(await add(ADDED, answer)).toBe(true);
  expect(answer).toHaveBeenCalledWith(expected.challenge);
  expect(expected.handOver).toHaveBeenCalledWith(expect.objectContaining(expected.handed));
});

test('a closed sheet is told apart from a failure', async () => {
  expect(await add(CLOSED)).toBe(false);
  await expect(add(FAILED)).rejects.toThrow('did not take the card');
});

test("the server's refusal comes back as it was, and leaves no sheet waiting", async () => {
  const wrongPin = new Error('Wrong PIN');
  await expect(add(ADDED, () => Promise.reject(wrongPin))).rejects.toBe(wrongPin);
  expect(expected.handOver.mock.calls.flat()).toMatchObject(expected.handedOnRefusal);
});
