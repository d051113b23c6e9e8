import type { Translation } from '../../Translation';
import type { news as english } from '../en/news';

export const news: Translation<typeof english> = {};
