not-sure: { en: Not sure, de: Weiß nicht }
none-of-these: { en: None of these, de: Nichts davon }
question-first:
  en: A few animals fit that, so let's narrow it down.
  de: Dazu passen mehrere Tiere. Grenzen wir es ein.
question-without-details: { en: "Let's find out together.", de: Finden wir es gemeinsam heraus. }
question-after-fear:
  en: Several animals look like this, many of them harmless, so let's check.
  de: So sehen mehrere Tiere aus, viele davon harmlos. Prüfen wir es.
question-after-photo:
  en: The photo fits more than one animal.
  de: Das Foto passt zu mehreren Tieren.
question-after-rejection:
  en: Thanks for telling me. Let's look again.
  de: Danke für den Hinweis. Schauen wir noch einmal.
question-after-doubt:
  en: That makes me less sure, so let's check again.
  de: Jetzt bin ich weniger sicher. Prüfen wir es noch einmal.
question-next: { en: "Thanks, that helps.", de: "Danke, das hilft." }
question-after-not-sure:
  en: No problem, let's try something else.
  de: Kein Problem, versuchen wir es anders.
question-last: { en: One last question., de: Eine letzte Frage. }
question-if-seen:
  en: If you have seen the animal, this will help.
  de: Diese Frage gilt nur, falls Sie das Tier gesehen haben.
question-comparison:
  en: Several harmless animals turn up in the same places, so let's compare before you act.
  de: An denselben Stellen tauchen auch harmlose Tiere auf. Vergleichen wir, bevor Sie handeln.
question-after-distress:
  en: That is understandable. Once we know the animal, there is a clear way forward.
  de: Das ist verständlich. Sobald wir das Tier kennen, gibt es einen klaren Weg.
question-resumed: { en: Back to the animal., de: Zurück zum Tier. }
question-optional:
  en: If you like, one more answer would help me rule out a look-alike.
  de: Wenn Sie möchten, hilft mir eine weitere Antwort, eine Verwechslung auszuschließen.
question-repeated:
  en: I did not understand that. Pick an answer, or describe it in other words.
  de: >-
    Das habe ich nicht verstanden. Wählen Sie eine Antwort oder beschreiben Sie es mit anderen
    Worten.
result-high:
  en: "No other animal fits nearly as well. To double-check: {check}"
  de: "Kein anderes Tier passt annähernd so gut. Zur Kontrolle: {check}"
result-medium:
  en: "This fits best, though I am not certain. Check this before you act: {check}"
  de: "Das passt am besten, ganz sicher bin ich aber nicht. Prüfen Sie zuerst: {check}"
result-low:
  en: I cannot be sure from this, so compare the alternatives. A sharp photo would help.
  de: >-
    Sicher bin ich nicht, vergleichen Sie deshalb die Alternativen. Ein scharfes Foto würde helfen.
result-chosen:
  en: Here is the plan for your choice. The percentage shows how well it fits what you told me.
  de: >-
    Hier ist der Plan zu Ihrer Auswahl. Die Prozentzahl zeigt, wie gut sie zu Ihren Angaben passt.
result-unchanged:
  en: Thanks. My result stays the same ({name}), and so does your plan.
  de: Danke. Mein Ergebnis bleibt gleich ({name}), Ihr Plan auch.
result-unchanged-unsure:
  en: No problem. Follow the plan for now ({name}), and tell me if you notice anything new.
  de: >-
    Kein Problem. Folgen Sie vorerst dem Plan ({name}) und schreiben Sie mir, wenn Ihnen etwas Neues
    auffällt.
comparison:
  en: >-
    {name}: from what you told me, I put that at no more than {percent}%. How to recognise it:
    {difference}. If that matches, tell me what you see.
  de: >-
    {name}: Nach Ihren Angaben schätze ich das auf höchstens {percent} %. So erkennen Sie es:
    {difference}. Wenn das passt, beschreiben Sie mir, was Sie sehen.
explanation-confidence:
  en: "{name}: I put that at {percent}%."
  de: "{name}: Das schätze ich auf {percent} %."
explanation-traits: { en: "What points to it: {traits}.", de: "Dafür spricht: {traits}." }
explanation-alternatives: { en: "It could also be:", de: "Möglich wäre auch:" }
matched-photo: { en: Your photo, de: Ihr Foto }
matched-name: { en: What you called it, de: Ihre Bezeichnung }
matched-size: { en: "About {size_mm} mm", de: "Etwa {size_mm} mm" }
unlisted-named:
  en: >-
    This sounds like an animal that is not in my catalogue: {name}. {advice} If that does not fit,
    tell me more or send a photo.
  de: >-
    Das klingt nach einem Tier, das nicht in meinem Katalog steht: {name}. {advice} Wenn das nicht
    passt, beschreiben Sie mehr oder schicken Sie ein Foto.
unlisted-unknown:
  en: >-
    This does not match any animal in my catalogue well. Many strays from outdoors are harmless, so
    use no insecticide. Without touching it, take a sharp photo, and send it to me or show it to a
    local pest advice service.
  de: >-
    Das passt zu keinem Tier in meinem Katalog gut. Viele Irrgäste von draußen sind harmlos,
    verwenden Sie deshalb kein Insektizid. Machen Sie ein scharfes Foto, ohne das Tier zu berühren,
    und schicken Sie es mir oder zeigen Sie es einer Beratungsstelle.
bites-unexplained:
  en: >-
    That sounds exhausting. Bites and itching alone cannot tell anyone which animal it is, or whether
    it is one, so an insecticide is unlikely to help and may make the itching worse. Leave a few
    sticky traps around the bed for a fortnight, and let a doctor look at your skin, because most
    causes are treatable. Do you have pets or a bird's nest nearby, have you travelled lately, and
    is anyone else affected?
  de: >-
    Das klingt belastend. An Stichen und Juckreiz allein kann niemand erkennen, ob und welches Tier
    dahintersteckt. Ein Insektizid hilft deshalb kaum und kann die Haut reizen. Lassen Sie 14 Tage
    einige Klebefallen ums Bett stehen und zeigen Sie die Haut in einer Arztpraxis, denn die meisten
    Ursachen sind behandelbar. Haben Sie Haustiere oder ein Vogelnest in der Nähe, waren Sie
    verreist, und ist noch jemand betroffen?
bites-pet:
  en: >-
    Then check your pet. Comb it over damp white paper: dark crumbs that turn red are a reason to
    see the vet. Put one of the traps beside its sleeping place.
  de: >-
    Dann prüfen Sie Ihr Haustier. Kämmen Sie es über feuchtem weißem Papier aus: Dunkle Krümel, die
    sich rot färben, sind ein Fall für die Tierarztpraxis. Stellen Sie eine Falle an seinen
    Schlafplatz.
bites-travel:
  en: >-
    Bites from a trip can take up to two weeks to show, so they may not be from your home at all.
    Check the seams of your luggage with a torch, wash what you took at 60 °C, and tell the doctor
    where you were.
  de: >-
    Stiche von einer Reise zeigen sich manchmal erst nach zwei Wochen und stammen dann gar nicht aus
    Ihrer Wohnung. Leuchten Sie die Nähte Ihres Gepäcks ab, waschen Sie die Reisewäsche bei 60 °C
    und nennen Sie in der Arztpraxis Ihr Reiseziel.
bites-birds:
  en: >-
    Tiny animals sometimes wander indoors once birds have left their nest. Put double-sided tape
    along the nearest window or vent and look for moving dots. Leave an occupied nest alone.
  de: >-
    Aus verlassenen Vogelnestern wandern manchmal winzige Tiere ins Haus. Kleben Sie doppelseitiges
    Klebeband ans nächste Fenster oder Lüftungsgitter und achten Sie auf laufende Punkte. Lassen Sie
    ein bewohntes Nest in Ruhe.
bites-search:
  en: >-
    Here is where to look. With a torch, go along the mattress seams, the slats and the back of the
    headboard for black dots, pale skins or anything that moves. Pick up a find with clear tape and
    send me a photo.
  de: >-
    So suchen Sie gezielt: Leuchten Sie Matratzennähte, Lattenrost und die Rückseite des Kopfteils
    nach schwarzen Punkten, hellen Häuten und allem ab, was sich bewegt. Nehmen Sie einen Fund mit
    Klebefilm auf und schicken Sie mir ein Foto.
bites-causes:
  en: >-
    Without a find I cannot name a cause. Bites picked up outdoors, dry air, a new detergent,
    medicines and several skin conditions can all feel the same. A doctor can narrow that down.
  de: >-
    Ohne einen Fund kann ich keine Ursache nennen. Stiche von draußen, trockene Luft, ein neues
    Waschmittel, Medikamente und manche Hautkrankheiten fühlen sich gleich an. Das lässt sich
    ärztlich eingrenzen.
bites-diary:
  en: >-
    Until then, note each day when and where new marks appear, and photograph them for the doctor.
    If the traps are still empty after two weeks, an animal in your home is unlikely.
  de: >-
    Notieren Sie bis dahin täglich, wann und wo neue Stellen auftreten, und fotografieren Sie sie
    für die Arztpraxis. Sind die Fallen nach zwei Wochen noch leer, ist ein Tier in der Wohnung
    unwahrscheinlich.
bites-found-animal: { en: I found an insect, de: Ich habe ein Insekt gefunden }
bites-has-pet: { en: I have a pet, de: Ich habe ein Haustier }
bites-has-travelled: { en: I have travelled lately, de: Ich war auf einer Reise }
bites-found-nothing: { en: I have found nothing, de: Ich habe nichts gefunden }
photo-no-animal:
  en: >-
    I cannot make out an animal in the photo. Try a closer, sharper one in good light, or describe
    what you saw.
  de: >-
    Auf dem Foto erkenne ich kein Tier. Versuchen Sie ein näheres, schärferes bei gutem Licht oder
    beschreiben Sie, was Sie gesehen haben.
photo-unavailable:
  en: I cannot read photos at the moment, so I will go by what you tell me.
  de: Ich kann gerade keine Fotos auswerten und richte mich deshalb nach Ihren Angaben.
photo-missing:
  en: No photo came with your message. You can add one with the camera button.
  de: Ihre Nachricht enthielt kein Foto. Sie können eines über die Kamera-Taste hinzufügen.
greeting:
  en: Hello! Tell me what you found and where, or send a photo.
  de: Hallo! Beschreiben Sie, was Sie wo gefunden haben, oder schicken Sie ein Foto.
thanks:
  en: Glad to help. Write again if you notice anything new.
  de: Gern. Schreiben Sie mir, wenn Ihnen etwas Neues auffällt.
about-advisor:
  en: >-
    I am an automated advisor for pests in and around the home. Describe an animal or its traces, or
    send a photo, and I will say what it probably is and what to do.
  de: >-
    Ich bin ein automatischer Berater für Schädlinge in Haus und Garten. Beschreiben Sie ein Tier
    oder seine Spuren oder schicken Sie ein Foto. Dann sage ich Ihnen, was es wohl ist und was
    hilft.
off-topic:
  en: >-
    I can only help with animals and pests in and around the home, in English or German. What did
    you find, and where? Size and colour help too.
  de: >-
    Ich kann nur bei Tieren und Schädlingen in Haus und Garten helfen, auf Deutsch oder Englisch.
    Was haben Sie gefunden, und wo? Auch Größe und Farbe helfen.
unanswered:
  en: >-
    I have no reliable answer to that. You can ask about risks, causes, how long it takes or when to
    get help, or describe something new.
  de: >-
    Darauf habe ich keine verlässliche Antwort. Sie können nach Risiken, Ursachen, Dauer oder
    fachlicher Hilfe fragen oder etwas Neues beschreiben.
distress:
  en: >-
    That is understandable, and it can happen in any home. You do not have to do everything today.
    Start with the first step of your plan, and ask me whatever worries you.
  de: >-
    Das ist verständlich, und es kann in jedem Haushalt passieren. Sie müssen nicht alles heute
    schaffen. Beginnen Sie mit dem ersten Schritt Ihres Plans und fragen Sie mich, was Ihnen Sorgen
    macht.
acknowledgement:
  en: All right. Tell me if you notice anything new, or ask me about it.
  de: In Ordnung. Schreiben Sie mir, wenn Ihnen etwas Neues auffällt, oder fragen Sie nach.
suggest-pets: { en: "Is it dangerous for pets?", de: "Ist das für Haustiere gefährlich?" }
suggest-duration: { en: "How long will this take?", de: "Wie lange dauert das?" }
suggest-cause: { en: "Where do they come from?", de: "Woher kommen sie?" }
suggest-professional: { en: "Do I need a professional?", de: "Brauche ich einen Fachbetrieb?" }
products:
  en: Your plan lists the products that suit this case, if any do.
  de: Passende Produkte stehen in Ihrem Plan, sofern es welche gibt.
products-harmless:
  en: You do not need any product. This animal does no harm that would justify treatment.
  de: >-
    Sie brauchen kein Produkt. Dieses Tier richtet keinen Schaden an, der eine Bekämpfung
    rechtfertigt.
products-protected:
  en: It is protected, so never use sprays, poison or traps.
  de: Die Art ist geschützt. Sprays, Gift und Fallen scheiden deshalb aus.
product-safety:
  en: >-
    No product is free of risk, so follow its label and start with the non-chemical steps. Keep
    baits and traps away from children and pets. Pyrethrum and ingredients ending in -thrin are
    poisonous to cats and fish, and a dog's flea product must never go on a cat.
  de: >-
    Kein Produkt ist ohne Risiko. Halten Sie sich an das Etikett und beginnen Sie mit den Schritten
    ohne Chemie. Köder und Fallen gehören außer Reichweite von Kindern und Haustieren. Pyrethrum und
    Wirkstoffe auf -thrin sind für Katzen und Fische giftig, und ein Flohmittel für Hunde darf nie
    auf eine Katze.
cost:
  en: >-
    I have no prices for your area, so get two quotes. Choose a firm with a local address, agree the
    price first, ask for an invoice and never pay at the door.
  de: >-
    Preise für Ihre Gegend kenne ich nicht, holen Sie deshalb zwei Angebote ein. Wählen Sie eine
    Firma mit Adresse vor Ort, vereinbaren Sie vorher den Preis, verlangen Sie eine Rechnung und
    zahlen Sie nie an der Tür.
insurance:
  en: >-
    That depends on your policy, and many exclude damage by animals. Photograph the damage and ask
    your insurer before you order any work.
  de: >-
    Das hängt von Ihrem Vertrag ab, und viele schließen Schäden durch Tiere aus. Fotografieren Sie
    den Schaden und fragen Sie Ihre Versicherung, bevor Sie Arbeiten beauftragen.
sting-allergy:
  en: >-
    Anyone with a sting allergy should keep away from the nest and have their emergency kit at hand.
    After a sting, call the emergency number at the first sign of breathlessness, faintness or a
    swollen face. {professional_help}
  de: >-
    Wer auf Stiche allergisch ist, hält Abstand zum Nest und hat sein Notfallset griffbereit. Wählen
    Sie nach einem Stich beim ersten Anzeichen von Atemnot, Schwindel oder geschwollenem Gesicht den
    Notruf. {professional_help}
tenancy-germany:
  en: >-
    Tell your landlord in writing without delay, with photos and a deadline, and keep a specimen.
    The landlord usually pays for a one-off infestation unless you caused it; a few silverfish or
    spiders are not a defect. Do not hire a firm or withhold rent before asking a tenants'
    association (Mieterverein). This is general information, not legal advice.
  de: >-
    Melden Sie den Befall unverzüglich schriftlich Ihrem Vermieter, mit Fotos und einer Frist, und
    bewahren Sie ein Tier auf. Einen einmaligen Befall zahlt meist der Vermieter, sofern Sie ihn
    nicht verursacht haben; einzelne Silberfischchen oder Spinnen sind kein Mangel. Fragen Sie einen
    Mieterverein, bevor Sie eine Firma beauftragen oder Miete einbehalten. Das ist eine allgemeine
    Information, keine Rechtsberatung.
tenancy:
  en: >-
    Tell your landlord in writing without delay, with photos, and keep a specimen. Who pays depends
    on local law and your lease, so ask a tenants' advice service before you hire a firm or withhold
    rent.
  de: >-
    Melden Sie den Befall unverzüglich schriftlich Ihrem Vermieter, mit Fotos, und bewahren Sie ein
    Tier auf. Wer zahlt, hängt vom örtlichen Recht und Ihrem Vertrag ab. Fragen Sie eine
    Mieterberatung, bevor Sie eine Firma beauftragen oder Miete einbehalten.
legal-general:
  en: >-
    In Germany you may control this animal when you have a reasonable cause. Use any product only as
    its label says.
  de: >-
    In Deutschland dürfen Sie dieses Tier aus vernünftigem Grund bekämpfen. Verwenden Sie Produkte
    nur nach Etikett.
legal-wasp-nest:
  en: >-
    In Germany a wasp nest may be removed only with a reasonable cause. Hornets and wild bees are
    specially protected, so have the species confirmed first.
  de: >-
    In Deutschland darf ein Wespennest nur aus vernünftigem Grund entfernt werden. Hornissen und
    Wildbienen sind besonders geschützt, lassen Sie deshalb zuerst die Art bestätigen.
legal-special:
  en: >-
    This animal is specially protected in Germany. You may not catch or kill it or damage its nest
    without a permit from the nature conservation authority.
  de: >-
    Dieses Tier ist in Deutschland besonders geschützt. Ohne Genehmigung der Naturschutzbehörde
    dürfen Sie es nicht fangen oder töten und sein Nest nicht beschädigen.
legal-strict:
  en: >-
    This animal is strictly protected in Germany. Catching, killing or disturbing it, or blocking
    its roost, can be a crime. Ask the nature conservation authority first.
  de: >-
    Dieses Tier ist in Deutschland streng geschützt. Es zu fangen, zu töten, zu stören oder sein
    Quartier zu verschließen, kann strafbar sein. Fragen Sie zuerst die Naturschutzbehörde.
legal-game:
  en: >-
    In Germany this animal falls under hunting law. You may deter it and close gaps once it has
    left, but never from March to August. Trapping or killing is a matter for the hunting authority.
  de: >-
    In Deutschland unterliegt dieses Tier dem Jagdrecht. Sie dürfen es vergrämen und Zugänge
    schließen, sobald es fort ist, aber nie von März bis August. Fang und Tötung sind Sache der
    Jagdbehörde.
legal-partly-special:
  en: >-
    Several species of this group are specially protected in Germany and hard to tell from the rest,
    so do not kill or keep it.
  de: >-
    Mehrere Arten dieser Gruppe sind in Deutschland besonders geschützt und schwer zu unterscheiden.
    Töten oder behalten Sie das Tier deshalb nicht.
legal-protected-host:
  en: >-
    In Germany you may control this parasite indoors, but the birds or bats it comes from are
    protected, and so are their nests and roosts.
  de: >-
    In Deutschland dürfen Sie diesen Parasiten in der Wohnung bekämpfen. Die Vögel oder Fledermäuse,
    von denen er stammt, sind aber samt Nestern und Quartieren geschützt.
legal-invasive:
  en: >-
    This is a listed invasive species in the EU. You may not keep, transport or release it. Report
    it, and leave removal to specialists.
  de: >-
    Diese Art ist in der EU als invasiv gelistet. Sie dürfen sie nicht halten, transportieren oder
    freilassen. Melden Sie den Fund und überlassen Sie die Beseitigung Fachleuten.
legal-vertebrate:
  en: >-
    In Germany animal welfare law limits how this animal may be controlled. Glue boards, drowning
    and home-made poison are not acceptable.
  de: >-
    In Deutschland begrenzt das Tierschutzrecht, wie dieses Tier bekämpft werden darf. Klebefallen,
    Ertränken und selbst gemischtes Gift scheiden aus.
legal-domestic:
  en: Honey bees are kept animals. Do not spray them; a local beekeeper will collect a swarm.
  de: >-
    Honigbienen sind Nutztiere. Besprühen Sie sie nicht; ein Imker aus der Nähe holt einen Schwarm
    ab.
legal-see-notice:
  en: The legal notice in your plan has the details.
  de: Einzelheiten stehen im Rechtshinweis Ihres Plans.
legal-abroad:
  en: The rules where you live may differ, so check them locally.
  de: An Ihrem Wohnort können andere Regeln gelten. Bitte prüfen Sie diese.
question-before-topic:
  en: That depends on which animal it is, so let's settle that first.
  de: Das hängt davon ab, welches Tier es ist. Klären wir das zuerst.
topic-needs-result:
  en: That depends on which animal it is. Describe what you found and where, or send a photo.
  de: >-
    Das hängt davon ab, welches Tier es ist. Beschreiben Sie, was Sie wo gefunden haben, oder
    schicken Sie ein Foto.
risk-to-people: { en: "Risk to people: {risk}", de: "Risiko für Menschen: {risk}" }
risk-to-pets: { en: "Risk to pets: {risk}", de: "Risiko für Haustiere: {risk}" }
bites-brief:
  en: >-
    Understood. The next steps stay the same: sticky traps and a visit to the doctor. Write to me as
    soon as you find something.
  de: >-
    Verstanden. Die nächsten Schritte bleiben: Klebefallen und ein Arztbesuch. Schreiben Sie mir,
    sobald Sie etwas finden.
bites-no-product:
  en: >-
    Please do not buy a spray or any other insecticide for now. Without a known pest it is unlikely
    to work, and it can make the itching worse. Plain sticky traps are all you need, and a doctor or
    pharmacy can help with the itching.
  de: >-
    Bitte kaufen Sie vorerst kein Spray und kein anderes Insektizid. Ohne bekannten Schädling wirkt
    es kaum und kann den Juckreiz verstärken. Einfache Klebefallen genügen, und gegen den Juckreiz
    helfen Arztpraxis oder Apotheke.
