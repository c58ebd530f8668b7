id: house-mosquito
scientific_name: Culex pipiens
taxa: [Culex pipiens, Culex]
category: hygiene
verdict: nuisance
legal_status: general
min_size_mm: 4
max_size_mm: 7
name: { en: House mosquito, de: Stechmücke }
aliases:
  en: [common house mosquito, northern house mosquito, mozzie, skeeter]
  de: [Gemeine Stechmücke, Hausmücke, Gelse, Schnake]
search_terms:
  en: [whine, bedroom, bites, water butt, dusk]
  de: [Sirren, Schlafzimmer, Stiche, Regentonne, Dämmerung]
tagline: { en: Bites after dusk, de: Sticht abends }
summary:
  en: Breeds in standing water close to your home.
  de: Brütet in stehendem Wasser nahe am Haus.
appearance:
  en: A slim, plain brown mosquito of 4–7 mm with a long proboscis and unbanded legs.
  de: Eine schlanke, schlicht braune Mücke von 4–7 mm mit langem Stechrüssel und ungeringelten Beinen.
life_cycle:
  en: Rafts of eggs float on still water and become mosquitoes in about 2 weeks. Females spend the winter in cellars.
  de: Eischiffchen treiben auf stillem Wasser und werden in etwa 2 Wochen zu Mücken. Die Weibchen überwintern in Kellern.
signs:
  en: A high whine at night, and wriggling larvae hanging at the surface of a water butt.
  de: Hohes Sirren in der Nacht und zappelnde Larven unter der Oberfläche der Regentonne.
control:
  en: Empty or cover standing water and screen the bedroom. Ultrasound does not work, and UV zappers mostly kill harmless insects.
  de: Leeren Sie stehendes Wasser oder decken Sie es ab und bringen Sie im Schlafzimmer Fliegengitter an. Ultraschall wirkt nicht, UV-Lampen töten vor allem harmlose Insekten.
risk_to_people:
  en: Bites itch. In rare cases they pass on West Nile virus. See a doctor for fever or spreading redness.
  de: Die Stiche jucken und übertragen selten das West-Nil-Virus. Gehen Sie bei Fieber oder wachsender Rötung zum Arzt.
risk_to_pets:
  en: In warm regions they can pass heartworm to dogs. Never put your own repellent on a pet.
  de: In warmen Regionen können sie Herzwürmer auf Hunde übertragen. Ihr eigenes Mückenmittel gehört nie aufs Tier.
cause:
  en: Water left in butts, buckets or gutters. Your breath and skin scent guide them in.
  de: Wasser in Tonnen, Eimern oder Dachrinnen. Atem und Hautgeruch führen sie ins Haus.
duration:
  en: Numbers fall 2–3 weeks after the breeding water has gone.
  de: Ohne Brutgewässer werden es nach 2–3 Wochen weniger.
professional_help:
  en: Many indoors in winter can mean water in a sump or shaft. Have it inspected.
  de: Viele Mücken im Winter können auf Wasser in einem Schacht hinweisen. Lassen Sie das prüfen.
look_alikes:
  - pest_id: tiger-mosquito
    difference: { en: "Black with a white line, bites by day", de: "Schwarz mit weißer Linie, sticht tagsüber" }
  - pest_id: banded-mosquito
    difference: { en: "Larger, with ringed legs", de: "Größer, mit geringelten Beinen" }
  - pest_id: crane-fly
    difference: { en: "Far larger, and cannot bite", de: "Viel größer, sticht nicht" }
immediate_steps:
  - id: empty-water
    title: { en: Tip out standing water, de: Stehendes Wasser ausleeren }
    detail: { en: "Check saucers, watering cans and toys.", de: "Prüfen Sie Untersetzer, Gießkannen und Spielzeug." }
  - id: protect-bed
    title: { en: Protect the bed, de: Bett schützen }
    detail: { en: "Use a net, or run a fan on low.", de: "Nutzen Sie ein Moskitonetz oder einen Ventilator auf kleiner Stufe." }
prevention_steps:
  - id: cover-butt
    title: { en: Cover the water butt, de: Regentonne abdecken }
    detail: { en: "Use a tight lid or fine mesh, and refill bird baths weekly.", de: "Nehmen Sie einen dichten Deckel oder ein feines Netz. Füllen Sie Vogeltränken wöchentlich neu." }
  - id: fit-screens
    title: { en: Screen the windows, de: Fliegengitter anbringen }
    detail: { en: "Include the cellar before autumn.", de: "Denken Sie vor dem Herbst auch an den Keller." }
follow_up:
  count_method: sighting
  check_days: [7, 14, 21, 42]
  clear_after_days: 14
  escalate_after_days: 42
  instruction:
    en: Count the mosquitoes on the bedroom walls and ceiling in the evening.
    de: Zählen Sie abends die Mücken an Wänden und Decke des Schlafzimmers.
  next_step:
    en: Check gutters and yard drains, and ask the neighbours to cover their water butts.
    de: Prüfen Sie Dachrinnen und Hofabläufe und bitten Sie die Nachbarn, ihre Tonnen abzudecken.
