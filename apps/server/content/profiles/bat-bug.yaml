prior: { europe: 1, north_america: 2 }
caption:
  en: Like a bed bug, near a roost or nest
  de: Wie eine Bettwanze, nahe Quartier oder Nest
typical_traits: [true-bug, flat, oval, birds-nearby, attic]
possible_traits: [brown, red-brown, bites, ceiling, window, seed-shaped, bedroom, furry, eaves]
