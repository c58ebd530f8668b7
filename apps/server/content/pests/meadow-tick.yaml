id: meadow-tick
scientific_name: Dermacentor reticulatus
taxa: [Dermacentor reticulatus, Dermacentor, Dermacentor variabilis, Dermacentor andersoni]
category: hygiene
verdict: act_today
legal_status: general
hazards: [pet-parasite]
min_size_mm: 4
max_size_mm: 16
name: { en: Meadow tick, de: Auwaldzecke }
aliases:
  en: [ornate dog tick, marsh tick, American dog tick, wood tick]
  de: [Wiesenzecke, Buntzecke, Winterzecke]
search_terms:
  en: [dog, marbled, meadow, winter, attached]
  de: [Hund, marmoriert, Wiese, Winter, festgesaugt]
tagline: { en: A risk for dogs, de: Gefahr für Hunde }
summary:
  en: Remove it at once, then watch for fever.
  de: Sofort entfernen und danach auf Fieber achten.
appearance:
  en: Eight legs and a brown back marbled with white. It is 4–5 mm long, and up to 16 mm when fed.
  de: Acht Beine und ein brauner, weiß marmorierter Rücken. Sie ist 4–5 mm lang, vollgesogen bis 16 mm.
life_cycle:
  en: The young feed on rodents. Adults wait in grass, in Europe even on mild winter days.
  de: Die Jungen saugen an Nagern. Erwachsene lauern im Gras, in Europa auch an milden Wintertagen.
signs:
  en: Large, patterned ticks on a dog's head and neck after walks.
  de: Große, gemusterte Zecken an Kopf und Hals des Hundes nach dem Spaziergang.
control:
  en: Pull it out and check for more. Never use oil or glue. The home needs no treatment.
  de: Ziehen Sie sie heraus und suchen Sie nach weiteren. Nie Öl oder Klebstoff verwenden. Die Wohnung braucht keine Behandlung.
risk_to_people:
  en: It can carry spotted fevers and, rarely, tick-borne encephalitis. If you get a fever or a rash in the next six weeks, see a doctor that day.
  de: Sie kann Rickettsien und selten FSME übertragen. Bekommen Sie in den nächsten sechs Wochen Fieber oder Ausschlag, gehen Sie am selben Tag zum Arzt.
risk_to_pets:
  en: It can give dogs babesiosis, which can be fatal if untreated.
  de: Sie kann Babesiose auf Hunde übertragen, die unbehandelt tödlich sein kann.
cause:
  en: Tall grass on fallow land, riverbanks and woodland edges.
  de: Hohes Gras auf Brachen, an Ufern und Waldrändern.
duration:
  en: Watch dogs for three weeks and people for six.
  de: Beobachten Sie Hunde drei Wochen, Menschen sechs.
professional_help:
  en: Fever, weakness, pale gums or dark urine in a dog need a vet the same day.
  de: Bei Fieber, Schwäche, blassem Zahnfleisch oder dunklem Urin muss der Hund am selben Tag zum Tierarzt.
look_alikes:
  - pest_id: castor-bean-tick
    difference: { en: "Smaller, with a plain dark back plate", de: "Kleiner, mit einfarbig dunklem Schild" }
  - pest_id: brown-dog-tick
    difference: { en: Plain red-brown; breeds indoors, de: Einfarbig rotbraun; vermehrt sich im Haus }
immediate_steps:
  - id: remove-tick-now
    title: { en: Remove the tick now, de: Zecke sofort entfernen }
    detail: { en: "Grip it at the skin with fine tweezers, pull slowly without twisting, then disinfect.", de: "Hautnah mit feiner Pinzette fassen, langsam ohne Drehen ziehen, dann desinfizieren." }
  - id: search-for-more
    title: { en: Search for more, de: Weiter absuchen }
    detail: { en: "Check ears, neck and armpits, and note the date.", de: "Prüfen Sie Ohren, Hals und Achseln und notieren Sie das Datum." }
prevention_steps:
  - id: protect-dogs-all-year
    title: { en: Protect dogs all year, de: Hunde ganzjährig schützen }
    detail: { en: "Ask your vet. Permethrin for dogs can kill cats, even by contact.", de: "Fragen Sie den Tierarzt. Permethrin für Hunde kann Katzen töten, schon bei Kontakt." }
  - id: check-after-walks
    title: { en: Check after walks, de: Nach dem Gassi absuchen }
    detail: { en: They often crawl for hours before biting., de: "Sie krabbeln oft Stunden, bevor sie stechen." }
follow_up:
  count_method: sighting
  check_days: [3, 7, 21, 42]
  clear_after_days: 42
  escalate_after_days: 42
  instruction:
    en: Count new ticks, and check for fever or a rash.
    de: Zählen Sie neue Zecken und achten Sie auf Fieber oder Ausschlag.
  next_step:
    en: Avoid long grass and ask the vet to review the tick protection.
    de: Meiden Sie hohes Gras und besprechen Sie den Zeckenschutz mit dem Tierarzt.
