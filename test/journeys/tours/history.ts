import { sampleEmails } from '@family/dev';
import { person } from '../../support/callers';

export const history = {
  withSampleFamily: true,
  screens: [
    'index',
    'activity',
    'transactions/[id]',
    'statements',
    'rewards',
    'notifications',
    'receive',
  ],
  async walk({ phone, world, look, visit }) {
    const maria = await person(world.url, { email: sampleEmails.maria });
    await maria.receive({
      rail: 'sepa',
      amountMinor: 1_240_00,
      sender: 'Clínica del Mar',
      state: 'held',
    });
    await phone.openAs(maria);
    await phone.sees('Send again');
    await look('home');
    await phone.tap(/^Clínica del Mar.*held/);
    await phone.sees('Report a problem');
    await look('held deposit');

    await visit('/activity', 'Clínica del Mar');
    await phone.tap('Month');
    await look('months');
    await phone.tap('Close');
    await phone.tap('Search');
    await look('search');
    await phone.type('Search by name, note or amount', 'zzz');
    await phone.sees('Nothing matches');
    await look('nothing found');

    await visit('/statements', 'With what went to each person');
    await visit('/rewards', 'Month by month');
    await visit('/notifications', 'You received');
    await visit('/receive', 'Routing number');
    for (const [tab, words] of [
      ['EUR', 'IBAN'],
      ['MXN', 'CLABE'],
      ['USDC', 'Wallet address'],
    ]) {
      await phone.tab(tab);
      await phone.sees(words);
      await look(`receive ${tab}`);
    }
  },
};
