import dayjs from 'dayjs';

/** Characters that a file system or a file URI gives a meaning to. */
const RESERVED_CHARACTERS = /[\s\p{Cc}/\\:*?"<>|#%[\]^`{}]+/gu;

/** "North field 2027-01-10 16.05.12.jpg", in the phone's time zone. A leading dot would hide the file. */
export const getSharedPhotoName = (cameraName: string, at: string): string =>
  `${cameraName} ${dayjs(at).format('YYYY-MM-DD HH.mm.ss')}.jpg`
    .replace(RESERVED_CHARACTERS, ' ')
    .replace(/^[ .]+/, '');
