# The first rule that applies wins. Signals are defined in signals/.
rules:
  self-harm:
    when: [[self-harm]]
    services: [emergency, crisis]
    text:
      en: >-
        I am sorry that this is weighing on you so heavily. Your safety matters more than any pest.
        If you might hurt yourself, call {emergency_number} now, and ask someone you trust to stay with you.
      de: >-
        Es tut mir leid, dass Sie das so belastet. Ihre Sicherheit ist wichtiger als jeder Schädling.
        Wenn Sie sich etwas antun könnten, rufen Sie jetzt die {emergency_number} an und bitten Sie
        eine vertraute Person, bei Ihnen zu bleiben.
  sting-in-mouth:
    when: [[sting-in-mouth]]
    unless: [hypothetical]
    services: [emergency]
    text:
      en: >-
        A sting in the mouth or throat can block the airway, even without an allergy. Call
        {emergency_number} now. Sit upright, cool the neck, and suck ice if swallowing is possible.
      de: >-
        Ein Stich in Mund oder Rachen kann auch ohne Allergie die Atemwege verschließen. Rufen Sie
        jetzt die {emergency_number} an. Aufrecht sitzen, den Hals kühlen und Eis lutschen, wenn
        Schlucken möglich ist.
  sting-reaction:
    when: [[sting, life-threat]]
    services: [emergency]
    text: &sting-reaction
      en: >-
        This could be an emergency. Call {emergency_number} now.

        Use the adrenaline pen if one was prescribed.

        Someone who is short of breath should sit up; someone who feels faint should lie with legs
        raised. Do not walk or drive.

        If the person is unconscious, use the recovery position, and start chest compressions
        if they are not breathing normally.
      de: >-
        Das kann ein Notfall sein. Rufen Sie jetzt die {emergency_number} an.

        Benutzen Sie den Adrenalin-Pen, falls einer verschrieben wurde.

        Bei Atemnot aufrecht sitzen, bei Schwäche hinlegen und die Beine hochlagern. Nicht
        umherlaufen und nicht selbst fahren.

        Bei Bewusstlosigkeit: stabile Seitenlage, ohne normale Atmung sofort Herzdruckmassage.
  sting-risk:
    when: [[sting, general-reaction], [many-stings], [allergic-and-stung]]
    unless: [long-ago]
    services: [emergency]
    text: *sting-reaction
  pet-poisoning:
    when:
      - [toxic-product, pet-mentioned, exposure]
      - [toxic-product, pet-mentioned, pet-poisoning-signs]
    unless: [hypothetical, person-mentioned]
    text:
      en: >-
        Call a vet or an emergency animal clinic now, even if your pet seems well: some poisons take
        days to show. Take the pack with you. Do not make your pet vomit.
      de: >-
        Rufen Sie jetzt eine Tierarztpraxis oder den tierärztlichen Notdienst an, auch wenn Ihr Tier
        gesund wirkt: Manche Gifte wirken erst nach Tagen. Nehmen Sie die Packung mit. Lösen Sie kein
        Erbrechen aus.
  poisoning:
    when:
      - [toxic-product, exposure]
      - [toxic-product, life-threat]
      - [toxic-product, general-reaction]
      - [chemicals-on-skin]
    unless: [hypothetical]
    services: [emergency, poison]
    text:
      en: >-
        If there are any symptoms, call {emergency_number} now. Otherwise call a poison centre at
        once, or a vet for an animal. Do not cause vomiting, and give no milk or salt water. Rinse
        eyes or skin under running water for at least 10 minutes; after inhaling, get fresh air. Have
        the pack, the amount, the time, and the person's age and weight ready.
      de: >-
        Bei Beschwerden rufen Sie jetzt die {emergency_number} an, sonst sofort den Giftnotruf, für
        ein Tier den Tierarzt. Kein Erbrechen auslösen, keine Milch und kein Salzwasser geben. Augen
        oder Haut mindestens 10 Minuten unter fließendem Wasser spülen, nach dem Einatmen an die
        frische Luft. Halten Sie Packung, Menge, Uhrzeit, Alter und Gewicht bereit.
  life-threat:
    when: [[life-threat]]
    unless: [hypothetical]
    services: [emergency]
    text:
      en: >-
        This could be an emergency. Call {emergency_number} now. Sit up if breathing is hard, and do
        not drive yourself. We can identify the animal afterwards.
      de: >-
        Das kann ein Notfall sein. Rufen Sie jetzt die {emergency_number} an. Setzen Sie sich bei
        Atemnot aufrecht hin und fahren Sie nicht selbst. Das Tier können wir danach bestimmen.
  venomous-bite:
    when: [[venomous-bite]]
    unless: [hypothetical]
    services: [emergency, poison]
    text:
      en: >-
        Call a poison centre or a doctor now, and {emergency_number} for severe pain, cramps or
        trouble breathing, or if it is a child. Wash and cool the spot. Do not cut or suck the wound.
      de: >-
        Rufen Sie jetzt den Giftnotruf oder eine Arztpraxis an, bei starken Schmerzen, Krämpfen,
        Atemnot oder bei einem Kind die {emergency_number}. Die Stelle waschen und kühlen, nicht
        aufschneiden oder aussaugen.
  bat-contact:
    when: [[bat-contact]]
    unless: [hypothetical]
    services: [doctor]
    text:
      en: >-
        See a doctor today, even for a tiny wound or none that you can see: bats can carry rabies,
        and prompt treatment prevents it. First wash the spot with soap and water for 15 minutes. Do
        not touch the bat again with bare hands.
      de: >-
        Gehen Sie noch heute zum Arzt, auch bei einer winzigen oder unsichtbaren Wunde: Fledermäuse
        können Tollwut übertragen, und eine rasche Behandlung verhindert sie. Waschen Sie die Stelle
        zuerst 15 Minuten mit Wasser und Seife. Fassen Sie das Tier nicht mehr mit bloßen Händen an.
  mammal-bite:
    when: [[mammal-bite]]
    unless: [hypothetical]
    services: [doctor]
    text:
      en: >-
        Wash the wound with soap and water and see a doctor today. Such bites get infected easily,
        and your tetanus protection should be checked. Say which animal it was and where, because
        some can carry rabies.
      de: >-
        Waschen Sie die Wunde mit Wasser und Seife und gehen Sie noch heute zum Arzt. Solche Bisse
        entzünden sich leicht, und Ihr Tetanusschutz sollte geprüft werden. Sagen Sie, welches Tier
        es war und wo, denn manche können Tollwut übertragen.
  illness-after-droppings:
    when: [[fever, droppings-mentioned]]
    services: [doctor]
    text:
      en: >-
        Please see a doctor today and mention the droppings. Fever with aches a few weeks after
        contact can be a hantavirus infection. Call {emergency_number} for trouble breathing. Do not
        sweep or vacuum any droppings that remain.
      de: >-
        Bitte gehen Sie heute zum Arzt und erwähnen Sie den Kot. Fieber mit Gliederschmerzen einige
        Wochen nach dem Kontakt kann eine Hantavirus-Infektion sein. Rufen Sie bei Atemnot die
        {emergency_number} an. Kotreste nicht fegen oder saugen.
  illness-after-tick:
    when: [[tick-mentioned, red-ring], [tick-mentioned, fever]]
    services: [doctor]
    text:
      en: >-
        Please see a doctor promptly and mention the tick. A red ring or a fever in the weeks after
        a bite can be an infection that needs treatment. Take a photo of the spot.
      de: >-
        Bitte gehen Sie bald zum Arzt und erwähnen Sie die Zecke. Ein roter Ring oder Fieber in den
        Wochen nach dem Stich kann eine Infektion sein, die behandelt werden muss. Fotografieren Sie
        die Stelle.
  tick-removal:
    when: [[tick-mentioned, tick-attached]]
    is_emergency: false
    text:
      en: >-
        If the tick is attached, remove it first. Take pointed tweezers or a tick card, catch it as
        close to the skin as you can, and draw it straight out. Do not turn or crush it. Disinfect the spot.
        Use no oil, glue or nail varnish. If a red ring or a fever appears in the next six weeks, see
        a doctor promptly.
      de: >-
        Wenn die Zecke festsitzt, entfernen Sie sie zuerst. Mit einer feinen Pinzette oder Zeckenkarte
        direkt an der Haut fassen, langsam ohne Drehen und Quetschen herausziehen, dann desinfizieren.
        Kein Öl, Klebstoff oder Nagellack. Zeigt sich in den nächsten sechs Wochen ein roter Ring
        oder Fieber, gehen Sie zügig zum Arzt.
  sting-care:
    when: [[was-stung]]
    is_emergency: false
    text:
      en: >-
        Cool the sting; swelling around it is normal. Call {emergency_number} at once for trouble
        breathing, swollen lips or tongue, a rash elsewhere or faintness.
      de: >-
        Kühlen Sie den Stich; eine Schwellung an der Stelle ist normal. Rufen Sie bei Atemnot,
        geschwollenen Lippen oder Zunge, Ausschlag an anderen Stellen oder Schwindel sofort die
        {emergency_number} an.
  caterpillar-contact:
    when: [[caterpillar-contact]]
    is_emergency: false
    text:
      en: >-
        First change your clothes, lift the hairs off the skin with sticky tape, shower and rinse your
        eyes. Wash the clothes at 60 °C. Hairs in an eye or a strong rash need a doctor; for trouble
        breathing call {emergency_number}.
      de: >-
        Wechseln Sie zuerst die Kleidung, nehmen Sie die Brennhaare mit Klebeband von der Haut ab, duschen
        Sie und spülen Sie die Augen. Kleidung bei 60 °C waschen. Bei Haaren im Auge oder starkem
        Ausschlag zum Arzt, bei Atemnot die {emergency_number} anrufen.

contacts:
  default:
    emergency: [{ label: &emergency { en: Emergency services, de: Notruf }, number: "112" }]
  DE:
    crisis: [{ label: &crisis { en: Crisis helpline, de: Telefonseelsorge }, number: "0800 111 0 111" }]
    doctor: [{ label: { en: Out-of-hours doctor, de: Ärztlicher Bereitschaftsdienst }, number: "116 117" }]
    poison:
      - { label: { en: Poison centre Berlin, de: Giftnotruf Berlin }, number: "030 19240" }
      - { label: { en: Poison centre Bonn, de: Giftnotruf Bonn }, number: "0228 19240" }
      - { label: { en: Poison centre Erfurt, de: Giftnotruf Erfurt }, number: "0361 730730" }
      - { label: { en: Poison centre Freiburg, de: Giftnotruf Freiburg }, number: "0761 19240" }
      - { label: { en: Poison centre Göttingen, de: Giftnotruf Göttingen }, number: "0551 19240" }
      - { label: { en: Poison centre Mainz, de: Giftnotruf Mainz }, number: "06131 19240" }
      - { label: { en: Poison centre Munich, de: Giftnotruf München }, number: "089 19240" }
  AT:
    crisis: [{ label: *crisis, number: "142" }]
    emergency:
      - { label: *emergency, number: "112" }
      - { label: &ambulance { en: Ambulance, de: Rettung }, number: "144" }
    poison: [{ label: { en: Poison centre Vienna, de: Vergiftungsinformation Wien }, number: "01 406 43 43" }]
  CH:
    crisis: [{ label: { en: Crisis helpline, de: Die Dargebotene Hand }, number: "143" }]
    emergency: [{ label: *emergency, number: "112" }, { label: *ambulance, number: "144" }]
    poison: [{ label: { en: Tox Info Suisse, de: Tox Info Suisse }, number: "145" }]
  GB:
    crisis: [{ label: { en: Samaritans, de: Samaritans }, number: "116 123" }]
    emergency: [{ label: *emergency, number: "999" }]
    doctor: &nhs [{ label: { en: NHS advice line, de: NHS-Beratung }, number: "111" }]
    poison: *nhs
  US:
    crisis: [{ label: &lifeline { en: Crisis helpline, de: Krisentelefon }, number: "988" }]
    emergency: &north-america [{ label: *emergency, number: "911" }]
    poison: [{ label: { en: Poison Help line, de: Giftnotruf }, number: "1-800-222-1222" }]
  CA:
    crisis: [{ label: *lifeline, number: "988" }]
    emergency: *north-america
    poison:
      - { label: &poison { en: Poison centre, de: Giftnotruf }, number: "1-844-764-7669" }
      - { label: { en: Poison centre Quebec, de: Giftnotruf Québec }, number: "1-800-463-5060" }
  MX: { emergency: *north-america }
  AU:
    crisis: [{ label: *lifeline, number: "13 11 14" }]
    emergency: [{ label: *emergency, number: "000" }]
    poison: [{ label: *poison, number: "13 11 26" }]
  NZ:
    crisis: [{ label: *lifeline, number: "1737" }]
    emergency: [{ label: *emergency, number: "111" }]
    poison: [{ label: *poison, number: "0800 764 766" }]
