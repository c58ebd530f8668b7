id: silverfish
scientific_name: Lepisma saccharinum
taxa: [Lepisma saccharinum]
category: hygiene
verdict: nuisance
legal_status: general
min_size_mm: 7
max_size_mm: 12
name: { en: Silverfish, de: Silberfischchen }
aliases: { en: [fishmoth], de: [Silberfisch, Zuckergast] }
search_terms:
  en: [bathroom, toilet, tiles, damp, night, silver]
  de: [Bad, Toilette, Fliesen, feucht, nachts, silbern]
tagline: { en: Likes damp, de: Mag es feucht }
summary:
  en: Harmless to you. A sign that the room is damp.
  de: Für Sie harmlos. Ein Zeichen, dass der Raum feucht ist.
appearance:
  en: Wingless, 7–12 mm long and tapered like a carrot, with an even metallic sheen. The three tail bristles are much shorter than the body. It darts away when the light comes on.
  de: Flügellos, 7–12 mm lang, nach hinten spitz zulaufend und gleichmäßig metallisch glänzend. Die drei Schwanzfäden sind deutlich kürzer als der Körper. Bei Licht huscht es davon.
life_cycle:
  en: Eggs are laid in damp cracks. The young look like small, pale adults and take about a year to mature. Adults can live for several years.
  de: Die Eier liegen in feuchten Ritzen. Die Jungtiere sehen aus wie kleine, blasse Erwachsene und sind nach etwa einem Jahr ausgewachsen. Sie können mehrere Jahre alt werden.
signs:
  en: Single insects on the floor at night, or trapped in the bath. Large numbers leave tiny shed skins and scrape the surface of damp wallpaper.
  de: Einzelne Tiere nachts auf dem Boden oder gefangen in der Wanne. Bei vielen Tieren finden sich winzige Häute und Schabespuren an feuchter Tapete.
control:
  en: Dry air does most of the work. Keep the humidity below 55%, vacuum along the edges and seal the joints they hide in. You do not need an insecticide.
  de: Trockene Luft erledigt das meiste. Halten Sie die Luftfeuchte unter 55 %, saugen Sie die Ränder und dichten Sie Fugen ab. Ein Insektizid ist nicht nötig.
risk_to_people:
  en: They do not bite and carry no disease. Many at once can point to hidden damp or mould.
  de: Sie beißen nicht und übertragen keine Krankheiten. Viele Tiere können auf versteckte Feuchte oder Schimmel hinweisen.
risk_to_pets:
  en: None. A cat or dog that eats one comes to no harm.
  de: Keine. Frisst eine Katze oder ein Hund eines, schadet das nicht.
cause:
  en: Warm, humid rooms with cracks to hide in. They live on skin flakes, hair and starch, so clean homes get them too.
  de: Warme, feuchte Räume mit Ritzen als Versteck. Sie leben von Hautschuppen, Haaren und Stärke und kommen deshalb auch in sauberen Wohnungen vor.
duration:
  en: Expect far fewer after 4–6 weeks of drier air. An occasional one is normal.
  de: Nach 4–6 Wochen mit trockenerer Luft sind es deutlich weniger. Ein gelegentliches Tier ist normal.
professional_help:
  en: If numbers stay high after 8 weeks, or a wall feels damp, have your landlord or a plumber look for a leak.
  de: Bleiben es nach 8 Wochen viele oder ist eine Wand feucht, lassen Sie Vermieter oder Installateur nach einem Leck suchen.
look_alikes:
  - pest_id: long-tailed-silverfish
    difference: { en: "Larger and matt, with a tail as long as the body", de: "Größer und matt, Schwanzfaden so lang wie der Körper" }
  - pest_id: firebrat
    difference: { en: "Banded, and only near hot pipes or ovens", de: "Gebändert, nur an heißen Rohren oder Öfen" }
  - pest_id: ghost-silverfish
    difference: { en: "Whitish even when fully grown", de: "Auch ausgewachsen weißlich" }
  - pest_id: fur-beetle-larva
    difference: { en: "Golden brown and slow, with one tail brush", de: "Goldbraun und langsam, mit einem Haarschweif" }
immediate_steps:
  - id: air-room
    title: { en: Air the room, de: Raum lüften }
    detail: { en: "Open the window wide for 10 minutes after every shower.", de: "Öffnen Sie nach jedem Duschen das Fenster 10 Minuten lang weit." }
  - id: vacuum-edges
    title: { en: Vacuum along the edges, de: Ränder absaugen }
    detail: { en: "Joints and skirting boards hold their food and their eggs.", de: "In Fugen und an Sockelleisten liegen ihr Futter und ihre Eier." }
  - id: set-monitors
    title: { en: Put out two sticky traps, de: Zwei Klebefallen aufstellen }
    detail: { en: "Set them against the wall to see where most of them live.", de: "Direkt an der Wand zeigen sie, wo die meisten Tiere leben." }
prevention_steps:
  - id: lower-humidity
    title: { en: Keep humidity below 55%, de: Luftfeuchte unter 55 % halten }
    detail: { en: "Check with a hygrometer and dry laundry elsewhere.", de: "Messen Sie mit einem Hygrometer und trocknen Sie Wäsche woanders." }
  - id: seal-joints
    title: { en: Seal cracked joints, de: Rissige Fugen abdichten }
    detail: { en: "Renew the silicone around the bath, toilet and pipes.", de: "Erneuern Sie das Silikon an Wanne, Toilette und Rohren." }
follow_up:
  count_method: trap
  check_days: [7, 14, 28, 42, 56]
  clear_after_days: 28
  escalate_after_days: 56
  instruction:
    en: Count the new silverfish on your sticky traps.
    de: Zählen Sie die neuen Silberfischchen auf Ihren Klebefallen.
  next_step:
    en: Look for a leak under the bath, behind the toilet and at the washing machine.
    de: Suchen Sie unter der Wanne, hinter der Toilette und an der Waschmaschine nach einem Leck.
