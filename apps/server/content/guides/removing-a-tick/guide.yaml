kind: article
title:
  en: How to remove a tick
  de: Eine Zecke richtig entfernen
summary:
  en: Take it out now and identify it later. Then watch the spot for six weeks.
  de: Erst entfernen, dann bestimmen. Danach behalten Sie die Stelle sechs Wochen im Blick.
pest_ids: [castor-bean-tick, meadow-tick, brown-dog-tick]
published_on: 2027-01-06
