import { router } from 'expo-router';
import { ChevronLeft } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Row } from './card';
import { Text } from './text';

interface Props {
  title?: string;
  subtitle?: string;
  /** A tab has a large title and no way back. */
  isTab?: boolean;
  /** Where Back leads when the screen was opened from a link. */
  parent?: string;
  actions?: ReactNode;
  /** The child is a list that scrolls by itself. */
  holdsList?: boolean;
  /** Stays under the thumb, whatever is scrolled. */
  footer?: ReactNode;
  children: ReactNode;
}

const COLUMN = { width: '100%', maxWidth: 640, alignSelf: 'center', paddingHorizontal: 16 } as const;

export const goBack = (parent = '/'): void => (router.canGoBack() ? router.back() : router.replace(parent));

export function Screen({ title, subtitle, isTab, parent, actions, holdsList, footer, children }: Props): ReactNode {
  return (
    <SafeAreaView style={{ flex: 1 }} edges={isTab ? ['top', 'left', 'right'] : undefined}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {title !== undefined && (
          <Row style={[COLUMN, { minHeight: 64, gap: 0 }]}>
            {!isTab && (
              <View style={{ marginLeft: -12 }}>
                <IconButton label="Back" icon={ChevronLeft} onPress={() => goBack(parent)} />
              </View>
            )}
            <View style={{ flex: 1 }}>
              <Text role="heading" variant={isTab ? 'title' : 'heading'} numberOfLines={1}>
                {title}
              </Text>
              {subtitle ? (
                <Text variant="caption" tone="muted" numberOfLines={1}>
                  {subtitle}
                </Text>
              ) : null}
            </View>
            {actions}
          </Row>
        )}
        {holdsList ? (
          <View style={[COLUMN, { flex: 1, gap: 12 }]}>{children}</View>
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[COLUMN, { flexGrow: 1, gap: 12, paddingBottom: 24 }]}
          >
            {children}
          </ScrollView>
        )}
        {footer ? <View style={[COLUMN, { paddingVertical: 12, gap: 8 }]}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}
