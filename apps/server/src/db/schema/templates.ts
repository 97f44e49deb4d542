import { ANTE_TYPES, type BlindLevel } from '@poker/rules';
import { integer, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { primaryId } from '../columns';
import { clubs } from './clubs';

export const templates = pgTable(
  'templates',
  {
    id: primaryId(),
    clubId: uuid()
      .notNull()
      .references(() => clubs.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    blindStructure: jsonb().$type<BlindLevel[]>().notNull(),
    anteType: text({ enum: ANTE_TYPES }).notNull(),
    startingChips: integer().notNull(),
  },
  (table) => [unique('one_template_per_name').on(table.clubId, table.name)],
);
