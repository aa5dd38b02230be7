/**
 * @typedef {{ code: string, field?: string, value?: string }} Problem A reason to refuse input.
 * Any further property is a parameter of the code's message.
 */

/**
 * Parses each entry of `texts` with the zod schema of the same name.
 * @returns {{ values: object, problems: Problem[] }} At most one problem per field.
 */
export function parseFields(schemas, texts) {
  const values = {};
  const problems = [];
  for (const [field, schema] of Object.entries(schemas)) {
    if (!(field in texts)) continue;
    const result = schema.safeParse(texts[field]);
    if (result.success) {
      values[field] = result.data;
    } else {
      const [{ message, params }] = result.error.issues;
      problems.push({ field, code: message, max: schema.meta()?.maxLength, ...params });
    }
  }
  return { values, problems };
}
