import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { Pressable, View } from 'react-native';

import { CountBadge } from '@/components/ui/Badge';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { usePendingApprovalCount } from '@/features/approval/usePendingApprovalCount';
import { useShift } from '@/features/clock/hooks';
import { SHIFT_ACCENTS, SHIFT_REFRESH_INTERVAL_MS } from '@/features/today/shiftDisplay';
import { getText, type TextKey } from '@/lib/i18n';
import type { AccentName } from '@/lib/theme/tokens';
import { AccentContext } from '@/lib/theme/useTheme';
import { useNow } from '@/lib/time/useNow';

interface TabDefinition {
  labelKey: TextKey;
  icon: IconName;
  selectedIcon: IconName;
  accent: AccentName;
}

const TABS: Record<string, TabDefinition> = {
  index: { labelKey: 'ui.tabs.today', icon: 'time-outline', selectedIcon: 'time', accent: 'brand' },
  hours: { labelKey: 'ui.tabs.hours', icon: 'bar-chart-outline', selectedIcon: 'bar-chart', accent: 'hours' },
  requests: { labelKey: 'ui.tabs.requests', icon: 'paper-plane-outline', selectedIcon: 'paper-plane', accent: 'brand' },
  onsite: { labelKey: 'ui.tabs.onsite', icon: 'location-outline', selectedIcon: 'location', accent: 'manager' },
  approvals: {
    labelKey: 'ui.tabs.approvals',
    icon: 'checkmark-circle-outline',
    selectedIcon: 'checkmark-circle',
    accent: 'manager',
  },
  team: { labelKey: 'ui.tabs.team', icon: 'people-outline', selectedIcon: 'people', accent: 'manager' },
  me: { labelKey: 'ui.tabs.me', icon: 'person-outline', selectedIcon: 'person', accent: 'brand' },
};

interface TabButtonProps {
  tab: TabDefinition;
  count: number;
  isSelected: boolean;
  isCrowded: boolean;
  onPress: () => void;
}

function TabButton({ tab, count, isSelected, isCrowded, onPress }: TabButtonProps) {
  const label = getText(tab.labelKey);
  const color = isSelected ? 'accent' : 'secondary';
  // Seven labels fit at 360 points only when each tab takes the width that its label needs.
  const widthClasses = isCrowded ? 'min-w-11 grow px-0.5' : 'flex-1';

  return (
    <AccentContext value={tab.accent}>
      <Pressable
        role="tab"
        aria-label={count > 0 ? `${label}, ${count}` : label}
        aria-selected={isSelected}
        onPress={onPress}
        className={`h-14 items-center justify-center gap-0.5 active:opacity-60 ${widthClasses}`}
      >
        <View>
          <Icon name={isSelected ? tab.selectedIcon : tab.icon} size={24} color={color} />
          <View className="absolute -top-1 left-3.5">
            <CountBadge count={count} />
          </View>
        </View>
        <Text variant="label" color={color} allowFontScaling={false} style={{ fontSize: 11 }}>
          {label}
        </Text>
      </Pressable>
    </AccentContext>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const pendingApprovalCount = usePendingApprovalCount();
  const { status } = useShift(useNow(SHIFT_REFRESH_INTERVAL_MS));

  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-card px-1"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map(({ key, name, params }, index) => {
        const tab = TABS[name];
        return (
          tab && (
            <TabButton
              key={key}
              tab={name === 'index' ? { ...tab, accent: SHIFT_ACCENTS[status] } : tab}
              count={name === 'approvals' ? pendingApprovalCount : 0}
              isSelected={index === state.index}
              isCrowded={state.routes.length > 5}
              onPress={() => navigation.navigate(name, params)}
            />
          )
        );
      })}
    </View>
  );
}
