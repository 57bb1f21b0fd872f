import type { ReactElement } from 'react';

import { useLocalTime } from '../../hooks/useLocalTime';
import { t } from '../../i18n';
import type { ConditionsView } from '../../store/conditions';
import { noticesOnCard } from '../badge/summary';
import { AdvisoryLink } from '../badge/SummaryLines';
import { DetailRow } from '../home/DetailRow';
import { SourceNote } from '../sources/SourceStates';

/** The advisories that are not on the badge card, or that there are none, or that they could not be checked. */
export function AdvisoriesRow({ view }: { view: ConditionsView }): ReactElement | null {
  const local = useLocalTime();
  const { outlook, sources } = view;
  const onCard = noticesOnCard(outlook, local.now);
  const others = outlook.notices.filter((notice) => !onCard.includes(notice));
  const { state } = sources.advisories;
  if (state === 'live' && others.length === 0 && onCard.length > 0) return null;
  // "None" is not said while a badge is awaited, since the list on show may be the old one.
  const isNone =
    outlook.notices.length === 0 && outlook.state !== 'checking' && (state === 'live' || state === 'saved');
  const none = t(state === 'saved' ? 'advisories.noneSaved' : 'advisories.none');
  const footer = (
    <>
      {others.map((notice) => (
        <AdvisoryLink key={`${notice.event} ${notice.start}`} notice={notice} local={local} testID="advisory.chip" />
      ))}
      <SourceNote view={view} source="advisories" title={t('advisories.title')} loading={t('advisories.checking')} />
    </>
  );
  if (state === 'saved' && sources.advisories.because === 'offline' && !isNone && others.length === 0) return null;
  const title = t(others.length > 0 ? 'advisories.later' : 'advisories.title');
  return <DetailRow icon="bell-outline" title={isNone ? none : title} footer={footer} testID="advisories.card" />;
}
