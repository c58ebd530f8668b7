id: leopard-slug
scientific_name: Limax maximus
taxa: [Limax maximus]
category: garden
verdict: harmless
legal_status: general
min_size_mm: 100
max_size_mm: 200
name: { en: Leopard slug, de: Tigerschnegel }
aliases:
  en: [great grey slug, giant garden slug, tiger slug]
  de: [Großer Schnegel, Tigernacktschnecke]
search_terms:
  en: [spotted slug, compost, cellar, slime trail]
  de: [gefleckte Nacktschnecke, Kompost, Keller, Schleimspur]
tagline: { en: A useful slug, de: Nützliche Schnecke }
summary:
  en: It prefers fungi and dead leaves to your lettuce.
  de: Er frisst lieber Pilze und welkes Laub als Ihren Salat.
appearance:
  en: A grey slug of 100–200 mm with black spots in front and stripes behind, and a keeled tail.
  de: Eine graue Nacktschnecke von 100–200 mm, vorn schwarz gefleckt, hinten gestreift, mit gekieltem Ende.
life_cycle:
  en: Pairs mate hanging from a slime thread and lay clear eggs. It lives up to three years.
  de: Die Paarung erfolgt an einem Schleimfaden hängend, die Eier sind glasklar. Er wird bis zu drei Jahre alt.
signs:
  en: Clear slime trails on walls and steps, with little plant damage.
  de: Klare Schleimspuren an Mauern und Treppen, kaum Fraßschäden.
control:
  en: No treatment is needed. It sometimes eats other slugs and their eggs.
  de: Eine Bekämpfung ist nicht nötig. Er frisst mitunter andere Nacktschnecken und ihre Eier.
risk_to_people:
  en: None if you wash your hands after touching it.
  de: Keine, wenn Sie nach dem Anfassen die Hände waschen.
risk_to_pets:
  en: Dogs that eat slugs can catch lungworm.
  de: Hunde, die Schnecken fressen, können Lungenwürmer bekommen.
cause:
  en: Damp hiding places under wood, in compost or in cellars.
  de: Feuchte Verstecke unter Holz, im Kompost oder im Keller.
duration:
  en: It keeps to one spot and never becomes numerous.
  de: Er ist ortstreu und tritt nicht in Massen auf.
professional_help:
  en: If slugs keep appearing indoors, have the floor checked for damp.
  de: Tauchen immer wieder Schnecken im Haus auf, lassen Sie den Boden auf Feuchte prüfen.
look_alikes:
  - pest_id: spanish-slug
    difference: { en: Plain brown or orange; strips plants, de: Einfarbig braun oder orange; frisst Beete kahl }
immediate_steps:
  - id: take-it-to-compost
    title: { en: Take it to the compost, de: Zum Kompost bringen }
    detail: { en: Lift it on a leaf if it has strayed indoors., de: "Tragen Sie ihn auf einem Blatt hinaus, wenn er sich verirrt hat." }
prevention_steps:
  - id: skip-slug-pellets
    title: { en: Skip slug pellets, de: Kein Schneckenkorn }
    detail: { en: They kill this useful species too., de: Es tötet auch diese nützliche Art. }
