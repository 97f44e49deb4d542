import type { FileHistory, FileLayout, FileLevel, FileQuery } from '@poker/contract';
import { Refused } from '../../refused';
import { historySheet } from './sheets/history';
import { readDelimited, type Sheet } from './sheets/sheet';
import { structureSheet } from './sheets/structure';
import { type SheetReader, Table } from './sheets/table';
import { isZip, readWorkbook } from './sheets/workbook';
import { isSave, parseSave } from './tdt/parse';
import { levelsOfSave, nightOfSave } from './tdt/save';
import { decodeText } from './text';
import { unreadable } from './unreadable';

const NO_LAYOUT: FileLayout = { sheets: [], sheet: '', columns: [], doubts: [], problem: null };

export function readStructureFile(bytes: Uint8Array, query: FileQuery): Promise<FileLayout & { levels: FileLevel[] }> {
  return readFile(bytes, query, structureSheet, (save) => ({ levels: levelsOfSave(save) }));
}

export function readHistoryFile(bytes: Uint8Array, query: FileQuery): Promise<FileLayout & FileHistory> {
  return readFile(bytes, query, historySheet, (save) => ({ tournaments: [nightOfSave(save, query)], totals: [] }));
}

/** A file is known by its content, since pasted text has no name and names are often wrong. */
async function readFile<Meaning extends string, Reading>(
  bytes: Uint8Array,
  query: FileQuery,
  reader: SheetReader<Meaning, Reading>,
  readSave: (save: unknown) => Reading,
): Promise<FileLayout & Reading> {
  const text = isZip(bytes) ? null : decodeText(bytes);
  if (text !== null && isSave(text)) return { ...NO_LAYOUT, ...readSave(parseSave(text)) };

  const sheets = (text === null ? await readWorkbook(bytes) : [readDelimited(text)]).filter(
    ({ rows }) => rows.length > 0,
  );
  const attempts = sheets
    .filter(({ name }) => name === (query.sheet ?? name))
    .map((sheet) => readSheet(sheet, query, reader));
  const [chosen = attempts[0], ...passedOver] = attempts.filter(({ refused }) => !refused);
  if (!chosen) throw unreadable(sheets.length === 0 ? 'The file is empty.' : 'The workbook has no such sheet.');
  if (chosen.refused && !query.preview) throw chosen.refused;

  const { table, reading, refused } = chosen;
  for (const other of passedOver)
    table.doubt(null, `The sheet “${other.table.name}” was not read. Import it by itself.`);
  const { name: sheet, columns, doubts } = table;
  return {
    ...reading,
    sheets: sheets.map(({ name }) => name),
    sheet,
    columns,
    doubts,
    problem: refused?.body ?? null,
  } as FileLayout & Reading;
}

function readSheet<Meaning extends string, Reading>(
  sheet: Sheet,
  query: FileQuery,
  reader: SheetReader<Meaning, Reading>,
): { table: Table<Meaning>; reading: Reading; refused?: Refused } {
  const table = new Table(sheet, reader, query);
  try {
    return { table, reading: reader.read(table) };
  } catch (error) {
    if (!(error instanceof Refused)) throw error;
    return { table, reading: reader.nothing, refused: error };
  }
}
