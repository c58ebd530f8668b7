prior: { europe: 6, north_america: 0.05 }
peak_months: [4, 5, 6, 7]
caption: { en: "Long white hairs, on oak", de: "Lange weiße Haare, an Eichen" }
typical_traits: [larva, furry, oak, trail, nest, silk, shrub]
possible_traits: [itching, grey, white, clustered, garden, woods, eaten-plants]
body_size_mm: [10, 40]
is_costly_to_miss: true
