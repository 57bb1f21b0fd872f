import { type PointerEvent, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import { movedBy, offsetFrom } from '../../lib/geo/flatMap';
import { RADIUS, SPACE, TOUCH_SIZE } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { Tappable } from '../../ui/Tappable';
import { AppText } from '../../ui/AppText';
import { declutter } from './declutter';
import { RADIUS_SHARE, type SurfaceProps } from './mapProps';
import { PinFace } from './PinFace';

// Any larger, and the caption takes the pins' room.
const MAX_CAPTION_SCALE = 1.2;

/** react-native-maps has no web version, so a browser shows the pins on a blank background. */
export function MapSurface(props: SurfaceProps): ReactElement {
  const { label, center, radiusMi, look, onMove } = props;
  const palette = usePalette();
  const [sidePx, setSidePx] = useState(0);
  const ringPx = 2 * RADIUS_SHARE * sidePx;
  const pxPerMi = ringPx / (2 * radiusMi);
  const pins = sidePx === 0 ? [] : declutter(props, pxPerMi);
  const drag = ({ buttons, clientX, clientY, currentTarget }: PointerEvent): void => {
    if (buttons === 0) return;
    const { x, y, width, height } = currentTarget.getBoundingClientRect();
    const [east, north] = [clientX - x - width / 2, y + height / 2 - clientY];
    onMove?.(movedBy(center, { eastMi: east / pxPerMi, northMi: north / pxPerMi }));
  };
  return (
    <View role="group" aria-label={label} style={StyleSheet.absoluteFill} testID="map.view">
      <View
        style={styles.area}
        onLayout={({ nativeEvent: { layout } }) => setSidePx(Math.min(layout.width, layout.height))}
      >
        {look === 'search' && (
          <View style={[styles.ring, { width: ringPx, height: ringPx, borderColor: palette.muted }]} />
        )}
        {pins.map((pin) => {
          const { id, point, onPress } = pin;
          const { eastMi, northMi } = offsetFrom(center, point);
          const style = [
            styles.pin,
            { transform: [{ translateX: eastMi * pxPerMi }, { translateY: -northMi * pxPerMi }] },
          ];
          const marker = { 'aria-label': pin.label, style, testID: 'map.pin' };
          const face = <PinFace pin={pin} />;
          return onPress ? (
            <Tappable key={id} {...marker} onPress={onPress}>
              {face}
            </Tappable>
          ) : (
            <View key={id} {...marker} role="img">
              {face}
            </View>
          );
        })}
        {onMove && <div style={DRAG_LAYER} onPointerDown={drag} onPointerMove={drag} />}
      </View>
      <AppText kind="caption" muted centered maxFontSizeMultiplier={MAX_CAPTION_SCALE} style={styles.caption}>
        {t('map.schematic')}
      </AppText>
    </View>
  );
}

const DRAG_LAYER = { position: 'absolute', inset: 0, touchAction: 'none', cursor: 'crosshair' } as const;

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  ring: { borderWidth: 1, borderStyle: 'dashed', borderRadius: RADIUS.pill },
  pin: {
    position: 'absolute',
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  caption: { padding: SPACE.sm, flexShrink: 0 },
});
