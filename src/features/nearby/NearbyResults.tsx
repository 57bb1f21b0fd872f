import { type ReactElement, type ReactNode, useState } from 'react';
import { FlatList, type ListRenderItem, StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import type { Point } from '../../lib/geo/point';
import type { Found } from '../../services/backend/browse';
import { canShowMaps } from '../../services/maps';
import { SPACE } from '../../theme/tokens';
import { Pill, PillGroup } from '../../ui/Pill';
import { RowList } from '../../ui/Rows';
import { SectionTitle } from '../../ui/SectionTitle';
import { Words } from '../../ui/Words';
import { AccountRow } from '../account/AccountRow';
import type { Pin } from '../map/mapProps';
import { WaterMap } from '../map/WaterMap';

type Props<T> = {
  center: Point;
  radiusMi: number;
  found: Found<T> | null;
  /** Says what was found, in words. */
  summary: string;
  notice?: ReactNode;
  options: ReactNode;
  pending: ReactNode;
  empty: ReactNode;
  pinFor: (item: T) => Pin;
  renderRow: ListRenderItem<T>;
};

const VIEWS = ['map', 'list'] as const;

// Small batches and a short window keep each task brief while a long list scrolls.
const PACING = { initialNumToRender: 8, maxToRenderPerBatch: 4, updateCellsBatchingPeriod: 16, windowSize: 5 };

/** Search results as a map or a list. The controls scroll with them, so that large text leaves room. */
export function NearbyResults<T extends { id: string }>(props: Props<T>): ReactElement {
  const { center, radiusMi, found, summary, notice, options, pending, empty, pinFor, renderRow } = props;
  const [view, setView] = useState<(typeof VIEWS)[number]>(canShowMaps() ? 'map' : 'list');
  const items = found?.items ?? [];

  const header = (
    <View style={styles.header}>
      {notice}
      <View style={styles.controls}>
        {canShowMaps() && (
          <PillGroup label={t('nearby.view')}>
            {VIEWS.map((name) => (
              <Pill key={name} label={t(`nearby.${name}`)} chosen={name === view} onPress={() => setView(name)} />
            ))}
          </PillGroup>
        )}
        {options}
      </View>
      {items.length > 0 && (
        <Words kind="caption" muted testID="nearby.summary">
          {summary}
        </Words>
      )}
      {found?.truncated && <Words kind="captionStrong">{t('nearby.truncated')}</Words>}
    </View>
  );

  const inPlaceOfRows = (): ReactNode => {
    if (found === null) return pending;
    if (items.length === 0) return empty;
    return <WaterMap look="search" label={summary} center={center} radiusMi={radiusMi} pins={items.map(pinFor)} />;
  };

  return (
    <FlatList
      {...PACING}
      data={view === 'list' ? items : []}
      renderItem={renderRow}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={header}
      ListEmptyComponent={<View style={styles.grow}>{inPlaceOfRows()}</View>}
      ListFooterComponent={Footer}
      contentContainerStyle={styles.grow}
      // Android can crash when it detaches a map that has scrolled out of sight.
      removeClippedSubviews={false}
      testID="nearby.results"
    />
  );
}

function Gap(): ReactElement {
  return <View style={styles.gap} />;
}

function Footer(): ReactElement {
  return (
    <View style={styles.footer}>
      <SectionTitle title={t('account.title')} />
      <RowList>
        <AccountRow />
      </RowList>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.md, paddingBottom: SPACE.md },
  controls: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACE.sm },
  grow: { flexGrow: 1 },
  gap: { height: SPACE.sm },
  footer: { paddingVertical: SPACE.lg, gap: SPACE.md },
});
