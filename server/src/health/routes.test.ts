import { describe, expect, it } from 'vitest';

import { createTestClient } from '../../test/test-client.js';
import { setUpTestDependencies } from '../../test/test-dependencies.js';
import { healthRoute, readinessRoute } from './routes.js';

const dependencies = await setUpTestDependencies();

function createClient({ isLoaded }) {
  return createTestClient([healthRoute, readinessRoute], {
    ...dependencies,
    isInitialLoadComplete: async () => isLoaded,
  });
}

describe('GET /health', () => {
  it('responds with 200 during the initial load', async () => {
    const response = await createClient({ isLoaded: false }).get('/health');

    expect(response.status).toBe(200);
  });
});

describe('GET /ready', () => {
  it('responds with 503 during the initial load', async () => {
    const response = await createClient({ isLoaded: false }).get('/ready');

    expect(response.status).toBe(503);
  });

  it('responds with 200 after the initial load', async () => {
    const response = await createClient({ isLoaded: true }).get('/ready');

    expect(response.status).toBe(200);
  });
});
