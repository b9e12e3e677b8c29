import { cameraNameSchema, linkFormSchema } from './link-form';

const parseCode = (code) => linkFormSchema.safeParse({ code, name: 'Gate' });

describe('activation code', () => {
  test.each([
    [
      'lower case, an en dash, a no-break space and a newline',
      'k7m2\u00a09xq4–tb8r\n',
    ],
    ['hyphens', 'K7M2-9XQ4-TB8R'],
    ['full-width characters', 'Ｋ７Ｍ２－９ＸＱ４ＴＢ８Ｒ'],
    ['a zero-width space and a minus sign', 'K7M2\u200b9XQ4−TB8R'],
  ])('is normalized from %s', (_, code) => {
    expect(parseCode(code).data.code).toBe('K7M29XQ4TB8R');
  });

  test.each([
    [' - ', 'Enter the activation code'],
    ['K7M2-9XQ4-TB8', 'The code has 12 characters'],
    ['K7M2-9XQ4-TB8RR', 'The code has 12 characters'],
    ['K7M2-9XQ4-TB8!', 'Use letters and digits only'],
  ])('%j is refused with %j', (code, message) => {
    expect(parseCode(code).error.issues[0].message).toBe(message);
  });
});

describe('camera name', () => {
  test('accepts 30 code points with decomposed accents and an emoji', () => {
    expect(cameraNameSchema.parse(` ${'e\u0301'.repeat(29)}🐴 `)).toBe(
      `${'é'.repeat(29)}🐴`,
    );
  });

  test('keeps markup as text', () => {
    expect(cameraNameSchema.parse('<b>Gate</b> & co')).toBe('<b>Gate</b> & co');
  });

  test.each([
    ['   ', 'Enter a name'],
    ['a'.repeat(31), 'Use 30 characters at most'],
    ['North\nfield', 'Keep the name on one line'],
  ])('%j is refused with %j', (name, message) => {
    expect(cameraNameSchema.safeParse(name).error.issues[0].message).toBe(
      message,
    );
  });
});
