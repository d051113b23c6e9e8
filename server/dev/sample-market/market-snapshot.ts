import { getMarketDate } from '../../src/exchanges/trading-calendar.js';
import type {
  DailyBar,
  DateRange,
  DelayedQuote,
  IntradayBar,
  Split,
} from '../../src/providers/market-data-provider.js';
import { MINUTE_MS } from '../../src/time.js';
import type { SampleCompany } from './companies.js';
import { getItem } from './get-item.js';
import { aggregateMinutes, simulateIntradayPath } from './intraday-path.js';
import { createBarReader, hasTrades } from './price-history.js';
import { getSession, type SampleCalendar, type Session } from './sample-calendar.js';
import { countSplits, getAdjustmentFactor } from './split-schedule.js';

/** What is known about one market's companies at one time. It reveals no later price. */
export class MarketSnapshot {
  readonly lastClosedSession: Session;
  private readonly lastOpenedSession: Session;

  constructor(
    private readonly calendar: SampleCalendar,
    private readonly market: string,
    private readonly now: Date,
  ) {
    this.lastClosedSession = getSession(market, calendar.getLastClosedSessionDate(market, now));
    // A session has its first price when its first minute ends.
    const minuteAgo = new Date(now.getTime() - MINUTE_MS);
    this.lastOpenedSession = getSession(
      market,
      calendar.getLastOpenedSessionDate(market, minuteAgo),
    );
  }

  isInSession(): boolean {
    return this.lastOpenedSession.date > this.lastClosedSession.date;
  }

  listDailyBars(company: SampleCompany, range: DateRange): DailyBar[] {
    const readBar = createBarReader(company);
    return this.listSessions(range, this.lastClosedSession)
      .filter(({ index }) => hasTrades(company, index))
      .map(({ date, index }) => {
        const { open, high, low, close, volume } = readBar(index);
        const factor = getAdjustmentFactor(
          company.splitSchedule,
          index,
          this.lastClosedSession.index,
        );
        return {
          date,
          open: open * factor,
          high: high * factor,
          low: low * factor,
          close: close * factor,
          volume: Math.ceil(volume / factor),
        };
      });
  }

  listIntradayBars(company: SampleCompany, barMinuteCount: number, from: Date): IntradayBar[] {
    const range = { from: getMarketDate(this.market, from), to: this.lastOpenedSession.date };
    const bars: IntradayBar[] = [];
    for (const { date, index } of this.calendar.listSessions(this.market, range)) {
      const minutes = this.calendar.listTradingMinutes(this.market, date);
      const elapsedCount = this.countElapsedMinutes(minutes);
      const path = simulateIntradayPath(company, index, minutes.length);
      for (let startIndex = 0; startIndex < elapsedCount; startIndex += barMinuteCount) {
        const endIndex = Math.min(startIndex + barMinuteCount, elapsedCount);
        const startTime = new Date(getItem(minutes, startIndex));
        bars.push({ startTime, ...aggregateMinutes(path, startIndex, endIndex) });
      }
    }
    return bars.filter(({ startTime }) => startTime >= from);
  }

  /** Returns the company's last trade, which for an illiquid stock may be weeks old. */
  getQuote(company: SampleCompany): DelayedQuote {
    let session = this.lastOpenedSession;
    while (!hasTrades(company, session.index)) {
      session = getSession(
        this.market,
        this.calendar.getPreviousSessionDate(this.market, session.date),
      );
    }
    const minutes = this.calendar.listTradingMinutes(this.market, session.date);
    const elapsedCount = this.countElapsedMinutes(minutes);
    const path = simulateIntradayPath(company, session.index, minutes.length);
    const { close, ...bar } = aggregateMinutes(path, 0, elapsedCount);
    const quotedAt = new Date(getItem(minutes, elapsedCount - 1) + MINUTE_MS);
    return { symbol: company.listing.symbol, quotedAt, price: close, ...bar };
  }

  listSplits({ listing, splitSchedule }: SampleCompany, { from, to }: DateRange): Split[] {
    if (!splitSchedule) {
      return [];
    }
    const previousDate = this.calendar.getPreviousSessionDate(this.market, from);
    const sessions = this.listSessions({ from: previousDate, to }, this.lastOpenedSession);
    const splitCounts = sessions.map(({ index }) => countSplits(splitSchedule, index));
    return sessions
      .filter((_, index) => index > 0 && splitCounts[index] !== splitCounts[index - 1])
      .map(({ date }) => ({
        symbol: listing.symbol,
        date,
        newShares: 1,
        oldShares: splitSchedule.ratio,
      }));
  }

  private listSessions({ from, to }: DateRange, lastSession: Session): Session[] {
    const lastDate = to < lastSession.date ? to : lastSession.date;
    return this.calendar.listSessions(this.market, { from, to: lastDate });
  }

  private countElapsedMinutes(minutes: number[]): number {
    const lastStartMs = this.now.getTime() - MINUTE_MS;
    return minutes.findLastIndex((startMs) => startMs <= lastStartMs) + 1;
  }
}
