import type { Plan, Recipient, RecipientDetails } from '@family/core';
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

export interface DraftSend {
  recipientId: string;
  recipient: RecipientDetails;
  typing: Typing;
}

export function usePlanDraft(plan?: Plan) {
  const { locale } = useFormat();
  const [tried, setTried] = useState(false);
  const {
    values: { schedule, sends, version },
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
  });
  // An edit records the plan's version, so that the server can detect a concurrent change.
  const setSends = (changed: DraftSend[]) => edit({ sends: changed, version });
  const above = useStatedAmount(null, { minor: plan?.aboveCents ?? 100_00, currency: 'USD' });

  const fields = sends.map((send) => ({
    ...send,
    amount: statedAmountFor(
      send.typing,
      (typing) => setSends(sends.map((each) => (each === send ? { ...send, typing } : each))),
      { local: send.recipient.currency, locale, tried, aboveZero: true },
    ),
    remove: () => setSends(sends.filter((each) => each !== send)),
  }));

  return {
    schedule,
    setSchedule: (changed: typeof schedule) => edit({ schedule: changed, version }),
    discard,
    above,
    sends: fields,
    edits: [edits, above.edits],
    lacksSends: tried && sends.length === 0,
    add: (recipient: Recipient) =>
      setSends([
        ...sends,
        { recipientId: recipient.id, recipient, typing: amountFieldValueOf(null, locale) },
      ]),

    /** Returns the plan's fields. If any is invalid, shows its error and returns undefined. */
    read() {
      setTried(true);
      const aboveCents = schedule.repeat === 'payday' ? above.read()?.minor : 0;
      const typed = fields.flatMap(({ recipientId, recipient, amount: { stated } }) =>
        stated
          ? [{ recipientId, targetCurrency: recipient.currency, ...typedAmountFrom(stated) }]
          : [],
      );
      const isWhole =
        typed.length > 0 && typed.length === fields.length && aboveCents !== undefined;
      return isWhole ? { ...schedule, aboveCents, sends: typed, version } : undefined;
    },
  };
}

export type PlanDraft = ReturnType<typeof usePlanDraft>;
