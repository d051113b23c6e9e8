import type { Translation } from '../../Translation';
import type { settings as english } from '../en/settings';

export const settings: Translation<typeof english> = {};
