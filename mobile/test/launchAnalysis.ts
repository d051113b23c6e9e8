import { analysisStore } from '../src/stores/analysisStore';
import { usageStore } from '../src/stores/usageStore';
import { buildAnalysisResult } from './buildAnalysis';
import { openTab, pressButton } from './interactions';
import { TestApp } from './TestApp';

/** Opens the AI Analysis tab of an app whose server answers every analysis. */
export async function launchAnalysis({ usedCount = 0, analyses = [], plan, settings } = {}) {
  const app = await TestApp.create(settings);
  app.server.setResponse('/analyses', buildAnalysisResult());
  usageStore.update({ used: usedCount });
  analysisStore.put(...analyses);
  analyses.forEach(({ imageUri }) => app.services.imageStore.fileNames.add(imageUri));
  if (plan) {
    await app.services.billing.buy(plan);
  }
  await app.launch();
  await openTab('Analysis');
  return app;
}

export async function analyseScreenshot() {
  await pressButton(/Pick screenshot/);
  await pressButton('Analyse');
}

export function getSentForms(app) {
  return app.server.getRequests('/analyses').map((form) => Object.fromEntries(form));
}
