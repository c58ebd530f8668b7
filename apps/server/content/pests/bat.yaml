id: bat
scientific_name: Chiroptera
taxa: [Chiroptera, Vespertilionidae, Pipistrellus, Myotis, Eptesicus, Plecotus, Nyctalus, Tadarida]
category: protected
verdict: harmless
legal_status: strict
legal_notice_ids: [strict]
hazards: [droppings]
min_size_mm: 35
max_size_mm: 80
name: { en: Bat, de: Fledermaus }
aliases:
  en: [pipistrelle, big brown bat, little brown bat]
  de: [Zwergfledermaus, Mausohr, Abendsegler]
search_terms:
  en: [dusk, droppings, roof, cladding, roost]
  de: [Dämmerung, Kot, Dach, Rollladenkasten, Quartier]
tagline: { en: Do not touch, de: Nicht anfassen }
summary:
  en: Strictly protected in Germany. Never touch it with bare hands.
  de: In Deutschland streng geschützt. Nie mit bloßen Händen anfassen.
appearance:
  en: A furry body of 35–80 mm with wings of dark skin. Folded up, the smallest would fit in a matchbox.
  de: Pelziger Körper von 35–80 mm mit dunklen Flughäuten. Zusammengefaltet passen die kleinsten in eine Streichholzschachtel.
life_cycle:
  en: Females gather from May to August and usually raise one pup each. In winter they hibernate in cool, quiet places.
  de: Die Weibchen sammeln sich von Mai bis August und ziehen meist je ein Junges auf. Den Winter verschlafen sie an kühlen, ruhigen Orten.
signs:
  en: Dry, glittering droppings heaped under one gap, and animals flying out at dusk.
  de: Trockener, glitzernder Kot gehäuft unter einem Spalt und ausfliegende Tiere in der Dämmerung.
control:
  en: No treatment is needed, and in Germany none is allowed. Bats do not gnaw or build nests. Never seal, light or disturb a roost.
  de: Eine Bekämpfung ist unnötig und in Deutschland verboten. Fledermäuse nagen nicht und bauen keine Nester. Quartiere nie verschließen, beleuchten oder stören.
risk_to_people:
  en: A few carry rabies. Even a tiny bite or scratch needs 15 minutes of soap and water, then a doctor that day. See one as well if you wake with a bat in the room.
  de: Einzelne tragen Tollwut. Waschen Sie Biss oder Kratzer 15 Minuten mit Seife und gehen Sie am selben Tag zum Arzt. Das gilt auch, wenn Sie mit einer Fledermaus im Zimmer aufwachen.
risk_to_pets:
  en: If a pet has caught one, call the vet that day and check its rabies vaccination.
  de: Hat ein Haustier eine gefangen, rufen Sie am selben Tag den Tierarzt an und prüfen Sie die Tollwutimpfung.
cause:
  en: Warm crevices behind cladding and tiles. Young bats stray through tilted windows in late summer.
  de: Warme Spalten hinter Verkleidungen und Ziegeln. Im Spätsommer verirren sich Jungtiere durch gekippte Fenster.
duration:
  en: A stray usually leaves the same evening. Summer colonies move on by autumn.
  de: Ein verirrtes Tier fliegt meist am selben Abend hinaus. Sommerkolonien ziehen bis zum Herbst weiter.
professional_help:
  en: Call a bat helpline for a grounded or injured bat, and the conservation authority before building work.
  de: Rufen Sie bei einem verletzten oder am Boden liegenden Tier den Fledermausschutz an, vor Bauarbeiten die Naturschutzbehörde.
look_alikes:
  - pest_id: house-mouse
    difference: { en: Droppings are dull and scattered about, de: Kot ist matt und liegt verstreut }
immediate_steps:
  - id: check-for-contact
    title: { en: Check for contact, de: Kontakt ausschließen }
    detail: { en: "If anyone was bitten or scratched, or slept in the room, ask a doctor today, before letting the bat out.", de: "Wurde jemand gebissen oder gekratzt oder schlief im Raum, fragen Sie heute einen Arzt, bevor Sie das Tier hinauslassen." }
  - id: open-window-at-dusk
    title: { en: Open the window at dusk, de: Abends das Fenster öffnen }
    detail: { en: "Turn off the light, close the door and keep children and pets out. In winter, call a bat helpline instead.", de: "Löschen Sie das Licht, schließen Sie die Tür und halten Sie Kinder und Tiere fern. Rufen Sie im Winter stattdessen den Fledermausschutz an." }
prevention_steps:
  - id: screen-bedroom-windows
    title: { en: Screen bedroom windows, de: Schlafzimmerfenster schützen }
    detail: { en: "A screen stops strays. Leave the entrance to a roost clear.", de: "Ein Fliegengitter hält Irrgäste ab. Lassen Sie den Einflug zum Quartier frei." }
  - id: wipe-droppings-up-damp
    title: { en: Wipe droppings up damp, de: Kot feucht aufnehmen }
    detail: { en: "Wear gloves and a mask, and do not sweep or vacuum.", de: "Tragen Sie Handschuhe und Maske, fegen und saugen Sie nicht." }
