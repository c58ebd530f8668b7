kind: article
title:
  en: Check for bed bugs after a trip
  de: Bettwanzen-Check nach der Reise
summary:
  en: Five minutes in the hotel and one hot wash at home keep them out of your bedroom.
  de: Fünf Minuten im Hotel und eine heiße Wäsche zu Hause halten sie aus Ihrem Schlafzimmer fern.
pest_ids: [bed-bug]
published_on: 2027-01-10
is_featured: true
