import {
  costRefusal,
  DEFAULT_PURPOSE,
  parseMessage,
  suggestedMaxCents,
  upcomingDays,
  type Jar,
  type Plan,
  type Recipient,
  type RecipientDetails,
} from '@family/core';
import { useState } from 'react';
import { today, useFormat } from '../../ui/format';
import {
  statedAmountFor,
  amountFieldValueOf,
  useStatedAmount,
  type Typing,
} from '../../ui/stated-amount-field';
import { useEdits } from '../../ui/use-edits';
import { statedAmountOf, typedAmountFrom } from '../transfers/prepared-sends';
import { useEstimate } from './use-estimate';

export interface DraftSend {
  recipientId: string;
  recipient: RecipientDetails;
  typing: Typing;
  message?: string;
}

interface DraftSaving {
  jarId: string;
  jarName: string;
  typing: Typing;
}

const USUAL_PAY_ABOVE_CENTS = 100_00;

/** `jar` is one that a new plan starts with. */
export function usePlanDraft(plan?: Plan, jar?: Jar | null) {
  const { locale } = useFormat();
  const [tried, setTried] = useState(false);
  const inDollars = (minor?: number) =>
    amountFieldValueOf(minor ? { minor, currency: 'USD' } : null, locale);
  const dollarsOnly = { local: null, locale, tried, aboveZero: true };
  const {
    values: { schedule, sends, savings, isAutomatic, most, version },
    edits,
    edit,
    discard,
  } = useEdits({
    version: plan?.version,
    schedule: { repeat: plan?.repeat ?? 'monthly', startsOn: plan?.startsOn ?? today() },
    sends: (plan?.sends ?? []).map((send): DraftSend => ({
      ...send,
      typing: amountFieldValueOf(statedAmountOf(send), locale),
    })),
    savings: (
      plan?.savings ??
      (jar
        ? [{ jarId: jar.id, jarName: jar.name, amountCents: jar.progress?.monthlyCents ?? 0 }]
        : [])
    ).map((saving): DraftSaving => ({
      ...saving,
      typing: inDollars(saving.amountCents),
    })),
    isAutomatic: Boolean(plan?.automatic),
    /** Until it is typed, it follows the plan's cost. */
    most: plan?.automatic && inDollars(plan.automatic.maxCents),
  });
  // An edit records the plan's version, so that the server can detect a concurrent change.
  const setLines = (changed: { sends?: DraftSend[]; savings?: DraftSaving[] }) =>
    edit({ ...changed, most: edits.most ?? null, version });
  const setSends = (changed: DraftSend[]) => setLines({ sends: changed });
  const setSavings = (changed: DraftSaving[]) => setLines({ savings: changed });
  // A plan that runs by itself gets no default, because any deposit above this amount sends it all.
  const payCents = plan?.aboveCents ?? USUAL_PAY_ABOVE_CENTS;
  const mustChoosePay =
    isAutomatic &&
    !(plan?.automatic && plan.aboveCents !== null) &&
    payCents === USUAL_PAY_ABOVE_CENTS;
  const above = useStatedAmount(null, mustChoosePay ? null : { minor: payCents, currency: 'USD' });

  const fields = sends.map((send) => ({
    ...send,
    amount: statedAmountFor(
      send.typing,
      (typing) => setSends(sends.map((each) => (each === send ? { ...send, typing } : each))),
      { local: send.recipient.currency, locale, tried, aboveZero: true },
    ),
    setMessage: (message: string) =>
      setSends(sends.map((each) => (each === send ? { ...send, message } : each))),
    remove: () => setSends(sends.filter((each) => each !== send)),
  }));
  const savingFields = savings.map((saving) => ({
    ...saving,
    amount: statedAmountFor(
      saving.typing,
      (typing) =>
        setSavings(savings.map((each) => (each === saving ? { ...saving, typing } : each))),
      dollarsOnly,
    ),
    remove: () => setSavings(savings.filter((each) => each !== saving)),
  }));

  /** The lines that have a valid amount. */
  const lines = {
    sends: fields.flatMap(({ recipientId, recipient, message, amount: { stated } }) =>
      stated
        ? {
            recipientId,
            recipient,
            targetCurrency: recipient.currency,
            message,
            ...typedAmountFrom(stated),
          }
        : [],
    ),
    savings: savingFields.flatMap(({ jarId, jarName, amount: { stated } }) =>
      stated ? { jarId, jarName, amountCents: stated.minor } : [],
    ),
  };
  const estimate = useEstimate(lines, isAutomatic);
  const mostField = statedAmountFor(
    most ?? inDollars(estimate && suggestedMaxCents(estimate.costCents)),
    (typing) => edit({ most: typing, version }),
    dollarsOnly,
  );
  const lineCount = sends.length + savings.length;

  return {
    schedule,
    setSchedule: (changed: typeof schedule) => edit({ schedule: changed, version }),
    discard,
    above,
    sends: fields,
    savings: savingFields,
    lines,
    estimate,
    isAutomatic,
    setAutomatic: (on: boolean) => edit({ isAutomatic: on, version }),
    most: mostField,
    isMostTooLow: Boolean(
      estimate &&
      mostField.stated &&
      costRefusal(estimate.costCents, { maxCents: mostField.stated.minor }),
    ),
    days: upcomingDays({ ...schedule, history: plan?.history ?? [] }, today()),
    suggestMost: () => edit({ most: null, version }),
    edits: [edits, above.edits],
    lacksLines: tried && lineCount === 0,
    addJar: ({ id, name }: Jar) =>
      setSavings([...savings, { jarId: id, jarName: name, typing: inDollars() }]),
    add: (recipient: Recipient) =>
      setSends([
        ...sends,
        {
          recipientId: recipient.id,
          recipient,
          typing: amountFieldValueOf(null, locale),
          message: firstMessageTo(recipient),
        },
      ]),

    /** Returns the plan's fields. If any is invalid, shows its error and returns undefined. */
    read() {
      setTried(true);
      const aboveCents = schedule.repeat === 'payday' ? above.read()?.minor : 0;
      const automatic = isAutomatic
        ? mostField.stated && { maxCents: mostField.stated.minor }
        : null;
      const isWhole =
        lineCount > 0 &&
        lines.sends.length + lines.savings.length === lineCount &&
        lines.sends.every(
          ({ message = '', targetCurrency }) => parseMessage(message, targetCurrency).ok,
        ) &&
        aboveCents !== undefined &&
        automatic !== undefined;
      return isWhole ? { ...schedule, ...lines, aboveCents, automatic, version } : undefined;
    },
  };
}

/** A bill usually needs a reference, so its line gets a field for one. Money for family does not. */
const firstMessageTo = ({ purpose, message }: Recipient) =>
  purpose === DEFAULT_PURPOSE ? undefined : (message ?? '');

export type PlanDraft = ReturnType<typeof usePlanDraft>;
