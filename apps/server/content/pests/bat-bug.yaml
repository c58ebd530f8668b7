id: bat-bug
scientific_name: Cimex pipistrelli, C. hirundinis, C. columbarius
taxa: [Cimex pipistrelli, Cimex hirundinis, Cimex columbarius, Cimex adjunctus, Cimex pilosellus, Cimex vicarius, Oeciacus]
category: hygiene
verdict: act_soon
legal_status: general
legal_notice_ids: [protected-host]
min_size_mm: 3
max_size_mm: 6
name: { en: Bat bug, de: Fledermauswanze }
aliases:
  en: [martin bug, swallow bug, pigeon bug]
  de: [Schwalbenwanze, Taubenwanze, Vogelwanze]
search_terms:
  en: [roost, nest, attic, ceiling, bites]
  de: [Quartier, Nest, Dachboden, Zimmerdecke, Stiche]
tagline: { en: Strays from roosts, de: Kommt aus Nestern }
summary:
  en: A bed bug relative from a roost or nest, which must stay untouched.
  de: Eine Verwandte der Bettwanze. Quartier oder Nest müssen unberührt bleiben.
appearance:
  en: Flat, brown, wingless and 3–6 mm long. Only a microscope separates it from a bed bug.
  de: Flach, braun, flügellos und 3–6 mm lang. Von der Bettwanze ist sie nur unter dem Mikroskop zu trennen.
life_cycle:
  en: It breeds beside bats or birds and wanders when they leave. It rarely breeds on human blood.
  de: Sie vermehrt sich bei Fledermäusen oder Vögeln und wandert nach deren Abzug. Mit Menschenblut vermehrt sie sich kaum.
signs:
  en: Bugs on ceilings and window frames, while the bed seams are clean.
  de: Wanzen an Decken und Fensterrahmen, während die Bettnähte sauber sind.
control:
  en: Have it identified and close the gaps on the room side. Use no sprays or foggers, least of all at the roost.
  de: Lassen Sie sie bestimmen und schließen Sie Spalten auf der Raumseite. Keine Sprays oder Vernebler, erst recht nicht am Quartier.
risk_to_people:
  en: Bites itch, but are not known to spread disease.
  de: Die Stiche jucken, übertragen aber nach heutigem Wissen keine Krankheiten.
risk_to_pets:
  en: It may bite pets, especially cage birds.
  de: Sie kann Haustiere stechen, vor allem Ziervögel.
cause:
  en: Bats, martins or pigeons have left their place on the building.
  de: Fledermäuse, Schwalben oder Tauben haben ihren Platz am Haus verlassen.
duration:
  en: Strays can appear for several months.
  de: Einzelne Tiere können mehrere Monate lang auftauchen.
professional_help:
  en: Ask a pest controller to identify it, and the nature conservation authority before any work near the roost.
  de: Lassen Sie die Art vom Fachbetrieb bestimmen und fragen Sie vor Arbeiten am Quartier die Naturschutzbehörde.
look_alikes:
  - pest_id: bed-bug
    difference: { en: Lives in bed seams and leaves black dots there, de: Lebt in Bettnähten und hinterlässt dort schwarze Punkte }
immediate_steps:
  - id: keep-specimen
    title: { en: Keep a specimen, de: Ein Tier aufheben }
    detail: { en: "Put it in a sealed jar for an expert, uncrushed.", de: Geben Sie es unzerdrückt in ein Schraubglas für Fachleute. }
  - id: check-bed
    title: { en: Check the bed, de: Bett prüfen }
    detail: { en: Black dots in the seams suggest bed bugs. Wash bedding at 60 °C., de: Schwarze Punkte in den Nähten sprechen für Bettwanzen. Waschen Sie Bettzeug bei 60 °C. }
  - id: vacuum-up-strays
    title: { en: Vacuum up strays, de: Irrläufer absaugen }
    detail: { en: "Do so only in your living space, never at the roost, and bin the sealed bag outside.", de: "Saugen Sie nur in Wohnräumen, nie am Quartier, und entsorgen Sie den Beutel verschlossen draußen." }
prevention_steps:
  - id: seal-room-side
    title: { en: Seal the room side, de: Raumseite abdichten }
    detail: { en: Close gaps at ceiling lights and beams. The animals' own entrance must stay open., de: Schließen Sie Spalten an Lampen und Balken. Der Einflug der Tiere muss offen bleiben. }
  - id: move-bed
    title: { en: Move the bed, de: Bett abrücken }
    detail: { en: Keep it clear of the wall next to the nest., de: "Halten Sie Abstand zur Wand, an der das Nest liegt." }
follow_up:
  count_method: trap
  check_days: [7, 14, 28, 56]
  clear_after_days: 56
  escalate_after_days: 28
  instruction:
    en: Count bugs in interceptor cups under the bed legs.
    de: Zählen Sie die Wanzen in Fangschalen unter den Bettfüßen.
  next_step:
    en: Have the rooms treated professionally, as agreed with the conservation authority.
    de: Lassen Sie die Wohnräume in Absprache mit der Naturschutzbehörde fachgerecht behandeln.
