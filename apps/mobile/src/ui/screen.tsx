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
  /** A tab has a large title and no way back. */
  isTab?: boolean;
  actions?: ReactNode;
  children: ReactNode;
}

const COLUMN = { width: '100%', maxWidth: 640, alignSelf: 'center', paddingHorizontal: 16 } as const;

const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'));

export function Screen({ title, isTab, actions, children }: Props): ReactNode {
  return (
    <SafeAreaView style={{ flex: 1 }} edges={isTab ? ['top', 'left', 'right'] : undefined}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {title && (
          <Row style={[COLUMN, { minHeight: 64, gap: 4 }]}>
            {!isTab && (
              <View style={{ marginLeft: -12 }}>
                <IconButton label="Back" icon={ChevronLeft} onPress={goBack} />
              </View>
            )}
            <Text role="heading" variant={isTab ? 'title' : 'heading'} numberOfLines={1} style={{ flex: 1 }}>
              {title}
            </Text>
            {actions}
          </Row>
        )}
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[COLUMN, { flexGrow: 1, gap: 12, paddingBottom: 24 }]}
        >
          {children}
        </ScrollView>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}
