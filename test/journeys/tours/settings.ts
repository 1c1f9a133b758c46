import { sampleEmails } from '@family/dev';
import { gcash, person } from '../../support/callers';

export const settings = {
  screens: [
    'settings/index',
    'settings/profile',
    'settings/email',
    'settings/email-code',
    'settings/security',
    'settings/reset-pin',
    'settings/notifications',
    'settings/fees',
    'settings/agreements',
    'settings/contact-details',
    'settings/disclosures',
    'settings/deletion',
    'settings/closing-payout',
    'settings/closing-review',
  ],
  async walk({ phone, world, look, visit }) {
    const maria = await person(world.url, { email: sampleEmails.maria, balanceCents: 1_286_51 });
    await maria.post('/v1/recipients', gcash);
    await phone.openAs(maria);
    await visit('/settings', 'Sign out');
    await visit('/settings/profile', 'Home address');
    await visit('/settings/email', 'New email');
    await phone.type('New email', 'maria.santos.reyes@example.com');
    await phone.tap('Continue');
    await phone.sees('We sent a code');
    await look('code for a new email');
    await visit('/settings/security', 'This device');
    await visit('/settings/reset-pin', 'Email me a code');
    await visit('/settings/notifications', 'Money arriving');
    await visit('/settings/contact-details', 'ZIP code');
    await visit('/settings/agreements', 'Cardholder Agreement');
    await visit('/settings/fees', 'Monthly fee');
    await visit('/settings/disclosures', 'What we collect');
    await visit('/settings/deletion', 'Withdraw first');
    await visit('/settings/closing-payout', 'Nanay');
    await phone.tap(/^Nanay/);
    await phone.sees('Total to Recipient');
    await look('closing review');
  },
};
