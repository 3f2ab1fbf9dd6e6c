import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { getErrorMessage, isApiError, isConnectionError } from '@/lib/api/errorMessage';
import { getText } from '@/lib/i18n';
import { getToneColors, useColors, type Tone } from '@/lib/theme/useTheme';

import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { LOGO_RING_PATH } from './Logo';
import { Text } from './Text';

/** The logo's ring around an icon. */
function RingIllustration({ icon, tone }: { icon: IconName; tone: Tone }) {
  const colors = useColors();
  const { text, fill } = getToneColors(tone);
  const lineColor = tone === 'accent' ? 'accent' : text;
  return (
    <View aria-hidden className="h-28 w-28 items-center justify-center">
      <Svg width={112} height={112} viewBox="0 0 64 64" style={{ position: 'absolute' }}>
        <Circle cx={32} cy={32} r={19} fill={colors[fill]} />
        <Path d={LOGO_RING_PATH} fill="none" stroke={colors.border} strokeWidth={3.5} strokeLinecap="round" />
        <Circle cx={49.5} cy={14.5} r={3.6} fill={colors[lineColor]} />
      </Svg>
      <View>
        <Icon name={icon} size={32} color={lineColor} />
      </View>
    </View>
  );
}

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message: string;
  tone?: Tone;
  action?: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>;
}

export function EmptyState({ icon, title, message, tone = 'accent', action }: EmptyStateProps) {
  return (
    <View className="items-center gap-1.5 px-4 py-8">
      <RingIllustration icon={icon} tone={tone} />
      <Text role="heading" variant="heading" className="pt-1 text-center">
        {title}
      </Text>
      <Text color="secondary" className="max-w-80 text-center">
        {message}
      </Text>
      {action && <Button {...action} variant="secondary" isCompact className="max-w-full pt-3" />}
    </View>
  );
}

/** Tells being offline from a server fault. */
export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const isOffline = isConnectionError(error);
  const isGone = isApiError(error) && error.code === 'not_found';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'warning' : 'danger'}
      title={getText(isOffline ? 'ui.errorState.offline' : 'ui.errorState.failed')}
      message={getErrorMessage(error)}
      action={isGone ? undefined : { label: getText('ui.actions.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
