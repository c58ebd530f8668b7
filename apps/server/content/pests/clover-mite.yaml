id: clover-mite
scientific_name: Bryobia, Balaustium
taxa: [Bryobia, Bryobia praetiosa, Balaustium, Balaustium murorum]
category: garden
verdict: harmless
legal_status: general
min_size_mm: 0.5
max_size_mm: 1.5
name: { en: Clover mite, de: Kleemilbe }
aliases:
  en: [concrete mite, sidewalk mite, red wall mite]
  de: [Grasmilbe, Mauermilbe, Betonmilbe]
search_terms:
  en: [red dots, window sill, sunny wall, red smear, spring]
  de: [rote Punkte, Fensterbank, Terrasse, roter Fleck, Frühling]
tagline: { en: Leaves red smears, de: Färbt rot ab }
summary:
  en: Harmless. The red smear is pigment, not blood.
  de: Harmlos. Der rote Fleck ist Farbstoff, kein Blut.
appearance:
  en: Red dots of 0.5–1.5 mm. Clover mites are dark red with long front legs, and concrete mites bright red and quick.
  de: Rote Punkte von 0,5–1,5 mm. Kleemilben sind dunkelrot mit langen Vorderbeinen, Mauermilben leuchtend rot und flink.
life_cycle:
  en: Eggs rest in cracks in masonry and hatch in spring. The mites feed on grass or pollen and soon die indoors.
  de: Die Eier ruhen in Mauerritzen bis zum Frühjahr. Die Milben leben von Gras oder Pollen und sterben im Haus rasch.
signs:
  en: Hundreds of specks on sunny sills, walls and paving, leaving red streaks when crushed.
  de: Hunderte Pünktchen auf sonnigen Fensterbänken, Mauern und Platten, die zerdrückt rote Striche hinterlassen.
control:
  en: No treatment is needed. They disappear with the summer heat.
  de: Eine Bekämpfung ist nicht nötig. Mit der Sommerhitze verschwinden sie.
risk_to_people:
  en: They do not suck blood and are not the harvest mites that cause itchy bites.
  de: Sie saugen kein Blut und sind nicht die Herbstgrasmilben, die juckende Stiche verursachen.
risk_to_pets:
  en: None. They do not live on animals.
  de: Keine. Sie leben nicht auf Tieren.
cause:
  en: Well-fed lawn or a green roof right beside a sunny wall.
  de: Gut gedüngter Rasen oder ein Gründach direkt an einer sonnigen Wand.
duration:
  en: Usually 2–4 weeks in spring, sometimes again in autumn.
  de: Meist 2–4 Wochen im Frühjahr, manchmal erneut im Herbst.
professional_help:
  en: Rarely needed. If masses come in every year, have the window joints sealed.
  de: Selten nötig. Kommen jedes Jahr Massen herein, lassen Sie die Fensterfugen abdichten.
look_alikes:
  - pest_id: red-poultry-mite
    difference: { en: "Bites at night, near a bird's nest", de: "Sticht nachts, nahe einem Vogelnest" }
  - pest_id: spider-mite
    difference: { en: "On leaves, with fine webs", de: "Auf Blättern, mit feinem Gespinst" }
immediate_steps:
  - id: remove-without-rubbing
    title: { en: Remove without rubbing, de: Ohne Reiben entfernen }
    detail: { en: "Vacuum them indoors and rinse them off outside, since wiping stains.", de: "Saugen Sie sie drinnen ab und spülen Sie sie draußen weg. Wischen gibt Flecken." }
prevention_steps:
  - id: leave-gravel-strip
    title: { en: Leave a gravel strip, de: Kiesstreifen anlegen }
    detail: { en: "About 50 cm without grass along the wall keeps most of them away.", de: "Etwa 50 cm ohne Gras entlang der Wand halten die meisten fern." }
