import { type ReactElement, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useLocalTime } from '../../hooks/useLocalTime';
import { t } from '../../i18n';
import { unbroken } from '../../i18n/format';
import { type ConditionsView, reloadByUser, useIsBusy } from '../../store/conditions';
import { useTextScale } from '../../theme/textScale';
import { RADIUS, SPACE } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { ActionButton } from '../../ui/ActionButton';
import { IconLine } from '../../ui/IconLine';
import { Spinner } from '../../ui/Spinner';
import { Tappable } from '../../ui/Tappable';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { AppText } from '../../ui/AppText';
import { showLocationSettings } from '../location/LocationPrompt';
import { summarizeCard } from './cardSummary';
import { LevelShape, toneOf } from './LevelShape';
import { advisoryKey } from './phrases';
import { canRetry, leadingCautions, advisoriesOnCard, spoken, type Summary, trailingCautions } from './summary';
import { AdvisoryLink, CautionLines, GapLines, WindowLines } from './SummaryLines';
import { WhySheet } from './WhySheet';

const SHAPE_SIZE = 40;
const COUNT_BESIDE_MAX_SCALE = 1.3;
// Phones are told by an announcement, which a browser does not have.
const LIVE = Platform.OS === 'web' ? 'polite' : undefined;

/** The solid band, a Green day's cautions, the reason and the timing. A screen reader hears them as one sentence. */
function Verdict({ summary, onWhy }: { summary: Summary; onWhy?: () => void }): ReactElement {
  const { level, word, reason, timing } = summary;
  const palette = usePalette();
  const { solid, onSolid } = palette[toneOf(level)];
  const cautions = leadingCautions(summary);
  const hasCautions = cautions.length > 0;
  const isTextLarge = useTextScale().wanted > COUNT_BESIDE_MAX_SCALE;
  const face = (
    <>
      <View style={[styles.band, { backgroundColor: solid }]}>
        <View style={styles.verdict} aria-live={LIVE}>
          <LevelShape level={level} size={SHAPE_SIZE} isOnBand hasCautions={hasCautions} />
          <AppText kind={level === null ? 'value' : 'verdict'} color={onSolid} testID="badge.level">
            {word}
          </AppText>
        </View>
        <View style={hasCautions && isTextLarge ? styles.below : styles.aside}>
          {hasCautions && (
            <AppText kind="bold" color={onSolid} testID="badge.count">
              {t('badge.cautions', { count: cautions.length })}
            </AppText>
          )}
          {onWhy && (
            <IconLine
              icon="information-outline"
              kind={hasCautions ? 'captionStrong' : 'strong'}
              color={onSolid}
              text={t('badge.why')}
            />
          )}
        </View>
      </View>
      {hasCautions && (
        <View style={[styles.cautions, { backgroundColor: palette.caution.tint }]}>
          <CautionLines cautions={cautions} id="badge" isFirstLarge />
        </View>
      )}
      <View style={styles.reason}>
        <AppText kind={level === null || hasCautions ? 'strong' : 'value'} testID="badge.reason">
          {reason}
        </AppText>
        {timing !== null && <AppText testID="badge.timing">{unbroken(timing)}</AppText>}
      </View>
    </>
  );
  if (onWhy === undefined) return <View accessible>{face}</View>;
  return (
    <Tappable aria-label={spoken(summary)} accessibilityHint={t('badge.whyHint')} onPress={onWhy}>
      {face}
    </Tappable>
  );
}

function RetryButton(): ReactElement {
  const isBusy = useIsBusy();
  return (
    <ActionButton
      look="outlined"
      label={t('common.retry')}
      busy={isBusy}
      disabled={false}
      onPress={reloadByUser}
      testID="badge.retry"
    />
  );
}

export function BadgeCard({ view }: { view: ConditionsView }): ReactElement {
  const { outlook } = view;
  const palette = usePalette();
  const local = useLocalTime();
  const [isWhyOpen, setWhyOpen] = useState(false);
  const summary = summarizeCard(view, local);
  const news = summary ? `${summary.word} ${leadingCautions(summary).length}` : undefined;
  useAnnouncement(news, summary ? spoken(summary) : '');

  const advisories = advisoriesOnCard(outlook, local.now);
  const hasRetry = canRetry(outlook);
  const isApproximate = outlook.state === 'judged' && outlook.today.gaps.includes('approximate');
  const hasLines = summary !== null && (!!summary.window || !!summary.measured || summary.gaps.length > 0);
  const hasDetails = hasLines || advisories.length > 0 || hasRetry || isApproximate;
  const reason = outlook.state === 'judged' ? outlook.today.reason : undefined;
  const cautions = summary === null ? [] : trailingCautions(summary);
  const edge = summary === null ? palette.border : palette[toneOf(summary.level)].solid;
  return (
    <View style={[styles.card, { backgroundColor: palette.card, borderColor: edge }]} testID="badge.card">
      {summary === null ? (
        <View style={styles.waiting}>
          <Spinner label={t('badge.checking')} />
        </View>
      ) : (
        <Verdict summary={summary} onWhy={outlook.state === 'judged' ? () => setWhyOpen(true) : undefined} />
      )}
      {hasDetails && (
        <View style={[styles.details, { borderColor: palette.border }]}>
          {summary && <WindowLines summary={summary} id="badge" />}
          {advisories.map((advisory) => (
            <AdvisoryLink
              key={advisoryKey(advisory)}
              advisory={advisory}
              local={local}
              isReason={reason?.kind === 'advisory' && advisoryKey(reason.advisory) === advisoryKey(advisory)}
              testID="badge.advisory"
            />
          ))}
          {summary && <GapLines summary={summary} id="badge" />}
          {hasRetry && <RetryButton />}
          {isApproximate && (
            <ActionButton
              look="outlined"
              label={t('location.allowPrecise')}
              onPress={() => showLocationSettings('app')}
            />
          )}
        </View>
      )}
      {cautions.length > 0 && (
        <View
          style={[
            styles.cautions,
            styles.ruled,
            { backgroundColor: palette.caution.tint, borderColor: palette.border },
          ]}
        >
          <CautionLines cautions={cautions} id="badge" />
        </View>
      )}
      {isWhyOpen && <WhySheet view={view} summary={summary} onClose={() => setWhyOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
  waiting: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xxl },
  band: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm + 2,
  },
  verdict: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', flexShrink: 1, columnGap: SPACE.sm },
  aside: { alignItems: 'flex-end', marginLeft: 'auto' },
  below: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  reason: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  details: { marginHorizontal: SPACE.lg, paddingVertical: SPACE.md, gap: SPACE.sm, borderTopWidth: 1 },
  cautions: { paddingLeft: SPACE.lg, paddingRight: SPACE.sm, paddingVertical: SPACE.md, gap: SPACE.sm },
  ruled: { borderTopWidth: 1 },
});
