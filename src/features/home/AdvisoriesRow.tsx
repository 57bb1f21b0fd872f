import type { ReactElement } from 'react';

import { useLocalTime } from '../../hooks/useLocalTime';
import { t } from '../../i18n';
import { alertLevel } from '../../lib/badge/advisories';
import type { ConditionsView } from '../../store/conditions';
import { advisoryKey } from '../badge/phrases';
import { advisoriesOnCard } from '../badge/summary';
import { AdvisoryLink } from '../badge/SummaryLines';
import { DetailRow } from './DetailRow';
import { hasNote, SourceNote } from '../sources/SourceStates';

/** What to say when no advisory is in force or to come, or null if that is not known. */
function noneText({ outlook, sources: { advisories } }: ConditionsView): string | null {
  // While the badge is awaited, the list on show may be the old one.
  if (outlook.advisories.length > 0 || outlook.state === 'checking') return null;
  if (advisories.state !== 'saved') return advisories.state === 'live' ? t('advisories.none') : null;
  const hadSome = advisories.value.heldAlerts.some(({ alert }) => alertLevel(alert) !== null);
  return t(hadSome ? 'advisories.savedEnded' : 'advisories.noneSaved');
}

/** The advisories that are not on the badge card, or that there are none, or that they could not be checked. */
export function AdvisoriesRow({ view }: { view: ConditionsView }): ReactElement | null {
  const local = useLocalTime();
  const onCard = advisoriesOnCard(view.outlook, local.now);
  const others = view.outlook.advisories.filter((advisory) => !onCard.includes(advisory));
  if (onCard.length > 0 && others.length === 0 && !hasNote(view, 'advisories')) return null;
  const footer = (
    <>
      {others.map((advisory) => (
        <AdvisoryLink key={advisoryKey(advisory)} advisory={advisory} local={local} testID="advisory.chip" />
      ))}
      <SourceNote view={view} source="advisories" title={t('advisories.title')} loading={t('advisories.checking')} />
    </>
  );
  const title = noneText(view) ?? t(others.length > 0 ? 'advisories.later' : 'advisories.title');
  return <DetailRow icon="bell-outline" title={title} footer={footer} testID="advisories.card" />;
}
