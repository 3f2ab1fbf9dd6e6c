import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

const CARD_CLASSES = 'overflow-hidden rounded-card border border-border bg-card';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card a button, so it must not hold another one. */
  onPress?: () => void;
  /** Lets the content, such as a map, reach the edges. */
  isFlush?: boolean;
}

export function Card({ children, onPress, isFlush }: CardProps) {
  const className = isFlush ? CARD_CLASSES : `${CARD_CLASSES} gap-3 p-4`;
  if (!onPress) return <View className={className}>{children}</View>;
  return (
    <Pressable role="button" onPress={onPress} className={`${className} active:opacity-70`}>
      {children}
    </Pressable>
  );
}

export function Divider() {
  return <View className="mx-4 h-px bg-border" />;
}

/** A card of rows with dividers between them. */
export function ListCard({ children }: { children: ReactNode }) {
  return (
    <View className={CARD_CLASSES}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

/** One row's share of a ListCard, for a virtualized list that mounts rows separately. */
export function ListCardSegment(props: { isFirst: boolean; isLast: boolean; children: ReactNode }) {
  const topClasses = props.isFirst ? 'rounded-t-card border-t' : '';
  const bottomClasses = props.isLast ? 'mb-3 rounded-b-card border-b' : '';
  return (
    <View className={`overflow-hidden border-x border-border bg-card ${topClasses} ${bottomClasses}`}>
      {!props.isFirst && <Divider />}
      {props.children}
    </View>
  );
}
