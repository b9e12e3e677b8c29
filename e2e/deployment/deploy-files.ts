import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '../../dev/scripts/paths';

/** Reads a file of `deploy/`, with every key of `replacements` replaced by its value. */
export const readDeployFile = async (
  fileName: string,
  replacements: Record<string, string>,
): Promise<string> => {
  let text = await readFile(
    path.join(PROJECT_DIRECTORY, 'deploy', fileName),
    'utf8',
  );
  for (const [original, replacement] of Object.entries(replacements)) {
    if (!text.includes(original))
      throw new Error(`deploy/${fileName} does not contain "${original}"`);
    text = text.replaceAll(original, replacement);
  }
  return text;
};
