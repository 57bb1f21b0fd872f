import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import MapView, { Circle, type LatLng, Marker } from 'react-native-maps';

import { degreesAcross } from '../../lib/geo/flatMap';
import type { Point } from '../../lib/geo/point';
import { KM_PER_MILE } from '../../lib/units/convert';
import { usePalette } from '../../theme/usePalette';
import { shielded } from '../../ui/TapShield';
import { declutter } from './declutter';
import { type Pin, RADIUS_SHARE, type SurfaceProps } from './mapProps';
import { PinFace } from './PinFace';

type PlacedEvent = { nativeEvent: { coordinate: LatLng } };

const CENTER = { x: 0.5, y: 0.5 };

const toLatLng = ({ lat, lon }: Point): LatLng => ({ latitude: lat, longitude: lon });

const isSystemPin = ({ tag, count }: Pin): boolean => tag === undefined && count === undefined;

// A marker's press event has no window coordinates, so the whole window is shielded.
const withoutEvent = (onPress: () => void) => (): void => onPress();

export function MapSurface(props: SurfaceProps): ReactElement {
  const { label, center, radiusMi, look, onMove } = props;
  const palette = usePalette();
  const { latDeg, lonDeg } = degreesAcross(center, radiusMi / RADIUS_SHARE);
  const [widthPx, setWidthPx] = useState(useWindowDimensions().width);
  const [shownLonDeg, setShownLonDeg] = useState(lonDeg);
  const pins = declutter(props, (widthPx / shownLonDeg) * degreesAcross(center, 1).lonDeg);
  const onPlaced =
    onMove &&
    (({ nativeEvent: { coordinate } }: PlacedEvent) => onMove({ lat: coordinate.latitude, lon: coordinate.longitude }));
  return (
    <MapView
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      initialRegion={{ ...toLatLng(center), latitudeDelta: latDeg, longitudeDelta: lonDeg }}
      mapType={look === 'spot' ? 'hybrid' : 'standard'}
      // A read-only map must not capture the swipe that scrolls its page.
      scrollEnabled={look === 'search' || onMove !== undefined}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onPress={onPlaced}
      onLayout={({ nativeEvent }) => setWidthPx(nativeEvent.layout.width)}
      onRegionChangeComplete={({ longitudeDelta }) => setShownLonDeg(longitudeDelta)}
      testID="map.view"
    >
      {look === 'search' && (
        <Circle center={toLatLng(center)} radius={radiusMi * KM_PER_MILE * 1000} strokeColor={palette.primary} />
      )}
      {pins.map((pin) => (
        <Marker
          // A marker is not reliably redrawn when its face changes.
          key={`${pin.id} ${pin.count ?? isSystemPin(pin)}`}
          coordinate={toLatLng(pin.point)}
          accessibilityLabel={pin.label}
          pinColor={palette.primary}
          onPress={pin.onPress && withoutEvent(shielded(pin.onPress))}
          draggable={onMove !== undefined}
          onDragEnd={onPlaced}
          anchor={isSystemPin(pin) ? undefined : CENTER}
          testID="map.pin"
        >
          {!isSystemPin(pin) && <PinFace pin={pin} />}
        </Marker>
      ))}
    </MapView>
  );
}
