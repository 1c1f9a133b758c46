import { useEffect, useState } from 'react';
import type { SandboxState } from '../sandbox-state';

declare const APP_URL: string;

export const phoneNames = ['First phone', 'Second phone'] as const;
type PhoneName = (typeof phoneNames)[number];

const frameOf = (name: PhoneName) =>
  document.querySelector<HTMLIFrameElement>(`iframe[name="${name}"]`)?.contentWindow;

export const tellPhone = (
  name: PhoneName,
  message: { signInAs: unknown } | { open: string } | { tapped: unknown },
) => frameOf(name)?.postMessage(message, APP_URL);

/** The phones whose app has started. */
export function useReadyPhones(): PhoneName[] {
  const [ready, setReady] = useState<PhoneName[]>([]);
  useEffect(() => {
    const listen = ({ source, data }: MessageEvent) => {
      if (data === 'ready')
        setReady((before) =>
          phoneNames.filter((name) => before.includes(name) || frameOf(name) === source),
        );
    };
    addEventListener('message', listen);
    return () => removeEventListener('message', listen);
  }, []);
  return ready;
}

export const Phone = ({
  name,
  ready,
  push,
}: {
  name: PhoneName;
  ready: boolean;
  push?: SandboxState['pushes'][number];
}) => (
  <div className="phone">
    <iframe
      name={name}
      title={name}
      src="/app"
      allow={[
        'camera',
        'clipboard-write',
        'web-share',
        'publickey-credentials-create',
        'publickey-credentials-get',
      ]
        .map((power) => `${power} ${APP_URL}`)
        .join('; ')}
    />
    {push && (
      <button key={push.id} className="push" onClick={() => tellPhone(name, { tapped: push.data })}>
        {push.title}
        <small>{push.body}</small>
      </button>
    )}
    {!ready && <p>Building the app. The first time takes about a minute.</p>}
  </div>
);
