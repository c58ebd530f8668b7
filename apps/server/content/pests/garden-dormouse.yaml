id: garden-dormouse
scientific_name: Eliomys quercinus
taxa: [Eliomys quercinus]
category: protected
verdict: harmless
legal_status: special
legal_notice_ids: [special]
hazards: [droppings]
min_size_mm: 100
max_size_mm: 150
name: { en: Garden dormouse, de: Gartenschläfer }
aliases:
  en: [masked dormouse]
  de: [Bilch, Schlafmaus, Zorro-Maus]
search_terms:
  en: [eye mask, shutter box, nest box, squeaking]
  de: [Augenmaske, Rollladenkasten, Nistkasten, Quieken]
tagline: { en: Rare masked guest, de: Gast mit Augenmaske }
summary:
  en: Rare, and protected in Germany. Do not handle or wake it.
  de: Selten und in Deutschland geschützt. Nicht anfassen oder wecken.
appearance:
  en: Red-brown above and white below, 100–150 mm, with a black eye mask and a black and white tail tuft.
  de: Oben rotbraun, unten weiß, 100–150 mm, mit schwarzer Augenmaske und schwarz-weißer Schwanzquaste.
life_cycle:
  en: It hibernates from about October to April and raises 4–6 young in summer.
  de: Er hält etwa von Oktober bis April Winterschlaf und zieht im Sommer 4–6 Junge auf.
signs:
  en: Squeaks and murmurs on summer nights, nibbled fruit and mossy nests.
  de: Quieken und Murmeln in Sommernächten, angeknabbertes Obst und Moosnester.
control:
  en: No control is needed. Do not trap it, even alive, or close an occupied nest.
  de: Eine Bekämpfung ist nicht nötig. Fangen Sie ihn nicht, auch nicht lebend, und verschließen Sie kein bewohntes Nest.
risk_to_people:
  en: Do not handle it. Clean droppings wet, with gloves and a mask, and never vacuum them.
  de: Fassen Sie ihn nicht an. Entfernen Sie Kot feucht, mit Handschuhen und Maske, und saugen Sie ihn nie auf.
risk_to_pets:
  en: Very little. Cats are a danger to it.
  de: Kaum. Katzen sind eine Gefahr für ihn.
cause:
  en: Fruit, hedges and snug cavities, mainly in south-west Germany.
  de: Obst, Hecken und geschützte Hohlräume, vor allem in Südwestdeutschland.
duration:
  en: The noise stops in autumn.
  de: Im Herbst verstummen die Geräusche.
professional_help:
  en: Ask the nature conservation authority if it damages insulation or cables.
  de: Fragen Sie die Naturschutzbehörde, wenn er Dämmung oder Kabel beschädigt.
look_alikes:
  - pest_id: edible-dormouse
    difference: { en: "Grey, bushy tail, no mask", de: "Grau, buschiger Schwanz, keine Maske" }
  - pest_id: brown-rat
    difference: { en: "Much larger, with a bare tail", de: "Viel größer, mit nacktem Schwanz" }
immediate_steps:
  - id: leave-nest-alone
    title: { en: Leave the nest alone, de: Nest in Ruhe lassen }
    detail: { en: "Keep an occupied shutter still, and never wake a sleeping animal.", de: Bewegen Sie einen bewohnten Rollladen nicht und wecken Sie kein schlafendes Tier. }
prevention_steps:
  - id: cover-water-butts
    title: { en: Cover water butts, de: Regentonnen abdecken }
    detail: { en: Dormice drown in them easily., de: Gartenschläfer ertrinken leicht darin. }
  - id: offer-nest-box
    title: { en: Offer a nest box, de: Nistkasten anbieten }
    detail: { en: "Hang it in a tree, with the hole facing the trunk.", de: Hängen Sie ihn mit dem Loch zum Stamm in einen Baum. }
