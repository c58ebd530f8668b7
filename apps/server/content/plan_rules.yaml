# A warning shows when its `household` flag is set (or it has none) and the plan matches one of
# its `hazards`, `verdicts` or `methods` (of the recommended products), unless its pest is in
# `excluded_pest_ids`.
warnings:
  - id: sting-allergy
    household: has_sting_allergy
    hazards: [sting]
    title: { en: Someone at home has a sting allergy, de: Jemand im Haushalt hat eine Stichallergie }
    text:
      en: Keep that person away and their emergency kit within reach. If there is a nest at the house, call an adviser or pest controller today.
      de: Halten Sie die Person fern und ihr Notfallset griffbereit. Gibt es ein Nest am Haus, rufen Sie heute eine Beratungsstelle oder einen Fachbetrieb an.
  - id: sting-emergency
    hazards: [sting]
    title: { en: If someone is stung, de: Wenn jemand gestochen wird }
    text:
      en: Call 112 (911 in North America) for trouble breathing, faintness, vomiting, a swollen face, a rash away from the sting, or a sting in the mouth. Use an adrenaline pen if you have one on prescription.
      de: Rufen Sie die 112 (in Nordamerika 911) bei Atemnot, Schwindel, Erbrechen, geschwollenem Gesicht, Ausschlag fern der Stichstelle oder einem Stich im Mund. Verwenden Sie einen verordneten Adrenalin-Pen.
  - id: children-distance
    household: has_small_children
    hazards: [sting, venomous-bite, droppings, irritant-hairs]
    title: { en: Keep children away, de: Kinder fernhalten }
    text:
      en: Do not let them play at that spot, and do any cleaning or other work while they are elsewhere.
      de: Lassen Sie Kinder dort nicht spielen. Reinigen und arbeiten Sie nur, wenn sie woanders sind.
  - id: dogs-distance
    household: has_dogs
    hazards: [sting, droppings, irritant-hairs]
    title: { en: Keep your dog away, de: Hund fernhalten }
    text:
      en: Do not let it sniff or snap there. Swelling in the mouth or heavy drooling needs a vet at once.
      de: Lassen Sie ihn dort weder schnüffeln noch schnappen. Bei Schwellungen im Maul oder starkem Speicheln sofort zum Tierarzt.
  - id: cats-permethrin
    household: has_cats
    hazards: [pet-parasite]
    title: { en: Never use a dog's product on a cat, de: Nie ein Hundemittel bei der Katze anwenden }
    text:
      en: Permethrin spot-ons for dogs can kill a cat, even through contact with a treated dog. Ask your vet for a cat product.
      de: Permethrin-Spot-ons für Hunde können eine Katze töten, schon beim Kontakt mit einem behandelten Hund. Fragen Sie in der Tierarztpraxis nach einem Katzenpräparat.
  - id: cats-insecticides
    household: has_cats
    verdicts: [nuisance, act_soon, act_today]
    title: { en: You have a cat, de: Sie haben eine Katze }
    text:
      en: Avoid sprays with pyrethrins or pyrethroids, essential oils and poison baits. Put any trap where paws cannot reach it.
      de: Verzichten Sie auf Sprays mit Pyrethrinen oder Pyrethroiden, ätherische Öle und Giftköder. Stellen Sie Fallen so auf, dass keine Pfote herankommt.
  - id: aquarium-insecticides
    household: has_aquarium
    verdicts: [nuisance, act_soon, act_today]
    title: { en: You have an aquarium, de: Sie haben ein Aquarium }
    text:
      en: Traces of insect spray in the air can kill fish and shrimps. Use none in the home, and tell any pest controller about the tank.
      de: Schon Spuren von Insektenspray in der Luft können Fische und Garnelen töten. Verwenden Sie keines und weisen Sie jeden Fachbetrieb auf das Becken hin.
  - id: children-products
    household: has_small_children
    methods: [monitoring, trap, snap_trap, repellent, insecticide]
    title: { en: Out of children's reach, de: Für Kinder unerreichbar }
    text:
      en: Place and store traps and repellents where small hands cannot get at them, and never near cots or toys.
      de: Stellen und lagern Sie Fallen und Abwehrmittel so, dass Kinderhände nicht herankommen, und nie an Bettchen oder Spielzeug.
  - id: dogs-products
    household: has_dogs
    methods: [snap_trap, repellent, insecticide]
    title: { en: Out of your dog's reach, de: Für den Hund unerreichbar }
    text:
      en: Use snap traps only in closed boxes and keep repellents where they cannot be chewed. Never put out poison bait.
      de: Verwenden Sie Schlagfallen nur in geschlossenen Boxen und legen Sie Abwehrmittel so aus, dass er sie nicht zerkauen kann. Legen Sie nie Giftköder aus.
  - id: renting
    household: is_renting
    verdicts: [act_soon, act_today]
    # Parasites caught elsewhere and pests of the tenant's own plants are no defect of the home.
    excluded_pest_ids: [head-louse, scabies-mite, castor-bean-tick, meadow-tick, aphid, mealybug,
      spider-mite, thrips, vine-weevil, spanish-slug]
    title: { en: Tell your landlord in writing, de: Vermieter schriftlich informieren }
    text:
      en: If the home itself is affected, send the report from this plan with a deadline before you hire anyone. A tenants' association can advise on costs.
      de: Ist die Wohnung selbst betroffen, schicken Sie den Bericht aus diesem Plan mit einer Frist, bevor Sie jemanden beauftragen. Zu den Kosten berät ein Mieterverein.

# `substance_pattern` is a regular expression that is searched in each lower-case active substance.
exclusions:
  - household: has_cats
    substance_pattern: &pyrethroids "thrin|pyrethr|etofenprox|chrysanthemum"
    reason:
      en: It contains a pyrethrin or pyrethroid, which can poison cats.
      de: Es enthält ein Pyrethrin oder Pyrethroid, das Katzen vergiften kann.
  - household: has_aquarium
    substance_pattern: *pyrethroids
    reason:
      en: It contains a pyrethrin or pyrethroid, which kills fish.
      de: Es enthält ein Pyrethrin oder Pyrethroid, das Fische tötet.
  - household: has_cats
    substance_pattern: '\boil\b|öl\b|geraniol|citronell|eucalyptus|tea tree'
    reason:
      en: It contains essential oils, which can poison cats.
      de: Es enthält ätherische Öle, die Katzen vergiften können.
  - household: has_cats
    substance_pattern: chloralose
    reason:
      en: It contains alphachloralose, which can kill cats.
      de: Es enthält Alphachloralose, die Katzen töten kann.

# Sprays and repellents scatter these pests, so a plan has none while one of them is plausible.
scattering_pest_ids: [pharaoh-ant, bed-bug]

product_notes:
  harmless:
    en: No treatment needed, so there is nothing to buy.
    de: Keine Bekämpfung nötig. Sie müssen nichts kaufen.
  protected:
    en: Use only deterrents and barriers, and never at an occupied nest or roost.
    de: Verwenden Sie nur Abwehr und Barrieren, und nie an einem bewohnten Nest oder Quartier.
  uncertain:
    en: The result is not certain, so start by monitoring and leave biocides aside.
    de: Das Ergebnis ist unsicher. Beobachten Sie zunächst und verzichten Sie auf Biozide.
  none:
    en: The steps above need nothing from the shop.
    de: Für die Schritte oben brauchen Sie nichts aus dem Shop.

trend_texts:
  too_early:
    title: { en: Too early to say, de: Noch zu früh für eine Aussage }
    text:
      en: It takes at least two checks and a week to see a trend.
      de: Für einen Trend braucht es mindestens zwei Kontrollen und eine Woche.
  falling:
    title: { en: Falling, de: Es werden weniger }
    text:
      en: It is working. Keep going until you have found nothing for {clear_after_days} days.
      de: Es wirkt. Machen Sie weiter, bis Sie {clear_after_days} Tage lang nichts mehr finden.
  gone:
    title: { en: Gone, de: Geschafft }
    text:
      en: Nothing found for at least {clear_after_days} days. The prevention steps keep it that way.
      de: Seit mindestens {clear_after_days} Tagen kein Fund. Mit den Schritten zur Vorbeugung bleibt das so.
  not_improving:
    title: { en: Not improving, de: Keine Besserung }
    text: { en: "{next_step}", de: "{next_step}" }
  needs_professional:
    title: { en: "Not improving: get help", de: "Keine Besserung: Hilfe holen" }
    text:
      en: "{next_step} When to call a professional: {professional_help}"
      de: "{next_step} Wann Fachleute helfen sollten: {professional_help}"
