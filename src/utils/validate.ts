import type { FormikErrors } from 'formik';
import type * as z from 'zod/mini';

/** Formik's `validate` from the schema that the server checks with. Each error is a code. */
export function validateWith<Values>(
  schema: z.ZodMiniType,
): (values: Values) => FormikErrors<Values> {
  return values => {
    const issues = schema.safeParse(values).error?.issues ?? [];
    return Object.fromEntries(
      [...issues].reverse().map(({ path, message }) => [path[0], message]),
    );
  };
}
