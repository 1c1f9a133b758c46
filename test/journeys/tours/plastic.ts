import { person } from '../../support/callers';
import { atm, onlinePurchase, printedLast4 } from '../../support/cards';

export const plastic = {
  screens: ['plastic/index', 'plastic/order'],
  async walk({ phone, world, look, visit }) {
    const maria = await person(world.url, { balanceCents: 900_00 });
    await phone.openAs(maria);
    await visit('/plastic', 'You have no plastic card');
    await visit('/plastic/order', 'Where should we mail it?');
    await phone.tap('Order it for $5.00');
    await phone.type('PIN', maria.pin);
    await phone.sees('Being made');
    await world.runDue();
    await world.advance(3_600);
    await phone.sees('Tracking number');
    await look('a card in the post');

    const { id: cardId } = (await maria.spending()).plastic;
    await phone.type('Last 4 digits', await printedLast4(world, cardId));
    await phone.tap('Activate the card');
    await phone.type('PIN', maria.pin);
    await phone.sees('Your card is active');
    await look('an active card');

    await maria.changePurchase(
      await maria.buy(103_00, { ...atm, cardId, surchargeCents: 3_00 }),
      'clear',
    );
    const [{ id: transactionId }] = await maria.activity();
    await maria.post('/v1/cases', { accountId: maria.accountId, transactionId, kind: 'not_mine' });
    await world.runDue();
    await visit(`/transactions/${transactionId}`, 'We have disputed this');

    await onlinePurchase(maria, 24_99);
    await visit('/', 'Is this you?');
  },
};
