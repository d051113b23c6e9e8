import type { Translation } from '../../Translation';
import type { privacy as english } from '../en/privacy';

export const privacy: Translation<typeof english> = {};
