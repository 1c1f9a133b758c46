import type { Institution } from './institution';

/** The retail banks, by their ACH Colombia code. */
export const colombianBanks: readonly Institution[] = [
  { code: '1059', name: 'Bancamía' },
  { code: '1040', name: 'Banco Agrario' },
  { code: '1052', name: 'Banco AV Villas' },
  { code: '1032', name: 'Banco Caja Social' },
  { code: '1066', name: 'Banco Cooperativo Coopcentral' },
  { code: '1001', name: 'Banco de Bogotá' },
  { code: '1023', name: 'Banco de Occidente' },
  { code: '1062', name: 'Banco Falabella' },
  { code: '1063', name: 'Banco Finandina' },
  { code: '1012', name: 'Banco GNB Sudameris' },
  { code: '1060', name: 'Banco Pichincha' },
  { code: '1002', name: 'Banco Popular' },
  { code: '1069', name: 'Banco Serfinanza' },
  { code: '1053', name: 'Banco W' },
  { code: '1007', name: 'Bancolombia', shortName: 'Bancolombia' },
  { code: '1061', name: 'Bancoomeva' },
  { code: '1013', name: 'BBVA Colombia', shortName: 'BBVA' },
  { code: '1051', name: 'Banco Davivienda', shortName: 'Davivienda' },
  { code: '1014', name: 'Itaú' },
  { code: '1070', name: 'Lulo Bank' },
  { code: '1067', name: 'Mibanco' },
  { code: '1019', name: 'Scotiabank Colpatria' },
];

export const colombianWallets: readonly Institution[] = [
  { code: 'nequi', name: 'Nequi' },
  { code: 'daviplata', name: 'DaviPlata' },
];
