import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Button } from './button';
import { formatDay, formatTime } from './dates';

export interface DateInputProps {
  label: string;
  mode: 'date' | 'time';
  value: Date;
  onChange: (value: Date) => void;
}

/** The platform's own picker. */
export function DateInput({ label, mode, value, onChange }: DateInputProps): ReactNode {
  const picker = { mode, value, onValueChange: (_: unknown, picked: Date) => onChange(picked) };
  if (Platform.OS === 'ios')
    return <DateTimePicker {...picker} aria-label={label} display="compact" style={{ alignSelf: 'flex-start' }} />;
  return (
    <Button
      label={mode === 'date' ? formatDay(value, { weekday: 'short' }) : formatTime(value)}
      onPress={() => DateTimePickerAndroid.open(picker)}
    />
  );
}
