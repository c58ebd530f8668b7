species:
  text: { en: "Which of these looks most like it?", de: "Welches Tier sieht ihm am ähnlichsten?" }
  answer_rate: 0.8
  requires_sighting: true
  max_options: 12
kind:
  text: { en: "Which shape is closest?", de: "Welche Form passt am besten?" }
  answer_rate: 0.95
  requires_sighting: true
  known_traits: [eight-legs, rolls-up]
  max_options: 12
  options:
    beetle:
      text: { en: Beetle with a hard shell, de: Käfer mit harter Schale }
      traits: [beetle]
      plate: biscuit-beetle
    moth:
      text: { en: Small moth, de: Kleine Motte }
      traits: [moth]
      plate: indian-meal-moth
    fly:
      text: { en: "Fly, gnat or mosquito", de: Fliege oder Mücke }
      traits: [fly, gnat, mosquito]
      plate: house-fly
    stinging:
      text: { en: Wasp or bee, de: Wespe oder Biene }
      traits: [wasp, hornet, bee]
      plate: common-wasp
    ant:
      text: { en: Like an ant, de: Wie eine Ameise }
      traits: [ant, termite]
      plate: black-garden-ant
    flat-bug:
      text: { en: Flat bug or cockroach, de: Flache Wanze oder Schabe }
      traits: [cockroach, true-bug, cricket]
      plate: german-cockroach
    larva:
      text: { en: "Grub, maggot or caterpillar", de: "Larve, Made oder Raupe" }
      traits: [larva]
      plate: food-moth-larva
    crawler:
      text: { en: "Many legs, tails or pincers", de: "Viele Beine, Anhänge oder Zangen" }
      traits: [bristletail, centipede, many-legs, pincers]
      plate: silverfish
    spider:
      text: { en: Spider or tick, de: Spinne oder Zecke }
      traits: [spider, tick]
      plate: giant-house-spider
    speck:
      text: { en: "Tiny speck, mite or louse", de: "Winziger Punkt, Milbe oder Laus" }
      traits: [mite, louse, flea, under-2-mm]
      plate: booklouse
    furry:
      text: { en: Furry animal or bird, de: Tier mit Fell oder Vogel }
      traits: [mouse, rat, mammal, bird]
      plate: house-mouse
    slug:
      text: { en: Slug or snail, de: Schnecke }
      traits: [slug]
      plate: spanish-slug
size:
  text: { en: "How long is its body?", de: "Wie lang ist der Körper?" }
  answer_rate: 0.8
  requires_sighting: true
  size_subject: body
  options:
    under-2-mm:
      text: { en: "A speck, under 2 mm", de: "Ein Pünktchen, unter 2 mm" }
      traits: [under-2-mm]
    up-to-5-mm:
      text: { en: "A sesame seed, 2–5 mm", de: "Ein Sesamkorn, 2–5 mm" }
      traits: [up-to-5-mm]
    up-to-10-mm:
      text: { en: "A grain of rice, 5–10 mm", de: "Ein Reiskorn, 5–10 mm" }
      traits: [up-to-10-mm]
    up-to-20-mm:
      text: { en: "A fingernail, 1–2 cm", de: "Ein Fingernagel, 1–2 cm" }
      traits: [up-to-20-mm]
    up-to-50-mm:
      text: { en: "A large coin or more, 2–5 cm", de: "Eine große Münze oder mehr, 2–5 cm" }
      traits: [up-to-50-mm]
    over-50-mm:
      text: { en: Over 5 cm, de: Über 5 cm }
      traits: [over-50-mm]
colour:
  text: { en: "What is its main colour?", de: "Welche Farbe hat es hauptsächlich?" }
  answer_rate: 0.8
  requires_sighting: true
  known_traits: [dark, yellow]
  options:
    black:
      text: { en: Black, de: Schwarz }
      traits: [black, black-and-white]
    brown:
      text: { en: Brown or red-brown, de: Braun oder rotbraun }
      traits: [brown, red-brown]
    tan:
      text: { en: Light brown or golden, de: Hellbraun oder golden }
      traits: [tan, gold]
    grey:
      text: { en: Grey or silver, de: Grau oder silbern }
      traits: [grey, silver]
    white:
      text: { en: White or see-through, de: Weiß oder durchscheinend }
      traits: [white, translucent]
    yellow:
      text: { en: Yellow and black, de: Gelb-schwarz }
      traits: [yellow-and-black]
    red:
      text: { en: Red or orange, de: Rot oder orange }
      traits: [red, orange, red-and-black]
    green:
      text: { en: Green or blue, de: Grün oder blau }
      traits: [green, blue]
movement:
  text: { en: "How does it move?", de: "Wie bewegt es sich?" }
  answer_rate: 0.7
  requires_sighting: true
  options:
    flying:
      text: { en: It flies, de: Es fliegt }
      traits: [flying, hovering]
    jumping:
      text: { en: It jumps, de: Es springt }
      traits: [jumping]
    fast:
      text: { en: It runs fast, de: Es läuft schnell }
      traits: [fast, jerky]
    slow:
      text: { en: It crawls slowly, de: Es kriecht langsam }
      traits: [slow, wriggling]
    still:
      text: { en: It hardly moves, de: Es bewegt sich kaum }
      traits: [motionless, attached]
