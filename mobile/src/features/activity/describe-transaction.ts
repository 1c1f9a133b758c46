import {
  internalCounterpartyName,
  isReversed,
  transactionRails,
  transactionTypes,
  type Transaction,
} from '@family/core';
import type { TFunction } from 'i18next';
import { shortSender } from '../../ui/format';
import type { IconName } from '../../ui/icon';
import type { Tone } from '../../ui/theme';
import { categoryIcons } from './category-icons';

interface Description {
  icon: IconName;
  tone: Tone;
  title: string;
  /** Short labels for the payment method and the state, such as "GCash" and "Pending". */
  notes: string[];
  /** True if the money never moved and never will, so the amount is struck through. */
  struck?: boolean;
  /** True if a later row has returned all of this row's money. */
  undone?: boolean;
}

export function describeTransaction(
  t: TFunction,
  row: Transaction,
  money: (cents: number) => string,
): Description {
  // Someone whose data was erased has no name.
  const description = describeByKind(
    t,
    row.memberName === '' ? { ...row, memberName: t('activity.formerMember') } : row,
  );
  if (!row.undone) return description;
  const { how, cents } = row.undone;
  const saysSoAlready = row.type === 'send' && row.transfer && isReversed(row.transfer.state);
  return {
    ...description,
    notes: saysSoAlready
      ? description.notes
      : [...description.notes, t(`activity.undone.${how}`, { amount: money(cents) })],
    undone: how === 'refunded' || how === 'not_charged',
  };
}

function describeByKind(t: TFunction, transaction: Transaction): Description {
  const { rail, transfer, original } = transaction;
  const title = internalCounterpartyName(t, transaction) ?? '';
  if (rail === 'card' && title)
    return {
      icon: 'fee',
      tone: 'brand',
      title,
      notes: [t(transaction.amountCents < 0 ? 'statement.types.fee' : 'activity.moneyBack')],
    };
  if (rail === 'card') return describePurchase(t, transaction);
  if (rail === 'rewards')
    return { icon: 'rewards', tone: 'good', title, notes: [t('rewards.title')] };
  if (rail === 'support')
    return {
      icon: 'help',
      ...(transaction.amountCents > 0
        ? { tone: 'good', title }
        : { tone: 'brand', title: t('activity.creditTakenBack') }),
      notes: [original?.counterparty || t('help.title')],
    };
  if (rail === 'correction')
    return {
      icon: 'edit',
      tone: 'brand',
      title,
      notes: original ? [t('activity.sendTo', { name: original.counterparty })] : [],
    };
  if (rail === 'jar') {
    const notes = [t(transaction.amountCents < 0 ? 'jars.moved.in' : 'jars.moved.out')];
    return { icon: 'jar', tone: 'brand', title: transaction.counterparty, notes };
  }
  if (rail === 'remainder') return { icon: 'wallet', tone: 'brand', title, notes: [] };
  if (!transactionTypes.includes(transaction.type) || !transactionRails.includes(rail))
    return {
      icon: 'info',
      tone: 'brand',
      title: transaction.counterparty || t('appName'),
      notes: [t('connection.unknownValue')],
    };
  const railName = t(`rails.${rail}`);
  return transfer
    ? describeTransfer(t, { ...transaction, transfer }, railName)
    : describeDeposit(t, transaction, railName);
}

function describeTransfer(
  t: TFunction,
  { type, transfer, counterparty, memberName }: Transaction & { transfer: object },
  rail: string,
): Description {
  const name = transfer.nickname ?? counterparty;
  const about = [t('activity.sendTo', { name })];
  if (type === 'fee') return { icon: 'fee', tone: 'brand', title: t('activity.fee'), notes: about };
  if (type === 'reversal')
    return { icon: 'undo', tone: 'good', title: t('activity.refund'), notes: about };
  const outcome = transfer.deliveredAfterRefund ? 'completed' : transfer.state;
  const notes = [
    memberName ? t('activity.sentBy', { name: memberName }) : (transfer.institution ?? rail),
    t(`transfer.states.${transfer.delayed ? 'delayed' : outcome}`),
  ];
  return {
    icon: 'send',
    tone: isReversed(outcome) ? 'trouble' : 'notice',
    title: name,
    notes,
  };
}

function describeDeposit(
  t: TFunction,
  {
    type,
    state,
    depositState,
    depositNeeds,
    depositCancelled,
    counterparty,
    payerName,
    original,
  }: Transaction,
  rail: string,
): Description {
  const title = (payerName ?? shortSender(counterparty)) || t('activity.unknownSender');
  const saying = (note: string) => ({ title, notes: [rail, note] });
  if (depositCancelled)
    return { icon: 'undo', tone: 'brand', struck: true, ...saying(t('transfer.states.cancelled')) };
  if (state === 'declined')
    return {
      icon: 'declined',
      tone: 'trouble',
      struck: true,
      ...saying(t('activity.notReceived')),
    };

  if (type === 'reversal')
    return { icon: 'undo', tone: 'brand', ...saying(t('activity.takenOut')) };
  // For a deposit that was credited and then held or reversed, show its current state.
  const undone = state === 'posted';
  const current = depositState ?? state;
  if (current === 'pending')
    return {
      icon: 'clock',
      tone: 'notice',
      undone,
      ...saying(t('activity.depositStates.pending')),
    };
  if (depositNeeds) return { icon: 'alert', tone: 'notice', ...saying(t('activity.needsAnswer')) };
  if (current === 'held')
    return { icon: 'alert', tone: 'trouble', undone, ...saying(t('activity.held')) };
  if (current === 'reversed')
    return {
      icon: 'undo',
      tone: 'trouble',
      undone,
      ...saying(t('activity.depositStates.reversed')),
    };

  return {
    icon: 'received',
    tone: 'good',
    ...(original ? saying(t('activity.putBack')) : { title, notes: [rail] }),
  };
}

function describePurchase(
  t: TFunction,
  { type, state, counterparty, memberName, declineReason, original, category }: Transaction,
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
  if (original) return { icon: 'edit', tone: 'brand', title, notes: [card, t('activity.change')] };
  const notes = state === 'pending' ? [card, t('activity.depositStates.pending')] : [card];
  return { icon: categoryIcons[category ?? 'other'], tone: 'brand', title, notes };
}
