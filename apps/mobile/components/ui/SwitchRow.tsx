import type { ReactNode } from 'react';
import { Switch } from 'react-native-paper';

import { useColors } from '@/lib/theme/useTheme';

import { Row } from './Row';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: SwitchRowProps) {
  const colors = useColors();
  return (
    <Row
      {...rowProps}
      trailing={
        <Switch
          accessible
          accessibilityLabel={rowProps.title}
          color={colors.accent}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          hitSlop={12}
        />
      }
    />
  );
}
