import { anchorAt, readClock } from '../clock/clock';
import { durationMs } from '../clock/structure';
import type { ClockAction } from './actions';
import type { Floor } from './floor';
import type { Refusal } from './refusal';

/** Asking for the state that the clock is already in changes nothing, so two staff can tap together. */
export function applyClockAction(floor: Floor, action: ClockAction, atMs: number): Refusal | null {
  const { blindStructure } = floor.settings;
  let { state } = floor.clock;
  let { index, remainingMs } = readClock(floor.clock, blindStructure, atMs);

  switch (action.type) {
    case 'start':
      if (state === 'ready') state = 'running';
      break;
    case 'pause':
    case 'resume':
      if (state === 'ready') return { code: 'not-started' };
      state = action.type === 'pause' ? 'paused' : 'running';
      break;
    case 'goToLevel': {
      const target = blindStructure[action.index];
      if (!target) return { code: 'no-such-level' };
      if (action.index !== index) remainingMs = durationMs(target);
      index = action.index;
      break;
    }
    case 'adjustClock':
      remainingMs = Math.max(0, remainingMs + action.seconds * 1000);
      break;
  }
  floor.clock = anchorAt(state, index, remainingMs, atMs);
  return null;
}
