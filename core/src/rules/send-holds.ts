export type HoldReason = 'new_device' | 'after_pin_reset' | 'many_recipients';

interface Signs {
  /** The person's recent sends to destinations that they had not paid before, this one included. */
  newCents: number;
  newDestinations: number;
  /** What those sends left in the balance. */
  balanceCents: number;
  /** A newcomer's first device does not count. */
  isNewDevice: boolean;
  wasPinReset: boolean;
}

/** Why a send to a new destination should wait for an operator, or null if it can go. */
export function holdReasonFor(
  { newCents, newDestinations, balanceCents, isNewDevice, wasPinReset }: Signs,
  limits: Record<'holdFromCents' | 'holdBalancePercent' | 'holdDestinations', number>,
): HoldReason | null {
  if (newCents < limits.holdFromCents) return null;
  if (newDestinations >= limits.holdDestinations) return 'many_recipients';
  if (newCents * 100 < (newCents + balanceCents) * limits.holdBalancePercent) return null;
  if (wasPinReset) return 'after_pin_reset';
  return isNewDevice ? 'new_device' : null;
}
