id: violet-carpenter-bee
scientific_name: Xylocopa violacea
taxa: [Xylocopa violacea, Xylocopa]
category: protected
verdict: harmless
legal_status: special
legal_notice_ids: [special]
hazards: [sting]
min_size_mm: 20
max_size_mm: 28
name: { en: Carpenter bee, de: Blaue Holzbiene }
aliases:
  en: [violet carpenter bee, wood bee]
  de: [Holzbiene, Blauschwarze Holzbiene, schwarze Hummel]
search_terms:
  en: [black bee, blue wings, dead wood, wisteria, round hole]
  de: [schwarze Biene, blaue Flügel, Totholz, Blauregen]
tagline: { en: Big and peaceful, de: Groß und friedlich }
summary:
  en: Protected in Germany. It is loud, but stings only if squeezed.
  de: In Deutschland geschützt. Sie ist laut, sticht aber nur, wenn man sie drückt.
appearance:
  en: Glossy black, 20–28 mm, with blue-violet wings. Its eastern American relative has a yellow, furry chest.
  de: Glänzend schwarz, 20–28 mm, mit blauvioletten Flügeln. Die ostamerikanische Verwandte hat eine gelb behaarte Brust.
life_cycle:
  en: Each female gnaws her own tunnel in spring. The young emerge in late summer and winter as adults.
  de: Jedes Weibchen nagt im Frühjahr einen eigenen Gang. Der Nachwuchs schlüpft im Spätsommer und überwintert.
signs:
  en: A deep hum at flowers, and finger-wide round holes in sunny dead wood.
  de: Tiefes Brummen an Blüten und fingerdicke runde Löcher in besonntem Totholz.
control:
  en: No treatment is needed. Do not plug the holes or burn the wood.
  de: Eine Bekämpfung ist nicht nötig. Verschließen Sie die Löcher nicht und verbrennen Sie das Holz nicht.
risk_to_people:
  en: Females sting only if squeezed. Call 112 (911 in North America) for breathlessness, faintness, a swollen face or a sting in the mouth.
  de: Weibchen stechen nur, wenn man sie drückt. Wählen Sie bei Atemnot, Schwindel, geschwollenem Gesicht oder einem Stich im Mund die 112.
risk_to_pets:
  en: A pet that snaps at one may be stung. Swelling in the mouth needs a vet at once.
  de: Schnappt ein Tier danach, kann es gestochen werden. Bei Schwellung im Maul sofort zum Tierarzt.
cause:
  en: Dry, weathered wood and large flowers in a warm garden.
  de: Trockenes, verwittertes Holz und große Blüten im warmen Garten.
duration:
  en: Nesting lasts from about April to August.
  de: Die Nistzeit dauert etwa von April bis August.
professional_help:
  en: Ask the nature conservation authority if they nest in a load-bearing beam.
  de: Fragen Sie die Naturschutzbehörde, wenn sie in einem tragenden Balken nisten.
look_alikes:
  - pest_id: bumblebee
    difference: { en: "Furry all over, with colour bands", de: "Überall pelzig, mit farbigen Binden" }
  - pest_id: asian-hornet
    difference: { en: "Slim, with yellow feet and an orange band", de: "Schlank, mit gelben Füßen und oranger Binde" }
immediate_steps:
  - id: let-it-fly
    title: { en: Let it fly, de: Fliegen lassen }
    detail: { en: "Keep its path clear, and open a window if it strays indoors.", de: "Halten Sie die Flugbahn frei und öffnen Sie ein Fenster, wenn sie sich verirrt." }
prevention_steps:
  - id: paint-unused-timber
    title: { en: Paint unused timber, de: Unbesiedeltes Holz streichen }
    detail: { en: They avoid painted wood. Leave them a dead trunk instead., de: Gestrichenes Holz meiden sie. Lassen Sie ihnen dafür einen toten Stamm. }
