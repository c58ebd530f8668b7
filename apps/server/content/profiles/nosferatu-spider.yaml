prior: { europe: 11, north_america: 0.5 }
peak_months: [8, 9, 10, 11, 12]
names:
  de: [Nosferatu]
caption: { en: "Stout, with a face-like mark", de: "Kräftig, mit gesichtsartiger Zeichnung" }
typical_traits: [spider, large, face-mark, mottled, tan, brown, ceiling, eight-legs]
possible_traits: [plump, furry, window, living-room, bedroom, grey, yellow, night, striped,
  long-legs, bathroom, balcony, bites, single]
body_size_mm: [10, 55]
