import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { t } from '../../i18n';
import { AreYouSure } from '../../ui/AreYouSure';

type Props = { hasUnsaved: boolean };

/** Asks before the back button or a swipe throws work away. */
export function LeaveGuard({ hasUnsaved }: Props): ReactElement | null {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsaved, ({ data }) => setLeaving(data.action));
  if (leaving === null) return null;
  return (
    <AreYouSure
      title={t('posting.discardTitle')}
      body={t('posting.discardBody')}
      confirmLabel={t('posting.discard')}
      onConfirm={() => {
        setLeaving(null);
        navigation.dispatch(leaving);
      }}
      onCancel={() => setLeaving(null)}
    />
  );
}
