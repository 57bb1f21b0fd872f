// What every screen of conditions shows in place of its data, or beside it.
import type { ReactElement, ReactNode } from 'react';

import { useLocalTime } from '../../hooks/useLocalTime';
import { t } from '../../i18n';
import { conditions, type ConditionsView, reloadByUser, useView } from '../../store/conditions';
import type { Source } from '../../store/conditions/sources';
import { ActionButton } from '../../ui/ActionButton';
import { EmptyView } from '../../ui/EmptyView';
import { IconLine } from '../../ui/IconLine';
import { Panel } from '../../ui/Panel';
import { Spinner } from '../../ui/Spinner';
import { Unavailable } from '../../ui/ErrorMessage';
import { AppText } from '../../ui/AppText';
import { LocationPrompt } from '../location/LocationPrompt';
import { isUnderBanner, savedText } from './StaleBanner';

type WithViewProps = { offlineTestID: string; children: (view: ConditionsView) => ReactNode };

/** Gives its children the view, once there is a place and a connection or something saved. */
export function WithView({ offlineTestID, children }: WithViewProps): ReactNode {
  const view = useView();
  if (view === null) return <LocationPrompt />;
  if (view.outlook.state !== 'offline') return children(view);
  return (
    <Panel tone="neutral" testID={offlineTestID}>
      <EmptyView icon="wifi-off" title={t('badge.offline')} body={t('badge.offlineBody')}>
        <ActionButton look="outlined" label={t('common.retry')} onPress={reloadByUser} />
      </EmptyView>
    </Panel>
  );
}

/** Names a chosen place, so that a screen is not taken to be about where the phone is. */
export function PlaceName({ view: { place, savedElsewhere } }: { view: ConditionsView }): ReactElement | null {
  if (place.name === undefined || savedElsewhere !== null) return null;
  return <IconLine icon="map-marker-outline" kind="strong" text={place.name} testID="place.name" />;
}

/** Whether a source has a spinner or a retry to show: it is neither live nor dated by the page's banner. */
export function hasNote(view: ConditionsView, source: Source): boolean {
  const status = view.sources[source];
  return status.state !== 'live' && !(status.state === 'saved' && isUnderBanner(view, status));
}

type NoteProps = { view: ConditionsView; source: Source; title: string; loading: string };

/** A source's spinner or retry, and the date of its saved value while the source is down. */
export function SourceNote({ view, source, title, loading }: NoteProps): ReactElement | null {
  const local = useLocalTime();
  const status = view.sources[source];
  if (!hasNote(view, source)) return null;
  return (
    <>
      {status.state === 'saved' && (
        <AppText kind="captionStrong" testID={`${source}.saved`}>
          {savedText(status, local)}
        </AppText>
      )}
      {status.state === 'loading' || status.pending ? (
        <Spinner label={loading} />
      ) : (
        <Unavailable source={title} onRetry={() => conditions.retry(source)} testID={`${source}.retry`} />
      )}
    </>
  );
}
