id: carpet-beetle-larva
scientific_name: Anthrenus spp.
taxa: [Anthrenus]
category: textile
verdict: act_soon
legal_status: general
min_size_mm: 2
max_size_mm: 5
adult_id: varied-carpet-beetle
name: { en: Carpet beetle larva, de: Teppichkäferlarve }
aliases:
  en: [woolly bear, carpet beetle grub]
  de: [Anthrenus-Larve, Museumskäferlarve]
search_terms:
  en: [hairy, striped, shed skins, wool, under the bed]
  de: [haarig, gestreift, Häute, Wolle, Bettkasten]
tagline: { en: Eats wool and hair, de: Frisst Wolle }
summary:
  en: Eats wool and fluff. It does not bite.
  de: Frisst Wolle und Flusen. Sie beißt nicht.
appearance:
  en: A stubby, bristly larva of 2–5 mm, banded in light and dark brown, with tufts at the tail. It moves slowly.
  de: Eine gedrungene, borstige Larve von 2–5 mm, hell und dunkel gebändert, mit Haarbüscheln am Ende. Sie bewegt sich langsam.
life_cycle:
  en: It feeds in the dark for many months and moults often. The beetle usually emerges in spring.
  de: Sie frisst viele Monate im Dunkeln und häutet sich oft. Der Käfer schlüpft meist im Frühjahr.
signs:
  en: Empty striped skins in drawers and along skirting boards. Clean-edged holes in wool, with no silk.
  de: Leere gestreifte Häute in Schubladen und an Sockelleisten. Glattrandige Löcher in Wolle, ohne Gespinst.
control:
  en: Vacuum away their food and freeze affected textiles. Moth traps and Trichogramma wasps do nothing against beetles.
  de: Saugen Sie ihr Futter weg und frieren Sie befallene Textilien ein. Mottenfallen und Schlupfwespen wirken nicht gegen Käfer.
risk_to_people:
  en: The bristles can give sensitive people an itchy rash that looks like bites.
  de: Die Borsten können bei Empfindlichen einen juckenden Ausschlag auslösen, der wie Stiche aussieht.
risk_to_pets:
  en: They live on shed fur, never on the animal.
  de: Sie leben von losen Haaren, nie auf dem Tier.
cause:
  en: Hair, feathers and dead insects gather in gaps that a vacuum rarely reaches.
  de: Haare, Federn und tote Insekten sammeln sich in Ritzen, die der Sauger selten erreicht.
duration:
  en: Expect far fewer in 6–8 weeks, and check again next spring.
  de: Nach 6–8 Wochen sind es deutlich weniger. Prüfen Sie im Frühjahr erneut.
professional_help:
  en: Get help if finds do not fall in 8 weeks. The source may be under the floor.
  de: Holen Sie Hilfe, wenn die Funde in 8 Wochen nicht sinken. Die Quelle kann unter dem Boden liegen.
look_alikes:
  - pest_id: bed-bug
    difference: { en: "Flat, smooth and red-brown", de: "Flach, glatt und rotbraun" }
  - pest_id: fur-beetle-larva
    difference: { en: "Long and golden, with one tail brush", de: "Lang und goldbraun, mit Haarschweif" }
  - pest_id: clothes-moth-larva
    difference: { en: "Smooth and cream, in silk tubes", de: "Glatt und cremeweiß, in Gespinströhren" }
  - pest_id: larder-beetle-larva
    difference: { en: "Up to 15 mm, with two rear hooks", de: "Bis 15 mm, mit zwei Haken am Ende" }
immediate_steps:
  - id: vacuum-cracks
    title: { en: Vacuum cracks and edges, de: Ritzen und Ränder saugen }
    detail: { en: "Include the space under the bed, then empty the vacuum outside.", de: "Auch unter dem Bett. Leeren Sie den Sauger danach draußen." }
  - id: treat-textiles
    title: { en: Freeze or wash, de: Einfrieren oder waschen }
    detail: { en: "Give bagged wool 14 days at −18 °C. Wash bedding at 60 °C.", de: "Frieren Sie Wolle verpackt 14 Tage bei −18 °C ein. Waschen Sie Bettzeug bei 60 °C." }
  - id: find-source
    title: { en: Follow the skins, de: Den Häuten folgen }
    detail: { en: "Where most of them lie, look for felt, fur or dead insects.", de: "Wo die meisten liegen, suchen Sie nach Filz, Fell oder toten Insekten." }
prevention_steps:
  - id: store-sealed
    title: { en: Box up woollens, de: Wolle in Boxen lagern }
    detail: { en: "Clean them first, as sweat attracts larvae.", de: "Reinigen Sie sie vorher, denn Schweiß lockt die Larven an." }
  - id: move-furniture
    title: { en: Clean under furniture, de: Unter Möbeln saugen }
    detail: { en: "Once a month keeps hair from building up.", de: "Einmal im Monat genügt, damit sich keine Haare sammeln." }
follow_up:
  count_method: sighting
  check_days: [14, 28, 42, 56, 84]
  clear_after_days: 56
  escalate_after_days: 56
  instruction:
    en: Count live larvae and new skins in the places you cleaned.
    de: Zählen Sie lebende Larven und neue Häute an den gereinigten Stellen.
  next_step:
    en: Check floorboard gaps, the shutter box and the loft for fluff or dead insects.
    de: Prüfen Sie Dielenritzen, Rollladenkasten und Dachboden auf Flusen und tote Insekten.
