import type { ReactElement } from 'react';

import { t } from '../../i18n';
import { STATE_RULES, type StateCode, TOPICS } from '../../lib/boatingRules/book';
import { Panel } from '../../ui/Panel';
import { SectionTitle } from '../../ui/SectionTitle';
import { AppText } from '../../ui/AppText';
import { WebLink } from '../links/WebLink';
import { BoatingRuleCard } from './BoatingRuleCard';

type Props = { code: StateCode };

export function StateSection({ code }: Props): ReactElement {
  const state = STATE_RULES[code];
  const { name, agency, agencyUrl } = state;
  const whomToAsk = agency ?? t('rules.unnamedAgency', { state: name });
  return (
    <>
      <SectionTitle title={t('rules.stateTitle', { state: name })} />
      {TOPICS.map((topic) => {
        const rule = state[topic];
        const card = { title: t(`rules.topic.${topic}`), testID: `rules.${topic}` };
        if (rule !== null) return <BoatingRuleCard key={topic} {...card} rule={rule} />;
        return (
          <Panel key={topic} {...card}>
            <AppText kind="strong">{t('rules.notConfirmed')}</AppText>
            <AppText>{t('rules.ask', { agency: whomToAsk })}</AppText>
            {agencyUrl !== null && <WebLink url={agencyUrl} label={whomToAsk} />}
          </Panel>
        );
      })}
    </>
  );
}
