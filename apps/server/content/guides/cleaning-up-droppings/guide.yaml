kind: article
title:
  en: Clean up mouse droppings safely
  de: Mäusekot sicher entfernen
summary:
  en: Leave the broom and the vacuum cleaner where they are. The risk is in the dust.
  de: Lassen Sie Besen und Staubsauger stehen. Die Gefahr steckt im Staub.
pest_ids: [house-mouse, bank-vole, brown-rat]
published_on: 2027-01-07
