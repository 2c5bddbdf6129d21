import { createPhraseSet } from '../labels/phraseSet';

/** Merchants that sell only downloads, subscriptions, rides, meals, travel or tickets. */
export const SERVICE_MERCHANTS = createPhraseSet(
  `google play, app store, itunes, steam, epic games, gog, humble bundle, playstation store,
  nintendo eshop, itch.io, audible, netflix, spotify, hulu, youtube, twitch, patreon, substack,
  adobe, dropbox, github, slack, zoom, notion, openai, godaddy, namecheap, cloudflare, digitalocean,
  amazon web services, udemy, coursera, gumroad, paddle, fastspring, lemon squeezy, xbox, canva,
  figma, heroku, vercel, linode, hetzner, hetzner online, ovhcloud, google cloud, google workspace,
  1password, duolingo, deezer, crunchyroll`,
  `uber, lyft, bolt, lime, free now, cabify, blablacar, citi bike, zipcar, hertz, sixt`,
  `uber eats, doordash, grubhub, postmates, deliveroo, just eat, lieferando, thuisbezorgd, glovo,
  wolt, hellofresh, domino's, pizza hut, mcdonald's, chipotle, papa john's, papa johns, kfc,
  burger king, taco bell, panera, sweetgreen, chick-fil-a, nando's, swiggy, zomato, foodpanda`,
  `airbnb, booking.com, expedia, hotels.com, trainline, amtrak, eurostar, deutsche bahn, sncf,
  trenitalia, renfe, flixbus, ryanair, easyjet, lufthansa, klm, air france, british airways,
  united airlines, american airlines, southwest airlines, delta air lines, alaska airlines, jetblue,
  air canada, qantas, iberia, vueling, wizz air`,
  `ticketmaster, eventbrite, eventim, stubhub, seatgeek, axs, see tickets, fandango, cineworld,
  odeon, cinemark, amc theatres, pathé`,
);
