import { ListCard } from '@/components/ui/Card';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { IconTile } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useClockPreferences, useClockService, useShift } from '@/features/clock/hooks';
import { runClockAction } from '@/features/clock/runClockAction';
import { getText } from '@/lib/i18n';
import { useNow } from '@/lib/time/useNow';

import { AutomationStatusCard } from './AutomationStatusCard';
import type { Condition } from './conditions';
import { FixButton } from './FixButton';
import { StayReadyRow } from './StayReadyRow';
import { useConditions } from './useConditions';

function ConditionRow({ condition }: { condition: Condition }) {
  const { name, isMet } = condition;
  return (
    <Row
      title={getText(`automation.conditions.${name}.title`)}
      subtitle={getText(`automation.conditions.${name}.${isMet ? 'met' : 'unmet'}`)}
      leading={isMet ? <IconTile name="checkmark" tone="success" /> : <IconTile name="alert" tone="warning" />}
    >
      {!isMet && <FixButton condition={condition} />}
    </Row>
  );
}

function ConditionSection({ title, conditions }: { title: string; conditions: Condition[] }) {
  if (conditions.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <ListCard>
        {conditions.map((condition) => (
          <ConditionRow key={condition.name} condition={condition} />
        ))}
      </ListCard>
    </>
  );
}

export function AutomaticClockingScreen() {
  const clock = useClockService();
  const conditions = useConditions() ?? [];
  const { areRemindersEnabled } = useClockPreferences();
  const { status } = useShift(useNow());

  return (
    <DetailScreen title={getText('automation.title')} onRefresh={() => clock.refreshPermissions().then(clock.syncNow)}>
      <AutomationStatusCard isSummary isClockedIn={status !== 'off'} />
      <ConditionSection
        title={getText('automation.sections.unmet')}
        conditions={conditions.filter(({ isMet }) => !isMet)}
      />
      <SectionHeader title={getText('automation.sections.options')} />
      <ListCard>
        <StayReadyRow />
        <SwitchRow
          title={getText('automation.reminders.title')}
          subtitle={getText('automation.reminders.subtitle')}
          leading={<IconTile name="alarm-outline" />}
          value={areRemindersEnabled}
          onChange={(isOn) => void runClockAction(() => clock.setRemindersEnabled(isOn))}
        />
      </ListCard>
      <ConditionSection
        title={getText('automation.sections.met')}
        conditions={conditions.filter(({ isMet }) => isMet)}
      />
      <Text variant="secondary" className="px-1">
        {getText('automation.delayNote')}
      </Text>
    </DetailScreen>
  );
}
