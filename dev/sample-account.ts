import { randomUUID } from 'node:crypto';
import type { RecipientFields, TypedAmount } from '@family/core';
import { addDays, set, startOfMonth, subDays, subMonths } from 'date-fns';
import { pino } from 'pino';
import { approvedPerson, deposit } from './people';
import type { Payment } from './stand-ins/deposits';
import { createWorld, type World } from './world';

export const SAMPLE_EMAIL = 'maria@example.com';

const HISTORY_MONTHS = 4;

const recipients = {
  nanay: {
    name: 'Luzviminda Santos',
    nickname: 'Nanay',
    currency: 'PHP',
    payoutType: 'wallet',
    walletProvider: 'gcash',
    mobile: '0917 555 4567',
  },
  tia: {
    name: 'Guadalupe Reyes Muñoz',
    nickname: 'Tía Lupe',
    currency: 'MXN',
    payoutType: 'bank',
    clabe: '012180000000048213',
  },
  kuya: {
    name: 'Jose Santos',
    nickname: 'Kuya Jojo',
    currency: 'EUR',
    payoutType: 'bank',
    iban: 'ES8999990001410000007310',
  },
  nino: {
    name: 'Niño Peña',
    currency: 'PHP',
    payoutType: 'bank',
    bankCode: 'BOPIPHMMXXX',
    accountNumber: '0000552086',
  },
} satisfies Record<string, RecipientFields>;

type Happening = { day: number; hour: number } & (
  { paid: Payment } | { to: keyof typeof recipients; sends: TypedAmount }
);

const payroll: Payment = { rail: 'ach', amountMinor: 640_00, sender: 'Harbor Clinic Payroll' };

/** A nurse in Los Angeles has part of her pay sent here, and supports relatives in three countries. */
const everyMonth = (month: number): Happening[] => [
  { day: 1, hour: 6, paid: payroll },
  { day: 2, hour: 19, to: 'nanay', sends: { targetMinor: 10_000_00 } },
  { day: 4, hour: 12, to: 'tia', sends: { targetMinor: 3_000_00 } },
  {
    day: 9,
    hour: 10,
    paid: {
      rail: 'sepa',
      amountMinor: 100_00 + 35_00 * (month % 4),
      sender: 'Clínica del Mar',
      memo: 'Translation work',
    },
  },
  { day: 15, hour: 6, paid: payroll },
  { day: 16, hour: 20, to: 'nanay', sends: { targetMinor: 6_500_00 + 500_00 * (month % 3) } },
  month % 2
    ? { day: 21, hour: 18, to: 'nino', sends: { targetMinor: 8_750_00 } }
    : { day: 22, hour: 9, to: 'kuya', sends: { sourceCents: 120_00 } },
  month % 2
    ? { day: 26, hour: 14, paid: { rail: 'usdc', amountMinor: 85_250_000, sender: '0x7a3f…c91e' } }
    : {
        day: 27,
        hour: 11,
        paid: { rail: 'spei', amountMinor: 1_200_00, sender: 'Panadería Muñoz' },
      },
];

/** Lives through the last four months, through the real use cases. A used database is left alone. */
export async function seedSampleAccount(databaseUrl: string): Promise<void> {
  // A world of its own, whose timers never start, so that only we move its clock.
  const world = await createWorld({ databaseUrl, log: pino({ level: 'error' }) });
  const { clock } = world.outside;
  const goTo = (moment: Date) => clock.moveBy(moment.getTime() - clock.now().getTime());

  if (!(await world.services.db.selectFrom('users').select('id').limit(1).executeTakeFirst())) {
    const yesterday = subDays(Date.now(), 1);
    const firstPayday = startOfMonth(subMonths(yesterday, HISTORY_MONTHS));
    let maria;
    for (let date = firstPayday; date < yesterday; date = addDays(date, 1)) {
      const happening = everyMonth(date.getMonth()).find(({ day }) => day === date.getDate());
      if (!happening) continue;
      await goTo(set(date, { hours: happening.hour, minutes: (happening.day * 17) % 60 }));
      // She signs in afresh each month, since no session would last through all of this.
      if (!maria || happening.day === 1)
        maria = await approvedPerson(world, { email: SAMPLE_EMAIL });
      await live(world, maria, happening);
    }
  }
  // Also after a seeding that was interrupted.
  if (clock.now() < new Date()) await goTo(new Date());
  await world.close();
}

async function live(
  world: World,
  { token, pin, accountId }: Awaited<ReturnType<typeof approvedPerson>>,
  happening: Happening,
): Promise<void> {
  const api = world.apiFor(token);
  if ('paid' in happening) {
    await deposit(world, accountId, happening.paid);
  } else {
    const recipient = await api.recipients.create(recipients[happening.to]);
    const quote = await api.transfers.quote({
      accountId,
      recipientId: recipient.id,
      ...happening.sends,
    });
    await api.transfers.create({ id: randomUUID(), quoteId: quote.id, confirmation: { pin } });
    await world.advance(13);
  }
}
