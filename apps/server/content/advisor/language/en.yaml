stop_words: >-
  a about after again all also am an and any anything are around as at back be because been before
  being both but by came can cant come comes could couple day days did didnt do does doesnt doing
  dont down each else even ever every few find finding for found from get gets getting go goes going
  got had has have havent having he hello help her here hi him his how i id if ill im in into is isnt
  it its itself ive just keep keeps kind know last like look looking looks lot made make maybe me
  might more most much my myself never no noticed not nothing now of off ok on once one ones only onto
  or other our out over please pretty quite really right said same saw say see seeing seem seems seen
  several she should since so some something sort still such than thanks that thats the their them
  then there theres these they theyre theyve thing things think this those though through time to
  today too up us very want was way we week weeks well were weve what whats when where which while who
  why will with without wont would yesterday yet you your
negations: >-
  no not never without dont doesnt didnt isnt arent wasnt werent cant cannot couldnt havent hasnt
  neither nor none nothing nothings nobody zero unlike
postfix_negations: ""
negation_continuers: or nor
transitive_endings: any see find found
scope_terminators: but and just only though although except because so when they it theyre its i we
open_question_words: how what why where when which help
suspicion_prefixes: >-
  is it, is this, is that, are these, are they, are those, could it, could this, could they, could
  these, could be, might be, might have, may be, maybe, perhaps, possibly, do i have, do we have,
  afraid, worried, scared, terrified, fear, hope, hoping, praying, paranoid, panicking about, please
  dont, please tell me, please say, tell me its not, tell me this isnt, tell me these arent, say its
  not, dont let it be, thought, think, assume, assumed, suspect, wonder, wondering, not sure if,
  dont know if, mistook, says, said, told me, reckons, checked for, treated for, sprayed for, calls
  it, calls them, call it, call them, call these, blamed, took for, took it for, took them for,
  figured, believe, guess, guessing, insists, claims, convinced, concerned about, worry about,
  freaking out about, diagnosed, identified as, inspected for, bombed for, foggers for, rule out,
  used to have, history of, read about, heard about, googled, was sure it was
suspicion_suffixes: >-
  bite bites trap traps spray bait poison powder treatment killer repellent balls paper baits sprays
  pill pills meds medicine medication collar shampoo bomb bombs treatments prevention inspection
past_verbs: had
past_phrases: years ago, year ago, last year, in the past, previously, old place, last place, old apartment
suspicion_terminators: but because although though and
comparison_prefixes: >-
  like, like a, like an, like the, similar to, similar to a, resemble, resembles a, reminds me of,
  reminds me of a, than, than a, than an, for a, for an, to be a, cross between, cross between a,
  size of a, size of an, shape of a, colour of, color of
comparison_suffixes: like looking ish sized size shaped coloured colored
neutral_phrases: >-
  no idea, no clue, not sure, dont know, no matter, cant get rid, not only, not just, cant stop,
  nothing works, never had, never before, never seen before, not seen before, never seen anything
  like, spotted a, spotted one, spotted this, spotted some, spotted these, i spotted, spot them, a
  little bit, a little, fall off, fall out, fall from, fall asleep, my flat, our flat, the flat,
  round the, round here, round my, vw beetle, volkswagen beetle, computer mouse, wireless mouse,
  software bug, bug in my code, bug report, stomach bug, fly to, little boy, little girl, little
  kids, small children, small child, little ones, big city, big problem, big deal, in the dark,
  white wall, white walls, white sheets, brown sugar, brown rice, white rice, white flour, clear
  what, sounds like, it sounds, in case, thank you, good morning, good evening, last night, take
  photos, these photos, it leaves, and leaves little, leaves a, they leave, leave, leaving, tick
  off, spring cleaning, runs away, it runs, shed some, flea market, baseball bat, cricket bat,
  cricket match, cricket score, won the cricket, play cricket, tick the box, tick box, mole on my
  arm, mole on my back, mole on my face, mole on my skin, sonic the hedgehog, spider man, mouse pad,
  mickey mouse, as a pet, quick question, baking soda, baking powder, sticky trap, sticky card,
  yellow sticky, sticky tape, vinegar trap, ground floor, a minute, minutes, turn up, a side, like
  this, would like, id like, for a while, for a week, for a month, white socks, white tile, white
  tiles, white paper, white towel, white shirt, white counter, white duvet, white house, white
  siding, white door, white sill, black mold, black mould, red pepper, gray hair, paper towel,
  toilet paper, toilet roll, planted, pearly, caked, big toe, little brother, little sister, little
  one, small apartment, small town, in the long run, running water, water runs, ran the, run the,
  dish soap, soapy water, apple cider vinegar, diatomaceous earth, boric acid, essential oil,
  peppermint oil, glue trap, glue board, weed eater, deer corn, pest control, pest company, bug
  spray, bug bomb, bug guy, bug man, spot treatment, that spot, same spot, one spot, a bit, bit of,
  bits of, i have spotted, we spotted, just spotted, turned up, turns up, turning up, first floor,
  top floor, second floor, tic tac, tic tacs, went nuts, going nuts, drives me nuts, driving me
  nuts, go to bed, went to bed, going to bed, chewing gum, soda can, whole gang, phones zoom, paper
  plate, scouring powder, cotton shirt, poly cotton, father, in the long term, up close, fall down,
  fell down, dry spell, pay rent, round it, all round
exact_endings: ing ed
exact_words: >-
  tails speckly boxes hairs spots shells peppers needles plates cones lumps grits seeds scratches
  mossie trim fall files prongs invasion sink pot bark coat bristles cases scales sounds rabbits
  deer paws photos shakes beard dash droppings shoulder pears cake teeth wires cables spines flares
  scatter tubes hides chewing packages strands zigzag wiring straw
plural_endings: s es
has_compounds: false
misheard_phrases:
  bag of flower: bag of flour
  flower bag: flour bag
  flower and: flour and
  and flower: and flour
  in the flower: in the flour
  in my flower: in my flour
  in our flower: in our flour
  in flower: in flour
  of flower: of flour
  flower jar: flour jar
  flower container: flour container
  flower moth: flour moth
  flower moths: flour moths
  flower beetle: flour beetle
  flower beetles: flour beetles
  # These longer phrases keep their meaning.
  in the flower bed: in the flower bed
  in my flower bed: in my flower bed
  in the flower beds: in the flower beds
  in the flower pot: in the flower pot
  in my flower pot: in my flower pot
  in the flower pots: in the flower pots
  in my flower pots: in my flower pots
  serial: cereal
  aunts: ants
  biddle: beetle
  biddles: beetles
  beadles: beetles
  beedles: beetles
  betels: beetles
  beatle: beetle
  beatles: beetles
  flees on: fleas on
  has flees: has fleas
  have flees: have fleas
  got flees: got fleas
  tic tac: tic tac
  tic tacs: tic tacs
  tics: ticks
  tic: tick
  nats: gnats
  knats: gnats
  mights: mites
  wholes: holes
  close moths: clothes moths
  close moth: clothes moth
  cloths: clothes
  bad bugs: bed bugs
  silver fish: silverfish
  ear wig: earwig
  ear wigs: earwigs
  cock roach: cockroach
  cock roaches: cockroaches
  sealing: ceiling
  the seller: the cellar
  the addict: the attic
  draw: drawer
  draws: drawers
  lava: larva
  we evils: weevils
  mouses: mice
sizes:
  numbers:
    { a: 1, an: 1, one: 1, two: 2, three: 3, four: 4, five: 5, six: 6, seven: 7, eight: 8, nine: 9,
      ten: 10, twelve: 12, fifteen: 15, twenty: 20, a couple: 2, a few: 3, few: 3, half: 0.5,
      a half: 0.5, quarter: 0.25, a quarter: 0.25, one quarter: 0.25, three quarters: 0.75,
      a third: 0.33, eighth: 0.125, an eighth: 0.125, sixteenth: 0.0625, one and a half: 1.5 }
  units_mm:
    { mm: 1, mil: 1, millimetre: 1, millimetres: 1, millimeter: 1, millimeters: 1, cm: 10,
      centimetre: 10, centimetres: 10, centimeter: 10, centimeters: 10, inch: 25.4, inches: 25.4,
      '"': 25.4, in long: 25.4, in.: 25.4 }
  objects_mm:
    { grain of sand: 0.7, grain of salt: 0.5, speck of dust: 0.5, speck of pepper: 0.8, period: 0.6,
      full stop: 0.6, poppy seed: 1, pinhead: 1.7, pin head: 1.7, head of a pin: 1.7, pencil tip: 1.2,
      pen tip: 1, comma: 2, flea: 2, sesame seed: 3, sesame: 3, fruit fly: 3, gnat: 3, match head: 3.5,
      peppercorn: 4, ant: 4, lentil: 5, apple seed: 5, apple pip: 5, flax seed: 4.5,
      grain of rice: 6, grains of rice: 6, rice grain: 6, rice: 6, ladybird: 6, ladybug: 6,
      pencil eraser: 6, eraser: 6, pea: 7, housefly: 7, house fly: 7, tic tac: 10, coffee bean: 10,
      raisin: 12, sunflower seed: 11, pumpkin seed: 13, fingernail: 12, pinky nail: 9, bean: 13,
      thumbnail: 16, olive pit: 15, dime: 18, penny: 19, nickel: 21, almond: 22, coin: 22,
      quarter: 24, grape: 22, paperclip: 30, paper clip: 30, half dollar: 30, golf ball: 42,
      pin point: 0.5, pinpoint: 0.5, pen dot: 0.8, grain of pepper: 0.8, chia seed: 2, bb: 4.5,
      watermelon seed: 9, corn kernel: 9, pinky fingernail: 9, jelly bean: 18, silver dollar: 38,
      thumb: 45, little finger: 55, finger: 75, palm: 80, hand: 120, hamster: 120, guinea pig: 230,
      squirrel: 230, rabbit: 350, small dog: 500 }
  comparison_prefixes: >-
    size of, length of, big as, small as, long as, large as, tiny as, bigger than, smaller than,
    larger than, longer than, same size as
  comparison_suffixes: sized, size, long, length
  hole_words: hole holes opening openings burrow burrows
  dropping_words: droppings dropping poop poo poos pellets turds scat feces faeces
  unrelated_words: >-
    nest hive mound mounds heap heaps pile piles web gap from away deep above off tall high bite bites
    welt welts swelling patch patches ball clump cluster antennae
  body_words: bug bugs insect insects beetle beetles body worm worms spider ants bees wasps animal
