import type { DeliveryRecords, Disclosures } from '../../ports/records';
import type { Accounts } from './accounts';
import type { GridClient } from './client';

const phone = '(855) 516-0103';

/** Lightspark prescribes this wording. */
const disclosures: Disclosures = {
  name: 'Lightspark Payments, LLC',
  licence: 'NMLS ID 2429193',
  address: '8605 Santa Monica Blvd, PMB 64461, West Hollywood, CA 90069',
  website: 'www.lightspark.com',
  phone,
  refundPolicyUrl: 'https://www.lightspark.com/legal/grid/enduserterms',
  fraudNotice: `To report fraud or suspected fraud in connection with the money transmission services, please call customer services toll-free at ${phone}.`,
  accountNotice:
    'This account is held at Lead Bank, the account-holding institution. Lightspark is the program manager and is not a bank.',
  statementZone: 'America/Chicago',
};

export const gridRecords = ({
  grid,
  accounts,
}: {
  grid: GridClient;
  accounts: Accounts;
}): DeliveryRecords => ({
  disclosures,

  async confirmReceipt({ partnerTransactionId, deliveredAt }, signal) {
    await grid.send(`POST /transactions/${partnerTransactionId}/confirm`, {
      signal,
      body: { receiptDeliveryConfirmedAt: deliveredAt.toISOString() },
    });
  },

  async confirmStatement({ customerId, month, deliveredAt }, signal) {
    const { id } = await accounts.holding(customerId, 'USD', signal);
    await grid.send(`POST /internal-accounts/${id}/confirm-statement`, {
      signal,
      body: { statementMonth: month, statementDeliveredAt: deliveredAt.toISOString() },
    });
  },
});
