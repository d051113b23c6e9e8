import type { Translation } from '../../Translation';
import type { stock as english } from '../en/stock';

export const stock: Translation<typeof english> = {};
