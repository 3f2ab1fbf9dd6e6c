import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormFields';
import { useAdapters } from '@/lib/adapters/context';
import { getText } from '@/lib/i18n';

import { OverlapNotice } from './OverlapNotice';
import { RadiusField } from './RadiusField';
import { MAX_ADDRESS_LENGTH, MAX_NAME_LENGTH, type SiteFormProps } from './siteSchema';
import { useCurrentPoint } from './useCurrentPoint';
import { useGeofenceDraft } from './useGeofenceDraft';

/** The fields below SiteMapField. Without a map they locate the site on their own. */
export function SiteFormFields({ form, siteId }: SiteFormProps) {
  const { MapView } = useAdapters();
  const { overlappingSites, setCenter } = useGeofenceDraft({ form, siteId });
  const moveToCurrentPoint = useCurrentPoint(setCenter);

  const coordinatesField = (
    <FormTextField
      control={form.control}
      name="coordinates"
      label={getText('siteForm.coordinates.label')}
      hint={getText(MapView ? 'siteForm.coordinates.hintWithMap' : 'siteForm.coordinates.hint')}
      placeholder="40.7128, -74.0060"
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
      maxLength={60}
    />
  );

  return (
    <>
      {!MapView && (
        <>
          <Button
            label={getText('siteForm.useMyLocation')}
            icon="locate"
            variant="secondary"
            onPress={moveToCurrentPoint}
          />
          {coordinatesField}
        </>
      )}
      <OverlapNotice sites={overlappingSites} />
      <RadiusField form={form} />
      <FormTextField
        control={form.control}
        name="name"
        label={getText('siteForm.name')}
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
      />
      <FormTextField
        control={form.control}
        name="addressText"
        label={getText('siteForm.address')}
        isOptional
        autoCapitalize="words"
        textContentType="fullStreetAddress"
        maxLength={MAX_ADDRESS_LENGTH}
      />
      {MapView && coordinatesField}
    </>
  );
}
