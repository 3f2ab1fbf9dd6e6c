import { use } from 'react';
import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { RADII } from '@/lib/theme/tokens';
import { IsOnHeaderContext, useColors, type ColorName } from '@/lib/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { usePressAction } from './usePressAction';

export type ButtonVariant = 'primary' | 'secondary' | 'outline' | 'text' | 'quiet' | 'danger';

interface ButtonColors {
  label: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

const SURFACE_COLORS: Record<ButtonVariant, ButtonColors> = {
  primary: { label: 'onAccent', fill: 'accent' },
  secondary: { label: 'onAccentFill', fill: 'accentFill' },
  outline: { label: 'text', fill: 'card', border: 'border' },
  text: { label: 'accent' },
  quiet: { label: 'secondary' },
  danger: { label: 'danger', fill: 'dangerFill' },
};

function selectColors(variant: ButtonVariant, isOnHeader: boolean, isDisabled: boolean): ButtonColors {
  if (isOnHeader && variant === 'primary' && !isDisabled) return { label: 'header', fill: 'onHeader' };
  if (isOnHeader) return { label: 'onHeader', fill: 'headerShade' };
  if (isDisabled) return { label: 'secondary', fill: SURFACE_COLORS[variant].fill && 'border' };
  return SURFACE_COLORS[variant];
}

export interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button shows a spinner and ignores taps. */
  onPress: () => unknown;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  /** Say why nearby, for example in the screen's `footerNote`. */
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Replaces `label` for a screen reader when several buttons share it. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({ label, variant = 'primary', icon, isCompact, isDisabled = false, ...props }: ButtonProps) {
  const colors = useColors();
  const { isRunning, handlePress } = usePressAction(props.onPress);
  const { label: labelColor, fill, border } = selectColors(variant, use(IsOnHeaderContext), isDisabled);
  const isBusy = isRunning || props.isLoading === true;

  // Paper's Button truncates its label to one line, which would clip large text.
  return (
    <View className={props.className}>
      <TouchableRipple
        borderless
        role="button"
        aria-label={props.accessibilityLabel ?? label}
        aria-busy={isBusy}
        disabled={isDisabled || props.isLoading}
        onPress={handlePress}
        style={{
          flexGrow: 1,
          justifyContent: 'center',
          minHeight: isCompact ? 44 : 52,
          borderRadius: isCompact ? RADII.field : RADII.button,
          backgroundColor: fill && colors[fill],
          borderColor: border && colors[border],
          borderWidth: border ? 1 : 0,
        }}
      >
        <View className="flex-row items-center justify-center gap-2 px-3.5 py-2">
          {isBusy ? <Spinner color={labelColor} /> : icon && <Icon name={icon} color={labelColor} />}
          <Text weight="bold" color={labelColor} className="shrink text-center" style={!isCompact && { fontSize: 16 }}>
            {label}
          </Text>
        </View>
      </TouchableRipple>
    </View>
  );
}
