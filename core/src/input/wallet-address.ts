import { keccak_256 } from '@noble/hashes/sha3.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { base58, hex } from '@scure/base';
import { usdcNetworks } from '../institutions/usdc-networks';
import { accept, reject, type Parsed } from './parsed';
import { cleanText } from './text';

type WalletProblem =
  | 'wallet_invalid'
  | 'wallet_checksum'
  | 'wallet_unowned'
  | 'wallet_other_network'
  | 'wallet_other_token'
  | 'several_numbers';

const ethereumAddress = /^0x[\da-f]{40}$/i;
const base58Address = /^[1-9A-HJ-NP-Za-km-z]{26,44}$/;

const isSameAddress = (one: string, other: string) => one.toLowerCase() === other.toLowerCase();

/**
 * Reads an EIP-681 or Solana Pay link. `network` is undefined if the link names none, and null if it names
 * one that we do not send on. In a link for a token, the first address is the token's, not the recipient's.
 */
export function readPaymentLink(text: string) {
  const link = /\b(ethereum|solana):(?:pay-)?(\w{26,})(?:@(\d+))?(\/\w+)?(\?\S*)?/i.exec(text);
  if (!link) return null;
  const [, scheme = '', target = '', chainId, action, query = ''] = link;
  const parameter = (name: string) => new RegExp(`[?&]${name}=(\\w+)`).exec(query)?.[1];

  if (scheme.toLowerCase() === 'solana')
    return { address: target, token: parameter('spl-token'), network: 'solana' };
  const token = action && target;
  const named = usdcNetworks.find((each) =>
    chainId ? each.chainId === chainId : isSameAddress(each.token, token ?? ''),
  );
  return {
    address: action ? (parameter('address') ?? '') : target,
    token,
    network: named?.code ?? (chainId ? null : undefined),
  };
}

/** Parses a wallet address on `network`: alone, among other words, or in a payment link. */
export function parseWalletAddress(text: string, network?: string | null): Parsed<WalletProblem> {
  const cleaned = cleanText(text);
  const link = readPaymentLink(cleaned);
  if (link?.network === null || (network && link?.network && link.network !== network))
    return reject('wallet_other_network');
  if (link?.token && !isUsdcContract(link.token)) return reject('wallet_other_token');
  if (link) return parseLoneAddress(link.address, network);

  // Some wallets put a network's short name before the address, as in `arb1:0x…`.
  const prefix = /(?:^| )([a-z][a-z\d-]{1,9}):0x/.exec(cleaned)?.[1];
  const named = usdcNetworks.find(({ prefixes }) => prefix && prefixes?.includes(prefix));
  if (prefix && (!named || (network && named.code !== network)))
    return reject('wallet_other_network');

  const words = new Set(cleaned.match(/\b\w{26,}\b/g));
  if (words.size > 1) return reject('several_numbers');
  // Wallets show an address in groups, and chat apps break it across lines.
  const joined = parseLoneAddress(cleaned.replaceAll(' ', ''), network);
  const [word] = words;
  return joined.ok || !word ? joined : parseLoneAddress(word, network);
}

const isUsdcContract = (address: string) =>
  usdcNetworks.some(({ token }) => isSameAddress(token, address));

function parseLoneAddress(address: string, network?: string | null): Parsed<WalletProblem> {
  const isSolana = base58Address.test(address) && base58.decode(address).length === 32;
  if (!isSolana && !ethereumAddress.test(address)) {
    const isTronOrBitcoin = /^(bc1\w{20,}|[T13]\w{25,33})$/.test(address);
    return reject(isTronOrBitcoin ? 'wallet_other_network' : 'wallet_invalid');
  }
  if (network && isSolana !== (network === 'solana')) return reject('wallet_other_network');
  if (/^(0x0+|1+)$/i.test(address) || isUsdcContract(address)) return reject('wallet_unowned');
  if (isSolana) return accept(address);

  const digits = address.slice(2);
  const checked = withChecksum(digits.toLowerCase());
  const isMixedCase = /[a-f]/.test(digits) && /[A-F]/.test(digits);
  return isMixedCase && digits !== checked ? reject('wallet_checksum') : accept(`0x${checked}`);
}

/** EIP-55 capitalises each letter whose digit in the address's hash is 8 or more. */
function withChecksum(digits: string): string {
  const hash = hex.encode(keccak_256(utf8ToBytes(digits)));
  return digits.replace(/[a-f]/g, (letter, index: number) =>
    hash.charAt(index) >= '8' ? letter.toUpperCase() : letter,
  );
}

/** Groups of four, so that it can be compared by eye and can wrap. */
export const formatWalletAddress = (address: string) => address.replace(/(0x)?.{4}(?=.)/g, '$& ');
