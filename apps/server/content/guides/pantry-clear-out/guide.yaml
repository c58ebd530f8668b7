kind: article
title:
  en: Clear out an infested pantry
  de: Den befallenen Vorratsschrank ausräumen
summary:
  en: One thorough afternoon deals with food moths and beetles. You do not need a spray.
  de: Ein gründlicher Nachmittag hilft gegen Lebensmittelmotten und Käfer. Spray brauchen Sie nicht.
pest_ids: [indian-meal-moth, mediterranean-flour-moth, food-moth-larva, biscuit-beetle, flour-beetle, grain-weevil, saw-toothed-grain-beetle]
published_on: 2027-01-10
is_featured: true
