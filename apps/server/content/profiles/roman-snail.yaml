prior: { europe: 1.5, north_america: 1 }
peak_months: [4, 5, 6, 7, 8, 9]
caption: { en: Large cream-brown shell, de: Großes cremebraunes Gehäuse }
typical_traits: [slug, snail-shell, large]
possible_traits: [garden, slime, tan, brown, white, damp, slow]
