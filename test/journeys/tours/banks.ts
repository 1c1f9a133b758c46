import { linkBank, provedBank } from '../../support/banks';
import { person } from '../../support/callers';

export const banks = {
  screens: ['bank/index', 'bank/add', 'bank/link', 'bank/withdraw', 'bank/[id]'],

  async walk({ phone, world, look, visit }) {
    const maria = await person(world.url, { balanceCents: 80_00 });
    await provedBank(world, maria);
    await linkBank(maria, { name: 'Harbor Credit Union', accountNumber: '5551234' });
    await phone.openAs(maria, '/bank');
    await phone.sees('Waiting for your code');
    await look('add or withdraw');
    await phone.tap(/^Harbor/);
    await phone.sees('Look for $1.00');
    await look('proof');

    await visit('/bank/link', 'Name of the bank');
    await visit('/bank/withdraw', 'Chase');
    await phone.page.goto('/bank/add');
    await phone.type('You add (USD)', '500');
    await phone.sees('to debit $500.00');
    await look('add money');
    await phone.tap('Agree and add');
    await phone.type('PIN', maria.pin);
    await phone.sees('This should join your balance by');
    await look('pending debit');
  },
};
