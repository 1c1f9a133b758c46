import { identityNeeds } from '@family/core';
import { approvedPerson } from '@family/dev';
import { actingAs, gcash } from '../../support/callers';

export const partnerRequests = {
  screens: ['onboarding/more', 'partner-login'],

  async walk({ phone, world, outside, look, visit }) {
    const identity = { country: 'ES', phone: '+34612345678' };
    const jose = actingAs(
      world.url,
      await approvedPerson(world, { identity, balanceCents: 400_00 }),
    );
    await world.behave({ names: 'close', details: 'per_payment' });
    await world.services.db
      .insertInto('partnerLogins')
      .values({ id: jose.userId, needed: true })
      .execute();
    await jose.receive({
      rail: 'usdc',
      amountMinor: 50_000_000,
      state: 'held',
      needs: 'declaration',
    });
    const recipient = await jose.post('/v1/recipients', gcash);
    await phone.openAs(jose);

    await visit('/partner-login', 'Text me a code');
    await visit(`/transactions/${(await jose.activity())[0].id}`, 'Where did this come from?');
    await visit(`/send/${recipient.id}`, 'The name is not quite the same');

    await phone.page.goto('/receive');
    await phone.tab('MXN');
    await phone.type('They will send (MXN)', '1725');
    await phone.tap('Get a CLABE');
    await phone.sees('Send exactly MX$1,725.00');
    await look('a CLABE for one payment');

    await outside.post('/dev/identity', {
      userId: jose.userId,
      rejection: 'details_missing',
      needs: identityNeeds,
    });
    await phone.page.goto('/');
    await phone.sees('We need a little more');
    await phone.tap('Continue');
    await phone.sees('Tax ID (DNI / NIE)');
    await look('a request for more');
  },
};
