import { refreshAllCameras } from '@/actions/refresh';
import { formatDayAndTime } from '@/helpers/time';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useLastUpdatedAt } from '@/hooks/use-last-updated-at';
import { useNow } from '@/hooks/use-now';

import { Banner } from './Banner';

interface OfflineBannerProps {
  cameraId: string;
}

/** Renders nothing while the phone can reach the relay. */
export const OfflineBanner = ({ cameraId }: OfflineBannerProps) => {
  const isOffline = useIsOffline();
  const lastUpdatedAt = useLastUpdatedAt(cameraId);
  const now = useNow();
  if (!isOffline) return null;
  return (
    <Banner
      icon="cloud-off-outline"
      title="Offline"
      detail={
        lastUpdatedAt && `Last updated ${formatDayAndTime(lastUpdatedAt, now)}`
      }
      action={{ label: 'Retry', onPress: refreshAllCameras }}
      className="mx-4 mt-2"
    />
  );
};
