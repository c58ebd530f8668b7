traces:
  text: { en: "Which traces have you found?", de: "Welche Spuren haben Sie gefunden?" }
  answer_rate: 0.6
  none_strength: 0.5
  known_traits: [slime, eaten-plants, notched-leaves, curled-leaves, stippled-leaves, silvered-leaves]
  options:
    droppings:
      text: { en: Droppings or gnaw marks, de: Kot oder Nagespuren }
      traits: [droppings, gnawing]
      plate: sign-mouse-droppings
    black-spots:
      text: { en: Black dots on the bed, de: Schwarze Punkte am Bett }
      traits: [black-spots]
      plate: sign-bed-bug-spots
    fabric:
      text: { en: Holes in fabric, de: Löcher in Textilien }
      traits: [fabric-damage]
      plate: sign-fabric-holes
    webbing:
      text: { en: Webbing in food, de: Gespinste in Lebensmitteln }
      traits: [clumps]
      plate: sign-food-webbing
    wood:
      text: { en: Holes or dust in wood, de: Löcher oder Mehl im Holz }
      traits: [wood-dust, shavings, hard-pellets]
      plate: sign-round-wood-holes
    nest:
      text: { en: A nest, de: Ein Nest }
      traits: [nest]
      plate: sign-paper-nest
    mud-tubes:
      text: { en: Tubes of mud, de: Röhren aus Lehm }
      traits: [mud-tubes]
      plate: sign-mud-tubes
    heaps:
      text: { en: Heaps of soil, de: Erdhaufen }
      traits: [soil-heaps]
      plate: sign-molehill
droppings:
  text:
    en: Have you found droppings like these? Please do not touch them.
    de: Haben Sie Kot gefunden, der so aussieht? Bitte nicht anfassen.
  answer_rate: 0.7
  none_strength: 0.5
  size_subject: dropping
  requires_traits: [droppings, noise, scratching, thumping, gnawing, insulation]
  options:
    small:
      text: { en: "Like dark rice grains, scattered", de: "Wie dunkle Reiskörner, verstreut" }
      traits: [small-droppings]
      plate: sign-mouse-droppings
    glittering:
      text:
        en: Like rice grains, glittering, in one heap
        de: Wie Reiskörner, glitzernd, auf einem Haufen
      traits: [glittering-droppings]
      plate: sign-bat-droppings
    large:
      text: { en: "1–2 cm long, in groups", de: "1–2 cm lang, in Gruppen" }
      traits: [large-droppings]
      plate: sign-rat-droppings
    twisted:
      text: { en: As long as a finger, de: Fingerlang }
      traits: [twisted-droppings]
      plate: sign-marten-droppings
noise:
  text: { en: "What do you hear?", de: "Was hören Sie?" }
  answer_rate: 0.95
  is_finding: false
  requires_traits: [attic, wall-cavity, noise]
  known_traits: [chirping, nest, wasp, hornet, bee]
  options:
    thumping:
      text: { en: Loud thumping and running, de: Lautes Poltern und Rennen }
      traits: [thumping]
    scratching:
      text: { en: Light scratching or pattering, de: Leises Kratzen oder Trippeln }
      traits: [scratching]
    wood-noise:
      text: { en: Rasping or ticking in the wood, de: Raspeln oder Ticken im Holz }
      traits: [wood-noise]
    buzzing:
      text: { en: Buzzing, de: Summen }
      traits: [buzzing]
fabric-traces:
  text: { en: "What do you find near the holes?", de: "Was finden Sie in der Nähe der Löcher?" }
  answer_rate: 0.85
  requires_traits: [fabric-damage, wool, carpet, wardrobe]
  options:
    silk:
      text: { en: Silk threads or tubes, de: Seidige Fäden oder Röhren }
      traits: [silk]
      plate: sign-fabric-holes
    cases:
      text: { en: Small cases like rice grains, de: Kleine Köcher wie Reiskörner }
      traits: [larval-cases]
      plate: sign-larval-cases
    skins:
      text: { en: "Empty, bristly skins", de: "Leere, borstige Häute" }
      traits: [shed-skins]
      plate: sign-shed-skins
wood-traces:
  text:
    en: What does the damage to the wood look like?
    de: Wie sieht der Schaden am Holz aus?
  answer_rate: 0.9
  size_subject: hole
  requires_traits: [timber, furniture, hardwood, softwood, wood-dust, hollow-wood]
  options:
    round:
      text: { en: Round holes of 1–4 mm, de: Runde Löcher von 1–4 mm }
      traits: [pinholes]
      plate: sign-round-wood-holes
    oval:
      text: { en: Oval holes of 5–10 mm, de: Ovale Löcher von 5–10 mm }
      traits: [oval-holes]
      plate: sign-oval-wood-holes
    shavings:
      text: { en: "Coarse shavings, with ants nearby", de: "Grobe Späne, Ameisen in der Nähe" }
      traits: [shavings]
      plate: carpenter-ant
    mud-tubes:
      text: { en: Tubes of mud, de: Röhren aus Lehm }
      traits: [mud-tubes]
      plate: sign-mud-tubes
    pellets:
      text: { en: Heaps of hard pellets, de: Häufchen harter Kügelchen }
      traits: [hard-pellets]
      plate: drywood-termite
nest:
  text:
    en: What does the nest look like? Only look from a safe distance.
    de: Wie sieht das Nest aus? Bitte nur aus sicherem Abstand schauen.
  answer_rate: 0.9
  requires_traits: [nest]
  options:
    hidden:
      text:
        en: Hidden in a wall, box or the ground
        de: Versteckt in Wand, Kasten oder Boden
      traits: [wall-cavity, ground]
      plate: common-wasp
    closed:
      text: { en: A closed ball of paper, de: Eine geschlossene Papierkugel }
      traits: [paper-nest]
      plate: sign-paper-nest
    open:
      text: { en: A small open comb, de: Eine kleine offene Wabe }
      traits: [open-comb]
      plate: sign-open-comb
    mud:
      text: { en: "Made of mud, or plugged with it", de: Aus Lehm oder damit verschlossen }
      traits: [mud-plugs, mud-nest]
      plate: mason-bee
heaps:
  text: { en: "What do the heaps look like?", de: "Wie sehen die Haufen aus?" }
  answer_rate: 0.9
  requires_traits: [soil-heaps, tunnels, lawn, ground]
  options:
    tall:
      text: { en: "Tall and round, plants unharmed", de: "Hoch und rund, Pflanzen unversehrt" }
      traits: [tall-heaps]
      plate: sign-molehill
    flat:
      text: { en: "Flat, with roots eaten", de: "Flach, Wurzeln angefressen" }
      traits: [flat-heaps]
      plate: sign-vole-heap
    cones:
      text: { en: Many tiny cones of sand, de: Viele winzige Sandhäufchen }
      traits: [sand-cones]
      plate: mining-bee
plant-damage:
  text: { en: "What do you see on the plant?", de: "Was sehen Sie an der Pflanze?" }
  answer_rate: 0.85
  requires_traits: [houseplant, leaves, vegetables, flowers, shrub]
  options:
    sticky:
      text: { en: Sticky or curled shoots, de: Klebrige oder gekräuselte Triebe }
      traits: [curled-leaves]
    fluff:
      text: { en: White fluff or brown bumps, de: Weiße Watte oder braune Höcker }
      traits: [white-fluff]
    stippled:
      text: { en: Fine webs and pale speckles, de: Feine Gespinste und helle Sprenkel }
      traits: [stippled-leaves]
    silvered:
      text: { en: Silvery patches, de: Silbrige Flecken }
      traits: [silvered-leaves]
    slime:
      text: { en: Holes and slime trails, de: Löcher und Schleimspuren }
      traits: [slime]
    notched:
      text: { en: Notches in the leaf edges, de: Buchten in den Blatträndern }
      traits: [notched-leaves]
