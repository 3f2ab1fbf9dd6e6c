import { useController } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';

import { FieldError } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Slider } from '@/components/ui/Slider';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { getText } from '@/lib/i18n';

import {
  clampRadiusM,
  DEFAULT_RADIUS_M,
  MAX_RADIUS_M,
  MIN_RADIUS_M,
  MIN_RELIABLE_RADIUS_M,
  type SiteForm,
} from './siteSchema';

const SLIDER_STEP_M = 10;

/** The radius, as a slider and as a typed number. */
export function RadiusField({ form }: { form: SiteForm }) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'radiusM' });
  const { fontScale } = useWindowDimensions();
  const label = getText('siteForm.radius.label');
  const typedRadiusM = Number(value);

  return (
    <View className="gap-1">
      <View className="flex-row items-center justify-between gap-3">
        <Text weight="semibold">{label}</Text>
        <View style={{ width: 56 + 44 * fontScale }}>
          <TextField
            label={label}
            ref={ref}
            isLabelHidden
            value={value}
            onChange={onChange}
            keyboardType="number-pad"
            maxLength={4}
            suffix="m"
          />
        </View>
      </View>
      <Slider
        label={getText('siteForm.radius.sliderLabel')}
        value={clampRadiusM(value)}
        min={MIN_RADIUS_M}
        max={MAX_RADIUS_M}
        step={SLIDER_STEP_M}
        onChange={(radiusM) => onChange(String(radiusM))}
      />
      <View className="flex-row gap-3">
        <Text variant="secondary">{MIN_RADIUS_M} m</Text>
        <Text variant="secondary" className="flex-1 text-center">
          {getText('siteForm.radius.hint', { radiusM: DEFAULT_RADIUS_M })}
        </Text>
        <Text variant="secondary">{MAX_RADIUS_M} m</Text>
      </View>
      <FieldError message={fieldState.error?.message} />
      {typedRadiusM >= MIN_RADIUS_M && typedRadiusM < MIN_RELIABLE_RADIUS_M && (
        <Notice tone="warning" message={getText('siteForm.radius.warning', { radiusM: MIN_RELIABLE_RADIUS_M })} />
      )}
    </View>
  );
}
