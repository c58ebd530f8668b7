id: cat-flea
scientific_name: Ctenocephalides felis
taxa: [Ctenocephalides felis, Ctenocephalides, Siphonaptera]
category: hygiene
verdict: act_today
legal_status: general
hazards: [pet-parasite]
min_size_mm: 1.5
max_size_mm: 3
name: { en: Cat flea, de: Katzenfloh }
aliases:
  en: [flea, dog flea]
  de: [Floh, Flöhe, Hundefloh]
search_terms:
  en: [jumps, ankle bites, dog, cat, scratching, carpet]
  de: [springt, Stiche am Knöchel, Hund, Katze, Kratzen, Teppich]
tagline: { en: Jumps and bites, de: Springt und sticht }
summary:
  en: Treat your pets and your home on the same day.
  de: Behandeln Sie Haustiere und Wohnung am selben Tag.
appearance:
  en: Dark, hard and wingless, 1.5–3 mm long and flattened from the sides. It slips through fur and jumps about 20 cm.
  de: Dunkel, hart und flügellos, 1,5–3 mm lang und seitlich abgeflacht. Er schlüpft durchs Fell und springt etwa 20 cm hoch.
life_cycle:
  en: Eggs fall off the pet and become fleas in 3–8 weeks. Cocoons can wait for months, and most of the population is in carpets and floor gaps.
  de: Die Eier fallen vom Tier und werden in 3–8 Wochen zu Flöhen. Kokons können monatelang ruhen. Der größte Teil des Befalls steckt in Teppichen und Bodenritzen.
signs:
  en: A scratching pet, itchy ankles and black crumbs in the fur that turn red on wet paper.
  de: Ein Tier, das sich kratzt, juckende Knöchel und schwarze Krümel im Fell, die auf nassem Papier rot werden.
control:
  en: Ask your vet for a treatment for every pet, then vacuum daily and wash bedding. Never use a dog product on a cat.
  de: Lassen Sie sich vom Tierarzt ein Mittel für jedes Tier geben, saugen Sie täglich und waschen Sie Decken. Geben Sie einer Katze nie ein Hundemittel.
risk_to_people:
  en: Bites itch and can become infected if scratched. Fleas do not stay on people.
  de: Die Stiche jucken und können sich durch Kratzen entzünden. Auf Menschen bleiben die Flöhe nicht.
risk_to_pets:
  en: They pass on tapeworms, cause skin allergies and can make young animals anaemic. Permethrin for dogs can kill a cat, even through contact with a treated dog.
  de: Sie übertragen Bandwürmer und verursachen Hautallergien, bei Jungtieren auch Blutarmut. Permethrin für Hunde kann Katzen töten, schon durch Kontakt mit einem behandelten Hund.
cause:
  en: Pets pick them up outside. Cocoons left by a previous owner's pet hatch when someone moves in.
  de: Haustiere bringen sie von draußen mit. Aus Kokons vom Tier des Vormieters schlüpfen Flöhe, sobald jemand einzieht.
duration:
  en: Up to 3 months, until the last cocoons have hatched.
  de: Bis zu 3 Monate, bis die letzten Flöhe geschlüpft sind.
professional_help:
  en: See a vet now. Call a pest controller if there is no improvement in 8 weeks.
  de: Gehen Sie jetzt zum Tierarzt. Rufen Sie einen Schädlingsbekämpfer, wenn es in 8 Wochen nicht besser wird.
look_alikes:
  - pest_id: springtail
    difference: { en: "Soft, likes damp and never bites", de: "Weich, mag Nässe und sticht nie" }
  - pest_id: bed-bug
    difference: { en: "Broad and flat, and cannot jump", de: "Breit und flach, springt nicht" }
  - pest_id: head-louse
    difference: { en: "Only in scalp hair, and cannot jump", de: "Nur im Kopfhaar, springt nicht" }
immediate_steps:
  - id: call-vet
    title: { en: Call your vet, de: Tierarzt anrufen }
    detail: { en: "Each pet needs a product for its own species and weight.", de: "Jedes Tier braucht ein Mittel für seine Art und sein Gewicht." }
  - id: wash-bedding
    title: { en: Wash bedding at 60 °C, de: Decken bei 60 °C waschen }
    detail: { en: "Do this weekly for everything your pet sleeps on.", de: "Waschen Sie wöchentlich alles, worauf Ihr Tier schläft." }
  - id: vacuum-daily
    title: { en: Vacuum every day, de: Täglich saugen }
    detail: { en: "Include the sofa, floor gaps and car. Empty the vacuum outside.", de: "Auch Sofa, Bodenritzen und Auto. Leeren Sie den Sauger draußen." }
prevention_steps:
  - id: comb-pets
    title: { en: Comb pets weekly, de: Tiere wöchentlich kämmen }
    detail: { en: "Use a flea comb at the neck and the base of the tail.", de: "Gehen Sie mit dem Flohkamm über Nacken und Schwanzansatz." }
  - id: continue-treatment
    title: { en: Keep up the protection, de: Flohschutz fortsetzen }
    detail: { en: "Follow your vet's schedule, in winter too.", de: "Halten Sie den Plan des Tierarztes ein, auch im Winter." }
follow_up:
  count_method: sighting
  check_days: [7, 14, 28, 42, 56, 84]
  clear_after_days: 56
  escalate_after_days: 56
  instruction:
    en: Comb your pet, walk through the rooms in white socks and count the fleas.
    de: Kämmen Sie Ihr Tier, gehen Sie in weißen Socken durch die Räume und zählen Sie die Flöhe.
  next_step:
    en: Have your vet review the treatment, and look for a sleeping place you have missed.
    de: Lassen Sie die Behandlung vom Tierarzt prüfen und suchen Sie übersehene Schlafplätze.
