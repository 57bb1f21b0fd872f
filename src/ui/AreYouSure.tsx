import type { ReactElement } from 'react';

import { t } from '../i18n';
import { ActionButton } from './ActionButton';
import { Sheet } from './Sheet';
import { Trouble } from './Trouble';
import { Words } from './Words';

type Props = {
  title: string;
  body: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  busy?: boolean;
  /** Shown in the sheet, since a toast would be hidden behind it. */
  error?: string;
};

/** Confirms a destructive action. Once that is under way it cannot be called back, so the sheet stays for the result. */
export function AreYouSure({ title, body, confirmLabel, onConfirm, onCancel, busy, error }: Props): ReactElement {
  return (
    <Sheet title={title} onClose={() => busy || onCancel()} testID="confirm.sheet">
      <Words>{body}</Words>
      {error !== undefined && <Trouble message={error} />}
      <ActionButton look="destructive" label={confirmLabel} onPress={onConfirm} busy={busy} testID="confirm.yes" />
      <ActionButton look="outlined" label={t('common.cancel')} onPress={onCancel} disabled={busy} testID="confirm.no" />
    </Sheet>
  );
}
