import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title: string;
  message?: string;
  onRetry: () => void;
}

export const ErrorState = ({
  title,
  message = 'Check your connection, then try again.',
  onRetry,
}: ErrorStateProps) => (
  <EmptyState
    icon="cloud-alert-outline"
    iconColor="warning"
    title={title}
    message={message}
    action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
  />
);
