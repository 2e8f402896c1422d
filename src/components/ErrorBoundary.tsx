import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { StandalonePage } from './StandalonePage';
import { EmptyState } from './States';

function CrashPage({ onRestart }: { onRestart: () => void }) {
  const { t } = useTranslation();
  return (
    <StandalonePage>
      <EmptyState
        icon="wrench-outline"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
      >
        <Button
          icon="refresh"
          label={t('common.crash.restart')}
          onPress={onRestart}
        />
      </EmptyState>
    </StandalonePage>
  );
}

interface ErrorBoundaryProps {
  /** Discards the state that may have caused the error, before `children` mount again. */
  onRestart: () => void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  { hasError: boolean }
> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  private restart = () => {
    this.props.onRestart();
    this.setState({ hasError: false });
  };

  override render() {
    return this.state.hasError ? (
      <CrashPage onRestart={this.restart} />
    ) : (
      this.props.children
    );
  }
}
