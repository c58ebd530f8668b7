id: hoverfly
scientific_name: Syrphidae
taxa: [Syrphidae, Episyrphus, Syrphus, Eristalis, Volucella, Eupeodes, Helophilus, Toxomerus, Milesia]
category: garden
verdict: harmless
legal_status: general
min_size_mm: 7
max_size_mm: 22
name: { en: Hoverfly, de: Schwebfliege }
aliases:
  en: [flower fly, hover fly, drone fly, syrphid fly]
  de: [Schwirrfliege, Mistbiene, Hornissenschwebfliege]
search_terms:
  en: [hovering, wasp-like, big eyes, flowers, stripes]
  de: [schwebt, wespenähnlich, große Augen, Blüten, Streifen]
tagline: { en: Cannot sting, de: Kann nicht stechen }
summary:
  en: A fly in a wasp's colours. It has no sting.
  de: Eine Fliege im Wespenkleid. Sie hat keinen Stachel.
appearance:
  en: Striped yellow and black, 7–22 mm long, with huge eyes, tiny antennae, two wings and no waist.
  de: Gelb-schwarz gestreift, 7–22 mm lang, mit riesigen Augen, winzigen Fühlern, zwei Flügeln und ohne Taille.
life_cycle:
  en: There is no nest. Many larvae eat aphids, while others live in stagnant water and have a long breathing tail.
  de: Ein Nest gibt es nicht. Viele Larven fressen Blattläuse, andere leben in fauligem Wasser und haben ein langes Atemrohr.
signs:
  en: It hangs still in the air, darts sideways and stops again.
  de: Sie steht in der Luft, schießt zur Seite und steht wieder still.
control:
  en: No treatment is needed. It is one of the garden's best pollinators.
  de: Eine Bekämpfung ist nicht nötig. Sie gehört zu den besten Bestäubern im Garten.
risk_to_people:
  en: None. It may land to sip sweat, but cannot bite.
  de: Keine. Sie tupft manchmal Schweiß auf, kann aber nicht beißen.
risk_to_pets:
  en: None, even if snapped up.
  de: Keine, auch wenn ein Tier sie schnappt.
cause:
  en: Flowers and aphids nearby. Indoors, it has simply lost its way.
  de: Blüten und Blattläuse in der Nähe. Im Haus hat sie sich nur verflogen.
duration:
  en: On the wing from March to October, most often in late summer.
  de: Sie fliegt von März bis Oktober, am häufigsten im Spätsommer.
professional_help:
  en: Not needed.
  de: Nicht nötig.
look_alikes:
  - pest_id: common-wasp
    difference: { en: Narrow waist and long antennae, de: Schmale Taille und lange Fühler }
  - pest_id: honey-bee
    difference: { en: "Four wings, pollen on the hind legs", de: "Vier Flügel, Pollen an den Hinterbeinen" }
  - pest_id: european-hornet
    difference: { en: "Larger, with a waist and long antennae", de: "Größer, mit Taille und langen Fühlern" }
immediate_steps:
  - id: open-window
    title: { en: Open the window, de: Fenster öffnen }
    detail: { en: "Guide it out with a sheet of paper before it dries out.", de: "Lenken Sie sie mit einem Blatt Papier hinaus, bevor sie austrocknet." }
prevention_steps:
  - id: leave-aphids-unsprayed
    title: { en: Leave aphids unsprayed, de: Blattläuse nicht spritzen }
    detail: { en: "One hoverfly larva eats several hundred of them for you.", de: "Eine Schwebfliegenlarve frisst mehrere Hundert davon." }
