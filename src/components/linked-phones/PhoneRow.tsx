import type { LinkedPhone } from '@/api/types';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { formatLinkDate, getPhoneLabel } from '@/helpers/linked-phones';
import { formatAge } from '@/helpers/time';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useNow } from '@/hooks/use-now';

interface PhoneRowProps {
  phone: LinkedPhone;
  onRevoke: () => void;
}

export const PhoneRow = ({ phone, onRevoke }: PhoneRowProps) => {
  const isOffline = useIsOffline();
  const now = useNow();
  const label = getPhoneLabel(phone);
  const lastUse = phone.isCurrent
    ? 'In use now'
    : `Last used ${formatAge(phone.lastUsedAt, now)}`;
  return (
    <Row
      icon="cellphone"
      iconColor={phone.isCurrent ? 'accent' : 'muted'}
      title={label}
      subtitle={`Linked ${formatLinkDate(phone)}\n${lastUse}`}
      badge={phone.isCurrent && <Badge label="This phone" color="accent" />}
      trailing={
        !phone.isCurrent && (
          <Button
            label="Revoke"
            aria-label={`Revoke ${label}`}
            variant="secondary"
            size="small"
            disabled={isOffline}
            onPress={onRevoke}
          />
        )
      }
    />
  );
};
