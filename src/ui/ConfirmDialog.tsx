import type { ReactElement } from 'react';

import { t } from '../i18n';
import { ActionButton } from './ActionButton';
import { Sheet } from './Sheet';
import { ErrorMessage } from './ErrorMessage';
import { AppText } from './AppText';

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

/** Confirms a destructive action. It cannot be canceled once started, so the sheet stays open for the result. */
export function ConfirmDialog({ title, body, confirmLabel, onConfirm, onCancel, busy, error }: Props): ReactElement {
  return (
    <Sheet title={title} onClose={() => busy || onCancel()} testID="confirm.sheet">
      <AppText>{body}</AppText>
      {error !== undefined && <ErrorMessage message={error} />}
      <ActionButton look="destructive" label={confirmLabel} onPress={onConfirm} busy={busy} testID="confirm.yes" />
      <ActionButton look="outlined" label={t('common.cancel')} onPress={onCancel} disabled={busy} testID="confirm.no" />
    </Sheet>
  );
}
