name: { en: Seed bug or assassin bug, de: Boden- oder Raubwanze }
taxa: [Arilus, Triatoma, Anasa, Oxycarenus, Rhyparochromus]
advice:
  en: >-
    Do not handle it, because some can bite; move it out with a glass. In the Americas, keep it in
    the glass and have it identified, because kissing bugs look similar.
  de: >-
    Nicht anfassen, manche können stechen; setzen Sie das Tier mit einem Glas hinaus. In Amerika
    lassen Sie es im Glas bestimmen, denn blutsaugende Raubwanzen sehen ähnlich aus.
profile:
  prior: { europe: 2, north_america: 7 }
  names:
    en: [wheel bug, squash bug, kissing bug, elm seed bug]
    de: [Lindenwanze, Malvenwanze]
  typical_traits: [true-bug, garden]
  possible_traits: [grey, brown, snout, vegetables, clustered, facade, long-legs, large, orange,
    bites, slender, flat, many]
  body_size_mm: [4, 32]
  examples:
    en:
      - big gray bug with a cog wheel crest on its back and a curved beak
      - flat gray bugs and rows of copper eggs under the pumpkin leaves
    de:
      - Tausende kleine schwarz-silbrige Wanzen sitzen dicht am Stamm
