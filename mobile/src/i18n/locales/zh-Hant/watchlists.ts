import type { Translation } from '../../Translation';
import type { watchlists as english } from '../en/watchlists';

export const watchlists: Translation<typeof english> = {};
