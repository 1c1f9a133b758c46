import {
  arrivalBy,
  businessDaysOf,
  corridors,
  countryOfDestination,
  isLargeClosingPayout,
  LARGE_CLOSING_WAIT_HOURS,
  plusBusinessDays,
  type PayoutRail,
  type RecipientDetails,
} from '@family/core';
import { addHours, addMinutes, addSeconds } from 'date-fns';
import { bankHolidaysOf } from '../../platform/bank-holidays';
import { dayOf } from '../../platform/days';
import type { TransferState } from '../../platform/tables';

/** Long enough to see a mistake and tap Cancel. */
const DISPATCH_DELAY_SECONDS = 10;
const minutesUntilLate = (rail: PayoutRail) => (arrivalBy(rail) === 'instant' ? 15 : 60);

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

const dayThere = (transfer: Addressed, moment: Date) => dayOf(moment, timeZoneOf(transfer));

function promisedDay(transfer: Addressed): string {
  const leavesOn = dayThere(transfer, leavesAt(transfer));
  return plusBusinessDays(
    leavesOn,
    businessDaysOf(transfer.rail),
    bankHolidaysOf(countryOf(transfer)),
  );
}

/** The day that the recipient got the money, or else the day promised, in their own country. */
export const dateAvailable = (transfer: Addressed & { state: TransferState; updatedAt: Date }) =>
  transfer.state === 'completed' ? dayThere(transfer, transfer.updatedAt) : promisedDay(transfer);

export const isOverdue = (transfer: Addressed, now: Date) =>
  businessDaysOf(transfer.rail) === 0
    ? now > addMinutes(leavesAt(transfer), minutesUntilLate(transfer.rail))
    : dayThere(transfer, now) > promisedDay(transfer);

const outsideCentralEurope = Object.entries({
  'Europe/Lisbon': 'GB GG IE IM IS JE PT',
  'Europe/Athens': 'AX BG CY EE FI GR LT LV MD RO',
});

const timeZoneOf = (transfer: Addressed) =>
  outsideCentralEurope.find(([, countries]) => countries.includes(countryOf(transfer)))?.[0] ??
  corridors[transfer.recipient.currency].timeZone;
