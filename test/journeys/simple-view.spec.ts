import { member, person } from '../support/callers';
import { atm, orderPlastic, printedLast4 } from '../support/cards';
import { pesos, setTerms } from '../support/invitations';
import { expect, test } from './support/journey';
import { layoutFaults } from './support/layout-faults';
import { setCardPin } from './support/steps';

test.use({ viewport: { width: 320, height: 568 }, locale: 'fil-PH', timezoneId: 'Asia/Manila' });

test('in Filipino at 200% text, she activates her card, draws cash, is declined, asks and succeeds, all in pesos', async ({
  page,
  phone,
  world,
}) => {
  const maria = await person(world.url, { balanceCents: 900_00 });
  const nanay = await member(world.url, maria, { simpleView: true });
  await setTerms(maria, nanay, { monthlyLimit: pesos(3_282_00) });
  const { id: cardId } = (await orderPlastic(nanay)).body;
  await world.runDue();
  await world.advance(3_600);
  const pay = (merchantMinor, till) =>
    nanay.buy(undefined, { cardId, currency: 'PHP', merchantMinor, ...till });
  const pharmacy = { merchant: 'MERCURY DRUG #0412', mcc: '5912' };

  async function sees(words) {
    await phone.sees(words);
    expect(await page.locator('body').ariaSnapshot()).not.toMatch(/\$|USD|dol(l|y)ar/i);
    expect(await page.evaluate(layoutFaults)).toEqual([]);
  }

  await phone.openAs(nanay);
  await phone.sees('Dumating na');
  await phone.setTextSize('200%');
  await sees(/^₱3,000$/);

  await test.step('she activates the card, and chooses its PIN', async () => {
    await phone.tap('Dumating na');
    await sees('Parating na');
    await phone.type('Huling 4 na numero', await printedLast4(world, cardId));
    await phone.tap('I-activate ang card');
    await phone.type('PIN', nanay.pin);
    await sees('Aktibo na ang card mo');
    await setCardPin(phone, { pin: nanay.pin, cardPin: '0473', language: 'fil' });
    await phone.tap('Bumalik');
  });

  await test.step('she draws ₱2,000, and the machine adds ₱282', async () => {
    expect(await pay(2_282_00, { ...atm, surchargeCents: 5_00 })).toMatchObject({ approved: true });
    await sees(/^₱718$/);
    await phone.tap(/^BDO ATM/);
    await sees('₱282.00');
    await phone.tap('Bumalik');
  });

  await test.step('her medicine is declined, and she asks for more', async () => {
    expect(await pay(1_500_00, pharmacy)).toMatchObject({ reason: 'limit' });
    await sees('Mercury Drug');
    await phone.tap('Humingi ng dagdag');
    await phone.type('Magkano ang dagdag (PHP)', '1,000');
    await phone.type('Para saan ito?', 'Gamot');
    await sees('Ipadala ang request');
    await phone.tap('Ipadala ang request');
    await sees('₱1,000.00');
  });

  await test.step('Maria agrees, and the purchase goes through', async () => {
    const { id, amountCents } = (await maria.limitRequests()).find(
      ({ reason }) => reason === 'Gamot',
    );
    await maria.confirm(`/v1/limit-requests/${id}/grant`, { amountCents });
    await sees(/^₱1,718$/);
    expect(await pay(1_500_00, pharmacy)).toMatchObject({ approved: true });
    await sees(/^₱218$/);
  });

  for (const [screen, words, back] of [
    ['Mga gastos ko', 'BDO ATM', 'Bumalik sa Home'],
    ['Card ko', 'Plastic card', 'Bumalik sa Home'],
    [/^Mga abiso/, 'Mercury Drug', 'Bumalik'],
  ]) {
    await phone.tap(screen);
    await sees(words);
    await phone.tap(back);
  }
});
