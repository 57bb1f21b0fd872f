import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE, TYPE } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { Icon, type IconName } from './Icon';
import { Words } from './Words';

type Props = { icon: IconName; text: string; kind?: keyof typeof TYPE; color?: string; testID?: string };

export function IconLine({ icon, text, kind = 'body', color, testID }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.line}>
      <Icon name={icon} size={TYPE[kind].lineHeight} color={color ?? palette.muted} />
      <Words kind={kind} color={color} testID={testID}>
        {text}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.sm },
});
