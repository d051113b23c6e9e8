import type { Translation } from '../../Translation';
import type { alerts as english } from '../en/alerts';

export const alerts: Translation<typeof english> = {};
