import { sampleEmails } from '../../../dev/sample-month';
import { person } from '../../support/callers';

export const month = {
  screens: ['overview/index', 'overview/rows', 'rates', 'years/[year]', 'settings/your-money'],
  withSampleFamily: true,

  async walk({ phone, world, outside, look, visit }) {
    await phone.openAs(await person(world.url, { email: sampleEmails.maria }));
    await phone.sees('Coming up');
    await look('home with a plan coming up');
    await phone.tab('Activity');
    await phone.tap('Your month');
    await phone.sees('Month by month');
    await phone.tap(/^Month: /);
    await phone.page
      .getByRole('dialog')
      .getByText(/ 20\d\d$/)
      .nth(1)
      .click();
    await phone.sees('By transfer');
    await look('overview');
    await phone.tap(/^Nanay By card/);
    await phone.sees('Lipa Supermarket');
    await look('the rows behind a figure');
    await visit(`/years/${new Date().getFullYear()}`, 'Closing balance');
    await visit('/settings/your-money', 'It is not insured');

    await outside.post('/dev/rates', { currency: 'PHP', rate: '58.25' });
    await visit('/notifications', 'A dollar now buys ₱58.25');
    await phone.tap(/A dollar now buys/);
    await phone.sees('A dollar already buys this or more');
    await phone.sees('Lowest');
    await look('rates');
  },
};
