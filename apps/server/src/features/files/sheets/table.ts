import type { FileQuery } from '@poker/contract';
import { currencyDigits, LIMITS } from '@poker/rules';
import { quoted, unreadable } from '../unreadable';
import { type DecimalMark, decimalMarkIn, isBlank, parseNumber } from './numbers';
import type { Cell, Row, Sheet } from './sheet';

export interface Column {
  header: string;
  /** The header in lower case, with no accents, spaces, punctuation or bracketed unit. */
  key: string;
  /** The first of its cells that are not blank. */
  sample: Cell[];
}

export interface SheetReader<Meaning extends string, Reading> {
  /** How many of these header keys it knows, for finding the header under a title. */
  recognised(keys: string[]): number;
  meaningsOf(columns: Column[], rows: Row[]): (Meaning | 'ignore')[];
  read(table: Table<Meaning>): Reading;
  nothing: Reading;
}

const HEADER_WITHIN_ROWS = 25;
const SAMPLE_ROWS = 300;
const MOST_DOUBTS = 100;

const keyOf = (header: Cell): string =>
  String(header)
    .normalize('NFD')
    .toLowerCase()
    .replace(/\(.*?\)|\[.*?\]/g, '')
    .replace(/[^a-z0-9#]/g, '');

/** A sheet with its header found and each column given a meaning. Its faults name the row. */
export class Table<Meaning extends string> {
  readonly name: string;
  readonly rows: Row[];
  readonly columns: { header: string; example: string; meaning: Meaning | 'ignore' }[];
  readonly doubts: { row: number | null; message: string }[] = [];
  private readonly headerWidth: number | null;
  private readonly decimalMark: DecimalMark | undefined;

  constructor(
    sheet: Sheet,
    reader: SheetReader<Meaning, unknown>,
    readonly query: FileQuery,
  ) {
    const scores = sheet.rows.slice(0, HEADER_WITHIN_ROWS).map(({ cells }) => reader.recognised(cells.map(keyOf)));
    const headerAt = Math.max(...scores) > 0 ? scores.indexOf(Math.max(...scores)) : -1;
    const headers = sheet.rows[headerAt]?.cells.map(String) ?? [];
    const repeatsHeader = ({ cells }: Row): boolean =>
      cells.length === headers.length && cells.every((cell, at) => cell === headers[at]);
    this.name = sheet.name;
    this.headerWidth = headerAt < 0 ? null : headers.length;
    this.rows = sheet.rows.slice(headerAt + 1).filter((row) => !repeatsHeader(row));

    const sampled = this.rows.slice(0, SAMPLE_ROWS);
    const width = Math.max(headers.length, ...sampled.map(({ cells }) => cells.length));
    const columns = Array.from({ length: width }, (_, at) => ({
      header: headers[at] ?? '',
      key: keyOf(headers[at] ?? ''),
      sample: sampled.map(({ cells }) => cells[at] ?? '').filter((cell) => !isBlank(cell)),
    }));
    const meanings = (query.columns as Meaning[] | undefined) ?? reader.meaningsOf(columns, sampled);
    this.columns = columns.map(({ header, sample }, at) => ({
      header,
      example: String(sample[0] ?? ''),
      meaning: meanings[at] ?? 'ignore',
    }));

    const marks = new Set(columns.flatMap(({ sample }) => sample.flatMap((cell) => decimalMarkIn(cell) ?? [])));
    this.decimalMark = query.decimalMark ?? (marks.size === 1 ? [...marks][0] : undefined);
  }

  indexesOf(meaning: Meaning): number[] {
    return this.columns.flatMap((column, at) => (column.meaning === meaning ? [at] : []));
  }

  has(meaning: Meaning): boolean {
    return this.columns.some((column) => column.meaning === meaning);
  }

  cell({ cells }: Row, meaning: Meaning): Cell {
    return cells[this.columns.findIndex((column) => column.meaning === meaning)] ?? '';
  }

  /** An unquoted "1,000" in a comma-separated file pushes the rest of its row one column along. */
  checkAligned(row: Row): void {
    const isSplit = (cell: Cell, at: number): boolean =>
      /^\d{2,3}\b/.test(String(cell)) && /\d$/.test(String(row.cells[at - 1]));
    if (
      this.headerWidth !== null &&
      row.cells.length > this.headerWidth &&
      /\d/.test(String(row.cells.at(-1))) &&
      row.cells.some(isSplit)
    ) {
      throw this.fault(row, 'has more cells than the header. Put quotes around numbers that contain a comma');
    }
  }

  /** Null for a blank. With fewer than three decimals allowed, "1,000" and "1.000" can only be a thousand. */
  number(row: Row, cell: Cell, decimals: number): number | null {
    if (isBlank(cell)) return null;
    const value = parseNumber(cell, (separator) => {
      if (decimals < 3) return separator === 'point' ? 'comma' : 'point';
      if (this.decimalMark) return this.decimalMark;
      throw unreadable(
        `Row ${row.number}: ${quoted(cell)} could be thousands or decimals. Say which the decimal mark is.`,
        'ambiguous-number',
      );
    });
    if (value === null || !(Math.abs(value) <= LIMITS.money.max))
      throw this.fault(row, `has ${quoted(cell)} where a number should be`);
    return value;
  }

  /** A count, or an amount scaled to whole minor units. */
  whole(row: Row, cell: Cell, decimals = 0): number | null {
    const value = this.number(row, cell, decimals);
    if (value === null) return null;
    const scaled = Math.round(value * 10 ** decimals);
    if (value < 0) throw this.fault(row, `has ${quoted(cell)}, which cannot be negative`);
    if (Math.abs(scaled - value * 10 ** decimals) > 1e-4) {
      if (decimals === 0) throw this.fault(row, `has ${quoted(cell)} where a whole number should be`);
      this.doubt(row, `${quoted(cell)} was rounded to ${decimals} decimals.`);
    }
    return scaled;
  }

  money(row: Row, cell: Cell, currency: string | null): number | null {
    return this.whole(row, cell, currencyDigits(currency ?? this.query.currency ?? ''));
  }

  fault(row: Row, predicate: string): Error {
    return unreadable(`Row ${row.number} ${predicate}.`);
  }

  doubt(row: Row | null, message: string): void {
    if (this.doubts.length < MOST_DOUBTS) this.doubts.push({ row: row?.number ?? null, message });
    else this.doubts[MOST_DOUBTS] = { row: null, message: 'There are more doubtful rows than can be listed.' };
  }
}

/** For each meaning, header keys from the surest to the vaguest. */
export type Vocabulary<Meaning extends string> = Partial<Record<Meaning, string>>;

/** Gives each meaning to the column with its surest header, where `fits` allows. No column gets two. */
export function matchHeaders<Meaning extends string>(
  vocabulary: Vocabulary<Meaning>,
  columns: Column[],
  fits: (meaning: Meaning, column: Column) => boolean = () => true,
): (Meaning | 'ignore')[] {
  const meanings = columns.map((): Meaning | 'ignore' => 'ignore');
  for (const [meaning, words] of Object.entries(vocabulary) as [Meaning, string][]) {
    const candidates = words
      .split(' ')
      .map((word) =>
        columns.findIndex((column, at) => column.key === word && meanings[at] === 'ignore' && fits(meaning, column)),
      );
    const best = candidates.find((at) => at >= 0);
    if (best !== undefined) meanings[best] = meaning;
  }
  return meanings;
}

export const wordsOf = (vocabulary: Vocabulary<string>): Set<string> =>
  new Set(Object.values(vocabulary).join(' ').split(' '));

export const mostly = (cells: Cell[], test: (cell: Cell) => boolean): boolean =>
  cells.filter(test).length > cells.length / 2;
