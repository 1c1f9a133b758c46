import { buffer } from 'node:stream/consumers';
import { createPdfWriter } from './features/documents/pdf-writer';
import { bankHolidaysOf } from './platform/bank-holidays';
import { dayOf } from './platform/days';

/**
 * Loads fonts, time zones and holiday rules before the server reports ready. The first use of each
 * blocks the event loop for long enough that a card decision could miss its deadline.
 */
export async function warmUp(now: Date): Promise<void> {
  const today = dayOf(now, 'Asia/Manila');
  for (const country of ['US', 'PH']) bankHolidaysOf(country)(today);

  const pdf = createPdfWriter({ title: '', language: 'en', dated: now });
  for (const style of ['title', 'body'] as const) pdf.write(style, today);
  await buffer(pdf.finish());
}
