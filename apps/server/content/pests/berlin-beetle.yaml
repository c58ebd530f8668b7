id: berlin-beetle
scientific_name: Trogoderma angustum
taxa: [Trogoderma angustum]
category: textile
verdict: act_soon
legal_status: general
min_size_mm: 2
max_size_mm: 4
name: { en: Berlin beetle, de: Berlinkäfer }
aliases:
  en: [Stockholm beetle, cabinet beetle]
  de: [Berlin-Käfer, Schmaler Speckkäfer]
search_terms:
  en: [three bands, window sill, flat, larval skins]
  de: [drei Binden, Fensterbank, Wohnung, Larvenhäute]
tagline: { en: Lives on house dust, de: Lebt vom Hausstaub }
summary:
  en: Its larvae eat dead insects, wool and dry food. Clean their hideouts.
  de: Seine Larven fressen tote Insekten, Wolle und Vorräte. Reinigen Sie ihre Verstecke.
appearance:
  en: Narrow, dark brown and 2–4 mm long, with three pale, wavy cross-bands. The larvae are yellow-brown and hairy.
  de: Schmal, dunkelbraun und 2–4 mm lang, mit drei hellen, welligen Querbinden. Die Larven sind gelbbraun und behaart.
life_cycle:
  en: Larvae take from several months to a year and survive long spells without food. The beetles live for about two weeks.
  de: Die Larven brauchen einige Monate bis ein Jahr und überstehen lange Hungerzeiten. Die Käfer leben etwa zwei Wochen.
signs:
  en: Small banded beetles at windows, and shed skins in drawers and floor cracks.
  de: Kleine gebänderte Käfer am Fenster und Larvenhäute in Schubladen und Bodenritzen.
control:
  en: Its diet is broad, so check both wardrobe and pantry. Vacuuming and freezing work, while moth products do not.
  de: Er frisst vieles, prüfen Sie daher Kleider- und Vorratsschrank. Saugen und Einfrieren wirken, Mottenmittel nicht.
risk_to_people:
  en: It does not bite. The larvae's barbed hairs can irritate skin and airways.
  de: Er beißt nicht. Die Pfeilhaare der Larven können Haut und Atemwege reizen.
risk_to_pets:
  en: None directly. Replace infested fish flakes or dry food.
  de: Keine direkte Gefahr. Ersetzen Sie befallenes Fisch- oder Trockenfutter.
cause:
  en: It flies from flat to flat and does well in dry, heated rooms.
  de: Er fliegt von Wohnung zu Wohnung und gedeiht in trockenen, beheizten Räumen.
duration:
  en: About three months. An occasional beetle may still fly in.
  de: Etwa drei Monate. Einzelne Käfer können weiter zufliegen.
professional_help:
  en: If several flats or a valuable collection are affected, or numbers stay high for three months.
  de: Wenn mehrere Wohnungen oder eine wertvolle Sammlung betroffen sind oder es drei Monate lang viele bleiben.
look_alikes:
  - pest_id: varied-carpet-beetle
    difference: { en: Round and mottled, de: Rund und gescheckt }
  - pest_id: fur-beetle
    difference: { en: No bands; plain or with two white dots, de: Ohne Binden; einfarbig oder mit zwei Punkten }
immediate_steps:
  - id: vacuum-cracks-and-lamps
    title: { en: Vacuum cracks and lamps, de: Ritzen und Lampen saugen }
    detail: { en: "Remove dead insects and fluff, then empty the vacuum outdoors.", de: "Entfernen Sie tote Insekten und Flusen und leeren Sie den Sauger draußen." }
  - id: check-pantry
    title: { en: Check the pantry, de: Vorräte prüfen }
    detail: { en: "Discard nuts, cereals or tea that contain hairy skins.", de: "Entsorgen Sie Nüsse, Getreide oder Tee mit haarigen Häuten darin." }
  - id: freeze-woollens
    title: { en: Freeze woollens, de: Wollsachen einfrieren }
    detail: { en: "Bag them for 14 days at −18 °C, along with feathers and dried flowers.", de: "Im Beutel 14 Tage bei −18 °C, ebenso Federn und Trockenblumen." }
prevention_steps:
  - id: close-floor-gaps
    title: { en: Close floor gaps, de: Bodenfugen schließen }
    detail: { en: "Sealed joints collect no food for the larvae.", de: "In geschlossenen Fugen sammelt sich kein Larvenfutter." }
  - id: use-tight-containers
    title: { en: Use tight containers, de: Dichte Behälter nutzen }
    detail: { en: "Young larvae get under any lid that lacks a seal.", de: "Junge Larven kriechen unter jeden Deckel ohne Dichtung." }
follow_up:
  count_method: sighting
  check_days: [14, 28, 56, 84, 120]
  clear_after_days: 56
  escalate_after_days: 84
  instruction:
    en: Count beetles on the window sills and live larvae in drawers and cracks, then clear them away.
    de: Zählen Sie Käfer auf den Fensterbänken und lebende Larven in Schubladen und Ritzen und entfernen Sie sie.
  next_step:
    en: Search the room with the most beetles, including bed drawers and shutter boxes.
    de: Durchsuchen Sie den Raum mit den meisten Käfern, auch Bettkästen und Rollladenkästen.
