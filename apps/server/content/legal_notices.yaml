# `germany` is shown to users in Germany and `elsewhere` to all others. Only `germany` may cite
# statutes or fines. When several notices apply, they appear in this order.
notices:
  strict:
    title: { en: Strictly protected in Germany, de: In Deutschland streng geschützt }
    germany:
      en: Catching or harming these animals, or damaging their roost, can be a criminal offence (§§ 44, 71 BNatSchG). Speak to your nature conservation authority before you seal a gap or start building work.
      de: Wer diese Tiere fängt oder ihnen oder ihrem Quartier schadet, kann eine Straftat begehen (§§ 44, 71 BNatSchG). Sprechen Sie mit der Unteren Naturschutzbehörde, bevor Sie Spalten verschließen oder bauen.
    elsewhere:
      en: This species is strictly protected in Germany and in many other countries. Check your local rules before you disturb it or its roost.
      de: Diese Art ist in Deutschland und vielen anderen Ländern streng geschützt. Prüfen Sie die Regeln vor Ort, bevor Sie die Tiere oder ihr Quartier stören.
  special:
    title: { en: Protected by law in Germany, de: In Deutschland gesetzlich geschützt }
    germany:
      en: Catching, injuring or killing it is forbidden, and so is damaging or blocking its nest (§ 44 BNatSchG). Fines go up to €50,000. Only your nature conservation authority can grant an exception.
      de: Fangen, Verletzen und Töten sind verboten, ebenso das Beschädigen oder Verschließen des Nests (§ 44 BNatSchG). Das Bußgeld beträgt bis zu 50.000 €. Eine Ausnahme kann nur die Untere Naturschutzbehörde zulassen.
    elsewhere:
      en: This species is protected in Germany. Check your local rules before you catch it or touch its nest.
      de: Diese Art ist in Deutschland geschützt. Prüfen Sie die Regeln vor Ort, bevor Sie ein Tier fangen oder an sein Nest gehen.
  partly-special:
    title: { en: Some species are protected in Germany, de: Einige Arten sind in Deutschland geschützt }
    germany:
      en: Several species of this group are specially protected (§ 44 BNatSchG) and hard to tell from the rest. Do not kill or keep it; let it find its way outside.
      de: Mehrere Arten dieser Gruppe sind besonders geschützt (§ 44 BNatSchG) und schwer von den übrigen zu unterscheiden. Töten oder behalten Sie das Tier nicht, sondern lassen Sie es ins Freie.
    elsewhere:
      en: Several species of this group are protected in Germany. Check your local rules, and let it find its way outside.
      de: Mehrere Arten dieser Gruppe sind in Deutschland geschützt. Prüfen Sie die Regeln vor Ort und lassen Sie das Tier ins Freie.
  game:
    title: { en: Covered by hunting law in Germany, de: In Deutschland gilt das Jagdrecht }
    germany:
      en: You may deter it and shut it out once it has left with its young, but seal nothing from March to August. Trapping or killing it is a matter for the local hunting authority, never for you.
      de: Sie dürfen das Tier vertreiben und aussperren, sobald es mit seinen Jungen fort ist. Verschließen Sie von März bis August nichts. Über Fang oder Tötung entscheidet die Untere Jagdbehörde, nicht Sie selbst.
    elsewhere:
      en: Hunting law protects this animal in Germany. Check your local wildlife rules before anyone traps or moves it.
      de: In Deutschland schützt das Jagdrecht dieses Tier. Prüfen Sie die Regeln vor Ort, bevor jemand es fängt oder umsetzt.
  protected-host:
    title: { en: Its hosts are protected in Germany, de: Die Wirtstiere sind in Deutschland geschützt }
    germany:
      en: You may control the parasite indoors, but wild birds, bats and their nests and roosts are protected (§ 44 BNatSchG). Ask your nature conservation authority before you remove or treat one.
      de: Den Parasiten dürfen Sie in der Wohnung bekämpfen. Wildvögel, Fledermäuse und ihre Nester und Quartiere sind aber geschützt (§ 44 BNatSchG). Fragen Sie vor jedem Eingriff die Untere Naturschutzbehörde.
    elsewhere:
      en: Wild birds and bats are protected in Germany and many other countries. Check your local rules before you remove or treat a nest or roost.
      de: Wildvögel und Fledermäuse sind in Deutschland und vielen anderen Ländern geschützt. Prüfen Sie die Regeln vor Ort, bevor Sie ein Nest oder Quartier entfernen oder behandeln.
  wasp-nest:
    title: { en: Nests are protected in Germany, de: Nester sind in Deutschland geschützt }
    germany:
      en: Destroying a wasp nest needs a reasonable cause, for instance a sting allergy (§ 39 BNatSchG). The rules for hornets, bumblebees and wild bees are stricter, so get the species confirmed before anyone acts.
      de: Ein Wespennest darf nur mit vernünftigem Grund entfernt werden, zum Beispiel bei einer Stichallergie (§ 39 BNatSchG). Für Hornissen, Hummeln und Wildbienen gelten strengere Regeln. Lassen Sie die Art vorher bestätigen.
    elsewhere:
      en: In Germany, wasp nests are protected, and hornets and wild bees more strictly still. Check your local rules before you have a nest removed.
      de: In Deutschland sind Wespennester geschützt, Hornissen und Wildbienen noch strenger. Prüfen Sie die Regeln vor Ort, bevor Sie ein Nest entfernen lassen.
  asian-hornet:
    title: { en: Please report this species, de: Bitte melden Sie diese Art }
    germany:
      en: Send a photo to your state's reporting portal and let a specialist deal with the nest. Many reports turn out to be the protected European hornet, so do not kill it yourself.
      de: Schicken Sie ein Foto an das Meldeportal Ihres Bundeslandes und überlassen Sie das Nest Fachleuten. Viele Meldungen betreffen die geschützte Europäische Hornisse. Töten Sie das Tier deshalb nicht selbst.
    elsewhere:
      en: This hornet is invasive, and many countries collect sightings. Check where to report it locally, and let a specialist deal with the nest.
      de: Diese Hornisse ist invasiv, viele Länder sammeln Sichtungen. Erkundigen Sie sich nach der Meldestelle vor Ort und überlassen Sie das Nest Fachleuten.
  invasive:
    title: { en: Listed as invasive in the EU, de: In der EU als invasiv gelistet }
    germany:
      en: You may not keep it, transport it or release it somewhere else.
      de: Sie dürfen das Tier weder halten noch transportieren oder woanders aussetzen.
    elsewhere:
      en: In the EU it may not be kept, transported or released. Outside the EU, check your local rules.
      de: In der EU darf das Tier weder gehalten noch transportiert oder ausgesetzt werden. Prüfen Sie außerhalb der EU die Regeln vor Ort.
  honey-bee:
    title: { en: A swarm may have an owner, de: Ein Schwarm kann jemandem gehören }
    germany:
      en: A swarm remains the property of the keeper who follows it (§ 961 BGB). Leave it alone and call a local beekeeper.
      de: Ein Schwarm bleibt Eigentum des Imkers, der ihn verfolgt (§ 961 BGB). Lassen Sie ihn in Ruhe und rufen Sie einen Imker in der Nähe an.
    elsewhere:
      en: Honey bees are kept animals, and local rules on swarms differ. Leave them alone and call a local beekeeper.
      de: Honigbienen sind Nutztiere, die Regeln zu Schwärmen sind von Ort zu Ort verschieden. Lassen Sie sie in Ruhe und rufen Sie einen Imker an.
  vertebrate:
    title: { en: Animal welfare law applies, de: Das Tierschutzgesetz gilt }
    germany:
      en: Any method must spare the animal avoidable pain (§§ 4, 13 TierSchG). That rules out glue boards and drowning.
      de: Jede Methode muss dem Tier vermeidbare Schmerzen ersparen (§§ 4, 13 TierSchG). Leimfallen und Ertränken scheiden damit aus.
    elsewhere:
      en: Germany allows only methods that spare the animal avoidable pain. Check your local rules, and do not use glue boards.
      de: In Deutschland sind nur Methoden erlaubt, die vermeidbare Schmerzen ersparen. Prüfen Sie die Regeln vor Ort und verwenden Sie keine Leimfallen.
  report-rats:
    title: { en: You may have to report rats, de: Ratten sind oft meldepflichtig }
    germany:
      en: Many states and towns require a report. Tell your landlord and the Ordnungsamt or Gesundheitsamt.
      de: Viele Länder und Städte verlangen eine Meldung. Informieren Sie Ihren Vermieter und das Ordnungs- oder Gesundheitsamt.
    elsewhere:
      en: Many towns require a report. Check your local rules and tell your landlord.
      de: Viele Gemeinden verlangen eine Meldung. Prüfen Sie die Regeln vor Ort und informieren Sie Ihren Vermieter.
  report-school:
    title: { en: Tell the school or day care, de: Schule oder Kita informieren }
    germany:
      en: Parents must inform the school or day care straight away. The child may return once there is no longer a risk of passing it on (§ 34 IfSG).
      de: Eltern müssen Schule oder Kita sofort informieren. Das Kind darf die Einrichtung wieder besuchen, sobald keine Ansteckung mehr zu befürchten ist (§ 34 IfSG).
    elsewhere:
      en: In Germany, parents must inform the school or day care. Check your local rules and let them know.
      de: In Deutschland müssen Eltern Schule oder Kita informieren. Prüfen Sie die Regeln vor Ort und geben Sie Bescheid.
  report-sighting:
    title: { en: Please report your find, de: Bitte melden Sie Ihren Fund }
    germany:
      en: This species is spreading. Your town or district would like to know where it turns up, ideally with a photo.
      de: Diese Art breitet sich aus. Ihre Stadt oder Ihr Landkreis möchte wissen, wo sie auftaucht, am besten mit Foto.
    elsewhere:
      en: This species is spreading. Check whether your local authority collects sightings.
      de: Diese Art breitet sich aus. Fragen Sie nach, ob Ihre Gemeinde Sichtungen sammelt.
look_alike_introduction:
  en: "It could also be this species, which is protected in Germany: {name}. Until that is ruled out, its rules apply."
  de: "Es könnte auch diese in Deutschland geschützte Art sein: {name}. Solange das nicht ausgeschlossen ist, gelten deren Regeln."
