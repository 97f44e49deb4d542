import type { Feature } from '../../feature';
import { listNotifications } from './inbox';

export const notificationsFeature: Feature = async ({ db, database, groups, log }) => {
  async function deliver({ id, userId }: { id: number; userId: string }): Promise<void> {
    if (!groups.isWatched(`user:${userId}`)) return;
    const [notification] = await listNotifications(db, userId, id);
    if (notification) groups.publish(`user:${userId}`, { type: 'notification', notification });
  }

  await database.listen('notifications', (payload) => {
    deliver(JSON.parse(payload)).catch((error: unknown) =>
      log.error({ err: error }, 'Could not deliver a notification'),
    );
  });

  return {
    handlers: {
      'GET /me/notifications': async ({ session }) => ({ items: await listNotifications(db, session.userId) }),
    },
  };
};
