import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useLocalTime } from '../../hooks/useLocalTime';
import { useTides } from '../../hooks/useTides';
import { t } from '../../i18n';
import { nextTides } from '../../lib/tides/report';
import type { Place } from '../../store/place';
import { LinkPanel } from '../../ui/LinkPanel';
import { Words } from '../../ui/Words';
import { WaitingCard } from '../home/WaitingCard';
import { TideRow } from './TideRow';
import { comingTideText, stationText } from './wording';

type Props = { place: Place };

export function TideCard({ place }: Props): ReactElement {
  const navigation = useNavigation();
  const shown = useTides(place);
  const local = useLocalTime();
  if (shown.state !== 'ready') return <WaitingCard source="tides" state={shown.state} />;
  const coming = nextTides(shown.value, local.now);
  return (
    <LinkPanel
      title={t('tides.next')}
      leadsTo={t('tides.title')}
      onPress={() => navigation.navigate('Tides')}
      testID="tides.card"
    >
      {coming.map((tide) => (
        <TideRow key={tide.type} tide={tide} text={comingTideText(tide, local)} />
      ))}
      <Words kind={coming.length > 0 ? 'caption' : 'body'} muted>
        {stationText(shown.value, local.units)}
      </Words>
      {coming.length > 0 && local.isPhoneZone && (
        <Words kind="caption" muted>
          {t('time.phoneZone')}
        </Words>
      )}
    </LinkPanel>
  );
}
