import { router } from 'expo-router';

import { Banner } from '@/components/Banner';
import { useDetection } from '@/hooks/use-detection';

interface DetectionOffBannerProps {
  cameraId: string;
}

/** Renders only while the camera has confirmed that detection is off. */
export const DetectionOffBanner = ({ cameraId }: DetectionOffBannerProps) => {
  const detection = useDetection(cameraId);
  if (!detection || detection.confirmedSettings.enabled) return null;
  return (
    <Banner
      icon="motion-sensor-off"
      title="Detection off"
      detail={detection.enabled ? 'Waiting to turn on' : 'No new passages'}
      action={{ label: 'Change', onPress: () => router.navigate('/settings') }}
      className="mx-4 mb-2"
    />
  );
};
