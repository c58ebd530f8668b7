id: water-vole
scientific_name: Arvicola amphibius
taxa: [Arvicola amphibius, Arvicola terrestris, Arvicola scherman, Arvicola]
category: garden
verdict: act_soon
legal_status: vertebrate
legal_notice_ids: [vertebrate]
hazards: [droppings]
min_size_mm: 130
max_size_mm: 200
name: { en: Water vole, de: Wühlmaus }
aliases:
  en: [European water vole, vole, water rat]
  de: [Schermaus, Große Wühlmaus, Erdratte]
search_terms:
  en: [roots, tunnels, soil heaps, bulbs, fruit tree]
  de: [Wurzeln, Gänge, Erdhaufen, Blumenzwiebeln, Obstbaum]
tagline: { en: Eats roots, de: Frisst Wurzeln }
summary:
  en: It eats roots and bulbs. First rule out the mole, which is protected in Germany.
  de: Sie frisst Wurzeln und Zwiebeln. Schließen Sie zuerst den geschützten Maulwurf aus.
appearance:
  en: Plump and brown, 13–20 cm long, with a blunt head, ears hidden in the fur and a short, hairy tail.
  de: Gedrungen und braun, 13–20 cm lang, mit stumpfem Kopf, im Fell verborgenen Ohren und kurzem, behaartem Schwanz.
life_cycle:
  en: It has two to four litters from March to October and feeds on roots all winter.
  de: Von März bis Oktober hat sie zwei bis vier Würfe. Im Winter frisst sie weiter an Wurzeln.
signs:
  en: Flat heaps with the hole to one side, upright oval tunnels, and wilting plants that lift out without roots.
  de: Flache Haufen mit seitlichem Loch, hochovale Gänge und welke Pflanzen, die sich ohne Wurzeln herausziehen lassen.
control:
  en: Wire baskets protect plants for years. Do not use poison, gas or flooding. In Britain the water vole and its burrows are fully protected.
  de: Drahtkörbe schützen Pflanzen über Jahre. Verzichten Sie auf Gift, Gas und Fluten. In Großbritannien sind die Art und ihre Baue streng geschützt.
risk_to_people:
  en: Low. Wear gloves in the tunnels, never sweep up dry droppings and do not handle the animal.
  de: Gering. Tragen Sie an den Gängen Handschuhe, fegen Sie Kot nie trocken auf und fassen Sie das Tier nicht an.
risk_to_pets:
  en: Dogs and cats that eat voles can catch tapeworms, including fox tapeworm. Ask your vet about worming.
  de: Hunde und Katzen, die Wühlmäuse fressen, können Bandwürmer bekommen, auch den Fuchsbandwurm. Fragen Sie den Tierarzt nach einer Wurmkur.
cause:
  en: Loose, moist soil with root crops or young trees, next to meadows or ditches.
  de: Lockerer, feuchter Boden mit Wurzelgemüse oder jungen Bäumen neben Wiesen oder Gräben.
duration:
  en: Damage peaks from autumn to spring. Empty burrows are often taken over again.
  de: Die Schäden sind von Herbst bis Frühjahr am größten. Leere Baue werden oft neu besiedelt.
professional_help:
  en: If trees keep dying, leave any trapping to a trained person who can rule out moles.
  de: Sterben weiter Bäume ab, überlassen Sie den Fang einer sachkundigen Person, die Maulwürfe ausschließen kann.
look_alikes:
  - pest_id: mole
    difference: { en: "Tall round heaps, roots untouched; protected in Germany", de: "Hohe runde Haufen, Wurzeln heil; in Deutschland geschützt" }
  - pest_id: brown-rat
    difference: { en: "Longer face, visible ears, long bare tail", de: "Spitzeres Gesicht, sichtbare Ohren, langer Schwanz" }
  - pest_id: bank-vole
    difference: { en: "Much smaller, with a reddish back", de: "Viel kleiner, mit rötlichem Rücken" }
immediate_steps:
  - id: check-roots
    title: { en: Check the roots, de: Wurzeln prüfen }
    detail: { en: "Paired tooth marks mean a vole. Tall heaps among healthy plants mean a mole, which must be left alone.", de: "Paarige Zahnspuren zeigen die Wühlmaus. Hohe Haufen bei gesunden Pflanzen zeigen den Maulwurf, der in Ruhe bleiben muss." }
  - id: rescue-plants-and-crops
    title: { en: Rescue plants and crops, de: Pflanzen und Ernte retten }
    detail: { en: "Lift root vegetables and tubers. Firm in loosened trees and water them.", de: "Ernten Sie Wurzelgemüse und Knollen. Treten Sie gelockerte Bäume fest und wässern Sie sie." }
prevention_steps:
  - id: plant-in-wire-baskets
    title: { en: Plant in wire baskets, de: In Drahtkörbe pflanzen }
    detail: { en: "Use mesh of about 13 mm for trees and bulbs, and under raised beds.", de: "Nutzen Sie etwa 13 mm Maschenweite für Bäume, Zwiebeln und unter Hochbeeten." }
  - id: take-away-cover
    title: { en: Take away cover, de: Deckung nehmen }
    detail: { en: "Keep grass short and mulch away from trunks so owls and kestrels can hunt.", de: "Halten Sie das Gras kurz und Stämme mulchfrei, damit Eulen und Falken jagen können." }
follow_up:
  count_method: sighting
  check_days: [7, 14, 28, 56]
  clear_after_days: 28
  escalate_after_days: 56
  instruction:
    en: Count fresh heaps and newly damaged plants.
    de: Zählen Sie frische Haufen und neu geschädigte Pflanzen.
  next_step:
    en: Fence the bed with mesh sunk 50 cm deep, or consult a trained vole trapper where that is lawful.
    de: Umgeben Sie das Beet mit 50 cm tief eingegrabenem Gitter oder fragen Sie einen sachkundigen Wühlmausfänger.
