import { newAccountSchema, passwordChangeSchema, signInSchema } from './schemas';

const NEW_ACCOUNT = { displayName: 'Robin Vale', email: 'robin@example.com', password: 'ace-king' };

describe('signInSchema', () => {
  it('reads an email without regard to case or surrounding spaces', () => {
    const fields = signInSchema.validateSync({ email: ' Maya@Example.com ', password: 'x' });

    expect(fields.email).toBe('maya@example.com');
  });

  it('keeps the spaces of a password', () => {
    const fields = signInSchema.validateSync({ email: 'maya@example.com', password: ' a  b ' });

    expect(fields.password).toBe(' a  b ');
  });
});

describe('newAccountSchema', () => {
  it.each([
    [{ displayName: '   ' }, 'Enter your name.'],
    [{ displayName: 'x'.repeat(81) }, 'Use 80 characters or fewer.'],
    [{ email: 'robin' }, 'Enter an email address like maya@example.com.'],
    [{ password: '1234567' }, 'Use 8 characters or more.'],
  ])('rejects %j with its cause', (changes, expectedMessage) => {
    expect(() => newAccountSchema.validateSync({ ...NEW_ACCOUNT, ...changes })).toThrow(
      expectedMessage,
    );
  });
});

describe('passwordChangeSchema', () => {
  it('rejects the current password as the new one', () => {
    const fields = { currentPassword: 'ace-king', newPassword: 'ace-king' };

    expect(() => passwordChangeSchema.validateSync(fields)).toThrow('differs');
  });
});
