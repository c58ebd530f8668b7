id: mason-bee
scientific_name: Osmia cornuta, O. bicornis
taxa: [Osmia cornuta, Osmia bicornis, Osmia lignaria, Osmia]
category: protected
verdict: harmless
legal_status: special
legal_notice_ids: [special]
hazards: [sting]
min_size_mm: 8
max_size_mm: 16
name: { en: Mason bee, de: Mauerbiene }
aliases:
  en: [red mason bee, orchard bee, solitary bee]
  de: [Gehörnte Mauerbiene, Rostrote Mauerbiene, Wildbiene]
search_terms:
  en: [window frame, mud plug, holes, spring, bee hotel]
  de: [Fensterrahmen, Lehm, Löcher, Frühling, Insektenhotel]
tagline: { en: A gentle pollinator, de: Sanfte Bestäuberin }
summary:
  en: Protected in Germany. It does no damage and stings only if squeezed.
  de: In Deutschland geschützt. Sie schadet nicht und sticht nur, wenn man sie drückt.
appearance:
  en: A compact, furry bee of 8–16 mm with a rust-red abdomen. Males have a white face, and females carry pollen under the belly.
  de: Eine gedrungene, pelzige Biene von 8–16 mm mit rostrotem Hinterleib. Männchen haben ein weißes Gesicht, Weibchen tragen Pollen am Bauch.
life_cycle:
  en: Each female fills a ready-made hole with pollen and eggs between March and June. The young emerge the next spring.
  de: Jedes Weibchen füllt von März bis Juni ein vorhandenes Loch mit Pollen und Eiern. Der Nachwuchs schlüpft im nächsten Frühjahr.
signs:
  en: Mud plugs in window drainage holes or screw holes, with yellow pollen nearby.
  de: Lehmpfropfen in Ablauflöchern von Fenstern oder in Dübellöchern, daneben gelber Pollen.
control:
  en: No treatment is needed. The mud cells hold living brood all year, so do not scrape them out or seal them.
  de: Eine Bekämpfung ist nicht nötig. In den Lehmzellen lebt ganzjährig Brut. Kratzen Sie sie nicht aus und verschließen Sie sie nicht.
risk_to_people:
  en: It stings only if squeezed, and weakly. Call 112 (911 in North America) if breathlessness or faintness follows any sting.
  de: Sie sticht nur, wenn man sie drückt, und schwach. Rufen Sie die 112, wenn auf einen Stich Atemnot oder Schwindel folgen.
risk_to_pets:
  en: Practically none. It does not defend its nest.
  de: Praktisch keine. Sie verteidigt ihr Nest nicht.
cause:
  en: It looks for dry holes 6–9 mm wide on sunny walls.
  de: Sie sucht trockene Löcher von 6–9 mm an sonnigen Wänden.
duration:
  en: The bees fly for 4–6 weeks.
  de: Die Bienen fliegen 4–6 Wochen lang.
professional_help:
  en: Ask the nature conservation authority before building work that would affect nests.
  de: Fragen Sie die Naturschutzbehörde vor Bauarbeiten, die Nester betreffen.
look_alikes:
  - pest_id: honey-bee
    difference: { en: "Slimmer, with pollen on its legs", de: "Schlanker, Pollen an den Beinen" }
  - pest_id: bumblebee
    difference: { en: "Larger, with bands of colour", de: "Größer, mit Farbbinden" }
  - pest_id: mining-bee
    difference: { en: "Nests in the ground", de: "Nistet im Boden" }
immediate_steps:
  - id: leave-nests
    title: { en: Leave the plugs in place, de: Pfropfen belassen }
    detail: { en: "You can go on using the window with a little care.", de: "Mit etwas Vorsicht können Sie das Fenster weiter nutzen." }
prevention_steps:
  - id: offer-nest-box
    title: { en: Offer a nest block, de: Nisthilfe anbieten }
    detail: { en: "Hang hardwood with smooth 6–9 mm holes in the sun by March.", de: "Hängen Sie bis März Hartholz mit glatten Löchern von 6–9 mm in die Sonne." }
  - id: cap-empty-holes
    title: { en: Cover only unused holes, de: Nur leere Löcher abdecken }
    detail: { en: "Fit vented caps where no bee has nested.", de: "Setzen Sie Ablaufkappen dort ein, wo keine Biene genistet hat." }
