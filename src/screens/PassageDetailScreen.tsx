import { router, useLocalSearchParams } from 'expo-router';
import { ScrollView } from 'react-native';

import type { Passage } from '@/api/types';
import { Header } from '@/components/Header';
import { NeighbourStrip } from '@/components/passage-detail/NeighbourStrip';
import { PassageActions } from '@/components/passage-detail/PassageActions';
import { PassagePlaceholder } from '@/components/passage-detail/PassagePlaceholder';
import { PassageSummary } from '@/components/passage-detail/PassageSummary';
import { PassagePhoto } from '@/components/passages/PassagePhoto';
import { Screen } from '@/components/Screen';
import { useCamera } from '@/hooks/use-camera';
import { usePassage } from '@/hooks/use-passage';
import { usePassages } from '@/hooks/use-passages';

const showPassage = ({ id }: Passage) => router.setParams({ passageId: id });

export const PassageDetailScreen = () => {
  const { cameraId, passageId } = useLocalSearchParams<{
    cameraId: string;
    passageId: string;
  }>();
  const camera = useCamera(cameraId);
  const passages = usePassages(cameraId);
  const lookup = usePassage(cameraId, passageId);

  if (lookup.state !== 'found') {
    return (
      <Screen header={<Header title={camera?.name} />}>
        <PassagePlaceholder
          lookup={lookup}
          isCameraLinked={camera?.isRevoked === false}
        />
      </Screen>
    );
  }

  const { passage } = lookup;
  return (
    <Screen header={<Header title={camera?.name} />} scrollable={false}>
      <PassagePhoto
        passage={passage}
        size="photo"
        className="aspect-video w-full"
      />
      <ScrollView contentContainerClassName="grow justify-between gap-4 px-4 pb-3 pt-5">
        <PassageSummary passage={passage} />
        <NeighbourStrip
          passages={passages}
          current={passage}
          onSelect={showPassage}
        />
      </ScrollView>
      <PassageActions passage={passage} />
    </Screen>
  );
};
