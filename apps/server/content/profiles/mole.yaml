prior: { europe: 10, north_america: 14 }
caption: { en: "Tall round heaps, roots not eaten", de: "Hohe runde Haufen, Wurzeln unversehrt" }
typical_traits: [mammal, soil-heaps, tall-heaps, lawn, tunnels, garden, ground]
possible_traits: [black, pointed-nose, holes, furry, night, dark, potting-soil]
hole_size_mm: [25, 60]
