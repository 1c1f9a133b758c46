import { useEffect, useRef, useState } from 'react';
import type { SandboxState } from '../sandbox-state';
import { Action, Options, Panel, tell } from './controls';
import { DepositsPanel } from './deposits-panel';
import { ClockPanel, FaultsPanel, IdentityPanel, MailPanel, PayoutsPanel } from './panels';
import { Phone } from './phone';

export function Sandbox({ appUrl }: { appUrl: string }) {
  const state = useSandboxState();
  const frame = useRef<HTMLIFrameElement>(null);
  const [ready, setReady] = useState(false);
  const [chosenId, setChosenId] = useState<string>();
  const person = state?.people.find(({ id }) => id === chosenId) ?? state?.people[0];

  async function openSampleAccount() {
    const session = await tell('people', { email: state?.sample.email });
    frame.current?.contentWindow?.postMessage({ signInAs: session }, appUrl);
    setChosenId(undefined);
  }

  return (
    <main>
      <Phone ref={frame} appUrl={appUrl} ready={ready} onReady={setReady} />
      <div className="world">
        <h1>The outside world</h1>
        <p className="soft">
          The phone runs the real app on the real server. Banks, mail and time are stand-ins, and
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
                label="Open the sample account"
                act={openSampleAccount}
                disabled={!ready}
              />
              <p>
                Its PIN is <mark>{state.sample.pin}</mark>. Or sign up on the phone with any email
                address: the code comes to the inbox below.
              </p>
              <label>
                Deposits and identity checks apply to
                <select value={person?.id} onChange={(event) => setChosenId(event.target.value)}>
                  <Options
                    labels={Object.fromEntries(state.people.map(({ id, email }) => [id, email]))}
                  />
                </select>
              </label>
            </Panel>
            <MailPanel state={state} />
            <IdentityPanel state={state} person={person} />
            <FaultsPanel state={state} />
            <DepositsPanel
              state={state}
              accountId={person?.kycState === 'approved' ? person.accountId : null}
            />
            <PayoutsPanel state={state} />
            <ClockPanel state={state} />
          </div>
        )}
      </div>
    </main>
  );
}

/** Null while the server does not answer. */
function useSandboxState() {
  const [state, setState] = useState<SandboxState | null>();
  useEffect(() => {
    const refresh = () =>
      void fetch('/dev/state')
        .then((response) => (response.ok ? response.json() : null))
        .then(setState, () => setState(null));
    refresh();
    const timer = setInterval(refresh, 1_000);
    addEventListener('world-changed', refresh);
    return () => {
      clearInterval(timer);
      removeEventListener('world-changed', refresh);
    };
  }, []);
  return state;
}
