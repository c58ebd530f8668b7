prior: { europe: 4, north_america: 7 }
peak_months: [4, 5, 6, 7, 8, 9, 10]
names:
  en: [white grub, lawn grub, chafer grub]
  de: [Engerling]
caption: { en: Curved grub under the lawn, de: Gekrümmte Larve unter dem Rasen }
typical_traits: [larva, white, plump, c-shaped, lawn, roots, dark-head, ground, dying-plants]
possible_traits: [large, garden, raided, vegetables, long-legs, potting-soil, brown]
