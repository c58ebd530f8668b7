id: thrips
scientific_name: Thysanoptera
taxa: [Thysanoptera, Thripidae, Thrips, Frankliniella, Echinothrips, Parthenothrips, Hercinothrips, Limothrips]
category: garden
verdict: act_soon
legal_status: general
min_size_mm: 1
max_size_mm: 2
name: { en: Thrips, de: Thripse }
aliases:
  en: [thunder fly, thunderbug, corn fly]
  de: [Gewittertierchen, Fransenflügler, Blasenfüße]
search_terms:
  en: [silver patches, black specks, monstera, houseplant]
  de: [silbrige Flecken, schwarze Punkte, Monstera, Zimmerpflanze]
tagline: { en: Silvers the leaves, de: Silbrige Blätter }
summary:
  en: They scar leaves and spread between plants. Treat them together.
  de: Sie schädigen Blätter und wandern weiter. Behandeln Sie alle Pflanzen zugleich.
appearance:
  en: Thin slivers of 1–2 mm. Adults are dark, tan or striped, and the larvae pale yellow.
  de: Schmale Striche von 1–2 mm. Erwachsene sind dunkel, gelbbraun oder gestreift, die Larven blassgelb.
life_cycle:
  en: Eggs lie protected inside the leaf, and many species pupate in the soil. A generation takes 3–5 weeks indoors.
  de: Die Eier liegen geschützt im Blatt, viele Arten verpuppen sich in der Erde. Im Zimmer dauert eine Generation 3–5 Wochen.
signs:
  en: Silvery patches dotted with black droppings, and crooked new leaves.
  de: Silbrige Flecken mit schwarzen Kottröpfchen und verkrüppelte junge Blätter.
control:
  en: Rinse repeatedly, then use predatory mites or lacewing larvae. Summer swarms from the fields need no treatment.
  de: Brausen Sie wiederholt ab und setzen Sie dann Raubmilben oder Florfliegenlarven ein. Sommerschwärme vom Feld brauchen keine Bekämpfung.
risk_to_people:
  en: They may prickle on bare skin, but take no blood and cannot live on you.
  de: Sie können auf der Haut piksen, saugen aber kein Blut und leben nicht am Menschen.
risk_to_pets:
  en: None. They need plant sap.
  de: Keine. Sie brauchen Pflanzensaft.
cause:
  en: New plants, cut flowers or an open window, followed by warm, dry air.
  de: Neue Pflanzen, Schnittblumen oder ein offenes Fenster, dazu warme, trockene Luft.
duration:
  en: Allow 6–8 weeks to outlast the eggs and pupae.
  de: Rechnen Sie wegen der Eier und Puppen mit 6–8 Wochen.
professional_help:
  en: For a large collection, a supplier of beneficial insects can match a predator to the species.
  de: Bei vielen Pflanzen kann ein Nützlingsanbieter den passenden Gegenspieler auswählen.
look_alikes:
  - pest_id: spider-mite
    difference: { en: Round specks with fine webs, de: Runde Pünktchen mit feinem Gespinst }
  - pest_id: springtail
    difference: { en: "Jumps on wet soil, leaves are healthy", de: "Springt auf nasser Erde, Blätter gesund" }
  - pest_id: aphid
    difference: { en: "Plump, in colonies on shoots", de: "Rundlich, in Kolonien an Trieben" }
immediate_steps:
  - id: separate-affected-plants
    title: { en: Separate affected plants, de: Befallene Pflanzen trennen }
    detail: { en: "Cut off the worst leaves and bag them, along with the eggs inside.", de: "Schneiden Sie die am stärksten befallenen Blätter ab und tüten Sie sie samt den Eiern darin ein." }
  - id: rinse-twice-week
    title: { en: Rinse twice a week, de: Zweimal pro Woche abbrausen }
    detail: { en: "Cover the pot and wash both sides of every leaf.", de: "Decken Sie den Topf ab und waschen Sie jedes Blatt von beiden Seiten." }
  - id: put-up-blue-sticky-cards
    title: { en: Put up blue sticky cards, de: Blautafeln aufstellen }
    detail: { en: "Use them indoors only, to see how many adults remain. Yellow cards work too.", de: "Nutzen Sie sie nur drinnen, um die Zahl der Tiere zu verfolgen. Gelbtafeln gehen auch." }
prevention_steps:
  - id: quarantine-new-plants
    title: { en: Quarantine new plants, de: Neue Pflanzen separat stellen }
    detail: { en: "Give them four weeks in another room.", de: "Lassen Sie sie vier Wochen in einem anderen Raum." }
  - id: keep-bouquets-apart
    title: { en: Keep bouquets apart, de: Sträuße fernhalten }
    detail: { en: "Thrips hide in cut flowers and move across as they wilt.", de: "Thripse sitzen in Schnittblumen und ziehen um, wenn diese welken." }
follow_up:
  count_method: trap
  check_days: [7, 14, 21, 28, 42, 56]
  clear_after_days: 35
  escalate_after_days: 56
  instruction:
    en: Count the new thrips on the sticky cards.
    de: Zählen Sie die neuen Thripse auf den Klebetafeln.
  next_step:
    en: Replace the top layer of soil and release predatory mites or lacewing larvae on all plants.
    de: Tauschen Sie die obere Erdschicht und setzen Sie auf allen Pflanzen Raubmilben oder Florfliegenlarven aus.
