import { Expo, type ExpoPushReceipt } from 'expo-server-sdk';
import type { FastifyBaseLogger } from 'fastify';
import type { Push, PushOutcome } from '../ports/push';

export function expoPush(log: FastifyBaseLogger, accessToken?: string): Push {
  const expo = new Expo({ accessToken });

  /**
   * Whether the device is no longer registered. Other errors are logged by code only, because
   * Expo's message quotes the push token.
   */
  function isGone(result: ExpoPushReceipt): boolean {
    if (result.status === 'ok') return false;
    const code = result.details?.error;
    if (code !== 'DeviceNotRegistered') log.warn({ code }, 'Expo did not deliver a push');
    return code === 'DeviceNotRegistered';
  }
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
