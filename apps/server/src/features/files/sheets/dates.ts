import { quoted, unreadable } from '../unreadable';
import type { Cell } from './sheet';

export type DateOrder = 'dayFirst' | 'monthFirst';

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
/** Days from a spreadsheet's day zero to 1970. */
const SERIAL_OF_1970 = 25_569;

/** What a cell means under each order, as an ISO date, or null where that gives no date. */
function readings(cell: Cell): Record<DateOrder, string | null> {
  const either = (date: string | null): Record<DateOrder, string | null> => ({ dayFirst: date, monthFirst: date });
  const text = String(cell)
    .toLowerCase()
    .replace(/(?<=\d)(t|,? (at )?)\d{1,2}:\d\d.*$/, '');
  if (/^[2-6]\d{4}([.,]\d+)?$/.test(text)) {
    return either(new Date((Number.parseInt(text, 10) - SERIAL_OF_1970) * 86_400_000).toISOString().slice(0, 10));
  }
  const numbers = text.match(/^(\d{4})(\d\d)(\d\d)$/)?.slice(1) ?? text.match(/\d+/g) ?? [];
  const [first = '', second = '', third = ''] = numbers;
  const month = MONTHS.findIndex((name) => new RegExp(`(?<![a-z])${name}`).test(text)) + 1;
  if (month > 0 && numbers.length === 2)
    return either(first.length === 4 ? isoDate(first, month, second) : isoDate(second, month, first));
  if (numbers.length !== 3) return either(null);
  if (first.length === 4) return either(isoDate(first, second, third));
  // Nobody writes the month first with dots.
  if (/\d\. ?\d+\./.test(text)) return either(isoDate(third, second, first));
  return { dayFirst: isoDate(third, second, first), monthFirst: isoDate(third, first, second) };
}

function isoDate(year: string, month: string | number, day: string): string | null {
  const fullYear = Number(year) + (year.length === 2 ? 2000 : 0);
  const date = new Date(Date.UTC(fullYear, Number(month) - 1, Number(day)));
  const isReal =
    fullYear >= 1970 &&
    fullYear < 2200 &&
    date.getUTCMonth() === Number(month) - 1 &&
    date.getUTCDate() === Number(day);
  return isReal ? date.toISOString().slice(0, 10) : null;
}

export const isDate = (cell: Cell): boolean => Object.values(readings(cell)).some(Boolean);

/**
 * Returns a reader for dates among `cells`. One such as 21/02/2026 settles the order for all.
 * Without that, or an answer, 03/04/2026 is refused rather than guessed.
 */
export function dateReader(cells: Cell[], answer: DateOrder | undefined): (cell: Cell) => string | null {
  const all = new Map([...new Set(cells)].map((cell) => [cell, readings(cell)]));
  const settled = (['dayFirst', 'monthFirst'] as const).filter((order) =>
    [...all.values()].every((reading) => reading[order] || !(reading.dayFirst ?? reading.monthFirst)),
  );
  const order = answer ?? (settled.length === 1 ? settled[0] : undefined);

  return (cell) => {
    const reading = all.get(cell) ?? readings(cell);
    const { dayFirst, monthFirst } = reading;
    if (!dayFirst || !monthFirst || dayFirst === monthFirst) return dayFirst ?? monthFirst;
    if (order) return reading[order];
    throw unreadable(
      `The date ${quoted(cell)} could be ${dayFirst} or ${monthFirst}. Say whether the day or the month comes first.`,
      'ambiguous-date',
    );
  };
}
