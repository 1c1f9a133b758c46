import { expect, test } from 'vitest';
import { parseWalletAddress } from './wallet-address';

// The first of EIP-55's own examples.
const address = '0x5aAeb6053F3E94C9b9A09f33669435E7Ef1BeAed';
const solana = '7EcDhSYGxXyscszYEp35KHN8vvw3svAuLKTzXwCFLtV';
const baseUsdc = '0x833589fCD6eDb6E08f4c7C32D4f71b54bdA02913';
const solanaUsdc = 'EPjFWdd5AufqSSqeM2qN1xzybapC8G4wEGGkZwyTDt1v';

test.each([
  ['base', address, address],
  ['base', address.toLowerCase(), address],
  ['base', `0x${address.slice(2).toUpperCase()}`, address],
  ['base', `${address.slice(0, 30)}\n${address.slice(30)}`, address],
  ['base', `My wallet is ${address}.`, address],
  ['base', `ethereum:${address}`, address],
  ['base', `ethereum:${baseUsdc}@8453/transfer?address=${address}&uint256=5e6`, address],
  ['solana', solana, solana],
  ['solana', `solana:${solana}?amount=5&spl-token=${solanaUsdc}`, solana],
  ['base', address.replace('aA', 'aa'), 'wallet_checksum'],
  ['base', address.slice(0, -1), 'wallet_invalid'],
  ['base', `0x${'0'.repeat(40)}`, 'wallet_unowned'],
  ['polygon', baseUsdc, 'wallet_unowned'],
  ['solana', solanaUsdc, 'wallet_unowned'],
  ['solana', '1'.repeat(32), 'wallet_unowned'],
  ['solana', address, 'wallet_other_network'],
  ['ethereum', solana, 'wallet_other_network'],
  ['base', 'TR7NHqjeKQxGTCi8q8ZY4pL8otSzgjLj6t', 'wallet_other_network'],
  ['polygon', `ethereum:${address}@8453`, 'wallet_other_network'],
  ['base', `ethereum:${address}@42161`, 'wallet_other_network'],
  ['ethereum', `ethereum:0x${'d'.repeat(40)}@1/transfer?address=${address}`, 'wallet_other_token'],
])('on %s, %j gives %s', (network, typed, result) => {
  const { value, reason } = parseWalletAddress(typed, network);
  expect(value ?? reason).toBe(result);
});
