import { useEffect, useState } from 'react';
import type { SandboxState } from '../sandbox-state';
import { BooksPanel } from './books-panel';
import { CardPanel } from './card-panel';
import { Action, Options, Panel, tell } from './controls';
import { DepositsPanel } from './deposits-panel';
import {
  ClockPanel,
  FaultsPanel,
  IdentityPanel,
  MailPanel,
  PayoutsPanel,
  RatesPanel,
  SupportPanel,
} from './panels';
import { Phone, phoneNames, tellPhone, useReadyPhones } from './phone';

export function Sandbox() {
  const [chosenId, setChosenId] = useState('');
  const state = useSandboxState(chosenId);
  const ready = useReadyPhones();

  async function openSampleFamily() {
    tellPhone('First phone', {
      signInAs: await tell('people', { email: state?.sample.emails.maria }),
    });
    tellPhone('Second phone', {
      signInAs: await tell('people', { email: state?.sample.emails.nanay }),
    });
    setChosenId('');
  }

  return (
    <main>
      {phoneNames.map((name) => (
        <Phone
          key={name}
          name={name}
          ready={ready.includes(name)}
          push={state?.pushes.find(({ token }) => token === name)}
        />
      ))}
      <div className="world">
        <h1>The outside world</h1>
        <p className="soft">
          The phones run the real app on the real server. Banks, mail and time are stand-ins, and
          you control them here.
        </p>
        {state === null && (
          <p role="alert">The server is not answering. Start it with npm run dev.</p>
        )}
        {state && (
          <div className="panels">
            <Panel title="Start here">
              <Action
                main
                label="Open the sample family"
                act={openSampleFamily}
                disabled={ready.length < phoneNames.length}
              />
              <p>
                Maria owns the account, and Nanay has a card. Their PIN is{' '}
                <mark>{state.sample.pin}</mark>. Or sign up on a phone with any email address: the
                code comes to the inbox below. To start afresh, drop the database and run npm run
                dev again.
              </p>
              <label>
                Deposits, swipes and identity checks are for
                <select
                  value={state.person?.id}
                  onChange={(event) => setChosenId(event.target.value)}
                >
                  <Options
                    labels={Object.fromEntries(state.people.map(({ id, email }) => [id, email]))}
                  />
                </select>
              </label>
            </Panel>
            <MailPanel state={state} />
            <DepositsPanel state={state} />
            <CardPanel key={state.person?.currency} state={state} />
            <ClockPanel state={state} />
            <PayoutsPanel state={state} />
            <IdentityPanel state={state} />
            <SupportPanel state={state} />
            <RatesPanel />
            <FaultsPanel state={state} />
            <BooksPanel state={state} />
          </div>
        )}
      </div>
    </main>
  );
}

/** Null while the server does not answer. */
function useSandboxState(userId: string) {
  const [state, setState] = useState<SandboxState | null>();
  useEffect(() => {
    const refresh = () =>
      void fetch(`/dev/state?userId=${userId}`)
        .then((response) => (response.ok ? response.json() : null))
        .then(setState, () => setState(null));
    refresh();
    const timer = setInterval(refresh, 1_000);
    addEventListener('world-changed', refresh);
    return () => {
      clearInterval(timer);
      removeEventListener('world-changed', refresh);
    };
  }, [userId]);
  return state;
}
