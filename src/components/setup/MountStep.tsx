import { setChecklistItem } from '@/actions/setup';
import { Button } from '@/components/Button';
import { Illustration } from '@/components/Illustration';
import { RadioMark } from '@/components/RadioMark';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Text } from '@/components/Text';
import { getPanelDirection } from '@/helpers/position';
import { canAdvanceSetup } from '@/helpers/setup-machine';
import { useSetup } from '@/hooks/use-setup';

import { LocationCard } from './LocationCard';
import { SetupStep, type SetupStepProps } from './SetupStep';

export const MountStep = ({ camera, onContinue }: SetupStepProps) => {
  const setup = useSetup(camera.id);
  if (!setup) return null;

  const checklist = [
    {
      item: 'panel',
      title: `The panel faces ${getPanelDirection(camera.location)}`,
      subtitle: camera.location
        ? 'With no shade around midday.'
        : 'With no shade around midday. South of the equator, it faces north.',
    },
    {
      item: 'height',
      title: 'The camera sits at 2–3 m',
      subtitle: 'Keep the cable out of a horse’s reach.',
    },
  ] as const;
  const isConfirmed = canAdvanceSetup(setup);

  return (
    <SetupStep
      title="Mount the camera"
      footer={
        <Button
          label={isConfirmed ? 'It’s mounted' : 'Tick both points to go on'}
          disabled={!isConfirmed}
          onPress={onContinue}
        />
      }
    >
      <Illustration name="mount">
        <Text
          weight="semibold"
          color="accent"
          limitScale
          className="absolute left-[72%] top-[61%]"
        >
          2–3 m
        </Text>
      </Illustration>
      <RowGroup>
        {checklist.map(({ item, title, subtitle }) => (
          <Row
            key={item}
            role="checkbox"
            title={title}
            subtitle={subtitle}
            checked={setup.checklist[item]}
            trailing={<RadioMark checked={setup.checklist[item]} />}
            onPress={() =>
              setChecklistItem(camera.id, item, !setup.checklist[item])
            }
          />
        ))}
      </RowGroup>
      <LocationCard camera={camera} />
    </SetupStep>
  );
};
