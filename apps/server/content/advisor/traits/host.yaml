grain:
  label: { en: Flour and grains, de: Mehl und Getreide }
  en: >-
    flour, cereal, oats, oatmeal, porridge, muesli, granola, rice, pasta, noodles, spaghetti, grain,
    wheat, cornmeal, corn, semolina, couscous, quinoa, barley, bran, grits, cake mix, pancake mix,
    breadcrumbs, dry goods, dried food, dry food, crackers, biscuits, cookies, bread, packets,
    packages, stored food, granola bars, cornflakes, polenta, tortilla, stuffing mix, baking
    supplies, cracker, noodle, dry pasta, cereal box, bisquick, mac and cheese, cheerios, ramen,
    cream of wheat, corn starch, cornstarch, popcorn, boxed food, pretzels, baking mix, muffin mix,
    heating pad, rice bag, bean bag, cornhole
  de: >-
    Mehl, Müsli, Haferflocken, Reis, Nudeln, Getreide, Grieß, Cornflakes, Körner, Weizen, Dinkel,
    Kekse, Zwieback, Knäckebrot, Brot, Paniermehl, Lebensmittel, Backmischung, Packung, Tüte,
    Flocken, Lebkuchen, Mehltüte, Couscous, Bulgur, Kleie, Hirse, Teigwaren
whole-grain:
  label: { en: "Rice, pasta or whole grains", de: "Reis, Nudeln oder Körner" }
  en: >-
    rice, pasta, wheat berries, whole grain, kernels, corn, macaroni, popcorn, indian corn, cracked
    corn, acorns
  de: Reis, Nudeln, Körner, Weizen, Mais
flour:
  label: { en: Flour, de: Mehl }
  en: flour, cake mix, semolina, cornmeal
  de: Mehl, Grieß, Backmischung
nuts:
  label: { en: Nuts and dried fruit, de: Nüsse und Trockenobst }
  en: >-
    nuts, almonds, walnuts, peanuts, raisins, dried fruit, figs, trail mix, chocolate bar, cocoa,
    bird seed, birdseed, sunflower seeds, pecans, cashews, pistachios, candy bar, chocolate chips,
    sunflower seed, wild bird seed, grass seed, peanut butter jar
  de: >-
    Nüsse, Mandeln, Rosinen, Trockenobst, Datteln, Feigen, Schokolade, Kakao, Vogelfutter,
    Sonnenblumenkerne, Walnüsse, Haselnüsse
spices:
  label: { en: Spices and tea, de: Gewürze und Tee }
  en: >-
    spice, spices, paprika, chili, chilli, dried herbs, tea, seasoning, curry, dried flowers, salt
    dough, cumin, cayenne, red pepper flakes, chili powder, potpourri, bay leaves, wreath
  de: Gewürz, Gewürze, Paprikapulver, Chili, Tee, Kräutertee, Salzteig, Trockenblumen
tobacco:
  label: { en: Tobacco, de: Tabak }
  en: tobacco, cigar, cigars, cigarettes, humidor
  de: Tabak, Zigarren, Zigaretten
pulses:
  label: { en: Dried beans, de: Hülsenfrüchte }
  en: dried beans, dry beans, beans, lentils, chickpeas, pulses, dried peas, legumes, mung
  de: Bohnen, Linsen, Kichererbsen, Hülsenfrüchte, Erbsen
pet-food:
  label: { en: Pet food, de: Tierfutter }
  en: >-
    dog food, cat food, pet food, kibble, dog biscuits, dog treats, chicken feed, fish food, food
    bowl, dog chews, animal feed, milk bones, rawhide, pig ear, hamster food, rabbit food, guinea
    pig food, parrot food, bird food, dog dish, cat dish, dogs dish, cats dish, dog bowl, cat bowl,
    bird cage, mouse bait, rat bait
  de: Hundefutter, Katzenfutter, Tierfutter, Trockenfutter, Futter, Futternapf, Leckerli, Kauknochen
fruit:
  label: { en: Ripe fruit, de: Reifes Obst }
  en: >-
    fruit, fruit bowl, banana, bananas, apples, peaches, grapes, plums, wine, vinegar, juice, empty
    bottles, recycling, onions, potatoes, overripe, kombucha, oranges, pears, melon, berries,
    lemons, windfall, beer bottles, red wine, wine glass, rotten fruit, rotting fruit, produce
  de: >-
    Obst, Obstschale, Banane, Bananen, Äpfel, Früchte, Pfirsiche, Wein, Essig, Saft, Leergut,
    Pfandflaschen, Fallobst, Birnen, Weintrauben, Rotwein, Melone, Zitronen, Weinglas
sweets:
  label: { en: Sweet things, de: Süßes }
  en: sugar, honey, syrup, sweets, sweet, candy, crumbs, jam
  de: Zucker, Honig, Sirup, Süßes, Süßigkeiten, Krümel, Marmelade
meat:
  label: { en: Meat or carrion, de: Fleisch oder Aas }
  en: >-
    meat, bacon, sausage, carcass, dead animal, dead mouse, dead rat, dead bird, something died,
    taxidermy, grease, cheese, dead squirrel, dead rodent, antlers, d con, decon, mouse poison, rat
    poison, rotting meat, rotten meat, died in the wall, animal hide, deer hide, jerky meat, skull
    mount
  de: Fleisch, Speck, Wurst, Kadaver, totes Tier, tote Maus, Aas, Verwesung, Käse, verwest
rubbish:
  label: { en: Rubbish, de: Müll }
  en: >-
    trash, garbage, rubbish, wheelie bin, dumpster, food waste, trash can, dustbin, the bin, our
    bin, my bin, kitchen bin, food bin, the bins, bin bag, bin lid, garbage can, trash bag, garbage
    cans, diaper pail, litter box
  de: Müll, Mülleimer, Mülltonne, Biotonne, Biomüll, Abfall, Tonne, gelber Sack
compost:
  label: { en: Compost, de: Kompost }
  en: compost, compost heap, compost bin, manure
  de: Kompost, Komposthaufen, Misthaufen
wool:
  label: { en: Wool and clothes, de: Wolle und Kleidung }
  en: >-
    wool, woollen, woolen, cashmere, merino, sweater, jumper, jumpers, cardigan, clothes, clothing,
    coat, suit, scarf, yarn, knitwear, fur coat, felt hat, blanket, garments, fabric, socks, shirt,
    towel, sheepskin, tweed, woollens, woolens, knits, alpaca, angora, mohair, silk dress, feathers,
    down jacket, pullover, trousers, pants, jacket, holes in my clothes, holes in clothes, holes in
    my sweater, holes in my jumper, holes in wool, afghan, hats, mittens, felt
  de: >-
    Wolle, Kaschmir, Merino, Pullover, Pulli, Kleidung, Klamotten, Mantel, Anzug, Schal,
    Strickjacke, Pelz, Filz, Stoff, Textilien, Wolldecke, Socken, Wäsche, Lammfell, Wollpullover,
    Wollsachen, Woll, Wollmantel, Wollteppich, Wollschal, Wollsocken, Strick, Jacke, Sakko, Kleid,
    Federn, Daunen, Löcher im Pullover, Löcher in der Kleidung, Löcher im Pulli
carpet:
  label: { en: Carpet, de: Teppich }
  en: carpet, carpets, rug, rugs, carpeting, upholstery
  de: Teppich, Teppichboden, Polster
paper:
  label: { en: Paper and books, de: Papier und Bücher }
  en: >-
    paper, papers, books, book, bookshelf, bookcase, cardboard, boxes, wallpaper, photos, documents,
    files, newspaper, magazines
  de: >-
    Papier, Bücher, Buch, Bücherregal, Karton, Kartons, Pappe, Tapete, Akten, Dokumente, Zeitung,
    Umzugskartons
timber:
  label: { en: Wood, de: Holz }
  en: >-
    wood, wooden, timber, beam, beams, joist, joists, stud, lumber, woodwork, door frame, trim,
    plywood, stump, fence, drywall, sheetrock, boards, board, sill plate, studs
  de: Holz, Balken, Dachbalken, Gebälk, Sparren, Dielen, Bretter, Baumstumpf, Zaun
furniture:
  label: { en: Wooden furniture, de: Holzmöbel }
  en: >-
    furniture, antique, old table, old chair, table leg, chair leg, sideboard, old chest, old
    dresser, wooden table, wooden chair
  de: Möbel, antik, Truhe, alter Schrank, Bauernschrank, Tischbein, Stuhlbein, Erbstück, Holztisch
hardwood:
  label: { en: New hardwood, de: Neues Laubholz }
  en: >-
    hardwood, parquet, bamboo, oak floor, new floor, flooring, picture frame, wicker, tropical wood
  de: Parkett, Bambus, Eichenparkett, Tropenholz, Bilderrahmen, Laubholz
softwood:
  label: { en: Softwood timber, de: Nadelholz }
  en: softwood, spruce, pine beams, rafter, roof timbers, roof beams, trusses
  de: Nadelholz, Fichte, Fichtenbalken, Dachstuhl, Dachbalken, Sparren
firewood:
  label: { en: Firewood, de: Brennholz }
  en: >-
    firewood, fire wood, logs, log pile, woodpile, wood pile, fireplace, wood stove, wood burner,
    bark
  de: Brennholz, Kaminholz, Feuerholz, Holzstapel, Kamin, Kaminofen, Holzscheite, Rinde
houseplant:
  label: { en: Houseplants, de: Zimmerpflanzen }
  en: >-
    houseplant, house plant, indoor plant, potted plant, pot plant, potted, orchid, monstera, ficus,
    succulent, cactus, pothos, fern, palm, calathea, philodendron, jade, basil, hibiscus, lemon
    tree, greenhouse, terrarium, plant, plants, geranium, geraniums, african violet, begonia,
    poinsettia, peace lily, spider plant, rubber plant, snake plant, fiddle leaf, hoya, alocasia,
    dracaena, schefflera, coleus, aloe, bonsai, citrus, herbs, amaryllis, gardenia, bay tree
  de: >-
    Zimmerpflanze, Topfpflanze, Orchidee, Monstera, Ficus, Kaktus, Sukkulente, Palme, Basilikum,
    Gewächshaus, Pflanze, Pflanzen, Zitronenbaum, Oleander, Geranien, Hoya, Efeutute, Grünlilie,
    Gummibaum, Yucca, Drachenbaum, Alocasia, Calathea, Kräutertopf, Lorbeer, Olivenbaum, Ableger
potting-soil:
  label: { en: Potting soil, de: Blumenerde }
  en: >-
    soil, potting soil, potting mix, pots, pot, flowerpot, flower pot, plant pot, planter, watering,
    when i water, saucer
  de: Blumenerde, Erde, Blumentopf, Topf, Töpfe, Substrat, gießen, Kübel, Blumenkasten, Untersetzer
leaves:
  label: { en: Leaves and shoots, de: Blätter und Triebe }
  en: >-
    leaf, leaves, foliage, stems, stem, shoots, buds, new growth, underside, undersides, stalks,
    holes in the leaves, holes in leaves, leaves eaten, eating the leaves, curled leaves, leaves
    curl, leaves curling, speckled leaves, chewed leaves, leaves chewed, edges of the leaves, leaf
    edges
  de: Blatt, Blätter, Triebe, Stängel, Stiele, Knospen, Blattunterseite, Triebspitzen, Blattachseln
flowers:
  label: { en: Flowers, de: Blüten }
  en: >-
    flowers, blossom, blooms, rose, roses, lavender, dahlia, marigold, petals, clover, mallow,
    hollyhock, milkweed, nasturtium, petunia, petunias, zinnia, sunflower, lupin, lupins, peony,
    daisies
  de: >-
    Blumen, Blüten, Rose, Rosen, Lavendel, Dahlien, Klee, Malven, Stockrosen, Kapuzinerkresse,
    Petunien, Tagetes, Lupinen, Margeriten
vegetables:
  label: { en: Vegetables, de: Gemüse }
  en: >-
    lettuce, salad, vegetables, veg, veggies, seedlings, cabbage, kale, tomato, tomatoes,
    strawberries, cucumber, courgette, zucchini, hosta, hostas, peppers, squash plants, broad beans,
    runner beans, bean plants, pepper plants, broccoli, spinach, eggplant, peas, veg patch, garden
    beans
  de: >-
    Salat, Gemüse, Setzlinge, Kohl, Tomaten, Erdbeeren, Gurken, Zucchini, Funkien, Jungpflanzen,
    Kohlrabi, Bohnenpflanzen, Paprikapflanzen, Spinat, Mangold, Kürbis
roots:
  label: { en: Roots, de: Wurzeln }
  en: roots, root, bulbs, tulips, carrots, tubers
  de: Wurzeln, Wurzel, Blumenzwiebeln, Tulpen, Möhren, Karotten, Knollen
shrub:
  label: { en: Shrubs and trees, de: Sträucher und Bäume }
  en: >-
    shrub, bush, bushes, hedge, tree, trees, branch, branches, trunk, rhododendron, laurel, yew,
    ivy, spindle, hawthorn, cherry tree, apple tree, lilac, willow, plum tree, fruit tree, twigs,
    limb, twig
  de: >-
    Strauch, Busch, Hecke, Baum, Bäume, Ast, Äste, Zweige, Stamm, Rhododendron, Kirschlorbeer, Efeu,
    Pfaffenhütchen, Traubenkirsche, Flieder, Obstbaum, Holunder, Weißdorn
oak:
  label: { en: Oak, de: Eiche }
  en: oak, oaks, oak tree
  de: Eiche, Eichen, Eichen, Eichenstamm, Eichenholz
boxwood:
  label: { en: Box hedge, de: Buchsbaum }
  en: boxwood, buxus, box hedge, box tree, box bush, box ball, box plants, topiary
  de: Buchs, Buchsbaum, Buchshecke, Buchskugel
lime-tree:
  label: { en: Lime tree, de: Linde }
  en: lime tree, linden, mallow, hollyhock
  de: Linde, Linden, Malven, Stockrosen, Hibiskus
maple:
  label: { en: Maple, de: Ahorn }
  en: maple, box elder tree, boxelder tree, ash tree
  de: Ahorn
conifer:
  label: { en: Conifers, de: Nadelbäume }
  en: pine, pines, conifer, fir, evergreen, pine needles, needles
  de: Kiefer, Tanne, Nadelbäume, Nadeln, Zapfen, Fichtennadeln
pet:
  label: { en: Cat or dog, de: Katze oder Hund }
  en: >-
    dog, cat, puppy, kitten, pet, pets, dogs, cats, kennel, dog fur, cat fur, dog hair, cat hair,
    pet hair, beagle, labrador, retriever, terrier, kitty, pup, vet, belly fur, her fur, his fur
  de: Hund, Katze, Kater, Welpe, Haustier, Hündin, Fell
pet-bedding:
  label: { en: Pet bed, de: Tierschlafplatz }
  en: >-
    dog bed, cat bed, pet bed, cats blanket, dogs blanket, dogs bed, cats bed, cat sleeps, dog
    sleeps, pet bedding, dog basket
  de: Hundekorb, Katzenkorb, Körbchen, Hundedecke, Katzendecke, Kratzbaum, Hundebett, Liegeplatz
birds-nearby:
  label: { en: Birds nearby, de: Vögel in der Nähe }
  en: >-
    bird nest, birds nest, birds nesting, pigeon nest, chickens, hens, coop, henhouse, hen house,
    aviary, roost, fledged, starlings, sparrows, robins, robin, nested, wrens, finches, baby birds,
    nestlings, empty nest, pigeons, swallows, doves, birds nested, nest of birds, phoebes, swifts,
    birds in the vent
  de: >-
    Vogelnest, Taubennest, Schwalbennest, Hühner, Hühnerstall, Voliere, Taubenschlag, Spatzen,
    Wellensittich, Amselnest, Meisen, Jungvögel, Tauben, gebrütet, Schwalben
scalp:
  label: { en: Hair and scalp, de: Haare und Kopfhaut }
  en: >-
    scalp, in her hair, in his hair, in my hair, sons hair, daughters hair, childs hair, combing,
    behind the ears, itchy head, scratching her head, scratching his head, school, daycare,
    kindergarten, nape
  de: >-
    Kopfhaut, im Haar, in den Haaren, Kamm, kämmen, hinter den Ohren, Kita, Kindergarten, Schule,
    Haaransatz, am Kopf kratzen
skin:
  label: { en: On the skin, de: Auf der Haut }
  en: >-
    skin, on my leg, on my arm, armpit, behind my knee, groin, thigh, on my neck, on my body,
    waistband, knee, belly button, shoulder, wrist, wrists, between the fingers, between my fingers
  de: >-
    Haut, am Bein, am Arm, Kniekehle, Achsel, Oberschenkel, am Körper, am Bauch, Hosenbund,
    Handgelenk, zwischen den Fingern
