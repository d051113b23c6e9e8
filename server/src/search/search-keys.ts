import { sql, type SQL } from 'drizzle-orm';

// Each function normalizes both a stored column and the search text, so the two always agree.

/** Makes `BRK.B`, `BRK/B`, `BRK B` and `BRK-B` equal, and also `0700` and `700`. */
export function buildSymbolKey(text: SQL | string): SQL {
  return sql`regexp_replace(translate(upper(${text}), './ ', '---'), '^0+(?=.)', '')`;
}

/** Removes accents and apostrophes, and splits words at other punctuation. */
function normalizeName(text: SQL | string): SQL {
  const unaccentedText = sql`regexp_replace(normalize(${text}, nfkd), '[\\u0300-\\u036f\\u0027\\u2019]', '', 'g')`;
  return sql`regexp_replace(${unaccentedText}, '[[:punct:]]', ' ', 'g')`;
}

export function buildNameWords(name: SQL): SQL {
  return sql`to_tsvector('simple', ${normalizeName(name)})`;
}

/** Returns a text search query for the names that contain every word of `text`. */
export function buildWordQuery(text: string): SQL {
  return sql`plainto_tsquery('simple', ${normalizeName(text)})`;
}

/** Like `buildWordQuery`, but each word is a prefix: `'berk' & 'h'` becomes `'berk':* & 'h':*`. */
export function buildWordPrefixQuery(text: string): SQL {
  return sql`regexp_replace(${buildWordQuery(text)}::text, '''(?= |$)', ''':*', 'g')::tsquery`;
}
