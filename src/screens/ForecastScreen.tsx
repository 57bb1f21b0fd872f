import type { ReactElement } from 'react';

import { LocationPrompt } from '../features/location/LocationPrompt';
import { DayList } from '../features/weather/DayList';
import { t } from '../i18n';
import { useActivePlace } from '../store/place';
import { Page } from '../ui/Page';
import { Words } from '../ui/Words';

export function ForecastScreen(): ReactElement {
  const place = useActivePlace();
  return (
    <Page testID="forecast.screen">
      {place === null ? <LocationPrompt /> : <DayList place={place} days={3} />}
      <Words kind="caption" muted>
        {t('forecast.note')}
      </Words>
    </Page>
  );
}
