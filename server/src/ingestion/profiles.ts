import { indexBySymbol, listSymbols } from '../collections.js';
import type { CoreDependencies } from '../dependencies.js';
import type { CompanyProfile } from '../providers/market-data-provider.js';
import { selectMarketCap } from './market-caps.js';
import { runMarketTransaction } from './market-transaction.js';
import { updateStocks } from './update-stocks.js';

/** Stores sectors, industries and market caps. An unknown value keeps the stored one. */
export async function storeCompanyProfiles(
  dependencies: CoreDependencies,
  market: string,
  profiles: CompanyProfile[],
): Promise<void> {
  const profilesBySymbol = indexBySymbol(profiles);
  await runMarketTransaction(dependencies, market, (transaction) =>
    updateStocks(transaction, listSymbols(profiles), (stock) => {
      const { listing } = stock;
      const profile = profilesBySymbol.get(listing.symbol);
      return {
        listing: {
          ...listing,
          sector: profile?.sector ?? listing.sector,
          industry: profile?.industry ?? listing.industry,
          marketCap: selectMarketCap(stock, profile?.marketCap ?? null, transaction),
        },
      };
    }),
  );
}
