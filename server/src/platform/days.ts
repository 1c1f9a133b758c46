import { tz, tzOffset } from '@date-fns/tz';
import { addMinutes, parseISO, setHours } from 'date-fns';

/** `YYYY-MM-DD`, in that zone. */
export const dayOf = (moment: Date, timeZone: string) =>
  addMinutes(moment.getTime(), tzOffset(timeZone, moment)).toISOString().slice(0, 10);

/** The moment when a day, or the given hour of that day, begins in that time zone. */
export const startOf = (day: string, timeZone: string, hour = 0) =>
  new Date(setHours(parseISO(day, { in: tz(timeZone) }), hour));
