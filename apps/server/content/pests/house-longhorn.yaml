id: house-longhorn
scientific_name: Hylotrupes bajulus
taxa: [Hylotrupes bajulus]
category: wood
verdict: act_soon
legal_status: general
min_size_mm: 8
max_size_mm: 25
name: { en: House longhorn beetle, de: Hausbock }
aliases:
  en: [old house borer, European house borer]
  de: [Hausbockkäfer, Großer Holzwurm, Balkenbock]
search_terms:
  en: [oval holes, rafters, rasping, roof timber, softwood]
  de: [ovale Löcher, Dachstuhl, Nagegeräusch, Balken, Nadelholz]
tagline: { en: Weakens roof beams, de: Schwächt Dachbalken }
summary:
  en: It can hollow out roof timber. Have a surveyor check it.
  de: Er kann Dachbalken aushöhlen. Lassen Sie das Holz begutachten.
appearance:
  en: A flat, brown-black beetle of 8–25 mm with grey hair patches and two shiny bumps behind the head. The larva is ivory and up to 30 mm long.
  de: Flacher, braunschwarzer Käfer von 8–25 mm mit grauen Haarflecken und zwei glänzenden Höckern hinter dem Kopf. Die Larve ist elfenbeinfarben und bis 30 mm lang.
life_cycle:
  en: Larvae tunnel in softwood for 3–10 years. The beetles emerge from June to August and live only a few weeks.
  de: Die Larven fressen 3–10 Jahre im Nadelholz. Die Käfer schlüpfen von Juni bis August und leben nur wenige Wochen.
signs:
  en: Oval holes 5–10 mm long, powder under a paper-thin surface, and rasping on warm days. Dust does not always fall out.
  de: Ovale Löcher von 5–10 mm, Bohrmehl unter papierdünner Oberfläche und Nagegeräusche an warmen Tagen. Nicht immer rieselt Mehl heraus.
control:
  en: A survey shows whether it is still active. Specialists then heat the timber to 55 °C at its core for an hour. Brushing on a product does not reach deep larvae.
  de: Ein Gutachten klärt, ob der Befall aktiv ist. Fachbetriebe erhitzen das Holz dann eine Stunde auf 55 °C im Kern. Ein Anstrich erreicht tiefe Larven nicht.
risk_to_people:
  en: It does not harm people directly. The danger is weakened load-bearing timber.
  de: Er schadet Menschen nicht direkt. Gefährlich sind geschwächte tragende Hölzer.
risk_to_pets:
  en: None. It feeds only on wood.
  de: Keine. Er frisst nur Holz.
cause:
  en: Females lay eggs in cracks in pine, spruce or fir, above all in warm roofs less than about 60 years old.
  de: Die Weibchen legen Eier in Risse von Kiefer, Fichte oder Tanne, vor allem in warmen Dachstühlen, die jünger als etwa 60 Jahre sind.
duration:
  en: Heat treatment takes a day or two. Watch for new holes over the next two summers.
  de: Die Hitzebehandlung dauert ein bis zwei Tage. Achten Sie zwei Sommer lang auf neue Löcher.
professional_help:
  en: Always. Start with an independent timber surveyor who does not sell the treatment.
  de: Immer. Beginnen Sie mit einem unabhängigen Holzsachverständigen, der die Bekämpfung nicht selbst verkauft.
look_alikes:
  - pest_id: firewood-longhorn
    difference: { en: Comes from logs with bark; protected in Germany, de: Kommt aus Brennholz mit Rinde; in Deutschland geschützt }
  - pest_id: common-furniture-beetle
    difference: { en: Round holes of only 1–2 mm, de: Runde Löcher von nur 1–2 mm }
  - pest_id: deathwatch-beetle
    difference: { en: Round holes of 3–4 mm in old oak, de: Runde Löcher von 3–4 mm in alter Eiche }
immediate_steps:
  - id: mark-holes
    title: { en: Mark the holes, de: Löcher markieren }
    detail: { en: "Circle and date those you can reach safely, and photograph them with a ruler.", de: "Umkreisen und datieren Sie sicher erreichbare Löcher und fotografieren Sie sie mit Lineal." }
  - id: book-timber-survey
    title: { en: Book a timber survey, de: Gutachten beauftragen }
    detail: { en: "Tenants should tell the landlord in writing. Have the roof checked for bats before any treatment.", de: "Mieter informieren schriftlich den Vermieter. Lassen Sie das Dach vor einer Behandlung auf Fledermäuse prüfen." }
  - id: keep-off-weak-timber
    title: { en: Keep off weak timber, de: Schwache Balken entlasten }
    detail: { en: "Do not walk or store things on beams that crumble or sag.", de: "Betreten und belasten Sie keine Balken, die bröseln oder durchhängen." }
prevention_steps:
  - id: inspect-every-autumn
    title: { en: Inspect every autumn, de: Jeden Herbst kontrollieren }
    detail: { en: "Keep the rafters visible and look for new, pale-edged holes.", de: "Halten Sie die Sparren einsehbar und suchen Sie nach neuen Löchern mit hellem Rand." }
  - id: use-kiln-dried-timber
    title: { en: Use kiln-dried timber, de: Kammergetrocknetes Holz nutzen }
    detail: { en: "It is rarely attacked. Do not bring old, holed beams into the house.", de: "Es wird selten befallen. Holen Sie keine alten, löchrigen Balken ins Haus." }
follow_up:
  count_method: sighting
  check_days: [30, 90, 180, 365, 730]
  clear_after_days: 730
  escalate_after_days: 30
  instruction:
    en: Count new, unmarked holes from a safe footing.
    de: Zählen Sie von einem sicheren Stand aus neue, unmarkierte Löcher.
  next_step:
    en: Show the surveyor your dated photos and have the beams' strength checked.
    de: Zeigen Sie dem Sachverständigen die datierten Fotos und lassen Sie die Tragfähigkeit prüfen.
