import { DEFAULT_PURPOSE, localAllowanceOf, type Spending } from '@family/core';
import { hashKey } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

// The app shows its saved cache before the server answers, and offline it has nothing else. So a
// cache saved by an earlier release is converted to the current format, not thrown away.

/** No record has this version, so an edit made from it is refused until the record is fetched again. */
const version = 'unknown';

function upgradeSpending(spending: Spending): Spending {
  const extraCents = (spending.limitCents ?? 0) - (spending.monthlyLimitCents ?? 0);
  const month = { ...spending, extraCents, extraRoundingMicros: 0, spentRoundingMicros: 0 };
  const local = spending.local && localAllowanceOf(month, spending.local);
  return {
    ...spending,
    extraCents,
    local,
    balanceIsLow: false,
    version,
    blockedCategories: [],
    plastic: null,
  };
}

/** The fields added since version 1 to each kind of record, keyed by a field unique to it. */
const addedFields = Object.entries({
  hasUnread: { application: null, frozenCents: null, signOutKey: '', kycNeeds: [] },
  invitationExpired: { kycState: null },
  declineReason: {
    undone: null,
    original: null,
    depositState: null,
    reference: '',
    category: null,
    note: null,
    payerName: null,
  },
  payoutType: { version, planCount: 0, purpose: DEFAULT_PURPOSE },
  lostRecipient: {
    version,
    undelivered: [],
    history: [],
    savings: [],
    costCents: null,
    nextRunOn: null,
  },
  feesCents: { corridors: [] },
  balanceIsShort: { local: null, billCents: 0 },
  answeredAt: { messages: [], cancelledTransfer: false },
  items: { former: [], historyVersion: null },
});

export function upgradeSavedCache(text: string): PersistedClient {
  const saved: PersistedClient = JSON.parse(text);
  if (!saved.buster.startsWith('1:')) return saved;

  const upgraded: PersistedClient = JSON.parse(text, (key, value) => {
    if (typeof value !== 'object' || value === null) return value;
    if (key === 'spending') return upgradeSpending(value);
    const [, added] = addedFields.find(([marker]) => marker in value) ?? [];
    return Object.assign(value, added);
  });
  for (const query of upgraded.clientState.queries) {
    if (query.queryKey[0] !== 'recipient-draft') continue;
    query.queryKey = ['draft', 'recipient'];
    query.queryHash = hashKey(query.queryKey);
  }
  return { ...upgraded, buster: saved.buster.replace('1:', '3:') };
}
