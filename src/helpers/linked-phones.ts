import dayjs from 'dayjs';

export const MAX_PHONE_COUNT = 5;

export const getPhoneLabel = ({
  phoneLabel,
}: {
  phoneLabel?: string;
}): string => phoneLabel || 'Unnamed phone';

export const formatLinkDate = ({ linkedAt }: { linkedAt: string }): string =>
  dayjs(linkedAt).format('D MMM YYYY, HH:mm');
