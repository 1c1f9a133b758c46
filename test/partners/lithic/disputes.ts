import { randomUUID } from 'node:crypto';

const unknownYet = Object.fromEntries(
  [
    'arbitration_date',
    'customer_note',
    'network_claim_ids',
    'network_filed_date',
    'network_reason_code',
    'prearbitration_date',
    'primary_claim_id',
    'representment_date',
    'resolution_date',
    'resolution_note',
    'resolution_reason',
  ].map((name) => [name, null]),
);
const endings = {
  won: { status: 'CASE_WON', resolution_reason: 'WON_FIRST_CHARGEBACK' },
  lost: { status: 'CASE_CLOSED', resolution_reason: 'CASE_LOST' },
  withdrawn: { status: 'CASE_CLOSED', resolution_reason: 'WITHDRAWN' },
};

/** Lithic's chargeback requests: their routes, and the network's decision. */
export function fakeDisputes({ webhooks, now }) {
  const disputes = [];
  return {
    disputes,
    routes: {
      'POST /v1/disputes'({ body }) {
        disputes.push({
          ...unknownYet,
          ...body,
          token: randomUUID(),
          created: now(),
          status: 'NEW',
        });
        return { status: 201, body: disputes.at(-1) };
      },
      'GET /v1/disputes'({ query }) {
        const data = disputes.filter((each) => each.transaction_token === query.transaction_tokens);
        return { status: 200, body: { data, has_more: false } };
      },
      'DELETE /v1/disputes/{token}': (_request, dispute) => ({
        status: 200,
        body: Object.assign(dispute, endings.withdrawn),
      }),
    },
    decideDispute: (purchaseId, outcome) => {
      const dispute = disputes.find((each) => each.transaction_token === purchaseId);
      return webhooks.emit({
        event_type: 'dispute.updated',
        ...Object.assign(dispute, endings[outcome]),
      });
    },
  };
}
