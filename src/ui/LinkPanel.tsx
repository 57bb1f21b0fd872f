import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { Icon } from './Icon';
import { Panel } from './Panel';
import { Tappable } from './Tappable';
import { Words } from './Words';

type Props = PropsWithChildren<{ title: string; leadsTo: string; onPress: () => void; testID: string }>;

/** A card that opens a screen. Its children must hold no control of their own. */
export function LinkPanel({ title, leadsTo, children, ...rest }: Props): ReactElement {
  const { primary } = usePalette();
  return (
    <Tappable {...rest}>
      <Panel>
        <View style={styles.header}>
          <Words kind="overline" muted>
            {title}
          </Words>
          <View style={styles.link}>
            <Words kind="captionStrong" color={primary}>
              {leadsTo}
            </Words>
            <Icon name="chevron-right" size={18} color={primary} />
          </View>
        </View>
        {children}
      </Panel>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE.sm },
  link: { flexDirection: 'row', alignItems: 'center' },
});
