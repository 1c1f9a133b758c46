import {
  arrivalBy,
  countryOfDestination,
  isLargeClosingPayout,
  LARGE_CLOSING_WAIT_HOURS,
  plusBusinessDays,
  type RecipientDetails,
} from '@family/core';
import { addHours, addMinutes, addSeconds } from 'date-fns';
import { bankHolidaysOf } from '../../platform/bank-holidays';
import { dayOf } from '../../platform/days';
import type { PayoutRail, TransferState } from '../../platform/tables';

/** Long enough to see a mistake and tap Cancel. */
const DISPATCH_DELAY_SECONDS = 10;
const INSTANT_IS_LATE_AFTER_MINUTES = 15;

interface Sent {
  createdAt: Date;
  closing: boolean;
  sourceCents: number;
}

type Addressed = Sent & { rail: PayoutRail; recipient: RecipientDetails };

export const leavesAt = (transfer: Sent) =>
  isLargeClosingPayout(transfer)
    ? addHours(transfer.createdAt, LARGE_CLOSING_WAIT_HOURS)
    : addSeconds(transfer.createdAt, DISPATCH_DELAY_SECONDS);

/** When a transfer is refunded, if a problem on our side has kept it from leaving until then. */
export const givenUpAt = (transfer: Sent) => addHours(leavesAt(transfer), 3 * 24);

const countryOf = ({ recipient }: Addressed) =>
  countryOfDestination(recipient) ?? recipient.country;

const dayThere = (transfer: Addressed, moment: Date) =>
  dayOf(moment, timeZoneOf(countryOf(transfer)));

function promisedDay(transfer: Addressed): string {
  const leavesOn = dayThere(transfer, leavesAt(transfer));
  if (arrivalBy(transfer.rail) === 'instant') return leavesOn;
  return plusBusinessDays(leavesOn, 1, bankHolidaysOf(countryOf(transfer)));
}

/** The day that the recipient got the money, or else the day promised, in their own country. */
export const dateAvailable = (transfer: Addressed & { state: TransferState; updatedAt: Date }) =>
  transfer.state === 'completed' ? dayThere(transfer, transfer.updatedAt) : promisedDay(transfer);

export const isOverdue = (transfer: Addressed, now: Date) =>
  arrivalBy(transfer.rail) === 'instant'
    ? now > addMinutes(leavesAt(transfer), INSTANT_IS_LATE_AFTER_MINUTES)
    : dayThere(transfer, now) > promisedDay(transfer);

const outsideCentralEurope = Object.entries({
  'Asia/Manila': 'PH',
  'America/Mexico_City': 'MX',
  'Europe/Lisbon': 'GB GG IE IM IS JE PT',
  'Europe/Athens': 'AX BG CY EE FI GR LT LV MD RO',
});

const timeZoneOf = (country: string) =>
  outsideCentralEurope.find(([, countries]) => countries.includes(country))?.[0] ??
  'Europe/Brussels';
