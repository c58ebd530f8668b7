prior: { europe: 9, north_america: 3 }
peak_months: [3, 4, 5, 6]
caption:
  en: Furry, rust-red, plugs holes with mud
  de: Pelzig, rostrot, verschließt Löcher mit Lehm
typical_traits: [bee, furry, red-brown, mud-plugs, window, flying, winged, spring, holes]
possible_traits: [orange, black, facade, balcony, pollen, nest, buzzing, flowers, pinholes, timber,
  plump, daytime]
hole_size_mm: [4, 10]
