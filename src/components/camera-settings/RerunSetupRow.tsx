import { startSetup } from '@/actions/setup';
import { ValueRow } from '@/components/ValueRow';
import { openSetup } from '@/hooks/navigation';

interface RerunSetupRowProps {
  cameraId: string;
}

export const RerunSetupRow = ({ cameraId }: RerunSetupRowProps) => {
  const rerunSetup = () => {
    startSetup(cameraId);
    openSetup(cameraId);
  };
  return <ValueRow label="Run setup again" onPress={rerunSetup} />;
};
