import { type ReactNode, useState } from 'react';
import { useColorScheme } from 'react-native';
import type { DateInputProps } from './date-input';
import { localDay } from './dates';
import { useInputStyle } from './field-frame';

export function DateInput({ label, mode, value, onChange }: DateInputProps): ReactNode {
  const { paddingHorizontal: _, ...style } = useInputStyle();
  // While a date is half typed the browser reports none, and the last whole one stands.
  const [draft, setDraft] = useState<string | null>(null);
  const shown = { date: localDay(value), time: value.toTimeString().slice(0, 5) };

  function change(typed: string): void {
    setDraft(typed);
    const picked = new Date(mode === 'date' ? `${typed}T${shown.time}` : `${shown.date}T${typed}`);
    if (picked.getFullYear() >= 1970) onChange(picked);
  }

  return (
    <input
      type={mode}
      aria-label={label}
      max={mode === 'date' ? '2199-12-31' : undefined}
      value={draft ?? shown[mode]}
      onChange={({ target }) => change(target.value)}
      onBlur={() => setDraft(null)}
      style={{
        ...(style as object),
        width: '100%',
        padding: '0 12px',
        borderStyle: 'solid',
        boxSizing: 'border-box',
        colorScheme: useColorScheme() ?? 'dark',
      }}
    />
  );
}
