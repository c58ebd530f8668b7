id: blow-fly
scientific_name: Calliphora, Lucilia
taxa: [Calliphoridae, Calliphora, Lucilia, Phormia regina, Protophormia terraenovae]
category: hygiene
verdict: act_soon
legal_status: general
min_size_mm: 8
max_size_mm: 14
name: { en: Blow fly, de: Schmeißfliege }
aliases:
  en: [bluebottle, greenbottle, bottle fly, blowfly]
  de: [Goldfliege, Brummer, Blaue Fleischfliege]
search_terms:
  en: [metallic, bin, dead animal, smell, buzzing]
  de: [metallisch, Mülltonne, Kadaver, Gestank, brummt]
tagline: { en: Find the source, de: Quelle suchen }
summary:
  en: One is a stray. Many at once mean meat waste or a dead animal.
  de: Eine ist ein Irrgast. Viele deuten auf Fleischabfall oder ein totes Tier.
appearance:
  en: A stout, loud fly of 8–14 mm with a metallic blue or green body and red-brown eyes.
  de: Kräftige, laute Fliege von 8–14 mm mit metallisch blauem oder grünem Körper und rotbraunen Augen.
life_cycle:
  en: Eggs on meat hatch within a day. The maggots crawl off to pupate, and flies emerge after 2–3 weeks.
  de: Aus Eiern an Fleisch schlüpfen binnen eines Tages Maden. Sie wandern zum Verpuppen ab, nach 2–3 Wochen fliegt die nächste Generation.
signs:
  en: A sudden crowd at one window, brown pupae along the skirting, sometimes a smell of decay.
  de: Plötzlich viele an einem Fenster, braune Puppen an den Leisten, manchmal Verwesungsgeruch.
control:
  en: Remove what they bred in and let the flies out. Spray does not reach the source.
  de: Entfernen Sie die Brutquelle und lassen Sie die Fliegen hinaus. Spray erreicht die Ursache nicht.
risk_to_people:
  en: They carry gut bacteria onto food. Cover wounds, and discard food with eggs on it.
  de: Sie tragen Darmkeime auf Speisen. Decken Sie Wunden ab und werfen Sie Speisen mit Eiern weg.
risk_to_pets:
  en: They lay eggs in wounds and soiled fur, especially on rabbits. Maggots on a pet need a vet at once.
  de: Sie legen Eier in Wunden und verschmutztes Fell, besonders bei Kaninchen. Mit Maden am Tier sofort zum Tierarzt.
cause:
  en: Meat scraps, wet pet food, or a dead mouse or bird in a cavity or chimney.
  de: Fleischreste, Nassfutter oder eine tote Maus oder ein Vogel in Hohlraum oder Kamin.
duration:
  en: The last flies hatch 2–3 weeks after the source has gone.
  de: Die letzten Fliegen schlüpfen 2–3 Wochen nach dem Entfernen der Quelle.
professional_help:
  en: If a carcass is out of reach, or flies keep coming after four weeks.
  de: Wenn ein Kadaver unerreichbar ist oder nach vier Wochen noch Fliegen kommen.
look_alikes:
  - pest_id: cluster-fly
    difference: { en: "Dull and sluggish, with golden hairs", de: "Matt und träge, mit goldenen Härchen" }
  - pest_id: house-fly
    difference: { en: "Smaller and grey, with four stripes", de: "Kleiner und grau, mit vier Streifen" }
immediate_steps:
  - id: find-source
    title: { en: Find the source, de: Quelle finden }
    detail: { en: "Check bins, pet bowls, mouse traps and the fireplace.", de: "Prüfen Sie Mülleimer, Näpfe, Mausefallen und den Kamin." }
  - id: remove-it-safely
    title: { en: Remove it safely, de: Sicher entsorgen }
    detail: { en: "Air for 30 minutes and wear gloves and a mask. Wet a carcass with cleaner and bag it. Never vacuum it.", de: "Lüften Sie 30 Minuten, tragen Sie Handschuhe und Maske. Benetzen Sie einen Kadaver mit Reiniger und tüten Sie ihn ein. Nie aufsaugen." }
  - id: cover-food
    title: { en: Cover food, de: Speisen abdecken }
    detail: { en: "Keep meat and fish in the fridge, and wipe worktops before cooking.", de: "Stellen Sie Fleisch und Fisch kalt und wischen Sie Arbeitsflächen vor dem Kochen ab." }
prevention_steps:
  - id: wrap-meat-scraps
    title: { en: Wrap meat scraps, de: Fleischreste einwickeln }
    detail: { en: "Keep the bin shut and shaded, and wash it after collection.", de: "Halten Sie die Tonne geschlossen im Schatten und spülen Sie sie nach der Leerung." }
  - id: screen-kitchen-window
    title: { en: Screen the kitchen window, de: Küchenfenster schützen }
    detail: { en: "An insect screen stops females following the smell indoors.", de: "Ein Fliegengitter verhindert, dass Weibchen dem Geruch ins Haus folgen." }
follow_up:
  count_method: sighting
  check_days: [3, 7, 14, 21, 28]
  clear_after_days: 14
  escalate_after_days: 28
  instruction:
    en: Count the flies at the windows around midday.
    de: Zählen Sie mittags die Fliegen an den Fenstern.
  next_step:
    en: Keep doors shut to find the room they come from, then have its cavities checked.
    de: Schließen Sie die Türen, um den Ursprungsraum zu finden, und lassen Sie dort Hohlräume prüfen.
