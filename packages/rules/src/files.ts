/** Well above a season of real use. A real Tournament Director save is about 200 kB. */
export const FILE_LIMITS = {
  bytes: 4 * 1024 * 1024,
  unpackedBytes: 24 * 1024 * 1024,
  rows: 30_000,
  columns: 200,
  cells: 600_000,
  nesting: 40,
} as const;

export const RESULT_COLUMNS = [
  'name',
  'firstName',
  'lastName',
  'place',
  'winnings',
  'bounties',
  'buyIn',
  'spent',
  'rebuys',
  'knockouts',
  'date',
  'tournament',
  'currency',
  'points',
  'weekPlace',
  'weekPoints',
] as const;
export type ResultColumn = (typeof RESULT_COLUMNS)[number];

export const STRUCTURE_COLUMNS = ['level', 'minutes', 'smallBlind', 'bigBlind', 'blinds', 'ante', 'isBreak'] as const;
export type StructureColumn = (typeof STRUCTURE_COLUMNS)[number];
