kind: ebook
title:
  en: The bed bug handbook
  de: Das Handbuch gegen Bettwanzen
summary:
  en: 'From the first suspicion to the all-clear: how to be sure, what to do tonight and how to prepare for treatment.'
  de: 'Vom ersten Verdacht bis zur Entwarnung: Gewissheit bekommen, richtig reagieren und die Bekämpfung vorbereiten.'
pest_ids: [bed-bug, bat-bug]
published_on: 2027-01-09
