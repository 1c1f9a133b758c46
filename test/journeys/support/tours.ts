import { randomUUID } from 'node:crypto';
import { SAMPLE_PIN, sampleEmails } from '@family/dev';
import { gcash, member, person } from '../../support/callers';
import { invite, pesos } from '../../support/invitations';
import { bbva } from '../../support/recipients';
import { onboard, signInByCode } from './steps';

// A tour walks through part of the app in English, and calls `look` wherever there is something
// new to see. `visit` opens a path, waits for some words, and looks. `screens` names the files of
// mobile/src/app that the tour has to reach.

const tia = { ...bbva, name: 'Guadalupe Reyes Muñoz', nickname: 'Tía Lupe' };

const joining = {
  screens: [
    'sign-in/index',
    'sign-in/code',
    'onboarding/details',
    'onboarding/fees',
    'onboarding/document',
    'onboarding/camera',
    'onboarding/pin',
    'onboarding/summary',
    'onboarding/status',
    'challenges/[id]',
  ],
  async walk({ phone, world, outside, look, visit }) {
    const [email, mobile] = ['nino@example.com', '+34612345678'];
    await phone.page.goto('/sign-in');
    await phone.tap('English');
    await look('language');
    await phone.tap('Close');
    await signInByCode({ phone, outside }, email, look);
    await onboard(phone, SAMPLE_PIN, async (step) => {
      await look(step);
      if (step !== 'details') return;
      // Only people in the EU are asked for the partner's codes.
      await phone.pick('Country', 'Spain');
      await phone.type('Mobile number', mobile);
    });
    for (const [address, title] of [
      [email, 'Confirm your email'],
      [mobile, 'Confirm your mobile number'],
    ]) {
      await phone.sees(title);
      await look(title);
      const inbox = await outside.get(`/dev/mail?to=${encodeURIComponent(address)}`);
      const { subject } = inbox.find((message) => message.subject.includes('Sample Partner'));
      await phone.type('6-digit code', subject.slice(-6));
    }
    await phone.sees("You're approved");
    await look('identity check');

    const nino = await person(world.url, { email, balanceCents: 400_00 });
    await nino.send({ targetMinor: 10_000_00 });
    await world.advance(10);
    await visit('/', 'is waiting for your code');
    await phone.tap('Enter the code');
    await phone.sees('Enter your code');
    await look('code for a transfer');
  },
};

const history = {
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

    await visit('/statements', 'With what went to each relative');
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

const sending = {
  screens: [
    'send',
    'send/[recipientId]/index',
    'send/[recipientId]/review',
    'transfers/[id]',
    'recipients/new',
    'recipients/[id]',
    'help/index',
    'help/new',
    'help/[id]',
  ],
  async walk({ phone, world, look, visit }) {
    const maria = await person(world.url, { balanceCents: 14_286_51 });
    const recipient = await maria.post('/v1/recipients', tia);
    await phone.openAs(maria);
    await phone.tab('Send');
    await phone.sees('Tía Lupe');
    await look('recipients');
    await phone.tap(/^Tía Lupe/);
    await phone.type('They get (MXN)', '25000');
    await phone.sees('Total to Recipient');
    await look('amount');
    await phone.tap('Review');
    await phone.type('Note (optional)', 'Renta de enero y medicinas');
    await look('review');
    await phone.tap('Confirm and send');
    await phone.sees('Enter your PIN');
    await look('confirmation');
    await phone.type('PIN', maria.pin);
    await phone.sees('Date Available');
    await look('pending transfer');
    await world.advance(15);
    await phone.sees('Delivered to');
    await look('delivered transfer');

    await phone.tap('Report a problem');
    await phone.tap(/^What went wrong/);
    await phone.tap("This isn't mine");
    await look('report');
    await phone.tap('Send to support');
    await phone.sees('We got your message');
    await look('open case');
    const { id: caseId } = await maria.post('/v1/cases', {
      accountId: maria.accountId,
      kind: 'other',
      message: '¿Por qué me cobraron dos veces el envío?',
    });
    const answer = 'Tienes razón, y ya te devolvimos el segundo cargo. Perdona la molestia.';
    await maria.post('/dev/cases/answer', { caseId, answer, creditCents: 1_99 });
    await visit('/help', 'Your cases');
    await phone.tap(/^A question/);
    await phone.sees('Our answer');
    await look('answered case');

    await visit(`/recipients/${recipient.id}`, 'Delete recipient');
    await phone.tap('Delete recipient');
    await look('asking first');
    await visit('/recipients/new', 'They receive');
  },
};

const plans = {
  screens: ['plans/index', 'plans/new', 'plans/[id]/index', 'plans/[id]/edit', 'plans/[id]/review'],
  async walk({ phone, world, look, visit }) {
    const maria = await person(world.url);
    await phone.openAs(maria);
    await phone.sees('No activity yet');
    await look('empty home');
    await visit('/plans', 'A plan never sends by itself');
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
    await phone.tap('Add someone');
    await look('add someone');
  },
};

const family = {
  screens: ['family', 'members/[id]', 'members/invite', 'card', 'ask', 'invitation'],
  async walk({ phone, world, look, visit }) {
    const maria = await person(world.url, { balanceCents: 4_286_51 });
    const kuya = await person(world.url);
    const nanay = await member(world.url, maria, {
      nickname: 'Nanay',
      monthlyLimitCents: 400_00,
      visibility: 'allowance',
      simpleView: true,
    });
    await invite(maria, {
      email: kuya.email,
      nickname: 'Kuya',
      canSend: true,
      monthlyLimit: pesos(11_280_00),
    });
    await nanay.buy(150_00);
    await nanay.buy(260_00, {
      merchant: 'Town Pharmacy',
      currency: 'PHP',
      merchantMinor: 14_664_00,
    });

    await phone.openAs(maria);
    await phone.tap(/^Town Pharmacy/);
    await phone.sees('It was over the monthly limit');
    await look('declined purchase');
    await visit('/family', '3 of 5 members');
    await phone.tap(/^Nanay/);
    await phone.sees('Remove from account');
    await look('member');
    await visit('/members/invite', 'Their email');
    await visit('/card', 'Freeze card');
    await phone.tap('Show details');
    await phone.type('PIN', maria.pin);
    await phone.sees('Security code');
    await look('card details');

    await phone.openAs(nanay);
    await phone.sees('Last purchase');
    await look('simple view');
    await phone.tap('My card');
    await phone.sees('Monthly limit');
    await look('card with a limit');
    await visit('/ask', 'How much more');

    await phone.openAs(kuya);
    await visit('/invitation', 'Accept');
  },
};

const settings = {
  screens: [
    'settings/index',
    'settings/profile',
    'settings/email',
    'settings/security',
    'settings/reset-pin',
    'settings/notifications',
    'settings/fees',
    'settings/disclosures',
    'settings/deletion',
    'settings/closing-payout',
  ],
  async walk({ phone, world, look, visit }) {
    const maria = await person(world.url, { email: sampleEmails.maria, balanceCents: 1_286_51 });
    await maria.post('/v1/recipients', gcash);
    await phone.openAs(maria);
    await visit('/settings', 'Sign out');
    await visit('/settings/profile', 'Home address');
    await visit('/settings/email', 'New email');
    await visit('/settings/security', 'This device');
    await visit('/settings/reset-pin', 'Email me a code');
    await visit('/settings/notifications', 'Money arriving');
    await visit('/settings/fees', 'Monthly fee');
    await visit('/settings/disclosures', 'What we collect');
    await visit('/settings/deletion', 'Withdraw first');
    await visit('/settings/closing-payout', 'Nanay');
    await phone.tap(/^Nanay/);
    await phone.sees('Total to Recipient');
    await look('closing review');
  },
};

export const tours = { joining, history, sending, plans, family, settings };
