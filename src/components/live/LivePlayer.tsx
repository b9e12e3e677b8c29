import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { StatusBadge } from '@/components/StatusBadge';
import type { LivePlayback } from '@/hooks/use-live-playback';

import { LiveOverlay } from './LiveOverlay';
import { LiveVideo } from './LiveVideo';

interface LivePlayerProps extends PropsWithChildren {
  playback: LivePlayback;
  /** Shown beside "LIVE" where no header names the camera. */
  label?: string;
}

/** The live picture with all of its states, filling its parent. `children` are controls laid over it. */
export const LivePlayer = ({ playback, label, children }: LivePlayerProps) => (
  <View className="flex-1 overflow-hidden bg-black">
    <LiveVideo key={playback.session?.id} playback={playback} />
    <LiveOverlay playback={playback} />
    <View className="absolute inset-x-3 top-3 flex-row gap-1.5">
      {playback.phase === 'playing' && (
        <StatusBadge label="LIVE" dotColor="live" />
      )}
      {playback.phase === 'paused' && (
        <StatusBadge label="Paused while you speak" dotColor="accent" />
      )}
      {label !== undefined && <StatusBadge label={label} className="shrink" />}
    </View>
    {children}
  </View>
);
