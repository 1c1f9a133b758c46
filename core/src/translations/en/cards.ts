export const plastic = {
  title: 'Plastic card',
  get: 'Get a plastic card',
  pitch: 'For stores and ATMs',
  about:
    'A card to carry, for stores and ATMs. It comes by mail, which can take a few weeks abroad.',
  none: 'You have no plastic card',
  where: 'Where should we mail it?',
  orderFor: 'Order it for {{fee}}',
  orderPurpose: 'Mail a plastic card to {{street}}, {{city}}, for {{fee}}',
  deliveries: { being_made: 'Being made', shipped: 'On its way' },
  meanwhile: 'The card in this app keeps working meanwhile.',
  oldOneWorks: 'Wait until the new card is in your hand. Activating it stops the old one.',
  endingIn: 'Plastic card ending in {{last4}}',
  mailedTo: 'Going to',
  tracking: 'Tracking number',
  itCame: 'It has come',
  last4: 'Last 4 digits',
  last4Hint: 'When the card comes, type the end of its long number.',
  activate: 'Activate the card',
  ready: 'Your card is active',
  needsPin: 'Now choose its 4-digit PIN.',
  dailyCash: 'Most cash in 24 hours',
  cashText: 'Cash counts toward the monthly limit, and so does any fee that the machine adds.',
  lost: 'Lost, stolen or broken',
  lostQuestion: 'Cancel this plastic card?',
  cancel: 'Cancel this card',
  lostText: 'It stops working at once, for good. A new one costs {{fee}}.',
  tooDear: 'A plastic card costs {{fee}}, which is more than you can spend now.',
} as const;

export const approval = {
  title: 'Is this you?',
  purchase: 'Pay {{amount}} online at {{merchant}}',
  saveCard: 'Let {{merchant}} use your card online',
  warning: 'Answer by {{time}}. If someone on the phone is telling you to approve it, refuse.',
  yes: 'Approve',
  no: 'Refuse',
  approved: 'Approved. Go back to the shop to finish.',
  refused: "Refused. If you didn't try to pay, replace your card.",
} as const;

export const dispute = {
  states: {
    waiting: 'We will dispute this once the shop collects it',
    filed: 'We have disputed this',
    won: 'You won this dispute',
    lost: 'The card network did not reverse this',
    refunded: 'This money has come back',
    stalled: 'We are looking into this ourselves',
  },
  credited:
    '{{amount}} is back in the balance until it is decided. If the charge stands, we tell you before we take it back.',
  creditBy: 'If it is not decided by {{day}}, you get the money back meanwhile.',
  takenBackOn: 'We take back the provisional {{amount}} on {{day}}.',
  kept: 'The money is back in the balance, and stays there.',
  once: 'The dispute is closed. The refund replaces any provisional credit.',
  stands: 'The charge stands. Write to us if you want to know why.',
  shouldBe: 'What it should have cost',
} as const;

export const extra = {
  give: 'Give extra',
  amount: 'Extra for {{name}}',
  hint: 'For this month only',
  purpose: 'Add {{amount}} for {{name}}, this month only',
  given: '{{name}} has {{amount}} more this month',
} as const;

export const categories = {
  groceries: 'Groceries',
  health: 'Health',
  eating_out: 'Eating out',
  transport: 'Transport',
  travel: 'Travel',
  bills: 'Bills',
  education: 'School',
  cash: 'Cash',
  gambling: 'Gambling',
  money_transfer: 'Money services',
  shopping: 'Shopping',
  other: 'Other',
} as const;
