id: joint-sealant
position: 120
method: exclusion
name:
  en: Joint sealant
  de: Fugendichtstoff
description:
  en: White, paintable acrylic for cracks along skirting boards, pipes and window frames. It closes
    hiding places and ways in. The cartridge fits any standard gun.
    Joints that get wet, such as around a bath, need silicone instead.
  de: Weißes, überstreichbares Acryl für Ritzen an Sockelleisten, Rohren und Fensterrahmen. Es verschließt
    Verstecke und Zugänge. Die Kartusche passt in jede übliche Presse.
    Für nasse Fugen, etwa an der Wanne, brauchen Sie stattdessen Silikon.
safety_notes:
  en: Before closing an opening, make sure that no animal is inside. Never block an occupied nest
    or roost.
  de: Prüfen Sie vor dem Verschließen, dass kein Tier dahinter ist. Bewohnte Nester und Quartiere
    nie verschließen.
pest_ids: [silverfish, long-tailed-silverfish, ghost-silverfish, firebrat, german-cockroach, oriental-cockroach,
  american-cockroach, brown-banded-cockroach, black-garden-ant, pavement-ant, tapinoma-ant, boxelder-bug,
  brown-marmorated-stink-bug, harlequin-ladybird, cluster-fly, bat-bug, spider-beetle, house-cricket,
  brown-recluse, black-widow, red-poultry-mite, pigeon-tick]
variants:
  - id: joint-sealant-300
    product_id: joint-sealant
    size_label: {en: 300 ml, de: 300 ml}
    content_amount: 300
    content_unit: ml
    base_price_unit: 100ml
    price_cents: 649
    stock: 200
