import { useState } from 'react';

import { endSnooze, startSnooze } from '@/actions/camera-settings';
import { showErrorToast } from '@/actions/error-toast';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { ValueRow } from '@/components/ValueRow';
import {
  formatSnoozeEnd,
  getActiveSnoozeEnd,
  SNOOZE_OPTIONS,
} from '@/helpers/snooze';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useNow } from '@/hooks/use-now';
import type { Camera } from '@/stores/cameras.store';
import { getNow } from '@/stores/clock.store';

interface SnoozeRowProps {
  camera: Camera;
}

export const SnoozeRow = ({ camera }: SnoozeRowProps) => {
  const isOffline = useIsOffline();
  const now = useNow();
  const snoozeEnd = getActiveSnoozeEnd(camera.snoozedUntil, now);
  const [isOpen, setIsOpen] = useState(false);

  const closeSheet = () => setIsOpen(false);
  const applyChange = (change: Promise<void>) => {
    closeSheet();
    change.catch(showErrorToast);
  };

  return (
    <>
      <ValueRow
        label="Snooze"
        value={snoozeEnd ? `Until ${formatSnoozeEnd(snoozeEnd, now)}` : 'Off'}
        disabled={isOffline}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        icon="bell-sleep"
        iconColor="warning"
        title="Snooze notifications"
        message="Passages are still listed, and you are still told if the camera has a problem."
        onClose={closeSheet}
      >
        {SNOOZE_OPTIONS.map(({ label, getEnd }) => (
          <Button
            key={label}
            label={label}
            variant="secondary"
            onPress={() =>
              applyChange(startSnooze(camera.id, getEnd(getNow())))
            }
          />
        ))}
        {snoozeEnd !== undefined && (
          <Button
            label="End snooze"
            onPress={() => applyChange(endSnooze(camera.id))}
          />
        )}
        <Button label="Cancel" variant="plain" onPress={closeSheet} />
      </Sheet>
    </>
  );
};
