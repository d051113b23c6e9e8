import { analysisLimitsSchema } from '../../src/analyses/config.js';
import { analysesRoute } from '../../src/analyses/routes.js';
import { createTestClient } from '../test-client.js';
import { createBlankImage } from './builders.js';
import { startChatServer } from './chat-server.js';

const DEFAULT_IMAGE = await createBlankImage().png().toBuffer();

/** Mounts POST /analyses as one API process, with the real adapter and a local model server. */
export async function startAnalysisApi(dependencies, { replies, variables = {} } = {}) {
  const { visionModel, requests: modelRequests } = await startChatServer(replies, variables);
  const analysisLimits = analysisLimitsSchema.parse(variables);
  const client = createTestClient([analysesRoute], {
    ...dependencies,
    visionModel,
    analysisLimits,
  });

  function postAnalysis({ image = DEFAULT_IMAGE, ...fields } = {}) {
    return client.post('/analyses').field(fields).attach('image', image, 'screenshot.png');
  }
  return { client, postAnalysis, modelRequests };
}
