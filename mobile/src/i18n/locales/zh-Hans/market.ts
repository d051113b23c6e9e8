import { countries } from './countries';
import { exchanges } from './exchanges';
import { industries } from './industries';
import { sectors } from './sectors';

export const market = { countries, exchanges, industries, sectors };
