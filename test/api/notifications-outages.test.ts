import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { jobsRetried, watchNotices } from '../support/notices';
import { verdict } from '../support/outcomes';

const api = await startApi();
const { world, person } = api;

const mailed = ['Nanay has your money', 'Receipt: ₱564.00 to Nanay', 'You received $50.00'];
const pushed = ['$5.00 at Corner Market', 'Nanay has your money', 'You received $50.00'];

const sent = ({ mails, pushes }) => ({
  mail: mails.map(({ subject }) => subject).toSorted(),
  push: pushes.map(({ title }) => title).toSorted(),
});

test.each([
  ['mail is', { mail: 'fail' }, { mail: [], push: pushed }],
  ['push is', { push: 'fail' }, { mail: mailed, push: [] }],
  ['mail and push are', { mail: 'fail', push: 'fail' }, { mail: [], push: [] }],
])(
  'money moves while %s down, and afterwards each notice has gone once',
  async (_what, outage, meanwhile) => {
    const maria = await person();
    const hers = await watchNotices(api, maria);
    await world.behave(outage);

    await maria.receive({ rail: 'ach', amountMinor: 50_00 });
    expect(verdict(await maria.buy(5_00))).toBe('approved');
    const { id } = await maria.send({ sourceCents: 10_00 });
    await world.advance(15);
    expect((await maria.get(`/v1/transfers/${id}`)).state).toBe('completed');
    expect(await maria.balance()).toBe(33_01);
    expect((await hers()).inApp).toHaveLength(3);
    expect(sent(await hers())).toEqual(meanwhile);

    await world.behave({ mail: 'work', push: 'work' });
    await jobsRetried(world);
    expect(sent(await hers())).toEqual({ mail: mailed, push: pushed });
  },
);
