winged:
  label: { en: Wings, de: Flügel }
  en: >-
    clear wings, wings, wing, winged, winged ant, ants with wings, flying ant, fuzzy wings, furry
    wings
  de: Flügel, Flügeln, geflügelt, geflügelte Ameise, Ameisen mit Flügeln
  absent:
    en: wingless
    de: flügellos, ungeflügelt
furry:
  label: { en: Hairy, de: Behaart }
  en: >-
    hairy, furry, fuzzy, fluffy, bristly, bristles, hairs, woolly, spiky, prickly, tufts, velvety,
    fuzz, hairy legged, peach fuzz, shaggy, long hairy legs, fuzzy wings, furry wings, hairy wings,
    hairy tail, hair like, little hairs, tiny hairs, with fur
  de: >-
    haarig, behaart, pelzig, flauschig, borstig, Borsten, Härchen, wuschelig, plüschig, stachelig,
    Haarbüschel, flaumig, struppig, Plüsch, Flausch, Pelzchen, fusselig
  absent:
    en: hairless, bald, smooth
    de: unbehaart, haarlos, glatt
flat:
  label: { en: Flat, de: Flach }
  en: flat, flattened, flattish, paper thin, paper thin, wafer thin
  de: >-
    flach, platt, abgeflacht, plattgedrückt, flache, flacher, flaches, flachen, platte, platter,
    plattes, papierdünn, plattgedrückte
round:
  label: { en: Round, de: Rund }
  en: >-
    round, rounded, roundish, domed, dome, circular, globular, spherical, bulbous, globe, bead, ball
    shaped, bb shaped, disc, disk, droplet, like a ladybug, ladybug shaped
  de: rund, rundlich, kugelig, kugelrund, gewölbt, halbkugel, kugelförmig
oval:
  label: { en: Oval, de: Oval }
  en: oval, egg shaped, oblong, seed shaped, lentil shaped
  de: oval, eiförmig, linsenförmig
slender:
  label: { en: Long and slim, de: Lang und schmal }
  en: >-
    slender, slim, skinny, thin, narrow, elongated, elongate, sliver, longish, cigar shaped, long
    bodied, long body, like a dash, splinter, stick like, cylindrical
  de: schlank, schmal, länglich, dünn, langgestreckt, strichförmig, Striche
plump:
  label: { en: Plump, de: Dick }
  en: fat, plump, chubby, chunky, stout, stocky, bulky, thick bodied, thick body, pudgy
  de: dick, fett, pummelig, plump, gedrungen, kräftig, moppelig
tapered:
  label: { en: Tapered, de: Spitz zulaufend }
  en: >-
    tapered, tapering, carrot shaped, teardrop, tear drop, fish shaped, fish like, like a fish,
    pointed end, pointy end, cone shaped, torpedo, narrows to, narrow at the back, pointed at one
    end, pointy at one end, wider at the head
  de: spitz zulaufend, karottenförmig, tropfenförmig, fischartig, fischförmig, wie ein Fisch
shield-shaped:
  label: { en: Shield shape, de: Schildform }
  en: >-
    shield, shield shaped, pentagon, five sided, 5 sided, triangular body, coat of arms, broad
    shoulders
  de: schildförmig, Schildform, Wappen, fünfeckig, eckig
heart-wings:
  label: { en: Heart-shaped wings, de: Herzförmige Flügel }
  en: >-
    heart shaped, heart, fuzzy wings, furry wings, hairy wings, moth like, triangular, triangle,
    leaf shaped wings
  de: herzförmig, Herz, Herzchen, pelzige Flügel, behaarte Flügel, dreieckig
two-tone-wings:
  label: { en: Two-tone wings, de: Zweifarbige Flügel }
  en: >-
    two tone, two toned, two coloured, two colored, bicolored, half and half, darker tips, wing
    tips, copper tips, darker at the end, half brown, half dark, reddish tips, bronze tips, darker
    half, lighter half, pale near the head, darker bottom half, dark on the bottom half, back half
    is darker, darker back half
  de: zweifarbig, Flügelspitzen, vorne hell, hinten dunkel, hinten kupfer, halb hell, hintere Hälfte
zigzag:
  label: { en: Zigzag marks, de: Zickzackmuster }
  en: zigzag, zig zag, wavy lines, chevrons, herringbone
  de: Zickzack, gezackt, Wellenlinien, Winkelmuster, Fischgrät
two-stripes:
  label: { en: Two dark stripes, de: Zwei dunkle Streifen }
  en: >-
    two stripes, two dark stripes, two black stripes, 2 stripes, 2 dark stripes, 2 black stripes,
    two lines, two dark lines, two black lines, parallel lines, parallel stripes, racing stripes,
    stripes behind the head, stripes on the head, stripes on its head
  de: >-
    zwei Streifen, zwei dunkle Streifen, zwei schwarze Streifen, 2 Streifen, Längsstreifen, Streifen
    am Halsschild, Streifen hinter dem Kopf, Streifen am Kopf, zwei dunkle Striche
pale-band:
  label: { en: Pale band, de: Helle Binde }
  en: >-
    pale band, light band, tan band, cream band, yellow band, grey band, gray band, white band,
    beige band, band across, stripe across, belt, saddle, lighter stripe, lighter band, pale stripe,
    band around the middle, stripe round the middle, stripe around the middle, band in the middle,
    yellowish band, brown band
  de: >-
    helle Binde, helles Band, Querbinde, Querband, Gürtel, heller Streifen, gelbliche Binde, graue
    Binde, heller Querstreifen, Bauchbinde
long-antennae:
  label: { en: Long feelers, de: Lange Fühler }
  en: >-
    long antennae, long antennas, long antenna, long feelers, long whiskers, antennae as long,
    antennae longer, feelers as long, feelers longer, long thin antennae, long thin feelers, thread
    like antennae, big antennae, huge antennae
  de: lange Fühler, Fühler, Antennen
  absent:
    en: short antennae, short antennas, short feelers, tiny antennae, stubby antennae
tail-bristles:
  label: { en: Tail bristles, de: Schwanzfäden }
  en: >-
    three tails, 3 tails, three prongs, three bristles, three hairs, three threads, three long, tail
    bristles, tail filaments, three things sticking, tail threads, tail hairs, long tail threads,
    whiskers at the back, feelers at the back, antennae on both ends, three spikes, three feelers,
    three antennae, three pronged, antennae at both ends, feelers at both ends, antennas on both
    ends, long tails, three at the back, prongs
  de: >-
    Schwanzfäden, drei Fäden, drei Schwänze, drei Borsten, Schwanzanhänge, drei lange Fäden, Fäden
    hinten, drei Anhänge, drei Antennen, drei Spitzen, drei Härchen
tail-tuft:
  label: { en: Tail brush, de: Haarschweif }
  en: >-
    tail tuft, tuft of hair, tuft of hairs, hairy tail, brush tail, brush at the end, paintbrush,
    long hairs at the end, tail of hairs, long tail of hair, plume, broom, tufted end, bristly tail,
    wisp of hair, wispy tail, hairs at the end, hairs on the end, hair on the end, tuft on the end,
    tuft at the end, hairs on its tail
  de: Haarschweif, Schweif, Pinsel, Haarpinsel, Haarschwanz, Haarbüschel am Ende, Besen
pincers:
  label: { en: Pincers at the rear, de: Zangen am Hinterleib }
  en: >-
    pincers, pincer, pinchers, pincher, forceps, tweezers, claws on the back, forked rear, nippers,
    pinching, tongs, forked tail, claws at the back, pincher bug, claw, claws, pinch, hooks on the
    end, fork on the, split tail, curved hooks, pinchers on, two hooks
  de: Zange, Zangen, Kneifer, Greifzange, Scheren, Gabelschwanz, zwicken, Zwickzange
snout:
  label: { en: Snout, de: Rüssel }
  en: >-
    snout, trunk like, long nose, elephant, beak, proboscis, weevil, weevils, anteater, pointy nose,
    pointed nose, long pointy nose, spike on the head, long mouth, needle nose, little trunk, tiny
    trunk, long snout
  de: Rüssel, Rüsselkäfer, Schnabel, lange Nase, Rüsselchen
saw-edges:
  label: { en: Saw-toothed sides, de: Sägezähne }
  en: saw teeth, saw tooth, serrated, jagged, teeth on the side, sawlike
  de: Säge, Zacken, Zähnchen, gezähnt
long-legs:
  label: { en: Long legs, de: Lange Beine }
  en: >-
    long legs, long legged, leggy, gangly, spindly, thin legs, long thin legs, skinny legs, long
    skinny legs, long hairy legs, stilts, daddy long legs, daddy longlegs, legs like hairs, wispy,
    really long legs, legs really long, thread like legs, huge legs, giant legs, hairy legged
  de: >-
    lange Beine, langbeinig, dünne Beine, lange dünne Beine, Stelzen, haardünne Beine, Fadenbeine,
    Langbein, Spinnenbeine, lange haarige Beine, lange behaarte Beine
many-legs:
  label: { en: Many legs, de: Viele Beine }
  en: >-
    many legs, lots of legs, loads of legs, tons of legs, million legs, hundred legs, hundreds of
    legs, many long legs, lot of legs, many tiny legs, many little legs, lots of little legs, lots
    of tiny legs, lots of long legs, dozens of legs, 14 legs, 30 legs, multiple legs, pairs of legs,
    legs everywhere, twenty legs, thirty legs, 20 legs, 100 legs, dozen legs, numerous legs, several
    legs, countless legs, seven pairs, all legs, many feet, feathery legs, eyelash, eyelashes,
    moustache, mustache, many short legs, many thin legs, bunch of legs, worms with legs, legged
    worms, worm with legs, too many legs, rows of legs, fringe of legs, lots of feet, walking
    feather, legs all around, legs on each side, a lot of legs, whole lot of legs, so many legs
  de: >-
    viele Beine, vielen Beinen, viele Beinchen, viele lange Beine, unzählige Beine, tausend Beine,
    14 Beine, Beinpaare, vielbeinig, viele Füße, lauter Beine, zig Beine, Vielfüßer, dreißig Beine,
    Wimper, Wimpern, viele kurze Beine, Wurm mit Beinen, Würmer mit Beinen
legless:
  label: { en: No legs, de: Keine Beine }
  en: no legs, legless, without legs, no head, headless, no visible head, no feet, no visible legs
  de: keine Beine, ohne Beine, beinlos, ohne Kopf, kein Kopf, kopflos
dark-head:
  label: { en: Dark head, de: Dunkler Kopf }
  en: brown head, dark head, black head, darker head, reddish head
  de: brauner Kopf, dunkler Kopf, schwarzer Kopf, braunem Köpfchen, Kopfkapsel
red-eyes:
  label: { en: Red eyes, de: Rote Augen }
  en: red eyes, red eyed
  de: rote Augen, rotäugig
armoured:
  label: { en: Armour plates, de: Panzerplatten }
  en: >-
    armoured, armored, armour, armor, armadillo, plates, trilobite, segmented, segments, ribbed,
    turtle, turtles, prehistoric, ridged, overlapping plates
  de: gepanzert, Panzer, Gürteltier, Segmente, segmentiert, gegliedert
hard-shell:
  label: { en: Hard shell, de: Harte Schale }
  en: >-
    hard shell, hard shelled, hard body, hard bodied, crunchy, hard to squash, hard to crush, hard
    to squish, wing cases, hard back, crunch, crunched, hard to kill, hard to smash
  de: harte Schale, hartschalig, harter Panzer, knackt, Flügeldecken
narrow-waist:
  label: { en: Narrow waist, de: Schmale Taille }
  en: waist, narrow waist, pinched waist, thin waist, bent antennae, elbowed
  de: Taille, Wespentaille, geknickte Fühler
dangling-legs:
  label: { en: Dangling legs, de: Hängende Beine }
  en: dangling legs, legs dangling, legs dangle, legs hanging, legs hang, trailing legs
  de: hängende Beine, Beine hängen, baumelnde Beine, herabhängende Beine, Beine baumeln
leaf-legs:
  label: { en: Flared hind legs, de: Verbreiterte Hinterbeine }
  en: >-
    leaf like legs, flared, leaf shaped legs, wide back legs, flattened hind legs, thick back legs,
    thick hind legs, leaf footed, paddles, bell bottoms, flat back legs, wide hind legs, flares,
    wide shins, flat shins
  de: verbreiterte Hinterbeine, blattartig, dicke Hinterbeine, Beine wie Paddel, Schlaghose
yellow-feet:
  label: { en: Yellow feet, de: Gelbe Füße }
  en: yellow feet, yellow legs, yellow tipped legs, yellow socks, orange band
  de: gelbe Füße, gelbe Beine, gelbe Beinenden, orange Binde
hourglass:
  label: { en: Red hourglass, de: Rote Sanduhr }
  en: hourglass, hour glass, red mark, red spot, red marking, red underneath
  de: Sanduhr
violin:
  label: { en: Violin mark, de: Geigenzeichnung }
  en: violin, fiddle, six eyes, guitar
  de: Geige, Violine, sechs Augen
face-mark:
  label: { en: Face-like mark, de: Gesichtszeichnung }
  en: skull, vampire, face like
  de: Totenkopf, Vampir, Fratze, Maske auf dem Rücken
humped:
  label: { en: Humped back, de: Buckel }
  en: humped, hump, humpback, hunchback, hunched, hooded, hood like
  de: Buckel, bucklig, Kapuze
c-shaped:
  label: { en: Curled like a C, de: C-förmig }
  en: c shaped, c shape, curled, curved, horseshoe, like shrimp, shrimp like
  de: c förmig, gekrümmt, eingerollt
rice-shaped:
  label: { en: Like a grain of rice, de: Wie ein Reiskorn }
  en: grain of rice, grains of rice, rice grain, rice like, like rice, rice shaped, black rice
  de: Reiskorn, Reiskörner, wie Reis
seed-shaped:
  label: { en: Like an apple pip, de: Wie ein Apfelkern }
  en: apple seed, apple pip, appleseed, like a lentil, flax seed
  de: Apfelkern, wie eine Linse, Leinsamen
snail-shell:
  label: { en: Shell, de: Schneckenhaus }
  en: spiral shell, big shell, large shell, with a shell
  de: Häuschen, Gehäuse, Schneckenhaus
bushy-tail:
  label: { en: Bushy tail, de: Buschiger Schwanz }
  en: bushy tail, fluffy tail, furry tail, bushy, tufted tail
  de: buschiger Schwanz, buschig, Quaste, Puschelschwanz
bare-tail:
  label: { en: Long bare tail, de: Langer nackter Schwanz }
  en: bare tail, naked tail, scaly tail, hairless tail, thick tail, thin tail
  de: langer Schwanz, nackter Schwanz, dicker Schwanz, kahler Schwanz
short-tail:
  label: { en: Short tail, de: Kurzer Schwanz }
  en: short tail, stubby tail, blunt nose, blunt face
  de: kurzer Schwanz, Stummelschwanz, stumpfe Schnauze
pointed-nose:
  label: { en: Pointed snout, de: Spitze Schnauze }
  en: pointed nose, pointy nose, pointed snout, pointy snout, long pointed, long pointy, tiny eyes
  de: spitze Schnauze, spitze Nase, winzige Augen
white-belly:
  label: { en: White belly or bib, de: Weißer Bauch oder Kehlfleck }
  en: >-
    white belly, white underside, white tummy, white chest, white throat, white bib, white
    underneath, white feet
  de: weißer Bauch, weiße Unterseite, Kehlfleck, weißer Latz, weiße Brust, weiße Kehle
big-eyes:
  label: { en: Large eyes or ears, de: Große Augen oder Ohren }
  en: big eyes, large eyes, huge eyes, big ears, large ears, big black eyes
  de: große Augen, Knopfaugen, Kulleraugen, große Ohren, riesige Augen
mask:
  label: { en: Black mask, de: Schwarze Maske }
  en: mask, masked, bandit, ringed tail, striped tail, zorro
  de: Maske, Augenbinde, Zorro, geringelter Schwanz, Ringelschwanz
spines:
  label: { en: Spines, de: Stacheln }
  en: spines, quills, prickles
  de: Stacheln, Stachelkugel
dust-covered:
  label: { en: Looks like dust, de: Sieht aus wie Staub }
  en: >-
    moving dust, walking dust, dust that moves, dust moves, dust is moving, covered in dust, covered
    in lint, walking lint, dust bunny, living dust, dust which moves, dust seems to move, powder
    that moves, moving powder, brown dust, mite dust, dusty layer, layer of dust
  de: >-
    wandernder Staub, Staub bewegt sich, Staub der sich bewegt, lebender Staub, mit Staub bedeckt,
    laufende Staubflocke, Staubfluse, Staubschicht, Belag bewegt sich, Staub lebt, bewegt sich der
    Staub
