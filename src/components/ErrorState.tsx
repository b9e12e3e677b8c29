import { getErrorMessage } from '@/api/errors';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title: string;
  error: unknown;
  onRetry: () => void;
}

/** Fills a screen whose content failed to load. */
export const ErrorState = ({ title, error, onRetry }: ErrorStateProps) => (
  <EmptyState
    icon="cloud-alert-outline"
    iconColor="warning"
    title={title}
    message={getErrorMessage(error)}
    action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
  />
);
