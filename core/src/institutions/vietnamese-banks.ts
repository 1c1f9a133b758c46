import type { Institution } from './institution';

/** The larger retail banks, by BIC. */
export const vietnameseBanks: readonly Institution[] = [
  { code: 'ASCBVNVX', name: 'Asia Commercial Bank', shortName: 'ACB' },
  { code: 'VBAAVNVX', name: 'Agribank', shortName: 'Agribank' },
  { code: 'BIDVVNVX', name: 'BIDV', shortName: 'BIDV' },
  { code: 'EBVIVNVX', name: 'Eximbank' },
  { code: 'HDBCVNVX', name: 'HDBank' },
  { code: 'MSCBVNVX', name: 'MB Bank', shortName: 'MB Bank' },
  { code: 'MCOBVNVX', name: 'MSB' },
  { code: 'ORCOVNVX', name: 'OCB' },
  { code: 'SGTTVNVX', name: 'Sacombank', shortName: 'Sacombank' },
  { code: 'SEAVVNVX', name: 'SeABank' },
  { code: 'SHBAVNVX', name: 'SHB' },
  { code: 'VTCBVNVX', name: 'Techcombank', shortName: 'Techcombank' },
  { code: 'TPBVVNVX', name: 'TPBank' },
  { code: 'VNIBVNVX', name: 'VIB' },
  { code: 'BFTVVNVX', name: 'Vietcombank', shortName: 'Vietcombank' },
  { code: 'ICBVVNVX', name: 'VietinBank', shortName: 'VietinBank' },
  { code: 'VPBKVNVX', name: 'VPBank' },
];
