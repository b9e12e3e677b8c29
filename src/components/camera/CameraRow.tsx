import { PassagePhoto } from '@/components/passages/PassagePhoto';
import { Row, type RowProps } from '@/components/Row';
import { useOnlineDisplay } from '@/hooks/use-online-display';
import { usePassages } from '@/hooks/use-passages';
import type { Camera } from '@/stores/cameras.store';

interface CameraRowProps extends Omit<RowProps, 'title'> {
  camera: Camera;
}

/** A camera with its last photo and online state. */
export const CameraRow = ({ camera, ...props }: CameraRowProps) => {
  const { label } = useOnlineDisplay(camera);
  const [lastPassage] = usePassages(camera.id);
  return (
    <Row
      title={camera.name}
      subtitle={label}
      leading={
        <PassagePhoto
          passage={lastPassage}
          size="thumb"
          className="h-11 w-[72px] rounded-[10px]"
        />
      }
      {...props}
    />
  );
};
