kitchen:
  label: { en: Kitchen, de: Küche }
  en: >-
    kitchen, counter, countertop, worktop, stove, cooker, microwave, toaster, dishes, silverware,
    cutlery, kitchen wall, kitchen cupboard, kitchen cabinet, breakfast bar, break room, canister,
    canisters, keurig
  de: Küche, Arbeitsplatte, Herd, Küchenzeile, Besteck, Geschirr, Teller, Küchenschrank
pantry:
  label: { en: Food cupboard, de: Vorratsschrank }
  en: >-
    pantry, larder, cupboard, cabinet, food cupboard, kitchen cupboard, kitchen cabinet, food shelf,
    groceries
  de: Speisekammer, Vorratsschrank, Vorrat, Vorräte, Küchenschrank, Vorratskammer, Speis
appliance:
  label: { en: Appliances or sink, de: Geräte oder Spüle }
  en: >-
    fridge, refrigerator, dishwasher, coffee maker, coffee machine, appliance, router, electronics,
    console, under the sink, keurig, coffee pot, game console, computer, cable box
  de: Kühlschrank, Spülmaschine, Geschirrspüler, Kaffeemaschine, Elektrogeräte, unter der Spüle
bathroom:
  label: { en: Bathroom, de: Bad }
  en: >-
    bathroom, bath, bathtub, tub, shower, toilet, loo, washroom, restroom, ensuite, grout, tiles,
    basin, laundry room, bathroom wall, vanity, shower pan, shower curtain, bath mat, medicine
    cabinet, powder room, half bath, master bath, faucet, urinal, laundry tub
  de: >-
    Bad, Badezimmer, Dusche, Badewanne, Wanne, Toilette, Klo, WC, Fliesen, Fugen, Waschbecken,
    Waschküche
drain:
  label: { en: Drain, de: Abfluss }
  en: >-
    drain, drains, plughole, plug hole, sink, sewer, sewage, septic, overflow, sump, garbage
    disposal, pipes
  de: Abfluss, Ausguss, Siphon, Gully, Kanal, Kanalisation, Spüle, Bodenablauf, Rohre, Abwasser
bed:
  label: { en: Bed, de: Bett }
  en: >-
    bed, beds, mattress, pillow, sheets, bed sheet, bedding, duvet, headboard, box spring,
    boxspring, bed frame, comforter, crib, cot, slats, pillowcase, bunk, bedframe, bed skirt, quilt,
    mattress seam, futon, bedspread, bed sheets, mattress pad, mattress cover, foot board
  de: >-
    Bett, Betten, Matratze, Kopfkissen, Kissen, Laken, Bettlaken, Lattenrost, Bettwäsche, Bettdecke,
    Bettkasten, Kopfteil, Bettgestell, Bettbezug, Schlafsofa
bedroom:
  label: { en: Bedroom, de: Schlafzimmer }
  en: bedroom, nursery, nightstand, bedside, bedroom wall
  de: Schlafzimmer, Kinderzimmer, Nachttisch
wardrobe:
  label: { en: Wardrobe, de: Kleiderschrank }
  en: wardrobe, closet, dresser, drawer, drawers, chest of drawers
  de: Kleiderschrank, Schrank, Kommode, Schublade, Garderobe
living-room:
  label: { en: Living area, de: Wohnraum }
  en: >-
    living room, lounge, sofa, couch, armchair, family room, hallway, office, desk, recliner, den,
    rec room, playroom, dining room, loveseat, sunroom, sun room, foyer, entryway
  de: Wohnzimmer, Sofa, Couch, Sessel, Flur, Büro, Arbeitszimmer, Schreibtisch
skirting:
  label: { en: Floor edges, de: Sockelleisten }
  en: >-
    skirting, skirting board, baseboard, base board, floorboards, under furniture, molding,
    moulding, floor vent, heat register, floor register, threshold, door sill
  de: Sockelleiste, Fußleiste, Scheuerleiste, Leiste, Dielenritzen, Ritzen
window:
  label: { en: At the window, de: Am Fenster }
  en: >-
    window, windows, windowsill, window sill, sill, window frame, curtains, curtain, blinds, drapes,
    window screen, skylight, patio door, sliding door, sliding glass door, slider, window ledge,
    window track, door track, storm door, screens, window pane
  de: Fenster, Fensterbank, Fensterbrett, Fensterrahmen, Gardine, Vorhang, Scheibe, Balkontür
ceiling:
  label: { en: Walls and ceiling, de: Wand und Decke }
  en: >-
    ceiling, ceilings, on the wall, on the walls, up the wall, up the walls, on my wall, on walls,
    kitchen wall, bedroom wall, bathroom wall, wall, walls, crown molding
  de: Decke, Zimmerdecke, an der Wand, an den Wänden, Wand hoch, Wände hoch, Wand, Wände, Wänden
cellar:
  label: { en: Cellar or garage, de: Keller oder Garage }
  en: >-
    cellar, basement, crawl space, crawlspace, garage, utility room, foundation, walk out, lower
    level, sump pump, window well, mud room
  de: Keller, Garage, Souterrain, Tiefgarage, Fundament
attic:
  label: { en: Loft or roof, de: Dachboden }
  en: >-
    attic, loft, roof, rafters, roof space, above the ceiling, in the ceiling, overhead, chimney,
    roof tiles
  de: >-
    Dachboden, Dach, Speicher, Dachstuhl, Spitzboden, Zwischendecke, Dachziegel, Dachschräge,
    Dachgeschoss, Estrich
wall-cavity:
  label: { en: Inside a wall, de: In der Wand }
  en: >-
    in the wall, in the walls, inside the wall, inside the walls, in my wall, in my walls, wall
    cavity, behind the wall, air brick, vent, soffit, under the floor, shutter box, roller shutter,
    into the wall, hole in the wall, gap in the wall, in the bedroom wall, in the kitchen wall, in
    the bathroom wall, behind the drywall, behind the plaster
  de: >-
    in der Wand, in den Wänden, hinter der Wand, Hohlraum, Rollladenkasten, Rolladenkasten,
    Rollladen, Verkleidung, Mauerspalt
facade:
  label: { en: Outside wall, de: Hauswand }
  en: >-
    siding, outside wall, exterior wall, side of my house, side of our house, house wall, brickwork,
    brick, stucco, south side, sunny wall, sunny side, south facing, masonry, mortar, concrete,
    render, side of the house, side of the garage, outside of the house, outside of my house,
    exterior, outer wall, foundation wall
  de: Hauswand, Fassade, Außenwand, Südseite, Südwand, Mauer, Mauerwerk, Putz, Beton
eaves:
  label: { en: Under the eaves, de: Unter dem Dachvorsprung }
  en: eave, eaves, overhang, gutter, porch ceiling, porch roof, fascia, gable, carport, awning
  de: Dachvorsprung, Dachüberstand, Traufe, Dachrinne, Giebel, Vordach, Carport, Markise
balcony:
  label: { en: Balcony or terrace, de: Balkon oder Terrasse }
  en: >-
    balcony, terrace, patio, porch, deck, decking, veranda, railing, ledge, lanai, stoop, front
    steps, breezeway, gazebo, pergola
  de: Balkon, Terrasse, Veranda, Loggia, Geländer, Sims
shed:
  label: { en: Shed, de: Schuppen }
  en: >-
    shed, garden shed, barn, outbuilding, stable, cabin, summerhouse, bird box, birdhouse, nest box
  de: Schuppen, Gartenhaus, Gartenhütte, Scheune, Stall, Laube, Nistkasten, Vogelhaus
garden:
  label: { en: Garden, de: Garten }
  en: >-
    garden, yard, backyard, outside, outdoors, allotment, flower bed, flowerbed, raised bed, border,
    garden bed, vegetable bed, landscaping, landscape, planting bed
  de: Garten, draußen, Beet, Hochbeet, Schrebergarten, Vorgarten, Hof
lawn:
  label: { en: Lawn, de: Rasen }
  en: lawn, grass, turf, sod, meadow, mowing, mowed, hole in the lawn, hole in the yard
  de: Rasen, Wiese, Gras, Grasnarbe, Rasenmähen, Loch im Rasen
ground:
  label: { en: In the ground, de: Im Boden }
  en: >-
    in the ground, underground, into the ground, out of the ground, from the ground, in the dirt,
    bare soil, sandy soil, sandbox, sandpit, digging, dug up, mouse hole, hole in the ground, hole
    in the lawn, burrow, hole in the yard, ground nest
  de: >-
    im Boden, in der Erde, Erdloch, Erdboden, Erdreich, unterirdisch, Sandkasten, Umgraben,
    Mauseloch, Erdlöcher, Loch im Boden, Loch im Rasen, Erdnest
paving:
  label: { en: Paving, de: Pflaster }
  en: paving, pavers, pavement, sidewalk, driveway, slabs, flagstones, walkway, path, curb
  de: Pflaster, Pflastersteine, Gehweg, Einfahrt, Terrassenplatten, Platten, Gehwegplatten
under-objects:
  label: { en: Under pots and stones, de: Unter Töpfen und Steinen }
  en: >-
    under pots, under the pot, under stones, under rocks, under a rock, under logs, under the
    doormat, doormat, mulch, leaf litter, dead leaves, rotting wood, wood chips, bark mulch, under
    boards, pine straw, stepping stones, landscape timbers, railroad ties
  de: unter Steinen, unter Töpfen, unter dem Topf, Fußmatte, Mulch, Laub, Laubhaufen, Rindenmulch
woods:
  label: { en: Near woods, de: Am Wald }
  en: woods, forest, woodland, hike, hiking, tall grass, long grass, camping, walk in the
  de: Wald, Waldrand, Wandern, Spaziergang, hohes Gras, Gassi, Wanderung
damp:
  label: { en: Damp, de: Feucht }
  en: >-
    damp, moist, moisture, humid, humidity, wet, mould, mold, mouldy, moldy, mildew, leak, leaky,
    condensation, water damage, rain, overwatered, soggy, leaked, leaking, rained, raining, rains,
    steamy, sweating, flooded, flooding, dripping
  de: >-
    feucht, Feuchtigkeit, nass, Schimmel, schimmelig, Wasserschaden, undicht, Regen,
    Luftfeuchtigkeit, klamm, tropft, schimmlig, Stockflecken, geregnet
dry:
  label: { en: Dry rooms, de: Trockene Räume }
  en: dry room, dry rooms, bone dry, dry air, very dry, dry flat, dry apartment
  de: trockene Räume, knochentrocken, trockene Luft, Heizungsluft, trockene Wohnung, staubtrocken
heat-source:
  label: { en: Near heat, de: An Wärmequellen }
  en: >-
    boiler, furnace, oven, hot pipes, water heater, heating pipes, radiator, bakery, heat duct, heat
    ducts
  de: Heizung, Heizungskeller, Heizungsrohre, Backofen, Ofen, Boiler, Bäckerei, Heizraum
new-building:
  label: { en: New building, de: Neubau }
  en: >-
    new build, newbuild, new building, newly built, new house, new construction, new apartment,
    renovated, fresh plaster, brand new home, new home, just built, recently built, remodeled,
    remodel
  de: Neubau, Erstbezug, neu gebaut, renoviert, saniert
old-building:
  label: { en: Old building, de: Altbau }
  en: >-
    old house, old building, farmhouse, victorian, half timbered, historic, cottage, old home,
    prewar, pre war, century old, older home, older house
  de: Altbau, Fachwerk, Fachwerkhaus, altes Haus, Bauernhaus, Kirche
apartment-block:
  label: { en: Block of flats, de: Mehrfamilienhaus }
  en: >-
    apartment building, block of flats, high rise, tower block, apartment complex, hospital,
    restaurant, dorm, neighbours have, neighbors have, next door unit, unit upstairs, unit next
    door, other units, senior housing, nursing home, evicted, duplex
  de: Hochhaus, Mehrfamilienhaus, Wohnblock, Plattenbau, Krankenhaus, Restaurant, Wohnheim
car:
  label: { en: Car, de: Auto }
  en: car, engine, bonnet, under the hood, ignition, brake hose, truck, vehicle
  de: Auto, Motorraum, Motorhaube, Zündkabel, Kühlschlauch, Wagen
standing-water:
  label: { en: Standing water, de: Stehendes Wasser }
  en: >-
    water butt, rain barrel, standing water, stagnant, pond, puddle, bird bath, birdbath, pool,
    stream, ditch, swimming pool, hot tub, lake, creek, pool cover
  de: Regentonne, Teich, stehendes Wasser, Pfütze, Gießkanne, Vogeltränke, Bach, Pool
