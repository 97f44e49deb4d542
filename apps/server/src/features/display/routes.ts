import type { Feature } from '../../feature';
import { loadBoard } from './board';
import { loadLink, revoke, switchOn, tournamentShownAt } from './links';

export const displayFeature: Feature = async ({ db, database, groups, log }) => {
  /** The link that this process's displays joined with, by tournament. */
  const codes = new Map<string, string>();

  await database.listen('tournaments', (payload) => {
    const { id } = JSON.parse(payload) as { id: string };
    const code = codes.get(id);
    if (code === undefined || !groups.isWatched(`display:${code}`)) return;
    loadBoard(db, id).then(
      (board) => groups.publish(`display:${code}`, { type: 'display', code, board }),
      (error: unknown) => log.error({ err: error }, 'Could not update a display'),
    );
  });

  return {
    groupGuards: { display: async (_, code) => void codes.set(await tournamentShownAt(db, code), code) },
    handlers: {
      'GET /displays/:code': async ({ code }) => loadBoard(db, await tournamentShownAt(db, code)),
      'GET /tournaments/:tournamentId/display-link': ({ tournamentId }) => loadLink(db, tournamentId),
      'POST /tournaments/:tournamentId/display-link': ({ tournamentId }) => switchOn(db, tournamentId),
      'DELETE /tournaments/:tournamentId/display-link': ({ tournamentId }) => revoke(db, tournamentId),
    },
  };
};
