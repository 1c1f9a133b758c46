import { by, guarded } from '../sign-in/guards';
import { choose, listChoices } from './choices';
import { listNotifications, markRead } from './inbox';
import { setPushToken } from './push-token';

export const notificationRoutes = {
  list: guarded.notifications.list.handler(by(listNotifications)),
  markRead: guarded.notifications.markRead.handler(by(markRead)),
  choices: guarded.notifications.choices.handler(by(listChoices)),
  choose: guarded.notifications.choose.handler(by(choose)),
  setPushToken: guarded.notifications.setPushToken.handler(by(setPushToken)),
};
