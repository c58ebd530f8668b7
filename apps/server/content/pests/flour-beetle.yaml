id: flour-beetle
scientific_name: Tribolium confusum, T. castaneum
taxa: [Tribolium, Tribolium confusum, Tribolium castaneum, Tribolium destructor]
category: food
verdict: act_soon
legal_status: general
min_size_mm: 3
max_size_mm: 4
name: { en: Flour beetle, de: Reismehlkäfer }
aliases:
  en: [red flour beetle, confused flour beetle, bran bug]
  de: [Rotbrauner Reismehlkäfer, Amerikanischer Reismehlkäfer]
search_terms:
  en: [flour, semolina, cake mix, pantry, smell]
  de: [Mehl, Grieß, Backmischung, Vorratsschrank, Geruch]
tagline: { en: Taints flour, de: Verdirbt Mehl }
summary:
  en: It spoils flour. Throw out what is infested.
  de: Er verdirbt Mehl. Werfen Sie Befallenes weg.
appearance:
  en: Shiny red-brown and 3–4 mm long, with straight, smooth sides and no snout. The larvae are thin and yellowish.
  de: Glänzend rotbraun, 3–4 mm lang, mit geraden, glatten Seiten und ohne Rüssel. Die Larven sind dünn und gelblich.
life_cycle:
  en: A generation takes 6–12 weeks in a warm kitchen. Adults can live and lay eggs for over a year.
  de: In einer warmen Küche dauert eine Generation 6–12 Wochen. Die Käfer können über ein Jahr leben und Eier legen.
signs:
  en: Beetles left in the sieve, and flour that smells sharp or turns greyish pink.
  de: Käfer bleiben im Sieb zurück, das Mehl riecht stechend oder wird graurosa.
control:
  en: Remove infested food and all flour dust. Sieving is not enough, because eggs pass through.
  de: Entfernen Sie Befallenes und allen Mehlstaub. Sieben genügt nicht, denn Eier fallen hindurch.
risk_to_people:
  en: They do not bite, but their secretions make flour unfit to eat.
  de: Sie beißen nicht, doch ihre Ausscheidungen machen Mehl ungenießbar.
risk_to_pets:
  en: Swallowing a few does no harm. Do not use tainted feed.
  de: Einzelne verschluckte Käfer schaden nicht. Verfüttern Sie nichts Verdorbenes.
cause:
  en: They come in with milled grain and multiply in packets that stay open for months.
  de: Sie kommen mit Mahlprodukten ins Haus und vermehren sich in lange geöffneten Packungen.
duration:
  en: Usually over 4–8 weeks after the last source has gone.
  de: Meist 4–8 Wochen nach dem Entfernen der letzten Quelle vorbei.
professional_help:
  en: After 8 weeks without improvement, or if they come from a bakery in the building.
  de: Nach 8 Wochen ohne Besserung oder wenn sie aus einer Bäckerei im Haus kommen.
look_alikes:
  - pest_id: biscuit-beetle
    difference: { en: "Rounder, with its head hidden", de: "Rundlicher, der Kopf ist verborgen" }
  - pest_id: saw-toothed-grain-beetle
    difference: { en: "Narrower, with toothed sides", de: "Schmaler, mit gezähnten Seiten" }
  - pest_id: grain-weevil
    difference: { en: "Long snout, lives in whole grains", de: "Langer Rüssel, lebt in ganzen Körnern" }
immediate_steps:
  - id: discard-infested-flour
    title: { en: Discard infested flour, de: Befallenes Mehl entsorgen }
    detail: { en: "Check semolina, breadcrumbs and cake mixes too, and use the outside bin.", de: "Prüfen Sie auch Grieß, Paniermehl und Backmischungen und nutzen Sie die Mülltonne draußen." }
  - id: vacuum-before-wiping
    title: { en: Vacuum before wiping, de: "Erst saugen, dann wischen" }
    detail: { en: "Water turns flour dust into a paste that stays in the joints.", de: "Wasser macht aus Mehlstaub einen Teig, der in den Fugen bleibt." }
  - id: freeze-nearby-packets
    title: { en: Freeze nearby packets, de: Nachbarpackungen einfrieren }
    detail: { en: "Seven days at −18 °C kills eggs that you cannot see.", de: "Sieben Tage bei −18 °C töten auch unsichtbare Eier." }
prevention_steps:
  - id: decant-flour-at-once
    title: { en: Decant flour at once, de: Mehl gleich umfüllen }
    detail: { en: "Keep it cool in a rigid container with a seal.", de: "Lagern Sie es kühl in einem festen Behälter mit Dichtung." }
  - id: buy-smaller-bags
    title: { en: Buy smaller bags, de: Kleinere Packungen kaufen }
    detail: { en: "Keep only what you will bake with in two or three months.", de: "Lagern Sie nur, was Sie in zwei bis drei Monaten verbacken." }
follow_up:
  count_method: sighting
  check_days: [7, 14, 28, 56, 84]
  clear_after_days: 42
  escalate_after_days: 56
  instruction:
    en: Count the live beetles around your baking supplies.
    de: Zählen Sie die lebenden Käfer rund um Ihre Backzutaten.
  next_step:
    en: Look inside the grain mill, bread maker and toaster, and under drawer liners.
    de: Sehen Sie in Getreidemühle, Brotbackautomat und Toaster sowie unter Schubladeneinlagen nach.
