import type { Lexicon } from './lexicon';

/** A book's title seldom names a product, so the hints are the vocabulary of titles. */
export const BOOKS_LEXICON: Lexicon = {
  products: `
    almanac, anthology, audiobook, autobiography, bible, biography, board book, book, casebook,
    coloring book, cookbook, dictionary, encyclopedia, essays, field guide, graphic novel,
    guidebook, handbook, hardback, hardcover, isbn, kindle edition, manga, memoir, novel, novella,
    omnibus, paperback, phrasebook, picture book, poems, poetry, quran, softcover, songbook,
    sourcebook, storybook, strategy guide, study guide, textbook, thesaurus, travel guide, workbook,
    yearbook
  `,
  genericProducts: `
    atlas, chronicle, comic, companion, confessions, cookery, edition, exam, fiction, fundamentals,
    guide, history, introduction, lessons, literature, magazine, manual, murder, mystery,
    philosophy, principles, psychology, recipe, romance, saga, story, tale, theology, thriller,
    trilogy, vol, volume
  `,
  germanicProducts: `
    auflage, ausgabe, biografie, boek, boeken, buch, bücher, krimi, lexikon, reiseführer, reisgids
  `,
  romanceProducts: `
    bande dessinée, broché edition, copertina flessibile, copertina rigida, diccionario,
    dictionnaire, dizionario, libri, libro, livre, novela, romanzo, tapa blanda, tapa dura
  `,
  hints: `
    a, about, accounting, adventure, affair, africa, african, after, again, against,
    agatha christie, algebra, algorithm, am, america, american, among, an, analysis, anatomy,
    ancient, and, angel, annotated, answer, approach, architecture, are, art, arts, ashes, asia,
    assassin, austen, author, autumn, awakening, battle, be, beast, beautiful, becoming, been,
    before, beginner, beginning, behind, betrayal, between, beyond, biblical, biology, blood, bone,
    brain, bride, british, broken, buddha, buddhism, buddhist, building, calculus, came, cant,
    career, century, change, chemistry, child, china, chinese, christ, christian, church, city,
    civil, clinical, collected, college, come, complete, concept, cook, country, courage, crime,
    crown, cultural, culture, curse, dance, dangerous, dark, darkness, data, daughter, dawn, day,
    dead, deadly, death, definitive, democracy, demon, desire, destiny, detective, devil, dickens,
    die, diet, discovering, disease, dont, dr seuss, dragon, dream, duke, dummies, dying, earth,
    eat, economic, economics, education, emperor, empire, end, enemy, engineering, england, english,
    escape, eternal, ethics, europe, european, ever, every, everything, evolution, exploring, faith,
    fall, fallen, falling, family, fatal, fate, father, fear, final, finance, finding, fire, first,
    flame, forbidden, forever, forgotten, fortune, found, france, freedom, french, friend, from,
    fury, future, game of thrones, geometry, german, get, ghost, global, glory, go, god, goddess,
    going, gone, gospel, government, grace, grammar, greatest, greek, grief, habit, happiness,
    harry potter, he, healing, heart, heaven, hell, hemingway, her, hero, hidden, his, hobbit, holy,
    honor, hope, house, how, human, husband, i, idea, illustrated, im, immortal, india,
    international, into, investing, irish, is, islam, island, it, italian, italy, japan, japanese,
    java, javascript, jesus, jewish, journey, joy, justice, kill, killer, killing, kingdom, kiss,
    knight, know, land, language, last, law, leadership, learn, legacy, legend, letters, liar, lie,
    life, live, lives, living, london, lord, lost, love, loved, lover, loving, magic, make, making,
    man, management, marketing, marriage, mastering, math, mathematics, me, meaning, medicine,
    medieval, memories, mercy, method, midnight, mind, miss, missing, modern, money, moon, mother,
    mountain, mr, mrs, my, myth, nation, nature, need, never, night, nightmare, nobody, not,
    nothing, nursing, obsession, ocean, odyssey, of, once, orphan, orwell, other, our, parent,
    parenting, paris, passion, past, path, peace, people, perfect, perspective, photography,
    physics, physiology, place, pleasure, poem, policy, political, politics, power, practical,
    practice, prayer, prep, pride, prince, prisoner, problem, programming, promise, prophecy,
    public, python, quest, question, rage, rain, read, reader, reading, reason, reckoning,
    redemption, relationship, religion, research, return, revenge, review, revised, revolution,
    rise, rising, river, road, roman, rome, rowling, rule, run, russia, russian, sacred, said,
    saint, say, scandal, science, scientific, sea, secret, seduction, selected, self, series, sex,
    shadow, shakespeare, she, sherlock, silence, silent, sin, sister, sky, social, society,
    software, soldier, someone, something, son, song, soul, spanish, spirit, spiritual, spy, star,
    statistics, stephen king, stolen, storm, strange, stranger, strategies, strategy, street,
    student, studies, study, success, summer, surviving, take, teaching, tell, temptation, test,
    that, their, them, theory, therapy, these, they, thief, thing, think, thinking, this, throne,
    through, thunder, time, to, today, tolkien, tomorrow, town, trial, true, truth, twilight, under,
    understanding, universe, until, untold, upon, us, valley, vampire, vanishing, verse, vocabulary,
    voice, voyage, walk, want, war, warrior, was, way, we, wealth, were, what, when, where, who,
    why, wicked, widow, wife, wild, will, wind, winter, wisdom, witch, without, witness, wizard,
    wolf, wolves, woman, word, works, world, write, written, year, yesterday, york, you, your, zen
  `,
  brands: `
    Barron's, Bloomsbury, Cengage, DK Eyewitness, Duden, Elsevier, Fodor's, Frommer's, Gallimard,
    Hachette, Harlequin, HarperCollins, Houghton Mifflin, Kaplan, Lonely Planet, Macmillan,
    McGraw-Hill, Merriam-Webster, O'Reilly Media, Pearson, Penguin Books, Penguin Classics,
    Prima Games, Princeton Review, Rand McNally, Random House, Reclam, Rick Steves, Routledge,
    Scholastic, Simon & Schuster, Springer, Wiley
  `,
  merchants: `
    AbeBooks, Alibris, Barnes and Noble, Barnes & Noble, Blackwell's, boekhandel, bookseller,
    Bookshop, bookstore, Booktopia, buchhandlung, Dymocks, Feltrinelli, Hugendubel, Kinokuniya,
    librairie, librería, Powell's, Thalia, ThriftBooks, Waterstones
  `,
};
