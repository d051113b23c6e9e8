import { z } from 'zod';

import { ApiError } from './api-error.js';

const MAX_REPORTED_ISSUE_COUNT = 5;
const MAX_REPORTED_VALUE_LENGTH = 40;

/** Returns a schema for client text. PostgreSQL cannot store or compare a NUL character. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(1)
    .max(maxLength)
    .refine((text) => !text.includes('\0'), 'must not contain a NUL character');
}

function describeIssue({ path, input, message }: z.core.$ZodIssue): string {
  if (path.length === 0) {
    return message;
  }
  const isScalar = typeof input === 'string' || typeof input === 'number';
  const value = isScalar ? ` (${JSON.stringify(input).slice(0, MAX_REPORTED_VALUE_LENGTH)})` : '';
  return `${path.join('.')}${value}: ${message}`;
}

/** Throws `invalid_request` with each invalid parameter and its value. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input, { reportInput: true });
  if (!result.success) {
    const issues = result.error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT);
    throw new ApiError('invalid_request', issues.map(describeIssue).join('; '));
  }
  return result.data;
}
