import { contacts } from '@family/core';
import type { WebhookSource } from '../../ports/partner-events';
import type { Verification } from '../../ports/verification';
import { onError, type GridClient } from './client';
import { addedFieldsOf } from './customer-fields';
import { patchCustomer, readCustomer } from './customers';
import { uploadDocuments } from './documents';
import { attemptOf, identityEventOf, verification } from './verdicts';

export function gridIdentity(grid: GridClient): Omit<Verification, keyof WebhookSource> {
  const findVerdict: Verification['findVerdict'] = async (customerId, signal) => {
    const checks = await grid.list('GET /verifications', verification, {
      signal,
      query: { customerId },
    });
    const [latest] = checks.map(attemptOf).toSorted((one, other) => other.revision - one.revision);
    return (latest && identityEventOf(latest)) ?? null;
  };

  const verify: Verification['add'] = async (person, images, signal) => {
    const { customerId } = person;
    // If the reply to an earlier submission was lost, Grid may have decided, and would refuse another.
    const verdict = await findVerdict(customerId, signal);
    if (verdict && (verdict.rejection === null || verdict.rejection === 'refused')) return verdict;

    const refused = await uploadDocuments(grid, { ...person, ...images }, signal);
    if (refused) return { attemptId: customerId, revision: 0, ...refused };
    return attemptOf(
      await grid.call('POST /verifications', verification, { signal, body: { customerId } }),
    );
  };

  return {
    async findUnconfirmedContact(customerId, signal) {
      const { contactVerification: checks } = await readCustomer(grid, customerId, signal);
      return contacts.find((contact) => checks?.[contact] === 'PENDING') ?? null;
    },

    async sendContactCode(customerId, contact, signal) {
      await grid.send(`POST /customers/${customerId}/verify-${contact}`, { signal });
    },

    confirmContact: (customerId, { contact, code }, signal) =>
      grid
        .send(`POST /customers/${customerId}/verify-${contact}/confirm`, { signal, body: { code } })
        .then(() => true, onError({ 400: false })),

    submit: ({ customerId, country, selfie, ...document }, signal) =>
      verify({ customerId, country }, { document, selfie }, signal),

    async add(person, additions, signal) {
      const changes = { ...addedFieldsOf(additions), phoneNumber: additions.contactDetails?.phone };
      await patchCustomer(
        grid,
        await readCustomer(grid, person.customerId, signal),
        changes,
        signal,
      );
      return verify(person, additions, signal);
    },

    findVerdict,
  };
}
