import type { ReactElement } from 'react';

import { BoatingRuleCard } from '../features/boatingRules/BoatingRuleCard';
import { StateCard } from '../features/boatingRules/StateCard';
import { StateSection } from '../features/boatingRules/StateSection';
import { useRulesState } from '../hooks/useRulesState';
import { t } from '../i18n';
import { FEDERAL_RULES } from '../lib/boatingRules/book';
import { IconLine } from '../ui/IconLine';
import { Page } from '../ui/Page';
import { SectionTitle } from '../ui/SectionTitle';
import { Spinner } from '../ui/Spinner';

export function RulesScreen(): ReactElement {
  const { isRestored, state, pick } = useRulesState();
  return (
    <Page title={t('rules.title')} subtitle={t('rules.subtitle')} testID="rules.screen">
      {isRestored ? <StateCard state={state} onPick={pick} /> : <Spinner />}
      <IconLine icon="scale-balance" kind="caption" text={t('rules.disclaimer')} />
      {state !== null && <StateSection code={state.code} />}
      <SectionTitle title={t('rules.federalTitle')} />
      {FEDERAL_RULES.map((rule) => (
        <BoatingRuleCard key={rule.topic} title={rule.topic} rule={rule} />
      ))}
    </Page>
  );
}
