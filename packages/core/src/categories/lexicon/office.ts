import type { Lexicon } from './lexicon';

/** Stationery, printer supplies and office equipment. Printers are electronics. */
export const OFFICE_LEXICON: Lexicon = {
  products: `
    access control, address book, appointment book, architect scale, badge holder, badge reel,
    ballpen, ballpoint, bill counter, binder, binder clip, binder ring, binding comb, binding cover,
    binding machine, birthday card, black toner, blackboard, blank book, book ring, book stand,
    book tape, book weight, bookmark, bordette, brochure holder, bubble wrap, bulletin board,
    business card, business card book, business card holder, calculator, calendar sticker,
    carbonless, card book, card stock, cardstock, cash box, cash drawer, cash register, chair mat,
    chalkboard, check register, checkbook, clipboard, coin sorter, coin wrapper, comb binding,
    composition book, copyholder, cork board, corkboard, correction fluid, correction tape,
    corrugated box, counterfeit detector, crayon, d-ring binder, date stamp, deposit bag,
    desk blotter, desk calendar, desk chair, desk organizer, desk pad, desk set, desk tray,
    desktop organizer, display board, divider, document camera, document holder, document stand,
    double-sided tape, drawing compass, drum unit, dry erase board, easel pad, embosser, envelope,
    eraser, exercise book, expanding file, fastener, filament, file box, file cabinet, file cart,
    file jacket, file organizer, file pocket, file tab, filing cabinet, fineliner, flip chart,
    folder, foot rest, footrest, forever stamp, forever stamps, geometry box, geometry set,
    glue stick, grade book, greeting card, hanging file, highlighter, hole punch, id card holder,
    id holder, incentive chart, index card, index tab, ink, ink bottle, ink cartridge, ink pad,
    ink roller, ink tank, inkjet cartridge, invisible tape, invitation, key cabinet, key tag,
    keyboard tray, label, label maker, label printer, label tape, labeler, laminating film,
    laminating pouch, laminating sheet, laminator, lanyard, lap desk, lapboard, laser pointer,
    laser toner, laserjet cartridge, lead refill, legal pad, lesson plan, letter opener,
    letter tray, letterhead, literature holder, log book, magazine file, magic tape, magnetic board,
    mail organizer, mailer, mailing tube, marker, masking tape, memo board, memo book, memo pad,
    moistener, money tray, monitor riser, mounting putty, mounting square, mounting squares,
    mounting tape, moving box, name badge, name plate, name tag, nameplate, nib, note book,
    note card, note pad, notebook, notepad, notice board, office chair, office supplies, order book,
    packaging tape, packing peanuts, packing tape, padfolio, page flag, page marker, page protector,
    paper, paper clip, paper cutter, paper punch, paper trimmer, paper weight, paperclip,
    paperweight, pen, pen holder, pen refill, pen stand, pencil, pencil box, pencil case,
    pencil cup, pencil holder, pencil lead, pencil pouch, planner, pocket chart, poly bag,
    postage stamp, postal scale, postcard, poster board, presentation board, presenter,
    print cartridge, printer ribbon, printhead, protractor, push pin, pushpin, raffle ticket,
    receipt book, record book, report cover, reward sticker, ribbon cartridge, ring bound,
    rollerball, rolodex, rubber band, rubber cement, rubber stamp, ruler, school glue,
    school supplies, scissors, security stamp, self-stick note, sentence strip, sharpener,
    sheet protector, shipping box, shipping scale, shipping tape, shredder, sign holder, sorter,
    spray adhesive, stamp pad, standing desk, staple, staple remover, stapler, stationary,
    stationery, steno pad, sticky note, straightedge, stretch film, stretch wrap, stylo à bille,
    stylo plume, stylos, t-square, tagboard, tape cartridge, tape dispenser, tape flag, task chair,
    tax form, thank you card, thermal roll, thumbtack, ti-30, ti-83, ti-84, time card, time clock,
    toner cartridge, transparency film, transparent tape, typewriter, utility cart, wall calendar,
    wall file, washi tape, white board, whiteboard, wite-out, wrist rest, writing pad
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
    quaderno, raccoglitore, ramette, rotulador, rotuladores, surligneur, taccuino, tijeras
  `,
  hints: `
    0.5mm, 0.7mm, 1/3 cut, 3-hole, 3-ring, 8.5 x 11, a3, a4, a5, a6, academic, acid free, assorted,
    assorted colors, attendance, barrel, black ink, blue ink, bold point, box of, business, bx,
    calligraphy, carton, chisel tip, classroom, college, college ruled, cross-cut, cyan, deskjet,
    dotted, dozen, drafting, dry erase, erasable, extra fine, filing, fine point, fine tip, gel ink,
    graphite, hard bound, hb, high-yield, index, inkjet, kraft, laminating, laser, laserjet,
    legal size, letter, letter size, lined, magenta, mailing, manila, medium point, memo, micro-cut,
    monthly, office, officejet, page yield, pages, peel and stick, per box, per pack, perforated,
    permanent, pixma, pk, ream, recycled, refillable, remanufactured, removable, retractable, ruled,
    school, self-adhesive, self-inking, self seal, sheet capacity, shipping, spiral, spiral bound,
    tab cut, teacher, tri-color, undated, weekly, wide ruled, wirebound, workforce, writing, yield
  `,
  brands: `
    3M, ACCO, Advantus, Alvin, Ampad, Astrobrights, At-A-Glance, Avery, BIC, Blue Sky, Bostitch,
    Brother, Business Source, C-Line, Camlin, Caran d'Ache, Clairefontaine, Classmate, Copic,
    Day-Timer, Deflecto, Derwent, Diamine, Dixon, Edding, Elmer's, Epson, ExcelMark, Expo,
    Faber-Castell, Fellowes, Field Notes, Filofax, Fisher Space Pen, Five Star, Franklin Covey, GBC,
    Globe-Weis, Hallmark, Herlitz, Hobonichi, HON, JAM Paper, Kaweco, Kokuyo, Kyocera, Lamy, Leitz,
    Leuchtturm1917, Lexmark, Lorell, Maped, Mead, Moleskine, Montblanc, Mr. Sketch, Neenah,
    Noodler's, Officemate, P-touch, Paperblanks, Parker, Pelikan, Peter Pauper, Pilot, Platinum Pen,
    Prismacolor, Quartet, Rapesco, Rhodia, Ricoh, Rite in the Rain, Roaring Spring, Rocketbook,
    Rotring, Safco, Sailor Pen, Sakura, Samsill, Sanford, Scotch, Sharpie, Sheaffer, Southworth,
    Sparco, Speedball, Stabilo, Staedtler, Tesa, Texas Instruments, Ticonderoga, Tombow,
    Trend Enterprises, Trodat, TWSBI, Uni-ball, Waterman, Westcott, X-Acto, Xerox, Zebra Pen
  `,
  specialistBrands: `
    Bankers Box, Carson Dellosa, Dymo, Esselte, Hammermill, Paper Mate, Pendaflex, Pentel, Post-it,
    Quality Park, Smead, Swingline, Teacher Created Resources, Wilson Jones
  `,
  merchants: `
    Bureau Vallée, JetPens, Office Depot, OfficeMax, Officeworks, Paper Source, Quill, Ryman, Uline
  `,
};
