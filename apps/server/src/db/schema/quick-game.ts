import { pgTable, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { clubs } from './clubs';

/** The club that holds each host's quick games. */
export const homeClubs = pgTable('home_clubs', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  clubId: uuid()
    .notNull()
    .references(() => clubs.id, { onDelete: 'cascade' }),
});
