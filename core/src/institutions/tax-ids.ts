const countriesByName = {
  TIN: 'PH BD NG TZ UG',
  RFC: 'MX',
  'DNI / NIE': 'ES',
  NIF: 'PT',
  'Steuer-ID': 'DE',
  'numéro fiscal': 'FR',
  'codice fiscale': 'IT',
  BSN: 'NL',
  PPSN: 'IE',
  PESEL: 'PL',
  CNP: 'RO',
  'National Insurance': 'GB',
  SIN: 'CA',
  TFN: 'AU',
  IRD: 'NZ',
  PAN: 'IN',
  'mã số thuế': 'VN',
  NPWP: 'ID',
  NIT: 'GT CO SV BO',
  RTN: 'HN',
  RUC: 'PE EC PA PY NI',
  RUT: 'CL',
  'CUIT / CUIL': 'AR',
  CPF: 'BR',
};

/** What people in a country call their tax ID. Undefined where we do not know. */
export const taxIdNameIn = (country: string) =>
  Object.entries(countriesByName).find(([, countries]) =>
    countries.split(' ').includes(country),
  )?.[0];
