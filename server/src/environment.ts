import type { z } from 'zod';

/** Parses the environment, or names each missing or invalid variable and exits. Prints no value. */
export function readEnvironment<Values>(schema: z.ZodType<Values>): Values {
  // A variable that a settings file leaves blank counts as unset.
  const variables = Object.fromEntries(Object.entries(process.env).filter(([, value]) => value));
  const result = schema.safeParse(variables);
  if (result.success) {
    return result.data;
  }
  for (const { path, message } of result.error.issues) {
    const name = String(path[0]);
    console.error(
      name in variables ? `Invalid setting ${name}: ${message}` : `Missing setting ${name}`,
    );
  }
  process.exit(1);
}
