import { t } from 'i18next';
import { Component, type ReactNode } from 'react';
import { crashReports } from '../platform/crashReports';
import { connectionLog } from '../utils/connectionLog';
import { Button, EmptyState, Screen } from './kit';

type Props = { children: ReactNode };
type State = { crashed: boolean };

/** Contains a fault in drawing, so that one broken screen or panel does not end a call. */
export class CrashBoundary extends Component<Props, State> {
  state: State = { crashed: false };

  static getDerivedStateFromError(): State {
    return { crashed: true };
  }

  componentDidCatch(error: Error): void {
    connectionLog.add('device', `a screen failed: ${error.name}`);
    crashReports.record(error);
  }

  render(): ReactNode {
    return this.state.crashed ? (
      <Screen>
        <EmptyState
          icon="alert-circle-outline"
          title={t('crash.title', { ns: 'desk' })}
          hint={t('crash.hint', { ns: 'desk' })}
          action={
            <Button
              label={t('retry')}
              onPress={() => this.setState({ crashed: false })}
            />
          }
        />
      </Screen>
    ) : (
      this.props.children
    );
  }
}
