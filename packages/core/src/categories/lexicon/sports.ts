import type { Lexicon } from './lexicon';

export const SPORTS_LEXICON: Lexicon = {
  products: `
    ab roller, ab wheel, agility ladder, air rifle, airsoft, ankle weight, backboard, bait,
    baitcasting, balance board, barbell, baseball, basketball, batting glove, belay, bicycle, bike,
    billiard, binocular, bmx, bobber, bocce, bodyboard, bottle cage, bottom bracket, bridle,
    broadhead, bumper plate, camp chair, camp stove, canoe, carabiner, casting rod, chainring,
    chalk bag, cleat, compound bow, cornhole, crampon, crankbait, crankset, croquet, crossbow,
    dartboard, darts, decoy, derailleur, disc golf, dry bag, drysuit, dumbbell, e-bike, ebike,
    elbow pad, elliptical, exercise ball, exercise band, exercise mat, fairway wood, fish finder,
    fishfinder, fishhook, fly rod, foam roller, folding knife, football, frisbee, goalkeeper glove,
    goggle, golf ball, golf club, golf tee, grip strengthener, grip tape, griptape, hand grip,
    hand wrap, handball, handlebar, headlamp, heavy bag, helmet, hiking pole, hockey stick, holster,
    home gym, hoverboard, hydration bladder, hydration pack, ice axe, inner tube, iron set,
    jerkbait, jig, jump rope, kayak, kettlebell, kickboard, kickstand, knee pad, knee sleeve,
    life jacket, life vest, lifting belt, longboard, lure, massage roller, medicine ball, monocular,
    mouth guard, mouthguard, netball, oar, overgrip, paddle, paddle board, paddleboard, paintball,
    pannier, paracord, pedometer, ping pong, pocket knife, pool cue, pool table, power rack, puck,
    pull-up bar, punching bag, push-up bar, putter, quickdraw, quiver, racket, racquet, raft,
    rangefinder, recurve bow, red dot sight, resistance band, resistance tube, rifle scope,
    riflescope, rower, rowing machine, rugby ball, saddle pad, scooter, seatpost, shin guard,
    shuttlecock, sinker, skate, skateboard, ski, ski boot, skipping rope, sled, sleeping bag,
    sleeping pad, snorkel, snowboard, snowboard boot, snowshoe, soccer ball, softball, speed ladder,
    spinnerbait, spinning reel, spinning rod, spotting scope, squat rack, stepper, stirrup,
    stopwatch, surfboard, swim cap, swim fin, swimbait, swimming cap, tackle box, tennis ball, tent,
    toboggan, trail camera, trampoline, treadmill, treble hook, trekking pole, unicycle, volleyball,
    waders, waist trimmer, wakeboard, weight bench, weight plate, weighted vest, wetsuit, wobbler,
    wrist guard, wrist wrap, yoga block, yoga mat
  `,
  genericProducts: `
    arrow, ball, bat, bearing, compass, cooler, deck, fin, goal, grip, net, reel, rod, saddle,
    scope, tackle, tarp, trainer, weights, whistle
  `,
  germanicProducts: `
    angelrute, fernglas, fußball, halters, hantel, hanteln, heimtrainer, helm, hengel, isomatte,
    laufband, loopband, mountainbike, racefiets, rennrad, rudergerät, schaatsen, schlafsack,
    schläger, schlitten, schlittschuhe, slaapzak, trekkingrad, voetbal, yogamatte, zelt
  `,
  romanceProducts: `
    ballon, balón, bici, bicicleta, bicicletta, caña de pescar, canne à pêche, cinta de correr,
    esterilla, haltère, mancuerna, manubri, monopattino, pallone, patines, patinete, pelota, pesas,
    racchetta, raqueta, raquette, sac de couchage, sacco a pelo, saco de dormir, tapis de course,
    tapis de yoga, tapis roulant, tente, tienda de campaña, trottinette, vélo, vtt
  `,
  qualifiers: `
    archery, backpacking, badminton, bowling, boxing, camping, cricket, fahrrad, fiets, fishing,
    golf, lacrosse, padel, pickleball, pilates, scuba, snorkeling, tennis, weightlifting
  `,
  hints: `
    700c, abec, athletic, camp, cardio, carp, climbing, crossfit, cycling, diving, exercise, fifa,
    fitness, gym, gymnastics, hiking, hockey, hunting, inline, karate, martial arts, minnow, mlb,
    mma, mtb, nba, ncaa, nfl, nhl, outdoor, picnic, pike, rugby, running, shad, shooting, skating,
    skiing, soccer, sport, surf, survival, swim, swimming, tactical, taekwondo, training, trekking,
    trout, ultralight, windproof, workout, yoga
  `,
  brands: `
    Abu Garcia, Babolat, Bauer, Berkley, Big Agnes, Black Diamond, Bowflex, Brompton, Burton,
    Bushnell, Callaway, CamelBak, Cannondale, CCM, Coleman, Concept2, Cosco, Cressi, Daiwa, Deuter,
    Domyos, Easton, Everlast, Franklin Sports, Gaiam, Giro, GoFit, Huffy, Jetboil, KastKing, Kelty,
    Kipsta, Leupold, Louisville Slugger, Manduka, Mepps, Mikasa, Mizuno, Mongoose, MSR, Mustad,
    Naturehike, Nivia, NordicTrack, Okuma, Osprey, Peloton, Petzl, ProForm, Quechua, Rapala,
    Rawlings, Roller Derby, Rollerblade, Rossignol, Salomon, Schwinn, Segway, Shimano, Spalding,
    Specialized, Speedo, SRAM, Srixon, TaylorMade, Therm-a-Rest, Titleist, Topeak, TRX, Ugly Stik,
    Venum, Wahoo, Wilson, YETI, Yonex, Zwift
  `,
  merchants: `
    Academy Sports, Backcountry, Bass Pro, Bike24, Cabela's, Decathlon, Dick's, Go Outdoors,
    Intersport, REI, Rogue Fitness, Scheels, sporting goods, Sports Direct, Wiggle
  `,
};
