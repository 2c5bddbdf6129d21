import type { Lexicon } from './lexicon';

export const PETS_LEXICON: Lexicon = {
  products: `
    air stone, algae wafer, algae wafers, anxiety vest, aquarium filter, aquarium gravel,
    aquarium heater, aquarium light, automatic feeder, backpack carrier, bark collar, basking lamp,
    belly band, bird bath house, bird cage, bird food, bird perch, bird seed, bird swing, bird toy,
    birdcage, birdseed, bully stick, calming bed, canister filter, cat bed, cat collar, cat condo,
    cat flap, cat food, cat grass, cat hammock, cat litter, cat perch, cat shelf, cat tower,
    cat toy, cat tree, cat tunnel, cat wand, catio, catnip, chew bone, chew stick, chew toy,
    chicken coop, chicken feed, collier pour chat, collier pour chien, cooling cot, crate cover,
    crate mat, crate pad, cuttlebone, dental chew, dental stick, deshedding, dewormer, dog bed,
    dog bowl, dog coat, dog collar, dog costume, dog crate, dog door, dog food, dog harness,
    dog house, dog lead, dog ramp, dog sofa, dog tag, dog toy, dog training, dog treat, dog whistle,
    doghouse, double diner, dry food, e-collar, elevated bowl, elevated feeder, exercise pen,
    exercise wheel, feather teaser, feather wand, fetch ball, filter media, fish bowl, fish flakes,
    fish food, flashing collar, flea and tick, flea collar, flea comb, flea & tick, flea treatment,
    flirt pole, fly mask, food dish, freshwater test kit, gentle leader, gravel cleaner,
    gravel vacuum, grooming glove, hamster wheel, hay feeder, hay net, hay rack, head halter,
    heat lamp, heat mat, heat rock, hideout, hoof pick, horse blanket, horse halter,
    invisible fence, kennel, kibble, lead rope, leash, lick mat, litter, litter box, litter liner,
    litter mat, litter pan, litter scoop, litter tray, martingale, martingale collar, mealworm,
    muzzle, nail grinder, nesting box, no-pull harness, parrot toy, paw balm, paw cleaner, pee pad,
    pet bed, pet camera, pet carrier, pet costume, pet door, pet feeder, pet food, pet fountain,
    pet gate, pet id tag, pet ramp, pet stairs, pet steps, pet stroller, pet toy, pet video camera,
    pig ear, pill pocket, poop bag, pooper scooper, potty pad, poultry feeder, prong collar,
    protein skimmer, puppy pad, puzzle feeder, rabbit cage, rabbit food, rabbit hutch, rawhide,
    recovery cone, retractable lead, salt lick, scratch pad, scratcher, scratching post,
    shock collar, sinking pellets, sinking wafers, slicker brush, slip lead, slow feeder,
    smart collar, snuffle mat, soft-sided carrier, sponge filter, squeaky toy, teaser wand,
    terrarium, tie out, tie-out cable, timothy hay, tracker collar, training clicker,
    training collar, training pad, training treat, treat dispenser, treat pouch, tug toy,
    turnout rug, undercoat rake, vivarium, waste bag, water conditioner, water dish, waterer,
    wee-wee pad, wet food, window hammock, window perch
  `,
  genericProducts: `
    aquatic, cage, chew, crate, feeder, habitat, perch, treat
  `,
  germanicProducts: `
    brokken, drinkbak, futter, halsband, hondenmand, hondenriem, hondenspeelgoed, hondentuig,
    hondenvoer, hundespielzeug, käfig, kattenbak, kattenbakvulling, kattenspeelgoed, kattenvoer,
    katzenklo, katzenspielzeug, katzenstreu, kauknochen, kausnack, krabpaal, kratzbaum, kratzbrett,
    kratzmöbel, leckerli, leine, napf, voerbak, voliere
  `,
  romanceProducts: `
    acquario, acuario, arbre à chat, arenero, bebedero, comedero, crocchette, croquettes, cuccia,
    gamelle, griffoir, guinzaglio, jaula, laisse, lettiera, litière, pâtée, pettorina, pienso,
    rascador, tiragraffi, transportín, trasportino
  `,
  qualifiers: `
    aquarium, aviary, bearded dragon, betta, budgie, cachorro, cani, canine, cat, chaton, chien,
    chinchilla, chiot, cockatiel, conure, dog, doggie, doggy, feline, ferret, fish tank, for birds,
    for chickens, for fish, for horses, for rabbits, gato, gatti, gatto, gerbil, guinea pig,
    hamster, haustier, hermit crab, hond, honden, hund, hunde, k9, kaninchen, katten, katze, katzen,
    kitten, konijnen, mascota, nager, parakeet, per cane, perro, pet, pour chat, puppy, reptile,
    roedor, rongeur, small animal, welpen
  `,
  hints: `
    bark, bird, breed, chewer, cichlid, clumping, equine, flea, freshwater, gecko, goldfish,
    grain-free, grooming, hairball, horse, kitty, koi, parrot, paw, pellet, pond, poultry, pup,
    rabbit, squeaker, squeaky, substrate, tick, tortoise, vet, veterinary
  `,
  brands: `
    Acana, Adaptil, Advantix, Ancol, Animonda, Applaws, Arden Grange, Beaphar, Beneful, Bergan,
    Best Friends by Sheri, Blue Buffalo, Boots & Barkley, Bravecto, Burgess Excel, Canidae,
    Carefresh, Carlson Pet, Catsan, Cesar Canine, Coolaroo, Cosequin, Dentastix, Dr. Elsey's,
    Dreamies, Earth Rated, Edgard & Cooper, Ethical Pet, Eukanuba, Fancy Feast, Farnam, Feliway,
    Flexi, Four Paws, Fresh Step, Frisco, Friskies, Fromm, Frontline, Greenies, Hagen, Halti,
    Harringtons, Hartz, Herm Sprenger, Hikari, Hill's, Hill's Science Diet, Hurtta, Iams, iFetch,
    James Wellbeloved, Josera, Juwel, JW Pet, K&H, K9 Advantix, KONG, Kyjen, Lafeber, LickiMat,
    Lily's Kitchen, Litter Genie, Litter-Robot, Lixit, Lupine Pet, Mazuri, Meow Mix, Merrick,
    Milk-Bone, Modkat, Multipet, Nature's Miracle, Nerf Dog, NexGard, Nutramax, Nutrish, Nutro,
    Open Farm, Orijen, Oxbow, Pedigree, PetAmi, PetChatz, Prevue, Pro Plan, Pup-Peroni, Puppia,
    Purina, Rabbitgoo, Redbarn, Reddy, Richell, Rogz, Royal Canin, Seresto, Sheba, Simparica,
    Sleepypod, SmartyKat, Snoozer, Stella & Chewy's, Taste of the Wild, Tetra, Tidy Cats, Trixie,
    TropiClean, Van Ness, Veken, Vet's Best, Virbac, Vitakraft, Weatherbeeta, Weruva, West Paw,
    Whimzees, Whiskas, Whisker City, Wild One, Yeowww, Zesty Paws, Zilla, Zuke's, ZuPreem, Zymox
  `,
  specialistBrands: `
    AquaClear, Aqueon, Benebone, Catit, Chuckit, Coastal Pet, Dogtra, Eheim, Exo Terra, EzyDog,
    Ferplast, Fluker's, Fluval, Furbo, Furhaven, FURminator, Imagitarium, Julius-K9, Kaytee, Kurgo,
    Marineland, MidWest Homes, Nylabone, Outward Hound, Penn-Plax, Pet Gear, Petcube, PetFusion,
    Petkit, Petlibro, Petmate, PetSafe, Petstages, Ruffwear, Seachem, SportDOG, SureFlap,
    ThunderShirt, Top Fin, Top Paw, Tractive, ZippyPaws, Zoo Med
  `,
  merchants: `
    Arcaplanet, BarkBox, Chewy, Fressnapf, Kiwoko, Maxi Zoo, Pet Supplies Plus, Pet Valu, Petbarn,
    Petco, Pets at Home, Pets Place, PetSmart, Tiendanimal, Zooplus, ZooRoyal
  `,
};
