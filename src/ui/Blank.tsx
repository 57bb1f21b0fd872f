import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Words } from './Words';

type Props = PropsWithChildren<{ icon?: IconName; title: string; body?: string; testID?: string }>;

/** An empty state. Its children are the actions. */
export function Blank({ icon, title, body, testID, children }: Props): ReactElement {
  return (
    <View style={styles.blank} testID={testID}>
      {icon && <Icon name={icon} size={48} />}
      <Words kind="heading" role="heading" aria-level={2} centered>
        {title}
      </Words>
      {body !== undefined && (
        <Words muted centered>
          {body}
        </Words>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  blank: { alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.lg },
});
