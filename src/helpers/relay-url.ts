/** Returns the relay's origin. Device tokens travel to it, so only HTTPS is accepted. */
export const parseRelayUrl = (value: string | undefined): string => {
  const origin = /^(https:\/\/[^\s/?#@]+)\/?$/i.exec(value?.trim() ?? '')?.[1];
  if (!origin) {
    throw new Error(
      `EXPO_PUBLIC_RELAY_URL must be an HTTPS origin such as https://relay.example.com, got ${JSON.stringify(value)}`,
    );
  }
  return origin.toLowerCase();
};
