import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { FieldError } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { getText } from '@/lib/i18n';
import { useColors } from '@/lib/theme/useTheme';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  value: string;
  onChange: (code: string) => void;
  error?: string;
}

/** One box per digit, drawn over a single text input, so that paste, autofill and screen readers see one field. */
export function CodeInput({ value, onChange, error }: CodeInputProps) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : undefined;

  function getBorderStyle(index: number) {
    const isActive = index === activeIndex;
    const validColor = isActive ? colors.accent : colors.outline;
    return { borderWidth: isActive ? 2 : 1, borderColor: error ? colors.danger : validColor };
  }

  return (
    <View className="gap-2">
      <View className="overflow-hidden">
        <TextInput
          aria-label={getText('auth.code.label')}
          value={value}
          // maxLength would cut a pasted "481 726" before its space is removed.
          onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          caretHidden
          autoComplete="one-time-code"
          keyboardType="number-pad"
          style={[StyleSheet.absoluteFill, { color: colors.text }]}
        />
        <View aria-hidden className="pointer-events-none flex-row gap-2 bg-background">
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              className="min-h-[60px] flex-1 items-center justify-center rounded-field bg-card"
              style={getBorderStyle(index)}
            >
              <Text variant="title" weight="bold" maxFontSizeMultiplier={1.5}>
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
      </View>
      <FieldError message={error} />
    </View>
  );
}
