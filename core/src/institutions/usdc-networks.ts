import type { Institution } from './institution';

interface Network extends Institution {
  /** Set for the networks that use Ethereum's kind of address. */
  chainId?: string;
  /** Its short names in EIP-3770. */
  prefixes?: string[];
  /** The address of USDC's own contract. Money sent there is lost. */
  token: string;
}

// prettier-ignore
export const usdcNetworks: readonly Network[] = [
  { code: 'base', name: 'Base', chainId: '8453', prefixes: ['base'], token: '0x833589fCD6eDb6E08f4c7C32D4f71b54bdA02913' },
  { code: 'ethereum', name: 'Ethereum', chainId: '1', prefixes: ['eth'], token: '0xA0b86991c6218b36c1d19D4a2e9Eb0cE3606eB48' },
  { code: 'polygon', name: 'Polygon', chainId: '137', prefixes: ['pol', 'matic'], token: '0x3c499c542cEF5E3811e1192ce70d8cC03d5c3359' },
  { code: 'solana', name: 'Solana', token: 'EPjFWdd5AufqSSqeM2qN1xzybapC8G4wEGGkZwyTDt1v' },
];
