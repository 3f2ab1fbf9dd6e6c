import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { getText } from '@/lib/i18n';
import { useColors } from '@/lib/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  /** For a field whose purpose is plain from its surroundings. Screen readers still get the label. */
  isLabelHidden?: boolean;
  isOptional?: boolean;
  hint?: string;
  error?: string;
}

export function FieldError({ message }: { message?: string }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" className="flex-row gap-1.5">
      <Icon name="alert-circle" size={17} color="danger" />
      <Text variant="secondary" weight="medium" color="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}

/** A label above a control, with its error or hint below. */
export function Field({
  label,
  isLabelHidden,
  isOptional,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <View className="gap-1.5">
      {!isLabelHidden && (
        <Text weight="semibold">
          {label}
          {isOptional && <Text variant="secondary"> · {getText('ui.optional')}</Text>}
        </Text>
      )}
      {children}
      <FieldError message={error} />
      {hint && !error ? <Text variant="secondary">{hint}</Text> : null}
    </View>
  );
}

interface PickerFieldProps extends FieldProps {
  valueText?: string;
  icon: IconName;
  onPress: () => void;
}

/** A field that shows its value and opens a picker. */
export function PickerField({ valueText, icon, onPress, ...fieldProps }: PickerFieldProps) {
  const colors = useColors();
  const text = valueText ?? getText('ui.choose');
  return (
    <Field {...fieldProps}>
      <Pressable
        role="button"
        aria-label={`${fieldProps.label}: ${text}`}
        onPress={onPress}
        className="min-h-12 flex-row items-center gap-2 rounded-field border bg-card px-3.5 py-2 active:opacity-70"
        style={{ borderColor: fieldProps.error ? colors.danger : colors.outline }}
      >
        <Text color={valueText ? 'text' : 'secondary'} className="flex-1" style={{ fontSize: 16 }}>
          {text}
        </Text>
        <Icon name={icon} size={18} />
      </Pressable>
    </Field>
  );
}
