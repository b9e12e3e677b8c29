import { useState } from 'react';
import { View } from 'react-native';

import { reportUnexpectedError } from '@/actions/background';
import { revokePhone } from '@/actions/linked-phones';
import { getErrorMessage } from '@/api/errors';
import type { LinkedPhone } from '@/api/types';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { InlineMessage } from '@/components/InlineMessage';
import { formatLinkDate, getPhoneLabel } from '@/helpers/linked-phones';
import type { Camera } from '@/stores/cameras.store';
import { showToast } from '@/stores/toast.store';

interface RevokeSheetProps {
  camera: Camera;
  phone: LinkedPhone;
  onClose: () => void;
}

export const RevokeSheet = ({ camera, phone, onClose }: RevokeSheetProps) => {
  const [isRevoking, setIsRevoking] = useState(false);
  const [failure, setFailure] = useState<string>();
  const label = getPhoneLabel(phone);

  const confirmRevocation = async () => {
    setIsRevoking(true);
    setFailure(undefined);
    try {
      await revokePhone(camera.id, phone.id);
      showToast({ message: `${label} is no longer linked` });
      onClose();
    } catch (error) {
      reportUnexpectedError(error);
      setFailure(getErrorMessage(error));
      setIsRevoking(false);
    }
  };

  return (
    <ConfirmSheet
      visible
      destructive
      icon="cellphone-off"
      title={`Revoke ${label}?`}
      message={`The phone linked on ${formatLinkDate(phone)} loses live view, passages and notifications from ${camera.name} at once.`}
      confirmLabel={failure ? 'Retry' : 'Revoke phone'}
      loading={isRevoking}
      onConfirm={confirmRevocation}
      // The outcome is shown in the sheet, so it stays open until there is one.
      onClose={() => !isRevoking && onClose()}
    >
      {failure !== undefined && (
        <View className="pb-3">
          <InlineMessage
            title="The phone may still have access"
            advice={failure}
          />
        </View>
      )}
    </ConfirmSheet>
  );
};
