import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { formatPosition, type Position } from '@/helpers/position';

interface PositionCardProps {
  position: Position;
}

export const PositionCard = ({ position }: PositionCardProps) => (
  <Card>
    <Row
      icon="map-marker"
      iconColor="vehicle"
      title={formatPosition(position)}
      subtitle="Location, kept on this phone only"
    />
  </Card>
);
