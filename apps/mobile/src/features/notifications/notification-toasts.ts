import { refresh, useLiveEvents } from '../../data';
import { showToast } from '../../ui';
import { openNotification } from './open-notification';

export function NotificationToasts(): null {
  useLiveEvents((event) => {
    if (event.type !== 'notification') return;
    const { notification } = event;
    void refresh('GET /me/notifications', 'GET /me/tournaments');
    showToast(`${notification.title}\n${notification.body}`, {
      label: 'Open',
      onPress: () => openNotification(notification),
    });
  });
  return null;
}
