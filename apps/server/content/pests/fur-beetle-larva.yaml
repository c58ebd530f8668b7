id: fur-beetle-larva
scientific_name: Attagenus spp.
taxa: [Attagenus]
category: textile
verdict: act_soon
legal_status: general
min_size_mm: 3
max_size_mm: 12
adult_id: fur-beetle
name: { en: Fur beetle larva, de: Pelzkäferlarve }
aliases:
  en: [black carpet beetle larva, brown carpet beetle larva]
  de: [Attagenus-Larve, Larve des Braunen Pelzkäfers]
search_terms:
  en: [golden brown, tail brush, skirting board, shed skins, pet hair]
  de: [goldbraun, Haarschweif, Sockelleiste, Häute, Tierhaare]
tagline: { en: Lives on fluff, de: Lebt von Flusen }
summary:
  en: Feeds on hair in floor gaps and can damage wool.
  de: Frisst Haare in Bodenritzen und kann Wolle beschädigen.
appearance:
  en: A slim, golden-brown larva up to 12 mm long, tapered like a carrot and ending in one long brush of hair.
  de: Eine schlanke, goldbraune Larve bis 12 mm, nach hinten verjüngt, mit einem langen Haarschweif am Ende.
life_cycle:
  en: It grows for 6 months to 2 years and can fast for weeks. The beetles emerge in spring.
  de: Sie wächst 6 Monate bis 2 Jahre und kann wochenlang hungern. Die Käfer schlüpfen im Frühjahr.
signs:
  en: Ringed, empty skins under skirting boards and beds. Holes in wool or fur, with no silk.
  de: Geringelte leere Häute unter Sockelleisten und Betten. Löcher in Wolle oder Pelz, ohne Gespinst.
control:
  en: Clear the hair from every gap and freeze affected textiles. Moth traps and Trichogramma wasps have no effect on them.
  de: Entfernen Sie Haare aus allen Ritzen und frieren Sie befallene Textilien ein. Mottenfallen und Schlupfwespen wirken nicht.
risk_to_people:
  en: It does not bite. Its hairs occasionally irritate the skin.
  de: Sie beißt nicht. Ihre Haare reizen gelegentlich die Haut.
risk_to_pets:
  en: It eats shed fur and spilt dry food, and leaves the pet alone.
  de: Sie frisst lose Haare und verstreutes Trockenfutter, das Tier selbst lässt sie in Ruhe.
cause:
  en: Hair and crumbs collect under floorboards and fitted furniture.
  de: Haare und Krümel sammeln sich unter Dielen und Einbaumöbeln.
duration:
  en: Finds fall within 2 months, but stragglers can appear for a year.
  de: Die Funde sinken binnen 2 Monaten, Nachzügler gibt es bis zu ein Jahr lang.
professional_help:
  en: Get help if numbers hold after 8 weeks or they come from under a fixed floor.
  de: Holen Sie Hilfe, wenn es nach 8 Wochen nicht weniger sind oder sie unter einem festen Boden hervorkommen.
look_alikes:
  - pest_id: carpet-beetle-larva
    difference: { en: "Short and stubby, bristly all over", de: "Kurz und gedrungen, rundum borstig" }
  - pest_id: silverfish
    difference: { en: "Silvery and fast, with long antennae", de: "Silbrig und flink, mit langen Fühlern" }
  - pest_id: larder-beetle-larva
    difference: { en: "Darker, with two hooks at the rear", de: "Dunkler, mit zwei Haken am Ende" }
  - pest_id: mealworm
    difference: { en: "Larger and hairless", de: "Größer und unbehaart" }
immediate_steps:
  - id: vacuum-gaps
    title: { en: Vacuum floor gaps, de: Bodenritzen aussaugen }
    detail: { en: "Use the crevice nozzle weekly and empty the vacuum outside.", de: "Nehmen Sie wöchentlich die Fugendüse und leeren Sie den Sauger draußen." }
  - id: treat-textiles
    title: { en: Freeze wool and fur, de: Wolle und Pelz einfrieren }
    detail: { en: "Leave them bagged for 14 days at −18 °C.", de: "Lassen Sie beides verpackt 14 Tage bei −18 °C." }
  - id: wash-pet-beds
    title: { en: Wash pet blankets, de: Tierdecken waschen }
    detail: { en: "Use 60 °C, and clean beneath the basket.", de: "Waschen Sie bei 60 °C und reinigen Sie unter dem Korb." }
prevention_steps:
  - id: seal-joints
    title: { en: Seal skirting gaps, de: Sockelfugen schließen }
    detail: { en: "Do so after cleaning, so that no food is left behind them.", de: "Tun Sie das nach dem Reinigen, damit dahinter kein Futter bleibt." }
  - id: store-sealed
    title: { en: Store wool off the floor, de: Wolle nicht am Boden lagern }
    detail: { en: "Use tight boxes, especially under the bed.", de: "Nutzen Sie dichte Boxen, vor allem unter dem Bett." }
follow_up:
  count_method: sighting
  check_days: [14, 28, 42, 56, 84]
  clear_after_days: 56
  escalate_after_days: 56
  instruction:
    en: Count live larvae and new skins along the skirting boards.
    de: Zählen Sie lebende Larven und neue Häute an den Sockelleisten.
  next_step:
    en: Take off the kitchen plinth and look under fitted cupboards for hair and pet food.
    de: Nehmen Sie die Sockelblende ab und suchen Sie unter Einbauschränken nach Haaren und Futter.
