name: { en: Cicada killer or digger wasp, de: Zikadenjäger oder Sandwespe }
taxa: [Sphecius, Sphex, Scolia]
advice:
  en: It nests alone, rarely stings and is gone in a few weeks.
  de: Sie nistet einzeln, sticht selten und ist nach wenigen Wochen fort.
profile:
  prior: { europe: 0.5, north_america: 5 }
  names:
    en: [cicada killer, digger wasp, sand wasp]
    de: [Sandwespe, Dolchwespe]
  typical_traits: [wasp, large, ground, lawn, holes, flying, summer]
  possible_traits: [hornet, soil-heaps, yellow-and-black, red-brown, hovering, paving, single,
    daytime, orange]
  body_size_mm: [22, 48]
  hole_size_mm: [12, 35]
  examples:
    en:
      - enormous wasps with amber wings patrol low over the lawn and dig burrows with a heap of dirt
      - saw one drag a cicada into a hole beside the driveway
      - "Two inch wasps with rusty wings are digging burrows with big piles of dirt beside the driveway. One was dragging a large green insect."
    de:
      - große Wespe gräbt Löcher in den Sand und schleppt Raupen hinein
