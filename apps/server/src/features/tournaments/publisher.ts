import type { ClockEvent, LiveEvent, TournamentDetails, TournamentFigures } from '@poker/contract';
import { reportClock } from '@poker/rules';
import type { Services } from '../../services';
import { loadLog } from '../floor';
import { loadEntries, loadHeader } from './view';

/**
 * A trigger announces each new version of a tournament, and every process then reads what changed
 * and sends it to its own watchers. Versions that arrive during a read share the next one.
 */
export async function publishUpdates(services: Services): Promise<void> {
  const { database, groups, log } = services;
  /** The newest version announced, for each tournament that is being published. */
  const announced = new Map<string, number>();

  async function catchUp(id: string, fromVersion: number): Promise<void> {
    try {
      let sent = fromVersion;
      while (sent < (announced.get(id) ?? 0)) sent = Math.max(sent + 1, await publish(services, id, sent));
    } catch (error) {
      log.error({ err: error }, 'Could not publish a tournament update');
      for (const group of [`tournament:${id}`, `staff:${id}`] as const) {
        groups.publish(group, {
          type: 'stale',
          routes: ['GET /tournaments/:tournamentId', 'GET /tournaments/:tournamentId/actions'],
        });
      }
    } finally {
      announced.delete(id);
    }
  }

  await database.listen('tournaments', (payload) => {
    const { id, fromVersion } = JSON.parse(payload) as { id: string; fromVersion: number };
    if (!groups.isWatched(`tournament:${id}`) && !groups.isWatched(`staff:${id}`)) return;
    const isUnderWay = announced.has(id);
    announced.set(id, fromVersion + 1);
    if (!isUnderWay) void catchUp(id, fromVersion);
  });
}

/** Returns the version that it brought watchers up to. */
async function publish({ db, groups }: Services, tournamentId: string, fromVersion: number): Promise<number> {
  const header = await loadHeader(db, tournamentId);
  const { details, figures } = header;
  const [entries, log] = await Promise.all([
    loadEntries(db, header, fromVersion),
    groups.isWatched(`staff:${tournamentId}`) ? loadLog(db, tournamentId, { afterVersion: fromVersion }) : [],
  ]);

  const events: LiveEvent[] = [
    {
      type: 'tournament',
      tournamentId,
      fromVersion,
      figures,
      entries,
      ...(header.detailsVersion > fromVersion && { details }),
    },
  ];
  if (header.clockVersion > fromVersion) events.push(clockEvent(details, figures));
  groups.publish(`tournament:${tournamentId}`, ...events);
  if (log.length > 0) groups.publish(`staff:${tournamentId}`, { type: 'actions', tournamentId, log });
  return figures.version;
}

function clockEvent({ id, blindStructure }: TournamentDetails, { clock, status }: TournamentFigures): ClockEvent {
  const now = new Date();
  const { currentLevel, ...times } = reportClock(clock, blindStructure, now.getTime());
  return { type: 'clock', tournamentId: id, level: currentLevel, ...times, serverNow: now.toISOString(), status };
}
