import { getCredentialFormSchema } from '@/domain/banks/credentials';

const EMPTY_FORM = { login: '', token: '', certificate: '' };

it('removes the whitespace around and inside a pasted token', () => {
  expect(getCredentialFormSchema('monobank').parse({ ...EMPTY_FORM, token: ' uAb-1\n_2= ' })).toEqual({
    credential: 'uAb-1_2=',
  });
});

it.each([
  ['monobank', { token: ' ' }, 'common.errors.required'],
  ['privatbank', { token: 'мій токен' }, 'banks.errors.invalidToken'],
  [
    'novapay',
    { login: 'a', token: 'b', certificate: '-----BEGIN RSA PUBLIC KEY-----\nMII' },
    'banks.errors.invalidCertificate',
  ],
] as const)('refuses the %s input %j', (provider, values, message) => {
  expect(getCredentialFormSchema(provider).safeParse({ ...EMPTY_FORM, ...values }).error.issues).toMatchObject([
    { message },
  ]);
});
