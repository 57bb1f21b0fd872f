import { type ReactElement, useState } from 'react';

import { t } from '../../i18n';
import { STATE_RULES, type StateCode } from '../../lib/boatingRules/book';
import type { SettledState } from '../../lib/boatingRules/settleState';
import { useActivePlace } from '../../store/conditions';
import { ActionButton } from '../../ui/ActionButton';
import { EmptyView } from '../../ui/EmptyView';
import { Panel } from '../../ui/Panel';
import { AppText } from '../../ui/AppText';
import { LocationPrompt } from '../location/LocationPrompt';
import { StatePicker } from './StatePicker';

type Props = { state: SettledState | null; onPick: (code: StateCode | null) => void };

// Any larger, and "Massachusetts" breaks in two on a small phone.
const MAX_NAME_SCALE = 1.5;

/** Which state's rules are shown and why, with the way to correct it. */
export function StateCard({ state, onPick }: Props): ReactElement {
  const place = useActivePlace();
  const [isPicking, setPicking] = useState(false);
  const where = place?.name ?? t('rules.yourLocation');
  const pickButton = (
    <ActionButton look="outlined" label={t(state ? 'rules.change' : 'rules.choose')} onPress={() => setPicking(true)} />
  );
  return (
    <>
      {state === null && place === null && <LocationPrompt>{pickButton}</LocationPrompt>}
      {state === null && place !== null && (
        <Panel tone="neutral">
          <EmptyView icon="map-marker-question-outline" title={t('rules.abroad.title')} body={t('rules.abroad.body')}>
            {pickButton}
          </EmptyView>
        </Panel>
      )}
      {state !== null && (
        <Panel tone="neutral">
          <AppText kind="value" maxFontSizeMultiplier={MAX_NAME_SCALE} testID="rules.state">
            {STATE_RULES[state.code].name}
          </AppText>
          <AppText testID="rules.how">{t(`rules.how.${state.how}`, { where })}</AppText>
          {pickButton}
          {state.how === 'byHand' && place !== null && (
            <ActionButton look="outlined" label={t('rules.undo', { where })} onPress={() => onPick(null)} />
          )}
        </Panel>
      )}
      {isPicking && <StatePicker current={state?.code} onPick={onPick} onClose={() => setPicking(false)} />}
    </>
  );
}
