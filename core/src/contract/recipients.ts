import type { InferType } from 'yup';
import {
  corridors,
  isPayoutCurrency,
  payoutCurrencies,
  payoutTypes,
  payoutTypesOf,
} from '../corridors/corridors';
import { destinationFields, type DestinationField } from '../corridors/fields';
import { parseName } from '../input/identity';
import { purposes } from '../rules/purpose';
import { countryCodes } from '../translations/countries';
import { choice, confirmation, country, group, id, line, text, typed, version } from './fields';
import { route } from './route';
import { byId, checked, nothing, stripped } from './schema';
import * as reply from './reply-fields';

/** A field that is required by the payout methods that have it, and dropped otherwise. */
function destinationField(name: DestinationField) {
  const dependsOn = ['currency', 'payoutType', ...(name === 'walletAddress' ? ['network'] : [])];
  return text().when(
    dependsOn,
    ([currency, payoutType, network]: (string | undefined)[], unused) => {
      const type = payoutTypes.find((each) => each === payoutType);
      const rule =
        isPayoutCurrency(currency) && type && corridors[currency].methods[type]?.fields[name];
      if (!rule) return unused.strip();
      if ('parse' in rule) return typed((value) => rule.parse(value, { network })).required();
      return choice(
        'choices' in rule ? rule.choices : rule.institutions.map(({ code }) => code),
      ).required();
    },
  );
}

/** Builds an object with one entry for each destination field. */
function perDestinationField<Value>(valueOf: (name: DestinationField) => Value) {
  const entries = destinationFields.map((name) => [name, valueOf(name)]);
  const built: Record<DestinationField, Value> = Object.fromEntries(entries);
  return built;
}

const names = group({
  name: typed(parseName).required(),
  nickname: line(40),
  country: country(),
  purpose: choice(purposes),
});

export const recipientFields = names.shape({
  currency: choice(payoutCurrencies).required(),
  payoutType: choice(payoutTypes)
    .required()
    .when('currency', ([currency], type) => {
      const [only, other] = isPayoutCurrency(currency) ? payoutTypesOf(currency) : [];
      if (!only || other) return type;
      return only === 'bank'
        ? type.notOneOf(['wallet'], 'banks_only')
        : type.notOneOf(['bank'], 'wallets_only');
    }),
  ...perDestinationField(destinationField),
});

export const recipientDetails = reply.record({
  name: reply.text(),
  nickname: reply.text().nullable(),
  country: reply.oneOf(countryCodes),
  currency: reply.oneOf(payoutCurrencies),
  payoutType: reply.oneOf(payoutTypes),
  ...perDestinationField(() => reply.text().nullable()),
});

const recipient = recipientDetails.shape({
  id: reply.id(),
  ownerId: reply.id(),
  purpose: reply.oneOf(purposes),
  /** The message that went with the last send. It goes with the next too, unless that gives another. */
  message: reply.text().nullable(),
  /** Send this back with an edit, to detect a concurrent change. */
  version: reply.text(),
  /** How many of the caller's plans pay this recipient. */
  planCount: reply.integer(),
  createdAt: reply.instant(),
});

export type RecipientNames = InferType<typeof names>;
export type RecipientFields = InferType<typeof recipientFields>;
export type RecipientDetails = InferType<typeof recipientDetails>;
export type Recipient = InferType<typeof recipient>;

/** Picks a saved recipient's name and account details, leaving out ids and dates. */
export const detailsOfRecipient = (saved: RecipientDetails): RecipientDetails =>
  recipientDetails.cast(saved, { stripUnknown: true });

const institution = reply.record({
  /** The value for `bankCode`, `walletProvider` or `network`. */
  code: reply.text(),
  name: reply.text(),
  shortName: reply.text().nullable(),
  payoutType: reply.oneOf(payoutTypes),
});

export const recipients = {
  institutions: route(
    'GET',
    '/v1/institutions',
    'public',
    'The banks, wallets or networks to pick from for a currency',
  )
    .input(checked(group({ currency: choice(payoutCurrencies).required() })))
    .output(stripped(reply.record({ items: reply.list(institution) }))),

  list: route('GET', '/v1/recipients', 'session', 'Saved recipients').output(
    stripped(reply.record({ items: reply.list(recipient) })),
  ),

  create: route('POST', '/v1/recipients', 'session', 'Save a recipient')
    .input(checked(recipientFields))
    .output(stripped(recipient)),

  rename: route(
    'PATCH',
    '/v1/recipients/{id}',
    'session',
    'Change the names, the country or the purpose',
  )
    .input(checked(names.shape({ id: id(), version: version() })))
    .output(stripped(recipient)),

  replace: route('PUT', '/v1/recipients/{id}', 'pin', 'Change where the money lands')
    .input(checked(recipientFields.shape({ id: id(), version: version(), confirmation })))
    .output(stripped(recipient)),

  acceptName: route(
    'POST',
    '/v1/recipients/{id}/accepted-name',
    'session',
    'Say that this is the right person, though their bank has another name',
  )
    .input(checked(group({ id: id(), checkId: version().required() })))
    .output(nothing),

  remove: route('DELETE', '/v1/recipients/{id}', 'session', 'Delete a recipient')
    .input(byId)
    .output(nothing),
};
