import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Touchable } from './button';
import { Text } from './text';
import { FIXED, TOUCH_SIZE, useColors } from './theme';

interface SegmentsProps<Option extends string> {
  options: readonly Option[];
  value: Option;
  onChange: (option: Option) => void;
}

export function Segments<Option extends string>({ options, value, onChange }: SegmentsProps<Option>): ReactNode {
  const colors = useColors();
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={{ flexGrow: 1 }}
      style={{ flexGrow: 0, flexShrink: 0, borderRadius: 14, backgroundColor: colors.surface }}
    >
      {options.map((option) => (
        <Touchable
          key={option}
          role="tab"
          aria-selected={option === value}
          onPress={() => onChange(option)}
          style={{ flexGrow: 1, minHeight: TOUCH_SIZE, padding: 3 }}
        >
          <View
            style={[
              { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 8, borderRadius: 11 },
              option === value && { backgroundColor: colors.line },
            ]}
          >
            <Text variant="strong" tone={option === value ? 'text' : 'muted'} style={{ fontSize: 14 }}>
              {option}
            </Text>
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}

export function Chips({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View role="group" aria-label={label} style={{ gap: 8 }}>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <View style={{ flexDirection: 'row', flexWrap: 'wrap', gap: 8 }}>{children}</View>
    </View>
  );
}

interface ChipProps {
  label: string;
  /** What a screen reader says, when the label is too short to stand alone. */
  name?: string;
  role?: 'radio' | 'checkbox';
  isChosen: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function Chip({ label, name = label, role = 'radio', isChosen, disabled, onPress }: ChipProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      role={role}
      aria-label={name}
      aria-checked={isChosen}
      disabled={disabled}
      onPress={() => onPress()}
      style={{
        minWidth: TOUCH_SIZE + 4,
        maxWidth: '100%',
        minHeight: TOUCH_SIZE,
        paddingHorizontal: 14,
        borderRadius: 12,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: isChosen ? FIXED.brass : colors.raised,
      }}
    >
      <Text variant="strong" style={isChosen && { color: FIXED.onBrass }}>
        {label}
      </Text>
    </Touchable>
  );
}
