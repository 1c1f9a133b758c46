import type { SandboxState } from '../sandbox-state';
import { money } from './amounts';
import { Action, Panel, tell } from './controls';

const dollars = (cents: number) => money(cents, 'USD');

/** A positive balance is a credit. */
const Sides = ({ debit, credit }: { debit: number; credit: number }) =>
  [debit, credit].map((cents, side) => <td key={side}>{cents > 0 && dollars(cents)}</td>);

const differenceNames: Record<SandboxState['differences'][number]['kind'], string> = {
  only_theirs: 'Only the partner has it',
  only_ours: 'Only we have it',
  amounts_differ: 'The amounts differ',
  balance_differs: 'The balance differs',
  statement_unread: 'The statement could not be read',
  event_unapplied: 'An event could not be applied',
};

export function BooksPanel({ state: { trialBalance, differences } }: { state: SandboxState }) {
  const total = (sign: number) =>
    trialBalance.reduce((cents, line) => cents + Math.max(sign * line.balanceCents, 0), 0);
  const platformCents = -(
    trialBalance.find((line) => line.ledgerAccount === 'platform_cash')?.balanceCents ?? 0
  );
  return (
    <Panel title="The books">
      <table>
        <thead>
          <tr>
            <th scope="col">Trial balance</th>
            <th scope="col">Debit</th>
            <th scope="col">Credit</th>
          </tr>
        </thead>
        <tbody>
          {trialBalance
            .filter(({ balanceCents }) => balanceCents !== 0)
            .map(({ name, balanceCents }) => (
              <tr key={name}>
                <th scope="row">{name}</th>
                <Sides debit={-balanceCents} credit={balanceCents} />
              </tr>
            ))}
        </tbody>
        <tfoot>
          <tr>
            <th scope="row">Total</th>
            <Sides debit={total(-1)} credit={total(1)} />
          </tr>
        </tfoot>
      </table>

      <h3>Differences</h3>
      {differences.length === 0 && (
        <p className="soft">The last reconciliation found no differences.</p>
      )}
      <ul>
        {differences.map(({ kind, cashAccount, reference, oursCents, theirsCents }) => (
          <li key={`${cashAccount} ${reference}`}>
            <span>
              {differenceNames[kind]}
              <small>{[cashAccount, reference].filter(Boolean).join(' · ')}</small>
            </span>
            {theirsCents !== null && dollars(theirsCents - (oursCents ?? 0))}
          </li>
        ))}
      </ul>
      <div className="row">
        <Action main label="Reconcile now" act={() => tell('reconcile', {})} />
        <Action
          label="Plant a cent at the bank"
          act={() => tell('cash/plant', { cashAccount: 'platform', amountCents: 1 })}
        />
        <Action
          label="Take a cent back"
          act={() => tell('cash/plant', { cashAccount: 'platform', amountCents: -1 })}
        />
        <Action
          label="Pay in $10,000 of capital"
          act={() => tell('cash/capital', { amountCents: 10_000_00 })}
        />
        <Action
          label="Send all platform cash to the issuer"
          disabled={platformCents <= 0}
          act={() => tell('cash/issuer-funding', { amountCents: platformCents })}
        />
      </div>
    </Panel>
  );
}
