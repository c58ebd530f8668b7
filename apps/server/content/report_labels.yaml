title: { en: Pest report, de: Schädlingsbericht }
disclaimer:
  en: Identified by an automated advisor from the resident's description and photos. It can be wrong and does not replace an inspection.
  de: Von einem automatischen Berater anhand der Beschreibung und der Fotos aus dem Haushalt bestimmt. Das Ergebnis kann falsch sein und ersetzt keine Begutachtung.
photo: { en: Resident's photo, de: Foto aus dem Haushalt }
plate: { en: Reference drawing, de: Vergleichszeichnung }
first_reported: { en: First reported, de: Zuerst gemeldet }
description: { en: Described as, de: Beschreibung }
confidence: { en: Confidence, de: Sicherheit }
high: { en: High, de: Hoch }
medium: { en: Medium, de: Mittel }
low: { en: Low, de: Niedrig }
matched_traits: { en: Matching traits, de: Passende Merkmale }
alternatives: { en: Also possible, de: Auch möglich }
counts: { en: Counts, de: Zählungen }
date: { en: Date, de: Datum }
finds: { en: New finds, de: Neue Funde }
per_day: { en: Per day, de: Pro Tag }
steps: { en: Steps taken, de: Maßnahmen }
done: { en: "Done {date}", de: "Erledigt {date}" }
not_done: { en: Not done yet, de: Noch offen }
professional_help: { en: When a professional is needed, de: Wann Fachleute nötig sind }
