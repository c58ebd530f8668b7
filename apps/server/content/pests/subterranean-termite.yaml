id: subterranean-termite
scientific_name: Reticulitermes spp.
taxa: [Reticulitermes, Coptotermes, Heterotermes]
category: wood
verdict: act_soon
legal_status: general
min_size_mm: 4
max_size_mm: 10
name: { en: Subterranean termite, de: Bodentermite }
aliases:
  en: [termite, white ant, swarmer, Formosan termite]
  de: [Termite, Gelbfußtermite, weiße Ameise]
search_terms:
  en: [mud tubes, shed wings, foundation, hollow wood]
  de: [Erdröhren, abgeworfene Flügel, Fundament, hohles Holz]
tagline: { en: Builds mud tubes, de: Baut Erdröhren }
summary:
  en: Serious but slow. You have time to get a proper inspection.
  de: Ernst, aber langsam. Sie haben Zeit für eine gründliche Prüfung.
appearance:
  en: Workers are soft and cream. Swarmers are dark, up to 10 mm, with no waist, straight antennae and four equal wings.
  de: Arbeiter sind weich und cremeweiß. Schwärmer sind dunkel, bis 10 mm, ohne Taille, mit geraden Fühlern und vier gleich langen Flügeln.
life_cycle:
  en: Colonies grow in the soil for years and swarm mostly in spring. They are very rare in central Europe.
  de: Die Völker wachsen jahrelang im Boden und schwärmen meist im Frühjahr. In Mitteleuropa sind sie sehr selten.
signs:
  en: Pencil-wide mud tubes on foundations, heaps of wings and hollow wood lined with soil.
  de: Bleistiftdicke Erdröhren am Fundament, Flügelhäufchen und hohles Holz mit Erde darin.
control:
  en: Fix the damp and have the colony treated professionally. Household sprays do not reach it.
  de: Beheben Sie Feuchte und lassen Sie das Volk fachgerecht bekämpfen. Haushaltssprays erreichen es nicht.
risk_to_people:
  en: They do not sting, but weaken floors and framing over years.
  de: Sie stechen nicht, schwächen aber über Jahre Böden und Tragwerk.
risk_to_pets:
  en: None. Tell the firm about pets before treatment.
  de: Keine. Nennen Sie dem Fachbetrieb vor der Behandlung Ihre Tiere.
cause:
  en: Wood touching soil, or moisture at the foundations.
  de: Holz mit Erdkontakt oder Feuchte am Fundament.
duration:
  en: Bait systems need several months to a year.
  de: Ködersysteme brauchen mehrere Monate bis ein Jahr.
professional_help:
  en: Get an independent inspection, then compare quotes from licensed firms.
  de: Lassen Sie das Haus unabhängig prüfen und vergleichen Sie dann Angebote zugelassener Betriebe.
look_alikes:
  - pest_id: flying-ant
    difference: { en: "Pinched waist, bent antennae, unequal wings", de: "Enge Taille, geknickte Fühler, ungleiche Flügel" }
  - pest_id: carpenter-ant
    difference: { en: Leaves shavings and clean galleries, de: Hinterlässt Späne und saubere Gänge }
  - pest_id: drywood-termite
    difference: { en: Leaves dry pellets and no mud, de: "Hinterlässt trockene Körnchen, keine Erde" }
immediate_steps:
  - id: keep-evidence
    title: { en: Keep the evidence, de: Spuren sichern }
    detail: { en: "Save insects and wings, and leave the tubes in place.", de: Heben Sie Tiere und Flügel auf und lassen Sie die Röhren stehen. }
  - id: book-inspection
    title: { en: Book an inspection, de: Prüfung beauftragen }
    detail: { en: "Arrange it within two weeks, and tell your landlord if you rent.", de: Vereinbaren Sie binnen zwei Wochen einen Termin und informieren Sie den Vermieter. }
prevention_steps:
  - id: keep-wood-off-soil
    title: { en: Keep wood off the soil, de: Holz vom Boden trennen }
    detail: { en: Leave 15 cm below cladding and move logs and mulch away., de: Lassen Sie 15 cm unter Verkleidungen frei und räumen Sie Holz und Mulch weg. }
  - id: drain-water-away
    title: { en: Drain water away, de: Wasser ableiten }
    detail: { en: Repair downpipes and ventilate the crawl space., de: Reparieren Sie Fallrohre und belüften Sie den Kriechkeller. }
follow_up:
  count_method: sighting
  check_days: [14, 30, 90, 180, 365]
  clear_after_days: 365
  escalate_after_days: 14
  instruction:
    en: Count new or rebuilt mud tubes.
    de: Zählen Sie neue oder reparierte Erdröhren.
  next_step:
    en: Ask the firm to inspect again under its warranty.
    de: Verlangen Sie eine Nachkontrolle im Rahmen der Gewährleistung.
