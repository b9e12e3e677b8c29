import { useState } from 'react';

import { sharePassagePhoto } from '@/actions/share';
import type { Passage } from '@/api/types';
import { IconButton } from '@/components/IconButton';

interface ShareButtonProps {
  passage: Passage;
  cameraName: string;
}

export const ShareButton = ({ passage, cameraName }: ShareButtonProps) => {
  const [isSharing, setIsSharing] = useState(false);

  const sharePhoto = async () => {
    setIsSharing(true);
    await sharePassagePhoto(passage, cameraName);
    setIsSharing(false);
  };

  return (
    <IconButton
      icon="share-variant"
      label="Share photo"
      disabled={isSharing}
      onPress={sharePhoto}
    />
  );
};
