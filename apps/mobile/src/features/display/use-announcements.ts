import { levelAnnouncement, WARNING_MS, warningAnnouncement } from '@poker/rules';
import { useEffect, useRef, useState } from 'react';
import { announce } from '../../device/announcer';
import { useClock } from '../clock';
import type { BoardData } from './board';

/** Announces each level as it begins, and its last minute. Returns whether sound is on, and its switch. */
export function useAnnouncements(night: BoardData): [isOn: boolean, toggle: () => void] {
  const { blindStructure, anteType, status } = night;
  const [isOn, setIsOn] = useState(false);
  const index = useClock(night, (reading) => reading.index);
  // A one-minute level needs no warning, and the last level holds.
  const isLastMinute = useClock(
    night,
    ({ remainingMs, level }) => remainingMs <= WARNING_MS && level.minutes > 1 && index < blindStructure.length - 1,
  );
  const level = levelAnnouncement(blindStructure, index, anteType);
  const due = isLastMinute ? warningAnnouncement(blindStructure, index) : level;
  const said = useRef('');

  useEffect(() => {
    if (status !== 'running' || said.current === due) return;
    said.current = due;
    if (isOn) announce(due);
  }, [due, status, isOn]);

  function toggle(): void {
    if (!isOn) announce(level);
    setIsOn(!isOn);
  }
  return [isOn, toggle];
}
