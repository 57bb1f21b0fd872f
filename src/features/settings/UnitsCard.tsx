import type { ReactElement } from 'react';

import { t } from '../../i18n';
import { SYSTEMS, type Units, windIn } from '../../lib/units/convert';
import { setPreferences, useUnits } from '../../store/preferences';
import { Field } from '../../ui/Field';
import { Panel } from '../../ui/Panel';
import { Pill, PillGroup } from '../../ui/Pill';

export function UnitsCard(): ReactElement {
  const units = useUnits();
  const change = (part: Partial<Units>): void => setPreferences({ units: { ...units, ...part } });
  const landUnit = windIn(0, { ...units, windInKnots: false }).unit;
  return (
    <Panel testID="settings.units">
      <Field label={t('settings.units')} hint={t(`settings.systemHint.${units.system}`)}>
        <PillGroup label={t('settings.units')}>
          {SYSTEMS.map((system) => (
            <Pill
              key={system}
              label={t(`settings.system.${system}`)}
              chosen={units.system === system}
              onPress={() => change({ system })}
            />
          ))}
        </PillGroup>
      </Field>
      <Field label={t('settings.wind')} hint={t('settings.windHint')}>
        <PillGroup label={t('settings.wind')}>
          <Pill
            label={t(`unit.${landUnit}`)}
            chosen={!units.windInKnots}
            onPress={() => change({ windInKnots: false })}
          />
          <Pill label={t('settings.knots')} chosen={units.windInKnots} onPress={() => change({ windInKnots: true })} />
        </PillGroup>
      </Field>
    </Panel>
  );
}
