import { router } from 'expo-router';
import { Pressable } from 'react-native';

import { EqualColumns } from '@/components/ui/EqualColumns';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { getText } from '@/lib/i18n';
import { useIsLargeText } from '@/lib/theme/useTheme';

const FORMS = [
  { href: '/time-off', icon: 'sunny-outline', labelKey: 'requests.new.timeOff' },
  { href: '/correction', icon: 'create-outline', labelKey: 'requests.new.missingShift' },
  { href: '/site-request', icon: 'location-outline', labelKey: 'requests.new.site' },
] as const;

/** Header tiles that open the form of each kind of request. */
export function NewRequestButtons() {
  const layoutClasses = useIsLargeText() ? 'flex-row px-3' : 'grow px-1';
  return (
    <EqualColumns>
      {FORMS.map(({ href, icon, labelKey }) => (
        <Pressable
          key={href}
          role="button"
          onPress={() => router.push(href)}
          className={`items-center gap-1.5 rounded-button bg-headerShade py-3 active:opacity-70 ${layoutClasses}`}
        >
          <Icon name={icon} size={24} />
          <Text variant="secondary" weight="semibold" className="shrink text-center">
            {getText(labelKey)}
          </Text>
        </Pressable>
      ))}
    </EqualColumns>
  );
}
