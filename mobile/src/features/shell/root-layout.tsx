import { Stack } from 'expo-router';
import { useAtomValue } from 'jotai';
import { isOutdatedAtom } from '../../api/connection';
import { sessionAtom } from '../../api/session';
import { AppFrame, stackOptions } from '../../ui/navigation';
import { useFinishSignOuts } from '../membership/sign-out';
import { useRememberLink } from '../sign-in/progress';
import { UpdateScreen } from './update-screen';

export function RootLayout() {
  const signedIn = useAtomValue(sessionAtom) !== null;
  useRememberLink();
  useFinishSignOuts();
  return (
    <AppFrame>
      <Stack screenOptions={stackOptions}>
        <Stack.Protected guard={signedIn}>
          <Stack.Screen name="(signed-in)" />
        </Stack.Protected>
        <Stack.Protected guard={!signedIn}>
          <Stack.Screen name="sign-in/index" />
          <Stack.Screen name="sign-in/code" />
        </Stack.Protected>
      </Stack>
      {useAtomValue(isOutdatedAtom) && <UpdateScreen />}
    </AppFrame>
  );
}
