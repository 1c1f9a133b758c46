import { describeRefusal, refusalStatus, Refused, type RefusalCode } from '@family/core';
import type { TFunction } from 'i18next';

/** The write was not attempted, so nothing happened. */
export class Offline extends Error {}

/** The request went out and no answer came. A write may or may not have happened. */
export class NoAnswer extends Error {}

export const wasRefused = (error: unknown, ...codes: RefusalCode[]) =>
  error instanceof Refused && codes.includes(error.refusal.code);

const noProblems: Record<string, string> = {};

export const fieldProblemsOf = (error: unknown) =>
  error instanceof Refused && error.refusal.code === 'invalid_input'
    ? error.refusal.fields
    : noProblems;

/** A message for the user about any failure. An exception's own text is never shown. */
export function describeFailure(t: TFunction, error: unknown): string {
  if (error instanceof Refused) return describeRefusal(t, error.refusal);
  const unreachable = error instanceof Offline || error instanceof NoAnswer;
  return t(unreachable ? 'connection.unreachable' : 'connection.failed');
}

/** `describeFailure` for a write, which may have succeeded even though no reply came. */
export const describeWriteFailure = (t: TFunction, error: unknown) =>
  error instanceof NoAnswer ? t('connection.unanswered') : describeFailure(t, error);

/** Whether the very same request could succeed if it were made again. */
export const isWorthRetrying = (error: unknown) =>
  !(error instanceof Refused) || [424, 429].includes(refusalStatus[error.refusal.code]);
