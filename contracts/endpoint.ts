import { z } from 'zod';

/**
 * A JSON route of `handleApiRequest`. Every endpoint is a POST, so that user text never appears in
 * a URL or a request log.
 */
export interface Endpoint<Request extends z.ZodType, Response extends z.ZodType> {
  path: string;
  requestSchema: Request;
  responseSchema: Response;
}

export const emptyBodySchema = z.object({});

export function defineEndpoint<Request extends z.ZodType, Response extends z.ZodType>(
  path: string,
  requestSchema: Request,
  responseSchema: Response,
): Endpoint<Request, Response> {
  return { path, requestSchema, responseSchema };
}
