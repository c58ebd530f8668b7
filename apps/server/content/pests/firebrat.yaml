id: firebrat
scientific_name: Thermobia domestica
taxa: [Thermobia domestica]
category: hygiene
verdict: nuisance
legal_status: general
min_size_mm: 10
max_size_mm: 12
name: { en: Firebrat, de: Ofenfischchen }
aliases:
  en: [banded silverfish]
  de: [Ofenfisch, Bäckerfischchen]
search_terms:
  en: [boiler, oven, hot pipes, bakery, furnace]
  de: [Heizungskeller, Backofen, Heizrohr, Bäckerei]
tagline: { en: Loves heat, de: Liebt Hitze }
summary:
  en: It can only breed where it is very warm.
  de: Es vermehrt sich nur, wo es sehr warm ist.
appearance:
  en: Wingless, 10–12 mm, banded in black and yellowish grey, with long antennae and three tail bristles.
  de: Flügellos, 10–12 mm, schwarz und gelblich grau gebändert, mit langen Fühlern und drei Schwanzfäden.
life_cycle:
  en: At 32–40 °C it matures in 2–4 months. At room temperature it hardly breeds.
  de: Bei 32–40 °C ist es in 2–4 Monaten erwachsen. Bei Zimmertemperatur vermehrt es sich kaum.
signs:
  en: Fast runners near ovens and boilers, with scraped paper nearby.
  de: Flinke Tiere an Öfen und Kesseln, in der Nähe angeschabtes Papier.
control:
  en: Remove starchy debris and cool its hiding places. No insecticide is needed.
  de: Entfernen Sie stärkehaltige Reste und kühlen Sie die Verstecke. Ein Insektizid ist nicht nötig.
risk_to_people:
  en: It does not bite, but can soil open flour.
  de: Es beißt nicht, kann aber offenes Mehl verunreinigen.
risk_to_pets:
  en: None. It is not poisonous.
  de: Keine. Es ist nicht giftig.
cause:
  en: Constant heat from pipes or appliances, plus crumbs or cardboard.
  de: Ständige Wärme von Rohren oder Geräten, dazu Krümel oder Karton.
duration:
  en: Expect a clear drop in 6–8 weeks.
  de: Nach 6–8 Wochen sind es deutlich weniger.
professional_help:
  en: Call a pest controller for a food business, or if they spread along shared heating ducts.
  de: Rufen Sie in Lebensmittelbetrieben oder bei Ausbreitung über Heizschächte einen Schädlingsbekämpfer.
look_alikes:
  - pest_id: silverfish
    difference: { en: Evenly silver; in damp rooms, de: Gleichmäßig silbern; in feuchten Räumen }
  - pest_id: long-tailed-silverfish
    difference: { en: Larger and grey; at room temperature, de: Größer und grau; bei Zimmertemperatur }
immediate_steps:
  - id: clean-behind-oven
    title: { en: Clean behind the oven, de: Hinter dem Ofen reinigen }
    detail: { en: "Let it cool, then vacuum up flour and crumbs.", de: Lassen Sie ihn abkühlen und saugen Sie Mehl und Krümel ab. }
  - id: set-sticky-traps
    title: { en: Set sticky traps, de: Klebefallen aufstellen }
    detail: { en: "Place them near the warmth, but not on hot surfaces.", de: "Stellen Sie sie nahe der Wärme auf, aber nicht auf heiße Flächen." }
prevention_steps:
  - id: insulate-hot-pipes
    title: { en: Insulate hot pipes, de: Heizrohre dämmen }
    detail: { en: Use closed sleeves and seal where pipes enter walls., de: Nehmen Sie geschlossene Schalen und dichten Sie Wanddurchgänge ab. }
  - id: move-paper-and-flour
    title: { en: Move paper and flour, de: Papier und Mehl umlagern }
    detail: { en: "Store both somewhere cool, in tight containers.", de: Lagern Sie beides kühl in dichten Behältern. }
follow_up:
  count_method: trap
  check_days: [14, 28, 42, 56]
  clear_after_days: 42
  escalate_after_days: 56
  instruction:
    en: Count new firebrats on the traps by the heat source.
    de: Zählen Sie neue Ofenfischchen auf den Fallen an der Wärmequelle.
  next_step:
    en: Follow the hot pipes to find further hiding places.
    de: Folgen Sie den Heizrohren zu weiteren Verstecken.
