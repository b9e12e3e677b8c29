import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { setDataPlan } from '@/actions/viewing';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Sheet } from '@/components/Sheet';
import { getFieldError, TextField } from '@/components/TextField';
import { ValueRow } from '@/components/ValueRow';
import { dataPlanFormSchema } from '@/helpers/data-plan';
import { useDataPlan } from '@/hooks/use-data-plan';

interface DataPlanRowProps {
  cameraId: string;
}

/** The form outlives its sheet, so only Cancel discards the typed size. */
export const DataPlanRow = ({ cameraId }: DataPlanRowProps) => {
  const planGB = useDataPlan(cameraId);
  const [isOpen, setIsOpen] = useState(false);
  const savedValues = { planGB: String(planGB ?? '') };
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(dataPlanFormSchema),
    values: savedValues,
  });
  const { field, fieldState } = useController({ control, name: 'planGB' });

  const storePlan = (size: number | null) => {
    setDataPlan(cameraId, size);
    setIsOpen(false);
  };
  const savePlan = handleSubmit((values) => storePlan(values.planGB));
  const discardPlan = () => {
    reset(savedValues);
    setIsOpen(false);
  };

  return (
    <Card>
      <ValueRow
        label="Monthly plan"
        value={planGB === undefined ? 'Not set' : `${planGB} GB`}
        icon="pencil-outline"
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title="Monthly 4G plan"
        message="Home warns you once 80% of it is used."
        onClose={() => setIsOpen(false)}
      >
        <TextField
          autoFocus
          label="Plan size"
          annotation="GB"
          keyboardType="decimal-pad"
          value={field.value}
          onChangeText={field.onChange}
          onSubmitEditing={() => savePlan()}
          error={getFieldError(fieldState.error)}
        />
        <Button label="Save" className="mt-2" onPress={savePlan} />
        {planGB !== undefined && (
          <Button
            label="Remove the plan"
            variant="secondary"
            onPress={() => storePlan(null)}
          />
        )}
        <Button label="Cancel" variant="plain" onPress={discardPlan} />
      </Sheet>
    </Card>
  );
};
