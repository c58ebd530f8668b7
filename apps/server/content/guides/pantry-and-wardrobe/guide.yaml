kind: ebook
title:
  en: Pantry and wardrobe
  de: Vorrat und Kleiderschrank
summary:
  en: Recognise moths and beetles, find their source and get rid of them without a spray. With checklists and a trap log.
  de: Motten und Käfer erkennen, die Quelle finden und ohne Spray loswerden. Mit Checklisten und Fangprotokoll.
pest_ids: [indian-meal-moth, mediterranean-flour-moth, webbing-clothes-moth, case-bearing-clothes-moth, varied-carpet-beetle, biscuit-beetle, grain-weevil, flour-beetle]
published_on: 2027-01-10
