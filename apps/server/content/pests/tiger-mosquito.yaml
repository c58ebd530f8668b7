id: tiger-mosquito
scientific_name: Aedes albopictus
taxa: [Aedes albopictus]
category: hygiene
verdict: act_soon
legal_status: general
legal_notice_ids: [report-sighting]
min_size_mm: 3
max_size_mm: 8
name: { en: Tiger mosquito, de: Tigermücke }
aliases:
  en: [Asian tiger mosquito]
  de: [Asiatische Tigermücke, Tigergelse]
search_terms:
  en: [black and white, daytime bites, water butt, balcony]
  de: [schwarz-weiß, tagsüber, Regentonne, Balkon, Stiche]
tagline: { en: Bites by day, de: Sticht am Tag }
summary:
  en: Empty standing water and report the find.
  de: Leeren Sie stehendes Wasser und melden Sie den Fund.
appearance:
  en: Small and deep black, 3–8 mm, with one white line down the head and back. The hind legs have five white rings and a white tip.
  de: Klein und tiefschwarz, 3–8 mm, mit einer weißen Linie über Kopf und Rücken. Die Hinterbeine haben fünf weiße Ringe und eine weiße Spitze.
life_cycle:
  en: Eggs stick to the walls of small containers and survive drought and winter. Once flooded, they become adults in 1–2 weeks.
  de: Die Eier haften an den Wänden kleiner Gefäße und überstehen Trockenheit und Winter. Im Wasser werden daraus in 1–2 Wochen Mücken.
signs:
  en: Persistent daytime bites around the ankles, and wriggling larvae in saucers and buckets.
  de: Hartnäckige Stiche tagsüber an den Knöcheln und zappelnde Larven in Untersetzern und Eimern.
control:
  en: Remove its breeding water every week, together with your neighbours. Garden sprays and UV zappers mostly kill other insects.
  de: Beseitigen Sie wöchentlich das Brutwasser, gemeinsam mit den Nachbarn. Sprays und UV-Fallen töten im Garten vor allem andere Insekten.
risk_to_people:
  en: It can pass on dengue or chikungunya, though rarely in central Europe. If fever, a rash or joint pain follows in the two weeks after a bite, see a doctor promptly.
  de: Sie kann Dengue oder Chikungunya übertragen, in Mitteleuropa bisher selten. Treten in den zwei Wochen nach einem Stich Fieber, Ausschlag oder Gelenkschmerzen auf, gehen Sie zügig zum Arzt.
risk_to_pets:
  en: In warm regions it can transmit heartworm. Never use your own repellent or a dog's product on a cat.
  de: In warmen Regionen kann sie Herzwürmer übertragen. Nutzen Sie Mittel für Menschen oder Hunde nie bei Katzen.
cause:
  en: It travels in vehicles and breeds within about 200 m of where it bites.
  de: Sie reist in Fahrzeugen mit und brütet im Umkreis von etwa 200 m.
duration:
  en: Bites ease 3–4 weeks after the water has gone. The season runs from May to October.
  de: Ohne Brutwasser lassen die Stiche nach 3–4 Wochen nach. Die Saison dauert von Mai bis Oktober.
professional_help:
  en: Ask the local health office if bites continue or street drains are the source.
  de: Fragen Sie das Gesundheitsamt, wenn die Stiche anhalten oder Gullys die Quelle sind.
look_alikes:
  - pest_id: banded-mosquito
    difference: { en: "Larger and brownish, no white back line", de: "Größer und bräunlich, ohne weiße Rückenlinie" }
  - pest_id: house-mosquito
    difference: { en: "Brown with plain legs, bites from dusk", de: "Braun, Beine ungeringelt, sticht ab der Dämmerung" }
immediate_steps:
  - id: empty-and-scrub-containers
    title: { en: Empty and scrub containers, de: Gefäße leeren und schrubben }
    detail: { en: "Tip the water onto dry ground and brush the walls to remove eggs.", de: "Kippen Sie das Wasser auf trockenen Boden und bürsten Sie die Eier von den Wänden." }
  - id: report-find
    title: { en: Report the find, de: Fund melden }
    detail: { en: "Send a photo or an uncrushed specimen to your health office or mosquito survey.", de: "Senden Sie ein Foto an das Gesundheitsamt oder ein unzerdrücktes Tier an den Mückenatlas." }
  - id: cover-skin
    title: { en: Cover your skin, de: Haut bedecken }
    detail: { en: "Wear long, loose clothes and socks outdoors, and screen the windows.", de: "Tragen Sie draußen lange, weite Kleidung und Socken und nutzen Sie Fliegengitter." }
prevention_steps:
  - id: seal-water-butts
    title: { en: Seal water butts, de: Regentonnen abdichten }
    detail: { en: "Use fine mesh with no gap at the downpipe.", de: "Verwenden Sie ein feines Netz ohne Lücke am Fallrohr." }
  - id: do-weekly-round
    title: { en: Do a weekly round, de: Wöchentlich kontrollieren }
    detail: { en: "Check saucers, toys, parasol bases and gutters, and refill bird baths.", de: "Prüfen Sie Untersetzer, Spielzeug, Schirmständer und Rinnen und befüllen Sie Vogeltränken neu." }
follow_up:
  count_method: sighting
  check_days: [7, 14, 21, 28, 42]
  clear_after_days: 21
  escalate_after_days: 42
  instruction:
    en: In long clothes, count the mosquitoes around you for five minutes in the late afternoon.
    de: Zählen Sie in langer Kleidung am späten Nachmittag fünf Minuten lang die anfliegenden Mücken.
  next_step:
    en: Look for hidden water in drains and under decking, and involve your neighbours.
    de: Suchen Sie verstecktes Wasser in Abläufen und unter Terrassendielen und beziehen Sie Nachbarn ein.
