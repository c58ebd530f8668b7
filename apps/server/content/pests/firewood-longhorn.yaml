id: firewood-longhorn
scientific_name: Phymatodes testaceus
taxa: [Phymatodes, Pyrrhidium sanguineum, Callidium, Clytus, Plagionotus, Neoclytus, Megacyllene]
category: protected
verdict: harmless
legal_status: special
legal_notice_ids: [special]
min_size_mm: 6
max_size_mm: 18
name: { en: Firewood longhorn, de: Scheibenbock }
aliases:
  en: [tanbark borer, firewood beetle, banded ash borer]
  de: [Veränderlicher Scheibenbock, Schönbock, Brennholzkäfer]
search_terms:
  en: [firewood, logs, stove, bark, window]
  de: [Brennholz, Kaminholz, Ofen, Rinde, Fenster]
tagline: { en: Came with the logs, de: Aus dem Kaminholz }
summary:
  en: It woke up in your firewood and leaves the house alone.
  de: Er ist im Brennholz erwacht und lässt das Haus in Ruhe.
appearance:
  en: A flat beetle of 6–18 mm with long antennae and thickened thighs. It is tan or steel blue; relatives are red or wasp-striped.
  de: Ein flacher Käfer von 6–18 mm mit langen Fühlern und verdickten Schenkeln. Er ist gelbbraun oder stahlblau, Verwandte sind rot oder gestreift.
life_cycle:
  en: Larvae feed under the bark of dead wood for one to two years. Indoor warmth makes the beetles emerge early.
  de: Die Larven fressen ein bis zwei Jahre unter der Rinde von Totholz. Zimmerwärme lässt die Käfer früher schlüpfen.
signs:
  en: Beetles by the stove or window, and dust under the log basket.
  de: Käfer an Ofen oder Fenster und Bohrmehl unter dem Holzkorb.
control:
  en: No treatment is needed. It cannot breed in furniture or in timber without bark.
  de: Eine Bekämpfung ist nicht nötig. In Möbeln und entrindetem Holz kann er sich nicht vermehren.
risk_to_people:
  en: None. It neither stings nor spoils food.
  de: Keine. Er sticht nicht und verdirbt keine Vorräte.
risk_to_pets:
  en: None, even if a cat catches one.
  de: Keine, auch wenn die Katze einen erwischt.
cause:
  en: Logs with bark were kept in a warm room.
  de: Holzscheite mit Rinde lagen im warmen Raum.
duration:
  en: It ends a few days after the logs go outside.
  de: Wenige Tage nach dem Auslagern des Holzes ist es vorbei.
professional_help:
  en: Call a timber surveyor only if you find oval holes in roof beams.
  de: Rufen Sie nur bei ovalen Löchern in Dachbalken einen Holzsachverständigen.
look_alikes:
  - pest_id: house-longhorn
    difference: { en: Grey-black with two shiny bumps; from beams, de: Grauschwarz mit zwei glänzenden Höckern; aus Balken }
  - pest_id: german-cockroach
    difference: { en: "Two dark stripes, spiny legs, flees light", de: "Zwei dunkle Streifen, bedornte Beine, lichtscheu" }
immediate_steps:
  - id: take-logs-outside
    title: { en: Take the logs outside, de: Holz hinausbringen }
    detail: { en: Then open a window so that the beetles can leave., de: "Öffnen Sie dann ein Fenster, damit die Käfer hinausfinden." }
prevention_steps:
  - id: store-wood-outdoors
    title: { en: Store wood outdoors, de: Holz draußen lagern }
    detail: { en: Bring in only what you will burn within two days., de: "Holen Sie nur herein, was Sie in zwei Tagen verheizen." }
