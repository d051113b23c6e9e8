export const watchlists = {};
