import type { Translation } from '../../Translation';
import type { glossary as english } from '../en/glossary';

export const glossary: Translation<typeof english> = {};
