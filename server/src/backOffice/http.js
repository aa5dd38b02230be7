import { HTTPException } from 'hono/http-exception';
import { z } from 'zod';
import { requireFound } from '../errors.js';
import { idSchema } from '../schemas/common.js';
import { BASE_PATH, createPath } from './paths.js';
import { TEXTS } from './texts/index.js';

/** Renders `view(page, data)`, where `page` is what every view knows about the request. */
export function renderView(context, view, data = {}, status = data.problems?.length ? 422 : 200) {
  const language = context.get('language');
  const texts = TEXTS[language];
  // A notice belongs to one page view, so links built from `query` must not repeat it.
  const { notice, ...query } = context.req.query();
  delete query.lang;
  const page = {
    language,
    texts,
    staff: context.get('staff'),
    path: context.req.path.slice(BASE_PATH.length),
    query,
    notice: status === 200 && Object.hasOwn(texts.notices, notice) ? texts.notices[notice] : null,
  };
  return context.html(view(page, data), status);
}

/** `notice` is a key of `texts.notices`, which the next page shows. */
export function redirectTo(context, path, notice) {
  return context.redirect(createPath(path, { notice }), 303);
}

function rejectMalformedBody() {
  throw new HTTPException(400);
}

/** Returns the submitted text of each of `fields`; an absent one is empty. */
export async function readForm(context, fields) {
  const body = await context.req.parseBody().catch(rejectMalformedBody);
  return Object.fromEntries(
    fields.map((field) => {
      const text = typeof body[field] === 'string' ? body[field] : '';
      // Browsers submit each line break as CRLF.
      return [field, text.replaceAll('\r\n', '\n')];
    }),
  );
}

/** Returns a multipart body as FormData. Hono's parseBody would keep further copies of a file. */
export function readUpload(context) {
  return context.req.raw.formData().catch(rejectMalformedBody);
}

/** Reads query parameters, and treats one that fails its schema as absent. */
export function readQuery(context, schemas) {
  return Object.fromEntries(
    Object.entries(schemas).map(([name, schema]) => [
      name,
      schema.safeParse(context.req.query(name)).data,
    ]),
  );
}

export const numericCursorSchema = z
  .string()
  .regex(/^\d{1,9}$/)
  .transform(Number);

/** Reads the `:id` path parameter; one that is not a UUID names no record. */
export function readId(context) {
  return requireFound(idSchema.safeParse(context.req.param('id')).data, 'Record');
}
