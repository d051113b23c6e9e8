export interface SampleIndustry {
  sector: string;
  industry: string;
  /** Words that follow the invented word in a company's name. */
  nameNouns: string[];
}

type IndustryRow = [industry: string, weight: number, ...nameNouns: string[]];

const INDUSTRY_ROWS_BY_SECTOR: Record<string, IndustryRow[]> = {
  Healthcare: [
    ['Biotechnology', 12, 'Therapeutics', 'Biosciences', 'Bio', 'Oncology', 'Genomics'],
    ['Medical Devices', 4, 'Medical', 'Surgical', 'Orthopedics'],
    ['Drug Manufacturers - Specialty & Generic', 3, 'Pharma', 'Pharmaceuticals', 'Botanicals'],
    ['Diagnostics & Research', 2, 'Diagnostics', 'Laboratories'],
    ['Health Information Services', 1, 'Health', 'Telehealth'],
  ],
  Technology: [
    ['Software - Application', 5, 'Software', 'AI', 'Analytics', 'Cloud'],
    ['Software - Infrastructure', 3, 'Cyber', 'Data', 'Systems'],
    ['Semiconductors', 2, 'Semiconductor', 'Microsystems', 'Photonics'],
    ['Communication Equipment', 1, 'Networks', 'Wireless'],
    ['Computer Hardware', 1, 'Quantum', 'Computing'],
  ],
  'Basic Materials': [
    ['Gold', 4, 'Gold', 'Gold Mines', 'Exploration'],
    ['Other Industrial Metals & Mining', 5, 'Lithium', 'Minerals', 'Metals', 'Rare Earths', 'Tin'],
    ['Copper', 1, 'Copper'],
    ['Silver', 1, 'Silver'],
    ['Specialty Chemicals', 1, 'Materials', 'Chemical'],
  ],
  Energy: [
    ['Oil & Gas E&P', 3, 'Petroleum', 'Oil & Gas', 'Resources', 'Energy'],
    ['Oil & Gas Equipment & Services', 1, 'Energy Services', 'Offshore'],
    ['Uranium', 1, 'Uranium'],
  ],
  'Financial Services': [
    ['Banks - Regional', 3, 'Bancorp', 'Financial', 'Bank'],
    ['Capital Markets', 2, 'Capital', 'Securities', 'Digital Assets'],
    ['Credit Services', 1, 'Credit', 'Lending'],
    ['Shell Companies', 2, 'Holdings', 'Ventures'],
  ],
  Industrials: [
    ['Aerospace & Defense', 2, 'Aerospace', 'Defense', 'Drones'],
    ['Electrical Equipment & Parts', 2, 'Battery', 'Power Systems', 'Fuel Cells'],
    ['Specialty Industrial Machinery', 2, 'Robotics', 'Industries', 'Automation'],
    ['Marine Shipping', 1, 'Marine', 'Shipping', 'Tankers'],
    ['Waste Management', 1, 'Environmental', 'Recycling'],
  ],
  'Consumer Cyclical': [
    ['Auto Manufacturers', 1, 'Motors', 'Mobility'],
    ['Internet Retail', 2, 'Commerce', 'Marketplace'],
    ['Restaurants', 1, 'Restaurants', 'Hospitality'],
    ['Leisure', 1, 'Outdoor', 'Fitness'],
  ],
  'Consumer Defensive': [
    ['Packaged Foods', 2, 'Foods', 'Nutrition', 'Brands'],
    ['Beverages - Non-Alcoholic', 1, 'Beverage'],
    ['Farm Products', 1, 'Farms', 'Agritech'],
  ],
  'Communication Services': [
    ['Entertainment', 2, 'Entertainment', 'Studios', 'Media'],
    ['Electronic Gaming & Multimedia', 1, 'Games', 'Interactive'],
    ['Telecom Services', 1, 'Telecom', 'Communications'],
  ],
  'Real Estate': [
    ['Real Estate Services', 1, 'Realty', 'Properties'],
    ['Real Estate - Development', 1, 'Land', 'Development'],
  ],
  Utilities: [
    ['Utilities - Renewable', 1, 'Solar', 'Renewables', 'Geothermal'],
    ['Utilities - Regulated Water', 1, 'Water'],
  ],
};

/** Each industry is repeated by its weight, so that a uniform draw follows the weights. */
export const WEIGHTED_INDUSTRIES: SampleIndustry[] = Object.entries(
  INDUSTRY_ROWS_BY_SECTOR,
).flatMap(([sector, rows]) =>
  rows.flatMap(([industry, weight, ...nameNouns]) =>
    new Array<SampleIndustry>(weight).fill({ sector, industry, nameNouns }),
  ),
);
