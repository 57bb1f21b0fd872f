import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Circle, type LatLng, Marker } from 'react-native-maps';

import { degreesAcross } from '../../lib/geo/flatMap';
import type { Point } from '../../lib/geo/point';
import { KM_PER_MILE } from '../../lib/units/convert';
import { usePalette } from '../../theme/usePalette';
import { shielded } from '../../ui/TapShield';
import { type MapProps, RADIUS_SHARE } from './mapProps';
import { PinTag } from './PinTag';

type PlacedEvent = { nativeEvent: { coordinate: LatLng } };

const CENTER = { x: 0.5, y: 0.5 };

const toLatLng = ({ lat, lon }: Point): LatLng => ({ latitude: lat, longitude: lon });

// A marker's event has no position in the window.
const withoutEvent = (onPress: () => void) => (): void => onPress();

export function MapSurface({ label, center, radiusMi, look, pins, onMove }: MapProps): ReactElement {
  const palette = usePalette();
  const { latDeg, lonDeg } = degreesAcross(center, radiusMi / RADIUS_SHARE);
  const onPlaced =
    onMove &&
    (({ nativeEvent: { coordinate } }: PlacedEvent) => onMove({ lat: coordinate.latitude, lon: coordinate.longitude }));
  return (
    <MapView
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      initialRegion={{ ...toLatLng(center), latitudeDelta: latDeg, longitudeDelta: lonDeg }}
      mapType={look === 'spot' ? 'hybrid' : 'standard'}
      // A map that is only looked at must not catch the swipe that scrolls its page.
      scrollEnabled={look === 'search' || onMove !== undefined}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onPress={onPlaced}
      testID="map.view"
    >
      {look === 'search' && (
        <Circle center={toLatLng(center)} radius={radiusMi * KM_PER_MILE * 1000} strokeColor={palette.primary} />
      )}
      {pins.map((pin) => (
        <Marker
          key={pin.id}
          coordinate={toLatLng(pin.point)}
          accessibilityLabel={pin.label}
          pinColor={palette.primary}
          onPress={pin.onPress && withoutEvent(shielded(pin.onPress))}
          draggable={onMove !== undefined}
          onDragEnd={onPlaced}
          anchor={pin.tag && CENTER}
          testID="map.pin"
        >
          {pin.tag && <PinTag {...pin.tag} />}
        </Marker>
      ))}
    </MapView>
  );
}
