id: scuttle-fly
scientific_name: Phoridae
taxa: [Phoridae, Megaselia, Dohrniphora]
category: hygiene
verdict: act_soon
legal_status: general
min_size_mm: 1
max_size_mm: 4
name: { en: Scuttle fly, de: Buckelfliege }
aliases:
  en: [phorid fly, humpbacked fly, coffin fly]
  de: [Rennfliege, Phoride]
search_terms:
  en: [runs, drain, broken pipe, rotting, terrarium]
  de: [rennt, Abfluss, Rohrbruch, Fäulnis, Terrarium]
tagline: { en: Runs before flying, de: Läuft ruckartig }
summary:
  en: Something is rotting nearby, possibly at a broken drain.
  de: In der Nähe fault etwas, womöglich an einem defekten Abfluss.
appearance:
  en: A tan to black fly of 1–4 mm with a humped back and small dark eyes. It runs in jerks before taking off.
  de: Eine gelbbraune bis schwarze Fliege von 1–4 mm mit Buckel und kleinen dunklen Augen. Sie rennt ruckartig, bevor sie auffliegt.
life_cycle:
  en: Larvae live in wet, decaying matter and become flies in 2–5 weeks.
  de: Die Larven leben in nassem, faulendem Material und werden in 2–5 Wochen zu Fliegen.
signs:
  en: Small flies dashing over worktops, even with no fruit about.
  de: Kleine Fliegen, die über Arbeitsflächen flitzen, auch ohne Obst.
control:
  en: Only removing the breeding site works. Sprays and bleach leave the larvae in place.
  de: Nur das Beseitigen der Brutstätte hilft. Sprays und Chlorreiniger erreichen die Larven nicht.
risk_to_people:
  en: They can carry germs from sewage to food. Keep wounds covered.
  de: Sie können Keime aus Abwasser auf Essen tragen. Decken Sie Wunden ab.
risk_to_pets:
  en: They may lay on wounds, reptile eggs and weak terrarium animals.
  de: Sie können Eier an Wunden, Reptiliengelege und schwache Terrarientiere legen.
cause:
  en: Drain sludge, forgotten food, a carcass or sewage under the floor.
  de: Abflussschlamm, vergessenes Essen, ein Kadaver oder Abwasser unter dem Boden.
duration:
  en: They vanish 2–3 weeks after the source is gone.
  de: Sie verschwinden 2–3 Wochen, nachdem die Quelle beseitigt ist.
professional_help:
  en: If flies still come after four weeks, ask for a camera survey of the drains.
  de: Kommen nach vier Wochen noch Fliegen, lassen Sie die Leitungen mit einer Kamera prüfen.
look_alikes:
  - pest_id: fruit-fly
    difference: { en: Red eyes; hovers at fruit, de: Rote Augen; schwebt um Obst }
  - pest_id: fungus-gnat
    difference: { en: Slender and long-legged; from plant pots, de: Schlank und langbeinig; aus Blumentöpfen }
  - pest_id: drain-fly
    difference: { en: "Furry, heart-shaped wings", de: "Pelzige, herzförmige Flügel" }
immediate_steps:
  - id: find-what-is-rotting
    title: { en: Find what is rotting, de: Fäulnis suchen }
    detail: { en: "Check under bins and appliances, and in the potato bag.", de: Sehen Sie unter Eimer und Geräte und in den Kartoffelsack. }
  - id: test-drains
    title: { en: Test the drains, de: Abflüsse testen }
    detail: { en: Tape a clear bag over each one overnight., de: Kleben Sie über Nacht je einen klaren Beutel darüber. }
  - id: scrub-out-sludge
    title: { en: Scrub out sludge, de: Schlamm ausbürsten }
    detail: { en: Clean the trap with a brush and hot water., de: Reinigen Sie den Siphon mit Bürste und heißem Wasser. }
prevention_steps:
  - id: wash-bins-weekly
    title: { en: Wash bins weekly, de: Eimer wöchentlich spülen }
    detail: { en: Let them dry before lining them., de: Lassen Sie sie vor dem Einlegen des Beutels trocknen. }
  - id: keep-drain-traps-full
    title: { en: Keep drain traps full, de: Siphons gefüllt halten }
    detail: { en: Pour water into unused floor drains every week., de: Gießen Sie jede Woche Wasser in ungenutzte Bodenabläufe. }
follow_up:
  count_method: trap
  check_days: [7, 14, 21, 28]
  clear_after_days: 21
  escalate_after_days: 28
  instruction:
    en: Count new flies on a sticky card in the worst room.
    de: Zählen Sie neue Fliegen auf einer Klebetafel im am stärksten betroffenen Raum.
  next_step:
    en: Have a plumber look for a cracked waste pipe.
    de: Lassen Sie einen Installateur nach einem undichten Abwasserrohr suchen.
