kind: article
title:
  en: Find an honest pest controller
  de: Einen seriösen Kammerjäger finden
summary:
  en: The first search result is often a call centre. Ten minutes of checking can save you hundreds.
  de: Der erste Suchtreffer ist oft ein Callcenter. Zehn Minuten Prüfung können Hunderte Euro sparen.
pest_ids: [common-wasp, bed-bug, brown-rat, german-cockroach]
published_on: 2027-01-05
