import type { Entry, Tournament } from '@poker/contract';
import { type Floor, type FloorEntry, floorEntries, reportClock, summarise } from '@poker/rules';

type Person = Pick<Entry, 'name' | 'isGuest'>;

const OFF_THE_FLOOR = { tableNo: null, seatNo: null, place: null, tieSize: 1, winnings: 0, bounties: 0, knockouts: 0 };

/** The tournament as the server will show it once it has this device's floor. Registration stays as last heard. */
export function withFloor(
  tournament: Tournament,
  floor: Floor,
  personOf: (playerId: string) => Person,
  nowMs: number,
): Tournament {
  const played = floorEntries(floor).map((entry) => toEntry(entry, personOf(entry.playerId)));
  const entries = new Map(tournament.entries.map((entry) => [entry.playerId, offTheFloor(entry)]));
  for (const entry of played) entries.set(entry.playerId, entry);
  const all = [...entries.values()];
  return {
    ...tournament,
    ...floor.settings,
    ...summarise(floor),
    ...reportClock(floor.clock, floor.settings.blindStructure, nowMs),
    entries: all,
    fieldSize: played.length + all.filter(({ state }) => state === 'registered').length,
  };
}

function toEntry({ floorState, holdsSlot, spent, rebuys, addOns, ...entry }: FloorEntry, person: Person): Entry {
  return { ...entry, name: person.name, isGuest: person.isGuest, state: floorState, waitlistPos: null };
}

/** Whether somebody whose check-in was undone had registered is for the server to say. */
function offTheFloor(entry: Entry): Entry {
  const isWaiting = entry.state === 'registered' || entry.state === 'waitlisted';
  return isWaiting ? entry : { ...entry, ...OFF_THE_FLOOR, state: 'unregistered' };
}
