import { readFile } from 'node:fs/promises';
import { person } from '../../support/callers';
import { test as base } from './journey';

export const test = base.extend({
  /** She has sent Nanay ₱10,000, and has $820.71 left. The app is open on Home. */
  async maria({ world, phone }, provide) {
    const maria = await person(world.url, { balanceCents: 1_000_00 });
    const transfer = await maria.send({ targetMinor: 10_000_00, note: 'Matrícula' });
    await world.advance(15);
    await phone.openAs(maria);
    await phone.sees('$820.71');
    await provide({ ...maria, transfer });
  },
});

export const openTransfer = (phone) => phone.tap(/^Nanay.*\$177\.30/);

export async function downloadBy(phone, button) {
  const [file] = await Promise.all([phone.page.waitForEvent('download'), phone.tap(button)]);
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}

export const subjectsTo = async (outside, email) =>
  (await outside.get(`/dev/mail?to=${email}`)).map(({ subject }) => subject);
