import { useState } from 'react';
import { View } from 'react-native';

import { reportUnexpectedError, runInBackground } from '@/actions/background';
import { type LocationResult, saveCameraLocation } from '@/actions/location';
import { Button, type ButtonProps } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { formatPosition } from '@/helpers/position';
import { getDeviceServices } from '@/services/device.service';
import type { Camera } from '@/stores/cameras.store';

type LocationState = LocationResult | 'idle' | 'skipped' | 'locating';

const EXPLANATION =
  'Sunpost uses your phone’s location once, to note where the camera stands. It stays on this phone.';

const UNSAVED_MESSAGES: Partial<Record<LocationState, string>> = {
  skipped: 'It is optional.',
  refused: 'Not allowed. It is optional.',
  blocked: 'Not allowed. It is optional.',
  unavailable: 'No position found. It is optional.',
};

interface LocationCardProps {
  camera: Camera;
}

/** Explains the location request before the system prompt. No outcome blocks the setup. */
export const LocationCard = ({ camera }: LocationCardProps) => {
  const [state, setState] = useState<LocationState>('idle');
  const isLocating = state === 'locating';
  const unsavedMessage = UNSAVED_MESSAGES[state];

  const saveLocation = () => {
    setState('locating');
    saveCameraLocation(camera.id).then(setState, (error) => {
      reportUnexpectedError(error);
      setState('unavailable');
    });
  };
  const openSettings = () => {
    setState('idle');
    runInBackground(getDeviceServices().openSystemSettings());
  };

  if (unsavedMessage) {
    const actions: Partial<Record<LocationState, ButtonProps>> = {
      skipped: { label: 'Add', onPress: () => setState('idle') },
      blocked: { label: 'Open settings', onPress: openSettings },
    };
    const action = actions[state] ?? {
      label: 'Try again',
      onPress: saveLocation,
    };
    return (
      <Card aria-live="polite">
        <Row
          icon="map-marker-off"
          iconColor="muted"
          title={camera.location ? 'Location not updated' : 'No location saved'}
          subtitle={unsavedMessage}
          action={action}
        />
      </Card>
    );
  }

  if (state === 'saved' && camera.location) {
    return (
      <Card aria-live="polite">
        <Row
          icon="map-marker-check"
          iconColor="vehicle"
          title="Location saved"
          subtitle={formatPosition(camera.location)}
        />
      </Card>
    );
  }

  return (
    <Card className="pt-1.5">
      <Row
        icon="map-marker"
        iconColor="vehicle"
        title={camera.location ? 'Update the saved spot?' : 'Save this spot?'}
        subtitle={EXPLANATION}
      />
      <View className="flex-row gap-2 px-4 pb-4">
        <Button
          label="Not now"
          variant="plain"
          size="small"
          className="flex-1"
          disabled={isLocating}
          onPress={() => setState('skipped')}
        />
        <Button
          label={isLocating ? 'Locating…' : 'Save location'}
          variant="secondary"
          size="small"
          className="flex-1"
          loading={isLocating}
          onPress={saveLocation}
        />
      </View>
    </Card>
  );
};
