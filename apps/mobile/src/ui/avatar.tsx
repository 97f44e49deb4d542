import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { FIXED } from './theme';

export function Avatar({ name }: { name: string }): ReactNode {
  const initials = name.split(/\s+/, 2).map(([first]) => first);
  return (
    <View
      aria-hidden
      style={{
        width: 36,
        height: 36,
        borderRadius: 18,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: FIXED.felt[0],
      }}
    >
      <Text variant="strong" allowFontScaling={false} style={{ fontSize: 13, color: FIXED.onFelt.text }}>
        {initials.join('').toUpperCase()}
      </Text>
    </View>
  );
}
