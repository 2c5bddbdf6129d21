function splitNames(...nameLists: string[]): string[] {
  return nameLists.flatMap((names) => names.split(',')).map((name) => name.trim());
}

/** Chains that sell mostly food. */
export const GROCERS = splitNames(
  `Whole Foods Market, Trader Joe's, Kroger, Safeway, Albertsons, Publix, Wegmans, H-E-B, Ralphs,
  Vons, Food Lion, WinCo, ShopRite, Stop & Shop, Hy-Vee, Loblaws, Sobeys, No Frills, Tesco,
  Sainsbury's, Asda, Morrisons, Waitrose, Aldi, Lidl, Rewe, Edeka, Kaufland, Billa, Migros,
  Carrefour, Auchan, E.Leclerc, Intermarché, Monoprix, Mercadona, Eroski, Esselunga, Conad,
  Albert Heijn, Delhaize, Colruyt, Woolworths, Coles, 7-Eleven`,
);

/** Names that identify a chain even when a branch or a slogan follows them. */
export const DISTINCTIVE_RETAILERS = [
  ...GROCERS,
  ...splitNames(
    `Walmart, Costco, Sam's Club, The Home Depot, Lowe's, Menards, Ace Hardware, Harbor Freight,
    Best Buy, Micro Center, GameStop, Office Depot, OfficeMax, CVS Pharmacy, Walgreens, Rite Aid,
    TJ Maxx, Marshalls, HomeGoods, Kohl's, Macy's, Nordstrom Rack, Nordstrom, JCPenney, Old Navy,
    Banana Republic, Dollar Tree, Dollar General, Family Dollar, Five Below, Big Lots, Hobby Lobby,
    Barnes & Noble, Dick's Sporting Goods, Bass Pro Shops, Foot Locker, PetSmart, Petco, AutoZone,
    Bed Bath & Beyond, Bath & Body Works, Crate & Barrel, Sephora, Ulta Beauty, Meijer, Fred Meyer,
    Tractor Supply, Canadian Tire, Shoppers Drug Mart, Dollarama, London Drugs, Sport Chek`,
    `IKEA, H&M, C&A, Zara, Uniqlo, Primark, Muji, Daiso, Miniso, Decathlon, Intersport, JYSK,
    Toys R Us, Argos, Currys, John Lewis, Marks & Spencer, B&Q, Screwfix, Wickes, Homebase,
    Halfords, Superdrug, WHSmith, Waterstones, Poundland, Wilko, Dunelm, TK Maxx, Sports Direct,
    JD Sports`,
    `Media Markt, Rossmann, OBI, Bauhaus, Hornbach, Hagebau, Deichmann, Galeria, Karstadt, Tchibo,
    TEDi, Fressnapf, XXXLutz, Leroy Merlin, Castorama, Brico Dépôt, Fnac, Darty, Conforama, Kiabi,
    Galeries Lafayette, El Corte Inglés, Worten, Bershka, MediaWorld, Unieuro, Euronics, HEMA,
    Kruidvat, Blokker, Karwei, Clas Ohlson, Biltema, Elgiganten`,
    `Bunnings, Kmart, Big W, JB Hi-Fi, Officeworks, Harvey Norman, Chemist Warehouse, Mitre 10,
    Watsons, AEON, Croma, Reliance Digital, DMart`,
  ),
];

/** Names that are also words, places or people, and so identify a chain only on their own. */
export const AMBIGUOUS_RETAILERS = splitNames(
  `Target, Ross, Gap, Apple, Staples, Michaels, Burlington, Sears, REI, Nike, Winners, Rona,
  Boots, Next, Saturn, Conrad, dm, Müller, Douglas, KiK, Action, Boulanger, Mango, Gamma,
  Praxis, Myer,
  Amazon, Wayfair, Newegg, Zalando, Flipkart`,
);

/** Short names, and slogans that are printed as text below a logo. */
export const RETAILER_BY_ALIAS: Record<string, string> = {
  CVS: 'CVS Pharmacy',
  'Whole Foods': 'Whole Foods Market',
  'Save money. Live better': 'Walmart',
  'How doers': 'The Home Depot',
  'More saving. More doing': 'The Home Depot',
  'Expect more. Pay less': 'Target',
  'Every little helps': 'Tesco',
};
