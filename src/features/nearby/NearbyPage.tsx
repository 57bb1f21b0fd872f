import type { ReactElement, ReactNode } from 'react';

import { t } from '../../i18n';
import type { PostKind } from '../../services/backend/posts';
import { type Place, useActivePlace } from '../../store/conditions';
import { IconButton } from '../../ui/IconButton';
import { Page } from '../../ui/Page';
import { LocationPrompt } from '../location/LocationPrompt';

type Props = {
  name: PostKind['name'];
  onAdd: () => void;
  footer?: ReactNode;
  children: (place: Place) => ReactNode;
};

/** The frame of the Launches and Hazards tabs. */
export function NearbyPage({ name, onAdd, footer, children }: Props): ReactElement {
  const place = useActivePlace();
  return (
    <Page
      title={t(`${name}.title`)}
      action={<IconButton icon="plus" label={t(`${name}.add`)} onPress={onAdd} testID={`${name}.add`} />}
      scrolls={place === null}
      footer={footer}
      testID={`${name}.screen`}
    >
      {place === null ? <LocationPrompt /> : children(place)}
    </Page>
  );
}
