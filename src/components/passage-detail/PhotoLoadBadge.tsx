import type { Passage } from '@/api/types';
import { StatusBadge } from '@/components/StatusBadge';
import { usePhotoUri } from '@/hooks/use-photo-uri';

interface PhotoLoadBadgeProps {
  passage: Passage;
}

/** Shown until the full photo replaces the thumbnail, so that the owner never takes one for the other. */
export const PhotoLoadBadge = ({ passage }: PhotoLoadBadgeProps) => {
  const { uri, hasFailed } = usePhotoUri(passage, 'photo');
  if (uri) return null;
  return (
    <StatusBadge
      label={hasFailed ? 'Full photo unavailable' : 'Loading full photo…'}
      dotColor={hasFailed ? 'warning' : undefined}
      className="absolute bottom-3 left-3"
    />
  );
};
