import { z } from 'zod';

import { createValueStore } from './persistence/createValueStore';

/** Whether the user has agreed that a chart image goes to the server and its model provider. */
export const uploadConsentStore = createValueStore(
  { name: 'uploadConsent', version: 1, schema: z.object({ isGranted: z.boolean() }) },
  () => ({ isGranted: false }),
);
