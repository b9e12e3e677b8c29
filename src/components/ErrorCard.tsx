import { getErrorMessage } from '@/api/errors';

import { Card } from './Card';
import { Row } from './Row';

interface ErrorCardProps {
  title: string;
  error: unknown;
  onRetry: () => void;
}

/** Replaces one card whose content failed to load. */
export const ErrorCard = ({ title, error, onRetry }: ErrorCardProps) => (
  <Card className="py-1">
    <Row
      icon="cloud-alert-outline"
      iconColor="warning"
      title={title}
      subtitle={getErrorMessage(error)}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  </Card>
);
