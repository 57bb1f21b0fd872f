import { type Hazard, tidyLine } from '@paddling/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useNow } from '../../store/conditions';
import { useUnits } from '../../store/preferences';
import { LinkRow } from '../../ui/Rows';
import { distanceText, factLine } from '../nearby/wording';
import { hazardName, hazardStanding } from './hazardFacts';

type Props = { hazard: Hazard & { miles?: number } };

export function HazardRow({ hazard }: Props): ReactElement {
  const navigation = useNavigation();
  const units = useUnits();
  const now = useNow();
  return (
    <LinkRow
      label={factLine(hazardName(hazard), hazard.miles !== undefined && distanceText(hazard.miles, units))}
      excerpt={tidyLine(hazard.description)}
      hint={hazardStanding(hazard, now)}
      onPress={() => navigation.navigate('HazardDetail', { hazard })}
      testID="hazard.row"
    />
  );
}
