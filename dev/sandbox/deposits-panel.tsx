import { useState } from 'react';
import type { SandboxState } from '../sandbox-state';
import { minorOf, money } from './amounts';
import { Action, Panel, tell } from './controls';

const ways = [
  { label: 'ACH, in dollars', rail: 'ach', typedIn: 'USD', sender: 'Harbor Clinic Payroll' },
  { label: 'Wire, in dollars', rail: 'wire', typedIn: 'USD', sender: 'Pacific Staffing' },
  { label: 'SEPA, in euros', rail: 'sepa', typedIn: 'EUR', sender: 'Clínica del Mar' },
  { label: 'SPEI, in pesos', rail: 'spei', typedIn: 'MXN', sender: 'Panadería Muñoz' },
  { label: 'USDC', rail: 'usdc', typedIn: 'USD', sender: '0x7a3f…c91e', state: 'pending' },
  {
    label: 'USDC, wrong network',
    rail: 'usdc',
    typedIn: 'USD',
    sender: 'TQn9…bLSE',
    state: 'held',
  },
  {
    label: 'USDC, from an undeclared wallet',
    rail: 'usdc',
    typedIn: 'USD',
    sender: '0x5b1d…07aa',
    state: 'held',
    needs: 'declaration',
  },
] as const;

const nextStep = {
  pending: ['Confirm', 'completed'],
  held: ['Release', 'completed'],
  completed: ['Reverse', 'reversed'],
  reversed: ['Reinstate', 'completed'],
} as const;

const returns = { insufficient_funds: 'No funds', unauthorized: 'Dispute' };

export function DepositsPanel({ state }: { state: SandboxState }) {
  const accountId = state.person?.kycState === 'approved' ? state.person.accountId : undefined;
  const [way, setWay] = useState<(typeof ways)[number]>(ways[0]);
  const [amount, setAmount] = useState('500');

  async function pay() {
    await tell('deposits', {
      ...way,
      accountId,
      amountMinor: minorOf(amount, way.typedIn) * (way.rail === 'usdc' ? 10_000 : 1),
    });
  }

  return (
    <Panel title="Pay money in" person={state.person}>
      <div className="row">
        <label>
          By
          <select
            value={way.label}
            onChange={(event) => setWay(ways[event.target.selectedIndex] ?? way)}
          >
            {ways.map(({ label }) => (
              <option key={label}>{label}</option>
            ))}
          </select>
        </label>
        <label className="short">
          Amount
          <input
            value={amount}
            inputMode="decimal"
            onChange={(event) => setAmount(event.target.value)}
          />
        </label>
        <Action main label="Deposit" act={pay} disabled={!accountId} />
      </div>
      {!accountId && <p className="soft">This person has no approved account yet.</p>}
      <ul>
        {state.deposits.map(
          ({ event: { depositId, originalMinor, originalCurrency, ...deposit } }) => {
            const [label, next] = nextStep[deposit.state];
            return (
              <li key={depositId}>
                <span>
                  {money(originalMinor, originalCurrency)} · {deposit.state}
                  <small>From {deposit.sender}</small>
                </span>
                <Action
                  label={label}
                  act={() => tell('deposits/change', { depositId, state: next })}
                />
                {deposit.rail === 'bank_debit' &&
                  deposit.state !== 'reversed' &&
                  Object.entries(returns).map(([returnReason, words]) => (
                    <Action
                      key={returnReason}
                      label={words}
                      act={() =>
                        tell('deposits/change', { depositId, state: 'reversed', returnReason })
                      }
                    />
                  ))}
              </li>
            );
          },
        )}
      </ul>
    </Panel>
  );
}
