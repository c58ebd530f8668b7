id: roman-snail
scientific_name: Helix pomatia
taxa: [Helix pomatia]
category: protected
verdict: harmless
legal_status: special
legal_notice_ids: [special]
min_size_mm: 30
max_size_mm: 50
name: { en: Roman snail, de: Weinbergschnecke }
aliases:
  en: [Burgundy snail, edible snail, escargot]
  de: [große Häuschenschnecke, Gehäuseschnecke]
search_terms:
  en: [large shell, chalk, rain, hedge]
  de: [großes Gehäuse, Kalk, Regen, Hecke]
tagline: { en: Slow and long-lived, de: "Wird viele Jahre alt" }
summary:
  en: Protected in Germany, and it does little damage.
  de: In Deutschland geschützt. Sie richtet kaum Schaden an.
appearance:
  en: A cream to light brown shell of 30–50 mm on a pale, wrinkled body.
  de: Ein cremefarbenes bis hellbraunes Gehäuse von 30–50 mm auf hellem, runzligem Körper.
life_cycle:
  en: It buries its eggs in summer, matures in about three years and winters behind a chalky lid.
  de: Sie vergräbt im Sommer ihre Eier, ist nach etwa drei Jahren erwachsen und überwintert hinter einem Kalkdeckel.
signs:
  en: Single large snails on paths after rain.
  de: Einzelne große Schnecken nach Regen auf Wegen.
control:
  en: No control is needed. Do not collect it, and put down no slug pellets.
  de: Eine Bekämpfung ist nicht nötig. Sammeln Sie sie nicht und streuen Sie kein Schneckenkorn.
risk_to_people:
  en: None. Wash off any slime.
  de: Keine. Waschen Sie Schleim einfach ab.
risk_to_pets:
  en: Do not let dogs eat snails, which can carry lungworm.
  de: Lassen Sie Hunde keine Schnecken fressen, da sie Lungenwürmer tragen können.
cause:
  en: Chalky soil with shady, untidy edges.
  de: Kalkreicher Boden mit schattigen, wilden Rändern.
duration:
  en: It is active from April to October and can stay for many years.
  de: Sie ist von April bis Oktober aktiv und kann viele Jahre bleiben.
professional_help:
  en: Ask the nature conservation authority before building where many live.
  de: Fragen Sie die Naturschutzbehörde, bevor Sie dort bauen, wo viele leben.
look_alikes:
  - pest_id: spanish-slug
    difference: { en: No shell; brown or orange, de: Ohne Gehäuse; braun oder orange }
immediate_steps:
  - id: let-it-pass
    title: { en: Let it pass, de: Ziehen lassen }
    detail: { en: Check the grass before you mow after rain., de: Sehen Sie vor dem Mähen nach Regen im Gras nach. }
prevention_steps:
  - id: collar-seedlings
    title: { en: Collar your seedlings, de: Setzlinge schützen }
    detail: { en: Snail collars keep it off without harm., de: "Schneckenkragen halten sie fern, ohne ihr zu schaden." }
