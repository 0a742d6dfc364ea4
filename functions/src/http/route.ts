import type { Response } from 'express';
import type { Request } from 'firebase-functions/v2/https';
import type { z } from 'zod';

import type { Endpoint } from '@contracts/endpoint';
import { AppError } from '@contracts/errors';

import type { FunctionDependencies } from '../dependencies';
import { parseJsonBody } from './parse-input';

export type HttpHandler = (
  dependencies: FunctionDependencies,
  request: Request,
  response: Response,
) => Promise<void>;

export interface Route {
  method: 'get' | 'post';
  path: string;
  handleRequest: HttpHandler;
}

/** The `authenticate` argument of `defineRoute` for an endpoint that needs no sign-in. */
export function allowAnonymous(dependencies: FunctionDependencies): Promise<FunctionDependencies> {
  return Promise.resolve(dependencies);
}

/** Implements `endpoint`: authenticates the caller, parses the body and responds with JSON. */
export function defineRoute<
  Context,
  RequestSchema extends z.ZodType,
  ResponseSchema extends z.ZodType,
>(
  endpoint: Endpoint<RequestSchema, ResponseSchema>,
  authenticate: (dependencies: FunctionDependencies, request: Request) => Promise<Context>,
  handleBody: (context: Context, body: z.output<RequestSchema>) => Promise<z.input<ResponseSchema>>,
): Route {
  return {
    method: 'post',
    path: endpoint.path,
    async handleRequest(dependencies, request, response) {
      const context = await authenticate(dependencies, request);
      const result = await handleBody(context, parseJsonBody(endpoint.requestSchema, request));
      // Parsing strips any field that the contract does not declare.
      response.json(endpoint.responseSchema.parse(result));
    },
  };
}

/** Returns a handler that dispatches by method and exact path. */
export function combineRoutes(routes: Route[]): HttpHandler {
  return async (dependencies, request, response) => {
    const route = routes.find(
      ({ method, path }) => method === request.method.toLowerCase() && path === request.path,
    );
    if (!route) throw new AppError('not_found', `No ${request.method} route matches the path`);
    await route.handleRequest(dependencies, request, response);
  };
}
