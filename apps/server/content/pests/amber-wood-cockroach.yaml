id: amber-wood-cockroach
scientific_name: Ectobius vittiventris
taxa: [Ectobius vittiventris, Ectobius pallidus]
category: garden
verdict: harmless
legal_status: general
min_size_mm: 9
max_size_mm: 14
name: { en: Amber wood cockroach, de: Bernstein-Waldschabe }
aliases:
  en: [wood cockroach, garden cockroach, tawny cockroach]
  de: [Waldschabe, Bernsteinschabe]
search_terms:
  en: [balcony, summer, flies, daytime, light brown]
  de: [Balkon, Sommer, fliegt, tagsüber, hellbraun]
tagline: { en: A harmless stray, de: Harmloser Irrgast }
summary:
  en: A garden insect that cannot breed indoors.
  de: Ein Gartentier, das sich im Haus nicht vermehren kann.
appearance:
  en: Slim, light brown and 9–14 mm long. The shield behind the head is plain amber with clear edges and no stripes. It flies and is active by day.
  de: Schlank, hellbraun und 9–14 mm lang. Der Halsschild ist einfarbig bernsteinfarben mit durchscheinendem Rand, ohne Streifen. Sie fliegt und ist tagaktiv.
life_cycle:
  en: It grows up outdoors on decaying leaves. Adults are about from early summer to autumn.
  de: Sie wächst draußen heran und frisst welkes Laub. Erwachsene Tiere sieht man vom Frühsommer bis zum Herbst.
signs:
  en: Single insects near open windows or lamps, with no droppings or smell.
  de: Einzelne Tiere an offenen Fenstern oder Lampen, ohne Kotspuren und Geruch.
control:
  en: No treatment is needed. It finds no food indoors.
  de: Eine Bekämpfung ist nicht nötig. Im Haus findet sie keine Nahrung.
risk_to_people:
  en: None. It leaves your food alone and spreads no disease.
  de: Keine. Sie geht nicht an Vorräte und überträgt keine Krankheiten.
risk_to_pets:
  en: None, even if your cat catches one.
  de: Keine, auch wenn die Katze eine fängt.
cause:
  en: Warm weather and lamplight bring it in from nearby shrubs.
  de: Wärme und Lampenlicht locken sie aus nahen Sträuchern herein.
duration:
  en: A stray dies indoors within days. Visits end in autumn.
  de: Im Haus stirbt sie nach wenigen Tagen. Im Herbst enden die Besuche.
professional_help:
  en: Only if you see two dark stripes behind the head, or young in the kitchen at night.
  de: Nur wenn Sie zwei dunkle Streifen hinter dem Kopf sehen oder nachts Jungtiere in der Küche.
look_alikes:
  - pest_id: german-cockroach
    difference: { en: "Two dark stripes behind the head", de: "Zwei dunkle Streifen hinter dem Kopf" }
  - pest_id: brown-banded-cockroach
    difference: { en: "Two pale bands across the body", de: "Zwei helle Querbinden" }
  - pest_id: dusky-cockroach
    difference: { en: "One dark patch behind the head", de: "Ein dunkler Fleck hinter dem Kopf" }
immediate_steps:
  - id: carry-outside
    title: { en: Carry it outside, de: Nach draußen bringen }
    detail: { en: "Check through the glass that the shield has no stripes.", de: "Prüfen Sie durch das Glas, dass der Halsschild keine Streifen hat." }
prevention_steps:
  - id: fit-screens
    title: { en: Screen the windows, de: Fliegengitter anbringen }
    detail: { en: "Start with those that face shrubs and are lit at night.", de: "Beginnen Sie mit abends beleuchteten Fenstern zum Garten." }
