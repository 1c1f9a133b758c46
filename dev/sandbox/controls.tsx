import { useActionState, type ReactNode } from 'react';
import type { Modes } from '../stand-ins/behaviour';

/** Calls one of the dev routes. */
export async function tell(path: string, body: object): Promise<unknown> {
  const response = await fetch(`/dev/${path}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(await response.text());
  dispatchEvent(new Event('world-changed'));
  return response.json();
}

interface ActionProps {
  label: string;
  act: (form: FormData) => Promise<unknown>;
  main?: boolean;
  disabled?: boolean;
  children?: ReactNode;
}

/** A button, after any fields that it needs. It waits for its act, and says if that failed. */
export function Action({ label, act, main, disabled, children }: ActionProps) {
  const [failure, submit, busy] = useActionState(
    (_failure: string, form: FormData) =>
      act(form).then(
        () => '',
        (error: Error) => error.message,
      ),
    '',
  );
  return (
    <form className="row" action={submit}>
      {children}
      <button className={main ? 'main' : undefined} disabled={busy || disabled}>
        {label}
      </button>
      {failure && <p role="alert">{failure}</p>}
    </form>
  );
}

const wording: { [Part in keyof Modes]: [string, Record<Modes[Part], string>] } = {
  identity: [
    'New identity checks',
    {
      approve: 'Are approved',
      reject: 'Are rejected',
      ask: 'Ask for more',
      refuse: 'Are refused for good',
      wait: 'Wait for me',
      fail: 'Fail to upload',
    },
  ],
  rates: ['Rates', { work: 'Work', moved: 'Have moved', fail: 'Fail', hang: 'Hang' }],
  payouts: [
    'New payouts',
    {
      deliver: 'Are delivered',
      refuse: "Fail at the recipient's bank",
      stall: 'Stay in processing',
      hang_before: 'Hang before paying',
      hang_after: 'Hang after paying',
      fail: 'Find the partner down',
    },
  ],
  names: [
    "Recipients' names",
    {
      match: 'Match',
      close: 'Nearly match',
      different: 'Differ',
      pending: 'Are still being checked',
      none: 'Are not checked',
    },
  ],
  details: [
    'Receiving details',
    {
      work: 'Are issued',
      per_payment: 'Need a CLABE for each payment',
      fail: 'Fail',
      hang: 'Hang',
    },
  ],
  cards: [
    'Card issuer',
    { work: 'Works', refuse: 'Refuses new holders', fail: 'Fails', hang: 'Hangs' },
  ],
  events: [
    'Partner events',
    {
      deliver: 'Arrive',
      repeat: 'Arrive twice',
      reorder: 'Arrive backwards',
      hold: 'Are held up',
      lose: 'Are lost',
    },
  ],
  push: ['Push', { work: 'Works', fail: 'Fails' }],
  mail: ['Mail', { work: 'Works', fail: 'Fails' }],
};

export function Mode({ part, behaviour }: { part: keyof Modes; behaviour: Modes }) {
  const [label, modes] = wording[part];
  return (
    <label>
      {label}
      <select
        value={behaviour[part]}
        onChange={(event) => void tell('behaviour', { [part]: event.target.value })}
      >
        <Options labels={modes} />
      </select>
    </label>
  );
}

export const Options = ({ labels }: { labels: Record<string, string> }) =>
  Object.entries(labels).map(([value, label]) => (
    <option key={value} value={value}>
      {label}
    </option>
  ));

export const Panel = ({ title, children }: { title: string; children: ReactNode }) => (
  <section aria-label={title}>
    <h2>{title}</h2>
    {children}
  </section>
);
