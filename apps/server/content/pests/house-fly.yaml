id: house-fly
scientific_name: Musca domestica
taxa: [Musca domestica, Fannia canicularis]
category: hygiene
verdict: nuisance
legal_status: general
min_size_mm: 6
max_size_mm: 8
name: { en: House fly, de: Stubenfliege }
aliases:
  en: [housefly, common fly, lesser house fly]
  de: [Große Stubenfliege, Hausfliege, Fliege]
search_terms:
  en: [kitchen, bin, summer, farm, lands on food]
  de: [Küche, Mülltonne, Sommer, Stall, auf Essen]
tagline: { en: Lands on food, de: Setzt sich auf Essen }
summary:
  en: Can carry germs. Cover food and check the bins.
  de: Kann Keime übertragen. Decken Sie Essen ab und prüfen Sie den Müll.
appearance:
  en: A brisk grey fly of 6–8 mm with four dark stripes on the thorax and red-brown eyes.
  de: Eine flinke graue Fliege von 6–8 mm mit vier dunklen Streifen auf der Brust und rotbraunen Augen.
life_cycle:
  en: Maggots grow in manure and damp waste. In summer a generation takes 10–14 days.
  de: Die Maden wachsen in Mist und feuchtem Abfall. Im Sommer dauert eine Generation 10–14 Tage.
signs:
  en: Flies that return to the same spot, and dark specks on lamps and window frames.
  de: Fliegen, die immer an dieselbe Stelle zurückkehren, und dunkle Pünktchen auf Lampen und Rahmen.
control:
  en: Remove the waste they breed in and screen the windows. A swatter or an indoor sticky strip deals with the rest.
  de: Entfernen Sie den Abfall, in dem sie brüten, und bringen Sie Fliegengitter an. Den Rest erledigen Klatsche oder Klebestreifen im Raum.
risk_to_people:
  en: They cannot bite, but they carry gut bacteria from waste to food.
  de: Sie stechen nicht, tragen aber Darmkeime vom Abfall aufs Essen.
risk_to_pets:
  en: They lay eggs in wet food and soiled litter. Check rabbits daily in summer.
  de: Sie legen Eier in Nassfutter und schmutzige Einstreu. Kontrollieren Sie Kaninchen im Sommer täglich.
cause:
  en: Open bins, dog mess or livestock nearby.
  de: Offener Müll, Hundekot oder Ställe in der Nähe.
duration:
  en: About 2–3 weeks after the source has been cleared.
  de: Etwa 2–3 Wochen, nachdem die Quelle beseitigt ist.
professional_help:
  en: Tell the local authority if swarms keep coming from a neighbouring site.
  de: Wenden Sie sich ans Ordnungsamt, wenn ständig Schwärme von einem Nachbargrundstück kommen.
look_alikes:
  - pest_id: cluster-fly
    difference: { en: "Sluggish, with golden hairs", de: "Träge, mit goldenen Härchen" }
  - pest_id: blow-fly
    difference: { en: "Larger, metallic blue or green", de: "Größer, metallisch blau oder grün" }
immediate_steps:
  - id: cover-food
    title: { en: Cover food, de: Essen abdecken }
    detail: { en: "Put leftovers and wet pet food in the fridge.", de: "Stellen Sie Reste und Nassfutter in den Kühlschrank." }
  - id: empty-bin
    title: { en: Empty and wash the bin, de: Mülleimer leeren und spülen }
    detail: { en: "Let it dry before you put in a new bag.", de: "Lassen Sie ihn trocknen, bevor ein neuer Beutel hineinkommt." }
prevention_steps:
  - id: fit-screens
    title: { en: Screen the kitchen, de: Fliegengitter in der Küche }
    detail: { en: "Add a strip curtain to the garden door.", de: "Hängen Sie an die Gartentür einen Streifenvorhang." }
  - id: move-bins
    title: { en: Keep bins in the shade, de: Tonnen in den Schatten stellen }
    detail: { en: "Put them away from windows, and clear up pet mess daily.", de: "Halten Sie Abstand zu Fenstern und entfernen Sie Tierkot täglich." }
follow_up:
  count_method: sighting
  check_days: [3, 7, 14, 28, 42]
  clear_after_days: 14
  escalate_after_days: 42
  instruction:
    en: Count the flies in the kitchen at midday.
    de: Zählen Sie mittags die Fliegen in der Küche.
  next_step:
    en: Look for maggots under bin bags, in the compost and in pet litter.
    de: Suchen Sie Maden unter Müllbeuteln, im Kompost und in Einstreu.
