id: scabies-mite
scientific_name: Sarcoptes scabiei
taxa: [Sarcoptes scabiei]
category: hygiene
verdict: act_today
legal_status: general
legal_notice_ids: [report-school]
min_size_mm: 0.2
max_size_mm: 0.5
name: { en: Scabies mite, de: Krätzmilbe }
aliases:
  en: [scabies, itch mite]
  de: [Krätze, Skabies, Grabmilbe]
search_terms:
  en: [night itch, fingers, wrists, burrows]
  de: [nächtlicher Juckreiz, Finger, Handgelenke, Gänge]
tagline: { en: One for the doctor, de: Fall für den Arzt }
summary:
  en: Only a doctor can confirm scabies. It is very treatable.
  de: Krätze lässt sich nur ärztlich feststellen. Sie ist gut behandelbar.
appearance:
  en: At 0.2–0.5 mm it cannot be made out by eye or identified from a photo.
  de: Mit 0,2–0,5 mm ist sie weder mit bloßem Auge noch auf einem Foto zu bestimmen.
life_cycle:
  en: It lives in the top layer of skin and matures in 2–3 weeks. Away from the body it dies within days.
  de: Sie lebt in der obersten Hautschicht und reift in 2–3 Wochen. Abseits des Körpers stirbt sie binnen Tagen.
signs:
  en: Itching that is worse at night, with fine lines between the fingers or on the wrists. Other conditions look similar.
  de: Juckreiz, der nachts zunimmt, mit feinen Linien zwischen den Fingern oder an Handgelenken. Andere Erkrankungen sehen ähnlich aus.
control:
  en: A doctor prescribes the treatment. Never put insecticide or pet products on skin. The home needs no spraying.
  de: Die Behandlung wird ärztlich verordnet. Geben Sie nie Insektizide oder Tiermittel auf die Haut. Die Wohnung muss nicht besprüht werden.
risk_to_people:
  en: It is contagious, even before the itch starts. Scratched skin can become infected.
  de: Sie ist ansteckend, schon vor dem Juckreiz. Aufgekratzte Haut kann sich entzünden.
risk_to_pets:
  en: Human scabies does not live on pets.
  de: Die Krätzmilbe des Menschen lebt nicht auf Haustieren.
cause:
  en: Prolonged skin contact. It has nothing to do with cleanliness.
  de: Längerer Hautkontakt. Mit Sauberkeit hat das nichts zu tun.
duration:
  en: Itching can last 2–4 weeks after successful treatment.
  de: Der Juckreiz kann nach erfolgreicher Behandlung 2–4 Wochen anhalten.
professional_help:
  en: See a GP or dermatologist now, and say if a baby or a pregnant or frail person is affected.
  de: Gehen Sie jetzt zum Haus- oder Hautarzt. Sagen Sie, wenn Säuglinge, Schwangere oder Gebrechliche betroffen sind.
look_alikes:
  - pest_id: bed-bug
    difference: { en: "Visible, and leaves black dots in the bed", de: "Sichtbar, hinterlässt schwarze Punkte im Bett" }
  - pest_id: red-poultry-mite
    difference: { en: Visible moving specks near a bird's nest, de: Sichtbare Pünktchen nahe einem Vogelnest }
  - pest_id: house-dust-mite
    difference: { en: "Causes sneezing, with no burrows", de: "Verursacht Niesen, keine Gänge" }
immediate_steps:
  - id: call-doctor
    title: { en: Call a doctor, de: Arztpraxis anrufen }
    detail: { en: Mention scabies when booking and avoid close skin contact until treated., de: Nennen Sie den Verdacht am Telefon und meiden Sie bis zur Behandlung engen Hautkontakt. }
  - id: tell-close-contacts
    title: { en: Tell close contacts, de: Kontakte informieren }
    detail: { en: Tell the school or day care too. Children stay home until the doctor agrees., de: Informieren Sie auch Schule oder Kita. Kinder bleiben bis zur ärztlichen Freigabe zu Hause. }
  - id: wash-at-60-c
    title: { en: Wash at 60 °C, de: Bei 60 °C waschen }
    detail: { en: "On treatment day, wash clothes, towels and bedding. Bag the rest for 4 days at 21 °C or more.", de: "Waschen Sie am Behandlungstag Kleidung, Handtücher und Bettzeug. Übriges 4 Tage bei mindestens 21 °C im Sack lagern." }
prevention_steps:
  - id: treat-on-same-day
    title: { en: Treat on the same day, de: Zeitgleich behandeln }
    detail: { en: "Ask the doctor who else needs treating, even without symptoms.", de: "Fragen Sie, wer auch ohne Beschwerden mitbehandelt werden muss." }
  - id: keep-check-up
    title: { en: Keep the check-up, de: Kontrolle wahrnehmen }
    detail: { en: Repeat the treatment only as prescribed., de: Wiederholen Sie die Behandlung nur wie verordnet. }
follow_up:
  count_method: sighting
  check_days: [14, 28, 42]
  clear_after_days: 28
  escalate_after_days: 14
  instruction:
    en: Count only new burrows or spots. Itching alone does not mean failure.
    de: Zählen Sie nur neue Gänge oder Knötchen. Juckreiz allein heißt nicht Misserfolg.
  next_step:
    en: Go back to the doctor rather than treating again yourself.
    de: Gehen Sie erneut in die Praxis, statt selbst nachzubehandeln.
