import type { LinkedPhone } from '@/api/types';
import { Badge } from '@/components/Badge';
import { Row } from '@/components/Row';
import { formatLinkDate, getPhoneLabel } from '@/helpers/linked-phones';
import { formatAge, formatDayAndTime } from '@/helpers/time';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useNow } from '@/hooks/use-now';

interface PhoneRowProps {
  phone: LinkedPhone;
  /** The list could not be refreshed, so the phone may have been used since. */
  isOutdated: boolean;
  /** Another phone has the same label. */
  isLabelShared: boolean;
  onRevoke: () => void;
}

export const PhoneRow = ({
  phone,
  isOutdated,
  isLabelShared,
  onRevoke,
}: PhoneRowProps) => {
  const isOffline = useIsOffline();
  const now = useNow();
  const label = getPhoneLabel(phone);
  const linkDate = formatLinkDate(phone);
  const lastUse = isOutdated
    ? `Last known use ${formatDayAndTime(phone.lastUsedAt, now)}`
    : `Last used ${formatAge(phone.lastUsedAt, now)}`;
  const revokeAction = {
    label: 'Revoke',
    'aria-label': isLabelShared
      ? `Revoke ${label}, linked ${linkDate}`
      : `Revoke ${label}`,
    disabled: isOffline,
    onPress: onRevoke,
  };

  return (
    <Row
      icon="cellphone"
      iconColor={phone.isCurrent ? 'accent' : 'muted'}
      title={label}
      subtitle={`Linked ${linkDate}\n${phone.isCurrent ? 'In use now' : lastUse}`}
      badge={phone.isCurrent && <Badge label="This phone" color="accent" />}
      action={phone.isCurrent ? undefined : revokeAction}
    />
  );
};
