import { lockUser } from '../../ledger/locks';
import type { Actor, Services } from '../../services';
import { notify } from '../notifications/notify';
import { setPin } from '../sign-in/pin';

export function changePin(services: Services, actor: Actor, { newPin }: { newPin: string }) {
  const { userId } = actor;
  return services.db.transaction().execute(async (tx) => {
    await lockUser(tx, userId);
    await setPin(services, tx, actor, newPin);
    await notify(tx, {
      about: 'identity',
      id: userId,
      userId,
      notices: [{ kind: 'pin_changed', at: services.clock.now() }],
    });
  });
}
