import type { Lexicon } from './lexicon';

/** Jewelry and watches. Smartwatches are electronics. */
export const JEWELRY_LEXICON: Lexicon = {
  products: `
    anklet, armlet, bangle, body chain, box chain, bracelet, bridal set, brooch, charm bead, choker,
    chronograph, chuda, cuban link, cuff link, cufflink, curb chain, dangle charm, datejust,
    ear cuff, earing, earring, eternity band, figaro chain, g-shock, gemstone, gold band,
    gold chain, huggie, huggie hoop, jewel set, jewellery, jewellery box, jewelry, jewelry box,
    jhumka, jhumki, kada, kamarband, labret, lapel pin, link chain, locket, loose diamond,
    maang tikka, mangalsutra, medallion, necklace, necklace set, nose pin, nose ring, nose stud,
    oyster perpetual, pearl huggies, pendant, pendant set, piercing, plated chain, pocket watch,
    ring, rope chain, rosary, rudraksha, seamaster, septum, signet, silver band, silver chain,
    snake chain, speedmaster, stud earring, submariner, tennis bracelet, tennis necklace, tiara,
    tie bar, tie clip, tie pin, tie tack, timepiece, toe ring, tungsten band, waist chain, watch,
    watch band, watch box, watch strap, watch winder, wedding band, wristwatch
  `,
  genericProducts: `
    chain, charm, cuff, diamond, hoop, jewel, pearl, solitaire, stud
  `,
  germanicProducts: `
    armband, armbanduhr, armreif, automatikuhr, brosche, creolen, damenuhr, ehering, goldkette,
    halskette, herrenuhr, horloge, ketting, manschettenknöpfe, ohrring, ohrringe, ohrstecker,
    oorbellen, schmuck, sieraden, silberkette, uhr, verlobungsring
  `,
  romanceProducts: `
    anello, anillo, aretes, bague, bijou, bijoux, boucles d'oreilles, bracciale, ciondolo, colgante,
    collana, collier, gargantilla, gioielli, montre, orecchini, orologio, pendentif, pendientes,
    pulsera, reloj
  `,
  hints: `
    10k, 14k, 18k, 22k, 24k, 925, agate, alloy, amethyst, analog, analogue, aquamarine, beaded,
    bezel, birthstone, carat, crystal, ct tw, cttw, cz, dangle, dial, emerald, engagement, garnet,
    gold, karat, kundan, moissanite, moonstone, onyx, opal, peridot, plated, platinum, quartz,
    rhinestone, rhodium, rose gold, ruby, sapphire, sterling, sterling silver, tanzanite, topaz,
    tungsten, vermeil, white gold, yellow gold, zircon, zirconia
  `,
  brands: `
    Alex and Ani, Audemars Piguet, Breitling, Bulgari, Bulova, Bvlgari, Cartier, Chopard, Citizen,
    Daniel Wellington, David Yurman, Fastrack, Festina, Fossil, Hublot, Invicta, IWC, Junghans,
    Kendra Scott, Longines, Mejuri, Mikimoto, Monica Vinader, Movado, Oris, Pandora, Panerai,
    Patek Philippe, Rado, Rolex, Seiko, Skagen, Swarovski, Swatch, TAG Heuer, Tanishq, Thomas Sabo,
    Tiffany & Co, Timex, Tissot, Van Cleef & Arpels
  `,
  merchants: `
    bijouterie, Blue Nile, Brilliant Earth, Chrono24, Ernest Jones, gioielleria, H Samuel, Helzberg,
    James Allen, Jared, jeweler, jeweller, Jomashop, joyería, juwelier, Zales
  `,
};
