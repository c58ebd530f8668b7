id: fur-beetle
scientific_name: Attagenus pellio, A. smirnovi
taxa: [Attagenus, Attagenus pellio, Attagenus smirnovi, Attagenus unicolor]
category: textile
verdict: act_soon
legal_status: general
min_size_mm: 2.5
max_size_mm: 6
name: { en: Fur beetle, de: Pelzkäfer }
aliases:
  en: [two-spotted carpet beetle, brown carpet beetle, black carpet beetle, vodka beetle]
  de: [Gefleckter Pelzkäfer, Brauner Pelzkäfer, Dunkler Pelzkäfer]
search_terms:
  en: [window sill, two white dots, wool, skirting board]
  de: [Fensterbank, zwei weiße Punkte, Wolle, Sockelleiste]
tagline: { en: Larvae eat wool, de: Larven fressen Wolle }
summary:
  en: The beetle does no damage, but its larvae eat wool and fur.
  de: Der Käfer schadet nicht, doch seine Larven fressen Wolle und Pelz.
appearance:
  en: A long oval of 2.5–6 mm. It is black with two white dots, plain black, or brown with a black front, depending on the species.
  de: Länglich oval, 2,5–6 mm. Je nach Art schwarz mit zwei weißen Punkten, ganz schwarz oder braun mit schwarzem Vorderteil.
life_cycle:
  en: The golden-brown larvae feed in the dark for six months to two years. Adults fly to the light, mostly in spring.
  de: Die goldbraunen Larven fressen sechs Monate bis zwei Jahre im Dunkeln. Die Käfer fliegen zum Licht, meist im Frühjahr.
signs:
  en: Beetles on window sills, empty larval skins along the skirting, and holes in wool without silk.
  de: Käfer auf Fensterbänken, leere Larvenhäute an Sockelleisten und Löcher in Wolle ohne Gespinst.
control:
  en: Remove the hair and fluff that feed the larvae, and freeze or wash textiles. Moth traps and Trichogramma have no effect.
  de: Entfernen Sie Haare und Flusen als Larvenfutter und behandeln Sie Textilien mit Kälte oder Hitze. Mottenfallen und Schlupfwespen wirken nicht.
risk_to_people:
  en: It does not bite. Larval hairs occasionally irritate sensitive skin.
  de: Er beißt nicht. Larvenhaare reizen gelegentlich empfindliche Haut.
risk_to_pets:
  en: It does not live on pets, only on the hair they shed.
  de: Er lebt nicht auf Haustieren, nur von ihren ausgefallenen Haaren.
cause:
  en: Adults fly in from flowers or birds' nests and lay eggs where fluff collects.
  de: Die Käfer fliegen von Blüten oder Vogelnestern ein und legen Eier, wo sich Flusen sammeln.
duration:
  en: Numbers fall in 2–3 months. Check again next spring.
  de: Nach 2–3 Monaten werden es weniger. Prüfen Sie im nächsten Frühjahr erneut.
professional_help:
  en: If damage continues after three months, or larvae live under fixed flooring.
  de: Wenn nach drei Monaten neue Schäden entstehen oder Larven unter festen Böden leben.
look_alikes:
  - pest_id: varied-carpet-beetle
    difference: { en: "Round and mottled white, ochre and black", de: "Rund und weiß, ocker und schwarz gescheckt" }
  - pest_id: larder-beetle
    difference: { en: "Larger, with a broad pale band", de: "Größer, mit breiter heller Binde" }
  - pest_id: berlin-beetle
    difference: { en: "Narrow, with three pale cross-bands", de: "Schmal, mit drei hellen Querbinden" }
immediate_steps:
  - id: vacuum-hidden-fluff
    title: { en: Vacuum hidden fluff, de: Versteckte Flusen absaugen }
    detail: { en: "Do floorboard gaps, skirting and under the bed, then empty the vacuum outdoors.", de: "Saugen Sie Dielenritzen, Sockelleisten und unter dem Bett und leeren Sie den Sauger draußen." }
  - id: freeze-wool-and-fur
    title: { en: Freeze wool and fur, de: Wolle und Pelz einfrieren }
    detail: { en: "Bag them for 14 days at −18 °C. Wash sturdy fabrics at 60 °C.", de: "Im Beutel 14 Tage bei −18 °C. Waschen Sie robuste Stoffe bei 60 °C." }
prevention_steps:
  - id: store-woollens-sealed
    title: { en: Store woollens sealed, de: Wolle dicht verpacken }
    detail: { en: "Put them away clean, in boxes with tight lids.", de: "Lagern Sie sie gewaschen in Boxen mit dichtem Deckel." }
  - id: screen-windows
    title: { en: Screen the windows, de: Fliegengitter anbringen }
    detail: { en: "Fine mesh keeps the beetles out from April to July.", de: "Feine Gaze hält die Käfer von April bis Juli draußen." }
follow_up:
  count_method: sighting
  check_days: [14, 28, 56, 84, 120]
  clear_after_days: 56
  escalate_after_days: 84
  instruction:
    en: Count beetles on the sills and live larvae along the skirting.
    de: Zählen Sie Käfer auf den Fensterbänken und lebende Larven an den Leisten.
  next_step:
    en: Look under fitted furniture and inside the sofa for felt or pet hair.
    de: Suchen Sie unter Einbaumöbeln und im Sofa nach Filz oder Tierhaaren.
