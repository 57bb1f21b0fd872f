import { SEARCH_RADII_MI, type SearchRadiusMi } from '@paddling/contract';
import { type ReactElement, type ReactNode, useState } from 'react';
import { FlatList, type ListRenderItem, StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import type { Point } from '../../lib/geo/point';
import type { Found } from '../../services/backend/browse';
import { canShowMaps } from '../../services/maps';
import { useUnits } from '../../store/preferences';
import { SPACE } from '../../theme/tokens';
import { ActionButton } from '../../ui/ActionButton';
import { EmptyView } from '../../ui/EmptyView';
import type { IconName } from '../../ui/Icon';
import { Pill, PillGroup } from '../../ui/Pill';
import { RowList } from '../../ui/Rows';
import { SectionTitle } from '../../ui/SectionTitle';
import { AppText } from '../../ui/AppText';
import { AccountRow } from '../account/AccountRows';
import type { Pin } from '../map/mapProps';
import { PinMap } from '../map/PinMap';
import { RefreshRow, usePullToRefresh } from './loading';
import { withinText } from './wording';

type Props<T> = {
  center: Point;
  radiusMi: SearchRadiusMi;
  onRadius: (radiusMi: SearchRadiusMi) => void;
  found: Found<T> | null;
  /** Says what was found, in words. */
  summary: string;
  advisory?: ReactNode;
  options: ReactNode;
  pending: ReactNode;
  empty: { icon: IconName; title: string; body: string; action: string; onAction: () => void };
  pinFor: (item: T) => Pin;
  renderRow: ListRenderItem<T>;
};

const VIEWS = ['map', 'list'] as const;

// Renders few rows at a time, so that a long list scrolls smoothly.
const PACING = { initialNumToRender: 8, maxToRenderPerBatch: 4, updateCellsBatchingPeriod: 16, windowSize: 5 };

/** Search results as a map or a list. The controls scroll with them, so that large text leaves room. */
export function NearbyResults<T extends { id: string }>(props: Props<T>): ReactElement {
  const { center, radiusMi, onRadius, found, summary, advisory, options, pending, empty, pinFor, renderRow } = props;
  const [view, setView] = useState<(typeof VIEWS)[number]>(canShowMaps() ? 'map' : 'list');
  const pull = usePullToRefresh();
  const units = useUnits();
  const items = found?.items ?? [];
  const widerMi = SEARCH_RADII_MI.find((miles) => miles > radiusMi);

  const header = (
    <View style={styles.header}>
      {advisory}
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
      {found !== null && <RefreshRow text={summary} testID="nearby.summary" />}
      {found?.truncated && <AppText kind="captionStrong">{t('nearby.truncated')}</AppText>}
    </View>
  );

  const inPlaceOfRows = (): ReactNode => {
    if (found === null) return pending;
    return (
      <>
        {view === 'map' && (
          <PinMap look="search" label={summary} center={center} radiusMi={radiusMi} pins={items.map(pinFor)} />
        )}
        {items.length === 0 && (
          <EmptyView icon={view === 'map' ? undefined : empty.icon} title={empty.title} body={empty.body}>
            {widerMi !== undefined && (
              <ActionButton
                label={t('nearby.widen', { within: withinText(widerMi, units) })}
                onPress={() => onRadius(widerMi)}
              />
            )}
            <ActionButton look="outlined" label={empty.action} onPress={empty.onAction} />
          </EmptyView>
        )}
      </>
    );
  };

  return (
    <FlatList
      {...PACING}
      {...pull}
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
