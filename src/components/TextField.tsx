import { type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { colors } from '@/helpers/theme';

import { InlineMessage, type InlineMessageProps } from './InlineMessage';
import { LIMITED_SCALE, Text } from './Text';

const VARIANT_CLASSES = {
  text: 'font-regular text-[17px]',
  code: 'font-semibold text-[22px] tracking-[2px]',
};

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Shown opposite the label, such as a character count or a unit. */
  annotation?: string;
  error?: InlineMessageProps;
  variant?: keyof typeof VARIANT_CLASSES;
  ref?: Ref<TextInput>;
}

/** Converts a react-hook-form field error to the `error` prop. */
export const getFieldError = (
  error: { message?: string } | undefined,
): InlineMessageProps | undefined =>
  error?.message === undefined ? undefined : { title: error.message };

export const TextField = ({
  label,
  annotation,
  error,
  variant = 'text',
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) => {
  const [isFocused, setIsFocused] = useState(false);
  const borderClassName = isFocused ? 'border-accent' : 'border-inactive';
  return (
    <View className="gap-2.5">
      <View className="flex-row justify-between gap-3 px-1">
        <Text
          variant="small"
          weight="semibold"
          color="muted"
          className="shrink"
        >
          {label}
        </Text>
        {annotation !== undefined && (
          <Text variant="small" weight="semibold" color="muted" tabular>
            {annotation}
          </Text>
        )}
      </View>
      <TextInput
        aria-label={label}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={LIMITED_SCALE}
        placeholderTextColor={colors.placeholder}
        selectionColor={colors.accent}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        className={`web:outline-none min-h-14 rounded-button border bg-surface px-4 text-foreground ${VARIANT_CLASSES[variant]} ${error ? 'border-danger' : borderClassName}`}
        {...props}
      />
      {error && <InlineMessage {...error} />}
    </View>
  );
};
