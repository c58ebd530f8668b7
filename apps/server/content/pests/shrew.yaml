id: shrew
scientific_name: Soricidae
taxa: [Soricidae, Sorex, Crocidura, Neomys, Blarina]
category: protected
verdict: harmless
legal_status: special
legal_notice_ids: [special]
hazards: [droppings]
min_size_mm: 50
max_size_mm: 90
name: { en: Shrew, de: Spitzmaus }
aliases:
  en: [common shrew, white-toothed shrew, short-tailed shrew]
  de: [Hausspitzmaus, Waldspitzmaus, Gartenspitzmaus]
search_terms:
  en: [pointed nose, cat, compost, cellar, musky]
  de: [spitze Nase, Katze, Kompost, Keller, Moschus]
tagline: { en: Hunts insects, de: Jagt Insekten }
summary:
  en: Protected in Germany. It gnaws nothing. Never touch it with bare hands.
  de: In Deutschland geschützt. Sie nagt nichts an. Nie mit bloßen Händen anfassen.
appearance:
  en: Velvety grey-brown and 50–90 mm long plus tail, with a long, twitching snout and tiny eyes.
  de: Samtig graubraun, 50–90 mm plus Schwanz, mit langer, beweglicher Schnauze und winzigen Augen.
life_cycle:
  en: Shrews raise several litters each summer, stay active in winter and seldom live past 18 months.
  de: Spitzmäuse werfen im Sommer mehrmals, sind auch im Winter aktiv und werden selten älter als 18 Monate.
signs:
  en: High twittering, a musky smell and sticky droppings. Cats leave them uneaten.
  de: Hohes Zwitschern, Moschusgeruch und klebriger Kot. Katzen lassen sie ungefressen liegen.
control:
  en: No control is needed. Offer a way out and use no traps, not even live ones.
  de: Eine Bekämpfung ist nicht nötig. Bieten Sie einen Ausweg und stellen Sie keine Fallen auf, auch keine Lebendfallen.
risk_to_people:
  en: Never touch one bare-handed. In parts of central Europe one species carries the rare but dangerous Borna virus.
  de: Fassen Sie sie nie mit bloßen Händen an. In Teilen Mitteleuropas trägt die Feldspitzmaus das seltene, aber gefährliche Bornavirus.
risk_to_pets:
  en: A cat that bites one may drool or vomit.
  de: Beißt eine Katze hinein, kann sie speicheln oder erbrechen.
cause:
  en: It followed insects or warmth indoors, or the cat brought it.
  de: Sie folgte Insekten oder der Wärme ins Haus, oder die Katze brachte sie.
duration:
  en: It must eat every few hours, so it soon moves on.
  de: Sie muss alle paar Stunden fressen und zieht bald weiter.
professional_help:
  en: Ask the nature conservation authority if shrews settle indoors. See a doctor after a bite.
  de: Fragen Sie die Naturschutzbehörde, wenn sie im Haus bleiben. Gehen Sie nach einem Biss zum Arzt.
look_alikes:
  - pest_id: house-mouse
    difference: { en: "Shorter snout, large ears, gnaws packets", de: "Kürzere Schnauze, große Ohren, nagt Packungen an" }
  - pest_id: wood-mouse
    difference: { en: Large eyes and a long tail, de: Große Augen und langer Schwanz }
immediate_steps:
  - id: open-way-out
    title: { en: Open a way out, de: Ausweg öffnen }
    detail: { en: Open the outside door and keep pets away., de: Öffnen Sie die Außentür und halten Sie Haustiere fern. }
  - id: clean-up-wet
    title: { en: Clean up wet, de: Feucht reinigen }
    detail: { en: "Air for 30 minutes. In gloves and a mask, wet and bag droppings or a dead animal. Never vacuum or sweep.", de: "Lüften Sie 30 Minuten. Tragen Sie Handschuhe und Maske, befeuchten Sie Kot oder tote Tiere und tüten Sie alles ein. Nie saugen oder fegen." }
prevention_steps:
  - id: fit-door-brush
    title: { en: Fit a door brush, de: Türbürste anbringen }
    detail: { en: Close the gap only once the animal has left., de: "Schließen Sie den Spalt erst, wenn das Tier fort ist." }
