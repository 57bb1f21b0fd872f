import { type Launch, OSM_CREDIT } from '@paddling/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { t } from '../../i18n';
import { openDirections } from '../../services/maps';
import { choosePlace } from '../../store/chosenPlace';
import { useIsSubscriber } from '../../store/tier';
import { ActionButton } from '../../ui/ActionButton';
import { IconLine } from '../../ui/IconLine';
import { PageTitle } from '../../ui/Page';
import { Panel } from '../../ui/Panel';
import { showToast } from '../../ui/Toast';
import { AppText } from '../../ui/AppText';
import { SpotMap } from '../map/PinMap';
import { RefreshButton } from '../nearby/loading';
import { factLine } from '../nearby/wording';
import { amenityText } from './AmenityChoice';

type Props = { launch: Launch };

/** Makes the launch the chosen place. Free users are kept to GPS, so they get the Paywall. */
function ConditionsButton({ launch: { name, lat, lon } }: Props): ReactElement {
  const navigation = useNavigation();
  const isSubscriber = useIsSubscriber();
  const showConditions = (): void => {
    if (!isSubscriber) return navigation.navigate('Paywall');
    choosePlace({ name, point: { lat, lon } });
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }));
  };
  return <ActionButton look="outlined" label={t('launches.conditions')} onPress={showConditions} />;
}

export function LaunchFacts({ launch }: Props): ReactElement {
  const source = launch.source === 'osm' ? OSM_CREDIT.text : t('launches.userSubmitted');
  const showDirections = (): void => void openDirections(launch).catch(() => showToast(t('launches.directionsFailed')));
  return (
    <>
      <PageTitle
        title={launch.name}
        subtitle={factLine(t(`launches.water.${launch.waterType}`), source)}
        action={<RefreshButton />}
      />
      {launch.status === 'hidden' && <IconLine icon="eye-off-outline" kind="strong" text={t('posting.hidden')} />}
      <SpotMap label={t('map.satellite')} icon="map-marker" point={launch} />
      <ActionButton label={t('launches.directions')} onPress={showDirections} />
      <ConditionsButton launch={launch} />
      <Panel title={t('launches.amenities')}>
        <AppText>{amenityText(launch.amenities) || t('launches.noAmenities')}</AppText>
      </Panel>
      {launch.notes !== '' && (
        <Panel title={t('launches.notes')}>
          <AppText>{launch.notes}</AppText>
        </Panel>
      )}
    </>
  );
}
