kind: article
title:
  en: What made the holes in your clothes?
  de: Woher kommen die Löcher in der Kleidung?
summary:
  en: Moth, beetle or belt buckle? The fabric and what lies beside the hole give it away.
  de: Motte, Käfer oder Gürtelschnalle? Der Stoff und die Spuren neben dem Loch verraten es.
pest_ids: [webbing-clothes-moth, case-bearing-clothes-moth, clothes-moth-larva, carpet-beetle-larva, fur-beetle-larva]
published_on: 2027-01-10
is_featured: true
