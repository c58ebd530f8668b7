id: wood-ant
scientific_name: Formica rufa
taxa: [Formica rufa, Formica polyctena, Formica pratensis, Formica lugubris, Formica obscuripes]
category: protected
verdict: harmless
legal_status: special
legal_notice_ids: [special]
min_size_mm: 4
max_size_mm: 11
name: { en: Red wood ant, de: Rote Waldameise }
aliases:
  en: [wood ant, thatching ant, mound ant]
  de: [Waldameise, Hügelameise, Kahlrückige Waldameise]
search_terms:
  en: [mound, needles, forest edge, anthill]
  de: [Ameisenhaufen, Nadeln, Waldrand, Hügel]
tagline: { en: Builds mounds, de: Baut Hügel }
summary:
  en: Protected in Germany. Leave the mound alone, as the ants nip.
  de: In Deutschland geschützt. Lassen Sie den Hügel in Ruhe, die Ameisen zwicken.
appearance:
  en: An ant of 4–11 mm with a rust-red middle and a dark rear. Its back has a dip in side view.
  de: Eine Ameise von 4–11 mm mit rostroter Brust und dunklem Hinterleib. Der Rücken ist von der Seite eingesattelt.
life_cycle:
  en: Colonies winter below the mound, sun themselves on top in March and swarm in late spring.
  de: Das Volk überwintert unter dem Hügel, sonnt sich im März darauf und schwärmt im späten Frühjahr.
signs:
  en: A dome of needles and twigs, with busy trails to trees.
  de: Eine Kuppel aus Nadeln und Zweigen mit belebten Straßen zu Bäumen.
control:
  en: No treatment is needed. Keep ant baits and powders away from their trails.
  de: Eine Bekämpfung ist nicht nötig. Halten Sie Köder und Streumittel von ihren Straßen fern.
risk_to_people:
  en: They nip and spray acid, which smarts briefly. Rinse eyes with water for 10 minutes.
  de: Sie zwicken und spritzen Säure, was kurz brennt. Spülen Sie Augen 10 Minuten mit Wasser.
risk_to_pets:
  en: A dog that digs in the mound may get a sore nose.
  de: Gräbt ein Hund im Hügel, kann die Nase gereizt werden.
cause:
  en: A sunny spot near conifers, often around an old stump.
  de: Ein sonniger Platz bei Nadelbäumen, oft an einem alten Stumpf.
duration:
  en: A mound can last for decades. The ants rest in winter.
  de: Ein Hügel kann Jahrzehnte bestehen. Im Winter ruhen die Tiere.
professional_help:
  en: If the nest is at the house, the nature conservation authority can permit an expert to move it.
  de: Liegt das Nest am Haus, kann die Naturschutzbehörde eine Umsiedlung durch Ameisenheger erlauben.
look_alikes:
  - pest_id: carpenter-ant
    difference: { en: "Evenly arched back; nests in wood, no mound", de: Gleichmäßig gewölbter Rücken; nistet im Holz }
  - pest_id: black-garden-ant
    difference: { en: Smaller and evenly dark, de: Kleiner und einfarbig dunkel }
immediate_steps:
  - id: give-mound-room
    title: { en: Give the mound room, de: Abstand halten }
    detail: { en: Mow and play about 2 m away from it., de: Halten Sie beim Mähen und Spielen etwa 2 m Abstand. }
prevention_steps:
  - id: cut-bridges-to-house
    title: { en: Cut bridges to the house, de: Brücken zum Haus kappen }
    detail: { en: Trim twigs that touch the wall and cover sweet food outdoors., de: Kürzen Sie Zweige an der Wand und decken Sie Süßes im Freien ab. }
