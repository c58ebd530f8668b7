id: rose-chafer-grub
scientific_name: Cetonia aurata
taxa: [Cetonia aurata, Cetonia, Protaetia]
category: protected
verdict: harmless
legal_status: special
legal_notice_ids: [special]
min_size_mm: 10
max_size_mm: 40
name: { en: Rose chafer grub, de: Rosenkäfer-Engerling }
aliases:
  en: [rose chafer larva, compost grub]
  de: [Rosenkäferlarve, Goldkäferlarve]
search_terms:
  en: [compost, flower pot, raised bed, white grub]
  de: [Kompost, Blumentopf, Hochbeet, Engerling]
tagline: { en: Makes compost, de: Macht Humus }
summary:
  en: Protected in Germany. It eats dead plant matter.
  de: In Deutschland geschützt. Er frisst tote Pflanzenteile.
appearance:
  en: A plump, greyish-white grub of up to 40 mm with a small head and stubby legs. On a flat surface it crawls on its back.
  de: Eine dicke, grauweiße Larve bis 40 mm mit kleinem Kopf und Stummelbeinen. Auf glattem Grund kriecht sie auf dem Rücken.
life_cycle:
  en: It feeds for two to three years, pupates in an earthen cocoon and becomes a metallic green beetle.
  de: Sie frisst zwei bis drei Jahre, verpuppt sich in einem Erdkokon und wird ein metallisch grüner Käfer.
signs:
  en: Grubs and crumbly pellets turn up when you repot or turn compost. The plants look healthy.
  de: Larven und krümeliger Kot tauchen beim Umtopfen oder im Kompost auf. Die Pflanzen sind gesund.
control:
  en: No treatment is needed. Cover the grubs again and let them work.
  de: Eine Bekämpfung ist nicht nötig. Decken Sie die Larven wieder zu.
risk_to_people:
  en: None. Neither grub nor beetle stings.
  de: Keine. Weder Larve noch Käfer stechen.
risk_to_pets:
  en: None. They are not poisonous.
  de: Keine. Sie sind nicht giftig.
cause:
  en: Females lay in compost, rotten wood and rich potting soil.
  de: Die Weibchen legen in Kompost, morsches Holz und humusreiche Erde.
duration:
  en: The beetles fly off by themselves in late spring.
  de: Die Käfer fliegen im späten Frühjahr von selbst aus.
professional_help:
  en: Ask the nature conservation authority before clearing a heap full of grubs.
  de: Fragen Sie die Naturschutzbehörde, bevor Sie einen besiedelten Haufen abräumen.
look_alikes:
  - pest_id: cockchafer-grub
    difference: { en: "Long legs, moves on its side or belly", de: "Lange Beine, bewegt sich seitlich oder bäuchlings" }
  - pest_id: vine-weevil
    difference: { en: Its grub is legless and about 10 mm long, de: Die Larve ist beinlos und etwa 10 mm lang }
immediate_steps:
  - id: cover-them-again
    title: { en: Cover them again, de: Wieder zudecken }
    detail: { en: Put the soil back loosely so that they do not dry out., de: "Geben Sie die Erde locker zurück, damit sie nicht austrocknen." }
prevention_steps:
  - id: leave-them-some-food
    title: { en: Leave them some food, de: Futter lassen }
    detail: { en: "With dead leaves in the pot, they have no need to nibble roots.", de: Mit altem Laub im Topf gehen sie nicht an die Wurzeln. }
