import { View } from 'react-native';

import type { SignalQuality } from '@/api/types';
import { Card } from '@/components/Card';
import { IconDisc } from '@/components/IconDisc';
import { ProgressRing } from '@/components/ProgressRing';
import { SignalBars } from '@/components/SignalBars';
import { Text } from '@/components/Text';
import { SIGNAL_TIMEOUT_MS, type SignalPhase } from '@/helpers/setup-phases';
import { SIGNAL_DISPLAY } from '@/helpers/status-display';
import { formatCountdown } from '@/helpers/time';
import { useAnnouncement } from '@/hooks/use-announcement';

import { ReadingAge } from './ReadingAge';
import type { SignalContent } from './signal-content';

const GRAPHIC_SIZE = 104;
const DISC_SIZE = 64;

interface GraphicProps {
  phase: SignalPhase<SignalQuality>;
}

/** Bars are drawn for a current reading only. */
const Graphic = ({ phase }: GraphicProps) => {
  switch (phase.name) {
    case 'measured': {
      const { barCount, color } = SIGNAL_DISPLAY[phase.reading.signal];
      return (
        <SignalBars barCount={barCount} color={color} height={GRAPHIC_SIZE} />
      );
    }
    case 'waiting':
      return (
        <ProgressRing
          fraction={phase.remainingMs / SIGNAL_TIMEOUT_MS}
          size={GRAPHIC_SIZE}
        >
          <Text role="timer" variant="title" tabular>
            {formatCountdown(phase.remainingMs)}
          </Text>
        </ProgressRing>
      );
    case 'unreachable':
      return <IconDisc icon="cctv-off" color="danger" size={DISC_SIZE} />;
    case 'phone-offline':
      return <IconDisc icon="cellphone-off" color="warning" size={DISC_SIZE} />;
  }
};

interface SignalGaugeProps extends GraphicProps {
  content: SignalContent;
}

export const SignalGauge = ({ phase, content }: SignalGaugeProps) => {
  useAnnouncement(content.title);
  return (
    <Card className="items-center gap-4 px-4 py-6">
      <Graphic phase={phase} />
      <View className="gap-2 self-stretch">
        <Text
          variant="title"
          color={content.titleColor}
          className="text-center"
        >
          {content.title}
        </Text>
        <Text color="muted" className="text-center">
          {content.message}
        </Text>
      </View>
      {phase.name === 'measured' && (
        <ReadingAge reading={phase.reading} isCurrent />
      )}
      {'lastReading' in phase && phase.lastReading && (
        <ReadingAge reading={phase.lastReading} isCurrent={false} />
      )}
    </Card>
  );
};
