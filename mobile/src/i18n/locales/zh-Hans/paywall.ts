import type { Translation } from '../../Translation';
import type { paywall as english } from '../en/paywall';

export const paywall: Translation<typeof english> = {};
