id: false-widow
scientific_name: Steatoda spp.
taxa: [Steatoda, Steatoda bipunctata, Steatoda grossa, Steatoda nobilis, Steatoda triangulosa]
category: garden
verdict: harmless
legal_status: general
min_size_mm: 4
max_size_mm: 14
name: { en: False widow, de: Fettspinne }
aliases:
  en: [noble false widow, cupboard spider, rabbit hutch spider, triangulate cobweb spider]
  de: [Falsche Witwe, Große Fettspinne, Kugelspinne]
search_terms:
  en: [glossy spider, tangled web, shed, window frame]
  de: [glänzende Spinne, wirres Netz, Schuppen, Fensterrahmen]
tagline: { en: Shy web builder, de: Scheue Netzspinne }
summary:
  en: A shy spider that bites only when squeezed.
  de: Eine scheue Spinne, die nur beißt, wenn sie gedrückt wird.
appearance:
  en: A glossy brown spider of 4–14 mm with a round abdomen and cream marks. It has no red hourglass.
  de: Eine glänzend braune Spinne von 4–14 mm mit rundem Hinterleib und cremefarbener Zeichnung. Eine rote Sanduhr fehlt.
life_cycle:
  en: Females hang pale egg sacs in the web and can live for several years.
  de: Die Weibchen hängen helle Eikokons ins Netz und können mehrere Jahre leben.
signs:
  en: A tangled web leading to a crevice, with insect husks beneath.
  de: Ein wirres Netz an einer Ritze, darunter leere Insektenhüllen.
control:
  en: No treatment is needed. Move it if it is in the way.
  de: Eine Bekämpfung ist nicht nötig. Setzen Sie sie um, wenn sie stört.
risk_to_people:
  en: A rare bite feels like a wasp sting. Wash and cool it.
  de: Ein seltener Biss ähnelt einem Wespenstich. Waschen und kühlen Sie die Stelle.
risk_to_pets:
  en: A bite may cause brief swelling. Ask a vet if the pet seems unwell.
  de: Die Bissstelle kann kurz anschwellen. Fragen Sie den Tierarzt, wenn Ihr Tier krank wirkt.
cause:
  en: Dry, sheltered corners with insects to catch.
  de: Trockene, geschützte Ecken mit Beute.
duration:
  en: It stays in one web for months.
  de: Sie bleibt monatelang im selben Netz.
professional_help:
  en: See a doctor if you feel ill after a bite or the redness spreads.
  de: Gehen Sie zum Arzt, wenn Sie sich nach einem Biss krank fühlen oder die Rötung wächst.
look_alikes:
  - pest_id: black-widow
    difference: { en: Jet black with a red hourglass underneath, de: Tiefschwarz mit roter Sanduhr am Bauch }
  - pest_id: nosferatu-spider
    difference: { en: "Larger and hairy, with no web", de: "Größer und behaart, ohne Fangnetz" }
immediate_steps:
  - id: move-it-in-glass
    title: { en: Move it in a glass, de: Im Glas umsetzen }
    detail: { en: Slide a card underneath and keep your fingers clear., de: "Schieben Sie eine Karte darunter, ohne die Spinne anzufassen." }
prevention_steps:
  - id: shake-out-gloves
    title: { en: Shake out gloves, de: Handschuhe ausschütteln }
    detail: { en: Do the same with boots kept in the shed., de: Tun Sie das auch mit Stiefeln aus dem Schuppen. }
