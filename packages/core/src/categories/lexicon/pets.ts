import type { Lexicon } from './lexicon';

export const PETS_LEXICON: Lexicon = {
  products: `
    air stone, aquarium, automatic feeder, bark collar, basking lamp, bird cage, bird food,
    bird perch, bird seed, bird toy, birdcage, birdseed, bully stick, canister filter, cat collar,
    cat condo, cat flap, cat food, cat litter, cat tower, cat tree, catnip, chew toy, chicken coop,
    chicken feed, cuttlebone, dental chew, deshedding, dewormer, dog collar, dog crate, dog food,
    dog house, doghouse, dry food, elevated feeder, fish bowl, fish flakes, fish food, fish tank,
    flea and tick, flea collar, flea & tick, flea treatment, fly mask, hoof pick, horse blanket,
    kennel, kibble, lead rope, leash, lick mat, litter, litter box, martingale, mealworm, muzzle,
    no-pull harness, pee pad, pet food, pig ear, poop bag, pooper scooper, potty pad,
    protein skimmer, rabbit hutch, rawhide, scratcher, scratching post, slicker brush, slow feeder,
    snuffle mat, terrarium, tie out, timothy hay, training collar, training pad, vivarium,
    waste bag, water conditioner, waterer, wet food
  `,
  genericProducts: `
    aquatic, cage, chew, crate, feeder, habitat, perch, treat
  `,
  germanicProducts: `
    brokken, futter, halsband, hondenmand, hondenriem, hondenvoer, käfig, kattenbak,
    kattenbakvulling, kattenvoer, katzenklo, katzenstreu, krabpaal, kratzbaum, leckerli, leine,
    napf
  `,
  romanceProducts: `
    acquario, acuario, arbre à chat, arenero, comedero, crocchette, croquettes, cuccia, gamelle,
    griffoir, guinzaglio, jaula, laisse, lettiera, litière, pienso, rascador, tiragraffi
  `,
  qualifiers: `
    bearded dragon, betta, budgie, cachorro, cani, canine, cat, chaton, chien, chinchilla, chiot,
    cockatiel, dog, doggie, doggy, feline, ferret, gato, gatti, gatto, gerbil, guinea pig, hamster,
    haustier, hond, honden, hund, hunde, katten, katze, katzen, kitten, mascota, parakeet, per cane,
    perro, pet, pour chat, puppy, reptile, small animal, welpen
  `,
  hints: `
    bark, bird, breed, chewer, cichlid, clumping, equine, flea, freshwater, gecko, goldfish,
    grain-free, grooming, hairball, horse, kitty, koi, parrot, paw, pellet, pond, poultry, pup,
    rabbit, squeaker, squeaky, substrate, tick, tortoise, vet, veterinary
  `,
  brands: `
    Acana, Advantix, Aqueon, Benebone, Blue Buffalo, Bravecto, Catit, Chuckit, Dentastix, Eheim,
    Eukanuba, Exo Terra, Fancy Feast, Feliway, Ferplast, Fluval, Fresh Step, Frisco, Friskies,
    Furbo, Furhaven, FURminator, Greenies, Hartz, Hikari, Hill's Science Diet, Iams, Kaytee, KONG,
    Kurgo, Litter-Robot, Marineland, Meow Mix, Merrick, Milk-Bone, Nature's Miracle, NexGard, Nutro,
    Nylabone, Orijen, Outward Hound, Oxbow, Pedigree, Petcube, Petkit, Petlibro, Petmate, PetSafe,
    Puppia, Purina, Royal Canin, Ruffwear, Seachem, Seresto, Sheba, SportDOG, Taste of the Wild,
    Tetra, Tidy Cats, Trixie, Whiskas, Zesty Paws, Zoo Med
  `,
  merchants: `
    Arcaplanet, BarkBox, Chewy, Fressnapf, Maxi Zoo, Petbarn, Petco, PetSmart, Tiendanimal, Zooplus
  `,
};
