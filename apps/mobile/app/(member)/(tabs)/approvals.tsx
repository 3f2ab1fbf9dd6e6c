import { TabScreen } from '@/components/ui/TabScreen';
import { getText } from '@/lib/i18n';

export default function Screen() {
  return <TabScreen title={getText('ui.tabs.approvals')} />;
}
