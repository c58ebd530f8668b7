id: house-martin
scientific_name: Delichon urbicum, Hirundo rustica
taxa: [Delichon urbicum, Hirundo rustica, Petrochelidon pyrrhonota]
category: protected
verdict: harmless
legal_status: special
legal_notice_ids: [special]
min_size_mm: 130
max_size_mm: 190
name: { en: House martin, de: Schwalbe }
aliases:
  en: [barn swallow, swallow, cliff swallow]
  de: [Mehlschwalbe, Rauchschwalbe]
search_terms:
  en: [mud nest, eaves, barn, forked tail, droppings]
  de: [Lehmnest, Dachvorsprung, Stall, Gabelschwanz, Kot]
tagline: { en: Nests under eaves, de: Nistet unterm Dach }
summary:
  en: In Germany the nests are protected all year, even when empty.
  de: In Deutschland sind die Nester ganzjährig geschützt, auch leere.
appearance:
  en: House martins are blue-black with a white belly and rump. Barn swallows have a red throat and long tail streamers.
  de: Mehlschwalben sind blauschwarz mit weißem Bauch und Bürzel. Rauchschwalben haben eine rote Kehle und lange Schwanzspieße.
life_cycle:
  en: They arrive in April, raise about two broods and leave for Africa in September.
  de: Sie kommen im April, brüten etwa zweimal und ziehen im September nach Afrika.
signs:
  en: Cups of mud pellets under eaves or on beams, with droppings below.
  de: Schalen aus Lehmklümpchen unter dem Dach oder an Balken, darunter Kot.
control:
  en: No control is needed. Never remove a nest or block the way to it.
  de: Eine Bekämpfung ist nicht nötig. Entfernen Sie nie ein Nest und versperren Sie nicht den Anflug.
risk_to_people:
  en: Very little. Wet the droppings and wear gloves to clean up.
  de: Kaum. Feuchten Sie Kot an und tragen Sie beim Reinigen Handschuhe.
risk_to_pets:
  en: None, though they may swoop at a cat.
  de: Keine, allenfalls fliegen sie Scheinangriffe auf Katzen.
cause:
  en: A rough wall under an overhang, with mud and insects nearby.
  de: Eine raue Wand unter einem Vorsprung, mit Lehm und Insekten in der Nähe.
duration:
  en: Most droppings fall in the few weeks before the young fly.
  de: Der meiste Kot fällt in den wenigen Wochen vor dem Ausfliegen.
professional_help:
  en: Ask the nature conservation authority before any work on the facade.
  de: Fragen Sie vor Fassadenarbeiten die Naturschutzbehörde.
look_alikes:
  - pest_id: bat
    difference: { en: "Flies at dusk, no nest, dry dark droppings", de: "Fliegt abends, kein Nest, trockener dunkler Kot" }
immediate_steps:
  - id: keep-way-clear
    title: { en: Keep the way clear, de: Anflug frei halten }
    detail: { en: Leave the barn or garage open and put cardboard under the nest., de: Lassen Sie Stall oder Garage offen und legen Sie Pappe unter das Nest. }
prevention_steps:
  - id: fit-droppings-board
    title: { en: Fit a droppings board, de: Kotbrett anbringen }
    detail: { en: "In winter, mount it 50–70 cm below the nest.", de: Montieren Sie es im Winter 50–70 cm unter dem Nest. }
