import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { t } from '../i18n';
import { ActionButton } from '../ui/ActionButton';
import { EmptyView } from '../ui/EmptyView';
import { Page } from '../ui/Page';

type State = { crashed: boolean };

/** The error boundary. It shows and logs nothing of the error, which could hold a coordinate. */
export class CrashGuard extends Component<PropsWithChildren, State> {
  override state: State = { crashed: false };

  static getDerivedStateFromError(): State {
    return { crashed: true };
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <Page title={t('common.appName')} testID="crash.screen">
        <EmptyView icon="alert-circle-outline" title={t('crash.title')} body={t('crash.body')}>
          <ActionButton label={t('crash.action')} onPress={() => this.setState({ crashed: false })} />
        </EmptyView>
      </Page>
    );
  }
}
