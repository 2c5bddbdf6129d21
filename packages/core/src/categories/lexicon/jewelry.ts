import type { Lexicon } from './lexicon';

/** Jewelry and watches. Smartwatches are electronics. */
export const JEWELRY_LEXICON: Lexicon = {
  products: `
    anklet, armlet, bangle, belly button barbell, belly button ring, body chain, box chain,
    bracelet, bridal set, brooch, byzantine link, charm bead, choker, christopher medal,
    chronograph, chuda, cuban link, cuff link, cufflink, curb chain, dangle charm, datejust,
    ear climber, ear cuff, ear jacket, earing, earring, enamel pin, eternity band, figaro chain,
    g-shock, gemstone, gold band, gold chain, gold cuff, huggie, huggie hoop, jewel set, jewellery,
    jewellery box, jewelry, jewelry box, jhumka, jhumki, kada, kamarband, labret, lapel pin,
    link chain, locket, loose diamond, maang tikka, mangalsutra, medallion, miraculous medal,
    navel ring, necklace, necklace set, nose pin, nose ring, nose stud, oyster perpetual,
    pearl huggies, pendant, pendant set, piercing, plated chain, pocket watch, ring, rope chain,
    rosary, rudraksha, saint medal, seamaster, septum, septum ring, signet, silver band,
    silver chain, silver cuff, snake chain, speedmaster, stud earring, submariner, tennis bracelet,
    tennis necklace, tiara, tie bar, tie clip, tie pin, tie tack, timepiece, toe ring,
    tongue barbell, tungsten band, waist chain, watch, watch band, watch box, watch strap,
    watch winder, wedding band, wristwatch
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
    Armitron, Audemars Piguet, BaubleBar, Bulgari, Bvlgari, Cartier, Chopard, Citizen,
    Daniel Wellington, Fastrack, Festina, Fossil, Gorjana, Hublot, Invicta, IWC, James Avery,
    Junghans, Miabella, Mikimoto, Missoma, Monica Vinader, Oris, Pandora, Panerai, Patek Philippe,
    Pavoi, Pura Vida, Rado, Ross-Simons, Seiko, Shinola, Skagen, Stuhrling, Swarovski, Swatch,
    Tanishq, Thomas Sabo, Tiffany & Co, Van Cleef & Arpels
  `,
  specialistBrands: `
    Alex and Ani, Breitling, Bulova, David Yurman, Kendra Scott, Longines, Mejuri, Movado, Rolex,
    TAG Heuer, Timex, Tissot
  `,
  merchants: `
    bijouterie, Blue Nile, Brilliant Earth, Chrono24, Ernest Jones, gioielleria, H Samuel, Helzberg,
    James Allen, Jared, jeweler, jeweller, Jomashop, joyería, juwelier, Zales
  `,
};
