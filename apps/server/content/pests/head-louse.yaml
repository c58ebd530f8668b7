id: head-louse
scientific_name: Pediculus humanus capitis
taxa: [Pediculus humanus capitis, Pediculus humanus]
category: hygiene
verdict: act_today
legal_status: general
legal_notice_ids: [report-school]
min_size_mm: 2
max_size_mm: 3
name: { en: Head louse, de: Kopflaus }
aliases:
  en: [head lice, nits, lice]
  de: [Kopfläuse, Läuse, Nissen]
search_terms:
  en: [hair, itchy scalp, school, comb, child]
  de: [Haare, juckende Kopfhaut, Schule, Kita, Kamm]
tagline: { en: Lives in scalp hair, de: Lebt im Kopfhaar }
summary:
  en: Treat today, and again on day 8, 9 or 10.
  de: Behandeln Sie heute und erneut an Tag 8, 9 oder 10.
appearance:
  en: A flat, grey-brown insect of 2–3 mm, like a sesame seed, with claws for gripping hair. It cannot jump or fly.
  de: Ein flaches, graubraunes Insekt von 2–3 mm, wie ein Sesamkorn, mit Klammerbeinen. Es kann weder springen noch fliegen.
life_cycle:
  en: Eggs hatch after 7–8 days, and the young can lay about 10 days later. Off the head, lice die within 2–3 days.
  de: Die Jungen schlüpfen nach 7–8 Tagen und legen etwa 10 Tage später selbst Eier. Abseits des Kopfes sterben Läuse in 2–3 Tagen.
signs:
  en: Itching behind the ears and at the nape. Eggs are glued near the roots and, unlike dandruff, will not brush off.
  de: Jucken hinter den Ohren und im Nacken. Die Eier kleben nah am Ansatz und lassen sich anders als Schuppen nicht abstreifen.
control:
  en: Use a lice treatment from the pharmacy twice, with wet combing. Insect spray, pet treatments and petrol must never go on hair or skin. Your home needs no spraying.
  de: Wenden Sie ein Läusemittel aus der Apotheke zweimal an und kämmen Sie nass aus. Insektenspray, Tiermittel oder Benzin gehören nie auf Haar oder Haut. Die Wohnung braucht kein Spray.
risk_to_people:
  en: They itch but spread no disease in Europe or North America. Scratched skin can become infected.
  de: Sie jucken, übertragen in Europa und Nordamerika aber keine Krankheiten. Aufgekratzte Haut kann sich entzünden.
risk_to_pets:
  en: None. Pets neither catch nor pass on head lice.
  de: Keine. Haustiere bekommen und übertragen keine Kopfläuse.
cause:
  en: Direct hair-to-hair contact. Washing habits make no difference.
  de: Direkter Kontakt von Haar zu Haar. Wie oft man sich wäscht, spielt keine Rolle.
duration:
  en: About 2 weeks. A child can usually go back the day after the first treatment.
  de: Etwa 2 Wochen. Ein Kind darf meist am Tag nach der ersten Behandlung wieder in Schule oder Kita.
professional_help:
  en: Ask a doctor first for babies, in pregnancy, while breastfeeding or if the scalp is sore, and if lice survive both treatments.
  de: Fragen Sie vorher einen Arzt bei Säuglingen, in Schwangerschaft und Stillzeit oder bei wunder Kopfhaut, ebenso wenn Läuse beide Behandlungen überleben.
look_alikes:
  - pest_id: cat-flea
    difference: { en: "Dark, hard and jumps", de: "Dunkel, hart und springt" }
  - pest_id: booklouse
    difference: { en: "On damp walls, never in hair", de: "An feuchten Wänden, nie im Haar" }
  - pest_id: bed-bug
    difference: { en: "Broader, and hides in the bed", de: "Breiter, versteckt sich im Bett" }
immediate_steps:
  - id: comb-everyone
    title: { en: Check every head, de: Alle Köpfe prüfen }
    detail: { en: "Comb wet hair with conditioner and a lice comb. Repeat every 4 days for 2 weeks.", de: "Kämmen Sie nasses Haar mit Spülung und Läusekamm. Wiederholen Sie das 2 Wochen lang alle 4 Tage." }
  - id: treat-today
    title: { en: Treat today, de: Heute behandeln }
    detail: { en: "Treat everyone who has lice, as the leaflet says. Some products are flammable, so avoid flames and hairdryers.", de: "Behandeln Sie alle Betroffenen nach dem Beipackzettel. Manche Mittel sind entflammbar, meiden Sie Flammen und Föhn." }
  - id: tell-school
    title: { en: Tell the school or nursery, de: Schule oder Kita informieren }
    detail: { en: "Let close contacts know as well.", de: "Sagen Sie auch engen Kontaktpersonen Bescheid." }
  - id: repeat-treatment
    title: { en: "Repeat on day 8, 9 or 10", de: "An Tag 8, 9 oder 10 wiederholen" }
    detail: { en: "This catches the lice that have hatched since.", de: "So erfassen Sie die inzwischen geschlüpften Läuse." }
prevention_steps:
  - id: wash-pillowcases
    title: { en: Wash pillowcases and brushes, de: Bezüge und Bürsten waschen }
    detail: { en: "Use 60 °C, or bag items for 3 days.", de: "Waschen Sie bei 60 °C oder verpacken Sie Dinge 3 Tage lang in einem Beutel." }
  - id: check-weekly
    title: { en: Comb during outbreaks, de: Bei Fällen im Umfeld kämmen }
    detail: { en: "Check once a week and tie long hair back.", de: "Prüfen Sie wöchentlich und binden Sie langes Haar zusammen." }
follow_up:
  count_method: sighting
  check_days: [4, 8, 12, 16, 21]
  clear_after_days: 14
  escalate_after_days: 16
  instruction:
    en: Wet-comb the whole head and count the live lice.
    de: Kämmen Sie den ganzen Kopf nass aus und zählen Sie die lebenden Läuse.
  next_step:
    en: Check the whole household again and ask a pharmacist or doctor about another product.
    de: Prüfen Sie alle im Haushalt erneut und fragen Sie in Apotheke oder Praxis nach einem anderen Mittel.
