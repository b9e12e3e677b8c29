import { View } from 'react-native';

import type { SignalQuality } from '@/api/types';
import { Card } from '@/components/Card';
import { IconDisc } from '@/components/IconDisc';
import { SignalBars } from '@/components/SignalBars';
import { Text } from '@/components/Text';
import { SIGNAL_TIMEOUT_MS, type SignalPhase } from '@/helpers/setup-phases';
import { SIGNAL_DISPLAY } from '@/helpers/status-display';
import { useAnnouncement } from '@/hooks/use-announcement';

import { CountdownRing } from '../CountdownRing';
import { ReadingAge } from './ReadingAge';
import type { SignalContent } from './signal-content';

const LAYOUTS = {
  regular: {
    className: 'gap-4 py-6',
    size: 104,
    discSize: 64,
    title: 'title',
    message: 'body',
  },
  compact: {
    className: 'gap-2 py-3',
    size: 64,
    discSize: 36,
    title: 'heading',
    message: 'small',
  },
} as const;

interface GraphicProps {
  phase: SignalPhase<SignalQuality>;
  layout: keyof typeof LAYOUTS;
}

/** Bars are drawn for a current reading only. */
const Graphic = ({ phase, layout }: GraphicProps) => {
  const { size, discSize } = LAYOUTS[layout];
  switch (phase.name) {
    case 'measured': {
      const { barCount, color } = SIGNAL_DISPLAY[phase.reading.signal];
      return <SignalBars barCount={barCount} color={color} height={size} />;
    }
    case 'waiting':
      return (
        <CountdownRing
          remainingMs={phase.remainingMs}
          timeoutMs={SIGNAL_TIMEOUT_MS}
          size={size}
        />
      );
    case 'unreachable':
      return <IconDisc icon="cctv-off" color="danger" size={discSize} />;
    case 'phone-offline':
      return <IconDisc icon="cellphone-off" color="warning" size={discSize} />;
  }
};

interface SignalGaugeProps extends GraphicProps {
  content: SignalContent;
}

export const SignalGauge = ({ phase, layout, content }: SignalGaugeProps) => {
  const { className, title, message } = LAYOUTS[layout];
  useAnnouncement(content.title);
  return (
    <Card className={`items-center px-4 ${className}`}>
      <Graphic phase={phase} layout={layout} />
      <View className="gap-2 self-stretch">
        <Text
          variant={title}
          color={content.titleColor}
          className="text-center"
        >
          {content.title}
        </Text>
        <Text variant={message} color="muted" className="text-center">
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
