import { type ResultColumn, sum } from '@poker/rules';
import { isDate } from './dates';
import { isBlank, isNumeric, isOrdinal, parseNumber, parsePlace } from './numbers';
import type { Cell, Row } from './sheet';
import { type Column, matchHeaders, mostly, type Vocabulary, wordsOf } from './table';

type Meanings = (ResultColumn | 'ignore')[];

const HEADERS: Vocabulary<ResultColumn> = {
  name: 'awardedto player playername name fullname players nickname nick member participant entrant who spieler joueur jugador spelare nom nombre namn naam',
  firstName: 'firstname first forename givenname',
  lastName: 'lastname last surname familyname',
  place:
    'place finish finishingposition finishposition finishplace finishingplace finalposition position placing placement finished pos result platz plats posicion rank ranking # no',
  winnings:
    'winnings prize prizemoney prizewon prizeamount payout amountwon won cashed cash amount winning prizes earnings gewinn gain gains premio vinst award',
  bounties: 'bountieswon bountywinnings bounties',
  buyIn: 'buyin entryfee entry',
  spent: 'spent totalspent paidin totalcost cost invested totalbuyin',
  rebuys: 'rebuys rebuy reentries',
  knockouts: 'knockouts kos ko hits eliminations kills',
  date: 'date gamedate tournamentdate eventdate playedon datum fecha day when',
  tournament: 'tournament tournamentname event eventname game week round night gameno weekno title',
  currency: 'currency',
  points: 'totalpoints pointstotal points total pts score leaguepoints seasonpoints punkte poang puntos',
};
const HEADER_WORDS = wordsOf(HEADERS);
const WEEK = /^(w|wk|week|r|rd|round|g|game|e|event|night|t|tournament)?#?\d{1,3}$/;
/** Headers under which a table of points is a season's standings and not one night. */
const SEASON =
  /^(total|totalpoints|pointstotal|seasonpoints|played|games|gamesplayed|events|nights|buyins|wins|finaltables)$/;

/** Bare numbers count as weeks only in a run beside a known word, or a row of totals would pass for the header. */
export function recognisedHeaders(keys: string[]): number {
  const known = keys.filter((key) => HEADER_WORDS.has(key)).length;
  const numbers = keys.filter((key) => /^\d+$/.test(key)).map(Number);
  const areNumbered = known > 0 && numbers.every((number, at) => number === (numbers[0] ?? 0) + at);
  const weeks = keys.filter((key) => WEEK.test(key) && (areNumbered || /^\D/.test(key))).length;
  const isAllWords = keys.filter((key) => key !== '').length > 1 && !keys.some((key) => /\d/.test(key));
  return known + weeks > 1 || isAllWords ? known + weeks : 0;
}

const isText = (cell: Cell): boolean =>
  /\p{L}/u.test(String(cell)) && !isNumeric(cell) && !isOrdinal(cell) && !isDate(cell);
const isPlace = (cell: Cell): boolean => parsePlace(cell) !== null;

export function historyMeanings(columns: Column[], rows: Row[]): Meanings {
  const meanings = matchHeaders(HEADERS, columns, (meaning, { sample }) => {
    if (meaning === 'name') return !mostly(sample, isPlace);
    return meaning === 'winnings' || meaning === 'place'
      ? sample.length === 0 || sample.some((cell) => /\d/.test(String(cell)))
      : true;
  });
  const claim = (meaning: ResultColumn, fits: (column: Column) => boolean): void => {
    const at = columns.findIndex((column, index) => meanings[index] === 'ignore' && fits(column));
    if (at >= 0 && !meanings.includes(meaning)) meanings[at] = meaning;
  };
  const drop = (meaning: ResultColumn): void => {
    if (meanings.includes(meaning)) meanings[meanings.indexOf(meaning)] = 'ignore';
  };
  const placeKey = columns[meanings.indexOf('place')]?.key ?? '';

  // "Name" beside a surname is a first name.
  if (meanings.includes('lastName') && !meanings.includes('firstName') && meanings.includes('name'))
    meanings[meanings.indexOf('name')] = 'firstName';
  // Further right, a column of names is more likely who knocked whom out.
  const leading = columns.filter(({ sample }) => sample.length > 0).slice(0, 3);
  if (!meanings.includes('firstName'))
    claim('name', (column) => leading.includes(column) && mostly(column.sample, isText));

  const weeks = columns.flatMap(({ key, header }, at) =>
    meanings[at] === 'ignore' && (WEEK.test(key) || isWeekDate(header)) ? [at] : [],
  );
  if (weeks.length > 1) {
    const holds = gridHoldsPoints(weeks, meanings.indexOf('points'), rows) ? 'weekPoints' : 'weekPlace';
    return meanings.map((meaning, at) =>
      weeks.includes(at) ? holds : /name$|^points$/i.test(meaning) ? meaning : 'ignore',
    );
  }

  // Cells such as "1st Place" outrank a column that only numbers the rows.
  if (
    /^(#|no)$/.test(placeKey) &&
    columns.some(({ sample }, at) => meanings[at] === 'ignore' && mostly(sample, isOrdinal))
  )
    drop('place');
  claim('place', ({ sample }) => mostly(sample, isOrdinal));
  if (columns.every(({ header }) => header === '')) {
    claim('date', ({ sample }) => mostly(sample, (cell) => isDate(cell) && !isNumeric(cell)));
    claim('place', ({ sample }) => mostly(sample, isPlace) && sample.some((cell) => parsePlace(cell) === 1));
    claim(meanings.includes('place') ? 'winnings' : 'points', ({ sample }) => mostly(sample, isNumeric));
  }

  const isOneNight = meanings.includes('date') || meanings.includes('tournament');
  const isRankOnly =
    /^(#|no|rank|ranking|pos|position)$/.test(columns[meanings.indexOf('place')]?.key ?? '') &&
    !meanings.includes('winnings');
  if (meanings.includes('points') && !isOneNight && (isRankOnly || columns.some(({ key }) => SEASON.test(key))))
    drop('place');
  return meanings;
}

const isWeekDate = (header: string): boolean =>
  isDate(header) || /^(\d{1,2}[ -][a-z]{3,9}|[a-z]{3,9}\.? \d{1,2}(st|nd|rd|th)?|\d{1,2}[/.]\d{1,2}\.?)$/i.test(header);

/** Points add up to the row's total. With no total, places give themselves away: someone is first. */
function gridHoldsPoints(weeks: number[], totalAt: number, rows: Row[]): boolean {
  const valueAt = ({ cells }: Row, at: number): number => parseNumber(cells[at] ?? '', (mark) => mark) ?? 0;
  const addsUp = (row: Row): boolean =>
    Math.abs(sum(weeks.map((at) => valueAt(row, at))) - valueAt(row, totalAt)) < 0.05;
  if (totalAt >= 0 && rows.filter(addsUp).length > rows.length / 2) return true;
  const played = weeks
    .map((at) => rows.map(({ cells }) => cells[at] ?? '').filter((cell) => !isBlank(cell)))
    .filter((cells) => cells.length > 0);
  if (played.some((cells) => cells.some(isOrdinal))) return false;
  const isRanking = (cells: Cell[]): boolean => {
    const places = cells.flatMap((cell) => parsePlace(cell) ?? []);
    return (
      places.includes(1) && Math.max(...places) <= rows.length + 5 && places.filter((place) => place === 1).length < 3
    );
  };
  return played.filter(isRanking).length < played.length / 2;
}
