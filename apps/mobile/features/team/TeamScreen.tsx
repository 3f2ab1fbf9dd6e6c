import { router, useLocalSearchParams } from 'expo-router';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { PayrollTab } from '@/features/payroll/PayrollTab';
import { getText } from '@/lib/i18n';

import { MembersTab } from './MembersTab';
import { SitesTab } from './SitesTab';

const SECTIONS = ['members', 'payroll', 'sites'] as const;
const TABS_BY_SECTION = { members: MembersTab, payroll: PayrollTab, sites: SitesTab };

export function TeamScreen() {
  const parameters = useLocalSearchParams<{ section?: string }>();
  const section = SECTIONS.find((name) => name === parameters.section) ?? 'members';
  const Tab = TABS_BY_SECTION[section];

  return (
    <Tab
      sectionControl={
        <SegmentedControl
          options={SECTIONS.map((value) => ({ value, label: getText(`members.sections.${value}`) }))}
          value={section}
          onChange={(value) => router.setParams({ section: value })}
        />
      }
    />
  );
}
