import type { Lexicon } from './lexicon';

export const TOYS_LEXICON: Lexicon = {
  products: `
    action figure, activity center, activity cube, activity kit, activity table, backgammon,
    ball pit, balloon, bingo, blaster, blocks, board game, bobblehead, booster box, booster pack,
    bounce house, bouncer, brain teaser, bubble machine, bubble wand, building block, building kit,
    building set, card game, card sleeve, checkers, chemistry set, chess, confetti,
    construction set, control car, costume, craft kit, deck box, deck protector, dice, dice game,
    die-cast, diecast, doll, doll house, dollhouse, domino, dress-up, dump truck, experiment kit,
    fidget, fidget spinner, figure, fire truck, flash card, foam dart, game, helicopter, hula hoop,
    jigsaw, kaleidoscope, kinetic sand, kite, lightsaber, locomotive, magic kit, magic set,
    magic trick, magnetic tile, mahjong, marble run, marionette, minifigure, model car, model kit,
    monster truck, party favor, party game, party hat, party supplies, pinata, plastic model,
    play dough, play food, play gym, play kitchen, play mat, play set, play tent, playhouse,
    playing card, playmat, playset, plush, plushie, pogo stick, poker chip, pool float,
    pull back car, puppet, putty, puzzle, quadcopter, race car, race track, rattle, rc car,
    rc truck, ride-on, rocking horse, sandbox, science kit, shape sorter, slime, slot car,
    speed cube, spinning top, squirt gun, squishy, stacker, streamer, stuffed animal, swing set,
    teddy, teddy bear, teether, temporary tattoo, toy car, track set, trading card, train set,
    train table, trainer box, tricycle, trike, water gun, water slide, water table, yo-yo, yoyo
  `,
  genericProducts: `
    airplane, bear, block, bubble, cube, dinosaur, miniature, plane, propeller, robot, rocket,
    servo, sticker, swing, sword, tractor, train, tunnel, unicorn, wagon, wand
  `,
  germanicProducts: `
    baukasten, bausatz, bausteine, bordspel, bouwset, eisenbahn, kaartspel, knuffel, kostüm,
    kuscheltier, plüschtier, poppenhuis, puppe, puppenhaus, puzzel, spiel, spielfigur, spielset,
    stofftier
  `,
  romanceProducts: `
    bambola, costruzioni, déguisement, disfraz, doudou, gioco, jeu de cartes, jeu de construction,
    jeu de société, juego de cartas, juego de mesa, muñeca, muñeco, peluche, poupée, pupazzo,
    rompecabezas
  `,
  qualifiers: `
    giocattoli, giocattolo, jouet, juguete, pretend, rc, speelgoed, spielzeug, toy
  `,
  hints: `
    activity, age, ages, animal, anime, avengers, batman, birthday, brushless, bunny, children,
    collectible, colors may vary, dc comics, dino, disney, educational, elephant, esc, expansion,
    fun, giraffe, glow, halloween, hello kitty, ho scale, inflatable, interactive, jurassic, kid,
    learning, lipo, marvel, mermaid, mickey, mickey mouse, minecraft, minion, minnie, minnie mouse,
    monkey, monster, montessori, multicolor, multicolored, n scale, ninja turtles, novelty, panda,
    party, penguin, pirate, play, players, playtime, pokemon, pony, preschool, princess, racer,
    racing, remote control, rpg, rtf, rtr, sensory, sesame street, spider-man, spiderman, stacking,
    star wars, stem, stuffed, styles may vary, super mario, superhero, superman, tcg, toddler,
    wind-up, year old, years and up
  `,
  brands: `
    Airfix, American Girl, Amscan, Arrma, Asmodee, Aurora World, Baby Einstein, Bachmann, Bakugan,
    Bandai, Barbie, Beistle, Beyblade, Bluey, Breyer, Brio, Bruder, Buffalo Games, Build-A-Bear,
    Calico Critters, Catan, Clementoni, Crayola, Creative Converting, Djeco, Duplo, E-flite,
    Educational Insights, Estes, Eurographics, Fisher-Price, Folkmanis, Funko, Furby, Green Toys,
    Gund, Gundam, Haba, Hape, Hasbro, Hatchimals, Hexbug, Hornby, Hot Wheels, Jakks, Janod,
    Jellycat, Jenga, KidKraft, K'NEX, Kotobukiya, L.O.L. Surprise, Lamaze, LeapFrog,
    Learning Resources, LEGO, Lionel, Little Tikes, Losi, Magic the Gathering, Magna-Tiles, Maisto,
    Manhattan Toy, Märklin, MasterPieces, Matchbox, Mattel, McFarlane, Meccano, Mega Bloks,
    Mega Construx, Melissa & Doug, Monopoly, Mudpuppy, My Little Pony, NECA, Nerf, Papo, Paw Patrol,
    Peppa Pig, PlanToys, Play-Doh, Playmobil, Playskool, Polly Pocket, Power Rangers, Radio Flyer,
    Ravensburger, Redcat, Revell, Rubie's, Rubik's, Safari Ltd, Schleich, Schylling, Scrabble,
    Shopkins, Spin Master, Squishmallows, Steiff, Step2, Sylvanian Families, Tamagotchi, Tamiya,
    Thames & Kosmos, ThinkFun, Tomy, Tonies, Tonka, Toysmith, Transformers, Traxxas, Ultra Pro,
    VTech, Warhammer, Wild Republic, Yu-Gi-Oh
  `,
  merchants: `
    BrickLink, Entertainment Earth, FAO Schwarz, Hamleys, Intertoys, myToys, Smyths,
    The Entertainer, Toys R Us
  `,
};
