kind: ebook
title:
  en: Wild neighbours
  de: Wilde Nachbarn
summary:
  en: 'Hornets, bats, martens and moles: who is protected in Germany, what you may do and how to live side by side.'
  de: 'Hornissen, Fledermäuse, Marder und Maulwürfe: wer in Deutschland geschützt ist, was Sie dürfen und wie das Miteinander gelingt.'
pest_ids: [european-hornet, common-wasp, bumblebee, mason-bee, bat, house-martin, stone-marten, edible-dormouse, raccoon, mole, hedgehog, wood-mouse]
published_on: 2027-01-08
