import type { Me } from '@poker/contract';
import { LinearGradient } from 'expo-linear-gradient';
import { RefreshCw } from 'lucide-react-native';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Loaded, useApiMutation, useApiQuery, useIsOnline } from '../../data';
import { Button, CARD_RADIUS, ConfirmDialog, FIXED, Screen, showToast, Text } from '../../ui';
import { useBrightScreen } from './use-bright-screen';

export function PassScreen(): ReactNode {
  useBrightScreen();
  return (
    <Screen title="Pass" isTab>
      <Loaded query={useApiQuery('GET /me')}>{(me) => <Pass me={me} />}</Loaded>
      <Text tone="muted" style={{ textAlign: 'center' }}>
        Show this at the door to join a club or check in. It works without a connection.
      </Text>
      <ResetPass />
    </Screen>
  );
}

function Pass({ me }: { me: Me }): ReactNode {
  const size = Math.min(useWindowDimensions().width - 120, 300);
  return (
    <LinearGradient
      colors={FIXED.felt}
      style={{ alignItems: 'center', gap: 8, padding: 20, borderRadius: CARD_RADIUS }}
    >
      {/* Black on white with a margin in both themes, as scanners need. */}
      <View
        accessible
        role="img"
        aria-label="Your pass as a QR code"
        style={{ padding: 24, marginBottom: 8, borderRadius: 12, backgroundColor: 'white' }}
      >
        <QRCode value={me.passCode} size={size} />
      </View>
      <Text variant="title" style={{ color: FIXED.onFelt.text, textAlign: 'center' }}>
        {me.displayName}
      </Text>
      <Text selectable variant="strong" style={{ color: FIXED.brass, letterSpacing: 1.5 }}>
        {me.passCode.match(/.{1,4}/g)?.join(' ')}
      </Text>
    </LinearGradient>
  );
}

function ResetPass(): ReactNode {
  const [isAsking, setAsking] = useState(false);
  const reset = useApiMutation('POST /me/pass', { onSuccess: () => showToast('Your new pass is ready.') });
  return (
    <>
      <Button
        label="Reset pass"
        variant="quiet"
        icon={RefreshCw}
        disabled={!useIsOnline()}
        isBusy={reset.isPending}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          title="Reset your pass?"
          message="Screenshots and printouts of this one will stop working. Your clubs and results stay."
          confirmLabel="Reset"
          onConfirm={() => reset.mutate({})}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
