import { type ReactElement, useState } from 'react';

import { useLocalTime } from '../../hooks/useLocalTime';
import { t } from '../../i18n';
import { formatClock } from '../../i18n/format';
import type { Outlook } from '../../lib/badge/outlook';
import { conditions, useConditions } from '../../store/conditions';
import { ActionButton } from '../../ui/ActionButton';
import { Panel } from '../../ui/Panel';
import { Spinner } from '../../ui/Spinner';
import { Tappable } from '../../ui/Tappable';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { showLocationSettings } from '../location/showLocationSettings';
import { BadgeFace } from './BadgeFace';
import { toneOf } from './LevelShape';
import { isOutsideCoverage, spoken, summarize } from './summary';
import { WhySheet } from './WhySheet';

type Props = { outlook: Exclude<Outlook, { state: 'offline' }>; placeName?: string };

export function BadgeCard({ outlook, placeName }: Props): ReactElement {
  const local = useLocalTime();
  const [isWhyOpen, setWhyOpen] = useState(false);
  const nearby = useConditions((state) => state.site?.name);
  const lacksMarineZone = useConditions((state) => state.advisories.value?.lacksMarineZone === true);
  const judged = outlook.state === 'judged' ? outlook : null;
  const summary = outlook.state === 'checking' ? null : summarize(outlook, lacksMarineZone, local);
  const footer = [
    placeName ?? (nearby && t('badge.near', { name: nearby })),
    judged && t('badge.checked', { time: formatClock(judged.checkedAt, local.zone) }),
  ]
    .filter(Boolean)
    .join(' · ');
  const sentence = summary === null ? '' : spoken(summary, footer);
  useAnnouncement(summary?.word, sentence);

  if (summary === null) {
    return (
      <Panel tone="neutral" testID="badge.card">
        <Spinner label={t('badge.checking')} />
      </Panel>
    );
  }
  const face = <BadgeFace summary={summary} footer={footer} hasWhy={judged !== null} />;
  return (
    <Panel tone={toneOf(summary.level)} testID="badge.card">
      {judged === null ? (
        face
      ) : (
        <Tappable aria-label={sentence} accessibilityHint={t('badge.whyHint')} onPress={() => setWhyOpen(true)}>
          {face}
        </Tappable>
      )}
      {summary.level === null && !isOutsideCoverage(outlook) && (
        <ActionButton
          look="outlined"
          label={t('common.retry')}
          onPress={() => void conditions.retry('forecast')}
          testID="badge.retry"
        />
      )}
      {judged?.today.gaps.includes('vagueLocation') && (
        <ActionButton look="outlined" label={t('location.allowPrecise')} onPress={() => showLocationSettings('app')} />
      )}
      {isWhyOpen && judged !== null && (
        <WhySheet judged={judged} lacksMarineZone={lacksMarineZone} onClose={() => setWhyOpen(false)} />
      )}
    </Panel>
  );
}
