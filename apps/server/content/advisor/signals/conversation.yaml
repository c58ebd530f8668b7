not-sure:
  patterns:
    - '< (?:(?:hm+|um+|sorry|honestly|really|i|im|am|,) )*(?:not (?:really |quite |too )?sure|unsure|(?:really )?(?:dont|do not) (?:really )?know|dunno|idk|no idea|no clue|(?:cant|couldnt|cannot) (?:tell|say|remember|see)|hard to (?:say|tell)|didnt (?:see|notice|look)|skip|maybe)(?: (?:it|that|sorry|really|tbh|exactly|[.,!?]))* >'
    - '< (?:(?:hm+|ich|das|leider|bin|mir|habe?|,) )*(?:weiss (?:ich |es |leider |auch )*(?:nicht|nich|net)|keine ahnung|nicht sicher|unsicher|ka|kann ich (?:leider )?nicht sagen|schwer zu sagen|nicht gesehen|vielleicht)(?: (?:genau|so|leider|[.,!?]))* >'
none-of-these:
  patterns:
    - '< (?:no , )?(?:none(?: of (?:these|them|those|the above))?|neither|no|nope|something else|other)(?: [.!])* >'
    - '< (?:nein , )?(?:(?:nichts|keins|keines|keine|keiner)(?: davon)?|weder noch|nein|nee|etwas anderes)(?: [.!])* >'
option-1:
  patterns: ["< (?:the |das |die |der |number |nummer )?(?:1|first|erste)(?: one| picture| bild)?(?: [.!])? >"]
option-2:
  patterns: ["< (?:the |das |die |der |number |nummer )?(?:2|second|zweite)(?: one| picture| bild)?(?: [.!])? >"]
option-3:
  patterns: ["< (?:the |das |die |der |number |nummer )?(?:3|third|dritte)(?: one| picture| bild)?(?: [.!])? >"]
option-4:
  patterns: ["< (?:the |das |die |der |number |nummer )?(?:4|fourth|vierte)(?: one| picture| bild)?(?: [.!])? >"]
option-5:
  patterns: ["< (?:the |das |die |der |number |nummer )?(?:5|fifth|fuenfte)(?: one| picture| bild)?(?: [.!])? >"]
option-6:
  patterns: ["< (?:the |das |die |der |number |nummer )?(?:6|sixth|sechste)(?: one| picture| bild)?(?: [.!])? >"]
greeting:
  patterns:
    - '< (?:hi|hello|hey|hiya|good (?:morning|afternoon|evening)|hallo|moin|servus|gruezi|guten (?:morgen|tag|abend))(?: \w+)?(?: [.,!?])* >'
thanks:
  patterns:
    - 'thanks?|thx|cheers|bye|goodbye|danke\w*|vielen dank|tschuess'
    - '< (?:ok|okay|great|perfect|good|cool|got it|alright|super|gut|prima|alles klar|verstanden)(?: [.!])* >'
about-advisor:
  patterns:
    - 'who are you|what are you|are you (?:an? )?(?:bot|human|real|ai|robot|person)|what can you do|how does this work'
    - 'wer bist du|wer sind sie|bist du (?:ein|eine) \w+|sind sie ein mensch|was kannst du|was koennen sie|wie funktioniert das'
asks-for-help:
  patterns:
    - '< (?:please )?(?:help|hilfe)(?: me| please)?(?: [.!?])* >|what (?:is|are) (?:this|these|that|they|it)|whats (?:this|that)|identify'
    - 'get rid of|something|(?:have|got) an? problem|(?:in|around) (?:my|our|the) (?:house|home|flat|apartment)'
    - 'loswerden|werde ich ... los|irgendwas|irgendetwas|etwas (?:in|im|ist|gefunden)|da ist (?:et)?was|ein problem|in (?:der|meiner|unserer) wohnung'
    - 'was (?:ist|sind) das|was koennte das|bestimmen'
mentions-photo:
  patterns:
    - '(?:see|attached|heres an?|here is an?|in the|in this) (?:the |attached )?(?:photo|picture|pic|image)s?|(?:photo|picture|pic|image)s? (?:is )?attached'
    - '(?:siehe|anbei|hier ein|auf dem) (?:ein |das )?(?:foto|bild)|(?:foto|bild) (?:anbei|im anhang)'
agreement:
  patterns:
    - '< (?:yes|yeah|yep|right|exactly|thats it|that is it|ja|genau|stimmt|richtig|das ist es)(?: \w+)?(?: [.,!])* >'
distress:
  patterns:
    - 'disgust\w*|grossed out|freaking out|panic\w*|scared|terrified|ashamed|embarrass\w+|(?:cant|cannot) sleep|desperate|stressed|so gross|crying'
    - 'ekel\w*|eklig|panik|angst|schaeme|peinlich|verzweifelt|(?:nicht|kaum) (?:mehr )?schlafen|mit den nerven'
asks-for-reasons:
  patterns:
    - '(?:are|r) you (?:really )?(?:sure|certain)|how (?:sure|certain|confident)|how do you know|(?:why do|what makes) you (?:think|say)|what else (?:could|can|might) (?:it|they|this)|(?:be|its) something else'
    - '(?:sind sie|bist du) (?:sich |dir |da |ganz |wirklich )*sicher|wie sicher (?:ist das|sind sie|bist du)|woher (?:wissen sie|weisst du)|warum (?:glauben|denken|meinen) sie|(?:warum|wieso) (?:glaubst|denkst|meinst) du|was (?:koennte|kann) (?:es|das) (?:sonst|noch)|(?:et)?was anderes sein'
addition:
  patterns:
    - '(?:i|we|ive|weve) also (?:have|got)|(?:i|we) have also got|another problem|different problem'
    - '(?:habe|haben) (?:ich |wir )?(?:auch noch|ausserdem|zusaetzlich)|ausserdem|anderes problem'
rejection:
  patterns:
    - '(?:thats|that is|its|this is) (?:not (?:it|right|correct|the one)|wrong)|doesnt (?:look|match|fit)(?: like (?:that|it|this)| right| [.!>])|< wrong|looks? (?:nothing like|different)|dont think (?:so|thats)'
    - 'das (?:ist|sind|war) (?:es|sie|er) nicht|(?:stimmt|passt) nicht|(?:das ist|<) falsch|(?:sieht|sehen) (?:ganz )?anders aus'
correction:
  patterns:
    - 'actually|i meant?|correction|sorry|my mistake|i was wrong|on second|closer look|looked again|rather|instead|< no|< wait|< not'
    - 'eigentlich|ich meinte|korrektur|entschuldigung|doch|sondern|vertan|geirrt|genauer hingesehen|eher|< nein|< nicht'
question:
  patterns:
    - '\?|(?:is it|are they|do they|can they|does it) (?:dangerous|harmful|poisonous|venomous|bite|sting)'
    - '(?:<|[.,!]) (?:and |but |so |ok )?(?:how|what|whats|why|where|which|who|is|are|do|does|can|could|should|will|would|must|am|tell me)'
    - '(?:<|[.,!]) (?:und |aber )?(?:wie|was|warum|wieso|woher|wann|welche\w?|wer|ist (?:das|es)|sind (?:die|sie|das)|kann|koennen|muss|darf|soll|sollte|brauche|hilft|helfen|wen|zahlt)'
back-reference:
  patterns:
    - 'they|them|it|these|those|sie|die|das|es'
