import { z } from 'zod';

export const baseUrlSchema = z.url().transform((url) => url.replace(/\/$/, ''));

/** A PKCS #8 PEM key. One that was copied from a JSON file has escaped line breaks. */
export const privateKeySchema = z
  .string()
  .overwrite((key) => key.replaceAll('\\n', '\n'))
  .trim()
  .startsWith('-----BEGIN PRIVATE KEY-----');

/** The parsed values of a table that maps parameter names to schemas. */
export type ParameterValues<Schemas extends z.ZodRawShape> = z.output<z.ZodObject<Schemas>>;

/** Parses configuration. The error names each missing or invalid parameter, but no value. */
export function parseParameters<Schemas extends z.ZodRawShape>(
  schemas: Schemas,
  values: Record<string, string | undefined>,
): ParameterValues<Schemas> {
  const result = z.object(schemas).safeParse(values);
  if (!result.success) throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  return result.data;
}
