import type { Notification, NotificationKind } from '@poker/contract';
import { formatSeat } from '@poker/rules';
import { and, desc, eq, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Db } from '../../db/database';
import { messages } from '../../db/schema/chat';
import { clubs, players } from '../../db/schema/clubs';
import { notifications, type Occasion } from '../../db/schema/notifications';
import { tournaments } from '../../db/schema/tournaments';

/** Keeps a push well under the services' 4,096 bytes. */
const LONGEST_QUOTE = 140;

export const KIND_OF: Record<Occasion['type'], NotificationKind> = {
  promoted: 'registration',
  removed: 'registration',
  cancelled: 'registration',
  moved: 'registration',
  announced: 'newTournaments',
  seated: 'seating',
  chat: 'chat',
};

export type Worded = Notification & { userId: string; createdAt: string; isRead: boolean };

const author = alias(players, 'author');

/** Words notifications from what is stored now, so a deleted message, or a club since left, shows nothing. */
export async function loadWorded(db: Db, where: SQL | undefined, limit: number): Promise<Worded[]> {
  const { id, userId, tournamentId, occasion, createdAt, isRead } = notifications;
  const rows = await db
    .select({
      ...{ id, userId, tournamentId, occasion, createdAt, isRead },
      title: tournaments.name,
      startsAt: tournaments.startsAt,
      clubName: clubs.name,
      timeZone: clubs.timeZone,
      quote: sql<string | null>`${author.name} || ': ' || left(${messages.body}, ${LONGEST_QUOTE})`,
    })
    .from(notifications)
    .innerJoin(tournaments, eq(tournaments.id, tournamentId))
    .innerJoin(clubs, eq(clubs.id, tournaments.clubId))
    .innerJoin(players, and(eq(players.clubId, clubs.id), eq(players.userId, userId), eq(players.status, 'active')))
    .leftJoin(messages, eq(messages.id, sql`(${occasion} ->> 'messageId')::uuid`))
    .leftJoin(author, eq(author.id, messages.authorId))
    .where(where)
    .orderBy(desc(createdAt), desc(id))
    .limit(limit);
  return rows.map((row) => ({
    ...row,
    kind: KIND_OF[row.occasion.type],
    body: bodyOf(row),
    createdAt: row.createdAt.toISOString(),
  }));
}

interface Facts {
  occasion: Occasion;
  startsAt: Date;
  timeZone: string;
  clubName: string;
  quote: string | null;
}

function bodyOf({ occasion, startsAt, timeZone, clubName, quote }: Facts): string {
  const start = (): string =>
    startsAt.toLocaleString('en-GB', {
      timeZone,
      weekday: 'short',
      day: 'numeric',
      month: 'short',
      hour: '2-digit',
      minute: '2-digit',
      timeZoneName: 'short',
    });
  switch (occasion.type) {
    case 'promoted':
      return 'A seat opened up. You’re now registered.';
    case 'removed':
      return 'The host took you off the list.';
    case 'cancelled':
      return 'This tournament is cancelled.';
    case 'moved':
      return `It now starts ${start()}.`;
    case 'announced':
      return `New at ${clubName}: ${start()}.`;
    case 'seated':
      return `Your seat: ${formatSeat(occasion)}`;
    case 'chat':
      return [
        occasion.count > 1 && `${occasion.count} new messages.`,
        quote ?? (occasion.count === 1 && 'message deleted'),
      ]
        .filter(Boolean)
        .join(' ');
  }
}
