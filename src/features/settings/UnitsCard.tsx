import type { ReactElement } from 'react';

import { t } from '../../i18n';
import { SYSTEMS, type Units, windIn } from '../../lib/units/convert';
import { setPreferences, useUnits } from '../../store/preferences';
import { Panel } from '../../ui/Panel';
import { OneOf } from '../forms/Choices';

export function UnitsCard(): ReactElement {
  const units = useUnits();
  const change = (part: Partial<Units>): void => setPreferences({ units: { ...units, ...part } });
  const landUnit = windIn(0, { ...units, windInKnots: false }).unit;
  return (
    <Panel testID="settings.units">
      <OneOf
        label={t('settings.units')}
        hint={t(`settings.systemHint.${units.system}`)}
        options={SYSTEMS}
        nameOf={(system) => t(`settings.system.${system}`)}
        value={units.system}
        onChange={(system) => change({ system })}
      />
      <OneOf
        label={t('settings.wind')}
        hint={t('settings.windHint')}
        options={[false, true]}
        nameOf={(inKnots) => t(inKnots ? 'settings.knots' : `unit.${landUnit}`)}
        value={units.windInKnots}
        onChange={(windInKnots) => change({ windInKnots })}
      />
    </Panel>
  );
}
