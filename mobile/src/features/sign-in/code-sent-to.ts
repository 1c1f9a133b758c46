import { atom } from 'jotai';

/** In memory and not in the address bar, where a shared computer would remember it. */
export const codeSentToAtom = atom('');
