import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { FONT, FormError, Row, Text, useColors } from '../../ui';

interface Props {
  label: string;
  /** What a screen reader says, when the label is only a player's name. */
  name?: string;
  kind: 'chips' | 'money';
  value: string;
  error?: string | false;
  onChange: (value: string) => void;
}

/** A label with its figure beside it, so that a table's stacks fit on one screen. */
export function NumberRow({ label, name = label, kind, value, error, onChange }: Props): ReactNode {
  const colors = useColors();
  return (
    <View style={{ gap: 4 }}>
      <Row>
        <Text style={{ flex: 1 }}>{label}</Text>
        <TextInput
          aria-label={name}
          inputMode={kind === 'chips' ? 'numeric' : 'decimal'}
          placeholder={kind === 'chips' ? 'Chips' : '0'}
          placeholderTextColor={colors.muted}
          selectTextOnFocus
          maxLength={18}
          value={value}
          onChangeText={onChange}
          style={{
            width: 132,
            minHeight: 44,
            paddingHorizontal: 12,
            borderRadius: 12,
            borderWidth: 1,
            borderColor: error ? colors.bad : colors.line,
            backgroundColor: colors.background,
            color: colors.text,
            fontFamily: FONT.semibold,
            fontSize: 16,
            textAlign: 'right',
          }}
        />
      </Row>
      <FormError message={error || undefined} />
    </View>
  );
}
