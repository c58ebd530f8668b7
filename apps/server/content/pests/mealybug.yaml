id: mealybug
scientific_name: Pseudococcidae, Coccidae
taxa: [Pseudococcidae, Coccidae, Diaspididae, Planococcus, Pseudococcus, Coccus, Saissetia, Parthenolecanium, Pulvinaria]
category: garden
verdict: act_soon
legal_status: general
min_size_mm: 1
max_size_mm: 5
name: { en: Mealybugs and scale, de: Woll- und Schildläuse }
aliases:
  en: [mealybug, scale insect, soft scale]
  de: [Wolllaus, Schmierlaus, Schildlaus]
search_terms:
  en: [white fluff, brown bumps, sticky, orchid, cactus]
  de: [weiße Watte, braune Höcker, klebrig, Orchidee, Kaktus]
tagline: { en: Sticky leaves, de: Klebrige Blätter }
summary:
  en: They slowly weaken plants. Wipe them off every week.
  de: Sie schwächen Pflanzen schleichend. Wischen Sie sie wöchentlich ab.
appearance:
  en: Mealybugs are soft ovals of 1–5 mm in white wax. Scale insects look like brown bumps that you can lift with a fingernail.
  de: Wollläuse sind weich, oval, 1–5 mm lang und mit weißem Wachs bedeckt. Schildläuse wirken wie braune Höcker, die sich mit dem Fingernagel abheben lassen.
life_cycle:
  en: Hundreds of eggs lie under wax or a shield. Only the tiny young travel far. A generation takes 1–3 months.
  de: Hunderte Eier liegen unter Wachs oder Schild. Nur die winzigen Jungtiere wandern weit. Eine Generation dauert 1–3 Monate.
signs:
  en: Cotton-like tufts in leaf joints, sticky leaves and sills, and later a sooty film.
  de: Watteartige Flocken in Blattachseln, klebrige Blätter und Fensterbänke, später ein rußiger Belag.
control:
  en: Their wax sheds water, so remove them by hand and keep repeating. Beneficial insects help with large plants.
  de: Ihr Wachs weist Wasser ab. Entfernen Sie sie deshalb wiederholt von Hand. Bei großen Pflanzen helfen Nützlinge.
risk_to_people:
  en: None. The honeydew can stain furniture.
  de: Keine. Der Honigtau kann Möbel fleckig machen.
risk_to_pets:
  en: None. They cannot live on animals.
  de: Keine. Auf Tieren können sie nicht leben.
cause:
  en: Nearly always a new plant. Warm, dim winter quarters and too much fertiliser favour them.
  de: Fast immer eine neue Pflanze. Warme, dunkle Überwinterung und zu viel Dünger fördern sie.
duration:
  en: Expect 2–3 months of weekly checks.
  de: Rechnen Sie mit 2–3 Monaten wöchentlicher Kontrolle.
professional_help:
  en: Ask a nursery about large or valuable plants that are no better after three months.
  de: Fragen Sie eine Gärtnerei, wenn große oder wertvolle Pflanzen nach drei Monaten noch befallen sind.
look_alikes:
  - pest_id: aphid
    difference: { en: "Pear-shaped with visible legs, on soft shoots", de: "Birnenförmig mit sichtbaren Beinen, an Triebspitzen" }
immediate_steps:
  - id: isolate-plant
    title: { en: Isolate the plant, de: Pflanze isolieren }
    detail: { en: "Wash the outer pot and the sill too, as eggs lie there.", de: "Waschen Sie auch Übertopf und Fensterbank ab, dort liegen Eier." }
  - id: wipe-them-off
    title: { en: Wipe them off, de: Tiere abwischen }
    detail: { en: "Use a damp cloth, and cotton buds for the leaf joints. Repeat weekly.", de: "Nehmen Sie ein feuchtes Tuch und für die Blattachseln Wattestäbchen. Wiederholen Sie das wöchentlich." }
  - id: check-roots
    title: { en: Check the roots, de: Wurzeln prüfen }
    detail: { en: "If you find white wax, rinse them and repot in fresh soil.", de: "Finden Sie weißes Wachs, spülen Sie sie ab und topfen Sie in frische Erde um." }
prevention_steps:
  - id: inspect-before-buying
    title: { en: Inspect before buying, de: Vor dem Kauf hinsehen }
    detail: { en: "Look along leaf veins and under dry sheaths.", de: "Sehen Sie entlang der Blattadern und unter trockenen Hüllblättern nach." }
  - id: go-easy-on-fertiliser
    title: { en: Go easy on fertiliser, de: Sparsam düngen }
    detail: { en: "Soft growth suits them. Give plants a bright spot in winter.", de: "Weiche Triebe kommen ihnen entgegen. Stellen Sie Pflanzen im Winter hell." }
follow_up:
  count_method: sighting
  check_days: [7, 14, 28, 42, 56, 84]
  clear_after_days: 56
  escalate_after_days: 84
  instruction:
    en: Count new tufts or bumps before you wipe them off.
    de: Zählen Sie neue Flocken oder Höcker, bevor Sie sie abwischen.
  next_step:
    en: Cut back infested shoots. Try Cryptolaemus ladybirds for mealybugs, or parasitic wasps for scale.
    de: Schneiden Sie befallene Triebe zurück. Gegen Wollläuse helfen Australische Marienkäfer, gegen Schildläuse Schlupfwespen.
