id: mole
scientific_name: Talpa europaea
taxa: [Talpa europaea, Talpidae, Scalopus, Scapanus, Condylura]
category: protected
verdict: nuisance
legal_status: special
legal_notice_ids: [special]
min_size_mm: 110
max_size_mm: 160
name: { en: Mole, de: Maulwurf }
aliases:
  en: [European mole, common mole]
  de: [Europäischer Maulwurf, Scher]
search_terms:
  en: [molehill, lawn, soil heaps, tunnels]
  de: [Maulwurfshügel, Rasen, Erdhaufen, Gänge]
tagline: { en: Heaps up the lawn, de: Wirft Hügel auf }
summary:
  en: Protected in Germany, and it does not eat your plants.
  de: In Deutschland geschützt. Ihre Pflanzen frisst er nicht.
appearance:
  en: A velvety black body of 11–16 cm with a pink snout, tiny eyes and front feet like shovels. It is rarely seen.
  de: Samtschwarzer Körper von 11–16 cm mit rosa Rüssel, winzigen Augen und schaufelartigen Vorderfüßen. Man sieht ihn selten.
life_cycle:
  en: It lives alone and hunts worms and grubs all year. One litter is born in spring and leaves in early summer.
  de: Er lebt allein und jagt ganzjährig Würmer und Larven. Im Frühjahr kommt ein Wurf, der im Frühsommer abwandert.
signs:
  en: Tall, round heaps of loose soil with the hole in the centre. Roots are not gnawed.
  de: Hohe, runde Haufen aus lockerer Erde mit dem Loch in der Mitte. Die Wurzeln sind nicht angenagt.
control:
  en: Level the heaps and leave the tunnels. Do not trap, poison, gas or flood it, even with a live trap. Sonic spikes have no good evidence.
  de: Ebnen Sie die Hügel ein und lassen Sie die Gänge. Fallen, auch Lebendfallen, Gift, Gas und Fluten sind in Deutschland verboten. Für Schallstäbe gibt es keine guten Belege.
risk_to_people:
  en: None, apart from uneven ground. Do not pick one up, as it can bite.
  de: Keine, abgesehen von Stolperstellen. Heben Sie ihn nicht auf, er kann beißen.
risk_to_pets:
  en: None to speak of. Stop your dog from digging it out.
  de: Kaum welche. Hindern Sie Ihren Hund am Ausgraben.
cause:
  en: Loose, healthy soil with plenty of earthworms.
  de: Lockerer, gesunder Boden mit vielen Regenwürmern.
duration:
  en: Digging peaks in spring and autumn, and eases once the tunnels are built.
  de: Er gräbt vor allem im Frühjahr und Herbst und weniger, sobald die Gänge stehen.
professional_help:
  en: For serious damage, ask the nature conservation authority before doing anything.
  de: Fragen Sie bei ernsten Schäden die Naturschutzbehörde, bevor Sie etwas unternehmen.
look_alikes:
  - pest_id: water-vole
    difference: { en: "Flat heaps, side hole and gnawed roots", de: "Flache Haufen, Loch seitlich, Wurzelfraß" }
immediate_steps:
  - id: check-roots
    title: { en: Check the roots, de: Wurzeln prüfen }
    detail: { en: "If plants are intact and the heaps are round, it is a mole.", de: "Sind die Pflanzen heil und die Hügel rund, ist es ein Maulwurf." }
  - id: level-heaps
    title: { en: Rake the heaps flat, de: Hügel verteilen }
    detail: { en: "Do this before mowing. The spare soil is good for pots.", de: "Tun Sie das vor dem Mähen. Die übrige Erde eignet sich für Töpfe." }
prevention_steps:
  - id: lay-mesh
    title: { en: Lay mesh under new turf, de: Gitter unter neuen Rasen legen }
    detail: { en: "At 5–10 cm deep, it stops heaps while the mole lives on below.", de: "In 5–10 cm Tiefe verhindert es Hügel, und der Maulwurf lebt darunter weiter." }
  - id: reseed-lawn
    title: { en: Reseed bare patches, de: Kahle Stellen nachsäen }
    detail: { en: "Grass takes best in spring and early autumn.", de: "Im Frühjahr und Frühherbst wächst Gras am besten an." }
