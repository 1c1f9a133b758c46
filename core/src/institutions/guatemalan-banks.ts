import type { Institution } from './institution';

/** The retail banks, by BIC. */
export const guatemalanBanks: readonly Institution[] = [
  { code: 'AGROGTGC', name: 'Banco Agromercantil', shortName: 'BAM' },
  { code: 'AZTKGTGC', name: 'Banco Azteca' },
  { code: 'AMCNGTGT', name: 'Banco de América Central', shortName: 'BAC' },
  { code: 'ANTGGTG1', name: 'Banco de Antigua' },
  { code: 'BRRLGTGC', name: 'Banco de Desarrollo Rural', shortName: 'Banrural' },
  { code: 'TRAJGTGC', name: 'Banco de los Trabajadores', shortName: 'Bantrab' },
  { code: 'FCOHGTGC', name: 'Banco Ficohsa' },
  { code: 'GTCOGTGC', name: 'Banco G&T Continental', shortName: 'G&T Continental' },
  { code: 'INDLGTGC', name: 'Banco Industrial', shortName: 'Banco Industrial' },
  { code: 'BPRCGTGC', name: 'Banco Promerica' },
  { code: 'CHNAGTGC', name: 'Crédito Hipotecario Nacional' },
  { code: 'VIVBGTG1', name: 'Vivibanco' },
];
