kind: article
title:
  en: Noises in the roof
  de: Geräusche auf dem Dachboden
summary:
  en: 'Thumping, scurrying or chirping: work out who is up there before you close a single gap.'
  de: 'Poltern, Trippeln oder Zirpen: Finden Sie heraus, wer dort wohnt, bevor Sie eine Lücke schließen.'
pest_ids: [stone-marten, edible-dormouse, raccoon, bat, house-mouse, black-rat]
published_on: 2027-01-08
