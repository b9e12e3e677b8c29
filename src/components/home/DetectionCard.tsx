import { router } from 'expo-router';

import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Skeleton } from '@/components/Skeleton';
import { useDetection } from '@/hooks/use-detection';

const LEVEL_LABELS = { low: 'Low', medium: 'Medium', high: 'High' };

interface DetectionCardProps {
  cameraId: string;
}

export const DetectionCard = ({ cameraId }: DetectionCardProps) => {
  const detection = useDetection(cameraId);
  if (!detection) return <Skeleton className="h-[69px] rounded-card" />;
  const { enabled, level } = detection.confirmedSettings;
  return (
    <Card className="py-1">
      <Row
        icon={enabled ? 'motion-sensor' : 'motion-sensor-off'}
        iconColor={enabled ? 'accent' : 'muted'}
        title={enabled ? 'Detection on' : 'Detection off'}
        subtitle={`${LEVEL_LABELS[level]} sensitivity`}
        onPress={() => router.navigate('/settings')}
      />
    </Card>
  );
};
