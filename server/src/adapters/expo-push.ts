import { Expo, type ExpoPushReceipt } from 'expo-server-sdk';
import type { Push, PushOutcome } from '../ports/push';

const isGone = (result: ExpoPushReceipt) =>
  result.status === 'error' && result.details?.error === 'DeviceNotRegistered';

export function expoPush(accessToken?: string): Push {
  const expo = new Expo({ accessToken });
  return {
    async send(messages) {
      const chunks = expo.chunkPushNotifications(
        messages.map(({ token, ...shown }) => ({
          to: token,
          sound: 'default',
          priority: 'high',
          ...shown,
        })),
      );
      const tickets = await Promise.all(
        chunks.map((chunk) => expo.sendPushNotificationsAsync(chunk)),
      );
      return tickets.flat().map((ticket): PushOutcome => {
        if (ticket.status === 'ok') return { ticket: ticket.id };
        return isGone(ticket) ? 'gone' : 'refused';
      });
    },

    async findGone(tickets) {
      const chunks = expo.chunkPushNotificationReceiptIds(tickets);
      const receipts = await Promise.all(
        chunks.map((chunk) => expo.getPushNotificationReceiptsAsync(chunk)),
      );
      return receipts.flatMap((byTicket) =>
        Object.entries(byTicket).flatMap(([ticket, receipt]) => (isGone(receipt) ? [ticket] : [])),
      );
    },
  };
}
