kind: article
title:
  en: Take a photo that gets an answer
  de: So gelingt das Foto zur Bestimmung
summary:
  en: A glass, a sheet of paper and a window turn a brown speck into something recognisable.
  de: Mit Glas, Papier und Fensterlicht wird aus einem braunen Punkt ein erkennbares Tier.
pest_ids: [varied-carpet-beetle, german-cockroach, amber-wood-cockroach]
published_on: 2027-01-04
