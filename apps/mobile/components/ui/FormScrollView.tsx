import { useRef } from 'react';
import { Platform, ScrollView, TextInput, View, type LayoutChangeEvent, type ScrollViewProps } from 'react-native';

/** Leaves room for the field's hint or error. */
const FIELD_MARGIN = 40;

/** A ScrollView that keeps its focused field visible when the keyboard shrinks it. Android does that by itself. */
export function FormScrollView({ children, ...props }: Omit<ScrollViewProps, 'onLayout' | 'onScroll'>) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);

  function scrollToFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (Platform.OS !== 'ios' || !contentRef.current) return;
    // measureLayout does not call back for a field outside `contentRef`.
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minOffset = Math.min(top, top + height + FIELD_MARGIN - layout.height);
      if (scrollOffsetRef.current < minOffset) scrollViewRef.current?.scrollTo({ y: minOffset });
    });
  }

  return (
    <ScrollView
      {...props}
      ref={scrollViewRef}
      onLayout={scrollToFocusedField}
      onScroll={({ nativeEvent }) => void (scrollOffsetRef.current = nativeEvent.contentOffset.y)}
      scrollEventThrottle={50}
    >
      <View ref={contentRef} collapsable={false}>
        {children}
      </View>
    </ScrollView>
  );
}
