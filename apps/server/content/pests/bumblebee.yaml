id: bumblebee
scientific_name: Bombus spp.
taxa: [Bombus]
category: protected
verdict: harmless
legal_status: special
legal_notice_ids: [special]
hazards: [sting]
min_size_mm: 10
max_size_mm: 25
name: { en: Bumblebee, de: Hummel }
aliases:
  en: [bumble bee, tree bumblebee, buff-tailed bumblebee]
  de: [Erdhummel, Baumhummel, Steinhummel, Ackerhummel]
search_terms:
  en: [furry, nest box, under the shed, compost, deep buzz]
  de: [pelzig, Nistkasten, Mauseloch, Kompost, Brummen]
tagline: { en: Furry and peaceable, de: Pelzig und friedlich }
summary:
  en: Protected in Germany. It stays for one summer and rarely stings.
  de: In Deutschland geschützt. Sie bleibt einen Sommer und sticht selten.
appearance:
  en: Round and densely furry, 10–25 mm long. Most are black with yellow bands and a white or red tail.
  de: Rundlich und dicht behaart, 10–25 mm lang. Die meisten sind schwarz mit gelben Binden und weißem oder rotem Hinterende.
life_cycle:
  en: A queen starts a colony in early spring. It grows to 50–500 bees, and only the young queens survive the autumn.
  de: Eine Königin gründet im Vorfrühling ein Volk. Es wächst auf 50–500 Tiere, den Herbst überleben nur die Jungköniginnen.
signs:
  en: Unhurried traffic at a mouse hole, bird box or gap in the eaves.
  de: Gemächlicher Flugverkehr an einem Mauseloch, Nistkasten oder Spalt im Dach.
control:
  en: No treatment is needed. They do not harm the building. Keep the entrance open and do not move the nest.
  de: Eine Bekämpfung ist nicht nötig. Sie schaden dem Haus nicht. Lassen Sie den Eingang offen und versetzen Sie das Nest nicht.
risk_to_people:
  en: They sting only if squeezed or the nest is disturbed. Call 112 (911 in North America) for breathlessness, faintness, a swollen face or a sting in the mouth.
  de: Sie stechen nur, wenn man sie drückt oder das Nest stört. Rufen Sie die 112 bei Atemnot, Schwindel, geschwollenem Gesicht oder einem Stich im Mund.
risk_to_pets:
  en: Keep dogs from digging at the nest. A sting in the mouth needs a vet at once.
  de: Lassen Sie Hunde nicht am Nest graben. Bei einem Stich im Maul müssen sie sofort zum Tierarzt.
cause:
  en: Queens look for cavities lined with old nest material or insulation.
  de: Königinnen suchen Hohlräume mit altem Nistmaterial oder Dämmwolle.
duration:
  en: Most colonies end between July and September.
  de: Die meisten Völker enden zwischen Juli und September.
professional_help:
  en: If someone is allergic or building work cannot wait, ask the nature conservation authority.
  de: Fragen Sie bei einer Allergie oder dringenden Bauarbeiten die Naturschutzbehörde.
look_alikes:
  - pest_id: honey-bee
    difference: { en: "Slimmer, browner and less furry", de: "Schlanker, brauner, weniger pelzig" }
  - pest_id: mason-bee
    difference: { en: "Smaller, and plugs holes with mud", de: "Kleiner, verschließt Löcher mit Lehm" }
  - pest_id: violet-carpenter-bee
    difference: { en: "All black, with violet wings", de: "Ganz schwarz, mit violetten Flügeln" }
immediate_steps:
  - id: keep-distance
    title: { en: Give the nest room, de: Dem Nest Platz lassen }
    detail: { en: "Keep mowing and play about 5 m away.", de: "Mähen und spielen Sie in etwa 5 m Abstand." }
  - id: let-out
    title: { en: Open the window, de: Fenster öffnen }
    detail: { en: "A stray bumblebee heads for the light and leaves.", de: "Eine verirrte Hummel fliegt zum Licht und hinaus." }
prevention_steps:
  - id: close-in-winter
    title: { en: Close the gap in winter, de: Spalt im Winter schließen }
    detail: { en: "Only when the colony has ended and nothing else lives there.", de: "Erst wenn das Volk abgestorben ist und dort nichts anderes wohnt." }
