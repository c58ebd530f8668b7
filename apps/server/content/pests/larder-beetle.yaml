id: larder-beetle
scientific_name: Dermestes lardarius
taxa: [Dermestes lardarius, Dermestes]
category: food
verdict: act_soon
legal_status: general
min_size_mm: 7
max_size_mm: 9
name: { en: Larder beetle, de: Speckkäfer }
aliases:
  en: [bacon beetle, hide beetle]
  de: [Gemeiner Speckkäfer]
search_terms:
  en: [pale band, pet food, cured meat, dead mouse, cooker]
  de: [helle Binde, Tierfutter, Schinken, tote Maus, Herd]
tagline: { en: Eats animal remains, de: Frisst Tierisches }
summary:
  en: Several at once point to old pet food or a dead animal.
  de: Mehrere Käfer deuten auf altes Tierfutter oder ein totes Tier.
appearance:
  en: A black, oval beetle of 7–9 mm. A broad buff band with six dark dots crosses the front of the wing cases.
  de: Ein schwarzer, ovaler Käfer von 7–9 mm. Vorn auf den Flügeldecken liegt eine breite gelbgraue Binde mit sechs dunklen Punkten.
life_cycle:
  en: The bristly larvae feed for about 2 months, then bore into wood or cork to pupate.
  de: Die borstigen Larven fressen etwa 2 Monate und bohren sich dann zum Verpuppen in Holz oder Kork.
signs:
  en: Beetles by the cooker or pet bowl, dark hairy larvae and their empty skins.
  de: Käfer an Herd oder Napf, dunkle haarige Larven und ihre leeren Häute.
control:
  en: Find and remove what they feed on, then clean off all grease. A single beetle in spring may have flown in.
  de: Finden und entfernen Sie ihre Nahrung und beseitigen Sie alle Fettreste. Ein einzelner Käfer im Frühjahr kann zugeflogen sein.
risk_to_people:
  en: They do not bite. Larval bristles can irritate the skin and gut, so discard infested food.
  de: Sie beißen nicht. Larvenborsten können Haut und Darm reizen. Entsorgen Sie Befallenes.
risk_to_pets:
  en: They breed in dry food and chews. Do not feed infested ones.
  de: Sie vermehren sich in Trockenfutter und Kauartikeln. Verfüttern Sie Befallenes nicht.
cause:
  en: Spilt pet food, grease, dead flies in the loft or a dead mouse or bird.
  de: Verstreutes Tierfutter, Fett, tote Fliegen auf dem Dachboden oder eine tote Maus oder ein Vogel.
duration:
  en: About 6–8 weeks once the source has gone.
  de: Etwa 6–8 Wochen, nachdem die Quelle weg ist.
professional_help:
  en: Get help if the source lies in a wall or chimney, or finds continue after 8 weeks.
  de: Holen Sie Hilfe, wenn die Quelle in Wand oder Kamin liegt oder die Funde nach 8 Wochen anhalten.
look_alikes:
  - pest_id: fur-beetle
    difference: { en: "Smaller, with no pale band", de: "Kleiner, ohne helle Binde" }
  - pest_id: mealworm-beetle
    difference: { en: "Twice as long and evenly dark", de: "Doppelt so lang, einfarbig dunkel" }
immediate_steps:
  - id: find-source
    title: { en: Find the source, de: Quelle finden }
    detail: { en: "Check pet food, chews and cured meat, and bin infested items outside.", de: "Prüfen Sie Futter, Kauartikel und Räucherwaren. Befallenes kommt draußen in die Tonne." }
  - id: clean-grease
    title: { en: Clean behind the cooker, de: Hinter dem Herd reinigen }
    detail: { en: "Wash off grease and vacuum crumbs, unless there are mouse droppings.", de: "Waschen Sie Fett ab und saugen Sie Krümel, sofern dort kein Mäusekot liegt." }
  - id: remove-carcass
    title: { en: Remove any dead animal, de: Totes Tier entfernen }
    detail: { en: "Air the room for 30 minutes. In gloves and a mask, soak it with cleaner and bag it.", de: "Lüften Sie 30 Minuten. Tragen Sie Handschuhe und Maske, tränken Sie es mit Reiniger und tüten Sie es ein." }
prevention_steps:
  - id: seal-pet-food
    title: { en: Seal pet food, de: Tierfutter verschließen }
    detail: { en: "Use a rigid tub and wash it before refilling.", de: "Nehmen Sie eine feste Tonne und spülen Sie sie vor dem Nachfüllen." }
  - id: clear-dead-insects
    title: { en: Clear dead insects, de: Tote Insekten entfernen }
    detail: { en: "Do lamp shades and loft windows each spring.", de: "Reinigen Sie jedes Frühjahr Lampenschalen und Dachfenster." }
follow_up:
  count_method: sighting
  check_days: [7, 14, 28, 42, 56, 84]
  clear_after_days: 56
  escalate_after_days: 56
  instruction:
    en: Count the beetles and larvae, and note the room.
    de: Zählen Sie Käfer und Larven und notieren Sie den Raum.
  next_step:
    en: Look under the kitchen units and in the loft, and have the chimney checked.
    de: Sehen Sie unter der Küchenzeile und auf dem Dachboden nach und lassen Sie den Kamin prüfen.
