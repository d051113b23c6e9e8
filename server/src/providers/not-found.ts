import { ProviderError } from './provider-error.js';

/** Resolves to `emptyValue` when the provider answers that it has no such data. */
export async function replaceNotFound<Value>(
  request: Promise<Value>,
  emptyValue: Value,
): Promise<Value> {
  try {
    return await request;
  } catch (error) {
    if (error instanceof ProviderError && error.kind === 'notFound') {
      return emptyValue;
    }
    throw error;
  }
}
