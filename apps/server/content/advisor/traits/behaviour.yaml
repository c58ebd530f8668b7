flying:
  label: { en: Flies, de: Fliegt }
  en: >-
    flying, flew, flown, can fly, they fly, it flies, to fly, that fly, and fly, fly around, fly
    about, fly up, fly out, fly in, fly off, fly away, fly at, flutter, fluttering, flit, flitting,
    airborne, circling, fly, flies, buzz around, buzzing around, glided, swat, swatted, takes off,
    took off, land on, landing on, swoop, swooping, moths fly, moths flying, moth flying, moths
    flew, moth flew, fliers, flyers, flying around
  de: >-
    fliegt, fliegend, fliegende, flog, flogen, geflogen, sie fliegen, können fliegen, fliegen herum,
    fliegen rum, fliegen auf, fliegen um, fliegen in, fliegen ein, flattern, flattert, schwirren,
    schwirrt, herumfliegen, rumfliegen, auffliegen, umherfliegen, Flug, fliegen, angeflogen,
    reingeflogen, hereingeflogen, flattertierchen, schwebte herein
  absent:
    en: flightless, dont fly, doesnt fly, cant fly, not fly, never fly, didnt fly, cannot fly
    de: fliegen nicht, fliegen aber nicht, flugunfähig, nicht fliegen
jumping:
  label: { en: Jumps, de: Springt }
  en: >-
    jump, jumps, jumping, jumpy, hop, hops, hopping, leap, leaping, springs away, spring away,
    springing, bounce, ping away, catapult, springs, flick, flea like, pop away, pop up in the air,
    hopper, hoppers, jumper bugs, flip away, sprang, sprung away
  de: >-
    springen, springt, sprang, hüpfen, hüpft, hopsen, wegspringen, weghüpfen, Sprünge, hochspringen,
    hopst, Hüpfer, springend, sprangen, hüpfend, schnellen
fast:
  label: { en: Runs fast, de: Läuft schnell }
  en: >-
    fast, quick, quickly, speedy, dart, darting, scurry, scuttle, sprint, dash, zoom, zip, race,
    scamper, skitter, lightning, scatter, bolted, ran, run, runs, running, shot across, shot under,
    ran off, speed, zippy, too quick
  de: >-
    schnell, flink, flitzen, flitzt, huschen, huscht, rennen, rennt, rannte, rasend, blitzschnell,
    sausen, wuseln, weghuschen, Flitzer, wieselflink, fix
slow:
  label: { en: Slow, de: Langsam }
  en: >-
    slow, slowly, sluggish, dopey, lethargic, drowsy, sleepy, lazy, dozy, groggy, clumsy, dazed,
    lumbering, strolls, plodding, in no hurry, easy to catch, easy to swat, by hand, play dead,
    plays dead, playing dead
  de: >-
    langsam, träge, behäbig, schläfrig, tollpatschig, torkeln, benommen, lahm, unbeholfen, träger,
    trägen, gemächlich, gemütlich
motionless:
  label: { en: Does not move, de: Bewegt sich nicht }
  en: >-
    dont move, doesnt move, not moving, not move, motionless, immobile, barely move, scrape off,
    scraped off
  de: bewegen sich nicht, bewegt sich nicht, unbeweglich, festsitzend, abkratzen
jerky:
  label: { en: Runs in jerks, de: Läuft ruckartig }
  en: >-
    jerky, jerks, erratic, stop and start, stop start, run rather than fly, run instead of flying,
    scoot, short bursts, quick bursts
  de: ruckartig, ruckweise, ruckeln
flees-light:
  label: { en: Flees the light, de: Flieht vor Licht }
  en: >-
    turn on the light, turn the light on, turned on the light, switch on the light, switch the light
    on, light goes on, light comes on, lights come on, lights go on, flip the light, avoid light,
    avoids light, avoid the light, hide from light, away from the light, scatter
  de: Licht anmache, Licht an, Licht angeht, Licht einschalte, lichtscheu, meiden Licht, bei Licht
seeks-light:
  label: { en: Flies to lights, de: Fliegt zum Licht }
  en: >-
    porch light, to the light, to lights, at the light, around the light, round the light, attracted
    to light, drawn to light, lamp, outside light, outdoor light, light bulb, security light, light
    fixture, lampshade, light is on, lights are on, light on, lights on at night, light fitting,
    ceiling light, door light, patio light, deck light, flood light, floodlight, screen at night,
    windows at night, lit window, lights been on, light has been on, light was on, lights were on,
    leave the light on, garage light, can lights, recessed lights, light cover, light fixtures, bug
    zapper, street light, phone screen, tv screen
  de: >-
    Lampe, zum Licht, ans Licht, ins Licht, ums Licht, Außenleuchte, Laterne, Deckenlampe,
    Lampenlicht, beleuchtet, Leuchte
hovering:
  label: { en: Hovers, de: Schwebt }
  en: hover, hovers, hovering, helicopter, hangs in the air, hang in the air, still in the air
  de: schweben, schwebt, in der Luft stehen, steht in der Luft, stehen in der Luft, Hubschrauber
swarming:
  label: { en: Swarm, de: Schwarm }
  en: swarm, swarms, swarming, swarmed, cloud, clouds, pouring out, swarm of bees, bee swarm
  de: Schwarm, schwärmen, Wolke, Schwärme, Hochzeitsflug, Bienenschwarm
clustered:
  label: { en: Gathers in clusters, de: Sammelt sich in Gruppen }
  en: >-
    cluster, clustered, clump of, ball of, huddled, congregate, congregating, gather, mass of,
    masses, beard, colony, colonies, dense, piled up, clump of bees, big clump, dense clump, lump,
    bunched, packed together, pile of them, piles of them, heap of, covering, crowd, crowds, hanging
    from, bunch together, in groups, in a group, aggregating
  de: >-
    Traube, Klumpen, Trauben, Ansammlung, versammeln, sammeln sich, Kolonie, dicht an dicht, Knäuel,
    Pulk, haufenweise, scharenweise, Grüppchen, Gruppen, übersät, voll besetzt
trail:
  label: { en: Walks in a line, de: Läuft in einer Straße }
  en: >-
    ant trail, trail of, in a line, line of, marching, single file, procession, nose to tail, head
    to tail, highway, column
  de: Straße, Ameisenstraße, Kolonne, Gänsemarsch, Prozession, hintereinander, marschieren
tandem:
  label: { en: Runs in pairs, de: Läuft paarweise }
  en: >-
    in pairs, tandem, end to end, two by two, following each other, joined together, hooked
    together, stuck together at, attached to each other, chasing each other, nose to tail
  de: paarweise, im Tandem, aneinander hängen, zusammenhängend
rolls-up:
  label: { en: Curls up, de: Rollt sich ein }
  en: >-
    rolls up, roll up, rolled up, into a ball, in a ball, rolls itself, curl up, curls up, curled
    up, curls into, coil, coils, coiled, spiral, roll into, rolled into, ball up, balls up, curl
    into, curled into, curls itself, little ball, tight ball, tiny ball, in a curl, rolls itself up,
    rolls itself into, curls itself up, wind themselves up, winds itself up
  de: >-
    rollt sich, rollen sich, zusammenrollen, einrollen, zusammengerollt, Spirale, zur Kugel,
    kringeln, aufrollen, kugeln sich, rollt sich ein, eingerollt
wriggling:
  label: { en: Wriggles, de: Windet sich }
  en: wriggle, wriggling, wiggle, wiggly, squirm, writhing, slither, wriggly
  de: winden sich, windet sich, schlängeln, zappeln, wimmeln, zappelt
vibrating:
  label: { en: Shakes in its web, de: Zittert im Netz }
  en: vibrate, vibrates, shakes, shaking, whirl, gyrate, spins around, bounces in
  de: zittern, zittert, vibrieren, schwingt, wackelt
on-back:
  label: { en: Crawls on its back, de: Kriecht auf dem Rücken }
  en: crawl on their back, crawls on its back, crawling on their backs, moves on its back
  de: auf dem Rücken kriechen, kriecht auf dem Rücken, kriechen auf dem Rücken, Rückenlage, robben
attached:
  label: { en: Attached to the skin, de: Festgesaugt }
  en: >-
    attached, embedded, latched, stuck fast, stuck to my, stuck on my, burrowed into, dug in,
    engorged, skin tag, wart, wont come off, head buried, swollen with blood, wont brush off, wont
    budge, cant pull, latch, stuck in my, stuck in his, stuck in her, stuck in the skin, head in my,
    sucking blood, stuck on tight, bloated
  de: >-
    festgesaugt, festgebissen, vollgesogen, vollgesaugt, steckt in der Haut, hängt fest, sitzt fest,
    Warze, angedockt, sitzen fest, ganz fest, Blutsauger, saugt sich
buzzing:
  label: { en: Buzzes, de: Summt }
  en: buzz, buzzing, hum, humming, drone, droning
  de: summen, summt, brummen, brummt, Brummer, Gesumme
whining:
  label: { en: High whine, de: Hohes Sirren }
  en: whine, whining, high pitched, by my ear, in my ear, around my ear
  de: sirren, surren, surrt, am Ohr, ums Ohr, Sirren, Gesirre
smells-crushed:
  label: { en: Smells when disturbed, de: Riecht bei Störung }
  en: >-
    stink, stinks, stinky, cilantro, coriander, smell when, smells when, smelled when, smells bad
    when, foul smell, pungent, yellow fluid, yellow liquid, rancid, reek, reeks, stench, awful
    smell, smell awful, smells awful, smell bad, smelly, nasty smell, smell if, odor when, odour
    when, smell like, smells like, bad odor, strong odor, funny smell
  de: >-
    stinken, stinkt, Gestank, Koriander, ranzig, gelbe Flüssigkeit, Sekret, riecht streng, übel
    riechend, stinkende
comes-to-food:
  label: { en: Comes to the table, de: Kommt an den Tisch }
  en: >-
    picnic, barbecue, bbq, our food, our drinks, soda, lemonade, cake, eat outside, eating outside,
    jam, ham, beer
  de: >-
    Grillen, Kuchen, Limo, Kaffeetisch, Frühstückstisch, Marmelade, Schinken, Zwetschgenkuchen,
    Cola, Wurst, Bier
pollen:
  label: { en: Carries pollen, de: Trägt Pollen }
  en: pollen, nectar, pollinating
  de: Pollen, Nektar, Pollenhöschen
