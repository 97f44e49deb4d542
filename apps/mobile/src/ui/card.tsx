import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Text } from './text';
import { CARD_RADIUS, useColors } from './theme';

export function Card({ style, ...props }: ViewProps): ReactNode {
  const backgroundColor = useColors().surface;
  return <View {...props} style={[{ backgroundColor, borderRadius: CARD_RADIUS, padding: 16, gap: 12 }, style]} />;
}

export function Row({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[{ flexDirection: 'row', alignItems: 'center', gap: 12 }, style]} />;
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={{ gap: 12, marginTop: 8 }}>
      <Text role="heading" aria-level={2} variant="label" tone="muted">
        {title}
      </Text>
      {children}
    </View>
  );
}
