import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { Platform } from 'react-native';

import { t } from '../../i18n';
import { readCoordinates, writeCoordinates } from '../../lib/geo/coordinateText';
import type { Point } from '../../lib/geo/point';
import { canShowMaps } from '../../services/maps';
import { conditions } from '../../store/conditions';
import { useTextScale } from '../../theme/textScale';
import { Field, TextField } from '../../ui/Field';
import { SpotMap } from '../map/PinMap';

// The schemas refuse NaN, so a form with no position cannot be saved.
const NOWHERE: Point = { lat: NaN, lon: NaN };

// Above this, a pair of coordinates no longer fits across a small phone.
const ONE_LINE_MAX_SCALE = 1.15;

/** Where a new pin starts: at the phone, else at the chosen place. */
export function startingPoint(): Point {
  const { fix, chosen } = conditions.store.getState();
  return (fix ?? chosen)?.point ?? NOWHERE;
}

/** Calls `onFix` with the next fix when the form opened without a current one: none yet, or a place was chosen instead. */
function useLateFix(isWanted: boolean, onFix: (point: Point) => void): void {
  const report = useEffectEvent(onFix);
  useEffect(() => {
    const { fix: known, chosen } = conditions.store.getState();
    if (!isWanted || (known !== null && chosen === null)) return;
    const stop = conditions.store.subscribe(({ fix }) => {
      if (fix === null || fix === known) return;
      stop();
      report(fix.point);
    });
    void conditions.locate();
    return stop;
  }, [isWanted]);
}

type Props = { isNew: boolean };

/** The form's `lat` and `lon`. They can also be typed, for a screen reader, a far-off spot or a phone with no map. */
export function PinField({ isNew }: Props): ReactElement {
  const { resetField } = useFormContext<Point>();
  const lat = useController<Point>({ name: 'lat' });
  const lon = useController<Point>({ name: 'lon' });
  const { ref } = lat.field;
  const { error } = lat.fieldState;
  const start = Number.isNaN(lat.field.value) ? null : { lat: lat.field.value, lon: lon.field.value };
  const [text, setText] = useState(start ? writeCoordinates(start) : '');
  const [center, setCenter] = useState(start);
  const wraps = useTextScale().wanted > ONE_LINE_MAX_SCALE;
  const point = readCoordinates(text);
  const hasMap = canShowMaps() && center !== null;

  const isPlaced = useRef(false);
  useLateFix(isNew, (found) => {
    if (isPlaced.current) return;
    setText(writeCoordinates(found));
    setCenter(found);
    // As the form's starting values, so that leaving asks no question.
    resetField('lat', { defaultValue: found.lat });
    resetField('lon', { defaultValue: found.lon });
  });

  const change = (written: string): void => {
    isPlaced.current = true;
    const read = readCoordinates(written) ?? NOWHERE;
    setText(written);
    lat.field.onChange(read.lat);
    lon.field.onChange(read.lon);
  };
  return (
    <>
      {hasMap && (
        <Field label={t('posting.pin')} hint={t('posting.pinHint')}>
          <SpotMap
            label={t('posting.pin')}
            icon="map-marker"
            center={center}
            point={point ?? center}
            onMove={(moved) => change(writeCoordinates(moved))}
          />
        </Field>
      )}
      <TextField
        label={t('posting.coordinates')}
        hint={hasMap ? undefined : t('posting.coordinatesHint')}
        error={error && (error.type === 'server' ? error.message : t('posting.coordinatesError'))}
        ref={ref}
        value={text}
        onChangeText={change}
        onBlur={() => setCenter(point ?? center)}
        // Android's number pads have no comma or no minus.
        keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default'}
        multiline={wraps}
        autoCorrect={false}
        autoComplete="off"
      />
    </>
  );
}
