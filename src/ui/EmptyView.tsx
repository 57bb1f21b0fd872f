import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { AppText } from './AppText';

type Props = PropsWithChildren<{ icon?: IconName; title: string; body?: string; testID?: string }>;

/** An empty state. Its children are the actions. */
export function EmptyView({ icon, title, body, testID, children }: Props): ReactElement {
  return (
    <View style={styles.blank} testID={testID}>
      {icon && <Icon name={icon} size={48} />}
      <AppText kind="heading" role="heading" aria-level={2} centered>
        {title}
      </AppText>
      {body !== undefined && (
        <AppText muted centered>
          {body}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  blank: { alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.lg },
});
