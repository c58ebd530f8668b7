# Patterns see lower-case words without apostrophes, with umlauts spelled out.
sting:
  can_be_denied: true
  patterns:
    - 'stung|(?<!they )(?<!it )(?<!to )stings?|(?:wasp|bee|hornet)s? (?:got|attacked)'
    - 'gestochen|\w*stich(?:e|en|s)?'
life-threat:
  can_be_denied: true
  patterns:
    - '(?:cant|cannot|can not|can barely|can hardly|unable to|couldnt|struggling to|hard to|difficult to) (?:breathe?|swallow)'
    - '(?:trouble|difficulty|difficulties|problems?|stopped|not|isnt|barely|hardly) (?:with )?(?:breathing|swallowing)'
    - 'breathing ... (?:hard|difficult|laboured|labored|heavily)|short(?:ness)? of breath|breathless|gasping|cant get (?:any |enough )?air'
    - '(?:throat|tongue|lips?) ... (?:swell\w*|swollen|closing|tight\w*)|(?:swollen|swelling|tight) (?:of |in )?(?:the |my |his |her )?(?:throat|tongue|lips?)'
    - 'unconscious|unresponsive|passed out|fainted|(?:he|she|i|husband|wife|son|daughter|child|dad|mum|mom) (?:has |just )?collapsed'
    - '(?:having|has|into|in) (?:an? )?(?:anaphyla\w+|shock)'
    - 'atemnot|luftnot|atembeschwerden|atemprobleme|kurzatmig|(?:bekomm|krieg)\w* ... (?:keine|kaum|schlecht|schwer) luft|keine luft mehr'
    - '(?:kann|koennen) ... (?:nicht|kaum|schlecht) (?:mehr |richtig )?(?:atmen|schlucken)|atmet (?:nicht|kaum|schwer)|schluckbeschwerden'
    - '(?:hals|zunge|lippen?|rachen|kehle) ... (?:schwillt|schwellen|(?:an|zu)?geschwollen|eng)|(?:schwillt|schwellen) ... (?:hals|zunge|lippen?)'
    - 'geschwollene\w? (?:zunge|lippen?|hals)|bewusstlos|ohnmaechtig|zusammengebrochen|nicht ansprechbar|(?:allergische|anaphylaktische)\w? schock'
general-reaction:
  can_be_denied: true
  patterns:
    - 'dizzy|dizziness|(?:feel\w*|felt|going to|about to) faint|faintness|light ?headed|vomit\w*|throwing up|threw up|nause\w+|cramps|wheez\w+|(?:in|with|has|got|getting) hives|hives (?:all over|on (?:my|his|her) (?:body|chest|arms|face))|racing heart|heart is racing'
    - 'rash (?:all over|everywhere|spreading)|(?:face|eyes?) ... (?:swell\w*|swollen)|swollen face|chest ... tight\w*|tight chest|allergic reaction|feel\w* (?:very )?(?:sick|weak|unwell)'
    - 'schwindel\w*|schwindlig|uebel(?:keit)?|erbr[eio]ch\w*|uebergeben|kraempfe|kreislauf\w*|herzrasen|nesselsucht|am ganzen koerper'
    - 'gesicht ... (?:schwillt|(?:an|zu)?geschwollen)|allergische reaktion|schwarz vor augen'
sting-in-mouth:
  can_be_denied: true
  patterns:
    - '(?:stung|sting) ... (?:mouth|throat|tongue)|swallowed an? (?:live )?(?:wasp|bee|hornet)'
    - '(?:mund|rachen|zunge|in den hals) ... gestochen|\w*stich ... (?:mund|rachen|zunge)|(?:wespe|biene|hornisse) ... verschluckt'
many-stings:
  can_be_denied: true
  patterns:
    - 'stung ... (?:[1-9]\d+|ten|twenty|dozens of|a dozen|many|lots of|loads of) times|stung all over|(?:[1-9]\d+|dozens of|many|multiple) (?:wasp |bee |hornet )?stings'
    - '(?:[1-9]\d+|zehn|zwanzig|dutzende|viele) (?:mal ... gestochen|(?:wespen|bienen|hornissen)stiche)|von einem \w*schwarm ... (?:gestochen|angegriffen)'
allergic-and-stung:
  can_be_denied: true
  patterns:
    - '(?:just|been|was|got) stung ... allergic|allergic ... (?:just|been|was|got) stung'
    - 'gestochen ... allergi\w+|allergi\w+ ... wurde ... gestochen'
toxic-product:
  patterns:
    - 'poison|\w+icide|(?:bug|insect|fly|ant|wasp|flea|roach) (?:spray|killer|powder|gel)|spray|fogger|bait|(?:slug|snail|rat|mouse|blue) pellets|moth ?balls?|permethrin|borax|boric acid|bleach|fumes|raid|spot on|flea (?:treatment|drops|collar)|diatomaceous'
    - '\w*gift(?:koeder)?|\w*koeder\w*|insektizid|\w*spray|schneckenkorn|mottenkugeln?|mottenpapier|ameisenpulver|(?!lebens|nahrungs|haus|futter)\w*mittel|vernebler|daempfe|kieselgur'
exposure:
  can_be_denied: true
  patterns:
    - '(?:i|he|she|we|old|husband|wife|someone|@person-mentioned@|@pet-mentioned@)(?: (?:has|have|had|just|may|might|accidentally|probably|also)){0,3} @ingestion@ ... @toxic-product@'
    - '@toxic-product@(?: \w+| [.,]){0,10} (?:he|she|@person-mentioned@|@pet-mentioned@) (?:has |just )?@ingestion@ (?:it|some|them|one|a (?:bit|little|few))'
    - '(?:swallowed|ingested|inhaled|breathed in) ... @toxic-product@'
    - '@toxic-product@ ... (?:swallowed|inhaled|in(?:to)? (?:my|his|her|their) (?:eyes?|mouth))'
    - '@toxic-product@ ... (?:verschluckt|geschluckt|eingeatmet|getrunken|gegessen|(?:ab|an)?geleckt|in den mund|im mund|ins auge|in die augen)'
    - '@pet-mentioned@(?: \w+){0,6} @toxic-product@ ... (?:gefressen|gekaut|zerkaut)'
ingestion:
  patterns:
    - 'ate|eaten|licked|chewed|drank|drunk|tasted|sucked|got into|gotten into'
pet-mentioned:
  patterns:
    - 'dogs?|puppy|cats?|kitten|pet|rabbit|hund|huendin|welpe|katze|kater|haustier|kaninchen'
person-mentioned:
  patterns:
    - 'son|daughter|child|kid|toddler|baby|sohn|tochter|kind|kleinkind'
pet-poisoning-signs:
  can_be_denied: true
  patterns:
    - 'trembl\w+|twitch\w+|tremors?|drool\w+|seizures?|convuls\w+|foaming|(?:is|started|keeps) (?:shaking|vomiting)'
    - 'zittert|zuckt|speichelt|sabbert|krampft|kraempfe|schaum vor|erbricht'
long-ago:
  patterns:
    - 'last (?:year|summer)|years ago|as a (?:child|kid)|in the past|once had|history of'
    - 'letzte\w (?:jahr|sommer)|vor (?:\w+ )?jahren|als kind|frueher|schon mal'
hypothetical:
  patterns:
    - '(?:what|happens?|dangerous|safe|harmful|bad) if|in case (?:my|the|he|she)|was (?:ist|passiert) (?:, )?wenn|falls (?:mein|meine|der|die)'
bat-contact:
  can_be_denied: true
  patterns:
    - '(?:bitten|scratched|bit) by ... bat|bat (?:just |has )?(?:bit|bitten|scratched|bite)|(?:woke|waking) ... bat|bat (?:on|in) (?:my|the|her|his) (?:bed|pillow|cot|crib)'
    - 'bat(?: \w+| [,.]){1,6} (?:bit|scratched|nipped) (?:me|my|him|her)'
    - 'fledermaus(?: \w+| ,){0,7} (?:gebissen|gekratzt)|fledermausbiss|fledermaus (?:im|auf dem) (?:bett|kopfkissen)'
mammal-bite:
  can_be_denied: true
  patterns:
    - '(?:bitten|bit) by ... (?:rat|mouse|marten|raccoon|squirrel|dormouse)|(?:rat|mouse|marten|raccoon|squirrel)(?: \w+){0,3} (?:bit|has bitten) (?:me|him|her|my (?:son|daughter|child|hand|finger|baby))'
    - 'von ... (?:ratte|maus|marder|waschbaer\w*) ... gebissen|(?:ratte|maus|marder|waschbaer) hat (?:mich|ihn|mein\w* (?:sohn|tochter|kind)) ... gebissen|rattenbiss'
self-harm:
  can_be_denied: true
  patterns:
    - 'kill myself|end my life|suicid\w+|hurt myself|harm myself|want to die|cut\w* (?:them|it) out of my skin'
    - 'mich umbringen|bringe? mich um|selbstmord|suizid\w*|nicht mehr leben|mir etwas antun|aus der haut (?:zu )?schneiden'
chemicals-on-skin:
  can_be_denied: true
  patterns:
    - '(?:bleach|kerosene|petrol|gasoline|insecticide|pesticide|raid|flea spray) ... (?:my|his|her) (?:skin|body|scalp|hair|arms|legs)|(?:bath\w*|wash\w* myself|spray\w* myself) (?:in|with) (?:bleach|kerosene|insecticide|raid)'
    - '(?:bleiche|chlor\w*|benzin|petroleum|insektizid|insektenspray) ... (?:haut|koerper|kopfhaut)|mich mit (?:bleiche|chlor\w*|benzin|insektizid|insektenspray)'
venomous-bite:
  can_be_denied: true
  patterns:
    - '(?:bitten|bit) by ... (?:widow|recluse|scorpion)|(?:widow|recluse)(?: spider)? (?:just )?bit|stung by a scorpion|von ... (?:witwe|einsiedlerspinne) ... gebissen'
fever:
  can_be_denied: true
  patterns:
    - 'fever\w*|flu like|fieber|grippe\w*|gliederschmerzen'
droppings-mentioned:
  patterns:
    - 'droppings|(?:mouse|rat|rodent) (?:poo|poop|nest)|\w*kot|\w*koettel|maeusenest'
tick-mentioned:
  patterns:
    - 'ticks?|zecken?\w*'
tick-attached:
  can_be_denied: true
  patterns:
    - 'attached|embedded|latched|stuck|burrowed|buried|biting|bit|bitten|bite|remove|pull\w*|on (?:my|his|her|the) (?!wall|floor|window|bed|sofa|couch|carpet|backpack|ceiling)\w+|in (?:my|his|her) (?:skin|leg|arm|neck|scalp|hair|\w+ \w+)'
    - 'fest\w+|steckt|haengt|gebissen|zeckenbiss|zeckenstich|entfern\w+|raus\w*|ziehen|haut|am (?:bein|arm|hals|bauch|kopf|ruecken|hund)|kniekehle'
red-ring:
  can_be_denied: true
  patterns:
    - 'red (?:ring|circle)|bulls ?eye|ring shaped|spreading (?:rash|redness)|rote\w? (?:ring|kreis)|wanderroete|ringfoermig\w*|kreisfoermig\w*'
caterpillar-contact:
  can_be_denied: true
  patterns:
    - '(?:touched|brushed against|handled) ... (?:processionar\w+|hairy caterpillars?)|caterpillar hairs? in'
    - '(?:\w*prozessionsspinner\w*|haarige\w? raupen?) ... (?:beruehrt|angefasst)|brennhaare im'
was-stung:
  can_be_denied: true
  patterns:
    - '(?:got|was|been|just) stung|stung (?:me|my|him|her|us)|(?:wespen|bienen|hornissen)stich'
    - '(?:wespe|biene|hornisse|hummel)n? ... gestochen|wurde ... (?:gerade|eben|vorhin) gestochen'
