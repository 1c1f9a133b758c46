import { MAX_PASTE_LENGTH } from '../input/pasted';
import { cleanParagraphs, withLatinDigits, withPlainLetters } from '../input/text';
import { readPaymentLink } from '../input/wallet-address';
import type { Institution } from '../institutions/institution';
import { payoutCurrencies, payoutTypesOf } from './corridors';
import { fieldsOf, numberFieldOf, pickedInstitutionOf, type Destination } from './destination';
import {
  documentLabel,
  mobileLabel,
  type DestinationValues,
  type FieldChoice,
  type FieldRule,
  type TypedField,
} from './fields';

const choiceWords: Record<FieldChoice, string> = {
  checking: 'checking|corriente|monetaria',
  savings: 'savings?|ahorros?',
  CC: 'c\\.?c|cedula(?! de extranjeria)',
  CE: 'c\\.?e|cedula de extranjeria',
  TI: 'tarjeta de identidad',
  NIT: 'nit',
  PP: 'pasaporte',
};

const wholeWords = (pattern: string, flags = 'i') => new RegExp(`\\b(?:${pattern})\\b`, flags);

/** Amounts of money and partly hidden numbers, which are no account. A spaced dash ends a number. */
const notAccounts = new RegExp(
  [
    `(?<!(?:${documentLabel})\\W*|[\\d.,])\\d{1,3}(?:[.,]\\d{3})+(?:[.,]\\d\\d)?(?![\\d.,-]?\\d)`,
    '(?:\\p{Sc}|\\b(?:rs|php|usd|vnd|cop)\\b\\.?) ?\\d[\\d.,]*',
    '\\b\\d[\\d.,]* ?(?:k|pesos?|dollars?|rupees?|dong|vnd|php|usd)\\b',
    '(?:[*•]{2,}|x{3,}|ending(?: in)?)[ -]?\\d+',
    ' - ',
  ].join('|'),
  'giu',
);

const numbersAfter = (label: string) =>
  new RegExp(
    `\\b(?:${label})\\b(?:\\W+(?:number|numero|num|nro|no|code|de))*[^\\w+]*(\\+?\\d[\\d .-]*)`,
    'gi',
  );

/**
 * Reads a recipient from a chat message such as "BDO 0012 3456 7890 Maria Cruz". It gives only what is certain,
 * and null if that includes no account. It leaves the `current` payout method only for one that fits better.
 */
export function readPastedDetails(
  pasted: string,
  current?: Destination,
): (Destination & { name?: string }) | null {
  if (pasted.length > MAX_PASTE_LENGTH) return null;
  const text = withLatinDigits(cleanParagraphs(pasted));

  const plain = withPlainLetters(text).replace(notAccounts, ' ; ');
  const [best, next] = payoutCurrencies
    .flatMap((currency) =>
      payoutTypesOf(currency).map((payoutType) => readAs({ currency, payoutType }, plain)),
    )
    .map((found) => ({ found, score: scoreOf(found, plain, current) }))
    .sort((one, other) => other.score - one.score);
  if (!best?.score || best.score === next?.score) return null;

  const name = nameIn(text, pickedInstitutionOf(best.found));
  return { ...best.found, ...(name && { name }) };
}

/** A checksum counts for more than a bank's name, which counts for more than a bare number. */
function scoreOf(found: Destination, text: string, current?: Destination): number {
  const rules = fieldsOf(found).flatMap(([name, rule]) => (found[name] ? [rule] : []));
  const typed = rules.filter((rule) => 'parse' in rule);
  const namesBank =
    pickedInstitutionOf(found) ??
    ((found.sortCode ?? found.routingNumber) && /\b(sort|routing)\b/i.test(text));
  const proof = 4 * typed.filter((rule) => rule.isDistinctive).length + (namesBank ? 2 : 0);
  if (!found[numberFieldOf(found)]) return 0;
  if (found.currency !== current?.currency) return proof;
  // British and U.S. details often come with an IBAN too, which must not change the currency.
  return (
    proof + (typed.length > 1 ? 5 : 0.5) + (found.payoutType === current.payoutType ? 0.25 : 0)
  );
}

function readAs(method: Destination, text: string): Destination {
  const values: DestinationValues = {};
  let rest = text;
  for (const [name, rule] of fieldsOf(method)) {
    const link = name === 'network' && readPaymentLink(text);
    const value = link ? link.network : valueIn('parse' in rule ? rest : text, rule, values);
    // One number cannot be both the account and the phone.
    if (!value || Object.values(values).some((earlier) => earlier && value.endsWith(earlier)))
      continue;
    values[name] = value;
    if ('parse' in rule) rest = rest.replace(new RegExp(value.replace(/\W/g, '\\$&'), 'i'), ',');
  }
  return { ...method, ...values };
}

function valueIn(text: string, rule: FieldRule, others: DestinationValues): string | undefined {
  if ('institutions' in rule) return institutionIn(text, rule.institutions);
  if ('parse' in rule) return typedValueIn(text, rule, others);
  const named = rule.choices.filter((choice) => wholeWords(choiceWords[choice]).test(text));
  return named.length === 1 ? named[0] : undefined;
}

function typedValueIn(text: string, { parse, label }: TypedField, others: DestinationValues) {
  const labelled = Array.from(
    label ? text.matchAll(numbersAfter(label)) : [],
    ([, number]) => number,
  ).join(',');
  const otherLabels = [mobileLabel, documentLabel].filter((other) => other !== label).join('|');
  const parsed = parse(labelled || text.replace(numbersAfter(otherLabels), ' ; '), others);
  return parsed.ok ? parsed.value : undefined;
}

function patternOf({ name, shortName = name, isAlsoAName }: Institution): string {
  const names = [name, shortName]
    .map((each) => withPlainLetters(each).replace(/\W+/g, '\\W*'))
    .join('|');
  return isAlsoAName ? `(?:${names})(?=\\W*(?:\\d|account|number|wallet))` : names;
}

/** The one institution that the text names. "BDO Network Bank" does not also name BDO. */
function institutionIn(text: string, institutions: readonly Institution[]): string | undefined {
  const named = institutions.flatMap((institution) => {
    const words = wholeWords(patternOf(institution)).exec(text)?.[0].toLowerCase();
    return words ? [{ code: institution.code, words }] : [];
  });
  const whole = named.filter(
    (one) => !named.some((other) => other.words !== one.words && other.words.includes(one.words)),
  );
  return whole.length === 1 ? whole[0]?.code : undefined;
}

const fullName =
  /^\p{Lu}[\p{L}'’.-]*( ((de|del|dela|la|los|van|von|y) )*\p{Lu}[\p{L}'’.-]*){1,4}$/u;
const nameLabel =
  /(?<!(?:bank|branch) )\b(?:name|nombre(?: de)?|titular|beneficiari[oa]|beneficiary|pangalan)\b[:\s-]*([^\n,;:\d]*)(?=[\n,;]|$)/iu;
const bankingWords = wholeWords(
  `(?:bic|swift)(?: code)?\\W*\\w+|iban|clabe|ifsc|upi|id|account|acct|a/c|number|no|routing|sort|code|cuenta|mobile|${Object.values(choiceWords).join('|')}`,
  'gi',
);
const notNames = wholeWords(
  'bank|banco|thanks?|gracias|salamat|hi|hello|hola|please|my|mi|usdc|wallet',
);

/** A name is certain if it is labelled, or if it is all that is left beside a bank that we know and its numbers. */
function nameIn(text: string, institution?: Institution): string | undefined {
  const leftover =
    institution &&
    text
      .replace(wholeWords(patternOf(institution)), '')
      .replace(bankingWords, '')
      .replace(/\S*\d\S*|[:#,;*_]/g, '');
  const name = (nameLabel.exec(text.replace(bankingWords, ','))?.[1] ?? leftover)?.replace(
    /^[\s.-]+|[\s.-]+$/g,
    '',
  );
  return name && fullName.test(name) && !notNames.test(name) ? name : undefined;
}
