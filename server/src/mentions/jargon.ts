import { createWordSet } from './english-words.js';

/** Terms that are frequent on stock forums, which a list of general English does not show. */
const JARGON_BY_TOPIC = {
  trading: `ah ath atl atm avg bag bear bull buy call calls dca dd dip dte dump ema eod eom eow eoy
    fd fomo ftd fud gain gtc hft hod hodl hold hype itm iv leap leaps lod long loss ma macd mm mms moon
    oi otm pdt pm pnd pt pts pump put puts rsi sell short si sl sma sp ssr ta tp vol vwap yolo`,
  finance: `adr apr apy arr aum bk cad cagr cap cfd cpi dcf div drip ebit eps er esg etf etfs etn eur
    fcf fx fy gaap gbp gdp hf hsa ipo ipos ir ira isa loi mc mou nav nda os pe pnl pps pr
    prs qe reit rev revs roe roi roth rrsp rs spac spacs tam tfsa ttm usd vc yoy ytd`,
  legalForms: 'co corp inc llc lp ltd plc',
  roles: 'ceo cfa cfo cio cmo coo cpa cto dr hr md phd vp',
  markets: `amex asx cse djia dow dtc dtcc finra lse nyse otc otcqb otcqx spx tsx tsxv vix`,
  places: 'nyc uae uk usa',
  brokers: 'ib ibkr rh td tda tos ws',
  agencies: 'cdc dea dod doe doj epa eu faa fbi fcc fda fed ftc irs nasa nhs nih sec usda',
  media: 'cnbc cnn nyt wsb wsj yt',
  science: `ai api ar bev cbd cpu dna eua ev evs gps gpu hiv ind iot ip lng ml mrna pc pcr ppe rna
    saas thc tv usb vpn vr wifi`,
  cryptocurrencies: 'btc doge eth ltc nft xrp',
  timeZones: 'cet cst ct edt est et gmt pst utc',
  units: 'bil hrs kg lb lbs mil min mins mo mph oz wk wks yr yrs',
  chat: `af afaik aka ama asap bc bs btw dm dyor eli eta fwiw fyi gg gl glta gtfo idk iirc imho imo irl
    jk lfg lmao lmk lol nfa ngl np nvm omg op ps psa rip rn smh tba tbd tbh til tl tldr ty wtf`,
  interjections: 'aw bam boom eh ha haha heh hey hi hmm meh oh oof ugh um woo wow yay yum',
  informal: `alot app apps bio boi bout bro bros bruh cuz def dem dis dude fam fav goin govt info lil luv
    nah pic pics pls plz ppl pre prob tho thx ur vid wat wen ya yall yea yep yo yup`,
  contractions: 'aint cant didnt dont hes im isnt itll ive shes thats theyre whos wont youre',
};

export const JARGON = createWordSet(Object.values(JARGON_BY_TOPIC).join(' '));
