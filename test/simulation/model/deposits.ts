import { exchange } from './exchange';

/** Euros and pesos are worth nothing until they are converted. */
function worthCents({ heard, converted }) {
  if (heard?.state !== 'completed') return 0;
  const { originalMinor, originalCurrency } = heard;
  if (originalCurrency === 'USD') return originalMinor;
  if (originalCurrency === 'USDC') return Math.floor(originalMinor / 10_000);
  return converted ? exchange('work', originalCurrency).centsFor(originalMinor) : 0;
}

function change(deposit, changes) {
  deposit.account.balanceCents += worthCents({ ...deposit, ...changes }) - worthCents(deposit);
  Object.assign(deposit, changes);
}

/** Only the newest report that has reached us counts. */
export function hearOfDeposit(deposit, report) {
  if (report.revision > (deposit.heard?.revision ?? 0)) change(deposit, { heard: report });
}

export function convert(deposit) {
  if (deposit.heard.state === 'completed') change(deposit, { converted: true });
}
