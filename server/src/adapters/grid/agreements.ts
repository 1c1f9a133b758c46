import type { AgreementKind } from '@family/core';
import { array, object, string } from 'yup';
import type { AgreementDocument, Consent } from '../../ports/customer';
import type { GridClient } from './client';
import { webPage } from './parse';

const catalogue = object({
  data: array(
    object({ type: string().required(), version: string().required(), url: webPage() }),
  ).required(),
}).required();

const kinds: [RegExp, AgreementKind][] = [
  [/E_SIGN/, 'electronic_records'],
  [/END_USER_TERMS/, 'terms'],
  [/ACCOUNTHOLDER/, 'account'],
  [/PRIVACY/, 'privacy'],
];

/** Leaves out the agreements for businesses, and for Grid's own cards, which we do not issue. */
export async function listGridAgreements(
  grid: GridClient,
  signal: AbortSignal,
): Promise<AgreementDocument[]> {
  const { data } = await grid.call('GET /customers/agreements', catalogue, { signal });
  return data
    .filter(({ type }) => !/COMMERCIAL|CARDHOLDER/.test(type))
    .map(({ type, version, url }) => ({
      id: type,
      kind: kinds.find(([pattern]) => pattern.test(type))?.[1] ?? 'other',
      party: type.startsWith('LEAD_') ? 'Lead Bank' : 'Lightspark',
      version,
      url,
    }));
}

/** Those of a person's consents that are to the current version of one of Grid's agreements. */
export async function gridConsentsOf(grid: GridClient, consents: Consent[], signal: AbortSignal) {
  const current = await listGridAgreements(grid, signal);
  return consents
    .filter(({ agreementId, version }) =>
      current.some((each) => each.id === agreementId && each.version === version),
    )
    .map(({ agreementId, version, acceptedAt, ip }) => ({
      type: agreementId,
      termsVersion: version,
      acceptedAt: acceptedAt.toISOString(),
      ipAddress: ip,
      acceptanceMethod: 'CHECKBOX',
    }));
}
