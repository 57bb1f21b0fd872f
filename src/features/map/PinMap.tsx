import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import { writeCoordinates } from '../../lib/geo/coordinateText';
import { canShowMaps } from '../../services/maps';
import { RADIUS } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { IconLine } from '../../ui/IconLine';
import { LinkRow, RowList } from '../../ui/Rows';
import { Sheet } from '../../ui/Sheet';
import type { MapProps, Pin } from './mapProps';
import { MapSurface } from './MapSurface';

const SPOT_RADIUS_MI = 0.15;

/** Draws nothing where the phone has no maps. */
export function PinMap(props: MapProps): ReactElement | null {
  const palette = usePalette();
  const [cluster, setCluster] = useState<Pin[] | null>(null);
  if (!canShowMaps()) return null;
  return (
    <View
      style={[styles.frame, styles[props.look], { backgroundColor: palette.neutral.tint, borderColor: palette.border }]}
    >
      <MapSurface {...props} onCluster={setCluster} />
      {cluster && <ClusterSheet pins={cluster} onClose={() => setCluster(null)} />}
    </View>
  );
}

function ClusterSheet({ pins, onClose }: { pins: Pin[]; onClose: () => void }): ReactElement {
  const open = (pin: Pin): void => {
    onClose();
    pin.onPress?.();
  };
  return (
    <Sheet title={t('map.cluster', { count: pins.length })} onClose={onClose} testID="map.cluster">
      <RowList>
        {pins.map((pin) => (
          <LinkRow key={pin.id} label={pin.label} onPress={() => open(pin)} />
        ))}
      </RowList>
    </Sheet>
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
