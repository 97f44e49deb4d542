import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { tournaments } from './tournaments';

export const displayLinks = pgTable('display_links', {
  tournamentId: uuid()
    .primaryKey()
    .references(() => tournaments.id, { onDelete: 'cascade' }),
  code: text().notNull().unique(),
});
