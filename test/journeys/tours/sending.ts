import { person } from '../../support/callers';
import { bbva } from '../../support/recipients';

export const tia = { ...bbva, name: 'Guadalupe Reyes Muñoz', nickname: 'Tía Lupe' };

export const sending = {
  screens: [
    'send',
    'send/[recipientId]/index',
    'send/[recipientId]/review',
    'transfers/[id]',
    'price',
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
    await visit('/recipients/new', 'Where are you sending to?');
    await phone.tap(/^Colombia/);
    await phone.control('radio', 'Bank').click();
    await look('new recipient');
    await phone.page.goto('/price?currency=COP');
    await phone.type('You send (USD)', '4500');
    await phone.sees('Total to Recipient');
    await look('price');
  },
};
