import { t } from '../../i18n';
import { openLocationSettings } from '../../services/location/systemSettings';
import { showToast } from '../../ui/Toast';

export function showLocationSettings(scope: 'app' | 'device'): void {
  openLocationSettings(scope).catch(() => showToast(t('location.settingsByHand')));
}
