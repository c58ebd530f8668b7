kind: article
title:
  en: Silverfish and other signs of damp
  de: Silberfischchen und andere Feuchteanzeiger
summary:
  en: Some insects tell you that a room is too humid. Dry it out and they disappear.
  de: Manche Tiere zeigen, dass ein Raum zu feucht ist. Wird er trocken, verschwinden sie.
pest_ids: [silverfish, long-tailed-silverfish, booklouse, springtail, woodlouse]
published_on: 2027-01-04
