import type { Lexicon } from './lexicon';

export const SPORTS_LEXICON: Lexicon = {
  products: `
    ab roller, ab wheel, aero bar, agility ladder, air hockey, air pad, air rifle, airsoft,
    alcohol stove, ammo, ankle support, ankle weight, arm float, arm guard, backboard,
    backpack stove, backpacking stove, bait, baitcasting, balance beam, balance bike, balance board,
    ball pump, bar tape, barbell, baseball, baseball glove, basketball, batting glove,
    batting gloves, batting tee, battle rope, beer pong, belay, belay device, bicycle, bike,
    bike bag, bike computer, bike light, bike saddle, bike speed sensor, bike tire, billiard,
    binocular, bipod, bivy, bmx, bobber, bocce, bodyboard, bop bag, bottle cage, bottom bracket,
    boxing glove, braided line, bridle, broadhead, bumper plate, cadence sensor, camp chair,
    camp cot, camp stove, camping gas stove, camping stove, canoe, canteen, carabiner, carrom,
    caster board, casting rod, catcher's mitt, chainring, chainset, chalk bag, chest guard, cleat,
    climbing harness, climbing rope, climbing shoe, compound bow, corner flag, cornhole, crampon,
    crampons, crankbait, crankset, crash pad, croquet, crossbow, curl bar, cycling glove, dartboard,
    darts, decoy, derailleur, dip bar, dip station, disc golf, discus, dive mask, dry bag, drysuit,
    dumbbell, e-bike, ebike, elbow pad, elbow support, elliptical, exercise ball, exercise band,
    exercise mat, fairway wood, feather shuttle, fire starter, fish finder, fishfinder, fishhook,
    fishing line, floor pump, fluorocarbon, fly rod, foam roller, focus mitt, focus mitts,
    folding knife, foosball, football, freewheel, frisbee, gaiters, game call, gas burner,
    goalkeeper glove, goggle, golf bag, golf ball, golf club, golf glove, golf tee,
    grip strengthener, grip tape, griptape, groupset, gun case, gun safe, gym ball, gym mat,
    gymnastic ring, hand grip, hand wrap, hand wraps, handball, handlebar, hangboard, headlamp,
    heavy bag, helmet, hiking backpack, hiking pole, hockey stick, holster, home gym, hoverboard,
    hurdle, hydration bladder, hydration pack, hydration vest, ice axe, inflatable sup, inner tube,
    iron set, javelin, jerkbait, jig, jump rope, kayak, kettlebell, kick pad, kick scooter,
    kickboard, kickstand, kit bag, kiteboard, knee pad, knee protector, knee sleeve, knee support,
    landing net, leg guard, leg press, life jacket, life vest, lifting belt, lifting glove,
    lifting straps, longboard, loop bands, lure, massage roller, medicine ball, mess kit, monocular,
    monofilament, monofin, mouth guard, mouthguard, netball, nose clip, nunchaku, oar,
    outdoor gas stove, outdoor stove, overgrip, pad set, paddle, paddle board, paddleboard,
    padel racket, paintball, palm guard, pannier, paracord, pedometer, pickleball paddle, ping pong,
    pinnie, pitching machine, pitching net, plyo box, pocket knife, pool cue, pool table,
    portable stove, power rack, protective gear, puck, pull buoy, pull-up bar, punching bag,
    push-up bar, putter, quickdraw, quiver, racket, racquet, raft, rangefinder, recurve bow,
    red dot sight, resistance band, resistance loop, resistance tube, rifle scope, riflescope,
    ripstik, rod holder, rower, rowing machine, rugby ball, saddle pad, scooter, scrimmage vest,
    seatpost, shin guard, shot put, shuttle, shuttlecock, sinker, skate, skate wheel, skateboard,
    ski, ski binding, ski boot, ski pole, ski wax, skimboard, skipping rope, slackline, slam ball,
    sled, sleeping bag, sleeping pad, slingshot, smith machine, snorkel, snowboard, snowboard boot,
    snowshoe, soccer ball, softball, speargun, speed bag, speed ladder, spin bike, spinner bait,
    spinnerbait, spinning reel, spinning rod, sport bag, spotting scope, squat rack, stability ball,
    stepper, stirrup, stopwatch, stuff sack, stumps, sup board, surfboard, survival kit,
    suspension trainer, sweatband, swim cap, swim fin, swim vest, swimbait, swimming cap,
    swivel snap, tackle box, tennis ball, tent, tent footprint, tent stakes, thigh pad, tire lever,
    toboggan, towable tube, trail camera, training cone, training wheel, training wheels,
    trampoline, treadmill, treble hook, tree stand, trekking pole, tubeless sealant, tumbling mat,
    u-lock, unicycle, vibration dampener, volleyball, waders, waist trimmer, wakeboard, walking pad,
    walking stick, water ski, weight bench, weight plate, weight vest, weighted vest, wetsuit,
    wicket, wobbler, wrist guard, wrist support, wrist wrap, wrist wraps, wristband, yoga block,
    yoga mat
  `,
  genericProducts: `
    arrow, ball, bat, bearing, compass, cooler, deck, fin, goal, grip, net, reel, rod, saddle,
    scope, tackle, tarp, trainer, weights, whistle
  `,
  germanicProducts: `
    angelrute, fernglas, fußball, hantel, hanteln, heimtrainer, helm, hengel, isomatte, laufband,
    loopband, mountainbike, racefiets, rennrad, rudergerät, schaatsen, schlafsack, schläger,
    schlitten, schlittschuhe, slaapzak, trekkingrad, voetbal, yogamatte, zelt
  `,
  romanceProducts: `
    ballon, balón, bici, bicicleta, bicicletta, caña de pescar, canne à pêche, cinta de correr,
    esterilla, haltère, mancuerna, manubri, monopattino, pallone, patines, patinete, pelota, pesas,
    racchetta, raqueta, raquette, sac de couchage, sacco a pelo, saco de dormir, tapis de course,
    tapis de yoga, tapis roulant, tente, tienda de campaña, trottinette, vélo, vtt
  `,
  qualifiers: `
    archery, backpacking, badminton, bowling, boxing, camping, climbing, cricket, cycling, fahrrad,
    fiets, fishing, golf, gymnastics, hiking, hockey, hunting, lacrosse, padel, pickleball, pilates,
    scuba, snorkeling, soccer, tennis, weightlifting, yoga
  `,
  hints: `
    700c, abec, agility, athletic, bodybuilding, butane, camp, cardio, carp, crappie, crossfit,
    dive, diving, exercise, fifa, fitness, freestyle, goalie, gym, inline, karate, martial arts,
    minnow, mlb, mma, mtb, nba, ncaa, nfl, nhl, official size, outdoor, picnic, pike, referee,
    rider, rugby, running, saltwater, shad, shooting, skating, skiing, spinner, spinning, sport,
    steelhead, strength, surf, survival, swim, swimmer, swimming, tactical, taekwondo, team,
    tournament, trail, training, trekking, trout, ultralight, walleye, windproof, workout
  `,
  brands: `
    Aqua Sphere, Artengo, Atomic, Babolat, Barnett, Bauer, Berkley, Bianchi, Black Diamond,
    Blackburn, Bosu, Brompton, BSN Sports, Burton, Bushnell, Callaway, CamelBak, Cannondale,
    CAP Barbell, CatEye, CCM, Champion Sports, Cleveland Golf, Cobra Golf, Coleman, Concept2, Cosco,
    Crankbrothers, Cressi, Crosman, DeMarini, Deuter, Diamondback, Discraft, Domyos, Eagle Claw,
    Eagles Nest Outfitters, Easton, Everlast, Fenwick, Forclaz, Franklin Sports, Gaiam, Gamakatsu,
    Giro, GoFit, Gray-Nicolls, Harbinger, Humminbird, Igloo, Joola, K2, Kelty, KingCamp, Kipsta,
    Klymit, Kokatat, Kookaburra, Kryptonite, Landyachtz, Leupold, Li-Ning, LifeStraw, Lixada,
    Louisville Slugger, Lowrance, Madd Gear, Mammut, Manduka, Marcy, Mares, Marucci, Maxxis, Mepps,
    Micro Kickboard, Mizuno, Molten, Mongoose, Moxi, MSR, Muc-Off, Mustad, Nemo Equipment, Nivia,
    O'Brien, Odyssey Golf, Okuma, Orvis, Osprey, Panther Martin, Peloton, Penn, Pflueger, Ping,
    Planet Bike, Plano, Powell-Peralta, ProForm, Quechua, Raleigh, Rawlings, RDX, Retrospec,
    Riedell, Ringside, RockBros, Roller Derby, Rollerblade, Rossignol, Salomon, Santa Cruz,
    Scubapro, Sea to Summit, Seaguar, Sector 9, Segway, Selkirk, Shock Doctor, SKLZ, Slazenger,
    Spalding, Specialized, Speedo, Sportime, SRAM, Srixon, St. Croix, Stiga, Strider, Strike King,
    Sunny Health, Sure-Grip, TaylorMade, Teton Sports, TheraBand, Titleist, Trek, Triple Eight, TRX,
    TYR, Ugly Stik, Vango, Venum, Vinex, Völkl, Vortex Optics, Wahoo, West Biking, Wildcraft,
    Wilson, YETI, Yo-Zuri, Yonex, Zebco, Zwift
  `,
  specialistBrands: `
    Abu Garcia, Big Agnes, Bowflex, Daiwa, Fire-Maple, Helinox, Huffy, Jetboil, KastKing, Lezyne,
    Naturehike, NordicTrack, Park Tool, Petzl, Rapala, Schwalbe, Schwinn, Shimano, Therm-a-Rest,
    Topeak
  `,
  merchants: `
    Academy Sports, Backcountry, Bass Pro, Bike24, Cabela's, Decathlon, Dick's, Go Outdoors,
    Intersport, REI, Rogue Fitness, Scheels, sporting goods, Sports Direct, Wiggle
  `,
};
