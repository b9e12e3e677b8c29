import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { useStreamRestriction } from '@/hooks/use-stream-restriction';

interface WalkAdviceProps {
  cameraId: string;
}

/** The likely reason that no passage arrived. */
export const WalkAdvice = ({ cameraId }: WalkAdviceProps) => {
  const restriction = useStreamRestriction(cameraId);
  if (restriction) {
    return (
      <RowGroup>
        <Row
          icon={restriction.icon}
          iconColor="warning"
          title={restriction.title}
          subtitle={restriction.message}
        />
      </RowGroup>
    );
  }
  return (
    <RowGroup>
      <Row
        icon="walk"
        iconColor="warning"
        title="Walk across, not towards it"
        subtitle="It notices sideways movement best."
      />
      <Row
        icon="angle-acute"
        iconColor="warning"
        title="Tilt the camera down a little"
        subtitle="It should see the ground 5 m away."
      />
    </RowGroup>
  );
};
