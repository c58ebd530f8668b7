name: { en: Mud dauber wasp, de: Mörtelgrabwespe }
taxa: [Sceliphron, Trypoxylon, Chalybion]
advice:
  en: It lives alone and hardly ever stings. You can leave its mud cells where they are.
  de: Sie lebt einzeln und sticht so gut wie nie. Ihre Lehmzellen können bleiben, wo sie sind.
profile:
  prior: { europe: 2, north_america: 7 }
  names:
    en: [mud dauber, dirt dauber, mud wasp, potter wasp]
    de: [Grabwespe, Töpferwespe, Lehmwespe]
  typical_traits: [wasp, mud-nest, mud-tubes, narrow-waist, slender, black, flying]
  possible_traits: [eaves, blue, metallic, yellow-and-black, nest, shed, mud-plugs, window, single,
    winged, dangling-legs, facade, cellar]
  body_size_mm: [15, 30]
  examples:
    en:
      - wasp with a waist as thin as a thread carries mud into the garage
      - row of clay tubes like organ pipes on the porch wall, full of dead spiders
      - lump of dried mud with finger sized holes stuck under the eaves
    de:
      - kleine Tontöpfchen hinter der Gardine, darin lauter tote Spinnen
      - schwarze Wespe mit Stieltaille trägt Lehm ins Zimmer
