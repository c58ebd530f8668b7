id: ground-beetle
scientific_name: Carabidae
taxa: [Carabidae, Carabus, Harpalus, Pterostichus, Amara, Nebria, Calosoma, Scarites]
category: garden
verdict: harmless
legal_status: general
legal_notice_ids: [partly-special]
min_size_mm: 5
max_size_mm: 35
name: { en: Ground beetle, de: Laufkäfer }
aliases:
  en: [carabid, black ground beetle, violet ground beetle]
  de: [Gartenlaufkäfer, Lederlaufkäfer, Grabkäfer]
search_terms:
  en: [black beetle, fast, cellar, patio door, garage]
  de: [schwarzer Käfer, schnell, Keller, Terrassentür, Garage]
tagline: { en: Hunts slugs, de: Jagt Schnecken }
summary:
  en: A useful hunter that has lost its way. It is not a cockroach.
  de: Ein nützlicher Jäger, der sich verlaufen hat. Keine Schabe.
appearance:
  en: Black or metallic, 5–35 mm long, with long legs and visible jaws. The hard, often grooved wing cases meet in a straight line.
  de: Schwarz oder metallisch, 5–35 mm lang, mit langen Beinen und sichtbaren Kiefern. Die harten, oft gerillten Flügeldecken treffen in gerader Naht zusammen.
life_cycle:
  en: The larvae hunt in the soil and take about a year to mature. They cannot breed indoors.
  de: Die Larven jagen im Boden und brauchen etwa ein Jahr. Im Haus können sie sich nicht vermehren.
signs:
  en: Single beetles running across a ground floor or cellar, often after rain or harvest.
  de: Einzelne Käfer laufen durch Erdgeschoss oder Keller, oft nach Regen oder zur Erntezeit.
control:
  en: No treatment is needed. The large Carabus species are protected in Germany, so do not harm any of them.
  de: Eine Bekämpfung ist nicht nötig. Die großen Carabus-Arten sind in Deutschland geschützt, schonen Sie deshalb alle.
risk_to_people:
  en: A large one can pinch or release a sharp-smelling fluid if held.
  de: Große Arten können zwicken oder ein scharf riechendes Sekret abgeben, wenn man sie festhält.
risk_to_pets:
  en: At worst a bad taste and some drooling.
  de: Schlimmstenfalls ein übler Geschmack und etwas Speicheln.
cause:
  en: Outdoor lights and gaps under doors. They also fall into light wells.
  de: Außenlicht und Spalten unter Türen. Sie fallen auch in Lichtschächte.
duration:
  en: Visits last a few days or weeks in summer.
  de: Die Besuche dauern im Sommer einige Tage oder Wochen.
professional_help:
  en: Not needed.
  de: Nicht nötig.
look_alikes:
  - pest_id: oriental-cockroach
    difference: { en: Hidden head and very long antennae, de: Verdeckter Kopf und sehr lange Fühler }
  - pest_id: mealworm-beetle
    difference: { en: "Slow, with short legs and antennae", de: "Langsam, mit kurzen Beinen und Fühlern" }
immediate_steps:
  - id: guide-it-outside
    title: { en: Guide it outside, de: Hinausgeleiten }
    detail: { en: "Let it run onto a dustpan and set it down under a shrub straight away.", de: "Lassen Sie ihn auf ein Kehrblech laufen und setzen Sie ihn gleich unter einen Strauch." }
prevention_steps:
  - id: close-way-in
    title: { en: Close the way in, de: Zugänge schließen }
    detail: { en: "Fit a door brush, cover light wells with mesh and switch off lamps by the door.", de: "Montieren Sie eine Türbürste, decken Sie Lichtschächte mit Gaze ab und löschen Sie das Licht an der Tür." }
