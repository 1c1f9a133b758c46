import type { DeliveryRecords } from '@family/server';

export const deliveryRecords: DeliveryRecords = {
  disclosures: {
    name: 'Sample Transmitter, LLC',
    licence: 'NMLS ID 0000000',
    address: '200 Sample Street, Los Angeles, CA 90012',
    website: 'sample-partner.example',
    phone: '800-555-0150',
    refundPolicyUrl: 'https://sample-partner.example/refunds',
    fraudNotice: 'To report fraud, call Sample Transmitter at 800-555-0150.',
    accountNotice: 'This sample account is held at Sample Partner Bank.',
    statementZone: 'America/Chicago',
  },
  confirmReceipt: () => Promise.resolve(),
  confirmStatement: () => Promise.resolve(),
};
