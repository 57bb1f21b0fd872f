import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';

import { t } from '../../i18n';
import { openLocationSettings } from '../../services/location/fix';
import { reloadByUser, useConditions } from '../../store/conditions';
import { useIsSubscriber } from '../../store/tier';
import { ActionButton } from '../../ui/ActionButton';
import { EmptyView } from '../../ui/EmptyView';
import { Panel } from '../../ui/Panel';
import { Spinner } from '../../ui/Spinner';
import { showToast } from '../../ui/Toast';

export function showLocationSettings(scope: 'app' | 'device'): void {
  openLocationSettings(scope).catch(() => showToast(t('location.settingsByHand')));
}

/** What a screen shows while it has no place. Its children are further ways out. */
export function LocationPrompt({ children }: PropsWithChildren): ReactElement {
  const navigation = useNavigation();
  const isSubscriber = useIsSubscriber();
  const problem = useConditions((state) => state.locationProblem);
  const isLocating = useConditions((state) => state.isLocating);
  if (problem === null) {
    return (
      <Panel tone="neutral" testID="location.finding">
        <Spinner label={t('location.finding')} />
        {children}
      </Panel>
    );
  }
  return (
    <Panel tone="neutral" testID="location.prompt">
      <EmptyView
        icon="map-marker-off-outline"
        title={t(`location.${problem}.title`)}
        body={t(`location.${problem}.body`)}
      >
        {problem !== 'noFix' && (
          <ActionButton
            label={t('location.openSettings')}
            onPress={() => showLocationSettings(problem === 'off' ? 'device' : 'app')}
          />
        )}
        <ActionButton look="outlined" label={t('common.retry')} busy={isLocating} onPress={reloadByUser} />
        {isSubscriber && (
          <ActionButton look="outlined" label={t('search.open')} onPress={() => navigation.navigate('Search')} />
        )}
        {children}
      </EmptyView>
    </Panel>
  );
}
