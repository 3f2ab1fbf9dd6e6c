import type { AnyRequest } from '@arrivo/api-client';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ScreenList } from '@/components/ui/ScreenBody';
import { SectionHeader } from '@/components/ui/SectionHeader';

export interface RequestSection {
  id: string;
  title?: string;
  requests: AnyRequest[];
  renderCard: (request: AnyRequest) => ReactElement;
}

interface SectionItem {
  key: string;
  type: string;
  render: () => ReactElement;
}

function listSectionItems({ id, title, requests, renderCard }: RequestSection): SectionItem[] {
  const cards = requests.map((request) => ({
    key: `${id} ${request.id}`,
    type: `${id} ${request.kind}`,
    // The key resets a recycled card, so a draft comment never moves to another request.
    render: () => <View key={request.id}>{renderCard(request)}</View>,
  }));
  if (!title || cards.length === 0) return cards;
  const renderHeader = () => (
    <View className="pb-3">
      <SectionHeader title={title} />
    </View>
  );
  return [{ key: id, type: 'header', render: renderHeader }, ...cards];
}

/** Returns a screen's list for `sections`. An empty section has no header. */
export function createRequestList(sections: RequestSection[], onEndReached: () => void): ScreenList<SectionItem> {
  return {
    items: sections.flatMap(listSectionItems),
    getKey: (item) => item.key,
    getItemType: (item) => item.type,
    renderItem: (item) => item.render(),
    onEndReached,
  };
}
