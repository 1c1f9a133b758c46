import { randomUUID } from 'node:crypto';
import { gcash, person } from '../../support/callers';
import { tia } from './sending';

export const plans = {
  screens: ['plans/index', 'plans/new', 'plans/[id]/index', 'plans/[id]/edit', 'plans/[id]/review'],
  async walk({ phone, world, look, visit }) {
    const maria = await person(world.url);
    await phone.openAs(maria);
    await phone.sees('No activity yet');
    await look('empty home');
    await visit('/plans', 'all in one go');
    await phone.tap('New plan');
    await phone.sees('Who gets money');
    await look('new plan');

    const [nanay, lupe] = await Promise.all(
      [gcash, tia].map((each) => maria.post('/v1/recipients', each)),
    );
    const plan = (fields) =>
      maria.put(`/v1/plans/${randomUUID()}`, {
        accountId: maria.accountId,
        timeZone: 'America/Los_Angeles',
        confirmation: { pin: maria.pin },
        ...fields,
      });
    await plan({
      repeat: 'payday',
      aboveCents: 500_00,
      sends: [
        { recipientId: nanay.id, targetMinor: 10_000_00 },
        { recipientId: lupe.id, sourceCents: 150_00 },
      ],
    });
    const monthly = await plan({
      repeat: 'monthly',
      sends: [{ recipientId: lupe.id, targetMinor: 3_000_00 }],
    });
    await maria.put(`/v1/plans/${monthly.id}/paused`, { on: true });
    await maria.receive({ rail: 'ach', amountMinor: 2_140_00, sender: 'Harbor Clinic Payroll' });
    await world.runDue();

    await visit('/', 'Your pay arrived');
    await phone.tap('Review and send');
    await phone.sees('All together');
    await look('plan review');
    await phone.tap('Back');
    await phone.tab('Send');
    await phone.tap(/^Plans/);
    await phone.sees('Whenever pay arrives');
    await look('plans');
    await phone.tap(/Whenever pay arrives/);
    await phone.sees('Delete plan');
    await look('plan');
    await phone.tap('Edit plan');
    await phone.sees('Who gets money');
    await look('edit plan');
    await phone.control('switch', 'Send automatically').click();
    await phone.sees('Estimate for Nanay');
    await phone.type('The most it may take each time (USD)', '300');
    await phone.sees('Raise it to $347.85');
    await look('automatic plan');
    await phone.tap('Add a jar');
    await look('add a jar');
    await phone.tap('Close');
    await phone.tap('Add someone');
    await look('add someone');

    await plan({
      repeat: 'weekly',
      startsOn: new Date(Date.now() + 2 * 86_400_000).toISOString().slice(0, 10),
      sends: [{ recipientId: lupe.id, sourceCents: 2_200_00 }],
      automatic: { maxCents: 2_300_00 },
    });
    await phone.openAs(maria);
    await phone.sees('Your balance is $61.99 short');
    await look('a shortfall');
  },
};
