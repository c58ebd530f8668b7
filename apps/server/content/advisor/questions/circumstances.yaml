place:
  text:
    en: Where do you mostly find them?
    de: Wo finden Sie die Tiere oder Spuren meistens?
  answer_rate: 0.95
  is_finding: false
  max_options: 11
  options:
    kitchen:
      text: { en: Kitchen or food cupboard, de: Küche oder Vorräte }
      traits: [kitchen, pantry, appliance, grain, fruit, rubbish]
    bathroom:
      text: { en: Bathroom or drain, de: Bad oder Abfluss }
      traits: [bathroom, drain]
    bed:
      text: { en: In or near the bed, de: Im oder am Bett }
      traits: [bed]
    textiles:
      text: { en: Clothes or carpets, de: Kleidung oder Teppiche }
      traits: [wardrobe, wool, carpet]
    window:
      text: { en: Windows or living area, de: Fenster oder Wohnraum }
      traits: [window, living-room, paper]
    plants:
      text: { en: On plants or in their soil, de: An Pflanzen oder in Blumenerde }
      traits: [houseplant, potting-soil, leaves, vegetables]
    wood:
      text: { en: In or on wood, de: Im oder am Holz }
      traits: [timber, furniture, hardwood, firewood]
    cellar:
      text: { en: Cellar or garage, de: Keller oder Garage }
      traits: [cellar]
    attic:
      text: { en: "Loft, roof or inside a wall", de: "Dachboden, Dach oder in der Wand" }
      traits: [attic, wall-cavity]
    outdoors:
      text: { en: "Garden, balcony or outside wall", de: "Garten, Balkon oder Hauswand" }
      traits: [garden, balcony, facade, lawn, eaves, paving, shrub]
    body:
      text: { en: On a person or pet, de: An Mensch oder Haustier }
      traits: [pet, scalp, skin, pet-bedding]
food:
  text:
    en: Which food are they in or near?
    de: In oder an welchen Lebensmitteln sitzen sie?
  answer_rate: 0.7
  requires_sighting: true
  is_finding: false
  requires_traits: [kitchen, pantry]
  options:
    flour:
      text: { en: "Flour, oats or muesli", de: "Mehl, Haferflocken oder Müsli" }
      traits: [flour]
    whole-grain:
      text: { en: "Rice, pasta or whole grains", de: "Reis, Nudeln oder Körner" }
      traits: [whole-grain]
    nuts:
      text: { en: Nuts or dried fruit, de: Nüsse oder Trockenobst }
      traits: [nuts]
    spices:
      text: { en: Spices or tea, de: Gewürze oder Tee }
      traits: [spices, tobacco]
    pulses:
      text: { en: Dried beans or lentils, de: Getrocknete Bohnen oder Linsen }
      traits: [pulses]
    fruit:
      text: { en: Fresh fruit or bottles, de: Frisches Obst oder Flaschen }
      traits: [fruit]
    meat:
      text: { en: "Meat, pet food or the bin", de: "Fleisch, Tierfutter oder Müll" }
      traits: [meat, pet-food, rubbish]
    sweets:
      text: { en: Sugar and sweet things, de: Zucker und Süßes }
      traits: [sweets]
