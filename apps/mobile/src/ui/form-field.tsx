import type { ReactNode } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { TextInput, type TextInputProps, View } from 'react-native';
import { FONT } from './fonts';
import { Text } from './text';
import { useColors } from './theme';

interface Props<Values extends FieldValues> extends TextInputProps {
  control: Control<Values>;
  name: Path<Values>;
  label: string;
}

export function FormField<Values extends FieldValues>({ control, name, label, ...input }: Props<Values>): ReactNode {
  const colors = useColors();
  const { field, fieldState } = useController({ control, name });
  return (
    <View style={{ gap: 6 }}>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <TextInput
        ref={field.ref}
        aria-label={label}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        placeholderTextColor={colors.muted}
        {...input}
        style={{
          minHeight: 48,
          paddingHorizontal: 16,
          borderRadius: 14,
          borderWidth: 1,
          borderColor: fieldState.error ? colors.bad : colors.line,
          backgroundColor: colors.surface,
          color: colors.text,
          fontFamily: FONT.regular,
          fontSize: 16,
        }}
      />
      <FormError message={fieldState.error?.message} />
    </View>
  );
}

export function FormError({ message }: { message: string | undefined }): ReactNode {
  if (!message) return null;
  return (
    <Text role="alert" variant="caption" tone="bad">
      {message}
    </Text>
  );
}
