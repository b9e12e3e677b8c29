import { Redirect } from 'expo-router';

import { RevokedState } from '@/components/camera/RevokedState';
import { Header } from '@/components/Header';
import { PhoneList } from '@/components/linked-phones/PhoneList';
import { OfflineBanner } from '@/components/OfflineBanner';
import { Screen } from '@/components/Screen';
import { useSelectedCamera } from '@/hooks/use-selected-camera';

export const LinkedPhonesScreen = () => {
  const camera = useSelectedCamera();
  if (!camera) return <Redirect href="/" />;
  const header = (
    <>
      <OfflineBanner cameraId={camera.id} />
      <Header title="Linked phones" />
    </>
  );
  return (
    <Screen header={header} contentKey={camera.id}>
      {camera.isRevoked ? (
        <RevokedState camera={camera} />
      ) : (
        <PhoneList camera={camera} />
      )}
    </Screen>
  );
};
