import type { Lexicon } from './lexicon';

/** Musical instruments, recorded music, health products, baby equipment and craft supplies. */
export const OTHER_LEXICON: Lexicon = {
  products: `
    accordion, acetaminophen, acrylic paint, antacid, antihistamine, ashwagandha, aspirin, audio cd,
    audio interface, baby bottle, baby carrier, baby wipe, bandage, banjo, bassoon, bcaa,
    blood pressure monitor, body fat analyzer, bongo, breast pump, bullion, cajon, caplet, capo,
    capsule, cello, cigar, cigarette, clarinet, cold pack, collagen peptides, combo amp, condom,
    conga, construction paper, contact lens, convertible car seat, coq10, cornet, cough drop,
    cough syrup, cowbell, cpap, creatine, crochet hook, cross stitch, crutch, cymbal, diaper,
    djembe, double bass, drum, drumhead, drumstick, effect pedal, effects pedal, electric bass,
    embroidery floss, epoxy resin, eye drops, fat quarter, fiddle, fingerboard, first aid, fish oil,
    flute, french horn, fretboard, gauze, gift card, gift wrap, gig bag, glockenspiel, glucosamine,
    glucose monitor, glue gun, gouache, guitar, hand sanitizer, harmonica, harp, hearing aid,
    heating pad, hi-hat, humbucker, ibuprofen, infant car seat, infant formula, instrument cable,
    iron-on patch, jazz bass, kalimba, kazoo, keyboard stand, knee brace, knitting needle, laxative,
    les paul, ligature, lozenge, machine head, magnesium, mandolin, maraca, massage gun, massager,
    melatonin, melodica, metronome, mic stand, microphone stand, microscope, midi controller,
    midi keyboard, modeling clay, mouthpiece, multivitamin, music stand, nappy, nasal spray,
    nebulizer, oboe, ocarina, oil paint, oil pastel, omega-3, origami paper, overdrive, oximeter,
    pacifier, pain reliever, paint brush, paint by number, paintbrush, paracetamol, patch cable,
    pedalboard, piano, pickguard, pipe cleaner, playard, plectrum, polymer clay, pram, preamp,
    precision bass, pregnancy test, prescription, probiotic, protein powder, pushchair, rollator,
    rosin, sax, saxophone, scrapbook, sewing thread, shoulder rest, sketch pad, sketchbook, snare,
    softgel, stethoscope, stratocaster, stretched canvas, stroller, supplement, sustain pedal,
    synth, synthesizer, tailpiece, tambourine, tampon, telecaster, telescope, tempera, test strip,
    thermometer, tissue paper, tobacco, tremolo, trombone, trumpet, tuba, tuner, tuning peg,
    ukulele, vape, vinyl lp, vinyl record, viola, violin, vitamin, walking cane, watercolor,
    wheelchair, whey, wrapping paper, xylophone, yarn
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
  hints: `
    acoustic, alto, amino, antioxidant, artist, chorus, craft, crochet, delay, dietary, distortion,
    dj, embroidery, extract, fret, fuzz, glitter, health, herbal, immune, iu, knitting, mahogany,
    maple, mcg, medical, mg, music, musical, orchestra, percussion, phosphor, relief, reverb,
    rosewood, scrapbooking, servings, sewing, soprano, strat, string, sunburst, support, tenor,
    tuning, vegetarian, wah, washable, woodwind, wound, xlr
  `,
  brands: `
    Advil, Band-Aid, Behringer, Britax, Bugaboo, Centrum, Chicco, Cricut, D'Addario, Darice,
    DiMarzio, Dunlop, Electro-Harmonix, Elixir Strings, Epiphone, Ernie Ball, Fender, Focusrite,
    Garden of Life, GHS, Gibson, Graco, Gretsch, Hohner, Huggies, Ibanez, Jarrow, Kala, Korg,
    Lion Brand, Liquitex, Ludwig, Maxi-Cosi, Medela, Meinl, Moog, MXR, Nature Made, Nature's Bounty,
    Nature's Way, NOW Supplements, Omron, On-Stage, Optimum Nutrition, Pacon, Pampers, Planet Waves,
    PRS, Remo, Roland, Sabian, Schecter, Seymour Duncan, Shure, Solgar, Squier, Steinway, Swanson,
    Tama, TC Electronic, Tylenol, UPPAbaby, Vandoren, Vic Firth, Winsor & Newton, Yamaha, Zildjian
  `,
  merchants: `
    GNC, Guitar Center, Hobby Lobby, iHerb, Joann, Michaels, Musician's Friend, Sweetwater, Thomann
  `,
};
