id: drain-fly
scientific_name: Psychodidae
taxa: [Psychodidae, Clogmia, Psychoda]
category: hygiene
verdict: nuisance
legal_status: general
min_size_mm: 2
max_size_mm: 5
name: { en: Drain fly, de: Schmetterlingsmücke }
aliases:
  en: [moth fly, sewer gnat, sink fly, filter fly]
  de: [Abortfliege, Abflussfliege, Gullyfliege]
search_terms:
  en: [drain, shower, bathroom wall, heart-shaped, furry]
  de: [Abfluss, Dusche, Badwand, herzförmig, pelzig]
tagline: { en: Breeds in drains, de: Lebt im Abfluss }
summary:
  en: A drain needs scrubbing. The flies do not bite.
  de: Ein Abfluss muss gereinigt werden. Die Mücken stechen nicht.
appearance:
  en: A furry grey fly of 2–5 mm, like a tiny moth. Its wings form a heart at rest, and it flies in short hops.
  de: Eine pelzige graue Mücke von 2–5 mm, wie eine winzige Motte. Die Flügel bilden in Ruhe ein Herz. Sie fliegt in kurzen Sprüngen.
life_cycle:
  en: The larvae feed on slime inside pipes and become flies in 2–3 weeks.
  de: Die Larven fressen den Belag in Rohren und werden in 2–3 Wochen zu Mücken.
signs:
  en: Flies sitting still on tiles, and thin dark larvae in the shower tray or toilet.
  de: Reglose Mücken auf den Fliesen und dünne dunkle Larven in Dusche oder Toilette.
control:
  en: Brush out the slime. Bleach runs past it, and insecticide must never go down a drain. Never mix cleaners.
  de: Bürsten Sie den Belag heraus. Chlorreiniger läuft daran vorbei, und Insektizid gehört nie in den Abfluss. Mischen Sie keine Reiniger.
risk_to_people:
  en: Harmless in a home, though they can carry germs from the drain.
  de: Im Haushalt harmlos, auch wenn sie Keime aus dem Abfluss tragen können.
risk_to_pets:
  en: None. They neither bite nor infest animals.
  de: Keine. Sie stechen nicht und befallen keine Tiere.
cause:
  en: Hair and soap build up in a trap, or a rarely used drain stands stagnant.
  de: Haare und Seife sammeln sich im Siphon, oder in einem selten genutzten Abfluss steht das Wasser.
duration:
  en: About 2–3 weeks after a thorough clean.
  de: Etwa 2–3 Wochen nach gründlicher Reinigung.
professional_help:
  en: Call a plumber if they last 6 weeks or you smell sewage. A pipe may be leaking.
  de: Rufen Sie einen Installateur, wenn sie 6 Wochen bleiben oder es nach Kanal riecht. Ein Rohr kann undicht sein.
look_alikes:
  - pest_id: fruit-fly
    difference: { en: "Smooth and tan, with red eyes", de: "Glatt und gelbbraun, rote Augen" }
  - pest_id: fungus-gnat
    difference: { en: "Slender and black, near plants", de: "Schlank und schwarz, an Pflanzen" }
  - pest_id: scuttle-fly
    difference: { en: "Humped, and runs in jerks", de: "Buckelig, rennt ruckartig" }
  - pest_id: webbing-clothes-moth
    difference: { en: "Narrow golden wings", de: "Schmale goldene Flügel" }
immediate_steps:
  - id: find-drain
    title: { en: Find the drain, de: Abfluss ermitteln }
    detail: { en: "Stand a glass over each one overnight and see where flies collect.", de: "Stülpen Sie über Nacht je ein Glas darüber und sehen Sie, wo sich Mücken sammeln." }
  - id: scrub-drain
    title: { en: Scrub the trap, de: Siphon ausbürsten }
    detail: { en: "In gloves, brush the pipe and overflow, then flush with hot tap water.", de: "Bürsten Sie Rohr und Überlauf mit Handschuhen und spülen Sie mit heißem Leitungswasser nach." }
prevention_steps:
  - id: flush-drains
    title: { en: Run unused drains weekly, de: Abflüsse wöchentlich spülen }
    detail: { en: "Remember the guest toilet and the cellar floor drain.", de: "Denken Sie an Gäste-WC und Bodenablauf im Keller." }
  - id: fit-strainer
    title: { en: Use a hair strainer, de: Haarsieb einsetzen }
    detail: { en: "Empty it after each shower.", de: "Leeren Sie es nach jedem Duschen." }
follow_up:
  count_method: sighting
  check_days: [7, 14, 21, 42]
  clear_after_days: 21
  escalate_after_days: 42
  instruction:
    en: Count the flies on the walls around the drain, then wipe them away.
    de: Zählen Sie die Mücken an den Wänden um den Abfluss und wischen Sie sie weg.
  next_step:
    en: Check for standing water under the shower tray and at the washing machine outlet.
    de: Suchen Sie stehendes Wasser unter der Duschwanne und am Ablauf der Waschmaschine.
