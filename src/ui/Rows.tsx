import { Children, Fragment, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { SPACE } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Panel } from './Panel';
import { Tappable } from './Tappable';
import { Words } from './Words';

/** One card of rows with hairlines between them. */
export function RowList({ children, testID }: PropsWithChildren<{ testID?: string }>): ReactElement {
  return (
    <Panel style={styles.list} testID={testID}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Panel>
  );
}

type Props = {
  label: string;
  hint?: string;
  icon?: IconName;
  trailing?: IconName;
  onPress: () => void;
  testID?: string;
};

export function LinkRow({ label, hint, icon, trailing = 'chevron-right', ...rest }: Props): ReactElement {
  return (
    <Tappable {...rest} style={styles.row}>
      {icon && <Icon name={icon} />}
      <View style={styles.words}>
        <Words kind="strong">{label}</Words>
        {hint !== undefined && (
          <Words kind="caption" muted>
            {hint}
          </Words>
        )}
      </View>
      <Icon name={trailing} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: SPACE.xs, gap: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.md },
  words: { flex: 1 },
});
