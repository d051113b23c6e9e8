import { z } from 'zod';

/** The provider sends this in place of an unknown close. */
const PLACEHOLDER_PRICE = 999_999.9999;
/** In the year 2286. A larger timestamp is in milliseconds. */
const MAX_UNIX_SECONDS = 1e10;
/** Keeps an industry name within the size of a PostgreSQL index entry. */
const MAX_TEXT_LENGTH = 300;

const numericTextSchema = z
  .string()
  .regex(/^-?\d+(\.\d+)?$/)
  .transform(Number);

/** The provider writes "unknown" as null, "NA", an empty string or an absent key. */
export const missingValueSchema = z
  .literal(['NA', ''])
  .nullish()
  .transform(() => null);

export const optionalNumberSchema = z.union([z.number(), numericTextSchema, missingValueSchema]);

/** For the quantities where 0 also means "unknown". */
export const optionalPositiveSchema = optionalNumberSchema.transform((value) =>
  value !== null && value > 0 ? value : null,
);

export const optionalPriceSchema = optionalPositiveSchema.transform((price) =>
  price === PLACEHOLDER_PRICE ? null : price,
);

/** Split adjustment makes some volumes fractional. */
export const volumeSchema = optionalNumberSchema
  .transform((volume) => Math.round(volume ?? 0))
  .pipe(z.int().nonnegative());

export const unixTimeSchema = z
  .number()
  .positive()
  .max(MAX_UNIX_SECONDS)
  .transform((seconds) => new Date(seconds * 1000));

/** A ticker or a symbol. A comma would split it in the lists that requests carry. */
export const codeSchema = z.string().regex(/^[^,\p{Cc}\p{Cs}]{1,40}$/u);

/** Replaces control characters and unpaired surrogates, which PostgreSQL may reject. */
export const optionalTextSchema = z
  .string()
  .nullish()
  .transform(
    (text) =>
      text
        ?.slice(0, MAX_TEXT_LENGTH)
        .replace(/[\p{Cc}\p{Cs}]/gu, ' ')
        .trim() || null,
  );
