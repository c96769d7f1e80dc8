import { Component, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { CenteredLayout } from '@/components/ui/CenteredLayout';
import { MessageCard } from '@/components/ui/MessageCard';
import { i18n } from '@/locales/i18n';

interface Props {
  children: ReactNode;
  onBack?: () => void;
}

/** Replaces a screen that failed to render. React itself logs the error. */
export class ErrorBoundary extends Component<Props, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    const { children, onBack } = this.props;
    if (!this.state.hasError) return children;
    return (
      <CenteredLayout>
        <MessageCard
          icon="alert-triangle"
          tone="warning"
          title={i18n.t('common.crash.title')}
          message={i18n.t('common.crash.message')}
        >
          <Button label={i18n.t('common.retry')} onPress={() => this.setState({ hasError: false })} />
          {onBack && <Button label={i18n.t('common.back')} variant="text" onPress={onBack} />}
        </MessageCard>
      </CenteredLayout>
    );
  }
}
