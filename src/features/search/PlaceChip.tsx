import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { t } from '../../i18n';
import { useConditions } from '../../store/conditions';
import { useIsSubscriber } from '../../store/tier';
import { Pill } from '../../ui/Pill';

export function PlaceChip(): ReactElement | null {
  const navigation = useNavigation();
  const name = useConditions((state) => state.chosen?.name);
  if (!useIsSubscriber()) return null;
  return (
    <Pill
      role="button"
      icon="magnify"
      label={name ?? t('search.here')}
      onPress={() => navigation.navigate('Search')}
      testID="home.place"
    />
  );
}
