import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useLocalTime } from '../../hooks/useLocalTime';
import { t } from '../../i18n';
import { nextTides } from '../../lib/tides/report';
import type { ConditionsView } from '../../store/conditions';
import { AppText } from '../../ui/AppText';
import { SourceNote } from '../sources/SourceStates';
import { comingTideText, stationText, tideHeightText } from '../tides/wording';
import { DetailRow, RowNote } from './DetailRow';

export function TideRow({ view }: { view: ConditionsView }): ReactElement {
  const navigation = useNavigation();
  const local = useLocalTime();
  const status = view.sources.tides;
  const footer = <SourceNote view={view} source="tides" title={t('tides.title')} loading={t('tides.loading')} />;
  if (!('value' in status))
    return <DetailRow icon="waves" title={t('tides.title')} footer={footer} testID="tides.card" />;
  const coming = nextTides(status.value, local.now);
  const [next] = coming;
  const open = (): void => navigation.navigate('Tides');
  const withoutTides = t(status.value.station === null ? 'tides.none' : 'tides.runOut');
  return (
    <DetailRow
      icon="waves"
      title={next ? t(`tides.to${next.type}`) : withoutTides}
      onPress={open}
      footer={footer}
      testID="tides.card"
    >
      {coming.map((tide) => (
        <AppText key={tide.type} testID="tides.row">
          {`${comingTideText(tide, local)} · ${tideHeightText(tide, local.units)}`}
        </AppText>
      ))}
      {next && <RowNote>{stationText(status.value, local.units)}</RowNote>}
      {next && local.isPhoneTimeZone && <RowNote>{t('time.phoneTimeZone')}</RowNote>}
    </DetailRow>
  );
}
