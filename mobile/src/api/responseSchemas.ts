import { z } from 'zod';

import type { components } from './generated';
import generatedSchemas from './generatedSchemas.json';
import type { ApiPath, ApiResponse } from './types';

/** Changes whenever the shape of any response changes. */
export const RESPONSE_SCHEMA_HASH = generatedSchemas.hash;

const schemaByPath = new Map<ApiPath, z.ZodType>();

function convertSchema(jsonSchema: object): z.ZodType {
  const document: object = { ...jsonSchema, $defs: generatedSchemas.$defs };
  return z.fromJSONSchema(document as z.core.JSONSchema.JSONSchema);
}

export const errorResponseSchema = convertSchema(generatedSchemas.$defs.ErrorResponse) as z.ZodType<
  components['schemas']['ErrorResponse']
>;

export function getResponseSchema<Path extends ApiPath>(path: Path): z.ZodType<ApiResponse<Path>> {
  const schema = schemaByPath.get(path) ?? convertSchema(generatedSchemas.responses[path]);
  schemaByPath.set(path, schema);
  return schema as z.ZodType<ApiResponse<Path>>;
}
