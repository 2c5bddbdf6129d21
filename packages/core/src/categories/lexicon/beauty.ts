import type { Lexicon } from './lexicon';

export const BEAUTY_LEXICON: Lexicon = {
  products: `
    after shave, after sun, aftershave, air brush, airwrap, antiperspirant, argan oil, astringent,
    attar, balm, barrette, base coat, bath bomb, bath salt, bb cream, beard oil, beauty blender,
    blow dryer, blush, blusher, bobby pin, body butter, body cream, body milk, body mist, body oil,
    body spray, body wash, bronzer, brow pencil, brush head, bubble bath, castor oil, cc cream,
    clay mask, cleanser, cleansing brush, cleansing milk, cleansing oil, clipper, cocoa butter,
    cold cream, cologne, comb, concealer, conditioner, cosmetic, cotton pad, cotton round,
    cotton swab, curl cream, curler, curling iron, curling wand, day cream, deo, deodorant,
    depilatory, derma roller, detangler, disposable razor, eau de parfum, eau de toilette, edp, edt,
    epilator, essential oil, exfoliant, exfoliator, eye cream, eye liner, eye mask, eye pencil,
    eye shadow, eyebrow pencil, eyelash, eyeliner, eyeshadow, face cream, face mask, face oil,
    face powder, face toner, face wash, facewash, facial brush, facial kit, facial mask, facial oil,
    facial steamer, facial toner, false nail, flat iron, floss, flosser, foot cream, foundation,
    fragrance, gel polish, groomer, gua sha, hair band, hair brush, hair clip, hair color,
    hair colour, hair dryer, hair dye, hair extension, hair gel, hair mask, hair oil, hair pin,
    hair removal, hair remover, hair roller, hair spray, hair tie, hair treatment, hairbrush,
    haircut kit, hairdryer, hairpiece, hairpin, hairsetter, hairspray, hand cream, hand wash,
    headband, heat protectant, hot roller, jade roller, jojoba oil, kajal, kohl, lashes, lip balm,
    lip color, lip cream, lip gloss, lip liner, lip oil, lip pencil, lip stain, lip tint, lipgloss,
    lipstick, loofah, loose powder, lotion, make-up, makeup, makeup bag, makeup mirror, manicure,
    mascara, masque, massage cream, massage oil, micellar water, moisturiser, moisturizer,
    moisturizing cream, mouthwash, nail art, nail color, nail drill, nail enamel, nail file,
    nail lacquer, nail lamp, nail polish, nail tip, night cream, paddle brush, parfum, pedicure,
    perfume, petroleum jelly, pimple patch, polish remover, pomade, press-on nail, pressed powder,
    primer, pumice, razor blade, relaxer, rose water, safety razor, salve, scrub, scrunchie,
    self tanner, serum, setting powder, setting spray, shampoo, shave gel, shaver, shaving cream,
    shea butter, sheet mask, shower cap, shower gel, skin care, skin cream, skincare, soap,
    straightener, straightening iron, styler, styling iron, styling mousse, sun cream, sunblock,
    sunscreen, tea tree oil, toiletry bag, toothbrush, toothpaste, top coat, trimmer, tweezer,
    wax strip, whitening strip, wig, witch hazel
  `,
  genericProducts: `
    applicator, brush, cream, creme, essence, foam, gel, gloss, mask, mist, mousse, oil, palette,
    peel, polish, powder, razor, remover, spray, tint, treatment, wash, wax
  `,
  germanicProducts: `
    bodylotion, dagcrème, douchegel, duschgel, föhn, gesichtscreme, glätteisen, haarbürste,
    haarfarbe, haarschneider, haarspray, haartrockner, handcreme, lippenstift, lockenstab,
    nachtcreme, nagellack, nagellak, rasierer, rasierklingen, scheerapparaat, seife, sonnencreme,
    spülung, stijltang, tagescreme, tandenborstel, tandpasta, wimperntusche, zahnbürste, zahnpasta,
    zeep, zonnebrand
  `,
  romanceProducts: `
    acondicionador, afeitadora, asciugacapelli, bagnoschiuma, balsamo, brosse à dents,
    cepillo de dientes, champú, crema corpo, crema facial, crema hidratante, crema solare,
    crema viso, crème hydratante, crème solaire, crème visage, dentifrice, dentifricio, desodorante,
    fond de teint, fondotinta, gel douche, jabón, labial, lisseur, maquillage, maquillaje,
    pintalabios, profumo, protector solar, rasoio, rasoir, rossetto, rouge à lèvres, sapone, savon,
    secador, sèche-cheveux, shampoing, shampooing, smalto, spazzolino, vernis
  `,
  hints: `
    acne, aloe, aloe vera, anti-aging, argan, beard, beauty, blemish, body, brightening, brow,
    cleansing, conditioning, curl, cuticle, dandruff, dry skin, exfoliating, eye, eyebrow, face,
    facial, fairness, firming, fl oz, fluid ounce, frizz, glycolic, hair, hyaluronic, hydrating,
    ionic, keratin, lash, lavender, lip, matte, ml, moisture, moisturizing, nail, niacinamide,
    nourishing, oily skin, paraben, pore, radiance, retinol, salicylic, salon, scalp,
    sensitive skin, shave, shaving, shea, shimmer, skin type, smoothing, soothing, spa, spf,
    styling, sulfate, tanning, tea tree, tourmaline, volumizing, whitening, wrinkle
  `,
  brands: `
    Aesop, Almay, Andis, Aquaphor, Ardell, Aveda, Aveeno, Avène, Avon, BaByliss, BaBylissPRO,
    Banana Boat, bareMinerals, Bath & Body Works, Bioderma, Biotique, Bobbi Brown, Braun,
    Burt's Bees, CeraVe, Cetaphil, Chanel, Charlotte Tilbury, China Glaze, Clairol, Clarins,
    Clinique, CND, Colgate, Conair, Coppertone, COSRX, CoverGirl, Dermalogica, Dior, Dove,
    Drunk Elephant, e.l.f., Elizabeth Arden, EltaMD, Essie, Estée Lauder, Eucerin, Fenty, Garnier,
    Gelish, ghd, Gillette, Glossier, Guerlain, Hawaiian Tropic, Head & Shoulders, Herbal Essences,
    Hot Tools, Jergens, Jo Malone, John Frieda, Joico, Kérastase, Kiehl's, La Roche-Posay, Lakmé,
    Lancôme, Laneige, Laura Mercier, Listerine, L'Occitane, L'Oréal, Mary Kay, Max Factor,
    Maybelline, Milani, Moroccanoil, Murad, NARS, Neutrogena, Nexxus, Nioxin, Nivea, Norelco, NYX,
    OGX, Olaplex, Olay, Old Spice, OPI, Oral-B, Pantene, Paul Mitchell, Paula's Choice,
    Physicians Formula, Pureology, Real Techniques, Redken, Remington, Revlon, Rimmel, Sally Hansen,
    Schick, Schwarzkopf, Sensodyne, SheaMoisture, Shiseido, Smashbox, Sonicare, St. Ives, Suave,
    Sun Bum, Supergoop, Tatcha, The Body Shop, The Ordinary, TIGI, Too Faced, TRESemmé, Tweezerman,
    Urban Decay, Vaseline, Vichy, Wahl, Waterpik, Weleda, Wella, Wet n Wild
  `,
  merchants: `
    Cult Beauty, Dermstore, Flaconi, Lookfantastic, Marionnaud, Nocibé, Notino, Nykaa, parfümerie,
    Sally Beauty, Sephora, Superdrug, Ulta, Yves Rocher
  `,
};
