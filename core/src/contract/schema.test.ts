import { expect, test } from 'vitest';
import * as reply from './reply-fields';
import { stripped } from './schema';

test('a reply loses the keys that its shape does not name, at every depth', () => {
  const person = reply.record({ name: reply.text(), nickname: reply.text().optional() });
  const shape = reply.record({ owner: person, heir: person.nullable(), all: reply.list(person) });
  const row = { name: 'Maria', pinHash: 'secret' };

  expect(
    stripped(shape)['~standard'].validate({ ...row, owner: row, heir: null, all: [row] }),
  ).toStrictEqual({
    value: { owner: { name: 'Maria' }, heir: null, all: [{ name: 'Maria' }] },
  });
});
