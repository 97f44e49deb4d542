import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createdAt, instant, primaryId } from '../columns';

export const users = pgTable('users', {
  id: primaryId(),
  /** Lower case. */
  email: text().unique(),
  passwordHash: text(),
  displayName: text().notNull(),
  passCode: text().notNull().unique('users_pass_code_unique'),
  createdAt: createdAt(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: createdAt(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);
