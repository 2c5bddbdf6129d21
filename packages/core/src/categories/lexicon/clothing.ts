import type { Lexicon } from './lexicon';

/** Clothes including sportswear, shoes, bags, luggage and eyewear. */
export const CLOTHING_LEXICON: Lexicon = {
  products: `
    abaya, activewear, air force 1, air jordan, air max, anorak, apparel, babydoll, backpack,
    balaclava, bandana, base layer, baseball cap, baselayer, bathrobe, beachwear, beanie, bellies,
    belt, belt bag, beret, bikini, billfold, blazer, blouse, boardshort, bodysuit, bolero, bookbag,
    boot, bootie, bow tie, bowtie, boxer, boxer brief, bra, bralette, briefcase, briefs, brogue,
    bustier, caftan, cami, camisole, capri, cardholder, cardigan, carry-on, chemise, chino,
    chuck taylor, churidar, clog, clothes, clothing, clutch, coat, corset, cover-up, coverall,
    crop top, cross-body, crossbody, culotte, daypack, dhoti, dress, duffel, duffle, dungaree,
    dupatta, earmuff, espadrille, eyeglasses, eyewear, fanny pack, fedora, flats, flip-flop,
    footwear, gilet, glasses, gown, gym bag, hand-held bag, handbag, handkerchief, hat, heels,
    henley, hijab, hobo, hoodie, hoody, hosiery, insole, jacket, jeans, jegging, jersey, jogger,
    jumper, jumpsuit, kaftan, khakis, kimono, knickers, kurta, kurti, laptop bag, legging, lehenga,
    leotard, lingerie, loafer, loungewear, luggage, mary jane, messenger bag, mitten, moccasin,
    money clip, monokini, mule, neck gaiter, necktie, negligee, nightdress, nightgown, nightshirt,
    nightwear, nighty, onesie, outerwear, outfit, overalls, overcoat, oxfords, packing cube, pajama,
    palazzo, pant, panty, pantyhose, parka, passport holder, peacoat, pjs, playsuit, pocket square,
    polo, poncho, puffer, pullover, pumps, purse, pyjama, raincoat, rash guard, rashguard, robe,
    romper, rucksack, salwar, sandal, saree, sari, sarong, satchel, scarf, scarves, school bag,
    scrubs, shapewear, shawl, sherwani, shirt, shoe, shoe cream, shoe polish, shoelace, shorts,
    shoulder bag, shrug, skirt, skort, slacks, sleepwear, slides, sling bag, slip-on, slipper,
    snapback, sneaker, snood, snowsuit, sock, sportswear, stiletto, stockings, stole, suit,
    suitcase, sundress, sunglasses, suspenders, sweater, sweatpant, sweatshirt, sweatsuit, swimsuit,
    swimwear, t-shirt, tank top, tankini, tee, thong, tights, tote, track top, tracksuit, trainers,
    travel bag, trouser, trunks, tshirt, tunic, turtleneck, tuxedo, ultraboost, undershirt,
    underwear, uniform, vest, waistcoat, wallet, wedges, weekender, windbreaker, workwear, wristlet
  `,
  genericProducts: `
    bag, bottoms, brief, cap, fleece, glove, heel, jean, pouch, short, slip, tank, tie, top, visor,
    wedge
  `,
  germanicProducts: `
    anzug, bluse, brille, broek, geldbörse, gürtel, handtas, hemd, hose, jacke, jurk, kleid, koffer,
    krawatte, laarzen, mantel, muts, mütze, ondergoed, overhemd, portemonnee, pulli, regenjas,
    rugzak, sandalen, schal, schoenen, schoudertas, schuh, schuhe, sjaal, socken, sokken, stiefel,
    stiefelette, strümpfe, tasche, trui, unterwäsche, weste, winterjas, zonnebril
  `,
  romanceProducts: `
    abito, abrigo, bañador, blouson, blusa, bolso, borsa, bota, botte, bottine, bufanda, calcetines,
    calze, calzini, camicia, camisa, camiseta, cappello, cappotto, cartera, casquette, ceinture,
    chapeau, chaqueta, chaussette, chaussure, chemisier, cintura, cinturón, doudoune, écharpe,
    falda, felpa, gafas, giacca, giubbotto, gorra, jupe, lunettes, maglia, maglietta, maglione,
    maillot, maleta, manteau, mochila, occhiali, pantalon, pantalones, pantaloni, pigiama, pijama,
    portafoglio, portefeuille, reggiseno, sac à dos, sac à main, sandali, sandalia, scarpe, sciarpa,
    soutien-gorge, stivali, sudadera, sujetador, valigia, valise, vaqueros, veste, vestido, vestito,
    zaino, zapatilla, zapato
  `,
  hints: `
    ankle, bodycon, bootcut, boy, button-down, button-up, cashmere, casual, chiffon, collar,
    corduroy, cotton, crew neck, crewneck, d us, damen, dames, denim, donna, fashion, female, femme,
    fit, flannel, formal, girl, halter, heren, herren, hombre, homme, hooded, knit, lace, lace-up,
    ladies, lady, leather, linen, long sleeve, m us, male, maternity, maxi, men, mens, merino, midi,
    mujer, petite, pleated, plus size, printed, regular fit, relaxed fit, round neck, ruffle, satin,
    short sleeve, skinny, sleeve, sleeveless, slim fit, solid, spandex, straight leg, strapless,
    striped, suede, toe, unisex, uomo, v-neck, w us, waist, waisted, wear, wide leg, women, womens,
    wool, x-large, x-small, xl, xs, xx-large, xxl, zip
  `,
  brands: `
    Abercrombie, Adidas, Allbirds, American Eagle, American Tourister, Arc'teryx, Ariat, ASICS,
    Athleta, Balenciaga, Banana Republic, Barbour, Bellroy, Billabong, Birkenstock, Blundstone,
    Bombas, Brooks Brothers, Burberry, Calvin Klein, Canada Goose, Carhartt, Carter's, Clarks,
    Cole Haan, Columbia, Converse, Crocs, Dansko, Dickies, Dockers, Dr. Martens, Eastpak, ECCO,
    Everlane, Fendi, Fila, Fjällräven, Fruit of the Loom, Gildan, Gucci, Gymshark, H&M, Hanes,
    Hermès, Herschel, Hoka, Hollister, Hugo Boss, J.Crew, JanSport, Jockey, Kate Spade, Kipling,
    Lacoste, Levi's, Longchamp, Louis Vuitton, Lululemon, Madewell, Merrell, Michael Kors, Moncler,
    Naturalizer, Nautica, New Balance, Nike, Nine West, Oakley, Old Navy, OshKosh, Patagonia, Prada,
    Puma, Quiksilver, Ralph Lauren, Ray-Ban, Reebok, Rimowa, Rockport, Samsonite, Saucony, Skechers,
    Smartwool, Sorel, Spanx, Sperry, Steve Madden, Superdry, Teva, The North Face, Timberland,
    Tommy Hilfiger, Tory Burch, Travelpro, Tumi, UGG, Under Armour, Uniqlo, Van Heusen, Vans, Veja,
    Vera Bradley, Vuori, Warby Parker, Wrangler, Zara
  `,
  merchants: `
    Anthropologie, Aritzia, ASOS, Bonprix, Boohoo, C&A, Deichmann, DSW, Farfetch, Foot Locker,
    Forever 21, Gap, JD Sports, Kiabi, Myntra, Net-a-Porter, Nordstrom, Poshmark, Primark, Shein,
    SSENSE, Urban Outfitters, Vinted, Zalando, Zappos
  `,
};
