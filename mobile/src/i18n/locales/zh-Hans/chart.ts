import type { Translation } from '../../Translation';
import type { chart as english } from '../en/chart';

export const chart: Translation<typeof english> = {};
