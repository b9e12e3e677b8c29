import { ACTIVATION_CODE_LENGTH, normalizeActivationCode } from './link-form';

/** "K7M2-9XQ4-TB8R". Never drops a character that is not a separator, so validation can report it. */
export const groupActivationCode = (input: string): string =>
  (normalizeActivationCode(input).match(/.{1,4}/gu) ?? []).join('-');

/**
 * The field's text after an edit from `previous` to `next`. Replacing the text moves the
 * cursor to its end, so an edit that leaves characters after the cursor is kept as typed.
 */
export const formatCodeEdit = (previous: string, next: string): string => {
  // A paste over the whole text keeps neither of its ends.
  const isReplacement =
    next.length >= ACTIVATION_CODE_LENGTH &&
    !next.includes(previous.slice(0, 3)) &&
    !next.includes(previous.slice(-3));
  const isEditAtEnd =
    next.startsWith(previous) ||
    previous.startsWith(next) ||
    next.at(-1) !== previous.at(-1) ||
    isReplacement;
  return isEditAtEnd ? groupActivationCode(next) : next;
};
