import type { Site } from '@arrivo/api-client';
import { View } from 'react-native';

import { ListCardSegment } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';

import { AbsentMemberRow } from './AbsentMemberRow';
import type { OnSiteItem } from './listItems';
import { MemberCountBadge } from './MemberCountBadge';
import { PresentMemberRow } from './PresentMemberRow';

export function OnSiteListItem({ item, onSelectSite }: { item: OnSiteItem; onSelectSite: (site: Site) => void }) {
  switch (item.type) {
    case 'site':
      return (
        <ListCardSegment isFirst isLast={false}>
          <View className="flex-row items-center gap-3 px-4 py-3">
            <Text role="heading" variant="heading" className="flex-1">
              {item.name}
            </Text>
            <MemberCountBadge count={item.memberCount} />
          </View>
        </ListCardSegment>
      );
    case 'present':
      return (
        <ListCardSegment isFirst={false} isLast={item.isLast}>
          <PresentMemberRow member={item.member} />
        </ListCardSegment>
      );
    case 'siteSummary':
      return (
        <ListCardSegment isFirst={item.isFirst} isLast={item.isLast}>
          <Row
            title={item.site.name}
            subtitle={item.site.addressText}
            trailing={<MemberCountBadge count={item.memberCount} />}
            hasChevron={false}
            onPress={() => onSelectSite(item.site)}
          />
        </ListCardSegment>
      );
    case 'section':
      return (
        <View className="pb-3">
          <SectionHeader title={item.title} />
        </View>
      );
    case 'absent':
      return (
        <ListCardSegment isFirst={item.isFirst} isLast={item.isLast}>
          <AbsentMemberRow member={item.member} siteName={item.siteName} />
        </ListCardSegment>
      );
  }
}
