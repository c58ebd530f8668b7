name: { en: American carpenter bee, de: Amerikanische Holzbiene }
taxa: [Xylocopa virginica]
advice:
  en: >-
    The hovering males cannot sting. In North America, plug the holes in autumn and paint the bare
    wood. In Germany carpenter bees and their nests are protected.
  de: >-
    Die schwebenden Männchen können nicht stechen. In Nordamerika verschließen Sie die Löcher im
    Herbst und streichen das Holz. In Deutschland sind Holzbienen und ihre Nester geschützt.
profile:
  prior: { europe: 0.05, north_america: 9 }
  names:
    en: [carpenter bee]
  typical_traits: [bee, timber, holes, wood-dust, hovering, large, black, shiny, balcony, eaves]
  possible_traits: [plump, yellow-and-black, buzzing, spring, flying, pinholes, furry, shed]
  body_size_mm: [19, 26]
  hole_size_mm: [9, 15]
  examples:
    en:
      - like a bumblebee with a bald shiny black rear, hovering at the deck and diving at us
      - perfectly round finger wide holes under the porch rail with sawdust and yellow stains below
      - "Big bumble bees with shiny black rear ends hover around our deck and dive at us. There are perfect half inch holes under the rail with sawdust and yellow stains."
      - "Woodpeckers are tearing up our cedar fascia where fat bees drilled last spring. I can hear chewing in the board."
    de:
      - hummelartige Biene mit kahlem Hinterleib bohrt kreisrunde Löcher in die Veranda
