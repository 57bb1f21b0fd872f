import { SEARCH_RADII_MI, type SearchRadiusMi } from '@paddling/contract';
import { type PropsWithChildren, type ReactElement, useState } from 'react';

import { t } from '../../i18n';
import { formatDistance } from '../../i18n/format';
import { useUnits } from '../../store/preferences';
import { ActionButton } from '../../ui/ActionButton';
import { Pill } from '../../ui/Pill';
import { Sheet } from '../../ui/Sheet';
import { OneOf } from '../forms/Choices';

type Props = PropsWithChildren<{
  radiusMi: SearchRadiusMi;
  onRadius: (radiusMi: SearchRadiusMi) => void;
  filterCount?: number;
}>;

/** A pill that opens the radius, and any filters among its children, in a sheet. */
export function SearchOptions({ radiusMi, onRadius, filterCount = 0, children }: Props): ReactElement {
  const units = useUnits();
  const [isOpen, setOpen] = useState(false);
  const radius = formatDistance(radiusMi, units);
  return (
    <>
      <Pill
        role="button"
        icon="tune-variant"
        label={filterCount === 0 ? radius : t('nearby.filtered', { radius, count: filterCount })}
        onPress={() => setOpen(true)}
        testID="nearby.options"
      />
      {isOpen && (
        <Sheet title={t('nearby.options')} onClose={() => setOpen(false)}>
          <OneOf
            label={t('nearby.radius')}
            options={SEARCH_RADII_MI}
            nameOf={(miles) => formatDistance(miles, units)}
            value={radiusMi}
            onChange={onRadius}
          />
          {children}
          <ActionButton label={t('nearby.done')} onPress={() => setOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
