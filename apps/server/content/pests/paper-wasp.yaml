id: paper-wasp
scientific_name: Polistes dominula
taxa: [Polistes dominula, Polistes]
category: garden
verdict: harmless
legal_status: general
legal_notice_ids: [wasp-nest]
hazards: [sting]
min_size_mm: 12
max_size_mm: 18
name: { en: Paper wasp, de: Haus-Feldwespe }
aliases:
  en: [European paper wasp, umbrella wasp]
  de: [Feldwespe, Gallische Feldwespe, Französische Feldwespe]
search_terms:
  en: [open comb, dangling legs, eaves, roof tiles, orange antennae]
  de: [offene Wabe, hängende Beine, Dachvorsprung, Dachziegel, orange Fühler]
tagline: { en: Ignores your food, de: Meidet Ihr Essen }
summary:
  en: Its small nest can stay. It stings only when disturbed.
  de: Ihr kleines Nest kann bleiben. Sie sticht nur, wenn man sie stört.
appearance:
  en: Slender, black and yellow, 12–18 mm long, with orange antennae. Its long hind legs dangle in flight.
  de: Schlank, schwarz-gelb, 12–18 mm lang, mit orangen Fühlern. Im Flug hängen die langen Hinterbeine herab.
life_cycle:
  en: One or more females start a comb in April. The colony reaches a few dozen wasps and ends in early autumn.
  de: Ein oder mehrere Weibchen beginnen im April eine Wabe. Das Volk wächst auf wenige Dutzend Tiere und endet im Frühherbst.
signs:
  en: A grey, palm-sized comb on a stalk with no outer cover, under eaves or in a letterbox.
  de: Eine graue, handtellergroße Wabe an einem Stiel, ohne Hülle, unter dem Dach oder im Briefkasten.
control:
  en: No treatment is needed. They hunt caterpillars and flies. Do not knock down or spray an occupied comb.
  de: Eine Bekämpfung ist nicht nötig. Sie jagen Raupen und Fliegen. Schlagen Sie eine bewohnte Wabe nicht ab und besprühen Sie sie nicht.
risk_to_people:
  en: It stings when the nest is disturbed. Call 112 (911 in North America) for breathlessness, faintness, a swollen face or a sting in the mouth.
  de: Sie sticht, wenn das Nest gestört wird. Rufen Sie die 112 bei Atemnot, Schwindel, geschwollenem Gesicht oder einem Stich im Mund.
risk_to_pets:
  en: A pet that snaps at one and is stung in the mouth needs a vet at once.
  de: Schnappt ein Tier danach und wird ins Maul gestochen, muss es sofort zum Tierarzt.
cause:
  en: It likes warm spots out of the rain. Young queens also spend the winter in lofts.
  de: Sie mag warme, regengeschützte Plätze. Jungköniginnen überwintern auch auf Dachböden.
duration:
  en: The comb is empty by October.
  de: Bis Oktober ist die Wabe verlassen.
professional_help:
  en: Ask a wasp adviser if someone is allergic or the comb is where people must reach.
  de: Fragen Sie einen Wespenberater bei einer Allergie oder wenn die Wabe dort hängt, wo man hingreifen muss.
look_alikes:
  - pest_id: common-wasp
    difference: { en: "Stockier, with black antennae", de: "Gedrungener, mit schwarzen Fühlern" }
  - pest_id: saxon-wasp
    difference: { en: "Builds a closed grey ball", de: "Baut eine geschlossene graue Kugel" }
immediate_steps:
  - id: keep-distance
    title: { en: Leave the comb alone, de: Wabe in Ruhe lassen }
    detail: { en: "Keep about 5 m away where you can, and do not shake what it hangs on.", de: "Halten Sie möglichst 5 m Abstand und erschüttern Sie den Nistplatz nicht." }
prevention_steps:
  - id: close-in-winter
    title: { en: Close cavities in winter, de: Hohlräume im Winter schließen }
    detail: { en: "Cap empty railings and pipes before the queens return in spring.", de: "Verschließen Sie leere Geländer und Rohre, bevor im Frühjahr die Königinnen kommen." }
