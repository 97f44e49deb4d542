import type { Notification } from '@poker/contract';
import { formatSeat } from '@poker/rules';
import { and, desc, eq } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { notifications, type Occasion } from '../../db/schema/notifications';
import { tournaments } from '../../db/schema/tournaments';

const INBOX_LENGTH = 100;

export async function listNotifications(db: Db, userId: string, onlyId?: number): Promise<Notification[]> {
  const { id, tournamentId, occasion, createdAt } = notifications;
  const rows = await db
    .select({ id, tournamentId, occasion, createdAt, title: tournaments.name })
    .from(notifications)
    .innerJoin(tournaments, eq(tournaments.id, tournamentId))
    .where(and(eq(notifications.userId, userId), onlyId === undefined ? undefined : eq(id, onlyId)))
    .orderBy(desc(id))
    .limit(INBOX_LENGTH);
  return rows.map(({ occasion, ...row }) => ({ ...row, ...word(occasion), createdAt: row.createdAt.toISOString() }));
}

function word(occasion: Occasion): Pick<Notification, 'kind' | 'body'> {
  switch (occasion.type) {
    case 'promoted':
      return { kind: 'registration', body: 'A seat opened up. You’re now registered.' };
    case 'seated':
      return { kind: 'seating', body: `Your seat: ${formatSeat(occasion)}` };
  }
}
