id: clothes-moth-larva
scientific_name: Tineola bisselliella
taxa: [Tineola bisselliella]
category: textile
verdict: act_soon
legal_status: general
min_size_mm: 1
max_size_mm: 10
adult_id: webbing-clothes-moth
name: { en: Clothes moth larva, de: Kleidermottenlarve }
aliases:
  en: [clothes moth caterpillar, moth grub]
  de: [Kleidermottenraupe, Mottenraupe]
search_terms:
  en: [jumper, holes, silk tubes, wool rug, white grub]
  de: [Pullover, Löcher, Gespinströhren, Wollteppich, weiße Larve]
tagline: { en: Eats holes in wool, de: Frisst Mottenlöcher }
summary:
  en: This is the stage that makes the holes. Freeze the item.
  de: Dieses Stadium frisst die Löcher. Frieren Sie das Stück ein.
appearance:
  en: A smooth, cream caterpillar up to 10 mm long with a brown head. It hides in a silk tube fixed to the fabric.
  de: Eine glatte, cremeweiße Raupe bis 10 mm mit braunem Kopf. Sie steckt in einer Gespinströhre, die am Stoff haftet.
life_cycle:
  en: It feeds for about 2 months in a warm room, much longer in a cool one, and pupates on the spot.
  de: Sie frisst im warmen Zimmer etwa 2 Monate, im kühlen viel länger, und verpuppt sich an Ort und Stelle.
signs:
  en: Silk patches, grazed tracks and gritty droppings in the colour of the fabric.
  de: Gespinstflecken, Fraßgänge und sandige Kotkrümel in der Farbe des Stoffes.
control:
  en: Cold or heat kills the larvae. Traps do not catch them, and Trichogramma wasps attack only the eggs.
  de: Kälte oder Hitze tötet die Larven. Fallen fangen sie nicht, und Schlupfwespen befallen nur die Eier.
risk_to_people:
  en: None. They eat fibres and do not live on skin.
  de: Keine. Sie fressen Fasern und leben nicht auf der Haut.
risk_to_pets:
  en: None, but check woollen pet blankets.
  de: Keine, aber prüfen Sie Tierdecken aus Wolle.
cause:
  en: A moth laid eggs on wool that was put away with traces of sweat or food.
  de: Eine Motte hat Eier an Wolle gelegt, die mit Schweiß- oder Essensspuren weggeräumt wurde.
duration:
  en: Treated items are clear in 2 weeks. Watch the room for 3–5 months.
  de: Behandelte Stücke sind nach 2 Wochen frei. Beobachten Sie den Raum 3–5 Monate.
professional_help:
  en: Take valuable rugs to a specialist cleaner. Call a pest controller if damage continues after 5 months.
  de: Geben Sie wertvolle Teppiche in die Fachreinigung. Rufen Sie einen Schädlingsbekämpfer, wenn nach 5 Monaten noch Schäden entstehen.
look_alikes:
  - pest_id: carpet-beetle-larva
    difference: { en: "Bristly and banded, with no silk", de: "Borstig und gebändert, ohne Gespinst" }
  - pest_id: case-bearing-clothes-moth
    difference: { en: "Drags a case like a grain of rice", de: "Schleppt einen reiskorngroßen Köcher" }
  - pest_id: food-moth-larva
    difference: { en: "Larger, in food or on ceilings", de: "Größer, in Vorräten oder an der Decke" }
immediate_steps:
  - id: bag-textiles
    title: { en: Bag affected items, de: Befallenes eintüten }
    detail: { en: "Seal them on the spot so that no eggs drop elsewhere.", de: "Verpacken Sie es vor Ort, damit keine Eier verstreut werden." }
  - id: treat-textiles
    title: { en: Freeze or wash, de: Einfrieren oder waschen }
    detail: { en: "Allow 14 days at −18 °C. Wash at 60 °C only what will not felt.", de: "Nehmen Sie 14 Tage bei −18 °C. Waschen Sie bei 60 °C nur, was nicht verfilzt." }
  - id: vacuum-corners
    title: { en: Vacuum the hiding place, de: Fundort aussaugen }
    detail: { en: "Remove all silk from joints and empty the vacuum outside.", de: "Entfernen Sie alle Gespinste aus Fugen und leeren Sie den Sauger draußen." }
prevention_steps:
  - id: store-sealed
    title: { en: Clean before storing, de: Vor dem Einlagern reinigen }
    detail: { en: "Keep wool in tight boxes over the summer.", de: "Lagern Sie Wolle über den Sommer in dichten Boxen." }
  - id: set-monitors
    title: { en: Watch with a moth trap, de: Mit Mottenfalle überwachen }
    detail: { en: "A clothes moth lure shows whether adults are still hatching.", de: "Eine Kleidermottenfalle zeigt, ob noch Falter schlüpfen." }
follow_up:
  count_method: trap
  check_days: [7, 14, 28, 56, 84, 112, 150]
  clear_after_days: 56
  escalate_after_days: 150
  instruction:
    en: Add up the new moths on the trap and any live larvae.
    de: Zählen Sie neue Motten auf der Falle und lebende Larven zusammen.
  next_step:
    en: Check rugs, felt and yarn stores, then release Trichogramma wasps.
    de: Prüfen Sie Teppiche, Filz und Wollvorräte und setzen Sie dann Schlupfwespen ein.
