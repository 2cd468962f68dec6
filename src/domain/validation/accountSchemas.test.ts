import { emailSchema, passwordSchema, profileSchema } from './accountSchemas';

it.each([' Driver@Example.com ', 'ｄｒｉｖｅｒ＠ｅｘａｍｐｌｅ．ｃｏｍ'])(
  'normalizes the address %p',
  (text) => {
    expect(emailSchema.validateSync(text)).toBe('driver@example.com');
  },
);

it.each(['driver', 'driver@example', 'driver@example,com', 'dri ver@example.com'])(
  'refuses the address %p',
  (text) => {
    expect(() => emailSchema.validateSync(text)).toThrow('validation.email');
  },
);

it('keeps the spaces in a password', () => {
  expect(passwordSchema.validateSync(' pass word ')).toBe(' pass word ');
});

it.each(['1234567', '🚚'.repeat(7), 'x'.repeat(129)])(
  'refuses the length of the password %p',
  (text) => {
    expect(() => passwordSchema.validateSync(text)).toThrow('validation.passwordLength');
  },
);

it('reads a blank name as an empty one', () => {
  expect(profileSchema.validateSync({ displayName: ' Test Driver ', businessName: '　' })).toEqual({
    displayName: 'Test Driver',
    businessName: '',
  });
});
