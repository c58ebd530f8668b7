stop_words: >-
  ab aber alle allem alles als also am an auch auf aus bei beim bin bis bitte bisschen ca da dabei dann
  darauf daran darin das dass davon dazu dem den denn der des die dies diese diesem diesen dieser dieses
  doch dort drin du durch eben eher eigentlich ein eine einem einen einer eines einige entdeckt er es
  etwa etwas finde finden für ganz gar gefunden gerade gesehen gestern gibt hab habe haben hallo halt hat
  hatte heute hier hilfe ich ihm ihn ihr ihre im immer in ins ist ja jede jeden jetzt kann kein keine
  keinen kommen kommt können könnte mal man mehr mehrere mein meine meinem meinen meiner mich mir mit
  muss nach ne nen nicht nichts nie nix noch nun nur ob oder ohne paar richtig schon sehe sehen sehr sein
  seit sich sie sieht sind so soll sondern ständig tagen total tun über um und uns unser unsere unserem
  unseren unserer unter vom von vor wann war waren warum was weg weil wenn wer werden wie wieder wir wird
  wo wochen wohl ziemlich zu zum zur
negations: kein keine keinen keinem keiner keins keinerlei nicht nichts nix nie niemals ohne weder
postfix_negations: nicht keine keinen keins nichts nix nie
negation_continuers: oder noch
transitive_endings: keine
scope_terminators: aber sondern und nur doch jedoch weil wenn dafür
open_question_words: wie was warum woher wo wann welche hilft
suspicion_prefixes: >-
  ist das, ist es, sind das, sind es, könnte, könnten, kann das, können das, vielleicht, eventuell,
  evtl, Angst, Sorge, Panik, befürchte, fürchte, hoffe, hoffentlich, hoffentlich keine, bitte keine,
  bitte nicht, dachte, glaube, vermute, Verdacht, meint, sagt, angeblich, ob es, ob das, tippt auf
suspicion_suffixes: bisse stiche falle spray köder
past_verbs: hatte hatten
past_phrases: jahren, letztes jahr, einem jahr, frueher, schon mal, schon einmal, alten wohnung
suspicion_terminators: aber sondern weil doch und
comparison_prefixes: >-
  wie, wie ein, wie eine, ähnlich, ähnlich einer, ähnlich einem, ähnelt, ähnelt einer, erinnert an,
  erinnert an eine, als, als ein, als eine, für, für eine, für einen, Mischung aus
comparison_suffixes: ähnlich artig
neutral_phrases: >-
  keine Ahnung, weiß nicht, ich weiß, weiß ich, weiß jemand, wer weiß, weiß auch nicht, weiß leider,
  nicht sicher, nicht nur, nicht los, nicht mehr los, nicht weg, noch nie, kein Auge, vw Käfer,
  Computermaus, Funkmaus, kleine Kinder, kleines Kind, große Angst, großes Problem, vielen Dank,
  guten Abend, guten Morgen, gute Nacht, rund um, so groß, Wohnung, Wohnzimmertisch, Erdgeschoss,
  Stockwerk, im ersten Stock, im zweiten Stock, im dritten Stock, Fußboden, Hausflur, schnelle
  Hilfe, Tierarzt, Steuererklärung, Flugzeug, Flug nach, eingebaut, Flohmarkt, Maulwurfkuchen,
  Ohrwurm von, Sendung mit der Maus, Mauspad, Laus über die Leber, Klebefalle, Essigfalle,
  Backpulver, Kammerjäger, Oberfläche, Gelbtafel, Gelbsticker, Wintergarten, wollen, wollte,
  wollten, am hellen Tag, am helllichten Tag, Handylampe, Taschenlampe, Fußbodenheizung, Buchen,
  Ultraschall
exact_endings: ""
exact_words: >-
  wandern wanderung läufer kuchen imme ast äste träge lauter viele schule kamm kämmen flach platt
  platten zucker schneider schal bau buch klamm eiche wolle wollig ostern reh krümel haufen könnte
  könnten groß schlange trauben strich striche flug ringe schuppen stock fell erde wein gießen weiß
  leiste morgens
plural_endings: n
has_compounds: true
misheard_phrases:
  im mail: im mehl
  bett wanzen: bettwanzen
  bettwanne: bettwanze
  bettwannen: bettwanzen
  silber fische: silberfische
  silber fischchen: silberfischchen
  westen nest: wespennest
  westennest: wespennest
  vespen: wespen
  mader: marder
  mahden: maden
  flo: floh
  a meisen: ameisen
sizes:
  numbers:
    { ein: 1, einen: 1, einem: 1, zwei: 2, drei: 3, vier: 4, fünf: 5, sechs: 6, sieben: 7, acht: 8,
      neun: 9, zehn: 10, zwölf: 12, fünfzehn: 15, zwanzig: 20, halb: 0.5, halber: 0.5, halben: 0.5,
      anderthalb: 1.5, eineinhalb: 1.5, paar: 3, wenige: 3 }
  units_mm:
    { mm: 1, millimeter: 1, millimetern: 1, cm: 10, zentimeter: 10, zentimetern: 10, centimeter: 10,
      zoll: 25.4 }
  objects_mm:
    { staubkorn: 0.5, sandkorn: 0.7, mohnkorn: 1, mohnsamen: 1, stecknadelkopf: 1.7,
      stecknadelköpfe: 1.7, stecknadel: 1.7, sesam: 3, sesamkorn: 3, streichholzkopf: 3.5, pfefferkorn: 4,
      ameise: 4, linse: 5, linsen: 5, apfelkern: 5, reiskorn: 6, reiskörner: 6, marienkäfer: 6,
      erbse: 7, erbsen: 7, kaffeebohne: 10, fingernagel: 12, bohne: 13, daumennagel: 16, cent: 17,
      euro: 24, münze: 23, daumen: 45, finger: 75, handteller: 80, hand: 120, hamster: 120,
      meerschweinchen: 230, eichhörnchen: 230 }
  comparison_prefixes: >-
    groß wie, klein wie, lang wie, winzig wie, größer als, kleiner als, Größe von, Größe einer,
    Größe eines
  comparison_suffixes: klein, kleine, groß, große, großer, großes, großen, größe, lang, langer, langes
  hole_words: loch löcher löchern bohrlöcher ausfluglöcher öffnung
  dropping_words: kot köttel kötel losung würste würstchen krümel
  unrelated_words: >-
    nest haufen hügel netz spalt entfernt tief hoch stich stiche quaddel schwellung fühler kugel
  body_words: käfer tier tiere tierchen insekt insekten körper larven maden spinne ameisen
