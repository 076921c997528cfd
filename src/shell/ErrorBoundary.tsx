import { Component, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, EmptyState, PageFrame } from '@/kit';
import { t } from '@/wording';

type ErrorBoundaryState = { hasFailed: boolean };

/** Trying again mounts the navigation afresh, which leaves the screen that failed. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state = { hasFailed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true };
  }

  render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <PageFrame>
        <View role="alert" className="flex-1 justify-center p-5">
          <EmptyState
            icon="alert"
            title={t('shell.crashTitle')}
            message={t('shell.crashMessage')}
            action={
              <Button label={t('common.tryAgain')} onPress={() => this.setState({ hasFailed: false })} />
            }
          />
        </View>
      </PageFrame>
    );
  }
}
