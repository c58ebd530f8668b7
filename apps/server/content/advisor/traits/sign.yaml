droppings:
  label: { en: Droppings, de: Kot }
  en: >-
    droppings, poop, poo, poos, poops, feces, faeces, scat, turds, excrement, dung, guano, crap,
    small droppings, tiny droppings, little droppings, small black droppings, little black
    droppings, large droppings, big droppings, like dog poop, like cat poop, a dropping, one
    dropping, fecal, fecal matter
  de: >-
    Kot, Köttel, Kötel, Kacke, Losung, Kotspuren, Hinterlassenschaften, Würste, Würstchen, Häufchen,
    Mäusekot, Exkremente, kleine Köttel, Mäuseköttel, kleine schwarze Köttel, große Köttel
small-droppings:
  label: { en: Small pointed droppings, de: Kleiner spitzer Kot }
  en: >-
    black rice, small droppings, tiny droppings, little droppings, black pellets, dark pellets,
    little black pellets, sprinkles, small black droppings, little black droppings, pointed ends
  de: >-
    kleine Köttel, schwarze Krümel, schwarze Körnchen, Mäuseköttel, Streusel, kleine schwarze Köttel
large-droppings:
  label: { en: Droppings of 1–2 cm, de: Kot von 1–2 cm }
  en: >-
    large droppings, big droppings, olive pit, olive stone, capsule shaped, spindle shaped, jelly
    bean, bigger than mouse
  de: große Köttel, Olivenkern, spindelförmig, bohnengroß
twisted-droppings:
  label: { en: Finger-long droppings, de: Fingerlanger Kot }
  en: >-
    finger long, cherry stones, cherry pits, with fur in, pips, latrine, like dog poop, like cat
    poop, twisted ends, twisted droppings, twisted end, full of seeds, as long as a finger, finger
    length, finger sized droppings
  de: gedreht, gedrehte, fingerlang, Kirschkerne, Obstkerne, Latrine, wie Katzenkot
glittering-droppings:
  label: { en: "Crumbly, glittering droppings", de: "Bröseliger, glitzernder Kot" }
  en: glittery, glitter, sparkly, sparkle, crumble, guano, crumbly droppings, crumbles to
  de: glitzern, glitzert, glitzernd, zerbröselt, bröselig, zerfällt
black-spots:
  label: { en: Black spots in seams, de: Schwarze Punkte in Nähten }
  en: >-
    black spots, black dots, dark spots, ink, ink spots, black stains, dark stains, black marks,
    seams, seam, felt tip, marker, dark specks, black specks on the mattress, piping, little black
    dots, tiny black dots
  de: >-
    schwarze Punkte, schwarze Flecken, schwarze Pünktchen, Kotpunkte, Kotflecken, Tinte, Naht, Nähte
blood:
  label: { en: Blood spots, de: Blutflecken }
  en: >-
    blood, blood spots, blood stains, bloodstains, bloody, full of blood, blood came out, smear of
    blood
  de: Blut, Blutflecken, Blutspuren, blutig
pepper-specks:
  label: { en: Specks like pepper, de: Krümel wie Pfeffer }
  en: like pepper, black pepper, ground pepper, coffee grounds, black specks, flea dirt, black grit
  de: wie Pfeffer, Kaffeepulver, Kaffeesatz, Flohkot, schwarze Krümel
red-smear:
  label: { en: Red smear, de: Roter Fleck }
  en: >-
    red smear, red stain, red streak, smear red, stain red, red mark when, orange smear, leave red,
    rusty streaks, red streaks, red smudge, red marks when, smear orange, red when squished, red
    when crushed, red when smashed, stain when
  de: roter Fleck, rote Flecken, roter Strich, rote Spur
egg-case:
  label: { en: Egg cases, de: Eikapseln }
  en: egg case, egg cases, egg capsule, ootheca, egg sac
  de: Eikapsel, Eipaket, Oothek, Kokon
eggs:
  label: { en: Eggs, de: Eier }
  en: eggs
  de: Eier, Gelege
nits:
  label: { en: Eggs glued to hair, de: Eier am Haar }
  en: nit, nits, eggs stuck to, eggs glued, stuck to the hair
  de: Nissen, Nisse, Eier am Haar, kleben am Haar
shed-skins:
  label: { en: Shed skins, de: Leere Häute }
  en: >-
    shed skins, skins, cast skins, casings, husks, shells, empty shells, exoskeleton, molted,
    moulted, molts, shed casings, shed skin, molted skins, moulted skins, exoskeletons, empty skins,
    shedded, sheddings, just the skin
  de: Häute, Hüllen, Larvenhäute, Häutungsreste, leere Hüllen, Hülsen, Häutchen
larval-cases:
  label: { en: Small cases, de: Kleine Köcher }
  en: >-
    cases, little case, small case, cocoon, cocoons, drags, dragging, carries a case, little tubes,
    sleeping bag, pouch, pokes out, pokes its head, sticks its head out, pulls it along, little
    bags, casing with
  de: Köcher, Röhrchen, Kokons, Kokon, Säckchen, Röhre, schleppt, guckt raus, Häuschen aus
silk:
  label: { en: Silk or webbing, de: Gespinst }
  en: >-
    webbing, webbed, silk, silky, silken, threads, stringy, strands, webby, cobwebby, web, webs,
    cobweb, cobwebs, fine webs, fine webbing, tiny webs
  de: Gespinst, Gespinste, Fäden, Spinnweben, versponnen, eingesponnen, Spinnfäden, Weben
clumps:
  label: { en: Clumped food, de: Verklumpte Lebensmittel }
  en: clumps, clumped, clumping, clumpy, stuck together, sticking together, lumpy
  de: klumpt, verklumpt, Klümpchen, klumpig, kleben zusammen, verklebt
spider-web:
  label: { en: Web, de: Netz }
  en: web, webs, cobweb, cobwebs, spider web, funnel, funnel web, messy web, tangled web
  de: Netz, Spinnennetz, Spinnweben, Trichternetz, Trichter
orb-web:
  label: { en: Wheel-shaped web, de: Radnetz }
  en: orb, round web, circular web, wheel shaped, big web
  de: Radnetz, rundes Netz
holes:
  label: { en: Holes, de: Löcher }
  en: >-
    hole, holes, holey, riddled, hole in the ground, tiny holes, small holes, little holes, round
    holes, tiny round holes, small round holes, hole in the lawn, hole in the yard, hole in the
    wall, open holes
  de: >-
    Loch, Löcher, durchlöchert, löchrig, kleine Löcher, winzige Löcher, runde Löcher, kleine runde
    Löcher, Loch im Rasen
fabric-damage:
  label: { en: Damaged fabric, de: Fraß an Textilien }
  en: >-
    moth eaten, moth holes, bald patches, bare patches, threadbare, bald spots, holes in my clothes,
    holes in clothes, holes in my sweater, holes in my jumper, holes in wool
  de: >-
    Mottenlöcher, kahle Stellen, Löcher im Pullover, Löcher in der Kleidung, Löcher im Pulli,
    Mottenfraß
  implied_by: [[holes, wool], [holes, carpet]]
pinholes:
  label: { en: Tiny round holes, de: Winzige runde Löcher }
  en: >-
    pinhole, pinholes, pin holes, tiny holes, small holes, little holes, round holes, tiny round
    holes, small round holes, exit holes, shot holes, dart holes, bore holes, dartboard, needle
    holes, pinprick holes, pin sized holes, neat holes, peppered with holes, punctures, pin size
    holes, tiny punctures
  de: >-
    kleine Löcher, winzige Löcher, runde Löcher, Löchlein, Bohrlöcher, Ausfluglöcher, Wurmlöcher,
    Nadelstiche, kleine runde Löcher, Stecknadellöcher, wurmstichig, Fluglöcher
oval-holes:
  label: { en: Oval holes, de: Ovale Löcher }
  en: oval holes, oval hole, oval exit holes, oblong holes
  de: ovale Löcher, ovale Ausfluglöcher, längliche Löcher
wood-dust:
  label: { en: Wood dust, de: Bohrmehl }
  en: >-
    sawdust, saw dust, wood dust, frass, bore dust, piles of dust, fine dust, wood powder, dust
    underneath, fresh dust, powder, light dust, dust streaking, dust coming out, dust below, little
    piles of dust
  de: Bohrmehl, Holzmehl, Sägemehl, Holzstaub, Mehlhäufchen, rieselt, Pulver
talc-dust:
  label: { en: Dust as fine as talc, de: Puderfeines Mehl }
  en: talc, talcum, fine powder, flour like, like flour, baby powder
  de: puderfein, Puder, Talkum, staubfein
shavings:
  label: { en: Coarse shavings, de: Grobe Späne }
  en: shavings, wood shavings, pencil shavings, coarse sawdust, wood chips, galleries, insect parts
  de: Späne, Holzspäne, Sägespäne, Nagespäne, Styroporkrümel
hard-pellets:
  label: { en: Heaps of hard pellets, de: Häufchen harter Kügelchen }
  en: >-
    pellets, tiny pellets, like sand, granules, six sided, ridged pellets, coffee grounds, little
    piles, coarse sand, like poppy seeds, like salt and pepper, gritty pellets, sand like, grains of
    sand, cone of, kick out holes
  de: Kügelchen, wie Sand, sandartig, Pellets, Körnchen
mud-tubes:
  label: { en: Mud tubes, de: Lehmröhren }
  en: >-
    mud tubes, mud tube, mud tunnels, dirt tubes, dirt tunnels, shelter tubes, tubes of dirt, tubes
    of mud, mud trails, mud lines, dirt trails, veins of dirt, dirt lines, lines of dirt, lines of
    mud, dried dirt, dried mud, mud streaks, dirt straw, tunnels of dirt, tunnels of mud, dirt
    inside, mud inside, packed with dirt, caked with soil, dirt tube, sand tubes
  de: Lehmröhren, Erdröhren, Lehmgänge, Schlammröhren
hollow-wood:
  label: { en: Hollowed wood, de: Ausgehöhltes Holz }
  en: >-
    hollow, hollowed, papery wood, sounds hollow, blistered, bubbling paint, honeycombed, galleries,
    eaten away, soft wood, crumbling wood
  de: hohl, ausgehöhlt, morsch, Fraßgänge
shed-wings:
  label: { en: Shed wings, de: Abgeworfene Flügel }
  en: >-
    shed wings, wings on the floor, wings on the sill, wings on the windowsill, hundreds of wings,
    left wings, drop their wings, discarded wings, piles of wings, pile of wings, wings fall off,
    wings fell off, lose their wings, losing their wings, dropped wings, loose wings, wings
    everywhere, equal wings, wings the same length, dropping their wings, wings all over, shedding
    wings, just wings, only wings, littered with wings, heap of wings, little wings, lost their
    wings, shed their wings, drop the wings, wings came off, wings break off, wings all the same
    size
  de: abgeworfene Flügel, lose Flügel, Flügel abgeworfen, gleich lange Flügel
nest:
  label: { en: Nest, de: Nest }
  en: >-
    nest, wasp nest, wasps nest, nests, nesting, hive, in and out, coming and going, entrance, going
    in and out, going into, flying in and out, fly in and out, paper nest, round nest, hanging nest,
    gray nest, grey nest, big nest, open nest, flat nest, ground nest, mud nest
  de: >-
    Nest, Wespennest, Hornissennest, Hummelnest, Nester, nisten, Einflugloch, ein und aus, rein und
    raus, Stock, Volk, Nestern, eingenistet, fliegen ein und aus, Papiernest, Erdnest, Kugelnest
paper-nest:
  label: { en: Closed paper nest, de: Geschlossenes Papiernest }
  en: >-
    paper nest, papery, paper ball, grey ball, gray ball, football, basketball, paper mache, papier
    mache, lantern, round nest, hanging nest, size of a football, melon, beach ball, soccer ball,
    cantaloupe, gray nest, grey nest, big nest, cone shaped nest
  de: >-
    Papiernest, Papierkugel, graue Kugel, Fußball, Lampion, Pappmaché, Kugelnest, Medizinball,
    graues Nest, Ballon
open-comb:
  label: { en: Open comb, de: Offene Wabe }
  en: >-
    honeycomb, open comb, open cells, umbrella, hexagonal, hexagons, cells, exposed comb, open
    holes, open nest, flat nest, upside down umbrella, wax combs
  de: Wabe, Waben, offene Wabe, Zellen, sechseckig
mud-plugs:
  label: { en: Holes plugged with mud, de: Mit Lehm verschlossene Löcher }
  en: >-
    plugged, plugs, sealed with mud, filled with mud, mud, clay, bee hotel, insect hotel, weep
    holes, drill holes, screw holes
  de: >-
    zugemauert, Lehm, verschlossen, Insektenhotel, zugeklebt, Dübellöcher, Ablauflöcher, verstopfen
mud-nest:
  label: { en: Mud nest, de: Lehmnest }
  en: mud nest, mud nests, mud cup, nest of mud, made of mud
  de: Lehmnest, Nest aus Lehm, Schlammnest
soil-heaps:
  label: { en: Heaps of soil, de: Erdhaufen }
  en: >-
    mound, mounds, heaps of soil, piles of dirt, dirt piles, piles of soil, heaps of earth, piles of
    earth, hills, molehill, molehills, mole hills, volcano, volcanoes, piles of loose, mounds of
    dirt, dirt mounds, mounds of soil
  de: Erdhaufen, Erdhügel, Hügel, Maulwurfshügel, Haufen, Erdhügeln
tall-heaps:
  label: { en: Tall round heaps, de: Hohe runde Haufen }
  en: molehill, molehills, mole hills, volcano, volcanoes, round mounds, conical, round heaps
  de: Maulwurfshügel, runde Erdhaufen, runde Hügel, hohe Haufen, kegelförmig
flat-heaps:
  label: { en: Flat heaps, de: Flache Haufen }
  en: flat heaps, flat mounds, low mounds, hole to the side, hole at the side, runways, open holes
  de: flache Haufen, flache Hügel, flache Erdhaufen, seitliches Loch, Loch seitlich
tunnels:
  label: { en: Tunnels, de: Gänge }
  en: >-
    soft underfoot, squishy, humps, pushed up, heaving, tunnel, tunnels, tunneling, tunnelling,
    burrow, burrows, burrowing, raised ridges, raised trails, spongy
  de: Gänge, Tunnel, Gangsystem, unterhöhlt, untergraben, wühlt, Bau
sand-cones:
  label: { en: Small heaps of sand, de: Kleine Sandhäufchen }
  en: >-
    little mounds, small mounds, tiny mounds, sand piles, piles of sand, little piles of sand, small
    piles of sand, sand between, ant hills, anthills, tiny volcanoes, little volcanoes, pushing
    sand, push sand, pushing up sand, sand out of, like anthills, dig out the sand, little dirt
    piles, small dirt piles
  de: >-
    Sandhäufchen, Sandhaufen, Erdhäufchen, Sand aus den Fugen, kleine Hügel, Krater, Sand
    herausgetragen, Sandkegel
needle-mound:
  label: { en: Mound of needles, de: Nadelhügel }
  en: >-
    mound of needles, mound of pine needles, heap of needles, mound of twigs, big mound, huge mound
  de: Ameisenhaufen, Ameisenhügel, Nadelhaufen
gnawing:
  label: { en: Gnaw marks, de: Nagespuren }
  en: >-
    gnaw, gnawed, gnawing, chewed, chew, nibbled, teeth marks, tooth marks, bitten through,
    shredded, torn up, cables, wiring, chewed through, chewed off, chewed open, chewed wires,
    chewing through, chewing on, chewing noise, chewing sound
  de: >-
    angenagt, angeknabbert, Nagespuren, zernagt, durchgebissen, zerbissen, zerfetzt, aufgenagt,
    angebissen, Kabel, nagt, Zahnspuren, angefressene Kabel, durchgenagt, knabbert
insulation:
  label: { en: Disturbed insulation, de: Zerwühlte Dämmung }
  en: insulation, styrofoam, foam board
  de: Dämmung, Isolierung, Dämmwolle, Styropor, Glaswolle
noise:
  label: { en: Noises, de: Geräusche }
  en: noise, noises, sounds, hear it, hear something, hear them, i hear, we hear, hearing
  de: Geräusch, Geräusche, hören wir, hört man, höre ich, ich höre, wir hören
scratching:
  label: { en: Scratching noises, de: Kratzgeräusche }
  en: >-
    scratching noise, scratching sound, hear scratching, scrabbling, rustling, scurrying, pitter
    patter, pattering, scampering, squeaking, squeak, scratching, scrabble, skittering, scuffling
  de: >-
    Kratzgeräusche, Rascheln, raschelt, Trippeln, trippelt, Scharren, Fiepen, Piepsen, Getrappel,
    kratzt, kratzen, rascheln, Kratzen, Krabbelgeräusche, Tippeln
thumping:
  label: { en: Loud thumping, de: Lautes Poltern }
  en: >-
    thumping, thump, thud, banging, stomping, heavy footsteps, footsteps, racket, loud noises,
    galloping, screeching, rumbling, screaming, growling, chattering, crashing, stomp, romping,
    something heavy, heavy animal, sounds heavy, heavy thuds, chittering
  de: >-
    poltern, poltert, Gepolter, rumpeln, rumpelt, Krach, Lärm, Getrampel, trampelt, Radau,
    Kreischen, rumoren, Gekreische, Gerumpel, toben, Getöse
wood-noise:
  label: { en: Sounds in the wood, de: Geräusche im Holz }
  en: rasping, ticking, crunching, clicking, munching, tapping sound, tapping noise
  de: Raspeln, Ticken, Klopfen, Knabbergeräusche, Fraßgeräusche, Knistern, Schabegeräusche
chirping:
  label: { en: Chirping, de: Zirpen }
  en: chirp, chirping, chirps
  de: zirpen, zirpt, Gezirpe
musty-smell:
  label: { en: Musty smell, de: Muffiger Geruch }
  en: musty, musky, ammonia, urine, pee, sweetish, sweet smell, oily smell, minty, odour, odor
  de: muffig, süßlich, Urin, Ammoniak, Geruch
grease-marks:
  label: { en: Greasy marks, de: Schmierspuren }
  en: grease marks, greasy marks, smudges, rub marks, greasy trail
  de: Schmierspuren, Fettspuren
raided:
  label: { en: Bins or lawn raided, de: Tonnen oder Rasen durchwühlt }
  en: >-
    knocked over, tipped over, raided, raiding, opens the bin, handprints, hand prints, little
    hands, paw prints, pried, ripped open
  de: umgeworfen, durchwühlt, geplündert, Handabdrücke, Pfotenabdrücke, ausgeräumt
slime:
  label: { en: Slime trails, de: Schleimspuren }
  en: >-
    slime, slimy, slime trail, silvery trail, silver trail, shiny trail, glistening trail, mucus,
    silvery lines, silvery tracks, silvery marks, shiny lines, shiny tracks, silver lines, shiny
    streaks, dried streaks, glittery trail, shimmering trail, snail trail, sparkly trail,
    glistening, silvery trails, silvery squiggles, shiny squiggles, silver squiggles, glittery
    lines, glittery trails, shiny film, dried film, sparkly lines, silvery film, shiny marks
  de: >-
    Schleim, Schleimspur, schleimig, silbrige Spuren, glänzende Spuren, Glitzerspur, Silberspur,
    Kriechspuren, silbrige Linien, glitzernde Spuren, glänzende Linien, silberne Spuren
eaten-plants:
  label: { en: Eaten plants, de: Abgefressene Pflanzen }
  en: >-
    holes in the leaves, holes in leaves, leaves eaten, eating my plants, eating the leaves,
    stripped, defoliated, skeletonized, ragged, devoured, munched, swiss cheese, chewed leaves,
    leaves chewed, eating my, eats my, eaten down, lace, bare stalks, shredded leaves, being eaten,
    half eaten, eaten overnight, plants eaten, get eaten, getting eaten, eaten to the
  de: >-
    abgefressen, frisst meinen, frisst meine, frisst den, frisst die, kahlgefressen, kahl, Fraß,
    angefressen, weggefressen, zerfressen, Kahlfraß, Blattgerippe, löchrige Blätter, über Nacht weg,
    abgefressene
  implied_by: [[holes, leaves], [holes, houseplant], [holes, vegetables], [gnawing, leaves],
    [gnawing, vegetables]]
notched-leaves:
  label: { en: Notched leaf edges, de: Buchtenfraß }
  en: >-
    notches, notched, scalloped, half moon, semicircular, bites out of the edges, ticket punch,
    bites around the edges, bites out of, bites from the edge, edges of the leaves, leaf edges, leaf
    margins, hole punch
  de: Buchtenfraß, Buchten, Kerben, halbrund, Blattränder, halbmondförmig, Blattrand, ausgestanzt
sticky-leaves:
  label: { en: Sticky leaves, de: Klebrige Blätter }
  en: sticky, honeydew, tacky, sooty, sap, syrupy
  de: klebrig, Honigtau, kleben, klebt, Rußtau
curled-leaves:
  label: { en: Curled leaves, de: Eingerollte Blätter }
  en: curled leaves, leaves curl, leaves curling, curling, distorted, puckered, crinkled, deformed
  de: eingerollte Blätter, Blätter rollen, gekräuselt, kräuseln, verkrüppelt
stippled-leaves:
  label: { en: Speckled leaves, de: Gesprenkelte Blätter }
  en: >-
    stippled, stippling, speckled leaves, yellow speckles, pale dots, yellow dots, yellowing, fine
    webs, fine webbing, tiny webs
  de: >-
    gesprenkelte Blätter, helle Sprenkel, Sprenkel, vergilben, feine Gespinste, feine Netze, feine
    Spinnweben
silvered-leaves:
  label: { en: Silvery leaf patches, de: Silbrige Blattflecken }
  en: >-
    silvery patches, silver patches, silvery streaks, silver streaks, silvering, silvery leaves,
    silvery scars
  de: silbrige Flecken, silbrige Stellen, silberne Flecken, silbrige Blätter
white-fluff:
  label: { en: White fluff or bumps, de: Weiße Watte oder Schilde }
  en: >-
    cotton, cottony, powdered sugar, white powder on, white residue, cotton wool, cotton ball, white
    fluff, white fuzz, white fluffy, white fuzzy, waxy, wax, white powdery, white stuff, candyfloss,
    cotton candy, brown bumps, scales, limpet, barnacles, mealy, woolly stuff
  de: >-
    Watte, watteartig, Wattebäusche, weißer Flaum, wollig, wachsartig, braune Höcker, Schildchen,
    weißer Belag, weiße Flocken
dying-plants:
  label: { en: Wilting plants, de: Welkende Pflanzen }
  en: >-
    wilting, wilt, wilted, dying, brown patches, dead patches, peels back, lifts like a carpet, fell
    over, pull out easily, collapsed
  de: >-
    welken, welk, gehen ein, eingegangen, braune Stellen, gelbe Stellen, kippen um, lässt sich
    abheben, sterben ab
