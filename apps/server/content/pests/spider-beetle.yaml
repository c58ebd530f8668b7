id: spider-beetle
scientific_name: Gibbium psylloides, Niptus hololeucus, Ptinus spp.
taxa: [Gibbium, Gibbium psylloides, Gibbium aequinoctiale, Niptus hololeucus, Ptinus, Mezium]
category: food
verdict: act_soon
legal_status: general
min_size_mm: 2
max_size_mm: 5
name: { en: Spider beetle, de: Kugelkäfer }
aliases:
  en: [golden spider beetle, shiny spider beetle, hump beetle]
  de: [Messingkäfer, Diebkäfer, Buckelkäfer]
search_terms:
  en: [old building, floorboards, renovation, round, shiny]
  de: [Altbau, Dielen, Sanierung, kugelig, Fehlboden]
tagline: { en: Lives in old floors, de: Lebt in Altbauböden }
summary:
  en: It does not bite, but often breeds unseen in old floors.
  de: Er beißt nicht, brütet aber oft unbemerkt in alten Böden.
appearance:
  en: A globe of 2–5 mm, glossy red-brown or with golden hair. Six long legs and long antennae make it look like a spider.
  de: Eine Kugel von 2–5 mm, glänzend rotbraun oder goldgelb behaart. Sechs lange Beine und lange Fühler lassen ihn wie eine Spinne wirken.
life_cycle:
  en: Larvae develop over 3–9 months in chaff, straw or dry food. Adults can live for over a year.
  de: Die Larven entwickeln sich 3–9 Monate in Spreu, Stroh oder Vorräten. Die Käfer können über ein Jahr leben.
signs:
  en: Slow beetles at night along skirting, in ceiling lamps, baths and damp towels.
  de: Langsame Käfer nachts an Sockelleisten, in Deckenlampen, Wannen und feuchten Handtüchern.
control:
  en: Find the source, dry it out and close the joints. Surface sprays do not reach the floor filling.
  de: Finden Sie die Quelle, trocknen Sie sie und schließen Sie Fugen. Sprays erreichen die Deckenfüllung nicht.
risk_to_people:
  en: They do not suck blood. They can soil food and nibble textiles.
  de: Sie saugen kein Blut. Sie können Lebensmittel verunreinigen und Textilien annagen.
risk_to_pets:
  en: None, though they may get into dry food.
  de: Keine, sie können aber ins Trockenfutter geraten.
cause:
  en: Plant-based floor filling, old nests or forgotten food. Moisture from renovation often sets them off.
  de: Pflanzliche Deckenfüllungen, alte Nester oder vergessene Vorräte. Baufeuchte nach einer Sanierung ist oft der Auslöser.
duration:
  en: Weeks if the source is a packet, a year or more if it is the floor.
  de: Wochen, wenn eine Packung die Quelle ist, ein Jahr oder länger beim Fehlboden.
professional_help:
  en: If they come from floors or ceilings, tell your landlord and have a pest controller inspect the cavities.
  de: Kommen sie aus Böden oder Decken, informieren Sie den Vermieter und lassen Sie die Hohlräume vom Fachbetrieb prüfen.
look_alikes:
  - pest_id: bed-bug
    difference: { en: "Flat, with a banded abdomen", de: "Flach, mit quer gestreiftem Hinterleib" }
  - pest_id: castor-bean-tick
    difference: { en: Eight legs and no antennae, de: Acht Beine und keine Fühler }
immediate_steps:
  - id: lay-out-damp-cloths
    title: { en: Lay out damp cloths, de: Feuchte Tücher auslegen }
    detail: { en: "They gather underneath overnight and show you where the source is.", de: "Darunter sammeln sie sich über Nacht und zeigen, wo die Quelle liegt." }
  - id: check-stored-food
    title: { en: Check stored food, de: Vorräte prüfen }
    detail: { en: "Discard what is infested and freeze the rest for 7 days at −18 °C.", de: "Entsorgen Sie Befallenes und frieren Sie den Rest 7 Tage bei −18 °C ein." }
prevention_steps:
  - id: seal-floor-joints
    title: { en: Seal floor joints, de: Bodenfugen abdichten }
    detail: { en: "Close gaps at skirting boards and around pipes.", de: "Schließen Sie Spalten an Sockelleisten und Rohrdurchführungen." }
  - id: keep-floors-dry
    title: { en: Keep floors dry, de: Böden trocken halten }
    detail: { en: "Fix leaks, mop sparingly and air well after building work.", de: "Beheben Sie Lecks, wischen Sie nur nebelfeucht und lüften Sie nach Bauarbeiten gründlich." }
follow_up:
  count_method: trap
  check_days: [7, 14, 28, 56, 112]
  clear_after_days: 56
  escalate_after_days: 56
  instruction:
    en: Put damp cloths in the same places overnight and count the beetles.
    de: Legen Sie über Nacht feuchte Tücher an dieselben Stellen und zählen Sie die Käfer.
  next_step:
    en: Have the floor opened and inspected where the count is highest.
    de: Lassen Sie den Boden dort öffnen und prüfen, wo Sie die meisten zählen.
