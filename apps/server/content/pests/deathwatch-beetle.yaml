id: deathwatch-beetle
scientific_name: Xestobium rufovillosum
taxa: [Xestobium rufovillosum]
category: wood
verdict: act_soon
legal_status: general
min_size_mm: 5
max_size_mm: 9
name: { en: Deathwatch beetle, de: Gescheckter Nagekäfer }
aliases:
  en: [death watch beetle]
  de: [Bunter Nagekäfer, Totenuhr, Bunter Pochkäfer]
search_terms:
  en: [oak beams, tapping, old house, damp timber]
  de: [Eichenbalken, Klopfen, Fachwerk, feuchtes Holz]
tagline: { en: Taps in old oak, de: Klopft in Eichenholz }
summary:
  en: It points to damp, decaying timber. Have the beams surveyed.
  de: Er zeigt feuchtes, pilzbefallenes Holz an. Lassen Sie die Balken prüfen.
appearance:
  en: A stout, dark brown beetle of 5–9 mm with patches of yellowish hair and a hidden head.
  de: Ein gedrungener, dunkelbrauner Käfer von 5–9 mm mit gelblichen Haarflecken und verdecktem Kopf.
life_cycle:
  en: Larvae tunnel for 3–10 years in wood softened by fungus. Adults emerge from March to June.
  de: Die Larven bohren 3–10 Jahre in pilzgeschädigtem Holz. Die Käfer schlüpfen von März bis Juni.
signs:
  en: Round holes of 3–4 mm, bun-shaped pellets and bursts of tapping on spring nights.
  de: Runde Löcher von 3–4 mm, linsenförmiger Kot und Klopfserien in Frühlingsnächten.
control:
  en: Stop the damp and repair the timber. Surface treatments do not reach the larvae.
  de: Beheben Sie die Feuchte und lassen Sie das Holz instand setzen. Anstriche erreichen die Larven nicht.
risk_to_people:
  en: It does not bite, but beam ends can be hollow behind a sound surface.
  de: Er beißt nicht, doch Balkenköpfe können hinter heiler Oberfläche hohl sein.
risk_to_pets:
  en: None from the beetle itself.
  de: Keine durch den Käfer selbst.
cause:
  en: Long-term damp where old oak meets masonry or a leaking roof.
  de: Dauerfeuchte, wo alte Eiche auf Mauerwerk oder ein undichtes Dach trifft.
duration:
  en: It declines over several years once the wood is dry.
  de: Ist das Holz trocken, geht der Befall über mehrere Jahre zurück.
professional_help:
  en: Call an independent timber surveyor before any treatment. Check for bats before roof work.
  de: Rufen Sie vor jeder Behandlung einen unabhängigen Holzsachverständigen. Prüfen Sie vor Dacharbeiten auf Fledermäuse.
look_alikes:
  - pest_id: common-furniture-beetle
    difference: { en: "Smaller, with holes of 1–2 mm", de: "Kleiner, mit Löchern von 1–2 mm" }
  - pest_id: house-longhorn
    difference: { en: "Oval holes, only in softwood", de: "Ovale Löcher, nur in Nadelholz" }
immediate_steps:
  - id: book-timber-survey
    title: { en: Book a timber survey, de: Gutachten beauftragen }
    detail: { en: "Keep beetles and pellets, and put no load on sagging floors.", de: Heben Sie Käfer und Kot auf und belasten Sie durchhängende Böden nicht. }
  - id: find-damp
    title: { en: Find the damp, de: Feuchte finden }
    detail: { en: Look for leaking gutters and wet walls at the beam ends., de: Suchen Sie undichte Rinnen und nasse Wände an den Balkenköpfen. }
  - id: paper-over-holes
    title: { en: Paper over the holes, de: Löcher überkleben }
    detail: { en: Emerging beetles punch through tissue paper and show fresh activity., de: Schlüpfende Käfer durchstoßen Seidenpapier und zeigen so aktiven Befall. }
prevention_steps:
  - id: let-timber-breathe
    title: { en: Let timber breathe, de: Holz atmen lassen }
    detail: { en: Avoid sealing coats and aim for wood moisture below 15%., de: Vermeiden Sie dichte Anstriche und streben Sie unter 15 % Holzfeuchte an. }
  - id: maintain-roof
    title: { en: Maintain the roof, de: Dach instand halten }
    detail: { en: Have tiles and gutters checked each autumn., de: Lassen Sie Ziegel und Rinnen jeden Herbst prüfen. }
follow_up:
  count_method: sighting
  check_days: [30, 90, 180, 365]
  clear_after_days: 365
  escalate_after_days: 30
  instruction:
    en: Count new holes in the paper and beetles below the beams.
    de: Zählen Sie neue Löcher im Papier und Käfer unter den Balken.
  next_step:
    en: Ask the surveyor about replacement or professional heat treatment.
    de: Fragen Sie den Sachverständigen nach Austausch oder fachgerechter Hitzebehandlung.
