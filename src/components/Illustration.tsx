import { Image } from 'expo-image';
import type { PropsWithChildren } from 'react';

import cameraOffline from '../../assets/illustrations/camera-offline.svg';
import emptyPassages from '../../assets/illustrations/empty-passages.svg';
import mount from '../../assets/illustrations/mount.svg';
import noCard from '../../assets/illustrations/no-card.svg';
import walk from '../../assets/illustrations/walk.svg';
import { Card } from './Card';

const SOURCES = { cameraOffline, emptyPassages, mount, noCard, walk };

export type IllustrationName = keyof typeof SOURCES;

interface IllustrationProps extends PropsWithChildren {
  name: IllustrationName;
}

/** A decorative drawing on a card. `children` are absolutely positioned labels. */
export const Illustration = ({ name, children }: IllustrationProps) => (
  <Card aria-hidden className="aspect-[342/200] w-full">
    <Image
      source={SOURCES[name]}
      accessibilityLabel=""
      contentFit="contain"
      style={{ flex: 1 }}
    />
    {children}
  </Card>
);
