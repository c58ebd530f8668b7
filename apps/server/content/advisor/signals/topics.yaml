topic-product-safety:
  patterns:
    - '(?:spray|products?|insecticide|poison|bait|gel|powder|traps?|treatment) ... (?:safe|toxic|dangerous|harmful|harm|hurt)|safe to (?:spray|use)'
    - '(?:\w*spray|\w*mittel|produkte?|insektizid|\w*koeder|\w*fallen?) ... (?:sicher|giftig|gefaehrlich|schaedlich|unbedenklich)'
topic-tenancy:
  patterns:
    - 'landlord|landlady|tenants?|rent|renting|rented|rental|who pays|who has to pay|property manager'
    - 'vermieter\w*|miete\w*|miet\w+|hausverwaltung|wer zahlt|wer bezahlt'
topic-law:
  patterns:
    - 'legal\w*|illegal|law|allowed|permit\w*|protected|fined?|report (?:it|them|this)|may i'
    - '(?:remove|destroy|move|spray) (?:it|this|the nest) (?:myself|ourselves)|can (?:i|we) (?:remove|destroy|move|spray) the nest'
    - '(?:selbst|selber) (?:entfernen|zerstoeren|umsetzen|wegmachen)'
    - 'erlaubt|verboten|darf (?:ich|man)|duerfen|geschuetzt|gesetz\w*|strafe|strafbar|bussgeld|meld\w+|naturschutz|genehmigung'
topic-insurance:
  patterns:
    - 'insurance|insured|insurer'
    - '\w*versicherung\w*|versichert|\w*kasko'
topic-cost:
  patterns:
    - 'costs?|prices?|expensive|how much (?:is|are|does|do|will|would)'
    - 'kostet|kosten|preise?|teuer'
topic-first-step:
  patterns:
    - '(?:do|step) first|first (?:step|thing)|where (?:do|should) i (?:start|begin)'
    - 'zuerst|als erstes|erste\w? schritt|wo ... (?:anfangen|an \?)'
topic-allergy:
  patterns:
    - 'allerg\w+|\w+allergi\w+'
topic-professional:
  patterns:
    - 'professionals?|exterminators?|pest control\w*|experts?|specialist|call (?:someone|somebody|anyone)|(?:it|this) myself|a pro|who(?:m)? (?:do|should|can) (?:i|we) (?:call|contact|ask)|who can help|doctor'
    - 'kammerjaeger|schaedlingsbekaempfer\w*|profi|fachmann|fachbetrieb|fachfirma|fachleute|experten?|(?:das|es) selbst|wen ... (?:an|anrufen|rufen|fragen)|an wen|wer (?:hilft|kann helfen)|arzt|aerztin'
topic-life-cycle:
  patterns:
    - 'life ?cycle|life ?span|how long (?:do|does|can) \w+ (?:live|survive)|eggs?|breed\w*|reproduc\w+|multiply|spread|hatch\w*|hibernat\w+'
    - 'lebenszyklus|lebensdauer|wie lange (?:leben|lebt|ueberleben)|wie alt|eier|vermehr\w+|ausbreit\w+|breiten|schluepf\w+|ueberwinter\w+|entwickl\w+'
topic-duration:
  patterns:
    - 'how long(?! (?:do|does|can) \w+ (?:live|survive))|how soon|when (?:will|are|do) (?:they|it)|go away|be gone|on (?:their|its) own'
    - 'wie lange(?! (?:leben|lebt|ueberleben))|dauert|wann (?:sind|ist|bin|verschwinden)|von (?:selbst|allein\w*)'
topic-pets:
  patterns:
    - 'cats?|dogs?|pets?|puppy|kitten|rabbit|hamster|aquarium|parrot|guinea pig'
    - 'katzen?|kater|hunde?n?|haustier\w*|welpen?|kaninchen|meerschweinchen|wellensittich'
topic-people:
  patterns:
    - '(?:do|does|can|will|would) \w+(?: \w+)? (?:bite|sting)|diseases?|health|sick|ill|bab(?:y|ies)|child|children|kids?|toddler|pregnan\w+|humans?|people|venomous|poisonous|still eat|safe to eat|(?:i|we) (?:already |have )?(?:ate|eaten)'
    - 'beissen|beisst|stechen|sticht|krank\w*|gesundheit\w*|babys?|kind(?:er|ern)|kleinkind|schwanger\w*|menschen|uebertr\w+|noch essen|\w*gegessen'
topic-cause:
  patterns:
    - 'why|where (?:do|did|are|does) ... (?:come|coming)|come from|caus\w+|attract\w*|how did|get in|getting in|my fault|dirty|hygiene|unclean'
    - 'warum|wieso|weshalb|woher|wo kommen|ursache\w*|angelockt|lockt|wie kommen|schuld|unsauber|dreckig|schmutzig'
topic-prevention:
  patterns:
    - 'prevent\w*|com(?:e|ing) back|keep (?:them|it) (?:out|away)|avoid|in (?:the )?future|return'
    - 'vorbeug\w+|beuge|verhinder\w+|wiederkommen|kommen \w+ wieder|fernhalten|vermeid\w+|in zukunft'
topic-products:
  patterns:
    - 'products?|buy|order|sprays?|insecticides?|poison|traps?|bait|repellent'
    - 'produkte?|kaufen|bestellen|\w*spray|mittel|insektizid|gift|\w*fallen?|koeder'
topic-signs:
  patterns:
    - 'signs?|damage|destroy|what do (?:they|it) eat|where (?:do|does|should) \w+ (?:hide|live|look|nest|check)|how (?:do|can) i (?:know|tell|find)'
    - 'anzeichen|spuren|schaeden|schaden|was fressen|wo (?:verstecken|leben|sitzen|suche)|woran (?:erkenne|merke)'
topic-appearance:
  patterns:
    - 'what (?:do|does) ... look like|how (?:big|large)|(?:can|do|does) (?:they|it) (?:fly|jump)|recogni[sz]e'
    - 'wie (?:sehen|sieht) ... aus|wie gross|(?:koennen|kann) \w+ (?:fliegen|springen)'
topic-danger:
  patterns:
    - 'danger\w*|harm\w*|safe|risk\w*|worry|worried|toxic|serious|urgent|a problem|is (?:it|that|this) bad'
    - 'gefaehrlich|gefahr|schaedlich|harmlos|giftig|schlimm|risiko|sorgen|dringend|bedenklich'
topic-control:
  patterns:
    - 'throw (?:\w+ ){0,4}(?:away|out)|can (?:i|we) (?:still )?sleep|wegwerfen|wegschmeissen|kann ich (?:\w+ ){0,5}schlafen'
    - 'get rid|kill|remove|treat\w*|control|what (?:should|can|do) i do|need to do|have to do|should i|what now|what next|stop them|remed(?:y|ies)|vinegar|baking (?:soda|powder)|lavender|freez\w+|wash\w*|throw \w+ (?:away|out)|what helps|what works|clean\w*|(?:do|does|will|would) ... (?:work|help)'
    - 'loswerden|los|bekaempf\w+|toeten|entfern\w+|vertreib\w+|was (?:soll|kann|muss) ich|was tun|(?:et)?was (?:tun|machen|unternehmen)|soll(?:te)? ich|was hilft|hausmittel|essig|backpulver|lavendel|einfrieren|waschen|wegwerfen|putzen|hilft|helfen|wirkt|wirken|bringt|bringen'
