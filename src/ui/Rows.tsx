import { Children, Fragment, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { useTextScale } from '../theme/textScale';
import { SPACE } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Panel } from './Panel';
import { Tappable } from './Tappable';
import { AppText } from './AppText';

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
  /** A user's text, truncated to keep the row small. */
  excerpt?: string;
  hint?: string;
  icon?: IconName;
  trailing?: IconName;
  onPress: () => void;
  testID?: string;
};

const EXCERPT_LINES = 3;
// Above this text scale, the icon is hidden to make room for the label.
const ICON_MAX_SCALE = 1.5;

export function LinkRow({ label, excerpt, hint, icon, trailing = 'chevron-right', ...rest }: Props): ReactElement {
  const hasRoom = useTextScale().wanted <= ICON_MAX_SCALE;
  return (
    <Tappable {...rest} style={styles.row}>
      {icon && hasRoom && <Icon name={icon} />}
      <View style={styles.words}>
        <AppText kind="strong">{label}</AppText>
        {excerpt !== undefined && (
          <AppText kind="caption" numberOfLines={EXCERPT_LINES}>
            {excerpt}
          </AppText>
        )}
        {hint !== undefined && (
          <AppText kind="caption" muted>
            {hint}
          </AppText>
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
