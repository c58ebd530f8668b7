id: black-garden-ant
scientific_name: Lasius niger
taxa: [Lasius niger]
category: garden
verdict: nuisance
legal_status: general
min_size_mm: 3
max_size_mm: 5
name: { en: Black garden ant, de: Schwarze Wegameise }
aliases:
  en: [common black ant, garden ant]
  de: [Gartenameise, Schwarzgraue Wegameise]
search_terms:
  en: [trail, kitchen, patio, sugar, spring]
  de: [Ameisenstraße, Küche, Terrasse, Zucker, Frühling]
tagline: { en: Follows sugar, de: Sucht Süßes }
summary:
  en: A visitor from outside. Remove the food and close its way in.
  de: Ein Gast von draußen. Entfernen Sie das Futter und schließen Sie den Zugang.
appearance:
  en: Evenly dark brown to black and 3–5 mm long, with one small scale at the waist. Workers walk in file.
  de: Gleichmäßig dunkelbraun bis schwarz, 3–5 mm lang, mit einer kleinen Schuppe an der Taille. Die Arbeiterinnen laufen in einer Reihe.
life_cycle:
  en: A colony with one queen lives for years in soil or under paving. It forages from spring and rests in winter.
  de: Ein Volk mit einer Königin lebt jahrelang im Boden oder unter Platten. Es sucht ab dem Frühjahr Futter und ruht im Winter.
signs:
  en: A trail from a door or crack to something sweet, and fine sand between paving stones.
  de: Eine Straße von einer Tür oder Ritze zu etwas Süßem und feiner Sand zwischen Platten.
control:
  en: Take away the food, wash off the scent trail and seal the gap. An enclosed bait is the last resort. Baking powder does not work.
  de: Entfernen Sie das Futter, wischen Sie die Duftspur weg und dichten Sie den Spalt ab. Eine Köderdose ist das letzte Mittel. Backpulver wirkt nicht.
risk_to_people:
  en: They have no sting and are not a health concern.
  de: Sie haben keinen Stachel und gefährden die Gesundheit nicht.
risk_to_pets:
  en: Harmless, though they raid food bowls. Keep any bait out of reach.
  de: Harmlos, auch wenn sie an Näpfe gehen. Stellen Sie Köder unerreichbar auf.
cause:
  en: One scout finds food and marks the way for the rest, mostly in spring when honeydew is scarce.
  de: Eine Kundschafterin findet Futter und markiert den Weg, vor allem im Frühjahr, wenn Honigtau knapp ist.
duration:
  en: A trail usually fades within 1–2 weeks.
  de: Eine Ameisenstraße versiegt meist in 1–2 Wochen.
professional_help:
  en: Have them identified if they appear in winter, are tiny and yellow, or push out wood crumbs.
  de: Lassen Sie die Art bestimmen, wenn die Tiere im Winter auftreten, winzig und gelb sind oder Holzkrümel auswerfen.
look_alikes:
  - pest_id: pharaoh-ant
    difference: { en: "Amber and only 2 mm, indoors all year", de: "Bernsteingelb, nur 2 mm, ganzjährig im Haus" }
  - pest_id: brown-tree-ant
    difference: { en: "Pale brown in front, darker behind", de: "Vorn hellbraun, hinten dunkler" }
  - pest_id: pavement-ant
    difference: { en: "Slower, with two waist nodes", de: "Langsamer, mit zwei Knoten an der Taille" }
  - pest_id: tapinoma-ant
    difference: { en: "Mixed sizes on very broad trails", de: "Verschieden groß, sehr breite Straßen" }
immediate_steps:
  - id: remove-food
    title: { en: Shut food away, de: Futter wegräumen }
    detail: { en: "Close jam, sugar and the bin, and lift pet bowls.", de: "Verschließen Sie Marmelade, Zucker und Müll und räumen Sie Näpfe weg." }
  - id: trace-trail
    title: { en: Follow the trail, de: Der Straße folgen }
    detail: { en: "Note where the ants enter the room.", de: "Merken Sie sich, wo die Ameisen hereinkommen." }
  - id: wash-trail
    title: { en: Wash the trail away, de: Duftspur wegwischen }
    detail: { en: "Use soapy water daily for a week.", de: "Wischen Sie eine Woche lang täglich mit Spülmittelwasser." }
prevention_steps:
  - id: seal-gaps
    title: { en: Seal the way in, de: Zugang abdichten }
    detail: { en: "Fill cracks at thresholds and pipes with sealant.", de: "Füllen Sie Ritzen an Schwellen und Rohren mit Dichtmasse." }
  - id: trim-plants
    title: { en: Trim plants by the wall, de: Pflanzen zurückschneiden }
    detail: { en: "Branches that touch the house serve as bridges.", de: "Zweige an der Hauswand dienen als Brücke." }
follow_up:
  count_method: sighting
  check_days: [3, 7, 14, 28, 42]
  clear_after_days: 14
  escalate_after_days: 42
  instruction:
    en: Count the ants that pass the entry point in one minute.
    de: Zählen Sie die Ameisen, die in einer Minute am Zugang vorbeilaufen.
  next_step:
    en: Look for a second gap, then put an enclosed bait beside the trail, away from children and pets.
    de: Suchen Sie einen zweiten Spalt und stellen Sie dann eine Köderdose an die Ameisenstraße, fern von Kindern und Haustieren.
