id: hedgehog
scientific_name: Erinaceus europaeus
taxa: [Erinaceus europaeus, Erinaceus]
category: protected
verdict: harmless
legal_status: special
legal_notice_ids: [special]
min_size_mm: 200
max_size_mm: 300
name: { en: Hedgehog, de: Igel }
aliases:
  en: [European hedgehog]
  de: [Braunbrustigel, Westigel]
search_terms:
  en: [spines, snuffling, leaf pile, black droppings]
  de: [Stacheln, Schnaufen, Laubhaufen, schwarzer Kot]
tagline: { en: Welcome night guest, de: Nächtlicher Gast }
summary:
  en: Protected in Germany. Leave it be, and wear gloves if it needs help.
  de: In Deutschland geschützt. Fassen Sie ihn nur im Notfall an, mit Handschuhen.
appearance:
  en: Round and 200–300 mm long, with brown, pale-tipped spines and a pointed face.
  de: Rundlich, 200–300 mm lang, mit braunen, hell gespitzten Stacheln und spitzem Gesicht.
life_cycle:
  en: The young are born in summer. It hibernates from about November to March.
  de: Die Jungen kommen im Sommer zur Welt. Von etwa November bis März hält er Winterschlaf.
signs:
  en: Loud snuffling at night, and black droppings of 30–50 mm with shiny beetle bits.
  de: Lautes Schnaufen bei Nacht und schwarzer Kot von 30–50 mm mit glänzenden Käferresten.
control:
  en: No control is needed. Leave the animal and its nest where they are.
  de: Eine Bekämpfung ist nicht nötig. Lassen Sie Tier und Nest, wo sie sind.
risk_to_people:
  en: It can carry ringworm and salmonella, so wear gloves to help an injured one.
  de: Er kann Hautpilze und Salmonellen tragen. Helfen Sie einem verletzten Tier nur mit Handschuhen.
risk_to_pets:
  en: Dogs can prick their noses. Its fleas rarely stay on pets.
  de: Hunde können sich die Nase stechen. Seine Flöhe bleiben selten auf Haustieren.
cause:
  en: Your garden offers cover and insects, or cat food.
  de: Ihr Garten bietet Deckung und Insekten oder Katzenfutter.
duration:
  en: It roams through many gardens each night until autumn.
  de: Bis zum Herbst streift er jede Nacht durch viele Gärten.
professional_help:
  en: Call a hedgehog rescue if it is hurt, staggers or lies in the open by day.
  de: Rufen Sie eine Igelstation, wenn er verletzt ist, torkelt oder tagsüber offen daliegt.
look_alikes:
  - pest_id: brown-rat
    difference: { en: "Droppings of 15–20 mm, in groups", de: "Kot von 15–20 mm, in Gruppen" }
  - pest_id: stone-marten
    difference: { en: "Longer, twisted droppings with fur or pips", de: "Längerer, gedrehter Kot mit Haaren oder Kernen" }
immediate_steps:
  - id: put-out-water
    title: { en: Put out water, de: Wasser hinstellen }
    detail: { en: Use a shallow dish. Milk makes it ill., de: Nehmen Sie eine flache Schale. Milch macht ihn krank. }
prevention_steps:
  - id: mow-by-day-only
    title: { en: Mow by day only, de: Nur tagsüber mähen }
    detail: { en: Stop robot mowers before dusk and check under hedges before strimming., de: Stoppen Sie Mähroboter vor der Dämmerung und sehen Sie vor dem Trimmen unter Hecken nach. }
  - id: cover-light-wells
    title: { en: Cover light wells, de: Lichtschächte abdecken }
    detail: { en: Give ponds a ramp too., de: Geben Sie auch Teichen eine Ausstiegshilfe. }
