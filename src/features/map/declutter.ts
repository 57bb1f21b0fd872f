import { t } from '../../i18n';
import { offsetFrom } from '../../lib/geo/flatMap';
import { TOUCH_SIZE } from '../../theme/tokens';
import { type Pin, type SurfaceProps, TAG_SIZE } from './mapProps';

type Cluster = { x: number; y: number; pins: [Pin, ...Pin[]] };

const ICON_SIZE = { width: TOUCH_SIZE, height: TOUCH_SIZE };

function overlap(a: Cluster, b: Cluster, { width, height }: typeof ICON_SIZE): boolean {
  return Math.abs(a.x - b.x) < width && Math.abs(a.y - b.y) < height;
}

/**
 * The pins to draw at this scale, so that none hides another. Pins that would overlap become one with a count, and a
 * pin with no room for its tag shows its icon.
 */
export function declutter(map: Pick<SurfaceProps, 'center' | 'pins' | 'onCluster'>, pxPerMi: number): Pin[] {
  const clusters: Cluster[] = [];
  for (const pin of map.pins) {
    const { eastMi, northMi } = offsetFrom(map.center, pin.point);
    const alone: Cluster = { x: eastMi * pxPerMi, y: northMi * pxPerMi, pins: [pin] };
    const joined = clusters.find((cluster) => overlap(cluster, alone, ICON_SIZE));
    if (joined) joined.pins.push(pin);
    else clusters.push(alone);
  }
  return clusters.map((cluster) => {
    const [first] = cluster.pins;
    const count = cluster.pins.length;
    if (count > 1) {
      const onPress = (): void => map.onCluster(cluster.pins);
      return { ...first, label: t('map.cluster', { count }), tag: undefined, count, onPress };
    }
    const isCrowded = first.tag && clusters.some((other) => other !== cluster && overlap(other, cluster, TAG_SIZE));
    return isCrowded ? { ...first, tag: undefined } : first;
  });
}
