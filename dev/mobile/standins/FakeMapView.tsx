import { useState } from 'react';
import { Pressable, View, type LayoutRectangle } from 'react-native';

import { Ionicons } from '@/components/ui/Icon';
import { StreetIllustration } from '@/components/ui/StreetIllustration';
import { Text } from '@/components/ui/Text';
import type { MapPin, MapViewProps } from '@/lib/adapters';
import { measureDistanceM, offsetPoint, type Point } from '@/lib/geo';

const DEFAULT_CENTER: Point = { lat: 40.72, lng: -74.01 };

/** Returns a flat projection that fits the circles and pins into the view. */
function createProjection({ circles, pins }: MapViewProps, { width, height }: LayoutRectangle) {
  const shapes = [...circles, ...pins.map((pin) => ({ center: pin.point, radiusM: 0 }))];
  const getMidpoint = (axis: keyof Point) => {
    const values = shapes.map((shape) => shape.center[axis]);
    return values.length > 0 ? (Math.min(...values) + Math.max(...values)) / 2 : DEFAULT_CENTER[axis];
  };
  const center = { lat: getMidpoint('lat'), lng: getMidpoint('lng') };
  const extentM = Math.max(150, ...shapes.map((shape) => measureDistanceM(center, shape.center) + shape.radiusM));
  const pixelsPerMeter = (0.38 * Math.min(width, height)) / extentM;
  const oneMeter = offsetPoint(center, 1, 1);

  return {
    pixelsPerMeter,
    toPixel: (point: Point) => ({
      x: width / 2 + ((point.lng - center.lng) / (oneMeter.lng - center.lng)) * pixelsPerMeter,
      y: height / 2 - ((point.lat - center.lat) / (oneMeter.lat - center.lat)) * pixelsPerMeter,
    }),
    toPoint: (x: number, y: number) =>
      offsetPoint(center, (height / 2 - y) / pixelsPerMeter, (x - width / 2) / pixelsPerMeter),
  };
}

function PinMarker({ pin, x, y }: { pin: MapPin; x: number; y: number }) {
  if (pin.badge === undefined) {
    return (
      <Ionicons
        name="location"
        size={36}
        color={pin.color}
        style={{ position: 'absolute', left: x - 18, top: y - 34 }}
      />
    );
  }
  const style = { position: 'absolute', left: x - 16, top: y - 16, width: 32, height: 32, borderRadius: 16 } as const;
  return (
    <View style={[style, { alignItems: 'center', justifyContent: 'center', backgroundColor: pin.color }]}>
      <Text variant="label" color="card" allowFontScaling={false}>
        {pin.badge}
      </Text>
    </View>
  );
}

/** Draws the circles and pins to scale on invented streets. */
export function FakeMapView(props: MapViewProps) {
  const [layout, setLayout] = useState<LayoutRectangle>({ x: 0, y: 0, width: 360, height: 240 });
  const { pixelsPerMeter, toPixel, toPoint } = createProjection(props, layout);

  return (
    <Pressable
      role="img"
      aria-label={props.label}
      style={{ flex: 1, overflow: 'hidden' }}
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
      onPress={(event) => {
        // react-native-web passes the DOM's click event.
        const { offsetX = layout.width / 2, offsetY = layout.height / 2 } = (event?.nativeEvent ?? {}) as {
          offsetX?: number;
          offsetY?: number;
        };
        props.onPress?.(toPoint(offsetX, offsetY));
      }}
    >
      <View aria-hidden style={{ flex: 1, pointerEvents: 'none' }}>
        <StreetIllustration />
        {props.circles.map(({ id, center, radiusM, color }) => {
          const { x, y } = toPixel(center);
          const radius = radiusM * pixelsPerMeter;
          const bounds = { left: x - radius, top: y - radius, width: 2 * radius, height: 2 * radius };
          const paint = { borderRadius: radius, borderWidth: 2, borderColor: color, backgroundColor: `${color}26` };
          return <View key={id} style={{ position: 'absolute', ...bounds, ...paint }} />;
        })}
        {props.pins.map((pin) => (
          <PinMarker key={pin.id} pin={pin} {...toPixel(pin.point)} />
        ))}
      </View>
    </Pressable>
  );
}
