import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTextScale } from '../theme/textScale';
import { SPACE, TYPE } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { Icon, type IconName } from './Icon';
import { Words } from './Words';

type Props = { icon: IconName; text: string; kind?: keyof typeof TYPE; color?: string; testID?: string };

export function IconLine({ icon, text, kind = 'body', color, testID }: Props): ReactElement {
  const palette = usePalette();
  const { lineHeight } = TYPE[kind];
  const scale = useTextScale().wanted;
  return (
    <View style={styles.line}>
      <View style={[styles.icon, { height: lineHeight * scale }]}>
        <Icon name={icon} size={lineHeight} color={color ?? palette.muted} />
      </View>
      <Words kind={kind} color={color} testID={testID}>
        {text}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.sm },
  icon: { justifyContent: 'center' },
});
