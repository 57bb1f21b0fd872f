// Waiting for the server's data, and asking for it again.
import { useIsFetching, type UseQueryResult } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import { queryClient } from '../../services/backend/queryClient';
import { explain } from '../../services/backend/request';
import { SPACE } from '../../theme/tokens';
import { IconButton } from '../../ui/IconButton';
import { Spinner } from '../../ui/Spinner';
import { ErrorMessage } from '../../ui/ErrorMessage';
import { AppText } from '../../ui/AppText';

type Props = {
  query: UseQueryResult<unknown>;
  loading?: string;
  /** What the failure means for the user. It is shown before the cause. */
  failed?: string;
};

/** Shown in place of server data: a spinner while it loads, or the error with a retry. */
export function Pending({ query, loading, failed = '' }: Props): ReactElement {
  if (!query.isError || query.isFetching) return <Spinner label={loading} />;
  return <ErrorMessage message={`${failed} ${explain(query.error)}`.trim()} onRetry={() => void query.refetch()} />;
}

// A query is active only while its screen is in front.
const reloadScreen = (): Promise<void> => queryClient.refetchQueries({ type: 'active' });

export function usePullToRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = (): void => {
    setRefreshing(true);
    void reloadScreen().finally(() => setRefreshing(false));
  };
  return { refreshing, onRefresh };
}

/** For where pull-to-refresh is not available: in a browser, over a map, or with a screen reader. */
export function RefreshButton(): ReactElement {
  const isBusy = useIsFetching({ type: 'active' }) > 0;
  return <IconButton icon="refresh" label={t('nearby.refresh')} busy={isBusy} onPress={() => void reloadScreen()} />;
}

/** A line that says what a list holds, with its refresh button. */
export function RefreshRow({ text, testID }: { text: string; testID?: string }): ReactElement {
  return (
    <View style={styles.row}>
      <AppText kind="caption" muted testID={testID}>
        {text}
      </AppText>
      <RefreshButton />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACE.md },
});
