import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { Touchable } from './button';
import { Row } from './card';
import { Text } from './text';
import { TOUCH_SIZE, useColors } from './theme';

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

const SHOWN_MS = 6_000;
const ABOVE_TAB_BAR = 72;

const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));
const hideToast = (): void => useToast.setState({ toast: null });

export const showToast = (message: string, action?: Toast['action']): void =>
  useToast.setState({ toast: { message, action } });

export function ToastHost(): ReactNode {
  const { toast } = useToast();
  const colors = useColors();
  const bottom = useSafeAreaInsets().bottom + ABOVE_TAB_BAR;
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  if (!toast) return null;
  const { message, action } = toast;
  return (
    <View
      style={{ position: 'absolute', left: 16, right: 16, bottom, alignItems: 'center', pointerEvents: 'box-none' }}
    >
      <Row role="alert" style={{ width: '100%', maxWidth: 608, borderRadius: 14, backgroundColor: colors.text }}>
        <Text tone="background" style={{ flex: 1, paddingHorizontal: 16, paddingVertical: 12 }}>
          {message}
        </Text>
        {action && (
          <Touchable
            style={{ minHeight: TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: 16 }}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          >
            <Text variant="strong" tone="background">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
    </View>
  );
}
