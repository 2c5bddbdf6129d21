import type { Lexicon } from './lexicon';

export const PETS_LEXICON: Lexicon = {
  products: `
    air stone, algae wafer, aquarium filter, automatic feeder, bark collar, basking lamp, bird cage,
    bird food, bird perch, bird seed, bird toy, birdcage, birdseed, bully stick, canister filter,
    cat collar, cat condo, cat flap, cat food, cat litter, cat tower, cat toy, cat tree, catnip,
    chew toy, chicken coop, chicken feed, collier pour chat, collier pour chien, cooling cot,
    cuttlebone, dental chew, dental stick, deshedding, dewormer, dog collar, dog costume, dog crate,
    dog food, dog house, dog tag, dog toy, doghouse, dry food, e-collar, elevated bowl,
    elevated feeder, exercise pen, exercise wheel, fish bowl, fish flakes, fish food,
    flashing collar, flea and tick, flea collar, flea comb, flea & tick, flea treatment, fly mask,
    food dish, gravel cleaner, hay feeder, heat lamp, hoof pick, horse blanket, kennel, kibble,
    lead rope, leash, lick mat, litter, litter box, litter mat, litter scoop, martingale, mealworm,
    muzzle, nesting box, no-pull harness, parrot toy, pee pad, pet carrier, pet costume, pet door,
    pet food, pet gate, pet stairs, pet toy, pig ear, pill pocket, poop bag, pooper scooper,
    potty pad, protein skimmer, puzzle feeder, rabbit cage, rabbit food, rabbit hutch, rawhide,
    recovery cone, salt lick, scratcher, scratching post, shock collar, slicker brush, slow feeder,
    snuffle mat, sponge filter, squeaky toy, teaser wand, terrarium, tie out, timothy hay,
    training clicker, training collar, training pad, training treat, tug toy, undercoat rake,
    vivarium, waste bag, water conditioner, water dish, waterer, wet food
  `,
  genericProducts: `
    aquatic, cage, chew, crate, feeder, habitat, perch, treat
  `,
  germanicProducts: `
    brokken, futter, halsband, hondenmand, hondenriem, hondenspeelgoed, hondenvoer, hundespielzeug,
    käfig, kattenbak, kattenbakvulling, kattenspeelgoed, kattenvoer, katzenklo, katzenspielzeug,
    katzenstreu, krabpaal, kratzbaum, leckerli, leine, napf
  `,
  romanceProducts: `
    acquario, acuario, arbre à chat, arenero, comedero, crocchette, croquettes, cuccia, gamelle,
    griffoir, guinzaglio, jaula, laisse, lettiera, litière, pienso, rascador, tiragraffi
  `,
  qualifiers: `
    aquarium, bearded dragon, betta, budgie, cachorro, cani, canine, cat, chaton, chien, chinchilla,
    chiot, cockatiel, dog, doggie, doggy, feline, ferret, fish tank, for birds, for fish,
    for horses, for rabbits, gato, gatti, gatto, gerbil, guinea pig, hamster, haustier, hond,
    honden, hund, hunde, katten, katze, katzen, kitten, mascota, parakeet, per cane, perro, pet,
    pour chat, puppy, reptile, small animal, welpen
  `,
  hints: `
    bark, bird, breed, chewer, cichlid, clumping, equine, flea, freshwater, gecko, goldfish,
    grain-free, grooming, hairball, horse, kitty, koi, parrot, paw, pellet, pond, poultry, pup,
    rabbit, squeaker, squeaky, substrate, tick, tortoise, vet, veterinary
  `,
  brands: `
    Acana, Advantix, Animonda, AquaClear, Aqueon, Benebone, Beneful, Blue Buffalo, Bravecto,
    Canidae, Catit, Chuckit, Coolaroo, Cosequin, Dentastix, Dogtra, Dr. Elsey's, Earth Rated, Eheim,
    Eukanuba, Exo Terra, Fancy Feast, Feliway, Ferplast, Flexi, Fluker's, Fluval, Fresh Step,
    Frisco, Friskies, Fromm, Frontline, Furbo, Furhaven, FURminator, Greenies, Halti, Hartz, Hikari,
    Hill's Science Diet, Iams, iFetch, Josera, JW Pet, K&H, Kaytee, KONG, Kurgo, Litter-Robot,
    Marineland, Meow Mix, Merrick, MidWest Homes, Milk-Bone, Multipet, Nature's Miracle, NexGard,
    Nutramax, Nutrish, Nutro, Nylabone, Orijen, Outward Hound, Oxbow, Pedigree, Penn-Plax, Pet Gear,
    PetAmi, Petcube, PetFusion, Petkit, Petlibro, Petmate, PetSafe, Prevue, Pup-Peroni, Puppia,
    Purina, Royal Canin, Ruffwear, Seachem, Seresto, Sheba, SportDOG, Stella & Chewy's, SureFlap,
    Taste of the Wild, Tetra, Tidy Cats, Trixie, Vet's Best, Virbac, Vitakraft, West Paw, Whiskas,
    Zesty Paws, ZippyPaws, Zoo Med, ZuPreem, Zymox
  `,
  merchants: `
    Arcaplanet, BarkBox, Chewy, Fressnapf, Maxi Zoo, Petbarn, Petco, PetSmart, Tiendanimal, Zooplus
  `,
};
