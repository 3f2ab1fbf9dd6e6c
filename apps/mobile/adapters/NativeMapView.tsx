import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Circle, Marker, type LatLng } from 'react-native-maps';

import { Text } from '@/components/ui/Text';
import type { MapPin, MapViewProps } from '@/lib/adapters';
import type { Point } from '@/lib/geo';
import { useScheme } from '@/lib/theme/useTheme';

import { findMapRegion } from './mapRegion';

/** The alpha channel of a circle's fill, appended to its `#RRGGBB` color. */
const FILL_ALPHA = '26';
const BADGE_ANCHOR = { x: 0.5, y: 0.5 };

function toLatLng({ lat, lng }: Point): LatLng {
  return { latitude: lat, longitude: lng };
}

function PinMarker({ pin: { point, color, badge, title } }: { pin: MapPin }) {
  if (badge === undefined) return <Marker coordinate={toLatLng(point)} pinColor={color} title={title} />;
  return (
    <Marker coordinate={toLatLng(point)} anchor={BADGE_ANCHOR} title={title}>
      <View className="h-8 min-w-8 items-center justify-center rounded-full px-1.5" style={{ backgroundColor: color }}>
        <Text variant="label" color="card" allowFontScaling={false}>
          {badge}
        </Text>
      </View>
    </Marker>
  );
}

/** Apple Maps on iOS and Google Maps on Android. It never shows the member's position, which would read it. */
export function NativeMapView({ label, circles, pins, isInteractive = false, onPress }: MapViewProps) {
  const mapRef = useRef<MapView>(null);
  const region = findMapRegion({ circles, pins });
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;

  // Depending on the numbers keeps the member's own panning when only a badge changes.
  useEffect(() => {
    mapRef.current?.animateToRegion({ latitude, longitude, latitudeDelta, longitudeDelta });
  }, [latitude, longitude, latitudeDelta, longitudeDelta]);

  function handlePress({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }) {
    onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <View aria-label={label} className="flex-1" pointerEvents={isInteractive || onPress ? 'auto' : 'none'}>
      <MapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        initialRegion={region}
        userInterfaceStyle={useScheme()}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onPress={handlePress}
        // Google Maps reports a tap on a labeled place only through this callback.
        onPoiClick={handlePress}
      >
        {circles.map(({ id, center, radiusM, color }) => (
          <Circle
            key={`circle-${id}`}
            center={toLatLng(center)}
            radius={radiusM}
            strokeColor={color}
            strokeWidth={2}
            fillColor={`${color}${FILL_ALPHA}`}
          />
        ))}
        {pins.map((pin) => (
          <PinMarker key={`pin-${pin.id}`} pin={pin} />
        ))}
      </MapView>
    </View>
  );
}
