import { isReversed, nameOfOurOwn, type Transaction } from '@family/core';
import type { TFunction } from 'i18next';
import type { IconName } from '../../ui/icon';
import type { Tone } from '../../ui/theme';

interface Description {
  icon: IconName;
  tone: Tone;
  title: string;
  /** How it moved and how it stands, a few words each. */
  notes: string[];
  /** It is not in the balance, and is not on its way there. */
  struck?: boolean;
}

/** A transaction in words, for its row and for its own screen. */
export function describeTransaction(t: TFunction, row: Transaction): Description {
  // Someone whose data was erased has no name.
  const transaction =
    row.memberName === '' ? { ...row, memberName: t('activity.formerMember') } : row;
  const { type, state, transfer, counterparty, memberName } = transaction;
  if (transaction.rail === 'card') return describePurchase(t, transaction);
  const title = nameOfOurOwn(t, transaction) ?? '';
  if (transaction.rail === 'rewards')
    return { icon: 'rewards', tone: 'good', title, notes: [t('rewards.title')] };
  if (transaction.rail === 'support')
    return { icon: 'help', tone: 'good', title, notes: [t('help.title')] };
  if (transaction.rail === 'remainder') return { icon: 'wallet', tone: 'brand', title, notes: [] };
  const name = transfer?.nickname ?? (counterparty || t('activity.unknownSender'));
  const rail = t(`rails.${transaction.rail}`);

  if (transfer && type === 'send') {
    const notes = [
      memberName ? t('activity.sentBy', { name: memberName }) : (transfer.institution ?? rail),
      t(`transfer.states.${transfer.state}`),
    ];
    return {
      icon: 'send',
      tone: isReversed(transfer.state) ? 'trouble' : 'notice',
      title: name,
      notes,
    };
  }
  if (type === 'fee') {
    return {
      icon: 'fee',
      tone: 'brand',
      title: t('activity.fee'),
      notes: [t('activity.sendTo', { name })],
    };
  }
  if (type === 'reversal') {
    return transfer
      ? {
          icon: 'undo',
          tone: 'good',
          title: t('activity.refund'),
          notes: [t('activity.sendTo', { name })],
        }
      : {
          icon: 'undo',
          tone: 'trouble',
          title: name,
          notes: [rail, t('activity.depositStates.reversed')],
        };
  }

  const deposits: Record<Transaction['state'], Omit<Description, 'title'>> = {
    posted: { icon: 'received', tone: 'good', notes: [rail] },
    pending: { icon: 'clock', tone: 'notice', notes: [rail, t('activity.depositStates.pending')] },
    held: { icon: 'alert', tone: 'trouble', notes: [rail, t('activity.held')] },
    declined: {
      icon: 'declined',
      tone: 'trouble',
      notes: [rail, t('activity.notReceived')],
      struck: true,
    },
  };
  return { title: name, ...deposits[state] };
}

function describePurchase(
  t: TFunction,
  { type, state, counterparty, memberName, declineReason }: Transaction,
): Description {
  const title = counterparty || t('activity.unknownMerchant');
  const card = memberName ? t('activity.cardOf', { name: memberName }) : t('card.title');
  if (declineReason) {
    const notes = [
      ...(memberName ? [memberName] : []),
      t('activity.declined'),
      t(`activity.declines.${declineReason}.word`),
    ];
    return { icon: 'declined', tone: 'trouble', title, notes, struck: true };
  }
  if (type === 'reversal')
    return { icon: 'undo', tone: 'good', title, notes: [card, t('activity.moneyBack')] };
  const notes = state === 'pending' ? [card, t('activity.depositStates.pending')] : [card];
  return { icon: 'purchase', tone: 'brand', title, notes };
}
