id: aphid
scientific_name: Aphididae
taxa: [Aphididae, Aphis, Myzus, Macrosiphum, Brevicoryne]
category: garden
verdict: act_soon
legal_status: general
min_size_mm: 1
max_size_mm: 4
name: { en: Aphid, de: Blattlaus }
aliases:
  en: [greenfly, blackfly, plant lice]
  de: [Blattläuse, Pflanzenlaus, Röhrenblattlaus]
search_terms:
  en: [roses, shoots, sticky leaves, curled leaves, ants]
  de: [Rosen, Triebe, klebrige Blätter, gerollte Blätter, Ameisen]
tagline: { en: Sucks plant sap, de: Saugt Pflanzensaft }
summary:
  en: Rinse them off. Most plants recover well.
  de: Spülen Sie sie ab. Die meisten Pflanzen erholen sich gut.
appearance:
  en: Soft and pear-shaped, 1–4 mm long, green, black or pink, with two small tubes at the rear. Some have wings.
  de: Weich und birnenförmig, 1–4 mm lang, grün, schwarz oder rosa, mit zwei Röhrchen am Hinterleib. Manche haben Flügel.
life_cycle:
  en: In summer females bear live young without mating, and these breed after about 10 days. Most species overwinter as eggs.
  de: Im Sommer gebären die Weibchen ohne Paarung Junge, die sich nach etwa 10 Tagen selbst vermehren. Die meisten Arten überwintern als Ei.
signs:
  en: Crowded shoot tips, curled and sticky leaves, white skins and visiting ants.
  de: Dicht besetzte Triebspitzen, gerollte und klebrige Blätter, weiße Häute und Ameisenbesuch.
control:
  en: Rinse or wipe them off and let ladybirds and hoverflies do the rest. Indoors, lacewing larvae help. Household insecticides do not belong on plants.
  de: Spülen oder streifen Sie sie ab, den Rest erledigen Marienkäfer und Schwebfliegen. Drinnen helfen Florfliegenlarven. Haushaltsinsektizide gehören nicht auf Pflanzen.
risk_to_people:
  en: None. Herbs and salad are fine to eat after washing.
  de: Keine. Kräuter und Salat sind nach dem Waschen essbar.
risk_to_pets:
  en: None. They live only on plants.
  de: Keine. Sie leben nur auf Pflanzen.
cause:
  en: Winged females settle on soft growth, especially on overfed or thirsty plants.
  de: Geflügelte Weibchen besiedeln weiche Triebe, besonders an überdüngten oder durstigen Pflanzen.
duration:
  en: Usually 2–4 weeks. Outdoors, predators catch up by midsummer.
  de: Meist 2–4 Wochen. Draußen holen die Fressfeinde bis zum Hochsommer auf.
professional_help:
  en: Ask a garden adviser if a young tree is stunted year after year.
  de: Fragen Sie eine Gartenberatung, wenn ein junger Baum Jahr für Jahr kümmert.
look_alikes:
  - pest_id: spider-mite
    difference: { en: "Tiny dots in fine webs", de: "Winzige Punkte in feinen Gespinsten" }
  - pest_id: thrips
    difference: { en: "Thin slivers that leave silver patches", de: "Dünne Striche, silbrige Blattflecken" }
  - pest_id: mealybug
    difference: { en: "White fluff or brown bumps", de: "Weiße Watte oder braune Höcker" }
immediate_steps:
  - id: rinse-plant
    title: { en: Rinse the shoots, de: Triebe abbrausen }
    detail: { en: "Include the undersides of leaves, and repeat every 3 days.", de: "Auch die Blattunterseiten. Wiederholen Sie das alle 3 Tage." }
  - id: prune-tips
    title: { en: Cut off curled tips, de: Gekräuselte Spitzen kappen }
    detail: { en: "Water does not reach the aphids inside them.", de: "Wasser erreicht die Läuse darin nicht." }
  - id: isolate-plant
    title: { en: Set potted plants apart, de: Topfpflanzen trennen }
    detail: { en: "Check the neighbouring pots as you do.", de: "Prüfen Sie dabei auch die Nachbartöpfe." }
prevention_steps:
  - id: feed-sparingly
    title: { en: Feed sparingly, de: Sparsam düngen }
    detail: { en: "Too much nitrogen makes the soft growth they like.", de: "Zu viel Stickstoff erzeugt die weichen Triebe, die sie mögen." }
  - id: attract-predators
    title: { en: Plant for their enemies, de: Nützlinge anlocken }
    detail: { en: "Flowering dill, yarrow and marigolds feed hoverflies.", de: "Blühender Dill, Schafgarbe und Ringelblumen ernähren Schwebfliegen." }
follow_up:
  count_method: sighting
  check_days: [3, 7, 14, 28, 42]
  clear_after_days: 14
  escalate_after_days: 42
  instruction:
    en: Count the shoots that still have aphids on them.
    de: Zählen Sie die Triebe, an denen noch Blattläuse sitzen.
  next_step:
    en: Release lacewing larvae, and move pots away from ant trails.
    de: Setzen Sie Florfliegenlarven aus und stellen Sie Töpfe abseits von Ameisenstraßen.
