import { startSetup } from '@/actions/setup';
import { Row } from '@/components/Row';
import { openSetup } from '@/hooks/navigation';

interface RerunSetupRowProps {
  cameraId: string;
}

export const RerunSetupRow = ({ cameraId }: RerunSetupRowProps) => {
  const rerunSetup = () => {
    startSetup(cameraId);
    openSetup(cameraId);
  };
  return (
    <Row
      title="Run setup again"
      subtitle="After moving the camera"
      onPress={rerunSetup}
    />
  );
};
