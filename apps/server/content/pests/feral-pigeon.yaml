id: feral-pigeon
scientific_name: Columba livia domestica
taxa: [Columba livia]
category: hygiene
verdict: nuisance
legal_status: vertebrate
legal_notice_ids: [vertebrate]
hazards: [droppings]
min_size_mm: 310
max_size_mm: 340
name: { en: Feral pigeon, de: Stadttaube }
aliases:
  en: [pigeon, rock dove, city pigeon]
  de: [Taube, Straßentaube]
search_terms:
  en: [balcony, cooing, droppings, ledge, solar panels]
  de: [Balkon, Gurren, Taubenkot, Sims, Solaranlage]
tagline: { en: Nests on balconies, de: Brütet auf Balkonen }
summary:
  en: Make the spot unattractive before it lays eggs.
  de: Machen Sie den Platz unattraktiv, bevor sie Eier legt.
appearance:
  en: About 32 cm long, often blue-grey with a shimmering neck, but very variable. It lacks the wood pigeon's white neck patch.
  de: Etwa 32 cm lang, oft blaugrau mit schillerndem Hals, aber sehr variabel. Der weiße Halsfleck der Ringeltaube fehlt.
life_cycle:
  en: It breeds almost all year. Two eggs hatch after 18 days, and the young fly at about five weeks.
  de: Sie brütet fast ganzjährig. Aus zwei Eiern schlüpfen nach 18 Tagen Junge, die mit etwa fünf Wochen fliegen.
signs:
  en: Cooing at dawn, droppings below a ledge, and a few twigs behind pots.
  de: Gurren im Morgengrauen, Kot unter einem Sims und ein paar Zweige hinter Töpfen.
control:
  en: Exclusion is the only method. Never use poison, traps or sticky pastes, and never shut birds in.
  de: Es hilft nur Aussperren. Nie Gift, Fallen oder Klebepasten verwenden und keine Vögel einschließen.
risk_to_people:
  en: The risk is low, but dust from dry droppings can carry germs. Nests may harbour mites and ticks.
  de: Das Risiko ist gering, doch Staub von trockenem Kot kann Keime enthalten. In Nestern können Milben und Zecken leben.
risk_to_pets:
  en: Keep cage birds and hens away from pigeons and their droppings.
  de: Halten Sie Ziervögel und Hühner von Tauben und ihrem Kot fern.
cause:
  en: A quiet, sheltered ledge with food nearby.
  de: Ein ruhiger, geschützter Sims mit Futter in der Nähe.
duration:
  en: A pair keeps trying for 2–4 weeks. A brood takes about two months.
  de: Ein Paar versucht es 2–4 Wochen lang. Eine Brut dauert etwa zwei Monate.
professional_help:
  en: For work at height, thick droppings or an occupied nest. A pigeon welfare group can advise on eggs and chicks.
  de: Bei Arbeiten in der Höhe, dicken Kotschichten oder einem besetzten Nest. Zu Eiern und Küken berät die Stadttaubenhilfe.
immediate_steps:
  - id: check-for-eggs-first
    title: { en: Check for eggs first, de: Zuerst nach Eiern sehen }
    detail: { en: "If there are eggs or chicks, leave the nest and its access alone and ask for advice.", de: "Gibt es Eier oder Küken, lassen Sie Nest und Zugang unverändert und holen Sie Rat." }
  - id: clear-hiding-places
    title: { en: Clear hiding places, de: Verstecke räumen }
    detail: { en: "With no brood present, remove clutter and food, and use the balcony daily.", de: "Gibt es keine Brut, entfernen Sie Gerümpel und Futter und nutzen Sie den Balkon täglich." }
  - id: clean-droppings-wet
    title: { en: Clean droppings wet, de: Kot feucht entfernen }
    detail: { en: "Wear gloves and an FFP3 mask, soak them and bag them. Never sweep or vacuum.", de: "Tragen Sie Handschuhe und FFP3-Maske, weichen Sie den Kot ein und tüten Sie ihn ein. Nie fegen oder saugen." }
prevention_steps:
  - id: fit-taut-net
    title: { en: Fit a taut net, de: Straffes Netz spannen }
    detail: { en: "Ask your landlord first. Use a visible net without gaps and check it for trapped birds.", de: "Fragen Sie vorher den Vermieter. Nutzen Sie ein gut sichtbares Netz ohne Lücken und kontrollieren Sie es auf verfangene Vögel." }
  - id: slope-ledges
    title: { en: Slope the ledges, de: Simse abschrägen }
    detail: { en: "Smooth sheets at 45 degrees or more leave nowhere to land.", de: "Glatte Bleche ab 45 Grad Neigung bieten keinen Landeplatz." }
follow_up:
  count_method: sighting
  check_days: [3, 7, 14, 28, 56]
  clear_after_days: 21
  escalate_after_days: 56
  instruction:
    en: From indoors, count the pigeons that land in ten minutes in the morning.
    de: Zählen Sie morgens von drinnen zehn Minuten lang die landenden Tauben.
  next_step:
    en: Look for gaps in the net, and ask whether anyone nearby feeds them.
    de: Suchen Sie Lücken im Netz und klären Sie, ob jemand in der Nähe füttert.
