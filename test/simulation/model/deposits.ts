function worthCents(report) {
  if (report?.state !== 'completed') return 0;
  return report.rail === 'usdc' ? Math.floor(report.originalMinor / 10_000) : report.amountCents;
}

/** A deposit is worth what the newest report that has reached us says. */
export function hearOfDeposit(deposit, report) {
  if (report.revision <= (deposit.heard?.revision ?? 0)) return;
  deposit.account.balanceCents += worthCents(report) - worthCents(deposit.heard);
  deposit.heard = report;
}
