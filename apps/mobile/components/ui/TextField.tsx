import type { Ref } from 'react';
import { useWindowDimensions, type TextInput as NativeTextInput, type TextInputProps } from 'react-native';
import { TextInput } from 'react-native-paper';

import { RADII } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/useTheme';

import { Field, type FieldProps } from './Field';

type InputProps = Pick<
  TextInputProps,
  | 'autoCapitalize'
  | 'autoComplete'
  | 'autoCorrect'
  | 'autoFocus'
  | 'editable'
  | 'keyboardType'
  | 'maxLength'
  | 'multiline'
  | 'onBlur'
  | 'onSubmitEditing'
  | 'placeholder'
  | 'returnKeyType'
  | 'textContentType'
>;

export interface TextFieldProps extends FieldProps, InputProps {
  value: string;
  onChange: (value: string) => void;
  /** A unit, such as "m". */
  suffix?: string;
  ref?: Ref<NativeTextInput>;
}

export function TextField(props: TextFieldProps) {
  const { label, isLabelHidden, isOptional, hint, error, onChange, suffix, ...inputProps } = props;
  const colors = useColors();
  const { fontScale } = useWindowDimensions();

  return (
    <Field label={label} isLabelHidden={isLabelHidden} isOptional={isOptional} hint={hint} error={error}>
      <TextInput
        {...inputProps}
        mode="outlined"
        aria-label={label}
        onChangeText={onChange}
        error={Boolean(error)}
        maxFontSizeMultiplier={2}
        activeOutlineColor={colors.accent}
        placeholderTextColor={colors.secondary}
        outlineStyle={{ borderRadius: RADII.field }}
        contentStyle={inputProps.multiline && { paddingTop: 12, paddingBottom: 12 }}
        style={[
          { backgroundColor: colors.card, fontSize: 16 },
          inputProps.multiline ? { minHeight: 88 } : { height: 28 + 20 * Math.min(fontScale, 2) },
        ]}
        right={suffix ? <TextInput.Affix text={suffix} /> : undefined}
      />
    </Field>
  );
}
