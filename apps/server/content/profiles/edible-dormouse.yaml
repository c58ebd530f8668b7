prior: { europe: 7, north_america: 0.05 }
peak_months: [5, 6, 7, 8, 9, 10]
names:
  en: [dormouse, dormice]
caption: { en: "Grey, big eyes, bushy tail", de: "Grau, große Augen, buschiger Schwanz" }
typical_traits: [mammal, bushy-tail, grey, big-eyes, attic, night, scratching, thumping,
  large-droppings, summer, noise]
possible_traits: [mouse, droppings, insulation, gnawing, woods, shed, fruit, wall-cavity, furry,
  white-belly]
dropping_size_mm: [8, 18]
