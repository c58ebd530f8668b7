id: millipede
scientific_name: Julida
taxa: [Julida, Julidae, Diplopoda, Cylindroiulus, Ommatoiulus, Tachypodoiulus, Oxidus gracilis, Polydesmus]
category: garden
verdict: harmless
legal_status: general
min_size_mm: 15
max_size_mm: 45
name: { en: Millipede, de: Tausendfüßer }
aliases:
  en: [snake millipede, greenhouse millipede]
  de: [Schnurfüßer, Tausendfüßler, Doppelfüßer]
search_terms:
  en: [coils up, many legs, rain, cellar, house wall]
  de: [rollt sich ein, viele Beine, Regen, Keller, Hauswand]
tagline: { en: Makes humus, de: Macht Humus }
summary:
  en: Harmless. It eats dead leaves and dries out indoors.
  de: Harmlos. Er frisst Laub und vertrocknet im Haus.
appearance:
  en: A hard, round, dark body of 15–45 mm with two pairs of short legs on each ring. It glides slowly and coils up when touched.
  de: Harter, runder, dunkler Körper von 15–45 mm mit zwei kurzen Beinpaaren je Ring. Er gleitet langsam und rollt sich bei Berührung ein.
life_cycle:
  en: Eggs are laid in the soil. The young add rings with each moult and take two or three years to mature.
  de: Die Eier liegen im Boden. Die Jungen bekommen mit jeder Häutung mehr Ringe und sind nach zwei bis drei Jahren ausgewachsen.
signs:
  en: Dry spirals by doors and in the cellar. Occasionally hundreds climb a wall at night.
  de: Vertrocknete Spiralen an Türen und im Keller. Gelegentlich steigen nachts Hunderte eine Wand hinauf.
control:
  en: No treatment is needed. A smooth barrier stops a mass migration.
  de: Eine Bekämpfung ist nicht nötig. Eine glatte Barriere stoppt Massenwanderungen.
risk_to_people:
  en: They do not bite. Their fluid can stain skin and sting the eyes, so wash your hands.
  de: Sie beißen nicht. Ihr Sekret kann die Haut färben und in den Augen brennen, waschen Sie sich deshalb die Hände.
risk_to_pets:
  en: Chewing one may cause brief drooling.
  de: Kaut ein Tier darauf, kann es kurz speicheln.
cause:
  en: Heavy rain or drought drives them out of mulch, leaves and nearby fields.
  de: Starkregen oder Dürre treibt sie aus Mulch, Laub und nahen Feldern.
duration:
  en: Migrations last a few days to weeks, in spring or autumn.
  de: Wanderungen dauern einige Tage bis Wochen, im Frühjahr oder Herbst.
professional_help:
  en: Only for yearly mass migrations, when a builder can fit a metal barrier.
  de: Nur bei jährlichen Massenwanderungen. Dann kann ein Handwerker eine Blechkante montieren.
look_alikes:
  - pest_id: woodlouse
    difference: { en: "Short and oval, with 14 legs", de: "Kurz und oval, mit 14 Beinen" }
  - pest_id: house-centipede
    difference: { en: "Very long legs, and very fast", de: Sehr lange Beine und sehr schnell }
immediate_steps:
  - id: sweep-them-outside
    title: { en: Sweep them outside, de: Hinauskehren }
    detail: { en: "Use a soft brush, as crushed ones leave stains.", de: "Nehmen Sie einen weichen Besen, denn zerdrückte Tiere hinterlassen Flecken." }
prevention_steps:
  - id: keep-wall-base-dry
    title: { en: Keep the wall base dry, de: Sockel trocken halten }
    detail: { en: "Move mulch and leaves away from the house and seal under the doors.", de: "Räumen Sie Mulch und Laub vom Haus weg und dichten Sie Türen unten ab." }
