import { plusDays, plusMonths } from '@family/core';
import { proofCodeOf } from '@family/server';
import { eachMonthOfInterval, subDays, subMonths } from 'date-fns';
import { randomUUID } from 'node:crypto';
import { pino } from 'pino';
import { approvedPerson, deposit } from './people';
import {
  happeningsIn,
  landlord,
  mariasBank,
  relativesOf,
  sampleEmails,
  sampleMerchantCodes,
  type Happening,
} from './sample-month';
import { swipe } from './stand-ins/purchases';
import { createWorld, type World } from './world';

const HISTORY_MONTHS = 4;

/** Lives through the last four months, through the real use cases. A used database is left alone. */
export async function seedSampleFamily(databaseUrl: string): Promise<void> {
  // A world of its own, whose timers never start, so that only we move its clock.
  const world = await createWorld({ databaseUrl, log: pino({ level: 'error' }) });
  const { clock } = world.outside;
  async function goTo(moment: Date) {
    await clock.moveBy(moment.getTime() - clock.now().getTime());
    await world.runDue();
  }

  if (!(await world.services.db.selectFrom('users').select('id').limit(1).executeTakeFirst())) {
    const end = subDays(Date.now(), 1);
    for (const month of eachMonthOfInterval({ start: subMonths(end, HISTORY_MONTHS), end })) {
      await goTo(month);
      // Afresh each month, since no session would last through all of this.
      const family = await signInFamily(world);
      for (const happening of happeningsIn(month.getMonth())) {
        const { day, hour } = happening;
        const moment = new Date(
          Date.UTC(month.getFullYear(), month.getMonth(), day, hour, (day * 17) % 60),
        );
        if (moment > end) break;
        await goTo(moment);
        await live(world, family, happening);
      }
    }
    await addBankAndSavings(world);
    // Otherwise each of these sign-ins would be listed among the family's devices.
    await world.services.db.deleteFrom('sessions').execute();
  }
  // Also after a seeding that was interrupted.
  if (clock.now() < new Date()) await goTo(new Date());
  await world.close();
}

async function addBankAndSavings(world: World): Promise<void> {
  const { token, pin, accountId } = await approvedPerson(world, { email: sampleEmails.maria });
  const api = world.apiFor(token);
  const bank = await api.banks.link({ ...mariasBank, accountId, confirmation: { pin } });
  await api.banks.prove({ id: bank.id, code: proofCodeOf(world.services, bank.id) });
  await api.recipients.create(landlord);

  const goalOn = `${plusMonths(new Date().toISOString().slice(0, 7), 5)}-01`;
  const jar = await api.jars.create({
    accountId,
    name: "Niño's tuition",
    goal: { minor: 60_000_00, currency: 'PHP' },
    goalOn,
  });
  await api.jars.deposit({ id: jar.id, moveId: randomUUID(), amountCents: 300_00 });

  const { items } = await api.recipients.list();
  await api.plans.save({
    id: randomUUID(),
    accountId,
    sends: items.flatMap(({ id: recipientId, nickname }) =>
      nickname === 'Nanay' ? { recipientId, targetMinor: 5_000_00 } : [],
    ),
    savings: [{ jarId: jar.id, amountCents: 50_00 }],
    repeat: 'monthly',
    startsOn: plusDays(new Date().toISOString().slice(0, 10), 5),
    timeZone: 'America/Los_Angeles',
    automatic: { maxCents: 150_00 },
    confirmation: { pin },
  });
  await api.rates.addAlert({ currency: 'PHP', rate: '58' });

  for (const { id, nickname, spending } of (await api.family.list({ accountId })).items) {
    const recipient = items.find((each) => nickname && each.nickname === nickname);
    const confirmation = { pin };
    if (recipient)
      await api.family.link({
        id,
        recipientId: recipient.id,
        maySend: nickname === 'Nanay',
        confirmation,
      });
    if (spending && nickname === 'Kuya')
      await api.family.setTerms({
        ...spending,
        id,
        nickname,
        visibility: 'everything',
        isDeputy: true,
        confirmation,
      });
  }
}

async function signInFamily(world: World) {
  const maria = await approvedPerson(world, { email: sampleEmails.maria });
  const { nanay, kuya } = relativesOf(maria.accountId);
  return {
    maria,
    nanay: await approvedPerson(world, nanay),
    kuya: await approvedPerson(world, kuya),
  };
}

async function live(
  world: World,
  family: Awaited<ReturnType<typeof signInFamily>>,
  happening: Happening,
): Promise<void> {
  const { token, pin, accountId } = family.maria;
  if ('paid' in happening) {
    await deposit(world, accountId, happening.paid);
  } else if ('sends' in happening) {
    const api = world.apiFor(token);
    const recipient = await api.recipients.create(happening.to);
    const quote = await api.transfers.quote({
      accountId,
      recipientId: recipient.id,
      ...happening.sends,
    });
    await api.transfers.create({ id: randomUUID(), quoteId: quote.id, confirmation: { pin } });
    await world.advance(13);
  } else {
    const { by, at: merchant, minor, currency } = happening;
    await swipe(world.outside, world.postWebhook, {
      cardId: family[by].cardId,
      merchant,
      currency,
      merchantMinor: minor,
      mcc: sampleMerchantCodes[merchant],
    });
  }
}
