import type { PayrollMemberDefect, PayrollSettingDefect } from '@arrivo/api-client';
import { router } from 'expo-router';

import { Avatar } from '@/components/ui/Avatar';
import { IconTile } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { useMe } from '@/features/session/context';
import { getText } from '@/lib/i18n';

export type ExportDefect = PayrollSettingDefect | PayrollMemberDefect;

/** A value that the export lacks. It opens the form that supplies it. */
export function ExportDefectRow({ defect }: { defect: ExportDefect }) {
  const { isAdmin } = useMe().member;

  if (typeof defect === 'string') {
    return (
      <Row
        leading={<IconTile name="options-outline" tone="warning" />}
        title={getText(`payroll.export.settingDefects.${defect}`)}
        subtitle={getText(isAdmin ? 'payroll.settings.title' : 'payroll.export.askAdmin')}
        onPress={isAdmin ? () => router.push('/payroll-settings') : undefined}
      />
    );
  }
  return (
    <Row
      leading={<Avatar name={defect.displayName} />}
      title={defect.displayName}
      subtitle={defect.codes.map((code) => getText(`payroll.export.memberDefects.${code}`)).join(' · ')}
      onPress={() => router.push(`/members/${defect.memberId}/payroll`)}
    />
  );
}
