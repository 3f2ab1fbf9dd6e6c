import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { Field } from '@/components/ui/Field';
import { FormError, FormSelectField, FormTextField } from '@/components/ui/FormFields';
import { showSnackbar } from '@/components/ui/snackbar';
import { Text } from '@/components/ui/Text';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { useMe } from '@/features/session/context';
import { SiteCheckboxes } from '@/features/site/SiteCheckboxes';
import type { ErrorTexts } from '@/lib/api/errorMessage';
import { showSubmitError } from '@/lib/form/showSubmitError';
import { getLanguage, getText } from '@/lib/i18n';

import { ACCESS_ERROR_TEXTS } from './access';
import { useInviteMember } from './queries';

const ROLES = ['staff', 'manager'] as const;
const LANGUAGES = ['en', 'es'] as const;

const ERROR_TEXTS: ErrorTexts = {
  ...ACCESS_ERROR_TEXTS,
  invalid_email: 'members.errors.invalidEmail',
  already_member: 'members.errors.alreadyMember',
};

const inviteSchema = z.object({
  email: z
    .string()
    .trim()
    .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, { error: () => getText('members.errors.invalidEmail') }),
  displayName: z.string().trim(),
  role: z.enum(ROLES),
  language: z.enum(LANGUAGES),
  siteIds: z.array(z.string()),
});

export function InviteScreen() {
  const { isAdmin } = useMe().member;
  const inviteMember = useInviteMember();
  const form = useForm({
    resolver: zodResolver(inviteSchema),
    defaultValues: { email: '', displayName: '', role: 'staff', language: getLanguage(), siteIds: [] },
  });
  const { control } = form;
  const leaveScreen = useDiscardGuard(form.formState.isDirty);

  const sendInvitation = form.handleSubmit(async ({ siteIds, ...values }) => {
    try {
      // Without siteIds, a returning member keeps their sites.
      const invitation = await inviteMember.mutateAsync({ ...values, ...(siteIds.length > 0 && { siteIds }) });
      showSnackbar(getText('members.invite.sent', { email: invitation.email }));
      leaveScreen(() => router.replace(`/members/${invitation.memberId}`));
    } catch (error) {
      showSubmitError(form, error, ERROR_TEXTS);
    }
  });

  return (
    <DetailScreen
      accent="manager"
      title={getText('members.invite.title')}
      footer={
        <>
          <FormError control={control} />
          <Button icon="paper-plane-outline" label={getText('members.invite.submit')} onPress={sendInvitation} />
        </>
      }
    >
      <Text color="secondary">{getText('members.invite.intro')}</Text>
      <Button
        variant="secondary"
        isCompact
        icon="cloud-upload-outline"
        label={getText('members.list.import')}
        onPress={() => router.replace('/import?kind=members')}
      />
      <FormTextField
        control={control}
        name="email"
        label={getText('members.invite.email')}
        keyboardType="email-address"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        maxLength={320}
      />
      <FormTextField
        control={control}
        name="displayName"
        label={getText('members.invite.name')}
        isOptional
        autoCapitalize="words"
        autoComplete="off"
        maxLength={100}
      />
      {isAdmin && (
        <FormSelectField
          control={control}
          name="role"
          label={getText('members.access.title')}
          options={ROLES.map((value) => ({
            value,
            label: getText(`members.access.${value}.label`),
            description: getText(`members.access.${value}.description`),
          }))}
        />
      )}
      <FormSelectField
        control={control}
        name="language"
        label={getText('members.invite.language')}
        options={LANGUAGES.map((value) => ({ value, label: getText(`members.invite.languages.${value}`) }))}
      />
      <Field label={getText('members.sites.title')} isOptional>
        <Controller
          control={control}
          name="siteIds"
          render={({ field }) => <SiteCheckboxes value={field.value} onChange={field.onChange} />}
        />
      </Field>
    </DetailScreen>
  );
}
