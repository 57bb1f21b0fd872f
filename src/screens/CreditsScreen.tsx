import type { ReactElement } from 'react';

import { showWebPage } from '../features/links/showWebPage';
import { CREDITS } from '../features/settings/credits';
import { t } from '../i18n';
import { Page } from '../ui/Page';
import { LinkRow, RowList } from '../ui/Rows';
import { Words } from '../ui/Words';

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
      <Words kind="caption" muted>
        {t('credits.computed')}
      </Words>
      <Words kind="caption" muted>
        {t('credits.independent')}
      </Words>
    </Page>
  );
}
