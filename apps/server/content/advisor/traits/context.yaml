animal:
  label: { en: An animal, de: Ein Tier }
  en: >-
    bug, bugs, insect, insects, critter, creature, pest, pests, crawly, creepy crawlies, vermin,
    beastie, infestation, infested, animal, found an animal, little things, tiny things, these
    things, small things, black things, brown things, crawling, crawler, crawlers, guys, buggers,
    specimen, creepy crawly, squashed, squished, squish, squash
  de: >-
    Insekt, Insekten, Tier, Tiere, Tierchen, Viech, Viecher, Vieh, Ungeziefer, Schädling,
    Krabbeltier, Krabbler, Befall, Biester, Getier, Dinger, krabbeln, krabbelt, kriechen, Kriecher,
    Sechsbeiner, zerdrückt, Exemplar
insect:
  label: { en: Insect, de: Insekt }
  en: bug, bugs, insect, insects, creepy crawly, creepy crawlies, crawler, crawlers
  de: Insekt, Insekten, Tierchen, Krabbeltier, Krabbler, Sechsbeiner
  size_mm: [0.1, 55]
unseen:
  label: { en: Nothing seen, de: Nichts gesehen }
  en: >-
    invisible, found nothing, find nothing, see nothing, seen nothing, nothing found, nothing there,
    nothing visible, nothing to see, cant find anything, cant see anything, cannot find anything,
    cannot see anything, havent found anything, havent seen anything, didnt find anything, dont see
    anything, cant find any, cant see any, havent seen any, havent found any, cant see them, cant
    find them, never see, never seen any, never seen one, never seen them, never find, never found,
    nobody can see, no one can see, nobody else, no one else, no sign of anything, havent seen it,
    not seen it, never see what, havent actually seen, not seen anything, never seen an insect,
    never see a thing, never seen the animal, havent seen the animal, didnt see it, didnt see
    anything
  de: >-
    unsichtbar, nichts gefunden, finde nichts, finde aber nichts, nichts zu sehen, nichts zu finden,
    sehe nichts, sehe aber nichts, nichts gesehen, nichts finden, nichts entdecken, nie gesehen,
    niemand sieht, sieht man nichts, gefunden habe ich nichts, sehe keine, finde keine, gesehen habe
    ich nichts, gesehen haben wir nichts, noch nichts gesehen, gesehen haben wir noch nichts,
    gesehen habe ich noch nichts, nicht gesehen
many:
  label: { en: Many, de: Viele }
  en: >-
    many, lots, loads, hundreds, thousands, dozens, tons, everywhere, all over, invasion, invaded,
    millions, overrun, bunch
  de: >-
    viele, Hunderte, Tausende, Dutzende, massenhaft, überall, Massen, Unmengen, Invasion, Plage,
    lauter, vielen, etliche, wimmelt, wimmeln, Dutzend
single:
  label: { en: A single one, de: Ein einzelnes }
  en: just one, only one, a single, one at a time, lone, the odd one, solitary
  de: nur eine, nur einer, einzeln, einzelne, vereinzelt
night:
  label: { en: At night, de: Nachts }
  en: >-
    night, nights, nighttime, nocturnal, overnight, after dark, midnight, evening, dusk, sunset,
    wake up, woke up, every morning
  de: nachts, Nacht, abends, Abend, Dämmerung, nachtaktiv, im Dunkeln, morgens, jeden Morgen
daytime:
  label: { en: By day, de: Tagsüber }
  en: >-
    daytime, during the day, by day, daylight, afternoon, midday, in the sun, sunny, sunshine,
    sunning, basking
  de: tagsüber, am Tag, Tageslicht, mittags, Sonne, sonnig, sonnen sich, tagaktiv
spring:
  label: { en: Spring, de: Frühling }
  en: spring, springtime, march, april, in may, early may, late may, easter
  de: Frühling, Frühjahr, März, April, Mai, Ostern
summer:
  label: { en: Summer, de: Sommer }
  en: summer, june, july, august, heatwave, hot day, muggy
  de: Sommer, Juni, Juli, August, Hitze, schwül
autumn:
  label: { en: Autumn, de: Herbst }
  en: >-
    autumn, fall, september, october, november, gets cold, getting cold, turned cold, gets colder,
    first frost, halloween, cooler weather
  de: Herbst, September, Oktober, November, kälter wird, kalt wird
winter:
  label: { en: Winter, de: Winter }
  en: winter, december, january, february, christmas, snow
  de: Winter, Dezember, Januar, Februar, Weihnachten, Schnee
all-year:
  label: { en: All year, de: Ganzjährig }
  en: all year, year round
  de: ganzjährig, das ganze Jahr
travel:
  label: { en: After a trip, de: Nach einer Reise }
  en: >-
    hotel, hostel, airbnb, motel, holiday, vacation, suitcase, luggage, travel, travelled, second
    hand, secondhand, used sofa, used couch, used mattress, thrift, cruise, estate sale, garage
    sale, yard sale, craigslist, goodwill, marketplace, used furniture, from college, guests stayed,
    thrift store, rental furniture
  de: Hotel, Hostel, Urlaub, Koffer, Reise, Gepäck, gebraucht, Ferienwohnung
south-trip:
  label: { en: From the south, de: Aus dem Süden }
  en: spain, greece, italy, portugal, croatia, mediterranean, rescue dog
  de: Spanien, Griechenland, Italien, Kroatien, Mittelmeer, Tierschutzhund, Auslandshund, Rumänien
north-america:
  label: { en: North America, de: Nordamerika }
  en: >-
    usa, america, canada, united states, midwest, new england, pacific northwest, california, socal,
    texas, florida, georgia, carolina, virginia, maryland, pennsylvania, new york, new jersey, ohio,
    michigan, illinois, indiana, wisconsin, minnesota, iowa, missouri, kansas, oklahoma, arkansas,
    tennessee, kentucky, alabama, louisiana, arizona, nevada, utah, colorado, oregon, washington,
    massachusetts, ontario, chicago, seattle, los angeles, houston, county, hoa, condo, townhouse,
    crawlspace, crawl space, drywall, sheetrock, siding, yard, backyard, baseboard, exterminator,
    san diego, maine, philly, philadelphia, boston, denver, atlanta, dallas, phoenix, toronto,
    vancouver, bay area, connecticut, idaho, montana, nebraska, mississippi, new hampshire, vermont,
    rhode island, delaware, new mexico, wyoming, dakota, alaska, hawaii, alberta, quebec, british
    columbia, manitoba, nova scotia, brooklyn, nyc, portland, minneapolis, detroit, austin, san
    francisco, upstate, terro, orkin, terminix, home defense, sevin
  de: USA, Amerika, Kanada, Florida, Kalifornien, Texas, Chicago
