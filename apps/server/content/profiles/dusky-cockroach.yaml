prior: { europe: 3, north_america: 0.7 }
peak_months: [5, 6, 7, 8, 9]
caption: { en: One dark patch behind the head, de: Ein dunkler Fleck hinter dem Kopf }
typical_traits: [cockroach, woods, daytime, garden, brown]
possible_traits: [grey, dark, tan, flying, winged, balcony, long-antennae, window, single,
  under-objects, fast, black, summer]
