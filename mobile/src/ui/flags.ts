import type { Country } from '@family/core';
import * as svgs from 'country-flag-icons/string/1x1';

export const flagSvgs: Record<Country | 'EU', string> = svgs;
