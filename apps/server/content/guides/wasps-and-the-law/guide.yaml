kind: article
title:
  en: 'A wasp nest: what the law allows'
  de: 'Wespennest: Was das Gesetz erlaubt'
summary:
  en: When a nest may be removed in Germany, whom to ask, and how to get through the summer beside one.
  de: Wann ein Nest in Deutschland entfernt werden darf, wer berät und wie Sie daneben durch den Sommer kommen.
pest_ids: [common-wasp, european-hornet, asian-hornet, paper-wasp, saxon-wasp, bumblebee, honey-bee]
published_on: 2027-01-08
