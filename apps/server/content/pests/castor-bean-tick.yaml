id: castor-bean-tick
scientific_name: Ixodes ricinus
taxa: [Ixodes ricinus, Ixodes scapularis, Ixodes pacificus, Ixodes]
category: hygiene
verdict: act_today
legal_status: general
hazards: [pet-parasite]
min_size_mm: 1
max_size_mm: 12
name: { en: Castor bean tick, de: Gemeiner Holzbock }
aliases:
  en: [tick, sheep tick, deer tick, blacklegged tick]
  de: [Zecke, Holzbock, Zeck]
search_terms:
  en: [attached, skin, woods, long grass, dog, Lyme]
  de: [festgesaugt, Haut, Wald, hohes Gras, Hund, Borreliose, FSME]
tagline: { en: Remove it at once, de: Sofort entfernen }
summary:
  en: Remove an attached tick now, then watch the spot for 6 weeks.
  de: Entfernen Sie die Zecke sofort und beobachten Sie die Stelle 6 Wochen lang.
appearance:
  en: Flat and 1–4 mm long, with eight legs (six in larvae), no antennae and a plain dark back plate. When fed it is grey and up to 12 mm.
  de: Flach und 1–4 mm lang, mit acht Beinen (Larven sechs), ohne Fühler, mit einfarbig dunklem Rückenschild. Vollgesogen ist sie grau und bis 12 mm groß.
life_cycle:
  en: Larva, nymph and adult female each take one blood meal, over 2–3 years. It does not breed in homes.
  de: Larve, Nymphe und Weibchen saugen im Lauf von 2–3 Jahren je einmal Blut. In Wohnungen vermehrt sie sich nicht.
signs:
  en: A dark dot that will not brush off, often behind the knee, in the groin or at the hairline.
  de: Ein dunkler Punkt, der sich nicht abwischen lässt, oft in Kniekehle, Leiste oder am Haaransatz.
control:
  en: Pull it out straight away. Never use oil, glue or nail varnish. A leftover black speck is normally shed. Neither home nor garden needs spraying.
  de: Ziehen Sie sie sofort heraus, nie mit Öl, Klebstoff oder Nagellack. Ein schwarzer Rest wird meist von selbst abgestoßen. Wohnung und Garten brauchen kein Spray.
risk_to_people:
  en: It can pass on Lyme disease and tick-borne encephalitis (TBE). Quick removal lowers the risk of Lyme disease.
  de: Sie kann Borreliose und FSME übertragen. Schnelles Entfernen senkt das Borreliose-Risiko.
risk_to_pets:
  en: See a vet for fever or lameness after a bite. Never use a dog's tick product on a cat, as permethrin can kill it.
  de: Gehen Sie bei Fieber oder Lahmheit zum Tierarzt. Geben Sie einer Katze nie ein Zeckenmittel für Hunde, denn Permethrin kann sie töten.
cause:
  en: It waits in grass and undergrowth, from about 7 °C, and clings to whatever brushes past.
  de: Sie wartet ab etwa 7 °C in Gras und Unterholz und lässt sich im Vorbeigehen abstreifen.
duration:
  en: The bite heals within days. Signs of infection can take about 6 weeks.
  de: Der Stich heilt in wenigen Tagen. Zeichen einer Infektion können noch etwa 6 Wochen später auftreten.
professional_help:
  en: See a doctor for a spreading red patch or ring, fever or flu-like illness. Testing the tick is not recommended.
  de: Gehen Sie bei wachsender oder ringförmiger Rötung, Fieber oder Grippegefühl zum Arzt. Die Zecke testen zu lassen wird nicht empfohlen.
look_alikes:
  - pest_id: meadow-tick
    difference: { en: "Larger, with a marbled back plate", de: "Größer, mit marmoriertem Rückenschild" }
  - pest_id: brown-dog-tick
    difference: { en: "Evenly red-brown, climbs indoor walls", de: "Einfarbig rotbraun, klettert an Zimmerwänden" }
  - pest_id: bed-bug
    difference: { en: "Six legs, antennae, never stays attached", de: "Sechs Beine, Fühler, bleibt nie haften" }
  - pest_id: spider-beetle
    difference: { en: "Six long legs and long antennae", de: "Sechs lange Beine und lange Fühler" }
immediate_steps:
  - id: remove-tick
    title: { en: Remove the tick now, de: Zecke sofort entfernen }
    detail: { en: "Take hold of it as close to the skin as you can, with pointed tweezers or a tick card. Draw it out slowly. Do not twist or crush it.", de: "Fassen Sie sie hautnah mit feiner Pinzette oder Zeckenkarte. Ziehen Sie langsam, ohne Drehen und Quetschen." }
  - id: disinfect-bite
    title: { en: Disinfect and note the date, de: "Desinfizieren, Datum notieren" }
    detail: { en: "Photograph the spot so that you can compare it later.", de: "Fotografieren Sie die Stelle zum späteren Vergleich." }
  - id: check-body
    title: { en: Check for more, de: Nach weiteren suchen }
    detail: { en: "Look in skin folds and hair, and check children and pets.", de: "Sehen Sie in Hautfalten und Haaren nach, auch bei Kindern und Haustieren." }
prevention_steps:
  - id: cover-skin
    title: { en: Cover up in long grass, de: Lange Kleidung tragen }
    detail: { en: "Tuck trousers into socks and check yourself afterwards.", de: "Stecken Sie die Hose in die Socken und suchen Sie sich danach ab." }
  - id: ask-vaccine
    title: { en: Ask about the TBE vaccine, de: Nach FSME-Impfung fragen }
    detail: { en: "Your doctor knows whether you live or travel in a risk area.", de: "Ihr Arzt weiß, ob Sie in einem Risikogebiet leben oder Urlaub machen." }
follow_up:
  count_method: sighting
  check_days: [1, 7, 14, 28, 42]
  clear_after_days: 42
  escalate_after_days: 42
  instruction:
    en: Count any new ticks and look at the bite. See a doctor now if redness spreads or you have a fever.
    de: Zählen Sie neue Zecken und prüfen Sie die Stichstelle. Gehen Sie bei wachsender Rötung oder Fieber gleich zum Arzt.
  next_step:
    en: Keep grass short where you sit and play, and ask your vet about protection for pets.
    de: Halten Sie das Gras an Sitz- und Spielplätzen kurz und fragen Sie den Tierarzt nach Zeckenschutz.
