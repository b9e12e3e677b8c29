import { useState } from 'react';

import type { LinkedPhone } from '@/api/types';
import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { MAX_PHONE_COUNT } from '@/helpers/linked-phones';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useLinkedPhones } from '@/hooks/use-linked-phones';
import type { Camera } from '@/stores/cameras.store';

import { PhoneRow } from './PhoneRow';
import { RevokeSheet } from './RevokeSheet';

interface PhoneListProps {
  camera: Camera;
}

const getAdvice = (phoneCount: number, isOffline: boolean): string => {
  if (isOffline) return 'Revoking a phone needs a connection.';
  if (phoneCount >= MAX_PHONE_COUNT)
    return 'This camera has all the phones it can take. Revoke one to link another.';
  return 'Anyone with the activation code can link a phone, so keep its card somewhere safe.';
};

export const PhoneList = ({ camera }: PhoneListProps) => {
  const { phones, error, retry } = useLinkedPhones(camera.id);
  const isOffline = useIsOffline();
  const [phoneToRevoke, setPhoneToRevoke] = useState<LinkedPhone>();

  if (!phones && isOffline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title="This phone is offline"
        message="The linked phones appear once it is connected again."
      />
    );
  }
  if (!phones && error)
    return (
      <ErrorState
        title="Linked phones could not be loaded"
        error={error}
        onRetry={retry}
      />
    );
  if (!phones) {
    return (
      <Section title={camera.name}>
        <Skeleton className="h-40 rounded-card" />
      </Section>
    );
  }

  const currentFirst = [...phones].sort(
    (left, right) => Number(right.isCurrent) - Number(left.isCurrent),
  );
  return (
    <>
      {!!error && !isOffline && (
        <Banner
          icon="cloud-alert-outline"
          title="The list may be out of date"
          action={{ label: 'Retry', onPress: retry }}
        />
      )}
      <Section
        title={`${camera.name} · ${phones.length} of ${MAX_PHONE_COUNT}`}
      >
        <RowGroup>
          {currentFirst.map((phone) => (
            <PhoneRow
              key={phone.id}
              phone={phone}
              isOutdated={isOffline || !!error}
              isLabelShared={phones.some(
                (other) =>
                  other !== phone && other.phoneLabel === phone.phoneLabel,
              )}
              onRevoke={() => setPhoneToRevoke(phone)}
            />
          ))}
        </RowGroup>
        <Text variant="small" color="muted" className="px-1">
          {getAdvice(phones.length, isOffline)}
        </Text>
      </Section>
      {phoneToRevoke && (
        <RevokeSheet
          camera={camera}
          phone={phoneToRevoke}
          onClose={() => setPhoneToRevoke(undefined)}
        />
      )}
    </>
  );
};
