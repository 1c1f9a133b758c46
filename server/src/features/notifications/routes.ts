import { fromUseCase, guarded } from '../../guards';
import { choose, listChoices, setPushToken } from './choices';
import { listNotifications, markRead } from './inbox';

export const notificationRoutes = {
  list: guarded.notifications.list.handler(fromUseCase(listNotifications)),
  markRead: guarded.notifications.markRead.handler(fromUseCase(markRead)),
  choices: guarded.notifications.choices.handler(fromUseCase(listChoices)),
  choose: guarded.notifications.choose.handler(fromUseCase(choose)),
  setPushToken: guarded.notifications.setPushToken.handler(fromUseCase(setPushToken)),
};
