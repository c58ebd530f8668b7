id: powderpost-beetle
scientific_name: Lyctus spp.
taxa: [Lyctus, Lyctinae, Trogoxylon, Minthea]
category: wood
verdict: act_soon
legal_status: general
min_size_mm: 2.5
max_size_mm: 7
name: { en: Powderpost beetle, de: Splintholzkäfer }
aliases:
  en: [lyctus beetle, true powderpost beetle]
  de: [Brauner Splintholzkäfer, Parkettkäfer]
search_terms:
  en: [parquet, hardwood, bamboo, fine dust, pinholes]
  de: [Parkett, Laubholz, Bambus, Bohrmehl, Löcher]
tagline: { en: In new hardwood, de: In neuem Laubholz }
summary:
  en: It came with the wood and can breed even in dry rooms.
  de: Er kam mit dem Holz und vermehrt sich auch in trockenen Räumen.
appearance:
  en: A slim, flat, red-brown beetle of 2.5–7 mm. The head is visible from above.
  de: Ein schlanker, flacher, rotbrauner Käfer von 2,5–7 mm. Der Kopf ist von oben sichtbar.
life_cycle:
  en: Eggs go into the pores of bare hardwood. The larvae tunnel for 3–18 months, depending on warmth and starch.
  de: Die Eier liegen in den Poren rohen Laubholzes. Die Larven bohren je nach Wärme und Stärkegehalt 3–18 Monate.
signs:
  en: Round holes of 1–2 mm and dust as fine as talc, in oak, ash, tropical wood or bamboo.
  de: Runde Löcher von 1–2 mm und puderfeines Bohrmehl in Eiche, Esche, Tropenholz oder Bambus.
control:
  en: Freeze small items and replace affected boards. Surface sprays do not reach the larvae.
  de: Frieren Sie kleine Stücke ein und tauschen Sie befallene Dielen aus. Sprays erreichen die Larven nicht.
risk_to_people:
  en: It does not bite. Badly tunnelled chair legs or rungs can break.
  de: Er beißt nicht. Stark zerfressene Stuhlbeine oder Sprossen können brechen.
risk_to_pets:
  en: None. It lives only in wood.
  de: Keine. Er lebt nur im Holz.
cause:
  en: The timber was usually infested in storage, before you bought it.
  de: Meist war das Holz schon im Lager befallen, vor Ihrem Kauf.
duration:
  en: Only a full year without fresh dust shows that it is over.
  de: Erst ein volles Jahr ohne frisches Bohrmehl zeigt das Ende an.
professional_help:
  en: For floors and fitted timber, call an independent timber surveyor. Heat treatment is a specialist's job.
  de: Rufen Sie bei Böden und Einbauten einen unabhängigen Holzsachverständigen. Hitzebehandlung ist Sache von Fachleuten.
look_alikes:
  - pest_id: common-furniture-beetle
    difference: { en: "Hooded head, gritty dust, also in softwood", de: "Kopf unter einer Kapuze, körniges Mehl, auch Nadelholz" }
  - pest_id: drywood-termite
    difference: { en: Leaves hard pellets instead of powder, de: Hinterlässt harte Körnchen statt Puder }
  - pest_id: flour-beetle
    difference: { en: "Lives in flour, with no holes in wood", de: "Lebt im Mehl, keine Löcher im Holz" }
immediate_steps:
  - id: tell-supplier
    title: { en: Tell the supplier, de: Verkäufer informieren }
    detail: { en: "Photograph holes and dust, keep a beetle and complain in writing.", de: "Fotografieren Sie Löcher und Mehl, heben Sie einen Käfer auf und reklamieren Sie schriftlich." }
  - id: freeze-small-items
    title: { en: Freeze small items, de: Kleines einfrieren }
    detail: { en: Bag them and freeze for 14 days at −18 °C., de: Frieren Sie die Stücke im Beutel 14 Tage bei −18 °C ein. }
  - id: mark-holes
    title: { en: Mark the holes, de: Löcher markieren }
    detail: { en: Wipe away the dust and ring each hole in pencil., de: Wischen Sie das Mehl weg und kreisen Sie jedes Loch mit Bleistift ein. }
prevention_steps:
  - id: seal-bare-wood
    title: { en: Seal bare wood, de: Rohes Holz versiegeln }
    detail: { en: Varnish on all sides stops new egg laying., de: Lack auf allen Seiten verhindert neue Eiablage. }
  - id: inspect-new-wood
    title: { en: Inspect new wood, de: Neues Holz prüfen }
    detail: { en: "Check frames, baskets and bamboo for dust.", de: "Prüfen Sie Rahmen, Körbe und Bambus auf Bohrmehl." }
follow_up:
  count_method: sighting
  check_days: [30, 90, 180, 270, 365]
  clear_after_days: 365
  escalate_after_days: 90
  instruction:
    en: Count new holes and fresh heaps of dust.
    de: Zählen Sie neue Löcher und frische Mehlhäufchen.
  next_step:
    en: Have the affected wood replaced or heat-treated.
    de: Lassen Sie das befallene Holz austauschen oder mit Hitze behandeln.
