import type { Translation } from '../../Translation';
import type { risk as english } from '../en/risk';

export const risk: Translation<typeof english> = {};
