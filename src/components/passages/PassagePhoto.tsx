import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import type { Passage } from '@/api/types';
import { Icon } from '@/components/Icon';
import { usePhotoUri } from '@/hooks/use-photo-uri';

interface PassagePhotoProps {
  passage: Passage | undefined;
  /** `photo` shows the thumbnail until the full photo has loaded. */
  size: 'thumb' | 'photo';
  /** Sets the dimensions and the radius. */
  className: string;
  contentFit?: 'cover' | 'contain';
}

/** Decorative: the passage's sentence describes it. */
export const PassagePhoto = ({
  passage,
  size,
  className,
  contentFit,
}: PassagePhotoProps) => {
  const thumbnail = usePhotoUri(passage, 'thumb');
  const photo = usePhotoUri(size === 'photo' ? passage : undefined, 'photo');
  const uri = photo.uri ?? thumbnail.uri;
  return (
    <View
      className={`items-center justify-center overflow-hidden bg-raised ${className}`}
    >
      {!passage && <Icon name="cctv" color="muted" />}
      {!uri && thumbnail.hasFailed && (
        <View accessible role="img" aria-label="Photo unavailable">
          <Icon name="image-off-outline" color="muted" />
        </View>
      )}
      {uri !== undefined && (
        <Image
          source={uri}
          onError={(photo.uri ? photo : thumbnail).handleImageError}
          contentFit={contentFit}
          recyclingKey={passage?.id}
          cachePolicy="memory"
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
};
