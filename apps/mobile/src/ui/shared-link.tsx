import { setStringAsync } from 'expo-clipboard';
import { Check, Copy } from 'lucide-react-native';
import { type ReactNode, useState } from 'react';
import { Button } from './button';
import { QrCode } from './qr-code';
import { Text } from './text';

interface Props {
  /** Null while there is no link. */
  url: string | null;
  /** What the link gives to whoever has it. */
  explanation: string;
  isBusy: boolean;
  onCreate: () => void;
  onRevoke: () => void;
}

/** A link that its owner switches on and can revoke, with its QR code. */
export function SharedLink({ url, explanation, isBusy, onCreate, onRevoke }: Props): ReactNode {
  const [copied, setCopied] = useState<string>();
  return (
    <>
      <Text tone="muted">{explanation}</Text>
      {url ? (
        <>
          <QrCode value={url} size={200} label="QR code of the link" />
          <Text selectable variant="caption" style={{ textAlign: 'center' }}>
            {url}
          </Text>
          <Button
            label={copied === url ? 'Copied' : 'Copy link'}
            icon={copied === url ? Check : Copy}
            variant="primary"
            onPress={async () => (await setStringAsync(url)) && setCopied(url)}
          />
          <Button label="Revoke link" variant="danger" isBusy={isBusy} onPress={onRevoke} />
        </>
      ) : (
        <Button label="Create link" variant="primary" isBusy={isBusy} onPress={onCreate} />
      )}
    </>
  );
}
