import type { Translation } from '../../Translation';
import type { onboarding as english } from '../en/onboarding';

export const onboarding: Translation<typeof english> = {};
