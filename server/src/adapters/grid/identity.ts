import { object, string } from 'yup';
import type { Verification } from '../../ports/verification';
import { onError, type GridClient } from './client';
import { uploadDocuments } from './documents';
import { attemptOf, verification } from './verdicts';
import type { WebhookSource } from '../../ports/partner-events';

const contactChecks = object({
  contactVerification: object({ email: string(), phone: string() }).optional(),
}).required();

export const gridIdentity = (grid: GridClient): Omit<Verification, keyof WebhookSource> => ({
  async findUnconfirmedContact(customerId, signal) {
    const { contactVerification: checks } = await grid.call(
      `GET /customers/${customerId}`,
      contactChecks,
      { signal },
    );
    return (['email', 'phone'] as const).find((contact) => checks?.[contact] === 'PENDING') ?? null;
  },

  async sendContactCode(customerId, contact, signal) {
    await grid.send(`POST /customers/${customerId}/verify-${contact}`, { signal });
  },

  confirmContact: (customerId, { contact, code }, signal) =>
    grid
      .send(`POST /customers/${customerId}/verify-${contact}/confirm`, { signal, body: { code } })
      .then(() => true, onError({ 400: false })),

  async submit(check, signal) {
    const { customerId } = check;
    const rejection = await uploadDocuments(grid, check, signal);
    if (rejection) return { attemptId: customerId, revision: 0, rejection };
    const body = { customerId };
    return attemptOf(await grid.call('POST /verifications', verification, { signal, body }));
  },
});
