import { countFromOne, type Random, shuffled } from '../lists';
import type { Seat, SeatDraw, Seating } from './actions';
import { type Floor, type FloorPlayer, playersStillIn } from './floor';

export interface Table {
  tableNo: number;
  /** In seat order. */
  players: (FloorPlayer & { seat: Seat })[];
}

export function tablesOf(floor: Floor): Table[] {
  const tables = new Map<number, Table>();
  for (const player of floor.players.values()) {
    const { seat } = player;
    if (!seat) continue;
    const table = tables.get(seat.tableNo) ?? { tableNo: seat.tableNo, players: [] };
    table.players.push({ ...player, seat });
    tables.set(seat.tableNo, table);
  }
  for (const { players } of tables.values()) players.sort((a, b) => a.seat.seatNo - b.seat.seatNo);
  return [...tables.values()].sort((a, b) => a.tableNo - b.tableNo);
}

/** Nine, or seven in six- and seven-handed events (TDA RP-9). Smaller games play down to one full table. */
function finalTableSize(seatsPerTable: number): number {
  if (seatsPerTable < 6) return seatsPerTable;
  return seatsPerTable < 8 ? 7 : Math.max(9, seatsPerTable);
}

export function tablesNeeded(playerCount: number, seatsPerTable: number): number {
  return playerCount <= finalTableSize(seatsPerTable) ? 1 : Math.ceil(playerCount / seatsPerTable);
}

export type TableAdvice =
  | { kind: 'unseated'; count: number }
  | { kind: 'finalTable' }
  | { kind: 'break'; tableNo: number }
  /** Only the room knows who is due the big blind, so staff pick the player. */
  | { kind: 'balance'; from: Table; to: Table };

/** The next thing that the tables need, if any. */
export function tableAdvice(floor: Floor): TableAdvice | null {
  const tables = tablesOf(floor);
  if (floor.ending || tables.length === 0) return null;
  const count = playersStillIn(floor).filter(({ seat }) => !seat).length;
  if (count > 0) return { kind: 'unseated', count };

  const needed = tablesNeeded(floor.playersLeft, floor.settings.seatsPerTable);
  const lockedAt = ({ players }: Table): number => players.filter(({ isSeatLocked }) => isSeatLocked).length;
  const shortestFirst = [...tables].sort((a, b) => a.players.length - b.players.length || b.tableNo - a.tableNo);
  if (tables.length > needed) {
    if (needed === 1) return { kind: 'finalTable' };
    const [toBreak] = [...shortestFirst].sort((a, b) => lockedAt(a) - lockedAt(b));
    return toBreak ? { kind: 'break', tableNo: toBreak.tableNo } : null;
  }
  const [to] = shortestFirst;
  const from = shortestFirst.filter((table) => lockedAt(table) < table.players.length).at(-1);
  return from && to && from.players.length - to.players.length > 1 ? { kind: 'balance', from, to } : null;
}

/** A fresh draw for everyone whose seat is not locked: the opening one, or the final table's. */
export function drawAll(floor: Floor, random: Random): SeatDraw {
  const needed = tablesNeeded(floor.playersLeft, floor.settings.seatsPerTable);
  const locked = playersStillIn(floor).flatMap(({ seat, isSeatLocked }) => (seat && isSeatLocked ? seat.tableNo : []));
  const tableNos = [...new Set([...locked, ...countFromOne(needed)])].slice(0, needed);
  const stays = ({ seat, isSeatLocked }: FloorPlayer): boolean => isSeatLocked && tableNos.includes(seat?.tableNo ?? 0);
  return draw(floor, tableNos, (player) => !stays(player), random);
}

export function drawBrokenTable(floor: Floor, tableNo: number, random: Random): SeatDraw {
  const others = tablesOf(floor).flatMap((table) => (table.tableNo === tableNo ? [] : table.tableNo));
  return draw(floor, others, ({ seat }) => seat?.tableNo === tableNo, random);
}

/** Seats those without one, opening tables if they must be. */
export function drawUnseated(floor: Floor, random: Random): SeatDraw {
  const inUse = tablesOf(floor).map(({ tableNo }) => tableNo);
  const needed = Math.max(inUse.length, tablesNeeded(floor.playersLeft, floor.settings.seatsPerTable));
  return draw(floor, [...new Set([...inUse, ...countFromOne(needed)])].slice(0, needed), ({ seat }) => !seat, random);
}

/** Deals the movers, in random order, each to a random free seat at the shortest table. */
function draw(floor: Floor, tableNos: number[], isMoving: (player: FloorPlayer) => boolean, random: Random): SeatDraw {
  const players = playersStillIn(floor);
  const seatCount = Math.max(floor.settings.seatsPerTable, Math.ceil(players.length / tableNos.length));
  const staying = players.flatMap((player) => (isMoving(player) ? [] : (player.seat ?? [])));
  const tables = tableNos.map((tableNo) => {
    const taken = staying.filter((seat) => seat.tableNo === tableNo).map(({ seatNo }) => seatNo);
    const free = countFromOne(seatCount).filter((seatNo) => !taken.includes(seatNo));
    return { tableNo, size: taken.length, free: shuffled(free, random) };
  });
  const seats = shuffled(players.filter(isMoving), random).flatMap(({ id }): Seating[] => {
    const [table] = [...tables].sort((a, b) => a.size - b.size);
    const seatNo = table?.free.pop();
    if (!table || !seatNo) return [];
    table.size += 1;
    return [{ playerId: id, tableNo: table.tableNo, seatNo }];
  });
  return { type: 'drawSeats', seats };
}

export function freeSeatsAt(floor: Floor, table: Table): number[] {
  const taken = table.players.map(({ seat }) => seat.seatNo);
  return countFromOne(floor.settings.seatsPerTable).filter((seatNo) => !taken.includes(seatNo));
}
