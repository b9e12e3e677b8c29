import { randomUUID } from 'node:crypto';

import axios from 'axios';

/** Links a phone through the phone API, without the app, and returns its device token. */
export const linkPhone = async (
  relayUrl: string,
  activationCode: string,
  phoneLabel: string,
): Promise<string> => {
  const { data } = await axios.post<{ deviceToken: string }>(
    `${relayUrl}/cameras/link`,
    {
      code: activationCode,
      name: 'Pasture',
      installationId: randomUUID(),
      phoneLabel,
    },
    { proxy: false },
  );
  return data.deviceToken;
};
