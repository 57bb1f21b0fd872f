import type { ReactElement } from 'react';

import { useLocalTime } from '../../hooks/useLocalTime';
import { t } from '../../i18n';
import { advisoryLevel } from '../../lib/badge/notices';
import type { ConditionsView } from '../../store/conditions';
import { noticeKey } from '../badge/phrases';
import { noticesOnCard } from '../badge/summary';
import { AdvisoryLink } from '../badge/SummaryLines';
import { DetailRow } from './DetailRow';
import { hasNote, SourceNote } from '../sources/SourceStates';

/** What to say when no advisory is in force or to come, or null if that is not known. */
function noneText({ outlook, sources: { advisories } }: ConditionsView): string | null {
  // While the badge is awaited, the list on show may be the old one.
  if (outlook.notices.length > 0 || outlook.state === 'checking') return null;
  if (advisories.state !== 'saved') return advisories.state === 'live' ? t('advisories.none') : null;
  const hadSome = advisories.value.listings.some(({ advisory }) => advisoryLevel(advisory) !== null);
  return t(hadSome ? 'advisories.savedEnded' : 'advisories.noneSaved');
}

/** The advisories that are not on the badge card, or that there are none, or that they could not be checked. */
export function AdvisoriesRow({ view }: { view: ConditionsView }): ReactElement | null {
  const local = useLocalTime();
  const onCard = noticesOnCard(view.outlook, local.now);
  const others = view.outlook.notices.filter((notice) => !onCard.includes(notice));
  if (onCard.length > 0 && others.length === 0 && !hasNote(view, 'advisories')) return null;
  const footer = (
    <>
      {others.map((notice) => (
        <AdvisoryLink key={noticeKey(notice)} notice={notice} local={local} testID="advisory.chip" />
      ))}
      <SourceNote view={view} source="advisories" title={t('advisories.title')} loading={t('advisories.checking')} />
    </>
  );
  const title = noneText(view) ?? t(others.length > 0 ? 'advisories.later' : 'advisories.title');
  return <DetailRow icon="bell-outline" title={title} footer={footer} testID="advisories.card" />;
}
