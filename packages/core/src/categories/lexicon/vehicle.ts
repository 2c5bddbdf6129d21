import type { Lexicon } from './lexicon';

/** Cars, motorcycles and boats, with their parts, audio equipment and care products. */
export const VEHICLE_LEXICON: Lexicon = {
  products: `
    air intake, alloy wheel, alternator, antenna adapter, antifreeze, axle, back-up camera,
    backup camera, ball joint, battery maintainer, bed liner, bilge pump, booster cable, brake,
    brake disc, brake fluid, brake light, brake pad, brake rotor, brake shoe, breathalyzer,
    bull bar, bumper guard, cabin air filter, cabin filter, caliper, camshaft, carburetor,
    cargo carrier, cargo liner, cargo net, catalytic converter, ceramic coating, clay bar,
    clutch kit, clutch lever, code reader, coilover, control arm, coolant, crankshaft, cross bar,
    dash cam, dash camera, dash kit, dashcam, driveshaft, engine air filter, engine oil, ev charger,
    exhaust pipe, exhaust tip, fairing, fender flare, floor jack, floor liner, flywheel,
    fm transmitter, fog lamp, fog light, fuel filter, fuel injector, fuel pump, fuel tank,
    full face helmet, gas cap, gear knob, gear oil, glow plug, gps navigator, grille, hatchback,
    head gasket, head unit, headlight, headlight bulb, hitch, hubcap, ignition coil,
    indicator light, installation kit, intercooler, jack stand, jump starter, jumper cable, key fob,
    laser detector, leveling kit, license plate, license plate frame, lift kit, light bar, lug nut,
    manifold, minivan, moped, motor oil, motorhome, mud flap, mudguard, muffler, nerf bar,
    number plate, o2 sensor, obd, obd2, obd2 scanner, obdii, oil filter, outboard, oxygen sensor,
    parking sensor, pickup truck, piston, power inverter, radar detector, radiator, ratchet strap,
    rear view camera, rear view mirror, rearview mirror, remote start, remote starter,
    reverse camera, roof box, roof rack, running board, sat nav, satellite radio, scan tool,
    seat belt, seat cover, seatbelt, sedan, serpentine belt, shift knob, shock absorber,
    side mirror, snow chain, spark plug, speedometer, splash guard, spoiler, spot mirror,
    starter motor, steering cover, steering fluid, steering wheel, strut, sun shade, sun visor,
    sunshade, sway bar, tachometer, tail light, taillight, throttle body, tie rod, timing belt,
    timing chain, tire, tire gauge, tire inflator, tire shine, tonneau, touch up paint, tow bar,
    tow strap, towing mirror, tpms, transmission fluid, trickle charger, trolling motor,
    turbocharger, turn signal, tyre, vent mount, wallbox, washer fluid, wheel bearing,
    wheel cleaner, wheel cover, wheel hub, wheel spacer, winch, wind deflector, window visor,
    windscreen, windshield, wiper, wiper blade, wire harness, wiring harness
  `,
  genericProducts: `
    bumper, emblem, enclosure, engine, exhaust, fuse, gasket, gauge, gps, harness, horn, interface,
    motor, relay, rim, rotor, trailer, wheel
  `,
  germanicProducts: `
    auspuff, autoband, autobatterie, autoradio, autositz, bremsbelag, bremsbeläge, bremsscheibe,
    bremsscheiben, dachbox, dachträger, dakkoffer, felge, felgen, kupplung, motoröl, motorolie,
    ölfilter, reifen, remblokken, ruitenwisser, scheibenwischer, scheinwerfer, schneeketten,
    stoßdämpfer, trekhaak, winterbanden, zomerbanden, zündkerze
  `,
  romanceProducts: `
    aceite de motor, amortisseur, bujía, casco moto, casque moto, coffre de toit, essuie-glace,
    huile moteur, jante, limpiaparabrisas, llanta, neumático, olio motore, pastiglie freno,
    pastillas de freno, plaquettes de frein, pneu, pneumatici, tappetini auto, tergicristalli
  `,
  qualifiers: `
    atv, automobile, automotive, car, coche, in-dash, kfz, motocicleta, motorbike, motorcycle,
    motorrad, rv, suv, two wheeler, utv, vehicle, voiture
  `,
  hints: `
    0w-20, 10w-40, 12v, 4wd, 4x4, 5w-20, 5w-30, accord, aftermarket, all weather, altima,
    android auto, auto, awd, awg, boat, bridgeable, camaro, camry, carplay, cherokee, civic,
    class ab, class d, component, cone, corolla, corvette, coupe, cr-v, crossover, dash, dashboard,
    detailing, diesel, din, driver side, f-150, f150, floor mat, front, fuel, gm, h11, h4, h7,
    headrest, ignition, keyless, lifetime map, marine, mono, mosfet, mustang, navigation, oem, ohm,
    outback, passenger side, polypropylene, rav4, rear, select vehicles, silverado, steering,
    suspension, tacoma, towing, transmission, truck, trunk, tundra, van, voice-coil
  `,
  brands: `
    ACDelco, Acura, Alpinestars, Arai, Armor All, Audi, Audiovox, Autel, Axxess, Bajaj,
    Battery Tender, BFGoodrich, Bilstein, BMW, Boss Audio, Brembo, Bridgestone, Buick, Cadillac,
    Can-Am, Castrol, Chemical Guys, Chevrolet, Chevy, Chrysler, Citroën, Compustar, Dacia, Dainese,
    Denso, Dodge, Dorman, Ducati, Falken, Fiat, Firestone, Ford, FRAM, GMC, Goodyear, Hankook,
    Harley-Davidson, Hella, HJC, Honda, Husky Liners, Hyundai, Infiniti, Isuzu, Jeep, JL Audio, K&N,
    Kenwood, Kia, Kicker, KTM, Kuryakyn, Land Rover, Lexus, Liqui Moly, Mahindra, Maruti, Mazda,
    Meguiar's, Mercedes, Mercedes-Benz, Metra, Michelin, Mitsubishi, Mobil 1, Mopar, Motorcraft,
    Motul, Nextbase, NGK, Nissan, NOCO, Opel, Pennzoil, Peugeot, Pirelli, Polaris, Pontiac, Porsche,
    Prestone, Rain-X, Renault, Rockford Fosgate, Royal Enfield, Saab, Scosche, Shoei, SiriusXM,
    Skoda, Subaru, Suzuki, Tata, Tesla, Thinkware, TomTom, Toyota, Turtle Wax, Valvoline, Vauxhall,
    Vespa, Viofo, Volkswagen, Volvo, VW, WeatherTech, Yokohama
  `,
  merchants: `
    Advance Auto, auto parts, Autodoc, AutoZone, CarMax, Carvana, Discount Tire, Halfords,
    NAPA Auto, Norauto, O'Reilly Auto, Oscaro, Pep Boys, RevZilla, RockAuto, Summit Racing,
    Tire Rack
  `,
};
