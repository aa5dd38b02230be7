import { emailSchema, formatPhone, mobilePhoneSchema, phoneSchema } from '../../domain/contact';

function getErrorCode(schema, text) {
  return schema.safeParse(text).error.issues[0].message;
}

test.each([
  '010-1234-5678',
  '01012345678',
  ' 010 1234 5678 ',
  '010.1234.5678',
  '+82 10-1234-5678',
  '+82 010-1234-5678',
  '０１０－１２３４－５６７８',
  '\u202D010-1234-5678\u202C',
])('the mobile number %j becomes E.164', (text) => {
  expect(mobilePhoneSchema.parse(text)).toBe('+821012345678');
});

test.each([
  ['', 'REQUIRED'],
  ['010-12', 'INVALID_PHONE'],
  ['02-312-3456', 'NOT_KOREAN_MOBILE'],
  ['+1 213 373 4253', 'NOT_KOREAN_MOBILE'],
])('%j cannot receive a code: %s', (text, expectedCode) => {
  expect(getErrorCode(mobilePhoneSchema, text)).toBe(expectedCode);
});

test('a callback number may be a landline', () => {
  expect(phoneSchema.parse('02-312-3456')).toBe('+8223123456');
});

test('a Korean number is shown in national form', () => {
  expect(formatPhone('+821012345678')).toBe('010-1234-5678');
});

test('an e-mail address is trimmed and lower-cased', () => {
  expect(emailSchema.parse(' Minji.Kim@Example.COM ')).toBe('minji.kim@example.com');
});

test('an e-mail address needs a domain', () => {
  expect(getErrorCode(emailSchema, 'minji@')).toBe('INVALID_EMAIL');
});
