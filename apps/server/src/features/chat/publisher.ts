import type { Services } from '../../services';
import { loadMessage } from './read';
import { CHAT_CHANNEL, type MessageKey } from './write';

/** Each process reads a changed message once for all its watchers, so that no phone has to fetch it. */
export async function publishMessages({ db, database, groups, log }: Services): Promise<void> {
  // One at a time, or an earlier read of a message could overtake its deletion.
  let turn = Promise.resolve();
  await database.listen(CHAT_CHANNEL, (payload) => {
    const { tournamentId, messageId } = JSON.parse(payload) as MessageKey;
    if (!groups.isWatched(`tournament:${tournamentId}`)) return;
    turn = turn
      .then(async () =>
        groups.publish(`tournament:${tournamentId}`, {
          type: 'chat',
          tournamentId,
          messageId,
          message: await loadMessage(db, tournamentId, messageId),
        }),
      )
      .catch((error: unknown) => log.error({ err: error }, 'Could not publish a message'));
  });
}
