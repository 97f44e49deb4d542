import { router } from 'expo-router';
import { api } from '../../data';
import type { Tapped } from '../../device/push';

export const addressOf = ({ kind, tournamentId }: Tapped): string =>
  `/tournaments/${tournamentId}${kind === 'chat' ? '/chat' : ''}`;

/** A failure only leaves them unread. */
export const markRead = (ids: number[]): void =>
  void api('PUT /me/notifications/read', { body: { ids } }).catch(() => undefined);

export function openNotification(notification: Tapped): void {
  markRead([notification.id]);
  router.push(addressOf(notification));
}
