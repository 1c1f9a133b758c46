import { withPlainLetters, withTerritoryAsState } from '@family/core';
import type Lithic from 'lithic';
import type { Shipment } from '../../ports/card-issuer';
import { addressOf } from './holders';

/** The most letters of a first and last name together that fit on a card. */
const NAME_LENGTH = 25;

/** Shortens a name as a bank would: first without middle names, and then to an initial. */
function printedName({ givenName, familyName = givenName }: Shipment) {
  const [given, last] = [
    withPlainLetters(givenName),
    withPlainLetters(familyName).slice(0, NAME_LENGTH - 1),
  ];
  const first = [given, given.replace(/ .*/, '')].find(
    (name) => name.length + last.length <= NAME_LENGTH,
  );
  return { first_name: first ?? given.slice(0, 1), last_name: last };
}

export function shippingOf(shipment: Shipment, productId: string) {
  const { country, address } = withTerritoryAsState(shipment);
  const { address1, address2, city, state, postal_code, ...rest } = addressOf({ country, address });
  return {
    product_id: productId,
    shipping_address: {
      ...printedName(shipment),
      ...rest,
      // An order's address has been checked against these lengths. A renewal uses the holder's own, which has not.
      address1: address1.slice(0, 40),
      address2: [address1.slice(40), address2].filter(Boolean).join(' ').slice(0, 40) || undefined,
      city: city.slice(0, 30),
      state: state || (address.region ?? '').slice(0, 24),
      postal_code: postal_code || '00000',
    },
  } satisfies Lithic.CardRenewParams;
}
