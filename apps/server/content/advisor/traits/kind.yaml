beetle:
  label: { en: Beetle, de: Käfer }
  en: beetle, beetles, beetle like, weevil, weevils
  de: Käfer, Rüsselkäfer, Käferchen, Käferlein, käferartig
moth:
  label: { en: Moth, de: Motte }
  en: >-
    moth, moths, little butterfly, tiny butterfly, miller moth, miller, millers, moths fly, moths
    flying, moth flying, moths flew, moth flew
  de: Motte, Motten, Falter, Nachtfalter, kleine Schmetterlinge, Zünsler
fly:
  label: { en: Fly, de: Fliege }
  en: fly, flies, a fly, flys, fly like
  de: Fliege, Fliegen, Brummer
gnat:
  label: { en: Tiny fly or gnat, de: Kleine Fliege oder Mücke }
  en: >-
    gnat, gnats, midge, midges, midgies, tiny flies, little flies, small flies, tiny fly, tiny black
    flies, little black flies, small black flies, no see ums, noseeums, mini flies, baby flies, baby
    mosquitoes, tiny mosquitoes, mini mosquitoes, little mosquitoes, small fly, little fly
  de: >-
    Mücke, Mücken, Mückchen, Minifliegen, kleine Fliegen, winzige Fliegen, kleine schwarze Fliegen,
    Fliegchen
mosquito:
  label: { en: Mosquito, de: Stechmücke }
  en: mosquito, mosquitoes, mozzie, mossie, skeeter
  de: Mücke, Mücken, Stechmücke, Moskito, Gelse, Schnake
wasp:
  label: { en: Wasp, de: Wespe }
  en: wasp, wasps, wasp nest, wasps nest, yellowjacket, yellow jacket
  de: Wespe, Wespen, Wespennest, Wespenstich
hornet:
  label: { en: Hornet, de: Hornisse }
  en: hornet, hornets, giant wasp, huge wasp, massive wasp, enormous wasp
  de: Hornisse, Hornissen, Hornissennest, Hornissenstich, Riesenwespe, riesige Wespe
bee:
  label: { en: Bee, de: Biene }
  en: bee, bees, wild bee, solitary bee, clump of bees, swarm of bees, bee swarm
  de: Biene, Bienen, Bienenstich, Wildbiene, Bienchen, Bienenschwarm
ant:
  label: { en: Ant, de: Ameise }
  en: >-
    ant, ants, ant trail, ant hills, anthills, big black ant, large black ant, huge black ant,
    winged ant, ants with wings, flying ant, little black ant, brown ant, red ant, sugar ant
  de: >-
    Ameise, Ameisen, Ameisenstraße, Ameisenhaufen, Ameisenhügel, geflügelte Ameise, Ameisen mit
    Flügeln
termite:
  label: { en: Termite, de: Termite }
  en: termite, termites, white ants, swarmers
  de: Termite, Termiten
cockroach:
  label: { en: Cockroach, de: Schabe }
  en: >-
    cockroach, cockroaches, roach, roaches, water bug, waterbug, palmetto bug, cockroach like, roach
    like, roach type
  de: Schabe, Schaben, Kakerlake, Kakerlaken, Küchenschabe
true-bug:
  label: { en: True bug, de: Wanze }
  en: stink bug, stinkbug, shield bug, shieldbug
  de: Wanze, Wanzen, Stinkwanze, Stinkkäfer, Baumwanze
bristletail:
  label: { en: Silverfish type, de: Fischchen }
  en: silverfish, bristletail
  de: Fischchen, Silberfisch, Silberfischchen
larva:
  label: { en: Larva, de: Larve }
  en: >-
    larva, larvae, wigglers, wrigglers, larvas, worm, worms, wormy, wormlike, maggot, maggots, grub,
    grubs, caterpillar, caterpillars, inchworm, worms with legs, legged worms, worm with legs,
    wireworm, wire worm, inch worm, larvae like, worm like
  de: >-
    Larve, Larven, Wurm, Würmer, Würmchen, Made, Maden, Raupe, Raupen, Räupchen, Engerling,
    wurmartig, Wurm mit Beinen, Würmer mit Beinen
spider:
  label: { en: Spider, de: Spinne }
  en: spider, spiders, spidery, tarantula
  de: Spinne, Spinnen, spinnenartig, Vogelspinne
mite:
  label: { en: Mite, de: Milbe }
  en: >-
    mite, mites, moving dots, moving specks, dots that move, crawling dots, chigger, chiggers, red
    spiders, tiny red spiders
  de: Milbe, Milben, Spinnchen
tick:
  label: { en: Tick, de: Zecke }
  en: tick, ticks
  de: Zecke, Zecken, Zeckenbiss, Zeckenstich, Zeck
flea:
  label: { en: Flea, de: Floh }
  en: flea, fleas
  de: Floh, Flöhe
louse:
  label: { en: Louse, de: Laus }
  en: louse, lice
  de: Laus, Läuse
centipede:
  label: { en: Centipede or millipede, de: Hundert- oder Tausendfüßer }
  en: centipede, millipede, thousand legger, hundred legger, centipedes, millipedes, millepede
  de: Hundertfüßer, Hundertfüßler, Tausendfüßer, Tausendfüßler
slug:
  label: { en: Slug or snail, de: Schnecke }
  en: slug, slugs, snail, snails
  de: Schnecke, Schnecken, Nacktschnecke
mouse:
  label: { en: Mouse, de: Maus }
  en: mouse, mice, mousey, rodent
  de: Maus, Mäuse, Mäuschen, Nager, Nagetier, Mäusekot, Mäuseköttel
rat:
  label: { en: Rat, de: Ratte }
  en: rat, rats, rodent
  de: Ratte, Ratten, Nager, Nagetier, Ratz
mammal:
  label: { en: Larger animal, de: Größeres Tier }
  en: >-
    mammal, weasel, ferret, stoat, furry animal, some animal, an animal, cat sized, size of a cat,
    paws
  de: Säugetier, Wiesel, Frettchen, katzengroß, Pfoten, Pelztier
bird:
  label: { en: Bird, de: Vogel }
  en: bird, birds, chicks, cooing, pigeon
  de: Taube, Vogel, Vögel, Küken, gurren
cricket:
  label: { en: Cricket, de: Grille }
  en: cricket, grasshopper, locust
  de: Grille, Heuschrecke, Grashüpfer
eight-legs:
  label: { en: Eight legs, de: Acht Beine }
  en: >-
    eight legs, 8 legs, eight legged, 8 legged, eight long legs, eight hairy legs, eight short legs,
    four pairs of legs, 4 pairs of legs
  de: acht Beine, 8 Beine, achtbeinig, acht Beinchen, vier Beinpaare, acht lange Beine
  error_rate: 0.05
