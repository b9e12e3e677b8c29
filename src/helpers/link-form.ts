import { z } from 'zod';

export const ACTIVATION_CODE_LENGTH = 12;
export const MAX_NAME_LENGTH = 30;
export const MAX_CAMERA_COUNT = 10;

/** Whitespace, zero-width characters, the soft hyphen, and every dash and minus sign. */
const SEPARATORS =
  /[\s\u00ad\u200b-\u200d\u2060\u2010-\u2015\u2212\u2e3a\u2e3b-]/g;
const CONTROL_CHARACTERS = /[\u0000-\u001f\u007f-\u009f]/;

export const normalizeActivationCode = (input: string): string =>
  input.normalize('NFKC').toUpperCase().replace(SEPARATORS, '');

const activationCodeSchema = z
  .string()
  .overwrite(normalizeActivationCode)
  .min(1, 'Enter the activation code')
  .regex(/^[A-Z0-9]*$/, 'Use letters and digits only')
  .length(
    ACTIVATION_CODE_LENGTH,
    `The code has ${ACTIVATION_CODE_LENGTH} characters`,
  );

/** The length is counted in code points, as the relay counts it. */
export const cameraNameSchema = z
  .string()
  .trim()
  .normalize('NFC')
  .min(1, 'Enter a name')
  .refine(
    (name) => [...name].length <= MAX_NAME_LENGTH,
    `Use ${MAX_NAME_LENGTH} characters at most`,
  )
  .refine(
    (name) => !CONTROL_CHARACTERS.test(name),
    'Keep the name on one line',
  );

export const linkFormSchema = z.object({
  code: activationCodeSchema,
  name: cameraNameSchema,
});

export type LinkFormValues = z.infer<typeof linkFormSchema>;
