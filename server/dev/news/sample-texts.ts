/** Each follows a company name. */
export const HEADLINE_PREDICATES = [
  'reports quarterly revenue above its own guidance',
  'prices a registered direct offering',
  'signs a multi-year supply agreement',
  'narrows its net loss as operating costs fall',
  'files a shelf registration for future share sales',
  'to present at a small-cap investor conference',
  'extends the maturity of its convertible notes',
  'begins a review of strategic alternatives',
  'delays its quarterly report',
  'expands distribution to three new regions',
  'sets a date for its annual shareholder meeting',
];

export function listPostTitles(cashtag: string): string[] {
  return [
    `What is behind the volume in ${cashtag} today?`,
    `I read the latest ${cashtag} filing. Cash runway looks short`,
    `${cashtag} is back at the level where it stalled last month`,
    `Bull and bear case for ${cashtag} before earnings`,
    `How much dilution is left in ${cashtag}?`,
    `Took profit on ${cashtag}. Here is what I learned`,
    `Is anyone else watching ${cashtag} this week?`,
  ];
}

export function listComments(cashtag: string): string[] {
  return [
    `Watching ${cashtag} for a break of the morning high`,
    `Careful with ${cashtag}, the spread is wide`,
    `Did some DD on ${cashtag} and the CEO has been buying`,
  ];
}
