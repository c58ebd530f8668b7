prior: { europe: 4, north_america: 0.6 }
peak_months: [3, 4, 5, 6, 7, 8, 9, 10]
caption: { en: Fat grub that crawls on its back, de: "Dicke Larve, kriecht auf dem Rücken" }
typical_traits: [larva, white, plump, c-shaped, compost, potting-soil, on-back]
possible_traits: [large, garden, grey, balcony, ground, furry, vegetables]
body_size_mm: [15, 45]
