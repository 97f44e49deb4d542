import { pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { users } from './accounts';

const provider = () => text({ enum: ['google', 'microsoft', 'apple'] }).notNull();

/** A provider's email is never stored or matched: a Microsoft tenant can give its user anybody's. */
export const identities = pgTable(
  'identities',
  {
    provider: provider(),
    subject: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.provider, table.subject] }),
    unique('one_identity_per_provider').on(table.userId, table.provider),
  ],
);

/** Between sending someone to a provider and their coming back. */
export const signInFlows = pgTable('sign_in_flows', {
  state: text().primaryKey(),
  provider: provider(),
  verifier: text().notNull(),
  nonce: text().notNull(),
  appAddress: text().notNull(),
  appState: text().notNull(),
  appChallenge: text().notNull(),
  expiresAt: instant().notNull(),
});

/** Between their coming back and the app collecting the session. */
export const signInCodes = pgTable('sign_in_codes', {
  codeHash: text().primaryKey(),
  provider: provider(),
  subject: text().notNull(),
  name: text().notNull(),
  appChallenge: text().notNull(),
  expiresAt: instant().notNull(),
});
