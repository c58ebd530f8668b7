id: house-cricket
scientific_name: Acheta domesticus
taxa: [Acheta domesticus, Gryllodes sigillatus]
category: hygiene
verdict: nuisance
legal_status: general
min_size_mm: 16
max_size_mm: 20
name: { en: House cricket, de: Heimchen }
aliases:
  en: [cricket, feeder cricket]
  de: [Hausgrille, Grille, Futtergrille]
search_terms:
  en: [chirping, night, fridge, reptile food, jumps]
  de: [Zirpen, nachts, Kühlschrank, Futtertier, springt]
tagline: { en: Chirps at night, de: Zirpt nachts }
summary:
  en: Loud, but usually just one stray.
  de: Laut, aber meist nur ein einzelner Ausreißer.
appearance:
  en: Straw-brown, 16–20 mm, with thick jumping legs, long antennae and dark bands on the head.
  de: Strohbraun, 16–20 mm, mit kräftigen Sprungbeinen, langen Fühlern und dunklen Kopfbinden.
life_cycle:
  en: It breeds only in warm, moist places, maturing in 2–3 months. Only males chirp.
  de: Es vermehrt sich nur an feuchtwarmen Orten und ist nach 2–3 Monaten erwachsen. Nur Männchen zirpen.
signs:
  en: Chirping behind appliances that stops as you approach.
  de: Zirpen hinter Geräten, das beim Näherkommen verstummt.
control:
  en: Lure it out and take away food and water. No spray is needed.
  de: Locken Sie es heraus und entziehen Sie Futter und Wasser. Spray ist nicht nötig.
risk_to_people:
  en: It costs you sleep and may nibble uncovered food.
  de: Es raubt den Schlaf und knabbert an offenen Lebensmitteln.
risk_to_pets:
  en: Harmless. Keep insecticide away from terrariums.
  de: Harmlos. Halten Sie Insektizide von Terrarien fern.
cause:
  en: It escaped from reptile food or came in from the autumn cold.
  de: Es ist als Futtertier entkommen oder vor der Herbstkälte geflohen.
duration:
  en: A few nights with a trap. Left alone, it lives about two months.
  de: Mit Falle wenige Nächte. Sonst lebt es etwa zwei Monate.
professional_help:
  en: Call a pest controller if young ones still appear after six weeks.
  de: Rufen Sie einen Schädlingsbekämpfer, wenn nach sechs Wochen noch Jungtiere auftauchen.
look_alikes:
  - pest_id: german-cockroach
    difference: { en: "Flat and silent, with no jumping legs", de: "Flach und stumm, ohne Sprungbeine" }
immediate_steps:
  - id: lay-out-lure
    title: { en: Lay out a lure, de: Köder auslegen }
    detail: { en: "Leave apple in a cardboard tube overnight, then tip the cricket into a jar.", de: Legen Sie nachts Apfel in eine Papprolle und kippen Sie das Tier morgens in ein Glas. }
  - id: remove-food-and-water
    title: { en: Remove food and water, de: Futter und Wasser entziehen }
    detail: { en: Dry the sink and sweep behind the fridge., de: Trocknen Sie die Spüle und fegen Sie hinter dem Kühlschrank. }
prevention_steps:
  - id: secure-feeder-boxes
    title: { en: Secure feeder boxes, de: Futterdosen sichern }
    detail: { en: "Open them only inside a tall, smooth tub.", de: "Öffnen Sie sie nur in einer hohen, glatten Wanne." }
  - id: close-door-gaps
    title: { en: Close door gaps, de: Türspalten schließen }
    detail: { en: Fit brush strips before autumn., de: Bringen Sie vor dem Herbst Bürstendichtungen an. }
follow_up:
  count_method: sighting
  check_days: [3, 7, 14, 42]
  clear_after_days: 14
  escalate_after_days: 42
  instruction:
    en: Count the crickets you see or hear in one evening.
    de: Zählen Sie die Heimchen, die Sie an einem Abend sehen oder hören.
  next_step:
    en: Put sticky insect traps beside warm appliances.
    de: Stellen Sie Insektenklebefallen neben warme Geräte.
