import { useEffect } from 'react';
import { useApi } from '../../api/client';
import { useOnline } from '../../api/connection';
import { useReader } from '../../ui/reader';

/** Tells the server this device's language, for emails, pushes and documents. */
export function useShareLanguage(): void {
  const api = useApi();
  const online = useOnline();
  const { language, locale } = useReader();
  useEffect(() => {
    if (online) api.identity.setLanguage.call({ language, locale }).catch(() => {});
  }, [api, online, language, locale]);
}
