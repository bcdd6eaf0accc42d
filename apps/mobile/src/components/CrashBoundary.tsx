import { Component, type ReactNode } from 'react';
import { i18n } from '../i18n';
import { reportCrash } from '../services/crashReports';
import { Button, EmptyState, Page } from './kit';

/** The recorder lives outside React, so a race goes on behind this. */
export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override componentDidCatch(error: unknown): void {
    reportCrash(error);
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <Page>
        <EmptyState
          icon="bandage-outline"
          title={i18n.t('common.crash.title')}
          message={i18n.t('common.crash.message')}
        >
          <Button
            label={i18n.t('common.crash.reopen')}
            onPress={() => this.setState({ crashed: false })}
          />
        </EmptyState>
      </Page>
    );
  }
}
