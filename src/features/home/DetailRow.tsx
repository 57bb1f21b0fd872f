import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { unbroken } from '../../i18n/format';
import { SPACE } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { AppText } from '../../ui/AppText';
import { Icon, type IconName } from '../../ui/Icon';
import { IconLine } from '../../ui/IconLine';
import { Tappable } from '../../ui/Tappable';

type Props = PropsWithChildren<{
  icon: IconName;
  title: string;
  onPress?: () => void;
  /** Controls of its own, which go under the part that is pressed. */
  footer?: ReactNode;
  testID: string;
}>;

/** One subject at the foot of Home. */
export function DetailRow({ icon, title, onPress, footer, testID, children }: Props): ReactElement {
  const { border } = usePalette();
  const content = (
    <View style={styles.fill}>
      <IconLine icon={icon} kind="strong" text={unbroken(title)}>
        {children}
      </IconLine>
    </View>
  );
  return (
    <View style={[styles.row, { borderColor: border }]} testID={testID}>
      {onPress ? (
        <Tappable onPress={onPress} style={styles.line}>
          {content}
          <Icon name="chevron-right" />
        </Tappable>
      ) : (
        <View accessible style={styles.line}>
          {content}
        </View>
      )}
      {footer}
    </View>
  );
}

export function RowNote({ children, testID }: { children: string; testID?: string }): ReactElement {
  return (
    <AppText kind="caption" muted testID={testID}>
      {unbroken(children)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  row: { borderTopWidth: 1, paddingVertical: SPACE.xs, gap: SPACE.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingVertical: SPACE.sm },
  fill: { flex: 1 },
});
