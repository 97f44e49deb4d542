import { FLOOR_STATES, type FloorState } from './floor/summary';

export const REGISTRATIONS = ['registered', 'waitlisted', 'unregistered'] as const;
export type Registration = (typeof REGISTRATIONS)[number];

export const ENTRY_STATES = [...REGISTRATIONS, ...FLOOR_STATES] as const;
export type EntryState = (typeof ENTRY_STATES)[number];

/** The floor has the last word. Once entries close, waiters and no-shows lapse. */
export function entryState(
  entry: { registration: Registration; floorState: FloorState | null },
  areEntriesClosed: boolean,
): EntryState {
  return entry.floorState ?? (areEntriesClosed ? 'unregistered' : entry.registration);
}
