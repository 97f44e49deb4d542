import { date, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { primaryId } from '../columns';
import { clubs } from './clubs';

export const leagues = pgTable(
  'leagues',
  {
    id: primaryId(),
    clubId: uuid()
      .notNull()
      .references(() => clubs.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    seasonStart: date().notNull(),
    seasonEnd: date().notNull(),
    pointsTable: jsonb().$type<number[]>().notNull(),
  },
  (table) => [index().on(table.clubId)],
);
