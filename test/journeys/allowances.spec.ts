import { member, person } from '../support/callers';
import { pesos, setTerms } from '../support/invitations';
import { test as base, expect } from './support/journey';

const test = base.extend({
  /** Makes Maria, with $500, and Nanay, with ₱5,000 a month in the simple view. */
  family: ({ world }, provide) =>
    provide(async (visibility) => {
      const maria = await person(world.url, { balanceCents: 500_00 });
      const nanay = await member(world.url, maria, { simpleView: true });
      await setTerms(maria, nanay, { monthlyLimit: pesos(5_000_00), visibility });
      return { maria, nanay };
    }),
});

test('the simple view counts only her own purchases, exactly', async ({ phone, family }) => {
  const { maria, nanay } = await family('everything');
  await nanay.buyInPesos(2_000_00, 'Town Pharmacy');
  await nanay.buyInPesos(9_000_00, 'Lipa Hospital');
  await maria.buy(18_00, { merchant: 'Vintage Wines' });

  await phone.openAs(nanay);
  await phone.sees(/^₱3,000$/);
  await expect(phone.button(/Pharmacy|Hospital|Wines/)).toHaveText([/Town Pharmacy/]);
  await phone.tap('What I spent');
  await phone.sees('Declined');
  await phone.doesNotSee('Vintage Wines');
});

test('when the rate moves, she and the owner are told what her peso limit is worth', async ({
  phone,
  world,
}) => {
  const maria = await person(world.url, { balanceCents: 500_00 });
  const nanay = await member(world.url, maria);
  await setTerms(maria, nanay, { monthlyLimit: pesos(5_000_00) });
  await phone.openAs(nanay, '/card');
  await phone.sees('₱5,000.00');
  await phone.doesNotSee('exchange rate has moved');

  await world.behave({ rates: 'moved' });
  await world.advance(16 * 60);
  const explanation = 'the limit of ₱5,000.00 is worth ₱4,959.97 today';
  await phone.page.reload();
  await phone.sees(explanation);
  await phone.openAs(maria, `/members/${nanay.memberId}`);
  await phone.sees(explanation);

  await setTerms(maria, nanay, { monthlyLimit: { minor: 100_00, currency: 'USD' } });
  await phone.sees('left of ₱5,595.00 ($100.00)');
  await phone.doesNotSee('exchange rate has moved');
});

test('a low balance that she may not see is put in words, with no figure to spend', async ({
  phone,
  family,
}) => {
  const { maria, nanay } = await family('allowance');
  await maria.buy(495_00);

  await phone.openAs(nanay);
  await expect(phone.text("The family's balance is low")).toBeVisible();
  await phone.doesNotSee(/You can spend|\$5\.00|₱282/);
});

test('before lowering a limit, the owner sees what will be left and that the extra goes', async ({
  phone,
  family,
}) => {
  const { maria, nanay } = await family('allowance');
  await nanay.buyInPesos(7_000_00);
  const [{ id, amountCents }] = await maria.limitRequests();
  await maria.confirm(`/v1/limit-requests/${id}/grant`, { amountCents });
  await nanay.buyInPesos(3_000_00);

  await phone.openAs(maria, `/members/${nanay.memberId}/settings`);
  await phone.type('Monthly limit (PHP)', '4,000');
  await expect(phone.text('Nanay will have ₱1,000.00 left')).toContainText(
    'takes back the ₱2,000.00',
  );
});
