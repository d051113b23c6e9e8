import type { Translation } from '../../Translation';
import type { analysis as english } from '../en/analysis';

export const analysis: Translation<typeof english> = {};
