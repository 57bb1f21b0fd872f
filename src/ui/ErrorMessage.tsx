import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../i18n';
import { RADIUS, SPACE } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { ActionButton } from './ActionButton';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { useAnnouncement } from './useAnnouncement';
import { AppText } from './AppText';

type Props = { message: string; onRetry?: () => void; testID?: string };

/** An error, with its retry where one can help. */
export function ErrorMessage({ message, onRetry, testID }: Props): ReactElement {
  useAnnouncement(message);
  const { danger } = usePalette();
  return (
    <View role="alert" testID={testID} style={[styles.box, { backgroundColor: danger.tint, borderColor: danger.ink }]}>
      <AppText color={danger.ink}>{message}</AppText>
      {onRetry && <ActionButton look="outlined" label={t('common.retry')} onPress={onRetry} />}
    </View>
  );
}

type UnavailableProps = { source: string; onRetry: () => void; testID: string };

/** A failed source's "Unavailable, retry", which is itself the button. */
export function Unavailable({ source, onRetry, testID }: UnavailableProps): ReactElement {
  const { danger } = usePalette();
  return (
    <Tappable
      aria-label={t('common.retrySource', { source })}
      onPress={onRetry}
      testID={testID}
      style={[styles.box, styles.row, { backgroundColor: danger.tint, borderColor: danger.ink }]}
    >
      <AppText kind="strong" color={danger.ink}>
        {t('common.unavailable')}
      </AppText>
      <Icon name="refresh" color={danger.ink} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  box: { borderWidth: 1, borderRadius: RADIUS.control, padding: SPACE.md, gap: SPACE.md },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
