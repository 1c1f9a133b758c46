import { exchange } from './exchange';
import { hearOfMoney } from './plans';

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
  if (deposit.wasCredited || worthCents(deposit) === 0) return;
  deposit.wasCredited = true;
  // Money from the owner's own bank is not pay.
  hearOfMoney(deposit.account, () =>
    deposit.heard.rail === 'bank_debit' ? 0 : worthCents(deposit),
  );
}

/** Only the newest report that has reached us counts. */
export function hearOfDeposit(deposit, report) {
  if (report.revision > (deposit.heard?.revision ?? 0)) change(deposit, { heard: report });
}

export function convert(deposit) {
  if (deposit.heard.state === 'completed') change(deposit, { converted: true });
}

const DAY_MS = 24 * 60 * 60 * 1_000;

export function outcomeOfDebit(earlier, cents, now) {
  if (earlier.some(({ heard }) => heard?.returnReason === 'unauthorized')) return 'debits_stopped';
  const isEstablished = earlier.some(
    ({ at, heard }) => heard?.state === 'completed' && at <= now - 60 * DAY_MS,
  );
  const todayCents = earlier.reduce(
    (sum, { at, said }) => sum + (at > now - DAY_MS ? said.originalMinor : 0),
    0,
  );
  return todayCents + cents > (isEstablished ? 5_000_00 : 1_000_00) ? 'debit_limit' : 'ok';
}
