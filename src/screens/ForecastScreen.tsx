import type { ReactElement } from 'react';

import { windUnitText } from '../features/badge/phrases';
import { DayRow } from '../features/forecast/DayRow';
import { useForecastDays, WithForecast } from '../features/forecast/WithForecast';
import { LockedDaysRow } from '../features/paywall/PaywallRows';
import { t } from '../i18n';
import { useUnits } from '../store/preferences';
import { useIsSubscriber } from '../store/tier';
import { Page } from '../ui/Page';
import { RowList } from '../ui/Rows';
import { AppText } from '../ui/AppText';

export function ForecastScreen(): ReactElement {
  const days = useForecastDays();
  const isSubscriber = useIsSubscriber();
  const units = useUnits();
  return (
    <Page testID="forecast.screen">
      <WithForecast>
        {(evidence) => (
          <RowList>
            {Array.from({ length: days }, (_, daysAhead) => (
              <DayRow key={daysAhead} evidence={evidence} daysAhead={daysAhead} />
            ))}
          </RowList>
        )}
      </WithForecast>
      {!isSubscriber && <LockedDaysRow />}
      <AppText kind="caption" muted>
        {t('forecast.note', { unit: windUnitText(units) })}
      </AppText>
    </Page>
  );
}
