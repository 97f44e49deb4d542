import { X } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Row } from './card';
import { FormError } from './form-field';
import { Text } from './text';
import { useColors } from './theme';

interface Props {
  title: string;
  /** Stays in view however far the content is scrolled. */
  error?: string;
  onClose: () => void;
  children: ReactNode;
}

/** Shown while mounted, at the bottom, where a thumb reaches. */
export function Sheet({ title, error, onClose, children }: Props): ReactNode {
  const backgroundColor = useColors().surface;
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal transparent animationType="fade" aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: top + 24 }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={[styles.sheet, { backgroundColor, paddingBottom: bottom }]}>
          <Row style={{ paddingLeft: 16, paddingRight: 4, paddingVertical: 8 }}>
            <Text role="heading" variant="heading" style={{ flex: 1 }}>
              {title}
            </Text>
            <IconButton label="Close" icon={X} onPress={onClose} />
          </Row>
          <ScrollView key={title} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {error && (
            <View style={styles.content}>
              <FormError message={error} />
            </View>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: '#000A' },
  sheet: { width: '100%', maxWidth: 640, flexShrink: 1, borderTopLeftRadius: 24, borderTopRightRadius: 24 },
  content: { paddingHorizontal: 16, paddingBottom: 16, gap: 12 },
});
