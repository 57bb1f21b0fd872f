import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTextScale } from '../theme/textScale';
import { SPACE, TYPE } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { Icon, type IconName } from './Icon';
import { AppText } from './AppText';

type Props = PropsWithChildren<{
  icon: IconName | ReactElement;
  text?: string;
  kind?: keyof typeof TYPE;
  color?: string;
  testID?: string;
}>;

/** An icon beside the first line of some text. Its children go under `text`, or in place of it. */
export function IconLine({ icon, text, kind = 'body', color, testID, children }: Props): ReactElement {
  const palette = usePalette();
  const { lineHeight } = TYPE[kind];
  const scale = useTextScale().wanted;
  return (
    <View style={styles.line}>
      <View style={[styles.icon, { height: lineHeight * scale }]}>
        {typeof icon === 'string' ? <Icon name={icon} size={lineHeight} color={color ?? palette.muted} /> : icon}
      </View>
      <View style={styles.text}>
        {text !== undefined && (
          <AppText kind={kind} color={color} testID={testID}>
            {text}
          </AppText>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.sm },
  icon: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});
