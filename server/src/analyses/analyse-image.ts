import { DateTime } from 'luxon';

import { tryConsumeDailyBudget } from '../call-budget/daily-usage.js';
import type { CoreDependencies } from '../dependencies.js';
import { ApiError } from '../http/api-error.js';
import type { VisionModel } from '../providers/vision-model.js';
import type { AnalysisLimits } from './config.js';
import { reencodeImage } from './image.js';
import { buildVerifiedResult } from './result.js';
import type { AnalysisFields, AnalysisResult } from './schemas.js';
import { findStockHistory } from './stock-lookup.js';

export interface AnalysisDependencies extends CoreDependencies {
  visionModel: VisionModel;
  analysisLimits: AnalysisLimits;
}

interface AnalysisRequest extends AnalysisFields {
  upload: Buffer;
  signal: AbortSignal;
}

/** A failed or cancelled model call is not refunded, because the provider may still bill it. */
async function consumeDailyBudget(dependencies: AnalysisDependencies): Promise<void> {
  const dailyLimit = dependencies.analysisLimits.ANALYSIS_DAILY_BUDGET;
  if (!(await tryConsumeDailyBudget(dependencies, { name: 'analyses', dailyLimit }, 1))) {
    const now = DateTime.fromJSDate(dependencies.clock.now(), { zone: 'utc' });
    throw new ApiError(
      'capacity_exceeded',
      `The daily budget of ${dailyLimit} analyses is spent`,
      now.endOf('day').diff(now).as('seconds'),
    );
  }
}

export async function analyseImage(
  dependencies: AnalysisDependencies,
  { upload, language, signal, ...fields }: AnalysisRequest,
): Promise<AnalysisResult> {
  const { visionModel } = dependencies;
  const ticker = fields.ticker ?? null;
  const image = await reencodeImage(upload);
  // Loaded first, so that a database failure cannot discard a paid model response.
  const stockHistory = await findStockHistory(dependencies, ticker);
  await consumeDailyBudget(dependencies);

  const reading = await visionModel.readChart({ image, ticker, language, signal });
  if (reading === null) {
    throw new ApiError('not_a_chart', 'image does not show a price chart');
  }
  return {
    ...buildVerifiedResult(reading, language, stockHistory),
    isSample: visionModel.isSample,
  };
}
