import { useClient } from '../../api/client';
import { useWrite } from '../../api/use-write';

/** This device forgets the session even when the server cannot be told. */
export function useSignOut() {
  const { api, session } = useClient();
  return useWrite(() => api.signIn.signOut.call().finally(() => session.end('signed_out')));
}
