id: biscuit-beetle
scientific_name: Stegobium paniceum
taxa: [Stegobium paniceum]
category: food
verdict: act_soon
legal_status: general
min_size_mm: 2
max_size_mm: 4
name: { en: Biscuit beetle, de: Brotkäfer }
aliases:
  en: [drugstore beetle, bread beetle]
  de: [Brotbohrer, Apothekerkäfer]
search_terms:
  en: [pinholes, spices, pasta, dog biscuits, windowsill]
  de: [Löcher, Gewürze, Nudeln, Hundekuchen, Fensterbank]
tagline: { en: Bores into packets, de: Bohrt in Packungen }
summary:
  en: Usually comes from one forgotten packet.
  de: Kommt meist aus einer vergessenen Packung.
appearance:
  en: A red-brown oval beetle of 2–4 mm with fine lines on the wing cases. The head is hidden from above, and it flies to light.
  de: Ein rotbrauner, ovaler Käfer von 2–4 mm mit feinen Längsreihen auf den Flügeldecken. Der Kopf ist von oben verdeckt. Er fliegt zum Licht.
life_cycle:
  en: Small white grubs feed inside dry goods for 2–5 months. The beetles bore out and do not feed.
  de: Kleine weiße Larven fressen 2–5 Monate in Trockenwaren. Die Käfer bohren sich heraus und fressen nicht.
signs:
  en: Round pinholes in packets, pasta or biscuits, and beetles at the window.
  de: Runde, stecknadelgroße Löcher in Packungen, Nudeln oder Keksen und Käfer am Fenster.
control:
  en: Finding the source ends it. Freeze the remaining food and seal it. Moth traps and Trichogramma wasps do not work on beetles.
  de: Mit der Quelle endet der Befall. Frieren Sie übrige Vorräte ein und verschließen Sie sie. Mottenfallen und Schlupfwespen wirken nicht gegen Käfer.
risk_to_people:
  en: They do not bite, but infested food is not fit to eat.
  de: Sie beißen nicht, aber befallene Lebensmittel sind nicht mehr genießbar.
risk_to_pets:
  en: None. Dog biscuits and fish food are common sources.
  de: Keine. Hundekuchen und Fischfutter sind häufige Quellen.
cause:
  en: They come in with dry goods and multiply in anything stored for months.
  de: Sie kommen mit Trockenwaren ins Haus und vermehren sich in allem, was monatelang lagert.
duration:
  en: Stragglers appear for 3–6 weeks after the source has gone.
  de: Nachzügler zeigen sich noch 3–6 Wochen, nachdem die Quelle weg ist.
professional_help:
  en: Get help if you have found no source after 8 weeks.
  de: Holen Sie Hilfe, wenn Sie nach 8 Wochen keine Quelle gefunden haben.
look_alikes:
  - pest_id: common-furniture-beetle
    difference: { en: "Darker and humped, with holes in wood", de: "Dunkler und buckelig, Löcher im Holz" }
  - pest_id: cigarette-beetle
    difference: { en: "Rounder, with unlined wing cases", de: "Runder, Flügeldecken ohne Linien" }
  - pest_id: flour-beetle
    difference: { en: "Long and flat, with a visible head", de: "Länglich und flach, Kopf sichtbar" }
  - pest_id: bed-bug
    difference: { en: "Flat, banded and unable to fly", de: "Flach, quer gestreift, fliegt nicht" }
immediate_steps:
  - id: find-source
    title: { en: Look for pinholes, de: Nach Löchern suchen }
    detail: { en: "Check spices, tea, pasta and pet treats. Bin infested ones outside.", de: "Prüfen Sie Gewürze, Tee, Nudeln und Leckerli. Befallenes kommt draußen in die Tonne." }
  - id: vacuum-shelves
    title: { en: Vacuum the shelves, de: Regale aussaugen }
    detail: { en: "Crumbs in the joints can feed a new generation.", de: "Krümel in Fugen können eine neue Generation ernähren." }
  - id: freeze-food
    title: { en: Freeze what you keep, de: Übriges einfrieren }
    detail: { en: "Seven days at −18 °C kills all stages.", de: "Sieben Tage bei −18 °C töten alle Stadien." }
prevention_steps:
  - id: seal-food
    title: { en: Store in glass or tins, de: In Glas oder Dosen lagern }
    detail: { en: "The beetles bore through card and foil.", de: "Die Käfer bohren sich durch Pappe und Folie." }
  - id: clear-old-stock
    title: { en: Clear out old stock, de: Alte Vorräte aussortieren }
    detail: { en: "Go through the back of the cupboard twice a year.", de: "Sehen Sie zweimal im Jahr ganz hinten im Schrank nach." }
follow_up:
  count_method: sighting
  check_days: [7, 14, 28, 42, 56, 84]
  clear_after_days: 42
  escalate_after_days: 56
  instruction:
    en: Count the beetles on windowsills and shelves, then remove them.
    de: Zählen Sie die Käfer auf Fensterbänken und Regalen und entfernen Sie sie.
  next_step:
    en: Look beyond the kitchen, at salt dough, grain pillows and dried flowers.
    de: Suchen Sie außerhalb der Küche, in Salzteig, Körnerkissen und Trockenblumen.
