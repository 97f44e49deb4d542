import type { Db } from '../../../db/database';
import { announce } from '../../../live/announce';
import type { PushSender } from './sender';

/** Reaches a user's open connections on every process. */
export const connectionSender = (db: Db): PushSender => ({
  async send(pushes) {
    const isSent = await db
      .transaction(async (tx) => {
        for (const { to, title, body, data } of pushes)
          await announce(tx, `user:${to}`, { type: 'notification', notification: { ...data, title, body } });
        return true;
      })
      .catch(() => false);
    return pushes.map(() => ({ status: isSent ? 'sent' : 'failed' }));
  },
});
