import dayjs from 'dayjs';

import type { CameraStatus, CardState } from '@/api/types';
import { ProgressBar } from '@/components/ProgressBar';
import { StatusBadge } from '@/components/StatusBadge';
import { Text } from '@/components/Text';
import { formatMegabytes } from '@/helpers/amounts';
import { CARD_DISPLAY } from '@/helpers/status-display';
import { useRecordingDays } from '@/hooks/use-recordings';

import { Amount } from './Amount';
import { StatusCard } from './StatusCard';

interface MemoryCardProps {
  status: CameraStatus;
}

const ADVICE: Record<CardState, string> = {
  ok: 'Everything it records can be watched in Replay.',
  full: 'There is no room left. Empty the card or fit a larger one to keep more days.',
  missing:
    'Insert a card to record the whole day. Passages and live view still work.',
  error:
    'The camera cannot read the card. Take it out and put it back, or replace it.',
};

export const MemoryCard = ({
  status: { cameraId, card, cardUsedMB, cardTotalMB },
}: MemoryCardProps) => {
  const [oldestDay] = useRecordingDays(cameraId).data ?? [];
  const { value, color } = CARD_DISPLAY[card];
  return (
    <StatusCard
      title="Memory card"
      trailing={<StatusBadge label={value} dotColor={color} />}
    >
      {card !== 'missing' && cardTotalMB > 0 && (
        <>
          <Amount
            value={formatMegabytes(cardUsedMB)}
            suffix={`of ${formatMegabytes(cardTotalMB)} used`}
          />
          <ProgressBar
            label="Memory card space used"
            parts={[{ fraction: cardUsedMB / cardTotalMB, color }]}
          />
        </>
      )}
      <Text variant="small" color="muted">
        {card === 'ok' && oldestDay
          ? `Holds recordings back to ${dayjs(oldestDay).format('dddd D MMMM')}.`
          : ADVICE[card]}
      </Text>
    </StatusCard>
  );
};
