id: steam-cleaner
position: 260
method: care
name:
  en: Hand steam cleaner
  de: Hand-Dampfreiniger
description:
  en: Hot steam kills eggs and larvae in seams, cracks and upholstery. Move the nozzle slowly and
    let everything dry afterwards. With a crevice nozzle and a cloth pad.
  de: Heißer Dampf tötet Eier und Larven in Nähten, Ritzen und Polstern. Die Düse langsam führen und
    danach alles trocknen lassen. Mit Fugendüse und Tuchaufsatz.
safety_notes:
  en: Risk of scalding. Never point it at people, animals or sockets, or into a
    bat roost or a bird's nest.
  de: Verbrühungsgefahr. Nie auf Menschen, Tiere, Steckdosen,
    Fledermausquartiere oder Vogelnester richten.
pest_ids: [bed-bug, bat-bug, cat-flea, red-poultry-mite, brown-dog-tick, varied-carpet-beetle, fur-beetle]
variants:
  - id: steam-cleaner-1
    product_id: steam-cleaner
    size_label: {en: 1 piece, de: 1 Stück}
    content_amount: 1
    content_unit: piece
    base_price_unit: piece
    price_cents: 4490
    stock: 12
