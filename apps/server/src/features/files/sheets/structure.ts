import type { FileLevel } from '@poker/contract';
import { LIMITS, type StructureColumn } from '@poker/rules';
import { quoted, tooBig, unreadable } from '../unreadable';
import { isBlank, isNumeric, parseMinutes, parseNumber } from './numbers';
import type { Cell, Row } from './sheet';
import { type Column, matchHeaders, mostly, type SheetReader, type Table, type Vocabulary, wordsOf } from './table';

type Meanings = (StructureColumn | 'ignore')[];

const HEADERS: Vocabulary<StructureColumn> = {
  smallBlind: 'smallblind smallblinds sb small smblind littleblind petiteblind petiteblinde',
  bigBlind: 'bigblind bigblinds bb big largeblind grosseblind grosseblinde',
  blinds: 'blinds sbbb sbbbante blindsante blindlevel blind smallbig stakes',
  ante: 'ante antes bbante bigblindante bba',
  minutes:
    'minutes duration durationmin durationminutes mins min length levellength leveltime levelduration dauer duree minuten time',
  level: 'level round lvl levelno levelnumber period stage niveau runde type # no',
  isBreak: 'isbreak break',
};
const HEADER_WORDS = wordsOf(HEADERS);

const BREAK = /\b(break|pause|dinner|interval|intermission|descanso|colou?r[- ]?up|chip[- ]?(race|up))/i;
const BLINDS_SEPARATOR = / ?[/\\–-] ?| ?\((?:ante )?| ante /i;

export const structureSheet: SheetReader<StructureColumn, { levels: FileLevel[] }> = {
  nothing: { levels: [] },
  // "Break" also begins ordinary rows, so it marks no header.
  recognised: (keys) => keys.filter((key) => key !== 'break' && HEADER_WORDS.has(key)).length,

  meaningsOf(columns) {
    const named = matchHeaders(HEADERS, columns, (meaning, { key, sample }) => {
      if (meaning === 'blinds') return mostly(sample, isBlindPair);
      // "Time" is as often when a level starts, and then it never repeats.
      return key !== 'time' || sample.length < 3 || new Set(sample).size < sample.length;
    });
    return named.includes('bigBlind') || named.includes('blinds') ? named : meaningsByContent(columns, named);
  },

  read(table) {
    if (!table.has('bigBlind') && !table.has('blinds'))
      throw unreadable('No column of blinds was found. Head them “Small blind” and “Big blind”.');
    const levels = table.rows.flatMap((row) => readLevel(table, row) ?? []);
    if (levels.every(({ isBreak }) => isBreak)) throw unreadable('The file has no levels with blinds.');
    if (levels.length > LIMITS.levels.max) throw tooBig(LIMITS.levels.max, 'levels');
    return { levels };
  },
};

const splitBlinds = (cell: Cell): string[] => String(cell).replace(/\)$/, '').split(BLINDS_SEPARATOR);

function isBlindPair(cell: Cell): boolean {
  const parts = splitBlinds(cell);
  return parts.length > 1 && parts.every(isNumeric);
}

/** With no telling header: blinds are two neighbours of which the second is usually double the first. */
function meaningsByContent(columns: Column[], named: Meanings): Meanings {
  const meanings = [...named];
  const values = columns.map(({ sample }) =>
    sample.flatMap((cell) => parseNumber(cell, (mark) => (mark === 'point' ? 'comma' : 'point')) ?? []),
  );
  const isDoubled = (small: number[], at: number): boolean =>
    small.filter((value, row) => values[at + 1]?.[row] === value * 2).length > small.length / 2;
  const pairAt = columns.findIndex(({ sample }) => mostly(sample, isBlindPair));
  const smallAt = values.findIndex(isDoubled);
  if (pairAt >= 0) meanings[pairAt] = 'blinds';
  else if (smallAt >= 0) meanings.splice(smallAt, 2, 'smallBlind', 'bigBlind');
  else return meanings;

  for (const [at, { key, sample }] of columns.entries()) {
    if (meanings[at] !== 'ignore' || key !== '' || sample.length === 0) continue;
    const numbers = values[at] ?? [];
    const rises = (numbers.at(-1) ?? 0) > 3 * (numbers[0] ?? 0);
    const hasUnit = mostly(sample, (cell) => /\d ?(min|m$|h|:)/i.test(String(cell)));
    const isLength = (cell: Cell): boolean =>
      (parseMinutes(cell) || Number.POSITIVE_INFINITY) <= LIMITS.levelMinutes.max;
    if (numbers.length > 0 && numbers.every((value, row) => value === row + 1)) meanings[at] = 'level';
    else if (mostly(sample, isLength) && (hasUnit || !rises) && !meanings.includes('minutes')) meanings[at] = 'minutes';
    else if (
      /^(bigBlind|blinds|minutes)$/.test(meanings[at - 1] ?? '') &&
      mostly(sample, isNumeric) &&
      !meanings.includes('ante')
    )
      meanings[at] = 'ante';
  }
  return meanings;
}

function readLevel(table: Table<StructureColumn>, row: Row): FileLevel | null {
  const [small = '', big = '', ante = table.cell(row, 'ante')] = table.has('blinds')
    ? splitBlinds(table.cell(row, 'blinds'))
    : [table.cell(row, 'smallBlind'), table.cell(row, 'bigBlind')];
  const hasBlinds = [small, big].some((cell) => /[1-9]/.test(String(cell)) && !BREAK.test(String(cell)));
  const isFlagged = /^(y|yes|true|1|x)$/i.test(String(table.cell(row, 'isBreak')));
  const label = row.cells.map(String).find((cell) => BREAK.test(cell));

  const isOnlyALength =
    row.cells.filter((cell) => cell !== '').length === 1 && parseMinutes(table.cell(row, 'minutes'));

  if (isFlagged || (!hasBlinds && (label || isOnlyALength))) {
    return { smallBlind: 0, bigBlind: 0, ante: 0, minutes: breakMinutes(table, row, label), isBreak: true };
  }
  if (!hasBlinds || (row.cells.filter((cell) => cell !== '').length === 1 && !isNumeric(small) && !isNumeric(big))) {
    table.doubt(row, `${quoted(row.cells.join(' ').trim())} has no blinds and was left out.`);
    return null;
  }

  table.checkAligned(row);
  const bigBlind = table.whole(row, big);
  if (!bigBlind) throw table.fault(row, 'has no big blind');
  const smallBlind = table.whole(row, small) ?? Math.floor(bigBlind / 2);
  if (smallBlind > bigBlind) throw table.fault(row, 'has a small blind above its big blind');
  const anteChips = /^bba?$/i.test(String(ante)) ? bigBlind : (table.whole(row, ante) ?? 0);
  return {
    smallBlind,
    bigBlind,
    ante: anteChips,
    minutes: minutesOf(table, row, table.cell(row, 'minutes')),
    isBreak: false,
  };
}

/** A break's length may stand in its label instead: "Break (10 min)". */
function breakMinutes(table: Table<StructureColumn>, row: Row, label = ''): number | null {
  const cell = table.cell(row, 'minutes');
  return minutesOf(table, row, parseMinutes(cell) === null ? (label.match(/(\d+)[- ]?m/i)?.[1] ?? '') : cell);
}

function minutesOf(table: Table<StructureColumn>, row: Row, cell: Cell): number | null {
  if (isBlank(cell)) return null;
  const minutes = parseMinutes(cell) ?? Number.NaN;
  const { min, max } = LIMITS.levelMinutes;
  if (!(minutes >= min && minutes <= max))
    throw table.fault(row, `lasts ${quoted(cell)}, and a level lasts ${min} to ${max} minutes`);
  if (!Number.isInteger(minutes)) table.doubt(row, `${quoted(cell)} was rounded to whole minutes.`);
  return Math.round(minutes);
}
