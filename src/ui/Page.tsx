import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  type Ref,
  type RefObject,
  useRef,
  useState,
} from 'react';
import { KeyboardAvoidingView, Platform, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAGE_MAX_WIDTH, SPACE, TOUCH_SIZE, TYPE } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { AppText } from './AppText';

type Props = PropsWithChildren<{
  /** A tab's own title. A pushed screen leaves it out, and has the navigator's header bar instead. */
  title?: string;
  subtitle?: string;
  /** A small line that sits close under the title. It keeps its room while empty, so that the page does not jump. */
  caption?: string;
  /** Less space between the cards. */
  isDense?: boolean;
  /** Beside the title. */
  action?: ReactNode;
  /** Pinned under the scrolling part. */
  footer?: ReactNode;
  /** False for a screen that brings its own list or map. */
  scrolls?: boolean;
  pull?: { refreshing: boolean; onRefresh: () => void };
  scrollRef?: Ref<ScrollView>;
  testID: string;
}>;

// A title that cannot scroll away keeps to one line on a small phone.
const MAX_PINNED_TITLE_SCALE = 1.15;

/** The view's distance from the top of the window, which KeyboardAvoidingView needs as its offset. */
function useTopOnScreen(): { top: number; ref: RefObject<View | null>; onLayout: () => void } {
  const ref = useRef<View>(null);
  const [top, setTop] = useState(0);
  return { top, ref, onLayout: () => ref.current?.measureInWindow((_x, y) => setTop(y)) };
}

export function Page(props: Props): ReactElement {
  const {
    title,
    subtitle,
    caption,
    action,
    footer,
    scrolls = true,
    isDense,
    pull,
    scrollRef,
    testID,
    children,
  } = props;
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { top, ...measured } = useTopOnScreen();
  const isTab = title !== undefined;
  const frame = {
    backgroundColor: palette.page,
    paddingTop: isTab ? insets.top : 0,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const column = [styles.column, isDense && styles.dense, { paddingBottom: SPACE.lg + (isTab ? 0 : insets.bottom) }];
  const content = (
    <>
      {isTab && (
        <PageTitle
          title={title}
          subtitle={subtitle}
          caption={caption}
          action={action}
          maxScale={scrolls ? undefined : MAX_PINNED_TITLE_SCALE}
        />
      )}
      {children}
    </>
  );
  return (
    <View {...measured} testID={testID} style={[styles.fill, frame]}>
      {/* Android draws edge to edge, so it no longer shrinks the window for the keyboard. */}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={styles.fill}>
        {scrolls ? (
          <ScrollView
            ref={scrollRef}
            contentContainerStyle={column}
            keyboardShouldPersistTaps="handled"
            // In a browser, the arrow keys scroll only an element that can take focus.
            tabIndex={Platform.OS === 'web' ? 0 : undefined}
            refreshControl={pull && <RefreshControl {...pull} tintColor={palette.primary} colors={[palette.primary]} />}
          >
            {content}
          </ScrollView>
        ) : (
          <View style={[column, styles.fill, styles.toTheEdge]}>{content}</View>
        )}
        {footer}
      </KeyboardAvoidingView>
    </View>
  );
}

type TitleProps = Pick<Props, 'title' | 'subtitle' | 'caption' | 'action'> & { maxScale?: number };

export function PageTitle({ title, subtitle, caption, action, maxScale }: TitleProps): ReactElement {
  return (
    <View>
      <View style={styles.titleRow}>
        <View style={styles.fill}>
          <AppText kind="title" role="heading" aria-level={1} maxFontSizeMultiplier={maxScale}>
            {title}
          </AppText>
          {caption !== undefined && (
            <AppText kind="caption" muted style={styles.caption} testID="page.caption">
              {caption}
            </AppText>
          )}
        </View>
        {action}
      </View>
      {subtitle !== undefined && <AppText muted>{subtitle}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // A list has its own bottom padding. Padding here would clip its rows above the page's edge.
  toTheEdge: { paddingBottom: 0 },
  column: { width: '100%', maxWidth: PAGE_MAX_WIDTH, alignSelf: 'center', padding: SPACE.lg, gap: SPACE.lg },
  dense: { paddingTop: SPACE.sm, gap: SPACE.md },
  caption: { minHeight: TYPE.caption.lineHeight },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.md,
    minHeight: TOUCH_SIZE,
  },
});
