# Assigns each training photo to a class of content/vision/groups.yaml. Model-labelled.

# The display photos that are not also in training/, and their classes.
display_photos:
  tinea_pellionella_larva.jpg: small_larva
  plodia_interpunctella_larva.jpg: small_larva

# Directory, then class, then a case-insensitive regular expression for the `subject` column.
# The first match wins. A directory that is absent here is itself the class. Photos of the class
# `excluded` are not used.
subject_patterns:
  bee:
    large_dark_bee: xylocopa|bombus
    small_bee: .
  carpet_beetle:
    carpet_beetle_larva: ^larve|(?<!shed )larva\b
    carpet_beetle_adult: .
  cockroach:
    small_cockroach: blattella|supella|parcoblatta
    large_cockroach: .
  mosquito:
    striped_mosquito: ^aedes|albopictus|aegypti
    brown_mosquito: .
  moth:
    clothes_moth: tineola|tinea
    food_moth: .
  pantry_beetle:
    spider_beetle: gibbium|ptinus
    pantry_beetle: .
  rodent:
    shrew: shrew
    dormouse: lerot|loir|glis
    vole: campagnol|vole|arvicola|microtus|myodes
    mouse: mouse|mice|^mus|mulot|apodemus
    rat: .
  spider:
    cellar_spider: pholcus
    round_spider: latrodectus|steatoda|parasteatoda
    unlisted_spider: jumping|salticus|orb|araneus|argiope|joro|lynx|tarantula
    running_spider: .
  stink_bug:
    green_stink_bug: palomena|green stink
    brown_stink_bug: .
  wasp:
    hornet: vespa[ _-]
    wasp: .
  woodworm:
    other_beetle: hylotrupes
    woodworm: .
  other_animal:
    excluded: chigger larva and|dragonfly nymph|mole crab|beach hopper|bristletail
    shrew: shrew|musaraigne|crocidura
    raccoon: raccoon|procyon
    snail: snail
    snake: snake|copperhead|cottonmouth|racer|vipera|frog
    bird: chicken walking|guineafowl|turkey
    other_mammal: ecureuil|ragondin|rat-musque|blaireau|chien|^chat|squirrel|opossum|skunk|tailed deer|^fox|rabbit
    mite: mites?\b|ragnetto|chigger|dermanyssus|dermatophagoides|tetranychus
    scale_insect: cocciniglie|mealybug|whitefly|mosca-bianca|pseudococcus|trialeurodes
    springtail: springtail|collembola
    thrips: thrips|thysanoptera|frankliniella
    caterpillar: caterpillar|worm|larva|looper|piralide|thaumetopoea
    cricket: cricket|gryllidae|acheta|grasshopper|acrididae|tettigoniidae
    other_arachnid: scorpion|solifug|harvestman|chelifer
    other_wasp: dauber|cicada killer|velvet ant|tarantula hawk|urocerus|neivamyrmex
    other_fly: midge|black fly|crane fly|deer fly|deer ked|drone fly|hornet fly|horse fly|bot fly|lovebug
    red_bug: pyrrhocoris|boxelder|milkweed bug|red-shouldered
    other_bug: bug|masked hunter|toe-biter|conenose|coreidae|reduviidae|leptoglossus
    other_beetle: beetle|popillia|chafer|weevil|borer|scarabaeidae|chrysomelidae|carabidae
    other_insect: .
  trace:
    bed_bug: bed bugs?(,| and| coated| mating)|adult bed bugs
    wasp: (hornets?|wasps|yellowjackets),
    excluded: american crows|^(eastern )?gray squirrel|hornworm, |caterpillars|cottontail, |cockroach|ants?, |spider|beetle, |moth, |dauber|a mouse in|vole, |lizard
    trace: .
