import type { Translation } from '../../Translation';
import type { market as english } from '../en/market';

export const market: Translation<typeof english> = {};
