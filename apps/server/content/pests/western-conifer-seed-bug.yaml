id: western-conifer-seed-bug
scientific_name: Leptoglossus occidentalis
taxa: [Leptoglossus occidentalis]
category: garden
verdict: harmless
legal_status: general
min_size_mm: 15
max_size_mm: 20
name: { en: Western conifer seed bug, de: Kiefernwanze }
aliases:
  en: [leaf-footed bug, pine seed bug]
  de: [Amerikanische Kiefernwanze, Amerikanische Zapfenwanze]
search_terms:
  en: [autumn, buzzing, pine, hind legs, window]
  de: [Herbst, brummt, Kiefer, Hinterbeine, Fenster]
tagline: { en: A winter guest, de: Ein Wintergast }
summary:
  en: Harmless. It only wants a sheltered place for the winter.
  de: Harmlos. Sie sucht nur ein Winterquartier.
appearance:
  en: Red-brown and 15–20 mm long, with a thin white zigzag on the back and leaf-like flares on the hind legs.
  de: Rotbraun, 15–20 mm lang, mit feinem weißem Zickzack auf dem Rücken und blattartig verbreiterten Hinterbeinen.
life_cycle:
  en: It grows up on conifer cones in summer and overwinters as an adult. It does not breed indoors.
  de: Sie wächst im Sommer an Nadelbaumzapfen heran und überwintert ausgewachsen. Im Haus vermehrt sie sich nicht.
signs:
  en: Slow walkers on curtains in autumn, a loud buzzing flight, and a piney smell when alarmed.
  de: Im Herbst langsame Tiere an Gardinen, lauter Brummflug und bei Störung ein harziger Geruch.
control:
  en: No treatment is needed. Just put it outside.
  de: Eine Bekämpfung ist nicht nötig. Setzen Sie sie einfach hinaus.
risk_to_people:
  en: It does not feed on blood and carries no disease.
  de: Sie saugt kein Blut und überträgt keine Krankheiten.
risk_to_pets:
  en: It tastes unpleasant and may make a pet drool briefly.
  de: Sie schmeckt unangenehm und kann kurzes Speicheln auslösen.
cause:
  en: Sunny walls near pines or Douglas firs attract it when nights turn cold.
  de: Sonnige Wände nahe Kiefern oder Douglasien ziehen sie an, wenn die Nächte kalt werden.
duration:
  en: Arrivals stop in November, and the last ones leave in spring.
  de: Ab November kommen keine neuen, die letzten gehen im Frühjahr.
professional_help:
  en: Not needed.
  de: Nicht nötig.
look_alikes:
  - pest_id: brown-marmorated-stink-bug
    difference: { en: "Broad shield shape, thin hind legs", de: "Breite Schildform, dünne Hinterbeine" }
  - pest_id: german-cockroach
    difference: { en: "Fast, with two dark stripes behind the head", de: "Schnell, zwei dunkle Streifen hinter dem Kopf" }
  - pest_id: masked-hunter
    difference: { en: "Black, with a curved beak", de: "Schwarz, mit gebogenem Rüssel" }
immediate_steps:
  - id: carry-it-outside
    title: { en: Carry it outside, de: Nach draußen tragen }
    detail: { en: "Let it walk onto paper so that it does not release its scent.", de: "Lassen Sie sie auf Papier laufen, dann gibt sie keinen Geruch ab." }
prevention_steps:
  - id: screen-sunny-windows
    title: { en: Screen sunny windows, de: Sonnige Fenster schützen }
    detail: { en: "Fit insect screens by September.", de: "Bringen Sie bis September Fliegengitter an." }
