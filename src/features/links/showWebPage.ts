import { t } from '../../i18n';
import { openWebPage } from '../../services/browser';
import { showToast } from '../../ui/Toast';

export function showWebPage(url: string): void {
  openWebPage(url).catch(() => showToast(t('common.linkFailed')));
}
