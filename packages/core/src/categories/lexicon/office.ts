import type { Lexicon } from './lexicon';

/** Stationery, printer supplies and office equipment. Printers are electronics. */
export const OFFICE_LEXICON: Lexicon = {
  products: `
    address book, appointment book, badge holder, badge reel, ballpen, ballpoint, bill counter,
    binder, binder clip, binding machine, black toner, blackboard, bubble wrap, bulletin board,
    business card, calculator, card stock, cardstock, cash box, cash drawer, cash register,
    chair mat, chalkboard, clipboard, composition book, cork board, corkboard, correction fluid,
    correction tape, desk calendar, desk chair, desk organizer, desk pad, desk tray,
    desktop organizer, divider, drum unit, dry erase board, easel pad, envelope, eraser,
    exercise book, expanding file, file box, file cabinet, file jacket, file organizer, file pocket,
    filing cabinet, fineliner, flip chart, folder, footrest, glue stick, greeting card, highlighter,
    hole punch, index card, ink, ink bottle, ink cartridge, ink pad, invisible tape, label,
    label maker, label tape, labeler, laminating pouch, laminating sheet, laminator, lanyard,
    laser pointer, laser toner, lead refill, legal pad, letter opener, letter tray, letterhead,
    log book, magazine file, magic tape, mailer, mailing tube, marker, masking tape, memo book,
    memo pad, mounting tape, moving box, name badge, nib, note card, note pad, notebook, notepad,
    office chair, office supplies, order book, packaging tape, packing tape, padfolio,
    page protector, paper, paper clip, paper cutter, paper punch, paper trimmer, paper weight,
    paperclip, paperweight, pen, pen refill, pencil, pencil case, pencil cup, pencil lead, planner,
    pocket chart, postage stamp, postal scale, poster board, presenter, printer ribbon, printhead,
    protractor, push pin, pushpin, receipt book, record book, report cover, rollerball, rolodex,
    rubber band, rubber stamp, ruler, school supplies, scissors, self-stick note, sharpener,
    sheet protector, shipping box, shipping scale, shipping tape, shredder, sorter, stamp pad,
    standing desk, staple, staple remover, stapler, stationery, steno pad, sticky note,
    tape dispenser, task chair, thank you card, thumbtack, time card, time clock, toner cartridge,
    typewriter, wall calendar, washi tape, white board, whiteboard, wite-out, wrist rest,
    writing pad
  `,
  genericProducts: `
    adhesive, agenda, badge, calendar, card, cartridge, certificate, chalk, clip, diary, easel,
    file, glue, journal, ledger, magnet, note, pad, portfolio, punch, refill, sheet, stamp, tab,
    tape, toner
  `,
  germanicProducts: `
    aktenvernichter, balpen, bureaustoel, bürostuhl, collegeblock, enveloppen, etiketten, füller,
    hefter, inktcartridge, kalender, klebeband, kugelschreiber, locher, nietmachine, notitieboek,
    notizblock, notizbuch, ordner, papier, patrone, patronen, potloden, potlood, radiergummi,
    rekenmachine, stift, stifte, tacker, taschenrechner, textmarker, umschlag, umschläge, vulpen
  `,
  romanceProducts: `
    agrafeuse, archivador, bolígrafo, cahier, calcolatrice, calculadora, calculatrice, carnet,
    carpeta, cartouche, cartucce, cartuccia, cartucho, ciseaux, classeur, cuaderno, cucitrice,
    enveloppe, evidenziatore, feutre, grapadora, lápices, lápiz, libreta, matita, matite, penna,
    quaderno, raccoglitore, ramette, rotulador, rotuladores, stylo, surligneur, taccuino, tijeras
  `,
  hints: `
    8.5 x 11, a3, a4, a5, a6, assorted, assorted colors, attendance, barrel, bold point, business,
    calligraphy, chisel tip, classroom, college ruled, cyan, dotted, dozen, drafting, dry erase,
    erasable, filing, fine point, fine tip, graphite, high-yield, index, inkjet, kraft, laminating,
    laser, laserjet, legal size, letter, letter size, lined, magenta, mailing, manila, medium point,
    memo, office, officejet, per box, per pack, perforated, permanent, ream, refillable,
    remanufactured, retractable, ruled, school, self-adhesive, self-inking, shipping, spiral,
    teacher, tri-color, wirebound, writing, yield
  `,
  brands: `
    ACCO, Ampad, At-A-Glance, Avery, Bankers Box, BIC, Bostitch, Carson Dellosa, Clairefontaine,
    Dymo, Edding, Epson, Esselte, Expo, Faber-Castell, Fellowes, Filofax, Five Star, Hammermill,
    Kaweco, Kokuyo, Lamy, Leitz, Leuchtturm1917, Lexmark, Mead, Moleskine, Montblanc, Neenah,
    Noodler's, Officemate, P-touch, Paper Mate, Pelikan, Pendaflex, Pentel, Post-it, Prismacolor,
    Quality Park, Quartet, Rhodia, Rotring, Scotch, Sharpie, Sheaffer, Smead, Southworth, Stabilo,
    Staedtler, Swingline, Tesa, Texas Instruments, Ticonderoga, Tombow, TWSBI, Uni-ball, Waterman,
    Westcott, Wilson Jones, X-Acto, Xerox
  `,
  merchants: `
    Bureau Vallée, JetPens, Office Depot, OfficeMax, Officeworks, Paper Source, Quill, Ryman, Uline
  `,
};
