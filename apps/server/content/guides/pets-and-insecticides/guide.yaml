kind: article
title:
  en: Pets and insecticides
  de: Haustiere und Insektizide
summary:
  en: What a dog tolerates can kill a cat. Read this before you use any product at home.
  de: Was ein Hund verträgt, kann eine Katze töten. Lesen Sie das, bevor Sie ein Mittel einsetzen.
pest_ids: [cat-flea, flea-larva]
published_on: 2027-01-06
