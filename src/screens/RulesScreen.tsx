import type { ReactElement } from 'react';

import { RuleCard } from '../features/rules/RuleCard';
import { StateCard } from '../features/rules/StateCard';
import { StateSection } from '../features/rules/StateSection';
import { useRulesState } from '../hooks/useRulesState';
import { t } from '../i18n';
import { FEDERAL_RULES } from '../lib/rules/book';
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
        <RuleCard key={rule.topic} title={rule.topic} rule={rule} />
      ))}
    </Page>
  );
}
