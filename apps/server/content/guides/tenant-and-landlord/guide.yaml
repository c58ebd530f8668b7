kind: article
title:
  en: 'Pests in a rented flat: who pays?'
  de: 'Schädlinge in der Mietwohnung: Wer zahlt?'
summary:
  en: Under German law, report first and book later. Here is the order to follow, with a letter to adapt.
  de: 'Erst melden, dann beauftragen: die richtige Reihenfolge nach deutschem Mietrecht, mit Musterschreiben.'
pest_ids: [bed-bug, german-cockroach, pharaoh-ant, brown-rat, house-mouse]
published_on: 2027-01-05
