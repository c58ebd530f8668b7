prior: { europe: 28, north_america: 46 }
names:
  en: [carpet beetle larva, carpet beetle larvae, woolly bear]
  de: [Teppichkäferlarve]
caption: { en: "Stubby, striped and bristly", de: "Gedrungen, geringelt und borstig" }
typical_traits: [larva, furry, striped, brown, shed-skins, wool, carpet, wardrobe, fabric-damage,
  holes, bed, skirting, slow, bedroom]
possible_traits: [tan, oval, plump, tail-tuft, ceiling, kitchen, bathroom, living-room, pantry,
  pet-bedding, itching, black, white, armoured, window, pet, car, attic, rice-shaped, bites,
  pale-band, translucent, dark, red-brown, tapered, appliance, single]
