import { refuse } from '@family/core';
import type { HostedFields } from '@family/server';
import type { FastifyInstance } from 'fastify';
import { cardAtIssuer, detailsOf } from './card-life';
import type { Surroundings } from './surroundings';
import { emit } from './webhooks';

// The issuer's own fields. A real issuer keeps them in frames on its own site. These call the dev server.

const issuerModule = `
  async function ask(session, body) {
    const reply = await fetch('/dev/issuer/' + session, { method: 'POST', headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) });
    if (!reply.ok) throw new Error('The issuer refused');
    return reply.json();
  }

  export async function showDetails(session, slots, styles) {
    for (const [name, value] of Object.entries(await ask(session, {}))) {
      Object.assign(slots[name].style, styles, { userSelect: 'all' });
      slots[name].textContent = value;
    }
  }

  export async function askForPin(session, slot, styles) {
    const input = Object.assign(document.createElement('input'), { type: 'password', inputMode: 'numeric', maxLength: 4, ariaLabel: 'Card PIN' });
    Object.assign(input.style, styles, { width: '100%', height: '100%', border: 0, outline: 0, padding: 0, background: 'none' });
    slot.append(input);
    return () => ask(session, { pin: input.value });
  }`;

export const hostedFields: HostedFields = {
  origin: "'self'",
  modules: { 'issuer.js': issuerModule },
};

/** Each session shows a card's details, or takes its PIN, once. */
export function serveHostedFields(http: FastifyInstance, { store }: Surroundings): void {
  http.post<{ Params: { session: string }; Body: { pin?: string } }>(
    '/dev/issuer/:session',
    async ({ params, body: { pin } }) => {
      if (pin !== undefined && !/^\d{4}$/.test(pin))
        refuse({ code: 'invalid_input', fields: { pin: 'four_digits' } });
      const { card } =
        (await store
          .deleteFrom('outside.cardSessions')
          .where((eb) => eb.and({ id: params.session, purpose: pin ? 'pin' : 'details' }))
          .returning('card')
          .executeTakeFirst()) ?? refuse('not_found');

      if (pin) {
        await store
          .updateTable('outside.cards')
          .set({ pin, wrongPins: 0 })
          .where('id', '=', card)
          .execute();
        await emit(store, 'payments', { type: 'card.changed', cardId: card });
        return {};
      }
      const [year, month] = (
        await cardAtIssuer(store, card).executeTakeFirstOrThrow()
      ).expiresOn.split('-');
      const { number, cvv } = detailsOf(card);
      return { number: number.replace(/\d{4}(?=\d)/g, '$& '), cvv, month, year };
    },
  );
}
