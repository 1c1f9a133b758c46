import { useState, type FormEvent, type ReactNode } from 'react';
import type { Modes } from '../stand-ins/behaviour';

/** Calls one of the dev routes. */
export async function tell<Reply>(path: string, body: object): Promise<Reply> {
  const response = await fetch(`/dev/${path}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  const reply = await response.json();
  if (!response.ok) throw new Error(reply.message ?? reply.code);
  dispatchEvent(new Event('world-changed'));
  return reply;
}

interface ActionProps {
  label: string;
  /** If it resolves to a string, that is shown beside the button. */
  act: (form: FormData) => Promise<unknown>;
  main?: boolean;
  disabled?: boolean;
  children?: ReactNode;
}

/** A button, after any fields that it needs. It waits for its act, and says if that failed. */
export function Action({ label, act, main, disabled, children }: ActionProps) {
  const [outcome, setOutcome] = useState({ role: 'status', text: '' });
  const [busy, setBusy] = useState(false);

  // Not a form action, after which React would reset the fields.
  function submit(event: FormEvent<HTMLFormElement>) {
    event.preventDefault();
    setBusy(true);
    void act(new FormData(event.currentTarget))
      .then(
        (said) => setOutcome({ role: 'status', text: typeof said === 'string' ? said : '' }),
        (error: Error) => setOutcome({ role: 'alert', text: error.message }),
      )
      .finally(() => setBusy(false));
  }
  return (
    <form className="row" onSubmit={submit}>
      {children}
      <button className={main ? 'main' : undefined} disabled={busy || disabled}>
        {label}
      </button>
      {outcome.text && <p role={outcome.role}>{outcome.text}</p>}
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

/** Turns a code such as `wrong_pin` or `sourceOfWealth` into words. */
export const inWords = (code: string) => code.replaceAll(/_|(?=[A-Z])/g, ' ').toLowerCase();

/** `person` is whom the panel's buttons act on. */
export const Panel = ({
  title,
  person,
  children,
}: {
  title: string;
  person?: { email: string };
  children: ReactNode;
}) => (
  <section aria-label={title}>
    <h2>{title}</h2>
    {person && <p className="soft">For {person.email}</p>}
    {children}
  </section>
);
