import type { InferType } from 'yup';
import { noticeChannels, noticeKinds, noticeTopics } from '../rules/notifications';
import { declineReasons } from '../rules/purchase';
import { choice, flag, group, line, matching } from './fields';
import { route } from './route';
import { checked, nothing, stripped } from './schema';
import * as reply from './reply-fields';

const notification = reply.record({
  id: reply.integer(),
  kind: reply.oneOf(noticeKinds),
  values: reply.record({
    cents: reply.integer().optional(),
    minor: reply.integer().optional(),
    currency: reply.text().optional(),
    name: reply.text().optional(),
    merchant: reply.text().optional(),
    recipient: reply.text().optional(),
    declineReason: reply.oneOf(declineReasons).optional(),
    day: reply.text().optional(),
    rate: reply.text().optional(),
  }),
  /** The app screen that opens when the notification is tapped. */
  path: reply.text(),
  accountId: reply.id().nullable(),
  read: reply.flag(),
  createdAt: reply.instant(),
});

export type Notification = InferType<typeof notification>;

const serial = () => matching(/^\d{1,15}$/);

const topicChoice = reply.record({
  topic: reply.oneOf(noticeTopics),
  push: reply.flag(),
  email: reply.flag(),
});

export const notifications = {
  list: route('GET', '/v1/notifications', 'session', 'The inbox, newest first')
    .input(checked(group({ cursor: serial() })))
    .output(
      stripped(
        reply.record({ items: reply.list(notification), nextCursor: reply.text().nullable() }),
      ),
    ),

  markRead: route('POST', '/v1/notifications/read', 'session', 'Mark the inbox read, up to an id')
    .input(checked(group({ through: serial().required() })))
    .output(nothing),

  choices: route('GET', '/v1/me/notification-choices', 'session', 'What goes out, and how').output(
    stripped(reply.record({ items: reply.list(topicChoice) })),
  ),

  choose: route(
    'PATCH',
    '/v1/me/notification-choices',
    'session',
    'Turn one channel of one topic on or off',
  )
    .input(
      checked(
        group({
          topic: choice(noticeTopics).required(),
          channel: choice(noticeChannels).required(),
          on: flag().required(),
        }),
      ),
    )
    .output(nothing),

  setPushToken: route(
    'PUT',
    '/v1/sessions/current/push-token',
    'session',
    'Have pushes sent to this device',
  )
    .input(checked(group({ pushToken: line(200).required() })))
    .output(nothing),
};
