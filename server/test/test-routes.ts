import { z } from 'zod';

import { defineRoute } from '../src/http/route.js';
import { createTextSchema } from '../src/http/validation.js';

const messageSchema = z.object({ text: createTextSchema(5000) });

/** GET and POST /echo return their validated input. */
export const ECHO_ROUTES = (['get', 'post'] as const).map((method) =>
  defineRoute({
    method,
    path: '/echo',
    summary: 'Return the input',
    input: messageSchema,
    output: messageSchema,
    createHandler: () => (input) => input,
  }),
);

/** Returns a route for GET /fail that throws `error`. */
export function createFailingRoute(error: unknown) {
  return defineRoute({
    method: 'get',
    path: '/fail',
    summary: 'Throw an error',
    input: z.object({}),
    output: z.never(),
    createHandler: () => () => Promise.reject(error),
  });
}
