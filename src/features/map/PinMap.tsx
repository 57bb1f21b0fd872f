import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { writeCoordinates } from '../../lib/geo/coordinateText';
import { canShowMaps } from '../../services/maps';
import { RADIUS } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { IconLine } from '../../ui/IconLine';
import type { MapProps, Pin } from './mapProps';
import { MapSurface } from './MapSurface';

const SPOT_RADIUS_MI = 0.15;

/** Draws nothing where the phone has no maps. */
export function PinMap(props: MapProps): ReactElement | null {
  const palette = usePalette();
  if (!canShowMaps()) return null;
  return (
    <View
      style={[styles.frame, styles[props.look], { backgroundColor: palette.neutral.tint, borderColor: palette.border }]}
    >
      <MapSurface {...props} />
    </View>
  );
}

type SpotProps = Pick<Pin, 'point' | 'label' | 'icon'> & Partial<Pick<MapProps, 'center' | 'onMove'>>;

/** A close satellite view of one pin, or its coordinates where there are no maps. It follows the pin, unless given a `center`. */
export function SpotMap({ point, label, icon, center = point, onMove }: SpotProps): ReactElement {
  if (!canShowMaps()) return <IconLine icon={icon} text={writeCoordinates(point)} />;
  return (
    <PinMap
      key={`${center.lat},${center.lon}`}
      look="spot"
      label={label}
      center={center}
      radiusMi={SPOT_RADIUS_MI}
      pins={[{ id: 'spot', point, label, icon }]}
      onMove={onMove}
    />
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
  search: { flexGrow: 1, minHeight: 280 },
  spot: { height: 220 },
});
