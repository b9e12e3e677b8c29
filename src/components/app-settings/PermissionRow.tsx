import { runInBackground } from '@/actions/background';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import type { IconName } from '@/helpers/icons';
import { usePermission } from '@/hooks/use-permission';
import type { Permission, PermissionState } from '@/services/device.service';

const STATE_LABELS: Record<PermissionState, string> = {
  granted: 'Allowed',
  undetermined: 'Not asked yet',
  denied: 'Not allowed',
  blocked: 'Not allowed',
};

interface PermissionRowProps {
  title: string;
  icon: IconName;
  permission: Permission;
  /** Follows the state while the permission is not granted. */
  purpose: string;
  /** Offers the system prompt here. Other permissions are requested where they are used. */
  isRequestable?: boolean;
}

export const PermissionRow = ({
  title,
  icon,
  permission,
  purpose,
  isRequestable = false,
}: PermissionRowProps) => {
  const { state, requestPermission } = usePermission(permission);

  if (state === 'granted') {
    return (
      <Row
        title={title}
        subtitle={STATE_LABELS.granted}
        icon={icon}
        iconColor="accent"
        trailing={<Icon name="check-circle" color="accent" size={28} />}
      />
    );
  }
  const canPrompt = state === 'undetermined' || state === 'denied';
  return (
    <Row
      title={title}
      subtitle={state ? `${STATE_LABELS[state]}. ${purpose}` : 'Checking…'}
      icon={icon}
      iconColor="muted"
      action={
        isRequestable && canPrompt
          ? {
              label: 'Allow',
              'aria-label': `Allow ${title.toLowerCase()}`,
              onPress: () => runInBackground(requestPermission()),
            }
          : undefined
      }
    />
  );
};
