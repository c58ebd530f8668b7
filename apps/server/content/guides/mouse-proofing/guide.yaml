kind: article
title:
  en: Mouse-proof your home
  de: So sperren Sie Mäuse aus
summary:
  en: A mouse fits through a gap as wide as a pencil. Find those gaps and close them for good.
  de: Einer Maus genügt ein bleistiftbreiter Spalt. So finden und schließen Sie die Lücken dauerhaft.
pest_ids: [house-mouse, wood-mouse, brown-rat]
published_on: 2027-01-07
