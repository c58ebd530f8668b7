name: { en: Chafer or June beetle, de: "Mai-, Juni- oder Rosenkäfer" }
taxa: [Phyllophaga, Popillia, Cotinis]
advice:
  en: >-
    The adults fly for only a few weeks and do no harm indoors. Let it go, because rose chafers are
    protected in Germany. In Europe, report a suspected Japanese beetle to the plant health service.
  de: >-
    Die Käfer fliegen nur wenige Wochen und schaden im Haus nicht. Lassen Sie das Tier frei, denn
    Rosenkäfer sind in Deutschland geschützt. Melden Sie einen möglichen Japankäfer dem
    Pflanzenschutzdienst.
profile:
  prior: { europe: 3, north_america: 9 }
  names:
    en: [june bug, june beetle, japanese beetle, may bug]
    de: [Junikäfer, Japankäfer]
  typical_traits: [beetle, plump, flying, buzzing, garden, summer]
  possible_traits: [green, metallic, brown, red-brown, seeks-light, night, flowers, eaten-plants,
    large, round, leaves, shiny, hard-shell, slow]
  body_size_mm: [9, 32]
  examples:
    en:
      - fat brown beetles bang into the screen and the porch light on warm evenings and land on their backs
      - metallic green and copper beetles turn my rose leaves into lace
    de:
      - dicke braune Käfer brummen in der Dämmerung um die Bäume
      - grün schillernder großer Käfer sitzt in den Rosenblüten
