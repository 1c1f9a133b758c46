import { createHash } from 'node:crypto';
import { refuse } from '@family/core';

/** A fingerprint of the values that a form edits. It changes exactly when one of them does. */
export const versionOf = (values: unknown[]) =>
  createHash('sha256').update(JSON.stringify(values)).digest('base64url').slice(0, 22);

/** Refuses an edit of an outdated version, unless it changes nothing, as on a retry. */
export function refuseIfStale(versions: { seen?: string; stored: string; wanted: string }): void {
  const { seen, stored, wanted } = versions;
  if (seen !== undefined && seen !== stored && wanted !== stored) refuse('changed_elsewhere');
}
