import { addMoney, banksOf, codeAtBank, linkBank, ownBank, provedBank } from '../../support/banks';
import { pick, pin, steps, type } from './acts';

const bankStates = async ({ maria }) => (await banksOf(maria)).items.map(({ state }) => state);
const debitStates = async ({ maria }) =>
  (await maria.activity()).filter(({ rail }) => rail === 'bank_debit').map(({ state }) => state);
const withBank = async ({ world, maria }) => ({ bank: await provedBank(world, maria) });
const onItsScreen = { at: ({ bank }) => `/bank/${bank.id}`, effect: bankStates };

export const bankWrites = {
  'POST /v1/accounts/{accountId}/banks': {
    at: '/bank/link',
    act: steps(
      type('Name of the bank', ownBank.name),
      type('Routing number', ownBank.routingNumber),
      type('Account number', ownBank.accountNumber),
      pick('Account type', 'Checking'),
      'Continue',
      pin,
    ),
    effect: bankStates,
    changes: [[], ['proving']],
  },
  'POST /v1/banks/{id}/proof': {
    ...onItsScreen,
    async given({ world, maria }) {
      const { body: bank } = await linkBank(maria);
      await world.runDue();
      return { bank, code: await codeAtBank(maria) };
    },
    act: steps((phone, { code }) => phone.type('The six digits', code), 'Confirm my bank'),
    changes: [['proving'], ['proved']],
  },
  'DELETE /v1/banks/{id}': {
    ...onItsScreen,
    given: withBank,
    act: steps('Remove bank', 'Remove bank'),
    changes: [['proved'], []],
  },
  'POST /v1/bank-debits': {
    given: withBank,
    at: '/bank/add',
    act: steps(type('You add (USD)', '600'), 'Agree and add', pin),
    effect: debitStates,
    changes: [[], ['pending']],
  },
  'POST /v1/deposits/{id}/cancel': {
    given: async (scene) => ({
      debit: (await addMoney(scene.maria, (await withBank(scene)).bank, 50_00)).body,
    }),
    at: ({ debit }) => `/transactions/${debit.transactionId}`,
    act: steps('Cancel it'),
    effect: debitStates,
    changes: [['pending'], ['declined']],
  },
};
