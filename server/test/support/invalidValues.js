// fast-check arbitraries for input that no form would send.
import fc from 'fast-check';

// Another seed or a larger scale searches further than CI does.
export const FUZZ_SEED = Number(process.env.FUZZ_SEED ?? 2027);
export const FUZZ_SCALE = Number(process.env.FUZZ_SCALE ?? 1);

const EDGE_TEXTS = [
  ...['', ' ', '\n', 'a\0b', '\uD800', '\u200B', '😀', '·-', 'ﷺ'.repeat(40), '9'.repeat(3000)],
  ...['constructor', '__proto__', 'null', "'", '\\', '%', '{', '<b>'],
  ...['0', '-0', '-1', '0.5', '1e400', '32768', '2147483648', '9007199254740993', 'NaN', '１２'],
  ...['0000-01-01', '2026-02-30', '9999-12-31', '24:00', '2026-01-01T00:00:00+99:99'],
  '00000000-0000-0000-0000-000000000000',
];
const EDGE_JSON_VALUES = [null, true, [], [null], {}, -1, 0.5, 32_768, 2 ** 31, 2 ** 53, 1e308];

export const textArbitrary = fc.oneof(
  { arbitrary: fc.constantFrom(...EDGE_TEXTS), weight: 4 },
  fc.string({ unit: 'binary' }),
  fc.double().map(String),
);

/** `undefined` removes the field. */
export const jsonValueArbitrary = fc.oneof(
  { arbitrary: textArbitrary, weight: 3 },
  { arbitrary: fc.constantFrom(undefined, ...EDGE_JSON_VALUES), weight: 2 },
  fc.jsonValue({ maxDepth: 2 }),
);

const HEADER_NAMES = [
  ...['Accept-Language', 'Authorization', 'Content-Type', 'Cookie', 'If-None-Match', 'Origin'],
  ...['User-Agent', 'X-Forwarded-For'],
];
const EDGE_HEADER_VALUES = [
  ...['', 'Bearer', 'Bearer \xFF', 'ko;q=x,,*', 'staff_session=%; language=%ff', 'constructor'],
  ...['application/json', 'application/x-www-form-urlencoded', 'multipart/form-data; boundary=x'],
];
const URL_SUFFIXES = ['%', '%00', '%ff', '%ED%A0%80', '/', '//', '?%', '&type=a&type=b', '?a[]=1'];

const bodyArbitrary = fc.oneof(fc.uint8Array(), fc.json(), fc.constant('['.repeat(30_000)));

/** Changes to an encoded request. Each is applied alone, so that the rest of it stays valid. */
export const requestChangeArbitrary = fc.oneof(
  fc.record({ urlSuffix: fc.constantFrom(...URL_SUFFIXES) }),
  fc.record({ body: bodyArbitrary }),
  fc.record({
    headers: fc
      .tuple(
        fc.constantFrom(...HEADER_NAMES),
        fc.oneof(fc.constantFrom(...EDGE_HEADER_VALUES), fc.string()),
      )
      .map(([name, value]) => ({ [name]: value })),
  }),
);
