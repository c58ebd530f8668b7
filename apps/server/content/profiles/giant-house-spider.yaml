prior: { europe: 15, north_america: 11 }
peak_months: [8, 9, 10, 11]
names:
  en: [house spider, hobo spider, funnel weaver]
  de: [Winkelspinne, Hausspinne, Kellerspinne]
caption: { en: "Long hairy legs, fast", de: "Lange behaarte Beine, schnell" }
typical_traits: [spider, large, long-legs, furry, brown, dark, fast, spider-web, cellar, bathroom,
  eight-legs, autumn]
possible_traits: [black, living-room, night, zigzag, shed, bedroom, ceiling, mottled, carpet, grey,
  single]
body_size_mm: [10, 70]
