export const rates = {
  title: 'Exchange rate',
  see: 'Rate history and alerts',
  today: 'Today a dollar buys',
  onDay: 'On {{day}} a dollar bought',
  highest: 'Highest',
  lowest: 'Lowest',
  about:
    'Our last rate on each day, for up to 30 days. A small transfer can get a slightly lower rate.',
  firstDay: "We have only this day's rate so far. A chart will show here from the next day.",
  none: 'We have no recent rate for this currency.',
  tellMe: 'Tell me when a dollar buys ({{currency}})',
  add: 'Add alert',
  added: 'Alert added',
  alerts: 'Your alerts',
  watching: 'We tell you each time it rises to this',
  reached: 'A dollar already buys this or more',
  delete: 'Delete the alert for {{rate}}',
  typeNear: "Type a rate near today's, which is {{rate}}.",
} as const;

export const overview = {
  title: 'Your month',
  flows: { in: 'Money in', sent: 'Sent', spent: 'Spent', saved: 'Saved' },
  about:
    'These are the totals of your statement. Sent includes fees. Refunds, and money taken from jars, are subtracted.',
  aboutOwn: 'These are your own payments. Sent includes fees, and refunds are subtracted.',
  recent: 'Month by month',
  nothing: 'Nothing in this month',
  withoutFees: 'This total leaves out fees. A refund below includes its fee.',
  byCategory: 'What the cards paid for',
  byPerson: 'What went to each person',
  inAll: '{{cents, usd}} in all',
} as const;
