import fc from 'fast-check';
import { z } from 'zod';

const EDGE_CASE_STRINGS = ['', ' ', '\0', '%', '_', '\\', "'", '{', '.', '\ud800', 'ﷺ'.repeat(100)];
const EDGE_CASE_NUMBERS = [-1, 0, 5e-324, 2 ** 31, Number.MAX_SAFE_INTEGER, Number.MAX_VALUE];

const anyString = fc.oneof(
  fc.string(),
  fc.string({ unit: 'binary' }),
  fc.constantFrom(...EDGE_CASE_STRINGS, 'A.UNKNOWN', 'UNKNOWN.US', '__proto__'),
);
const anyNumber = fc.oneof(fc.double(), fc.constantFrom(...EDGE_CASE_NUMBERS));

/** Returns values of the schema's type, so that many requests pass validation. */
function createTypedArbitrary(schema, knownStrings) {
  if (schema.anyOf) {
    return fc.oneof(...schema.anyOf.map((option) => createTypedArbitrary(option, knownStrings)));
  }
  if (schema.enum) {
    return fc.constantFrom(...schema.enum);
  }
  switch (schema.type) {
    case 'string':
      return fc.oneof(fc.constantFrom(...knownStrings), anyString);
    case 'integer':
    case 'number':
      return fc.oneof(fc.nat(100), anyNumber);
    case 'array':
      return fc.array(createTypedArbitrary(schema.items, knownStrings), { maxLength: 3 });
    default:
      return fc.constantFrom(true, false, null);
  }
}

/** Returns the JSON Schema of `input`, with every `$ref` replaced by its definition. */
function convertToJsonSchema(input) {
  const schema = z.toJSONSchema(input, { io: 'input' });
  return JSON.parse(
    JSON.stringify(
      schema,
      (_key, value) => schema.$defs?.[value?.$ref?.split('/').at(-1)] ?? value,
    ),
  );
}

/** Returns the required fields of `input` and a few others, each sometimes of any JSON type. */
export function createInputArbitrary(input: z.ZodObject, knownStrings: string[]) {
  const { properties, required = [] } = convertToJsonSchema(input);
  const createField = (name) => [
    name,
    fc.oneof(
      { weight: 9, arbitrary: createTypedArbitrary(properties[name] ?? {}, knownStrings) },
      { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 2 }) },
    ),
  ];
  return fc
    .array(fc.constantFrom(...Object.keys(properties), 'unknownField'), { maxLength: 4 })
    .chain((names) => fc.record(Object.fromEntries([...required, ...names].map(createField))));
}
