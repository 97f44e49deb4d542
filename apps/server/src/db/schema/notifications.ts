import { bigint, index, jsonb, pgTable, uuid } from 'drizzle-orm/pg-core';
import { createdAt } from '../columns';
import { users } from './accounts';
import { tournaments } from './tournaments';

/** What happened, with no names or text: it is worded when it is read or sent. */
export type Occasion = { type: 'promoted' } | { type: 'seated'; tableNo: number; seatNo: number };

export const notifications = pgTable(
  'notifications',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedByDefaultAsIdentity(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    tournamentId: uuid()
      .notNull()
      .references(() => tournaments.id, { onDelete: 'cascade' }),
    occasion: jsonb().$type<Occasion>().notNull(),
    createdAt: createdAt(),
  },
  (table) => [index().on(table.userId, table.id)],
);
