import { isDeepStrictEqual } from 'node:util';
import {
  countryOfDestination,
  detailsOfRecipient,
  refuse,
  type Country,
  type RecipientDetails,
  type RecipientFields,
  type RecipientNames,
} from '@family/core';
import type { Updateable } from 'kysely';
import { lockUser } from '../../ledger/locks';
import type { Recipients } from '../../platform/tables';
import type { Actor, Services } from '../../services';
import { notify } from '../notifications/notify';
import { savedBy, showRecipient } from './saved-recipients';

const MOST_RECIPIENTS = 200;

/** Saving the very same recipient again, as after a lost reply, returns the first. */
export function addRecipient(services: Services, actor: Actor, fields: RecipientFields) {
  const details = detailsFrom(services, fields);
  return services.db.transaction().execute(async (tx) => {
    await lockUser(tx, actor.userId);
    const saved = await savedBy(tx, actor).execute();
    const twin = saved.find((other) => isDeepStrictEqual(detailsOfRecipient(other), details));
    if (twin) return showRecipient(twin);
    if (saved.length >= MOST_RECIPIENTS)
      refuse({ code: 'too_many_recipients', most: MOST_RECIPIENTS });

    const row = await tx
      .insertInto('recipients')
      .values({ ...details, ownerId: actor.userId, createdAt: services.clock.now() })
      .returningAll()
      .executeTakeFirstOrThrow();
    await notify(tx, { about: 'recipient', id: row.id, userId: actor.userId });
    return showRecipient(row);
  });
}

export function renameRecipient(
  services: Services,
  actor: Actor,
  names: RecipientNames & { id: string },
) {
  const { id, name, nickname = null, country } = names;
  return update(services, actor, {
    id,
    name,
    nickname,
    country: country && served(services, country),
  });
}

export function replaceRecipient(
  services: Services,
  actor: Actor,
  fields: RecipientFields & { id: string },
) {
  return update(services, actor, { ...detailsFrom(services, fields), id: fields.id });
}

export async function deleteRecipient(services: Services, actor: Actor, { id }: { id: string }) {
  await update(services, actor, { id, deletedAt: services.clock.now() });
}

function update(
  { db }: Services,
  actor: Actor,
  { id, ...changes }: Updateable<Recipients> & { id: string },
) {
  return db.transaction().execute(async (tx) => {
    const row = await tx
      .updateTable('recipients')
      .set(changes)
      .where('id', '=', id)
      .where('ownerId', '=', actor.userId)
      .where('deletedAt', 'is', null)
      .returningAll()
      .executeTakeFirst();
    if (!row) refuse('not_found');
    await notify(tx, { about: 'recipient', id, userId: actor.userId });
    return showRecipient(row);
  });
}

function detailsFrom(services: Services, fields: RecipientFields): RecipientDetails {
  return {
    name: fields.name,
    nickname: fields.nickname ?? null,
    country: served(services, fields.country ?? countryOfDestination(fields)),
    currency: fields.currency,
    payoutType: fields.payoutType,
    bankCode: fields.bankCode ?? null,
    accountNumber: fields.accountNumber ?? null,
    walletProvider: fields.walletProvider ?? null,
    mobile: fields.mobile ?? null,
    clabe: fields.clabe ?? null,
    iban: fields.iban ?? null,
  };
}

function served({ settings }: Services, country: Country | undefined): Country {
  if (country && !settings.unsupportedCountries.includes(country)) return country;
  return refuse({ code: 'invalid_input', fields: { country: 'country_unsupported' } });
}
