import {
  countryOfDestination,
  DEFAULT_PURPOSE,
  destinationKey,
  destinationValuesOf,
  displayName,
  parseMessage,
  purposesFor,
  refuse,
  type Country,
  type PayoutCurrency,
  type Purpose,
  type RecipientFields,
  type RecipientNames,
} from '@family/core';
import type { Selectable } from 'kysely';
import { isDeepStrictEqual } from 'node:util';
import { lockUser } from '../../ledger/locks';
import type { Tx } from '../../platform/database';
import { enqueue } from '../../platform/jobs';
import type { Recipients } from '../../platform/tables';
import { refuseIfStale } from '../../platform/version';
import type { Actor, Services } from '../../services';
import { respellLinkedName } from '../membership/members';
import { notify, type Notice } from '../notifications/notify';
import { renameCopy } from './copies';
import {
  findRecipient,
  recipientsOf,
  showRecipient,
  versionOfRecipient,
  withDestination,
  type SavedRecipient,
} from './saved-recipients';

declare global {
  namespace GraphileWorker {
    interface Tasks {
      endOutdatedAuthorizations: { userId: string };
    }
  }
}

const MAX_RECIPIENTS = 200;

/** Saves a recipient. If an identical one exists, as after a retry, returns that one. */
export async function addRecipient(services: Services, actor: Actor, fields: RecipientFields) {
  const details = await detailsFrom(services, actor, fields);
  const purpose = acceptedPurpose(details.currency, fields.purpose ?? DEFAULT_PURPOSE);
  return services.db.transaction().execute(async (tx) => {
    await lockUser(tx, actor.userId);
    const saved = await recipientsOf(tx, actor);
    const duplicate = saved.find(
      (other) => other.purpose === purpose && isDeepStrictEqual({ ...other, ...details }, other),
    );
    if (duplicate) return showRecipient(await findRecipient(tx, actor, duplicate.id));
    if (saved.length >= MAX_RECIPIENTS)
      refuse({ code: 'too_many_recipients', most: MAX_RECIPIENTS });

    const now = services.clock.now();
    const device = await deviceWithoutPin(tx, actor);
    const row = await tx
      .insertInto('recipients')
      .values({
        ...details,
        purpose,
        ownerId: actor.userId,
        addedBySession: device?.id,
        addedOnDevice: device?.deviceName,
        createdAt: now,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    await announce(tx, actor, row, { kind: 'recipient_added', at: now });
    return showRecipient({ ...withDestination(row), planCount: 0 });
  });
}

interface Edit {
  id: string;
  version?: string;
  /** If left out, the purpose stays as it was. */
  purpose?: Purpose;
}

export function renameRecipient(services: Services, actor: Actor, edit: RecipientNames & Edit) {
  const { name, nickname = null, country } = edit;
  return update(services, actor, edit, {
    name,
    nickname,
    ...(country && { country: served(services, country) }),
  });
}

// The message was meant for the old account, so it is forgotten.
export const replaceRecipient = async (
  services: Services,
  actor: Actor,
  edit: RecipientFields & Edit,
) =>
  update(services, actor, edit, { ...(await detailsFrom(services, actor, edit)), message: null });

function update(
  { db, clock }: Services,
  actor: Actor,
  { id, version, purpose }: Edit,
  details: Partial<Selectable<Recipients>>,
) {
  return db.transaction().execute(async (tx) => {
    await lockUser(tx, actor.userId);
    const stored = await findRecipient(tx, actor, id);
    const changes = {
      ...details,
      purpose: acceptedPurpose(details.currency ?? stored.currency, purpose ?? stored.purpose),
    };
    const edited = showRecipient(withDestination({ ...stored, ...changes }));
    refuseIfStale({ seen: version, stored: versionOfRecipient(stored), wanted: edited.version });
    if (edited.version === versionOfRecipient(stored)) return edited;

    const hasMoved =
      destinationKey(withDestination({ ...stored, ...changes })) !== destinationKey(stored);
    const destinationRevision = stored.destinationRevision + Number(hasMoved);
    await tx
      .updateTable('recipients')
      .set({ ...changes, destinationRevision })
      .where('id', '=', id)
      .execute();
    if (hasMoved) await recheckPlansPaying(tx, stored);
    else if (edited.name !== stored.name) {
      await renameCopy(tx, stored, edited.name);
      await respellLinkedName(tx, stored, edited.name);
    }
    await announce(tx, actor, stored, { kind: 'recipient_renamed', at: clock.now() });
    return edited;
  });
}

/** Cleans a transfer's message, and refuses one that its corridor cannot carry. */
export function checkedMessage(typed: string, currency: PayoutCurrency): string {
  const parsed = parseMessage(typed, currency);
  return parsed.ok
    ? parsed.value
    : refuse({ code: 'invalid_input', fields: { message: parsed.reason } });
}

/** Checks a transfer's message, and keeps it for the next send to this recipient. */
export async function rememberMessage(
  tx: Tx,
  { id, currency, message: last }: SavedRecipient,
  typed: string,
) {
  const message = checkedMessage(typed, currency) || null;
  if (message !== last)
    await tx.updateTable('recipients').set({ message }).where('id', '=', id).execute();
  return message;
}

export function deleteRecipient({ db, clock }: Services, actor: Actor, { id }: { id: string }) {
  return db.transaction().execute(async (tx) => {
    await lockUser(tx, actor.userId);
    const recipient = await findRecipient(tx, actor, id);
    const now = clock.now();
    await tx.updateTable('recipients').set({ deletedAt: now }).where('id', '=', id).execute();
    await recheckPlansPaying(tx, recipient);
    await announce(tx, actor, recipient, { kind: 'recipient_deleted', at: now });
  });
}

/** An automatic plan stops at once when its destination changes. This job records that, and tells its person. */
async function recheckPlansPaying(
  tx: Tx,
  { ownerId, planCount }: { ownerId: string; planCount: number },
) {
  if (planCount > 0) await enqueue(tx, 'endOutdatedAuthorizations', { userId: ownerId });
}

/** The actor's session, if the person has a PIN and this session has never given it. */
const deviceWithoutPin = (tx: Tx, { sessionId }: Actor) =>
  tx
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'userId')
    .select(['sessions.id', 'deviceName'])
    .where('sessions.id', '=', sessionId)
    .where('knowsPin', '=', false)
    .where('pinHash', 'is not', null)
    .executeTakeFirst();

/**
 * Publishes a change to a recipient. If the session has never given the PIN, the person is also
 * notified, because a thief could have swapped in their own account.
 */
async function announce(
  tx: Tx,
  actor: Actor,
  recipient: Selectable<Recipients>,
  notice: Notice,
): Promise<void> {
  const notices = (await deviceWithoutPin(tx, actor))
    ? [{ ...notice, name: displayName(recipient) }]
    : [];
  await notify(tx, { about: 'recipient', id: recipient.id, userId: actor.userId, notices });
}

async function detailsFrom(services: Services, { userId }: Actor, fields: RecipientFields) {
  const { name, nickname = null, currency, payoutType } = fields;
  if (services.settings.corridorsOff.includes(currency)) refuse('corridor_off');
  // A USDC wallet is in no country, so its owner is taken to live where the sender does.
  const sender = services.db.selectFrom('users').select('country').where('id', '=', userId);
  const country =
    fields.country ??
    countryOfDestination(fields) ??
    (await sender.executeTakeFirstOrThrow()).country;
  if (!country) refuse({ code: 'invalid_input', fields: { country: 'required' } });
  return {
    name,
    nickname,
    country: served(services, country),
    currency,
    payoutType,
    destination: destinationValuesOf(fields),
  };
}

const acceptedPurpose = (currency: PayoutCurrency, purpose: Purpose) =>
  purposesFor(currency).includes(purpose)
    ? purpose
    : refuse({ code: 'invalid_input', fields: { purpose: 'not_a_choice' } });

function served({ settings }: Services, country: Country): Country {
  if (!settings.unsupportedCountries.includes(country)) return country;
  return refuse({ code: 'invalid_input', fields: { country: 'country_unsupported' } });
}
