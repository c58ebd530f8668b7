# What the photo head can tell apart. Model-labelled. Retrain the head after adding, removing or
# renaming a group or a class. Changing a list of pest ids or a weight needs no retraining.
#
# classes:         class name to the pests that look like it. A pest may be in several classes.
# unlisted_weight: the group's relative share among animals that are not in the catalogue.
# shows_animal:    false for the groups of photos in which no animal is visible.

ant:
  classes:
    ant: [black-garden-ant, flying-ant, pharaoh-ant, brown-tree-ant, wood-ant, carpenter-ant, pavement-ant, tapinoma-ant]
aphid:
  classes:
    aphid: [aphid]
bat:
  classes:
    bat: [bat]
bed_bug:
  classes:
    bed_bug: [bed-bug, bat-bug]
bee:
  classes:
    small_bee: [honey-bee, mason-bee, mining-bee]
    large_dark_bee: [bumblebee, violet-carpenter-bee]
booklouse:
  classes:
    booklouse: [booklouse]
carpet_beetle:
  classes:
    carpet_beetle_adult: [varied-carpet-beetle, fur-beetle, berlin-beetle]
    carpet_beetle_larva: [carpet-beetle-larva, fur-beetle-larva, larder-beetle-larva]
centipede:
  classes:
    centipede: [house-centipede]
cockroach:
  classes:
    small_cockroach: [german-cockroach, amber-wood-cockroach, dusky-cockroach, brown-banded-cockroach]
    large_cockroach: [oriental-cockroach, american-cockroach]
drain_fly:
  classes:
    drain_fly: [drain-fly]
earwig:
  classes:
    earwig: [earwig]
flea:
  classes:
    flea: [cat-flea]
fruit_fly:
  classes:
    fruit_fly: [fruit-fly, scuttle-fly]
fungus_gnat:
  classes:
    fungus_gnat: [fungus-gnat]
hedgehog:
  classes:
    hedgehog: [hedgehog]
house_fly:
  classes:
    house_fly: [house-fly, cluster-fly, blow-fly]
ladybird:
  classes:
    ladybird: [harlequin-ladybird]
louse:
  classes:
    louse: [head-louse]
marten:
  classes:
    marten: [stone-marten]
millipede:
  classes:
    millipede: [millipede]
mole:
  classes:
    mole: [mole]
mosquito:
  classes:
    striped_mosquito: [tiger-mosquito]
    brown_mosquito: [house-mosquito, banded-mosquito]
moth:
  unlisted_weight: 1
  classes:
    clothes_moth: [webbing-clothes-moth, case-bearing-clothes-moth]
    food_moth: [indian-meal-moth, mediterranean-flour-moth, brown-house-moth]
pantry_beetle:
  classes:
    spider_beetle: [spider-beetle]
    pantry_beetle: [biscuit-beetle, cigarette-beetle, flour-beetle, saw-toothed-grain-beetle, larder-beetle, bean-weevil, mealworm-beetle, common-furniture-beetle, powderpost-beetle]
pigeon:
  classes:
    pigeon: [feral-pigeon]
rodent:
  classes:
    mouse: [house-mouse, wood-mouse]
    rat: [brown-rat, black-rat]
    vole: [water-vole, bank-vole]
    dormouse: [edible-dormouse, garden-dormouse]
    shrew: [shrew]
silverfish:
  classes:
    silverfish: [silverfish, long-tailed-silverfish, ghost-silverfish, firebrat]
slug:
  classes:
    slug: [spanish-slug, leopard-slug]
spider:
  unlisted_weight: 2
  classes:
    cellar_spider: [cellar-spider]
    round_spider: [false-widow, black-widow]
    running_spider: [giant-house-spider, nosferatu-spider, brown-recluse]
    unlisted_spider: []
stink_bug:
  classes:
    brown_stink_bug: [brown-marmorated-stink-bug, mottled-shieldbug]
    green_stink_bug: [green-shieldbug]
termite:
  classes:
    termite: [subterranean-termite, drywood-termite]
tick:
  classes:
    tick: [castor-bean-tick, meadow-tick, brown-dog-tick, pigeon-tick]
wasp:
  classes:
    wasp: [common-wasp, paper-wasp, saxon-wasp, median-wasp, hoverfly]
    hornet: [european-hornet, asian-hornet]
weevil:
  classes:
    weevil: [grain-weevil, vine-weevil]
woodlouse:
  classes:
    woodlouse: [woodlouse]
woodworm:
  classes:
    woodworm: [common-furniture-beetle, powderpost-beetle, deathwatch-beetle]

bird:
  unlisted_weight: 1
  classes:
    bird: [house-martin]
caterpillar:
  unlisted_weight: 1
  classes:
    caterpillar: [oak-processionary, box-tree-moth, ermine-moth-caterpillar, mealworm, rose-chafer-grub, cockchafer-grub, food-moth-larva, fly-maggot]
cricket:
  unlisted_weight: 1
  classes:
    cricket: [house-cricket]
mite:
  classes:
    mite: [house-dust-mite, spider-mite, clover-mite, red-poultry-mite, flour-mite, scabies-mite]
other_arachnid:
  unlisted_weight: 1
  classes:
    other_arachnid: []
other_beetle:
  unlisted_weight: 3
  classes:
    other_beetle: [ground-beetle, house-longhorn, firewood-longhorn, mealworm-beetle, vine-weevil]
other_bug:
  unlisted_weight: 2
  classes:
    other_bug: [western-conifer-seed-bug, masked-hunter]
    red_bug: [firebug, boxelder-bug]
other_fly:
  unlisted_weight: 2
  classes:
    other_fly: [crane-fly, hoverfly]
other_insect:
  unlisted_weight: 3
  classes:
    other_insect: []
other_mammal:
  unlisted_weight: 3
  classes:
    other_mammal: []
other_wasp:
  unlisted_weight: 1
  classes:
    other_wasp: []
raccoon:
  classes:
    raccoon: [raccoon]
scale_insect:
  classes:
    scale_insect: [mealybug]
small_larva:
  classes:
    small_larva: [food-moth-larva, clothes-moth-larva, fly-maggot, flea-larva, mealworm]
snail:
  unlisted_weight: 1
  classes:
    snail: [roman-snail]
snake:
  unlisted_weight: 2
  classes:
    snake: []
springtail:
  classes:
    springtail: [springtail]
thrips:
  classes:
    thrips: [thrips]

no_animal:
  shows_animal: false
  classes:
    no_animal: []
empty_surface:
  shows_animal: false
  classes:
    empty_surface: []
trace:
  shows_animal: false
  classes:
    trace: []
