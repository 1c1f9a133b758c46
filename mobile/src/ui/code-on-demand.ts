import { useEffect, useState } from 'react';

/** Code that is fetched when it is first needed. `useCode` gives it at once if it has already arrived. */
export function codeOnDemand<Code>(fetchCode: () => Promise<Code>) {
  let loaded: Code | undefined;
  const load = async () => (loaded ??= await fetchCode());

  function useCode() {
    const [{ code, hasFailed }, setState] = useState({ code: loaded, hasFailed: false });
    useEffect(() => {
      if (code || hasFailed) return;
      load().then(
        (fetched) => setState({ code: fetched, hasFailed: false }),
        () => setState({ code: undefined, hasFailed: true }),
      );
    }, [code, hasFailed]);
    return { code, hasFailed, retry: () => setState({ code, hasFailed: false }) };
  }

  return { useCode, prefetch: () => void load().catch(() => {}) };
}
