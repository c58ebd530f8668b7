id: wood-mouse
scientific_name: Apodemus sylvaticus, A. flavicollis
taxa: [Apodemus, Apodemus sylvaticus, Apodemus flavicollis]
category: protected
verdict: nuisance
legal_status: special
legal_notice_ids: [special]
hazards: [droppings]
min_size_mm: 80
max_size_mm: 120
name: { en: Wood mouse, de: Waldmaus }
aliases:
  en: [yellow-necked mouse, long-tailed field mouse, field mouse]
  de: [Gelbhalsmaus]
search_terms:
  en: [white belly, shed, cellar, nut store, autumn]
  de: [weißer Bauch, Schuppen, Keller, Nussvorrat, Herbst]
tagline: { en: Visits in autumn, de: Kommt im Herbst }
summary:
  en: Protected in Germany. Remove its food and do not set traps.
  de: In Deutschland geschützt. Entziehen Sie ihr das Futter, stellen Sie keine Fallen.
appearance:
  en: Warm brown above and white below, 8–12 cm plus a long tail, with large eyes and ears. It jumps and climbs well.
  de: Oben warm braun, unten weiß, 8–12 cm plus langer Schwanz, mit großen Augen und Ohren. Sie springt und klettert gut.
life_cycle:
  en: It raises several litters outdoors from March to October and stays active all winter.
  de: Von März bis Oktober zieht sie draußen mehrere Würfe auf und bleibt auch im Winter aktiv.
signs:
  en: Hoards of seeds or cherry stones, nuts with a round hole, and small droppings without a strong smell.
  de: Lager aus Samen oder Kirschkernen, Nüsse mit rundem Loch und kleiner Kot ohne starken Geruch.
control:
  en: Take away food and close gaps once it has left. In Germany, poison and all traps, including live ones, are banned without a permit.
  de: Entziehen Sie Futter und schließen Sie Lücken nach dem Auszug. Gift und alle Fallen, auch Lebendfallen, sind in Deutschland ohne Genehmigung verboten.
risk_to_people:
  en: Dust from droppings can carry hantavirus. If you get a fever and aches in the following weeks, see a doctor that day and mention the mice.
  de: Kotstaub kann Hantaviren enthalten. Bekommen Sie in den Folgewochen Fieber und Gliederschmerzen, gehen Sie am selben Tag zum Arzt und erwähnen Sie die Mäuse.
risk_to_pets:
  en: Cats that eat mice can pick up worms. Ask your vet about worming.
  de: Katzen, die Mäuse fressen, können Würmer bekommen. Fragen Sie den Tierarzt nach einer Wurmkur.
cause:
  en: Cold weather, and bird seed, apples or bulbs stored near a garden or wood. Cats also bring them in.
  de: Kälte sowie Vogelfutter, Äpfel oder Blumenzwiebeln nahe Garten oder Wald. Auch Katzen tragen sie herein.
duration:
  en: Without food it often leaves within weeks, and by spring at the latest.
  de: Ohne Futter geht sie oft binnen Wochen, spätestens im Frühjahr.
professional_help:
  en: Ask the conservation authority if it settles in your living space or gnaws cables.
  de: Fragen Sie die Naturschutzbehörde, wenn sie in Wohnräumen bleibt oder Kabel annagt.
look_alikes:
  - pest_id: house-mouse
    difference: { en: "Grey-brown all over, with a musty smell", de: "Rundum graubraun, riecht muffig" }
  - pest_id: bank-vole
    difference: { en: "Reddish, with a blunt face and short tail", de: "Rötlich, stumpfes Gesicht, kurzer Schwanz" }
  - pest_id: shrew
    difference: { en: Long pointed snout and tiny eyes, de: "Lange spitze Schnauze, winzige Augen" }
immediate_steps:
  - id: lock-food-away
    title: { en: Lock food away, de: Futter wegschließen }
    detail: { en: "Put seed, nuts and pet food in metal or glass containers.", de: "Lagern Sie Saat, Nüsse und Tierfutter in Metall oder Glas." }
  - id: offer-way-out
    title: { en: Offer a way out, de: Ausweg anbieten }
    detail: { en: "For a stray in a room, shut the inner doors and open the garden door at dusk.", de: "Schließen Sie bei einem verirrten Tier die Innentüren und öffnen Sie abends die Tür zum Garten." }
  - id: clean-droppings-wet
    title: { en: Clean droppings wet, de: Kot feucht entfernen }
    detail: { en: "Air for 30 minutes, wear gloves and a mask, wet them with cleaner and bag them. Never vacuum or sweep.", de: "Lüften Sie 30 Minuten, tragen Sie Handschuhe und Maske, benetzen Sie den Kot mit Reiniger und tüten Sie ihn ein. Nie saugen oder fegen." }
prevention_steps:
  - id: close-gaps-once-empty
    title: { en: Close gaps once empty, de: Nach dem Auszug abdichten }
    detail: { en: "Mesh over openings from 6 mm, but only when no animal or nest is inside.", de: "Vergittern Sie Öffnungen ab 6 mm, aber nur, wenn weder Tier noch Nest dahinter ist." }
  - id: move-bird-feeder
    title: { en: Move the bird feeder, de: Futterhaus versetzen }
    detail: { en: "Keep it several metres from the house and clear spilt seed.", de: "Stellen Sie es einige Meter vom Haus entfernt auf und räumen Sie Körner weg." }
follow_up:
  count_method: sighting
  check_days: [7, 14, 28, 42]
  clear_after_days: 21
  escalate_after_days: 42
  instruction:
    en: Count fresh droppings where you cleaned, without touching them.
    de: Zählen Sie frischen Kot an den gereinigten Stellen, ohne ihn zu berühren.
  next_step:
    en: Look for food you have missed, then ask the conservation authority what is allowed.
    de: Suchen Sie nach übersehenem Futter und fragen Sie die Naturschutzbehörde, was erlaubt ist.
