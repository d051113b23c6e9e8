import type { Exchange } from '../../src/exchanges/exchanges.js';
import { isOtcExchange } from './exchange-profiles.js';
import type { SampleIndustry } from './industries.js';
import type { SeededRandom } from './random.js';

function splitWords(text: string): string[] {
  return text.trim().split(/\s+/);
}

const COINED_STEMS = splitWords(`
  Abr Aeth Alv Ambr Anv Ard Aur Ax Balt Belv Bex Bren Brov Cald Camb Carv Cedr Cel Cind Clav Corv
  Cyr Dalv Delm Dorn Drav Dyn Eld Elv Emb Endr Esk Evr Falk Fenr Ferv Flor Galv Gant Glyn Grav Hal
  Harv Helm Hydr Ign Ilv Indr Ist Jarv Jov Jul Kalv Kest Kin Korv Kyr Lant Larn Lev Lorv Lum Lyr
  Mald Marv Merr Mont Myr Nalv Nerv Nimb Norv Nyl Obr Olv Ond Orv Ost Palv Pell Perv Plex Prov
  Quant Quev Quorv Ralv Rend Riv Rov Salv Selv Sev Solv Stel Syl Talv Tarn Terv Thal Torv Trev
  Ulm Umbr Urs Vald Vant Velm Verid Vesp Vor Wend Wyv Xal Xer Yarv Zant Zelv Zeph Zor Zyn`);

const COINED_ENDINGS = splitWords(`
  adia adyne alis amar ane anta aq ara aris asso avia axa edra elis emra enna enta eon era eris
  essa etra exa ica idian igen ilon imar ine iqa ique ira isto ixa odyn olis omar onis ora oria
  osa ovia oxa una ura yra yss ytic`);

const COMPOUND_STEMS = splitWords(`
  Alder Amber Ash Arden Basalt Birch Bram Briar Cedar Cinder Clover Cobalt Crane Dun Elder Elk
  Ember Fallow Fen Fern Flint Frost Gale Garnet Gorse Hallow Harrow Hazel Heron Holm Juniper Kel
  Kestrel Larch Linden Maple Marl Moss Ochre Osprey Otter Peat Pike Quarry Quill Raven Reed Rowan
  Sable Sage Sedge Slade Sorrel Tarn Teal Thistle Tidal Umber Wick Willow Wren Yarrow`);

const COMPOUND_ENDINGS = splitWords(`
  barrow beck bourne brae burn cliff combe crest croft dale fell firth gate glen haven holt
  hollow hurst ledge mere moor reach ridge shaw spire stead strand thorne vale warth wick wold`);

const CONSONANTS = splitWords('B C D F G H J K L M N P Q R S T V W X Z');

/** The markets whose tickers are numbers, with the lowest and highest ticker. */
const TICKER_RANGES_BY_MARKET: Record<string, [number, number]> = {
  HK: [100, 9999],
  KLSE: [1000, 9999],
  TW: [1100, 9999],
  TWO: [1100, 9999],
  KO: [100_000, 499_999],
  KQ: [100_000, 499_999],
  SHE: [300_001, 309_999],
  SHG: [600_000, 609_999],
};

export function drawCompanyName(random: SeededRandom, { nameNouns }: SampleIndustry): string {
  const word = random.drawBoolean(0.7)
    ? random.drawItem(COINED_STEMS) + random.drawItem(COINED_ENDINGS)
    : random.drawItem(COMPOUND_STEMS) + random.drawItem(COMPOUND_ENDINGS);
  return `${word} ${random.drawItem(nameNouns)}`;
}

function drawTickerLength(random: SeededRandom, { code }: Exchange): number {
  if (isOtcExchange(code)) {
    return random.drawInteger(4, 5);
  }
  return code === 'NASDAQ' ? 4 : random.drawInteger(3, 4);
}

/** Abbreviates `name`. Each earlier collision replaces one more letter with a random one. */
export function drawTicker(
  random: SeededRandom,
  exchange: Exchange,
  name: string,
  collisionCount: number,
): string {
  const tickerRange = TICKER_RANGES_BY_MARKET[exchange.market];
  if (tickerRange) {
    return String(random.drawInteger(...tickerRange));
  }
  const length = drawTickerLength(random, exchange);
  const abbreviation = name.charAt(0) + name.slice(1).replace(/[aeiouy\W]/gi, '');
  let ticker = abbreviation.toUpperCase().slice(0, Math.max(1, length - collisionCount));
  while (ticker.length < length) {
    ticker += random.drawItem(CONSONANTS);
  }
  return ticker;
}
