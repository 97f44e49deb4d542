import { formatChips } from '../wording';
import { type AnteType, levelAt, levelName, type Structure } from './structure';

export const WARNING_MS = 60_000;
/** How long the display shows a seat move. */
export const MOVE_SHOWN_MS = 3 * 60_000;

/** What the room hears as a level begins. */
export function levelAnnouncement(structure: Structure, index: number, anteType: AnteType): string {
  const { isBreak, minutes, smallBlind, bigBlind, ante } = levelAt(structure, index);
  if (isBreak) return `${minutes} minute break.`;
  const blinds = `${levelName(structure, index)}. Blinds are ${formatChips(smallBlind)} and ${formatChips(bigBlind)}`;
  if (ante === 0 || anteType === 'none') return `${blinds}.`;
  return `${blinds}, with ${anteType === 'bigBlind' ? 'a big blind ante' : 'an ante'} of ${formatChips(ante)}.`;
}

export const warningAnnouncement = (structure: Structure, index: number): string =>
  `One minute left in ${levelAt(structure, index).isBreak ? 'the break' : 'this level'}.`;
