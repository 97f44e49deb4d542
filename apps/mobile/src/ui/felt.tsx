import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { AlwaysDark, CARD_RADIUS, FIXED } from './theme';

/** The green card for what matters most on a screen. */
export function Felt({ style, children }: { style?: ViewStyle; children: ReactNode }): ReactNode {
  return (
    <AlwaysDark value>
      <LinearGradient
        colors={FIXED.felt}
        end={{ x: 0.8, y: 1 }}
        style={[{ padding: 16, gap: 8, borderRadius: CARD_RADIUS }, style]}
      >
        {children}
      </LinearGradient>
    </AlwaysDark>
  );
}
