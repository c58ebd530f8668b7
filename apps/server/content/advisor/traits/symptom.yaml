bites:
  label: { en: Bites, de: Stiche }
  en: >-
    bite, bites, bitten, biting, bit me, welts, red bumps, itchy bumps, bumps on my, red marks, red
    spots on my, itchy spots, bite marks, eaten alive, getting bit, red dots on my, itchy lumps,
    nip, nips
  de: >-
    Biss, Bisse, gebissen, beißt, beißen, Stiche, Stichen, zerstochen, Quaddeln, Pusteln, rote
    Stellen, Pickel, zerbissene Beine
itching:
  label: { en: Itching, de: Juckreiz }
  en: itch, itchy, itching, itches, rash, scratching myself
  de: juckt, jucken, Juckreiz, juckende, Ausschlag
skin-sensation:
  label: { en: Crawling feeling, de: Kribbeln }
  en: >-
    crawling on me, crawling on my skin, crawling all over me, crawling sensation, crawling feeling,
    under my skin, under the skin, out of my skin, skin is crawling, skin crawls, feel them
    crawling, feel something crawling, feel crawling, feel bugs, feel like bugs, feels like bugs,
    feel things crawling, tingling, prickling, fibres in my skin, fibers in my skin, fibers coming
    out
  de: >-
    Kribbeln, kribbelt, krabbelt auf der Haut, krabbelt auf mir, unter der Haut, unter meiner Haut,
    Krabbeln auf der Haut, Krabbelgefühl, krabbelt überall, auf meiner Haut krabbelt, Fasern aus der
    Haut
ankle-bites:
  label: { en: At the ankles, de: An den Knöcheln }
  en: ankle, ankles, lower legs, shins, calves
  de: Knöchel, Knöcheln, Unterschenkel, Waden, Fußgelenke
bites-in-row:
  label: { en: Bites in a row, de: Stiche in einer Reihe }
  en: in a row, in rows, lines of bites, groups of three, clusters of three
  de: in einer Reihe, in Reihen, Dreiergruppen
sting:
  label: { en: Stings, de: Sticht }
  en: sting, stings, stung, stinger, stinging, aggressive, nailed, attacked
  de: gestochen, Wespenstich, Bienenstich, Hornissenstich, sticht, stechen, Stachel, aggressiv
sneezing:
  label: { en: Sneezing, de: Niesen }
  en: >-
    sneeze, sneezing, runny nose, blocked nose, stuffy nose, asthma, congestion, watery eyes, itchy
    eyes, allergy test, wheezy
  de: >-
    niesen, Schnupfen, verstopfte Nase, Asthma, Nase läuft, tränende Augen, juckende Augen, jucken
    die Augen, Augen jucken, Pricktest, Allergietest
pet-scratching:
  label: { en: Pet scratches itself, de: Haustier kratzt sich }
  en: >-
    keeps scratching, is scratching, been scratching, scratches, scratching a lot, scratching
    constantly
  de: kratzt sich, kratzen sich, kratzt ständig
