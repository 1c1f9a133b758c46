import { useEffect, useState, type Ref } from 'react';

interface PhoneProps {
  ref: Ref<HTMLIFrameElement>;
  appUrl: string;
  /** Whether the app inside has started. */
  ready: boolean;
  onReady: (ready: true) => void;
}

export function Phone({ ref, appUrl, ready, onReady }: PhoneProps) {
  const [bundlerUp, setBundlerUp] = useState(false);

  // A frame that loads before the bundler listens would show the browser's error page for good.
  useEffect(() => {
    if (bundlerUp) return undefined;
    const ask = () =>
      fetch(`${appUrl}/status`, { mode: 'no-cors' }).then(
        () => setBundlerUp(true),
        () => {},
      );
    void ask();
    const timer = setInterval(() => void ask(), 1_000);
    return () => clearInterval(timer);
  }, [appUrl, bundlerUp]);

  useEffect(() => {
    const listen = ({ origin, data }: MessageEvent) => {
      if (origin === appUrl && data === 'ready') onReady(true);
    };
    addEventListener('message', listen);
    return () => removeEventListener('message', listen);
  }, [appUrl, onReady]);

  return (
    <div className="phone">
      {bundlerUp && (
        <iframe ref={ref} title="Phone" src={appUrl} allow="camera; clipboard-write; web-share" />
      )}
      {!ready && <p>Building the app. The first time takes about a minute.</p>}
    </div>
  );
}
