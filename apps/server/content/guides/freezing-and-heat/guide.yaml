kind: article
title:
  en: 'Freezing and heat: the times that work'
  de: 'Kälte und Hitze: Diese Zeiten wirken'
summary:
  en: Your freezer and washing machine kill eggs as well as adults, if you give them long enough.
  de: Gefrierfach und Waschmaschine töten auch die Eier ab, wenn Sie ihnen genug Zeit geben.
pest_ids: [webbing-clothes-moth, varied-carpet-beetle, indian-meal-moth, bed-bug]
published_on: 2027-01-09
