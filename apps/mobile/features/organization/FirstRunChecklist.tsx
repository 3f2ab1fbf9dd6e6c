import type { Checklist } from '@arrivo/api-client';
import { router, type Href } from 'expo-router';
import { View } from 'react-native';

import { ListCard } from '@/components/ui/Card';
import { IconTile, type IconName } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { getText } from '@/lib/i18n';

import { useIncompleteChecklist } from './queries';

interface Step {
  name: keyof Checklist;
  icon: IconName;
  href?: Href;
}

const STEPS: Step[] = [
  { name: 'hasSite', icon: 'location-outline', href: '/sites/new' },
  { name: 'hasInvitedMember', icon: 'person-add-outline', href: '/invite' },
  { name: 'hasScheduledMember', icon: 'calendar-outline', href: '/team?section=members&filter=needsSetup' },
  { name: 'hasEntry', icon: 'flash-outline' },
];

function StepRow({ step: { name, icon, href }, isDone }: { step: Step; isDone: boolean }) {
  const title = getText(`settings.checklist.${name}.title`);
  if (isDone) {
    return (
      <Row
        title={title}
        titleColor="secondary"
        subtitle={getText('ui.actions.done')}
        leading={<IconTile name="checkmark" tone="success" />}
      />
    );
  }
  return (
    <Row
      title={title}
      subtitle={getText(`settings.checklist.${name}.hint`)}
      leading={<IconTile name={icon} />}
      onPress={href ? () => router.navigate(href) : undefined}
    />
  );
}

/** Renders nothing for staff, while loading, and once every step is done. */
export function FirstRunChecklist() {
  const checklist = useIncompleteChecklist();
  if (!checklist) return null;
  const doneCount = STEPS.filter((step) => checklist[step.name]).length;

  return (
    <ListCard>
      <View className="gap-2.5 p-4">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text role="heading" variant="heading">
            {getText('settings.checklist.title')}
          </Text>
          <Text variant="secondary">{getText('settings.checklist.progress', { doneCount, total: STEPS.length })}</Text>
        </View>
        <ProgressBar fraction={doneCount / STEPS.length} />
      </View>
      {STEPS.map((step) => (
        <StepRow key={step.name} step={step} isDone={checklist[step.name]} />
      ))}
    </ListCard>
  );
}
