import { z } from 'zod';

import type { CallBudget } from '../../call-budget/call-budget.js';
import { ProviderError, type ProviderErrorKind } from '../provider-error.js';
import type { EodhdRequest, EodhdTransport } from './transport.js';

/** Refunded, so that retries during an outage do not use up the day's budget. */
const UNBILLED_ERROR_KINDS: ProviderErrorKind[] = ['unauthorized', 'rateLimited', 'unavailable'];

export const rowListSchema = z.array(z.unknown());

export interface InvalidRowReport {
  route: string;
  rowCount: number;
  invalidRowCount: number;
  firstIssue: string;
}

/** Yields null for a row that is well formed but of no use, such as a fund or an empty quote. */
type RowSchema<Row> = z.ZodType<Row | null>;

function describeIssues({ issues }: z.ZodError): string {
  return issues.map(({ path, code }) => `${path.join('.') || '(root)'}: ${code}`).join(', ');
}

/** Charges each request to a budget and validates its response. */
export class EodhdClient {
  constructor(
    private readonly sendRequest: EodhdTransport,
    private readonly budget: Pick<CallBudget, 'chargeCalls'>,
    private readonly reportInvalidRows: (report: InvalidRowReport) => void,
  ) {}

  async fetchBody<Body>(request: EodhdRequest, bodySchema: z.ZodType<Body>): Promise<Body> {
    const result = bodySchema.safeParse(await this.sendChargedRequest(request));
    if (!result.success) {
      const message = `EODHD /${request.route} body is invalid (${describeIssues(result.error)})`;
      throw new ProviderError('invalidResponse', message);
    }
    return result.data;
  }

  /** `bodySchema` extracts the rows from a body that is not a plain array. */
  async fetchRows<Row>(
    request: EodhdRequest,
    rowSchema: RowSchema<Row>,
    bodySchema: z.ZodType<unknown[]> = rowListSchema,
  ): Promise<Row[]> {
    return this.parseRows(request.route, await this.fetchBody(request, bodySchema), rowSchema);
  }

  /** Omits invalid rows. Throws when every row is invalid, which means that the format changed. */
  parseRows<Row>(route: string, rawRows: unknown[], rowSchema: RowSchema<Row>): Row[] {
    const results = rawRows.map((rawRow) => rowSchema.safeParse(rawRow));
    const errors = results.flatMap(({ error }) => error ?? []);
    if (errors[0]) {
      const firstIssue = describeIssues(errors[0]);
      const rowCount = rawRows.length;
      if (errors.length === rowCount) {
        throw new ProviderError(
          'invalidResponse',
          `EODHD /${route} has no valid row (${firstIssue})`,
        );
      }
      this.reportInvalidRows({ route, rowCount, invalidRowCount: errors.length, firstIssue });
    }
    return results.flatMap(({ data }) => (data ? [data] : []));
  }

  private async sendChargedRequest(request: EodhdRequest): Promise<unknown> {
    const charge = await this.budget.chargeCalls(request.callCount);
    try {
      return await this.sendRequest(request);
    } catch (error) {
      if (error instanceof ProviderError && error.kind === 'quotaExceeded') {
        await charge.markQuotaExhausted();
      }
      if (error instanceof ProviderError && UNBILLED_ERROR_KINDS.includes(error.kind)) {
        await charge.refund();
      }
      throw error;
    }
  }
}
