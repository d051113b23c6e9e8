import type { Translation } from '../../Translation';
import type { signal as english } from '../en/signal';

export const signal: Translation<typeof english> = {};
