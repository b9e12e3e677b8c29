import { router } from 'expo-router';

import { ValueRow } from '@/components/ValueRow';
import { MAX_PHONE_COUNT } from '@/helpers/linked-phones';
import { useLinkedPhones } from '@/hooks/use-linked-phones';

interface LinkedPhonesRowProps {
  cameraId: string;
}

export const LinkedPhonesRow = ({ cameraId }: LinkedPhonesRowProps) => {
  const { phones } = useLinkedPhones(cameraId);
  return (
    <ValueRow
      label="Linked phones"
      value={
        phones
          ? `${phones.length} of ${MAX_PHONE_COUNT}`
          : `Up to ${MAX_PHONE_COUNT}`
      }
      onPress={() => router.push('/linked-phones')}
    />
  );
};
