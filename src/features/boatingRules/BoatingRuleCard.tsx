import type { ReactElement } from 'react';
import { View } from 'react-native';

import { t } from '../../i18n';
import { type Rule, secondaryMark, sourcesOf } from '../../lib/boatingRules/book';
import { IconLine } from '../../ui/IconLine';
import { Panel } from '../../ui/Panel';
import { AppText } from '../../ui/AppText';
import { WebLink } from '../links/WebLink';

type Props = { title: string; rule: Rule; testID?: string };

const siteOf = (url: string): string => new URL(url).hostname.replace(/^www\./, '');

export function BoatingRuleCard({ title, rule, testID }: Props): ReactElement {
  const mark = secondaryMark(rule);
  return (
    <Panel title={title} testID={testID}>
      <AppText>{rule.text}</AppText>
      {rule.citation !== undefined && (
        <AppText kind="caption" muted>
          {rule.citation}
        </AppText>
      )}
      {mark !== null && <IconLine icon="information-outline" kind="caption" text={t(`rules.${mark}`)} />}
      <View>
        {sourcesOf(rule).map((url, index) => (
          <WebLink key={url} url={url} label={t(index === 0 ? 'rules.source' : 'rules.also', { site: siteOf(url) })} />
        ))}
      </View>
    </Panel>
  );
}
