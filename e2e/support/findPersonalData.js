const PERSONAL_DATA_PATTERNS = [
  /\w+@\w+\.\w+/g, // e-mail address
  /(\+82|\b0)1\d[- ]?\d{3,4}[- ]?\d{4}/g, // mobile number
  /\b(3[3-8]|1[23]\d)\.\d{3}/g, // coordinate
  /[\w-]{36,}/g, // id or token
  /\b\d{1,2},?\d{3},?\d{3}\b/g, // income
  /[가-힣]+/g, // name or other typed text
];

/** Returns every part of the server's JSON-lines `log` that looks like personal data. */
export function findPersonalData(log) {
  const logWithoutTimestamps = log.replace(/"timestamp":"[^"]*"/g, '');
  return PERSONAL_DATA_PATTERNS.flatMap((pattern) => logWithoutTimestamps.match(pattern) ?? []);
}
