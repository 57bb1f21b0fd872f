// What the badge card says beyond its outlook. Free of React Native, so that the command line says the same.
import * as v from 'valibot';

import type { Local } from '../../i18n/format';
import { judgeDay } from '../../lib/badge/day';
import type { Evidence } from '../../lib/badge/hour';
import { isCold } from '../../lib/water/temperature';
import { forecastSchema } from '../../lib/weather/forecast';
import type { ConditionsView } from '../../store/conditions/view';
import { summarize, summarizeDay, type Summary } from './summary';
import { uncheckedOnGreen } from './unchecked';

const EMPTY_FORECAST = v.parse(forecastSchema, { issuedAt: 0, elevationKm: null, thunder: [], fog: [] });

/** What is known with no forecast: enough for the cautions that need none. */
function evidenceWithoutForecast(
  { place, outlook, waterTemp, river }: ConditionsView,
  { now, timeZone }: Local,
): Evidence {
  return {
    now,
    timeZone,
    point: place.point,
    own: { side: 'land', forecast: EMPTY_FORECAST },
    otherSide: null,
    advisories: outlook.advisories,
    station: null,
    coldWater: waterTemp !== null && isCold(waterTemp) ? waterTemp : null,
    river,
    isOffshoreWind: null,
    gaps: [],
  };
}

/** Null while there is nothing to say yet. */
export function summarizeCard(view: ConditionsView, local: Local): Summary | null {
  const summary = summarize(view.outlook, local);
  if (summary?.level === 'green') return { ...summary, gaps: [...summary.gaps, ...uncheckedOnGreen(view)] };
  if (summary === null || view.outlook.state === 'judged') return summary;
  const evidence = evidenceWithoutForecast(view, local);
  return { ...summary, cautions: summarizeDay(judgeDay(evidence, 0), evidence, local).cautions };
}
