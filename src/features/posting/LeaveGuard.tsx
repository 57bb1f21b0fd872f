import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { t } from '../../i18n';
import { ConfirmDialog } from '../../ui/ConfirmDialog';

type Props = { hasUnsaved: boolean; isSaving: boolean; mayBeSaved: boolean };

/** Asks before the back button or a swipe throws work away. */
export function LeaveGuard({ hasUnsaved, isSaving, mayBeSaved }: Props): ReactElement | null {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsaved || isSaving, ({ data }) => setLeaving(data.action));
  if (leaving === null) return null;
  const whenIdle = mayBeSaved ? 'abandon' : 'discard';
  const question = isSaving ? 'leave' : whenIdle;
  return (
    <ConfirmDialog
      title={t(`posting.${question}Title`)}
      body={t(`posting.${question}Body`)}
      confirmLabel={t(`posting.${question}`)}
      onConfirm={() => {
        setLeaving(null);
        navigation.dispatch(leaving);
      }}
      onCancel={() => setLeaving(null)}
    />
  );
}
