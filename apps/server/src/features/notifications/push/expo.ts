import { Expo, type ExpoPushReceipt, type ExpoPushTicket } from 'expo-server-sdk';
import type { Services } from '../../../services';
import { type Outcome, type PushSender, timeToLiveSec } from './sender';

export interface ExpoSender extends PushSender {
  readReceipts(receiptIds: string[]): Promise<Outcome[]>;
}

function outcomeOf(result: ExpoPushTicket | ExpoPushReceipt | undefined): Outcome {
  if (result?.status !== 'error')
    return result && 'id' in result ? { status: 'accepted', receiptId: result.id } : { status: 'sent' };
  const error = result.details?.error;
  if (error === 'DeviceNotRegistered') return { status: 'dead' };
  return { status: error === 'MessageRateExceeded' ? 'failed' : 'refused' };
}

export function expoSender({ config, log }: Services): ExpoSender {
  const expo = new Expo({ accessToken: config.env.EXPO_ACCESS_TOKEN });
  return {
    async send(pushes) {
      const messages = pushes.map((push) => {
        const { to, title, body, data } = push;
        return {
          to,
          title,
          body,
          data,
          sound: 'default',
          priority: 'high' as const,
          channelId: 'default',
          ttl: timeToLiveSec(push),
        };
      });
      const batches = expo.chunkPushNotifications(messages).map((batch) =>
        expo.sendPushNotificationsAsync(batch).then(
          (tickets) => tickets.map(outcomeOf),
          ({ statusCode = 500 }: { statusCode?: number }) => {
            log.warn({ statusCode }, 'Expo did not take a batch of pushes');
            return batch.map(
              (): Outcome => ({ status: statusCode === 429 || statusCode >= 500 ? 'failed' : 'refused' }),
            );
          },
        ),
      );
      return (await Promise.all(batches)).flat();
    },

    /** A receipt that cannot be had counts as sent, since sending again could show it twice. */
    async readReceipts(receiptIds) {
      const batches = expo
        .chunkPushNotificationReceiptIds(receiptIds)
        .map((batch) => expo.getPushNotificationReceiptsAsync(batch).catch(() => ({})));
      const receipts: Record<string, ExpoPushReceipt> = Object.assign({}, ...(await Promise.all(batches)));
      return receiptIds.map((id) => outcomeOf(receipts[id]));
    },
  };
}
