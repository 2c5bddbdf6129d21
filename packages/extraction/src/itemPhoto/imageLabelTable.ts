import type { Category } from '@inventory/core';

/**
 * Comma-separated labels of Apple Vision's and ML Kit's classifiers. "label=name" gives the item
 * another name than its label. Labels of scenes, people, animals and materials are left out.
 */
export type LabelTable = Partial<Record<Category, string>>;

export const OBJECT_LABELS: LabelTable = {
  electronics: `headphones, laptop, computer monitor=monitor, computer keyboard=keyboard,
    computer mouse=mouse, computer tower=desktop computer, television, phone, mobile phone=phone,
    tablet, camera, tripod, microphone, speakers music=speakers, loudspeaker=speaker, stereo,
    turntable, gamepad=game controller, joystick, drone machine=drone, projector, radio`,
  home: `chair, armchair, folding chair, stool, bench, sofa, couch=sofa, loveseat, table, bed,
    bunk bed, crib, bookshelf, shelf, cabinet, cabinetry=cabinet, drawer=chest of drawers, lamp,
    lampshade=lamp, chandelier, lantern, candle, candlestick, vase, flowerpot, clock, mirror,
    curtain, pillow, cushion, bedding, blanket, rug, painting, frame=picture frame, refrigerator,
    oven, stove, microwave, dishwasher, laundry machine=washing machine, toaster, toaster oven,
    blender, juicer, kettle, teapot, rice cooker, pan, pot cooking=cooking pot, cutting board,
    knife, cutlery, bowl, plate, cup, mug, drinking glass, vacuum=vacuum cleaner, electric fan=fan,
    iron clothing=iron, grill, mower=lawn mower, hammer, screwdriver, wrench, pliers, power saw,
    toolbox, ladder, wheelbarrow, sewing machine`,
  vehicle:
    'car, automobile=car, truck, van, motorcycle, scooter, atv=ATV, boat, tire, rim=wheel rim',
  clothing: `jacket, coat, blazer, hoodie, suit, tuxedo, dress, gown=dress, wedding dress, jeans,
    shorts, leggings, polo=polo shirt, jersey, swimsuit, kimono, sari, scarf, necktie=tie,
    bowtie=bow tie, glove=gloves, hat, cap, baseball hat=baseball cap, beanie, fedora, cowboy hat,
    sunhat=sun hat, sneaker=sneakers, sneakers, boot=boots, sandal=sandals, loafer=loafers,
    high heel=high heels, backpack, handbag, purse=handbag, wallet, suitcase, briefcase, sunglasses,
    eyeglasses=glasses, glasses, umbrella`,
  office: 'desk, swivel chair=office chair, printer, calculator, typewriter, whiteboard, pen',
  sports: `bicycle, helmet, skateboard, snowboard, surfboard, ski equipment, ski boot=ski boots,
    ice skates, rollerskates=roller skates, kayak, canoe, tent, dumbbell, barbell, treadmill,
    trampoline, racquet=racket, golf club, baseball bat, wetsuit, binoculars, dartboard`,
  toys: `stuffed animals=stuffed toy, stuffed toy, plush=stuffed toy, doll, figurine, lego=LEGO set,
    blocks=building blocks, vehicle toy=toy vehicle, train toy=toy train, board game,
    chess=chess set, jigsaw=jigsaw puzzle, puzzles=puzzle, kite`,
  books: 'book, magazine, comics=comic book',
  pets: 'aquarium, fishtank=fish tank, fishbowl, terrarium, leash',
  beauty: 'lipstick, perfume, hair dryer',
  jewelry: 'watch, ring, necklace, bracelet, bangle, earrings, tiara',
  other: `guitar, piano, violin, cello, ukulele, drum, flute, clarinet, saxophone, trumpet,
    accordion, stroller, telescope, microscope`,
};

/** A classifier also reports an object's wider classes, at a confidence that is at least as high. */
export const CLASS_LABELS: LabelTable = {
  electronics: 'computer, consumer electronics=electronic device',
  home: `furniture, appliance, cookware, cookware and bakeware=cookware, tableware, tool,
    art=artwork`,
  clothing: 'shoes, shoe=shoes, footwear=shoes, bag, luggage, outerwear, clothing',
  office: 'office supplies',
  sports: 'ball, sports equipment',
  toys: 'toy',
  beauty: 'cosmetic tool, cosmetics',
  jewelry: 'jewelry, jewellery=jewelry',
  other: 'musical instrument',
};
