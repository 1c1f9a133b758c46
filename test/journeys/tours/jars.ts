import { person } from '../../support/callers';

export const jars = {
  screens: ['jars/index', 'jars/new', 'jars/[id]/index', 'jars/[id]/edit', 'jars/[id]/move'],

  async walk({ phone, world, look, visit }) {
    const maria = await person(world.url, { balanceCents: 400_00 });
    await phone.openAs(maria);
    for (const button of ['Add or withdraw', /^Save in a jar/, 'New jar']) await phone.tap(button);
    await phone.type('Name', 'Tuition');
    await phone.pick('Currency', 'Philippine pesos');
    await phone.type('Goal (optional) (PHP)', '60,000');
    await phone.pick('Reach it by', `June ${new Date().getFullYear() + 1}`);
    await look('new jar');
    await phone.tap('Save jar');

    await phone.tap('Put in');
    await phone.type('Into Tuition (USD)', '300');
    await look('putting money in');
    await phone.tap('Put in');
    await phone.sees('₱16,920.00 of ₱60,000.00');
    await look('jar');
    await phone.tap('Edit jar');
    await phone.sees('Take its money out');
    await look('editing a jar');

    await maria.buy(130_00, { forced: true });
    await visit('/', 'Cover it from a jar');
    await phone.tap('Cover it from a jar');
    await phone.sees('New jar');
    await look('jars');
    await phone.tap(/^Tuition/);
    await phone.tap('Take out');
    await phone.sees('$300.00 available');
    await phone.tap('Take out');
    await phone.sees('Take $30.00 out of Tuition');
    await phone.type('PIN', maria.pin);
    await phone.sees('$270.00');
  },
};
