import {
  arrivalBy,
  countryOfDestination,
  plusBusinessDays,
  type RecipientDetails,
} from '@family/core';
import { dayOf } from '../../platform/days';
import type { PayoutRail } from '../../platform/tables';

/** The day by which the recipient has the money, in their own country. */
export function dateAvailable({
  createdAt,
  rail,
  recipient,
}: {
  createdAt: Date;
  rail: PayoutRail;
  recipient: RecipientDetails;
}): string {
  const sentOn = dayOf(createdAt, timeZoneOf(countryOfDestination(recipient) ?? recipient.country));
  return arrivalBy(rail) === 'instant' ? sentOn : plusBusinessDays(sentOn, 1);
}

const outsideCentralEurope = Object.entries({
  'Asia/Manila': 'PH',
  'America/Mexico_City': 'MX',
  'Europe/Lisbon': 'GB GG IE IM IS JE PT',
  'Europe/Athens': 'AX BG CY EE FI GR LT LV MD RO',
});

const timeZoneOf = (country: string) =>
  outsideCentralEurope.find(([, countries]) => countries.includes(country))?.[0] ??
  'Europe/Brussels';
