import type { Request, RequestHandler, Response } from 'express';
import type { z } from 'zod';

import type { CoreDependencies } from '../dependencies.js';
import type { ErrorCode } from './api-error.js';
import { parseInput } from './validation.js';

/** The part of a route that appears in openapi.json. */
export interface RouteContract {
  method: 'get' | 'post';
  path: string;
  summary: string;
  /** Validates the query string of a GET route, or the body of a POST route. */
  input: z.ZodObject;
  /** Documents a multipart body, whose files are not among the validated fields. */
  multipartBody?: z.ZodObject;
  output: z.ZodType;
  /** The codes that this route adds to those of every route. */
  errorCodes?: ErrorCode[];
}

export interface Route<Dependencies = CoreDependencies> {
  contract: RouteContract;
  createHandlers: (dependencies: Dependencies) => RequestHandler[];
}

interface HttpContext {
  request: Request;
  response: Response;
}

interface RouteDefinition<Input, Output, Dependencies> extends RouteContract {
  input: z.ZodObject & z.ZodType<Input>;
  output: z.ZodType<Output>;
  /** Returns middleware that runs before validation. */
  createMiddleware?: (dependencies: Dependencies) => RequestHandler[];
  /** Runs once per app, so state such as a cache belongs in its closure. */
  createHandler: (
    dependencies: Dependencies,
  ) => (input: Input, context: HttpContext) => Promise<NoInfer<Output>> | NoInfer<Output>;
}

/** Binds a handler to the schemas that validate its input and document its output. */
export function defineRoute<Input, Output, Dependencies = CoreDependencies>({
  createMiddleware,
  createHandler,
  ...contract
}: RouteDefinition<Input, Output, Dependencies>): Route<Dependencies> {
  return {
    contract,
    createHandlers: (dependencies) => {
      const handleInput = createHandler(dependencies);
      const handleRequest: RequestHandler = async (request, response) => {
        const rawInput: unknown = contract.method === 'get' ? request.query : request.body;
        const input = parseInput<Input>(contract.input, rawInput);
        response.json(await handleInput(input, { request, response }));
      };
      return [...(createMiddleware?.(dependencies) ?? []), handleRequest];
    },
  };
}
