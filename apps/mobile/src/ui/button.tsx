import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, type PressableProps, StyleSheet, type ViewStyle } from 'react-native';
import { Text } from './text';
import { FIXED, TOUCH_SIZE, useColors } from './theme';

/** Anything that can be tapped. It dims while pressed or disabled. */
export function Touchable({ style, ...props }: Omit<PressableProps, 'style'> & { style?: ViewStyle }): ReactNode {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [style, (pressed || props.disabled) && { opacity: 0.55 }]}
    />
  );
}

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'quiet' | 'danger';
  icon?: LucideIcon;
  isBusy?: boolean;
  disabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'secondary',
  icon: Icon,
  isBusy,
  disabled,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const [backgroundColor, color] = {
    primary: [FIXED.brass, FIXED.onBrass],
    secondary: [colors.raised, colors.text],
    quiet: ['transparent', colors.accent],
    danger: [colors.raised, colors.bad],
  }[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={{ ...styles.button, backgroundColor }}
    >
      {isBusy ? <ActivityIndicator aria-hidden color={color} /> : Icon && <Icon size={18} color={color} />}
      <Text variant="strong" style={{ color, flexShrink: 1 }}>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  label,
  icon: Icon,
  onPress,
}: Required<Pick<ButtonProps, 'label' | 'icon' | 'onPress'>>): ReactNode {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.icon}>
      <Icon size={22} color={useColors().text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    paddingHorizontal: 16,
    borderRadius: 14,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  icon: { width: TOUCH_SIZE, height: TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
