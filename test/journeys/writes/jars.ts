import { jarsOf, jarWith } from '../../support/jars';
import { pin, steps, type } from './acts';

const effect = async ({ maria }) =>
  (await jarsOf(maria)).map(({ name, balanceCents }) => `${name} ${balanceCents}`);

const onAJar = (cents, screen) => ({
  given: async ({ maria }) => ({ jar: await jarWith(maria, cents) }),
  at: ({ jar }) => `/jars/${jar.id}/${screen}`,
  effect,
});

export const jarWrites = {
  'POST /v1/accounts/{accountId}/jars': {
    at: '/jars/new',
    act: steps(type('Name', 'Roof'), 'Save jar'),
    effect,
    changes: [[], ['Roof 0']],
  },
  'PUT /v1/jars/{id}': {
    ...onAJar(0, 'edit'),
    act: steps(type('Name', 'Roof'), 'Save jar'),
    changes: [['Tuition 0'], ['Roof 0']],
    elsewhere: {
      act: ({ maria, jar }) => maria.put(`/v1/jars/${jar.id}`, { name: 'Car' }),
      says: 'just changed on another device',
    },
  },
  'DELETE /v1/jars/{id}': {
    ...onAJar(0, 'edit'),
    act: steps('Delete jar', 'Delete jar'),
    changes: [['Tuition 0'], []],
  },
  'POST /v1/jars/{id}/deposits': {
    ...onAJar(0, 'move?direction=in'),
    act: steps(type('Into Tuition (USD)', '40'), 'Put in'),
    changes: [['Tuition 0'], ['Tuition 4000']],
  },
  'POST /v1/jars/{id}/withdrawals': {
    ...onAJar(100_00, 'move?direction=out'),
    act: steps(type('From Tuition (USD)', '40'), 'Take out', pin),
    changes: [['Tuition 10000'], ['Tuition 6000']],
  },
};
