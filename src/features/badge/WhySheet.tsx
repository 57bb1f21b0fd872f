import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalTime } from '../../hooks/useLocalTime';
import { t } from '../../i18n';
import { formatClockInWords } from '../../i18n/format';
import type { Judged } from '../../lib/badge/outlook';
import { SPACE } from '../../theme/tokens';
import { IconLine } from '../../ui/IconLine';
import { SectionTitle } from '../../ui/SectionTitle';
import { Sheet } from '../../ui/Sheet';
import { Words } from '../../ui/Words';
import { type RuleText, ruleTexts, uncheckedTexts } from './explanation';
import { LevelShape } from './LevelShape';
import { levelWord } from './phrases';

type Props = { judged: Judged; lacksMarineZone: boolean; onClose: () => void };

function Rule({ id, level, title, when, limit, source }: RuleText): ReactElement {
  return (
    <View accessible style={styles.rule} testID={`why.${id}`}>
      <LevelShape level={level} size={24} />
      <View style={styles.words}>
        <Words kind="strong">{title}</Words>
        {level !== null && <Words>{[levelWord(level), when].filter(Boolean).join(' · ')}</Words>}
        <Words kind="caption" muted>
          {`${limit}. ${source}.`}
        </Words>
      </View>
    </View>
  );
}

export function WhySheet({ judged, lacksMarineZone, onClose }: Props): ReactElement {
  const local = useLocalTime();
  const unchecked = uncheckedTexts(judged, lacksMarineZone, local);
  return (
    <Sheet title={t('why.title')} onClose={onClose} testID="why.sheet">
      <Words muted>{t('why.judged', { until: formatClockInWords(judged.today.window.end, local.zone) })}</Words>
      {ruleTexts(judged, local).map((rule) => (
        <Rule key={rule.id} {...rule} />
      ))}
      {(local.units.system !== 'us' || local.units.windInKnots) && (
        <Words kind="caption" muted>
          {t('why.usLimits')}
        </Words>
      )}
      <SectionTitle title={t('why.notChecked')} />
      {unchecked.length === 0 && <Words>{t('why.allChecked')}</Words>}
      {unchecked.map((line) => (
        <IconLine key={line} icon="help-circle-outline" text={line} testID="why.unchecked" />
      ))}
      <SectionTitle title={t('why.neverTitle')} />
      <Words>{t('why.never')}</Words>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rule: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.md },
  words: { flex: 1 },
});
