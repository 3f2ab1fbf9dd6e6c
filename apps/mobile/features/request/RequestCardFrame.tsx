import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Row, type RowProps } from '@/components/ui/Row';

type RequestCardFrameProps = Pick<RowProps, 'title' | 'subtitle' | 'leading' | 'trailing' | 'onPress' | 'children'>;

/** A card in a list of requests: a heading row above its details. */
export function RequestCardFrame(props: RequestCardFrameProps) {
  return (
    <View className="pb-3">
      <Card isFlush>
        <View className="py-1">
          <Row {...props} hasChevron={false} />
        </View>
      </Card>
    </View>
  );
}
