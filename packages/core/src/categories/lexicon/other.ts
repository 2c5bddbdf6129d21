import type { Lexicon } from './lexicon';

/** Musical instruments, recorded music, health products, baby equipment and craft supplies. */
export const OTHER_LEXICON: Lexicon = {
  products: `
    49-key, 61-key, 88-key, accordion, acetaminophen, acrylic paint, amino acid, amp head,
    amplifier head, antacid, antihistamine, applique, art set, art supplies, ashwagandha, aspirin,
    audio cd, audio interface, audio mixer, autoharp, baby bottle, baby carrier, baby wipe, bagpipe,
    bandage, bass string, bassoon, bcaa, biotin, blood pressure monitor, body fat analyzer, bongo,
    breast pump, bridge pin, bugle, bullion, cajon, cake decorating, canvas panel, caplet, capo,
    capsule, castanet, channel mixer, charcoal pencil, chenille stem, chinrest, chromatic tuner,
    cigar, cigarette, claves, cod liver oil, cold pack, collagen peptides, combo amp,
    compression sleeve, condom, conga, construction paper, contact lens, convertible car seat,
    coq10, cork grease, cornet, cough drop, cough syrup, cowbell, cpap, craft foam, craft knife,
    craft paper, craft stick, creatine, crepe paper, crochet hook, cross stitch, crutch, cymbal,
    decoupage, di box, diaper, didgeridoo, die cut, direct box, dj controller, dj mixer, djembe,
    double bass, drawing paper, drum machine, drum throne, drumhead, drumstick, dulcimer,
    dynamic microphone, echinacea, effect pedal, effects pedal, effects processor, egg shaker,
    elderberry, electric bass, electrolyte, electronic keyboard, embossing folder, embroidery floss,
    embroidery hoop, epoxy resin, euphonium, examination gloves, eye drops, fabric glue,
    fabric paint, fat quarter, felt sheet, fiddle, fingerboard, first aid, fish oil, flute,
    fog machine, folic acid, footswitch, french horn, fretboard, fuse bead, fuse beads, gauze,
    gesso, gift card, gift wrap, gig bag, ginkgo, ginseng, glockenspiel, glucosamine,
    glucose monitor, glue gun, googly eyes, gouache, groovebox, guitar hanger, guitar rack,
    guitar stand, hand sanitizer, harmonica, harp, hearing aid, heating pad, hi-hat, hobby blade,
    hobby knife, humbucker, ibuprofen, infant car seat, infant formula, instrument cable,
    iron-on patch, jazz bass, kalimba, kazoo, key ring, keyboard bench, keyboard controller,
    keyboard stand, knee brace, knitting needle, laxative, les paul, ligature, looper, lozenge,
    lute, lutein, machine head, magnesium, manuscript paper, maraca, massage gun, massager,
    melatonin, melodica, metronome, mic stand, microphone stand, microscope, midi, midi controller,
    midi keyboard, milk thistle, mixing console, modeling clay, mouthpiece, multi-effects,
    multivitamin, music stand, nappy, nasal spray, nebulizer, oboe, ocarina, oil paint, oil pastel,
    ointment, omega-3, origami paper, overdrive, oximeter, pa system, pacifier, pad controller,
    pain reliever, paint brush, paint by number, paintbrush, palette knife, paracetamol,
    patch cable, pedalboard, phosphor bronze, pianica, piano bench, piano stool, piccolo, pickguard,
    pill organizer, pipe cleaner, playard, plectrum, polymer clay, pom pom, pony bead, pop filter,
    portable keyboard, potentiometer, practice pad, pram, pre-workout, preamp, precision bass,
    pregnancy test, prescription, probiotic, protein powder, pushchair, rollator, rosin,
    sampler pad, sax, scrapbook, seed bead, sewing thread, sheet music, shoulder rest, singing bowl,
    single coil, sitar, sketch pad, sketchbook, snare, softgel, soprano recorder, spirulina,
    stage light, stethoscope, stompbox, strap lock, stratocaster, stretched canvas, stroller,
    supplement, sustain pedal, synth, synthesizer, tabla, tailpiece, tambourine, tampon, telecaster,
    telescope, tempera, tens unit, test strip, thermometer, tie-dye kit, tin whistle, tissue paper,
    tobacco, tremolo, trombone, truss rod, tuba, tube amp, tuner, tuning peg, turmeric, vacuum tube,
    valve oil, vape, vinyl lp, vinyl record, viola, vitamin, vocal microphone, walking cane,
    watercolor, weaving loom, wheelchair, whey, workstation keyboard, wrapping paper, xylophone,
    yarn
  `,
  genericProducts: `
    album, amp, bass, bead, brace, cd, clay, coin, fabric, instrument, key chain, keychain, lighter,
    lp, paint, patch, pedal, pick, pickup, pill, reed, ribbon, stencil, strings, tablets, thread,
    wipe
  `,
  germanicProducts: `
    flöte, geige, gitaar, gitarre, kapseln, kinderwagen, klavier, luiers, saiten, schlagzeug,
    tabletten, windeln
  `,
  romanceProducts: `
    chitarra, cochecito, gélules, guitare, guitarra, integratore, pañales, pannolini, passeggino,
    pianoforte, poussette, violon
  `,
  qualifiers: `
    banjo, cello, clarinet, drum, guitar, mandolin, piano, saxophone, trumpet, ukulele, violin
  `,
  hints: `
    acoustic, alto, amino, antioxidant, artist, chorus, craft, crochet, cutaway, delay, dietary,
    distortion, dj, dreadnought, embroidery, extract, fret, fretless, fuzz, gig, glitter, health,
    herbal, immune, iu, knitting, mahogany, maple, mcg, mg, music, musical, orchestra, percussion,
    phosphor, relief, reverb, rosewood, scrapbooking, semi-hollow, servings, sewing, soprano,
    spruce, strat, string, sunburst, support, tele, tenor, tuning, vegetarian, vocal, wah, washable,
    woodwind, wound, xlr
  `,
  brands: `
    Advil, Akai, Aleene's, Arteza, Band-Aid, Bernat, Blackstar, Britax, Bugaboo, Bugera, Canson,
    Cecilio, Centrum, Chauvet, Chicco, Cordoba, Cricut, Darice, DigiTech, DMC, Doctor's Best,
    Donner, Dunlop, Elixir Strings, Emergen-C, EMG, Evans, Fender, Fishman, Focusrite,
    Garden of Life, Gator, GHS, Gibraltar, Gibson, Graco, Grover, Hosa, Huggies, Jarrow, Joyo, Kala,
    Kyser, Levy's, Life Extension, Lion Brand, Ludwig, M-Audio, Mackie, Mapex, Maxi-Cosi, Medela,
    Mendini, Mod Podge, Moog, Natrol, Nature Made, Nature's Bounty, Nature's Way, Nordic Naturals,
    Novation, NOW Supplements, Numark, Omron, On-Stage, Optimum Nutrition, Pacon, Pampers, Peavey,
    Perler, PreSonus, Promark, PRS, Pure Encapsulations, Puritan's Pride, Remo, Rickenbacker, Rico,
    Roland, Royal & Langnickel, Schaller, Schecter, Selmer, Shubb, Shure, SKB, Snark, Solaray,
    Solgar, Source Naturals, Steinway, Strathmore, Swanson, Takamine, Tama, Tascam, Thorne, Tylenol,
    UPPAbaby, Vitafusion, Vox, Washburn, Yamaha
  `,
  specialistBrands: `
    Alesis, Arturia, Behringer, D'Addario, DiMarzio, Electro-Harmonix, Epiphone, Ernie Ball, Gotoh,
    Gretsch, Hohner, Ibanez, Korg, Latin Percussion, Line 6, Liquitex, Meinl, MXR, Paiste,
    Planet Waves, Sabian, Sculpey, Seymour Duncan, Sizzix, Squier, Strymon, TC Electronic, Vandoren,
    Vic Firth, Winsor & Newton, Zildjian
  `,
  merchants: `
    GNC, Guitar Center, Hobby Lobby, iHerb, Joann, Michaels, Musician's Friend, Sweetwater, Thomann
  `,
};
