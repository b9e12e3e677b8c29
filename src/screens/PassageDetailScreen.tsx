import { useLocalSearchParams } from 'expo-router';

import { Header } from '@/components/Header';
import { PassagePlaceholder } from '@/components/passage-detail/PassagePlaceholder';
import { PassageView } from '@/components/passage-detail/PassageView';
import { Screen } from '@/components/Screen';
import { useCamera } from '@/hooks/use-camera';
import { usePassage } from '@/hooks/use-passage';

export const PassageDetailScreen = () => {
  const { cameraId, passageId } = useLocalSearchParams<{
    cameraId: string;
    passageId: string;
  }>();
  const camera = useCamera(cameraId);
  const lookup = usePassage(cameraId, passageId);

  if (camera && lookup.state === 'found') {
    return (
      <PassageView
        camera={camera}
        passage={lookup.passage}
        passages={lookup.passages}
      />
    );
  }
  return (
    <Screen header={<Header title={camera?.name} />}>
      <PassagePlaceholder
        lookup={lookup}
        isCameraLinked={camera?.isRevoked === false}
      />
    </Screen>
  );
};
