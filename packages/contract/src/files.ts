import { FILE_LIMITS, RESULT_COLUMNS, STRUCTURE_COLUMNS } from '@poker/rules';
import { z } from 'zod';
import type { Endpoints } from './endpoint';
import { currency, instant, line, refusal } from './fields';

const bytes = z
  .custom<Uint8Array>((body) => body instanceof Uint8Array, 'Send the file’s bytes as application/octet-stream.')
  .meta({ type: 'string', format: 'binary' });

const meaning = z.enum([...RESULT_COLUMNS, ...STRUCTURE_COLUMNS, 'ignore']);

const fileQuery = z.object({
  name: line({ min: 0, max: 255 }).default('').describe('The file’s name'),
  currency: currency.optional().describe('Decides the decimals of amounts: two unless given'),
  dateOrder: z.enum(['dayFirst', 'monthFirst']).optional().describe('Answers the refusal "ambiguous-date"'),
  decimalMark: z.enum(['point', 'comma']).optional().describe('Answers the refusal "ambiguous-number"'),
  sheet: line({ min: 1, max: 64 }).optional().describe('Which sheet of a workbook; otherwise the first that reads'),
  columns: z
    .preprocess(
      (list) => (typeof list === 'string' ? list.split(',') : list),
      z.array(meaning).max(FILE_LIMITS.columns),
    )
    .optional()
    .describe('What each column means, comma-separated, in place of what the headers suggest'),
  preview: z.stringbool().default(false).describe('Reply with the columns and `problem` instead of refusing'),
});
export type FileQuery = z.infer<typeof fileQuery>;

const layout = z.object({
  sheets: z.array(z.string()),
  sheet: z.string(),
  columns: z.array(z.object({ header: z.string(), example: z.string(), meaning })),
  doubts: z.array(z.object({ row: z.int().nullable(), message: z.string() })).describe('Read, but worth a look'),
  problem: refusal.nullable(),
});
export type FileLayout = z.infer<typeof layout>;

const fileLevel = z.object({
  smallBlind: z.int(),
  bigBlind: z.int(),
  ante: z.int(),
  minutes: z.int().nullable().describe('Null where the file gives none'),
  isBreak: z.boolean(),
});
export type FileLevel = z.infer<typeof fileLevel>;

const fileResult = z.object({
  name: z.string(),
  place: z.int(),
  winnings: z.int(),
  bounties: z.int(),
  spent: z.int().nullable(),
  rebuys: z.int(),
  knockouts: z.int(),
});
export type FileResult = z.infer<typeof fileResult>;

const fileTournament = z.object({
  name: z.string().nullable(),
  date: z.iso.date().nullable(),
  startsAt: instant.nullable(),
  buyIn: z.int().nullable(),
  currency: z.string().nullable(),
  levels: z.array(fileLevel),
  results: z.array(fileResult),
});
export type FileTournament = z.infer<typeof fileTournament>;

const history = z.object({
  tournaments: z.array(fileTournament),
  totals: z.array(z.object({ name: z.string(), points: z.number() })),
});
export type FileHistory = z.infer<typeof history>;

export const fileEndpoints = {
  'POST /files/structure': {
    summary: 'Read a blind structure from CSV, TSV, xlsx or a Tournament Director save, storing nothing',
    access: 'signedIn',
    query: fileQuery,
    body: bytes,
    reply: layout.extend({ levels: z.array(fileLevel) }),
  },
  'POST /files/results': {
    summary: 'Read results or opening totals from CSV, TSV, xlsx or a Tournament Director save, storing nothing',
    access: 'signedIn',
    query: fileQuery,
    body: bytes,
    reply: layout.extend(history.shape),
  },
} satisfies Endpoints;
