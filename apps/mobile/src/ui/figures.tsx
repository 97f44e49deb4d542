import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './card';
import { Text } from './text';
import { FIXED, type Tone, useColors } from './theme';

export function Pill({ tone, label }: { tone: Tone; label: string }): ReactNode {
  return (
    <View style={{ paddingHorizontal: 10, paddingVertical: 4, borderRadius: 12, backgroundColor: useColors().raised }}>
      <Text variant="strong" tone={tone} style={{ fontSize: 12 }}>
        {label}
      </Text>
    </View>
  );
}

/** A row of labelled figures, which wraps when they are long. */
export function StatTiles({ stats }: { stats: Record<string, string | null> }): ReactNode {
  return (
    <View style={{ flexDirection: 'row', flexWrap: 'wrap', gap: 8 }}>
      {Object.entries(stats).map(
        ([label, value]) =>
          value !== null && (
            <Card key={label} role="group" aria-label={label} style={{ flexGrow: 1, padding: 12, gap: 2 }}>
              <Text variant="label" tone="muted">
                {label}
              </Text>
              <Text variant="figure">{value}</Text>
            </Card>
          ),
      )}
    </View>
  );
}

/** The square that leads a row: a date, or a place. */
export function Tile({ caption, figure, tone }: { caption?: string; figure: string; tone?: Tone }): ReactNode {
  const square = { minWidth: 48, minHeight: 48, padding: 4, borderRadius: 12, backgroundColor: useColors().raised };
  return (
    <View style={[square, { alignItems: 'center', justifyContent: 'center' }]}>
      {caption && (
        <Text variant="label" tone="muted">
          {caption}
        </Text>
      )}
      <Text variant="figure" tone={tone} style={{ fontSize: caption ? 20 : 16 }}>
        {figure}
      </Text>
    </View>
  );
}

export function ProgressBar({ fraction, height = 5 }: { fraction: number; height?: number }): ReactNode {
  const bar = { height, borderRadius: height / 2 };
  return (
    <View style={[bar, { alignSelf: 'stretch', backgroundColor: useColors().line }]}>
      <View style={[bar, { width: `${100 * fraction}%`, backgroundColor: FIXED.brass }]} />
    </View>
  );
}
