function splitNames(...nameLists: string[]): string[] {
  return nameLists.flatMap((names) => names.split(',')).map((name) => name.trim());
}

/** Chains that sell mostly food. */
export const GROCERS = splitNames(
  `Whole Foods Market, Trader Joe's, Kroger, Safeway, Albertsons, Publix, Wegmans, H-E-B, Ralphs,
  Vons, Food Lion, WinCo, ShopRite, Stop & Shop, Hy-Vee, Loblaws, Sobeys, No Frills, Tesco,
  Sainsbury's, Asda, Morrisons, Waitrose, Aldi, Lidl, Rewe, Edeka, Kaufland, Billa, Migros,
  Carrefour, Auchan, E.Leclerc, Intermarché, Monoprix, Mercadona, Eroski, Esselunga, Conad,
  Albert Heijn, Delhaize, Colruyt, Woolworths, Coles, 7-Eleven, Marktkauf, Netto Marken-Discount,
  Tegut, Harris Teeter, Hannaford, Giant Eagle, Winn-Dixie, Pingo Doce, Biedronka, FairPrice`,
);

const DISTINCTIVE_NON_FOOD_RETAILERS = splitNames(
  `The Home Depot, Lowe's, Ace Hardware, Harbor Freight, Best Buy, Micro Center, GameStop,
  Office Depot, OfficeMax, TJ Maxx, Marshalls, Kohl's, Macy's, Nordstrom Rack, Nordstrom,
  JCPenney, Old Navy, Banana Republic, Forever 21, Hobby Lobby, Barnes & Noble,
  Dick's Sporting Goods, Bass Pro Shops, Foot Locker, AutoZone, Bed Bath & Beyond,
  Bath & Body Works, Crate & Barrel, Sephora, Ulta Beauty, Canadian Tire, Sport Chek`,
  `H&M, C&A, Zara, Uniqlo, Primark, Decathlon, Intersport, JYSK, Toys R Us, Argos, Currys,
  John Lewis, B&Q, Screwfix, Toolstation, Wickes, Homebase, Halfords, Waterstones, Dunelm,
  Matalan, TK Maxx, Sports Direct, JD Sports`,
  `Media Markt, OBI, Bauhaus, Hornbach, Hagebau, Hellweg, Deichmann, Takko, Hugendubel, Fielmann,
  Peek & Cloppenburg, XXXLutz, Leroy Merlin, Castorama, Brico Dépôt, Fnac, Darty, Conforama,
  Kiabi, Worten, Bershka, MediaWorld, Unieuro, Euronics, Blokker, Karwei, Clas Ohlson, Biltema,
  Elgiganten`,
  'Bunnings, JB Hi-Fi, Officeworks, Harvey Norman, Mitre 10, Croma, Reliance Digital',
);
const AMBIGUOUS_NON_FOOD_RETAILERS = splitNames(
  `Ross, Gap, Apple, Staples, Michaels, Burlington, Sears, REI, Nike, Winners, Rona, Next, Saturn,
  Conrad, Douglas, KiK, Boulanger, Mango, Gamma, Praxis, Myer, Wayfair, Newegg, Zalando`,
);

/** Chains that sell no food except snacks at the till. */
export const NON_FOOD_RETAILERS = [
  ...DISTINCTIVE_NON_FOOD_RETAILERS,
  ...AMBIGUOUS_NON_FOOD_RETAILERS,
];

/** Names that identify a chain even when a branch or a slogan follows them. */
export const DISTINCTIVE_RETAILERS = [
  ...GROCERS,
  ...DISTINCTIVE_NON_FOOD_RETAILERS,
  ...splitNames(
    `Walmart, Costco, Sam's Club, Menards, CVS Pharmacy, Walgreens, Rite Aid, HomeGoods,
    Dollar Tree, Dollar General, Family Dollar, Five Below, Big Lots, PetSmart, Petco, Meijer,
    Fred Meyer, Tractor Supply, Shoppers Drug Mart, Dollarama, London Drugs`,
    `IKEA, Muji, Daiso, Miniso, Marks & Spencer, Superdrug, WHSmith, Poundland, Home Bargains,
    Wilko, Rossmann, Galeria, Karstadt, Tchibo, TEDi, Fressnapf, Galeries Lafayette,
    El Corte Inglés, HEMA, Kruidvat`,
    'Kmart, Big W, Chemist Warehouse, Watsons, AEON, Mydin, Parkson, DMart',
  ),
];

/** Names that are also words, places or people, and so identify a chain only on their own. */
export const AMBIGUOUS_RETAILERS = [
  ...AMBIGUOUS_NON_FOOD_RETAILERS,
  ...splitNames('Target, Boots, dm, Müller, Action, Amazon, Flipkart'),
];

/** Short names, and slogans that are printed as text below a logo. */
export const RETAILER_BY_ALIAS: Record<string, string> = {
  CVS: 'CVS Pharmacy',
  'Whole Foods': 'Whole Foods Market',
  'Save money. Live better': 'Walmart',
  'How doers': 'The Home Depot',
  'More saving. More doing': 'The Home Depot',
  'Expect more. Pay less': 'Target',
  'Dress for less': 'Ross',
  'Every little helps': 'Tesco',
};
