import type { InferType, StringSchema } from 'yup';
import { parseClabe } from '../input/clabe';
import { parseIban } from '../input/iban';
import { parseName } from '../input/identity';
import { parsePhilippineAccountNumber, parsePhilippineMobile } from '../input/philippine-numbers';
import { philippineBanks } from '../institutions/philippine-banks';
import { walletProviders } from '../institutions/philippine-wallets';
import { payoutCurrencies } from '../money/currency';
import { purposes } from '../rules/purpose';
import { countryCodes } from '../translations/countries';
import { choice, confirmation, country, group, id, line, typed, version } from './fields';
import { route } from './route';
import { byId, checked, nothing, stripped } from './schema';
import * as reply from './reply-fields';

export const payoutTypes = ['wallet', 'bank'] as const;

/** Requires a field for one kind of destination, such as `PHP bank`, and drops it otherwise. */
function onlyFor<Field extends StringSchema>(kind: string, field: Field): Field {
  return field.when(['currency', 'payoutType'], (chosen: unknown[]) =>
    kind.split(' ').every((part, index) => chosen[index] === part)
      ? field.required()
      : field.strip(),
  );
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
    .when('currency', ([currency], type) =>
      currency === 'PHP' ? type : type.notOneOf(['wallet'], 'banks_only'),
    ),
  bankCode: onlyFor('PHP bank', choice(philippineBanks.map((bank) => bank.code))),
  accountNumber: onlyFor('PHP bank', typed(parsePhilippineAccountNumber)),
  walletProvider: onlyFor('PHP wallet', choice(walletProviders)),
  mobile: onlyFor('PHP wallet', typed(parsePhilippineMobile)),
  clabe: onlyFor('MXN bank', typed(parseClabe)),
  iban: onlyFor('EUR bank', typed(parseIban)),
});

export const recipientDetails = reply.record({
  name: reply.text(),
  nickname: reply.text().nullable(),
  country: reply.oneOf(countryCodes),
  currency: reply.oneOf(payoutCurrencies),
  payoutType: reply.oneOf(payoutTypes),
  bankCode: reply.text().nullable(),
  accountNumber: reply.text().nullable(),
  walletProvider: reply.oneOf(walletProviders).nullable(),
  mobile: reply.text().nullable(),
  clabe: reply.text().nullable(),
  iban: reply.text().nullable(),
});

const recipient = recipientDetails.shape({
  id: reply.id(),
  ownerId: reply.id(),
  purpose: reply.oneOf(purposes),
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

export const recipients = {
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
