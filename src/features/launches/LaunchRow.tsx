import type { Launch, LaunchSummary } from '@paddling/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { t } from '../../i18n';
import { useUnits } from '../../store/preferences';
import { LinkRow } from '../../ui/Rows';
import { distanceText, factLine } from '../nearby/wording';
import { amenityText } from './AmenityChoice';

type Props = { launch: LaunchSummary & { miles?: number; status?: Launch['status'] } };

export function LaunchRow({ launch }: Props): ReactElement {
  const navigation = useNavigation();
  const units = useUnits();
  const hint = factLine(
    launch.status === 'hidden' && t('posting.hidden'),
    launch.miles !== undefined && distanceText(launch.miles, units),
    t(`launches.water.${launch.waterType}`),
    amenityText(launch.amenities),
  );
  return (
    <LinkRow
      label={launch.name}
      hint={hint}
      onPress={() => navigation.navigate('LaunchDetail', { id: launch.id })}
      testID="launch.row"
    />
  );
}
