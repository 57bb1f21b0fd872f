import { openBrowserAsync } from 'expo-web-browser';
import type { ReactElement } from 'react';

import { t } from '../../i18n';
import { usePalette } from '../../theme/usePalette';
import { IconLine } from '../../ui/IconLine';
import { Tappable } from '../../ui/Tappable';
import { showToast } from '../../ui/Toast';

/** In the phone's in-app browser. */
export function showWebPage(url: string): void {
  openBrowserAsync(url).catch(() => showToast(t('common.linkFailed')));
}

type Props = { label: string; url: string };

// Lets a long host name wrap at its dots in large text.
const breakable = (label: string): string => label.replaceAll('.', '.\u200b');

export function WebLink({ label, url }: Props): ReactElement {
  const palette = usePalette();
  return (
    <Tappable
      role="link"
      aria-label={label}
      accessibilityHint={t('common.opensBrowser')}
      onPress={() => showWebPage(url)}
    >
      <IconLine icon="open-in-new" kind="captionStrong" color={palette.primary} text={breakable(label)} />
    </Tappable>
  );
}
