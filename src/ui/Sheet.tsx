import type { PropsWithChildren, ReactElement } from 'react';
import { Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '../i18n';
import { PAGE_MAX_WIDTH, RADIUS, SPACE } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { IconButton } from './IconButton';
import { shielded, TapShield } from './TapShield';
import { AppText } from './AppText';

type Props = PropsWithChildren<{ title: string; onClose: () => void; testID?: string }>;

// The title does not scroll, so at large text it must leave the sheet its room.
const MAX_TITLE_SCALE = 1.4;

/** A bottom sheet, open for as long as it is rendered. */
export function Sheet(props: Props): ReactElement {
  return (
    <Modal
      supportedOrientations={['portrait', 'landscape']}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={props.onClose}
      aria-label={props.title}
    >
      {/* A modal fills the window, so it measures its own insets: the page's can be smaller, as under the sample bar. */}
      <SafeAreaProvider>
        <SheetContent {...props} />
        <TapShield />
      </SafeAreaProvider>
    </Modal>
  );
}

function SheetContent({ title, onClose, testID, children }: Props): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  // In landscape the notch is at the side.
  const margins = { paddingTop: insets.top + SPACE.xxl, paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <View style={[styles.scrim, margins, { backgroundColor: palette.scrim }]}>
      <Pressable accessible={false} tabIndex={-1} onPress={shielded(onClose)} style={StyleSheet.absoluteFill} />
      <View testID={testID} style={[styles.sheet, { backgroundColor: palette.card, borderColor: palette.border }]}>
        <View style={styles.header}>
          <AppText kind="value" role="heading" aria-level={1} maxFontSizeMultiplier={MAX_TITLE_SCALE}>
            {title}
          </AppText>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        <ScrollView
          tabIndex={Platform.OS === 'web' ? 0 : undefined}
          contentContainerStyle={[styles.body, { paddingBottom: insets.bottom + SPACE.lg }]}
        >
          {children}
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: PAGE_MAX_WIDTH,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.md,
    padding: SPACE.lg,
  },
  body: { paddingHorizontal: SPACE.lg, gap: SPACE.md },
});
