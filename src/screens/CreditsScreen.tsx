import { GEONAMES_CREDIT, OSM_CREDIT } from '@paddling/contract';
import type { ReactElement } from 'react';

import { showWebPage } from '../features/links/WebLink';
import { t } from '../i18n';
import { Page } from '../ui/Page';
import { LinkRow, RowList } from '../ui/Rows';
import { AppText } from '../ui/AppText';

const CREDITS = [
  { id: 'nws', url: 'https://www.weather.gov' },
  { id: 'noaa', url: 'https://tidesandcurrents.noaa.gov' },
  { id: 'usgs', url: 'https://waterdata.usgs.gov' },
  { id: 'osm', url: OSM_CREDIT.url },
  { id: 'geonames', url: GEONAMES_CREDIT.url },
  { id: 'census', url: 'https://github.com/topojson/us-atlas' },
] as const;

export function CreditsScreen(): ReactElement {
  return (
    <Page testID="credits.screen">
      <RowList>
        {CREDITS.map(({ id, url }) => (
          <LinkRow
            key={id}
            label={t(`credits.${id}.name`)}
            hint={t(`credits.${id}.gives`)}
            trailing="open-in-new"
            onPress={() => showWebPage(url)}
          />
        ))}
      </RowList>
      <AppText kind="caption" muted>
        {t('credits.computed')}
      </AppText>
      <AppText kind="caption" muted>
        {t('credits.independent')}
      </AppText>
    </Page>
  );
}
