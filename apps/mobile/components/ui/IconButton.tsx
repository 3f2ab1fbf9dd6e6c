import { use } from 'react';
import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { RADII } from '@/lib/theme/tokens';
import { IsOnHeaderContext, useColors } from '@/lib/theme/useTheme';

import { CountBadge } from './Badge';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { usePressAction } from './usePressAction';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  isOutlined?: boolean;
  isDisabled?: boolean;
  /** Shown in the corner when above 0. Include it in `label` too. */
  count?: number;
}

export function IconButton({ icon, label, onPress, isOutlined, isDisabled, count = 0 }: IconButtonProps) {
  const colors = useColors();
  const isOnHeader = use(IsOnHeaderContext);
  const { isRunning, handlePress } = usePressAction(onPress);
  const iconColor = isOnHeader ? 'onHeader' : 'text';

  return (
    <View>
      <TouchableRipple
        borderless
        role="button"
        aria-label={label}
        disabled={isDisabled}
        onPress={handlePress}
        style={[
          { width: 44, height: 44, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.field },
          isOnHeader && { backgroundColor: colors.headerShade },
          isOutlined && { backgroundColor: colors.card, borderColor: colors.border, borderWidth: 1 },
          isDisabled && { opacity: 0.4 },
        ]}
      >
        <View>{isRunning ? <Spinner color={iconColor} /> : <Icon name={icon} size={22} color={iconColor} />}</View>
      </TouchableRipple>
      <View className="pointer-events-none absolute -right-1 -top-1">
        <CountBadge count={count} />
      </View>
    </View>
  );
}
