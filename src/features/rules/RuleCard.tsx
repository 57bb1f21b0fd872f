import type { ReactElement } from 'react';
import { View } from 'react-native';

import { t } from '../../i18n';
import { type Rule, secondaryMark, sourcesOf } from '../../lib/rules/book';
import { IconLine } from '../../ui/IconLine';
import { Panel } from '../../ui/Panel';
import { Words } from '../../ui/Words';
import { WebLink } from '../links/WebLink';

type Props = { title: string; rule: Rule; testID?: string };

const siteOf = (url: string): string => new URL(url).hostname.replace(/^www\./, '');

export function RuleCard({ title, rule, testID }: Props): ReactElement {
  const mark = secondaryMark(rule);
  return (
    <Panel title={title} testID={testID}>
      <Words>{rule.text}</Words>
      {rule.citation !== undefined && (
        <Words kind="caption" muted>
          {rule.citation}
        </Words>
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
