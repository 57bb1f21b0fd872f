import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import { SPACE } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { IconLine } from '../../ui/IconLine';
import { Words } from '../../ui/Words';
import { LevelShape } from './LevelShape';
import type { Summary } from './summary';

type Props = { summary: Summary; footer: string; hasWhy: boolean };

const SHAPE_SIZE = 48;
// Phones are told by an announcement, which a browser does not have.
const LIVE = Platform.OS === 'web' ? 'polite' : undefined;

export function BadgeFace({ summary, footer, hasWhy }: Props): ReactElement {
  const { text, danger } = usePalette();
  const { level, word, reason, timing, warnings, gaps, cautions } = summary;
  return (
    <View style={styles.face}>
      <View style={styles.top}>
        <View style={styles.verdict} aria-live={LIVE}>
          <LevelShape level={level} size={SHAPE_SIZE} />
          <Words kind={level === null ? 'value' : 'verdict'} testID="badge.level">
            {word}
          </Words>
        </View>
        {hasWhy && <IconLine icon="information-outline" kind="strong" color={text} text={t('badge.why')} />}
      </View>
      <View>
        <Words kind={level === null ? 'strong' : 'value'} testID="badge.reason">
          {reason}
        </Words>
        {timing !== null && <Words testID="badge.timing">{timing}</Words>}
      </View>
      {warnings.map((line) => (
        <IconLine key={line} icon="close-octagon" kind="strong" color={danger.ink} text={line} testID="badge.warning" />
      ))}
      {gaps.map((line) => (
        <IconLine
          key={line}
          icon="help-circle-outline"
          kind="captionStrong"
          color={text}
          text={line}
          testID="badge.gap"
        />
      ))}
      {cautions.map((line) => (
        <IconLine
          key={line}
          icon="alert-outline"
          kind="captionStrong"
          color={text}
          text={line}
          testID="badge.caution"
        />
      ))}
      {footer !== '' && (
        <Words kind="caption" muted testID="badge.footer">
          {footer}
        </Words>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  face: { gap: SPACE.sm },
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: SPACE.sm },
  verdict: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', flexShrink: 1, columnGap: SPACE.md },
});
