import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getToneColors, useColors, type Tone } from '@/lib/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  accent: 'information-circle',
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** Buttons below the message. */
  children?: ReactNode;
}

/** A tinted message in a screen or form. */
export function Notice({ message, title, tone = 'info', icon, children }: NoticeProps) {
  const colors = useColors();
  const { text, fill } = getToneColors(tone);
  useAnnouncement(tone === 'danger' ? message : undefined);

  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      className="gap-2.5 rounded-button p-3"
      style={{ backgroundColor: colors[fill] }}
    >
      <View className="flex-row gap-2.5">
        <Icon name={icon ?? DEFAULT_ICONS[tone]} size={18} color={text} />
        <View className="flex-1 gap-0.5">
          {title ? (
            <Text variant="secondary" weight="bold" color={text}>
              {title}
            </Text>
          ) : null}
          <Text variant="secondary" weight="medium" color={text}>
            {message}
          </Text>
        </View>
      </View>
      {children}
    </View>
  );
}
