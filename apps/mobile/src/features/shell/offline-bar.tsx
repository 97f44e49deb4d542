import { WifiOff } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '../../data';
import { Row, Text, useColors } from '../../ui';

export function OfflineBar(): ReactNode {
  const colors = useColors();
  const paddingTop = useSafeAreaInsets().top + 6;
  if (useIsOnline()) return null;
  return (
    <Row
      role="status"
      style={{ justifyContent: 'center', gap: 8, padding: 6, paddingTop, backgroundColor: colors.raised }}
    >
      <WifiOff size={16} color={colors.bad} />
      <Text variant="strong">Offline</Text>
    </Row>
  );
}
