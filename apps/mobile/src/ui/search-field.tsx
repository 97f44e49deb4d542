import { Search, X } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { TextInput } from 'react-native';
import { IconButton } from './button';
import { Row } from './card';
import { FONT } from './fonts';
import { useColors } from './theme';

interface Props {
  label: string;
  value: string;
  maxLength?: number;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, maxLength, onChange }: Props): ReactNode {
  const { surface, line, muted, text } = useColors();
  return (
    <Row style={{ paddingLeft: 16, borderRadius: 14, borderWidth: 1, borderColor: line, backgroundColor: surface }}>
      <Search size={18} color={muted} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={muted}
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={maxLength}
        value={value}
        onChangeText={onChange}
        style={{
          flex: 1,
          minWidth: 0,
          minHeight: 46,
          outlineWidth: 0,
          color: text,
          fontFamily: FONT.regular,
          fontSize: 16,
        }}
      />
      {value !== '' && <IconButton label="Clear" icon={X} onPress={() => onChange('')} />}
    </Row>
  );
}
