import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLocalTime } from '../../hooks/useLocalTime';
import { t } from '../../i18n';
import { formatClockInWords, unbroken } from '../../i18n/format';
import type { Judged } from '../../lib/badge/outlook';
import type { ConditionsView } from '../../store/conditions';
import { IconLine } from '../../ui/IconLine';
import { SectionTitle } from '../../ui/SectionTitle';
import { Sheet } from '../../ui/Sheet';
import { Spinner } from '../../ui/Spinner';
import { AppText } from '../../ui/AppText';
import { explain } from './explanation';
import { LevelShape } from './LevelShape';
import { levelWord } from './phrases';
import type { Summary } from './summary';
import { CautionLines } from './SummaryLines';

const SHAPE_SIZE = 22;

type ReasonsProps = { judged: Judged; summary: Summary; view: ConditionsView };

function Reasons({ judged, summary, view }: ReasonsProps): ReactElement {
  const local = useLocalTime();
  const { fired, passed, sources, unchecked } = explain(judged, view, local);
  return (
    <>
      <AppText muted>
        {unbroken(t('why.judged', { until: formatClockInWords(judged.today.span.end, local.timeZone) }))}
      </AppText>
      {fired.length > 0 && <SectionTitle title={t('why.fired')} />}
      {fired.map(({ id, level, title, when, limit }) => (
        <View key={id} accessible testID="why.fired">
          <IconLine icon={<LevelShape level={level} size={SHAPE_SIZE} />}>
            <AppText kind="bold">{title}</AppText>
            <AppText>{unbroken(when)}</AppText>
            <AppText kind="caption" muted>
              {unbroken(limit)}
            </AppText>
          </IconLine>
        </View>
      ))}
      {passed.length > 0 && (
        <>
          <SectionTitle title={t('why.passed')} />
          <IconLine
            icon={<LevelShape level="green" size={SHAPE_SIZE} />}
            text={unbroken(passed.join(' · '))}
            testID="why.passed"
          />
        </>
      )}
      {summary.cautions.length > 0 && (
        <>
          <SectionTitle title={t('why.cautions')} />
          <CautionLines cautions={summary.cautions} id="why" />
          <AppText kind="caption" muted>
            {t('why.cautionsNote')}
          </AppText>
        </>
      )}
      <SectionTitle title={t('why.sources')} />
      {sources.map((line) => (
        <AppText key={line} kind="caption" testID="why.source">
          {unbroken(line)}
        </AppText>
      ))}
      <SectionTitle title={t('why.notChecked')} />
      {unchecked.map((line) => (
        <IconLine key={line} icon="help-circle-outline" text={unbroken(line)} testID="why.unchecked" />
      ))}
    </>
  );
}

type Props = { view: ConditionsView; summary: Summary | null; onClose: () => void };

/** It stays open while the badge reloads under it. */
export function WhySheet({ view, summary, onClose }: Props): ReactElement {
  const { outlook } = view;
  return (
    <Sheet title={t('why.title')} onClose={onClose} testID="why.sheet">
      {(['green', 'yellow', 'red'] as const).map((level) => (
        <IconLine key={level} icon={<LevelShape level={level} size={SHAPE_SIZE} />}>
          <AppText testID="why.key">
            <AppText kind="bold">{`${levelWord(level)}: `}</AppText>
            {t(`why.key.${level}`)}
          </AppText>
        </IconLine>
      ))}
      {summary === null && <Spinner label={t('badge.checking')} />}
      {summary !== null && outlook.state !== 'judged' && <AppText kind="bold">{summary.reason}</AppText>}
      {summary !== null && outlook.state === 'judged' && <Reasons judged={outlook} summary={summary} view={view} />}
    </Sheet>
  );
}
