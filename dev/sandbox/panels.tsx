import { floatingCurrencies, identityNeeds } from '@family/core';
import type { SandboxState } from '../sandbox-state';
import { money } from './amounts';
import { Action, inWords, Mode, Options, Panel, tell } from './controls';
import { tellPhone } from './phone';

type Props = { state: SandboxState };

export const MailPanel = ({ state }: Props) => (
  <Panel title="Mail inbox">
    <ul className="inbox">
      {state.mail.map(({ id, to, subject, text, hasPdf }) => {
        const [words, code] = subject.split(/(\d{6})$/);
        const link = /\/invitations\/[\w-]+/.exec(text)?.[0];
        return (
          <li key={id}>
            <details>
              <summary>
                {words}
                {code && <mark>{code}</mark>}
                <small>To {to}</small>
              </summary>
              <p>{text}</p>
            </details>
            {hasPdf && (
              <a href={`/dev/attachment?mail=${id}`} target="_blank">
                PDF
              </a>
            )}
            {link && (
              <button onClick={() => tellPhone('Second phone', { open: link })}>
                Open on second phone
              </button>
            )}
          </li>
        );
      })}
    </ul>
  </Panel>
);

const rejections = {
  document_unreadable: 'Unreadable ID',
  document_expired: 'Expired ID',
  selfie_mismatch: 'Wrong face',
  details_mismatch: 'Wrong details',
  refused: 'Refused for good',
};

export function IdentityPanel({ state, state: { person } }: Props) {
  const userId = person?.id;
  // A verdict can be overturned later, as a partner's review can overturn one.
  const disabled = (person?.kycState ?? 'none') === 'none';
  return (
    <Panel title="Identity check" person={person}>
      <Mode part="identity" behaviour={state.behaviour} />
      <div className="row">
        <Action label="Approve" disabled={disabled} act={() => tell('identity', { userId })} />
        <Action
          label="Reject"
          disabled={disabled}
          act={(form) => tell('identity', { userId, rejection: form.get('rejection') })}
        >
          <label>
            Reason
            <select name="rejection">
              <Options labels={rejections} />
            </select>
          </label>
        </Action>
        <Action
          label="Ask for more"
          disabled={disabled}
          act={(form) =>
            tell('identity', { userId, rejection: 'details_missing', needs: form.getAll('needs') })
          }
        >
          <label>
            Missing
            <select name="needs">
              {identityNeeds.map((need) => (
                <option key={need} value={need}>
                  {need === 'dob' ? 'date of birth' : inWords(need)}
                </option>
              ))}
            </select>
          </label>
        </Action>
      </div>
    </Panel>
  );
}

export const PayoutsPanel = ({ state }: Props) => (
  <Panel title="Payouts">
    <div className="row">
      <Mode part="payouts" behaviour={state.behaviour} />
      <Mode part="names" behaviour={state.behaviour} />
    </div>
    <ul>
      {state.payouts.map(({ transferId, amountMinor, currency, ...payout }) => (
        <li key={transferId}>
          <span>
            {money(amountMinor, currency)} · {payout.state}
            <small>{payout.paidTo}</small>
          </span>
          {payout.state === 'completed' && (
            <Action label="Return" act={() => tell('payouts/return', { transferId })} />
          )}
        </li>
      ))}
    </ul>
  </Panel>
);

export const SupportPanel = ({ state }: Props) => (
  <Panel title="Support">
    <p className="soft">
      {state.cases.length === 0 && 'No case is open. '}
      For support's other powers, such as allowing bank debits again, run npm run dev:ops.
    </p>
    <ul>
      {state.heldTransfers.map(({ id: transferId, reference }) => (
        <li key={transferId}>
          <span>
            held send <small>{reference}</small>
          </span>
          <Action label="Release" act={() => tell('transfers/release', { transferId })} />
          <Action label="Stop" act={() => tell('transfers/stop', { transferId })} />
        </li>
      ))}
      {state.cases.map(({ id: caseId, kind, message, amountCents }) => (
        <li key={caseId}>
          <span>
            {inWords(kind)}
            <small>{message}</small>
          </span>
          <Action
            label="Answer"
            act={() =>
              tell('cases/answer', { caseId, answer: 'We looked into it, and found no error.' })
            }
          />
          {amountCents !== null && amountCents < 0 && (
            <Action
              label="Refund"
              act={() =>
                tell('cases/answer', {
                  caseId,
                  answer: 'You were right, and we are sorry.',
                  creditCents: -amountCents,
                })
              }
            />
          )}
        </li>
      ))}
    </ul>
  </Panel>
);

async function moveRate(form: FormData) {
  await tell('rates', Object.fromEntries(form));
  return "Quotes and allowances now use this rate. Card purchases keep the card network's.";
}

export const RatesPanel = () => (
  <Panel title="Exchange rates">
    <Action label="Move the rate" act={moveRate}>
      <label>
        A dollar buys
        <input name="rate" defaultValue="58" inputMode="decimal" size={8} />
      </label>
      <label>
        Of
        <select name="currency">
          {floatingCurrencies.map((currency) => (
            <option key={currency}>{currency}</option>
          ))}
        </select>
      </label>
    </Action>
  </Panel>
);

export const FaultsPanel = ({ state }: Props) => (
  <Panel title="Other services">
    <div className="row">
      {(['rates', 'details', 'cards', 'events', 'mail', 'push'] as const).map((part) => (
        <Mode key={part} part={part} behaviour={state.behaviour} />
      ))}
    </div>
  </Panel>
);

const jumps = { '+31 s': 31, '+1 hour': 3_600, '+1 day': 86_400, '+31 days': 31 * 86_400 };

export const ClockPanel = ({ state }: Props) => (
  <Panel title="Clock">
    <p>
      {new Date(state.now).toLocaleString(undefined, { dateStyle: 'full', timeStyle: 'medium' })}
    </p>
    <div className="row">
      {Object.entries(jumps).map(([label, advanceSeconds]) => (
        <Action key={label} label={label} act={() => tell('clock', { advanceSeconds })} />
      ))}
    </div>
  </Panel>
);
