import { Redirect, useLocalSearchParams } from 'expo-router';
import { atom, useAtom, useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { sessionAtom } from '../../api/session';

/** The invitation whose link was followed, until it has been dealt with. */
export const linkedInvitationAtom = atom<string | null>(null);

/** Where the mail's link lands, signed in or not. It remembers the invitation through sign-in. */
export function InvitationLink() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const [linked, setLinked] = useAtom(linkedInvitationAtom);
  const signedIn = useAtomValue(sessionAtom) !== null;
  useEffect(() => setLinked(id), [id, setLinked]);
  return linked === id && <Redirect href={signedIn ? '/' : '/sign-in'} />;
}
