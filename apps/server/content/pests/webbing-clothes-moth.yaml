id: webbing-clothes-moth
scientific_name: Tineola bisselliella
taxa: [Tineola bisselliella]
category: textile
verdict: act_soon
legal_status: general
min_size_mm: 4
max_size_mm: 9
name: { en: Clothes moth, de: Kleidermotte }
aliases:
  en: [webbing clothes moth, common clothes moth, closet moth]
  de: [Textilmotte, Wollmotte]
search_terms:
  en: [wardrobe, wool, cashmere, holes, rug, golden]
  de: [Kleiderschrank, Wolle, Kaschmir, Löcher, Teppich, golden]
tagline: { en: Damages wool, de: Schadet Wolle }
summary:
  en: Its larvae eat wool. Check your wardrobe this week.
  de: Ihre Larven fressen Wolle. Prüfen Sie diese Woche den Schrank.
appearance:
  en: A slim moth, 4–9 mm long, with plain straw-gold wings and an orange tuft on the head. It shuns light and often runs rather than flies.
  de: Eine schlanke Motte, 4–9 mm lang, mit einfarbig strohgoldenen Flügeln und orangem Haarschopf. Sie meidet Licht und läuft oft, statt zu fliegen.
life_cycle:
  en: Females lay on wool, fur and feathers. A generation takes about 3 months at room temperature. Adults do not feed.
  de: Die Weibchen legen an Wolle, Pelz und Federn. Eine Generation dauert bei Zimmertemperatur etwa 3 Monate. Die Falter fressen nicht.
signs:
  en: Ragged holes with silk threads in knitwear, and bald patches on rugs under furniture.
  de: Unregelmäßige Löcher mit Gespinst in Stricksachen und kahle Stellen im Teppich unter Möbeln.
control:
  en: "Freeze or wash affected textiles and store them sealed. Trichogramma wasps destroy new eggs: 6 releases, about 3 weeks apart, with no insecticide or scented oils. Traps only show progress."
  de: "Frieren Sie Befallenes ein oder waschen Sie es und lagern Sie es dicht. Schlupfwespen vernichten neue Eier: 6 Freilassungen im Abstand von etwa 3 Wochen, ohne Insektizid oder Duftöle. Fallen dienen nur der Kontrolle."
risk_to_people:
  en: None to your health. They neither bite nor carry disease.
  de: Keine für die Gesundheit. Sie beißen nicht und übertragen nichts.
risk_to_pets:
  en: None, though shed fur feeds the larvae.
  de: Keine, doch lose Tierhaare ernähren die Larven.
cause:
  en: They arrive in second-hand textiles or fly in, then settle where worn wool lies dark and undisturbed.
  de: Sie kommen mit gebrauchten Textilien oder fliegen zu und bleiben, wo getragene Wolle dunkel und ungestört liegt.
duration:
  en: Allow 3–5 months, so that a whole generation is covered.
  de: Rechnen Sie mit 3–5 Monaten, damit eine ganze Generation erfasst wird.
professional_help:
  en: Get help after 5 months without improvement, or at once if wool insulation is affected.
  de: Holen Sie Hilfe nach 5 Monaten ohne Besserung oder sofort, wenn Wolldämmung befallen ist.
look_alikes:
  - pest_id: indian-meal-moth
    difference: { en: "Pale in front and copper behind", de: "Vorn hell, hinten kupferrot" }
  - pest_id: case-bearing-clothes-moth
    difference: { en: "Dull buff with up to three dark dots", de: "Matt graugelb mit bis zu drei Punkten" }
  - pest_id: brown-house-moth
    difference: { en: "Larger, bronze with black flecks", de: "Größer, bronzebraun mit schwarzen Flecken" }
immediate_steps:
  - id: empty-wardrobe
    title: { en: Empty the wardrobe, de: Schrank ausräumen }
    detail: { en: "Check wool, silk and fur, especially collars and folds.", de: "Prüfen Sie Wolle, Seide und Pelz, vor allem Kragen und Falten." }
  - id: treat-textiles
    title: { en: Freeze or wash, de: Einfrieren oder waschen }
    detail: { en: "Bag wool for 14 days at −18 °C. Wash sturdy fabrics at 60 °C.", de: "Wolle kommt verpackt 14 Tage bei −18 °C ins Gefrierfach. Robustes waschen Sie bei 60 °C." }
  - id: vacuum-corners
    title: { en: Vacuum dark corners, de: Dunkle Ecken saugen }
    detail: { en: "Do the shelves and both sides of rugs, then empty the vacuum outside.", de: "Saugen Sie Fächer und Teppiche von beiden Seiten. Leeren Sie den Sauger draußen." }
  - id: set-monitors
    title: { en: Hang a clothes moth trap, de: Kleidermottenfalle aufhängen }
    detail: { en: "Use one per room and replace it after 6–12 weeks.", de: "Eine je Raum genügt. Tauschen Sie sie nach 6–12 Wochen." }
prevention_steps:
  - id: store-sealed
    title: { en: Store wool clean and sealed, de: Wolle sauber und dicht lagern }
    detail: { en: "A tight box protects better than cedar or lavender.", de: "Eine dichte Box schützt besser als Zedernholz oder Lavendel." }
  - id: freeze-purchases
    title: { en: Freeze second-hand finds, de: Gebrauchtes einfrieren }
    detail: { en: "Treat vintage wool before it joins your other clothes.", de: "Behandeln Sie gebrauchte Wolle, bevor sie in den Schrank kommt." }
follow_up:
  count_method: trap
  check_days: [7, 14, 28, 56, 84, 112, 150]
  clear_after_days: 56
  escalate_after_days: 150
  instruction:
    en: Count the new moths on the wardrobe trap.
    de: Zählen Sie die neuen Motten auf der Falle im Schrank.
  next_step:
    en: Check under heavy furniture and in piano felt, then release Trichogramma wasps.
    de: Sehen Sie unter schweren Möbeln und im Klavierfilz nach und setzen Sie dann Schlupfwespen ein.
