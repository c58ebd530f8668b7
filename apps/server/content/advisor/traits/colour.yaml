black:
  label: { en: Black, de: Schwarz }
  en: >-
    black, blackish, jet black, tiny black flies, little black flies, small black flies, black
    things, big black ant, large black ant, huge black ant, little black ant
  de: schwarz, schwärzlich, pechschwarz, tiefschwarz, kleine schwarze Fliegen
dark:
  label: { en: Dark, de: Dunkel }
  en: dark, darkish, dark brown
  de: dunkel, dunkle, dunkelbraun, schwarzbraun
brown:
  label: { en: Brown, de: Braun }
  en: brown, brownish, browny, dark brown, chocolate, bronze, brown things, brown ant
  de: braun, bräunlich, dunkelbraun, bronze
red-brown:
  label: { en: Red-brown, de: Rotbraun }
  en: >-
    reddish brown, red brown, reddy brown, brownish red, reddish, rust, rusty, mahogany, chestnut,
    ginger, copper, coppery, cinnamon, auburn, maroon
  de: >-
    rotbraun, rötlich, rötlich braun, rostrot, rostbraun, kastanienbraun, kupfer, kupferfarben,
    kupferrot, mahagoni, fuchsrot, braunrot
tan:
  label: { en: Light brown, de: Hellbraun }
  en: >-
    tan, light brown, pale brown, beige, amber, honey coloured, honey colored, caramel, yellowish
    brown, yellow brown, golden brown, buff, sandy, fawn, straw, light tan, biscuit coloured, khaki,
    toffee, honey brown, tawny
  de: >-
    hellbraun, beige, bernstein, bernsteinfarben, bernsteingelb, honigfarben, honiggelb, gelbbraun,
    ocker, sandfarben, goldbraun, karamell, zimtfarben, rehbraun, braungelb, blassbraun, lehmfarben
gold:
  label: { en: Golden, de: Golden }
  en: gold, golden, goldish, champagne, straw, blonde, brassy
  de: gold, golden, goldfarben, goldgelb, strohgelb, strohfarben, messing
silver:
  label: { en: Silver, de: Silbern }
  en: silver, silvery, silverish, chrome, lead coloured, pewter
  de: silber, silbern, silbrig, silberfarben, silbergrau, silberglänzend, silbrige
grey:
  label: { en: Grey, de: Grau }
  en: grey, gray, greyish, grayish, slate, ash, charcoal
  de: grau, gräulich, dunkelgrau, hellgrau, graubraun, bleigrau
white:
  label: { en: White or pale, de: Weiß oder hell }
  en: >-
    white, whitish, cream, creamy, off white, pale, ivory, milky, light coloured, light colored,
    pinkish
  de: >-
    weiß, weiße, weißlich, creme, cremefarben, hell, blass, milchig, elfenbein, rosa, weißer,
    weißes, weißen, weißem, schneeweiß
translucent:
  label: { en: See-through, de: Durchscheinend }
  en: translucent, transparent, see through, clear, colourless, colorless, glassy
  de: durchsichtig, durchscheinend, transparent, glasig, farblos
yellow:
  label: { en: Yellow, de: Gelb }
  en: yellow, yellowish, yellowy
  de: gelb, gelblich
yellow-and-black:
  label: { en: Yellow and black, de: Gelb-schwarz }
  en: >-
    yellow and black, black and yellow, black yellow, yellow black, yellow stripes, yellow bands,
    black with yellow
  de: >-
    schwarz gelb, gelb schwarz, schwarzgelb, gelbschwarz, gelb und schwarz, schwarz und gelb, gelbe
    Streifen, gelb gestreift
orange:
  label: { en: Orange, de: Orange }
  en: orange, orangey, orangish
  de: orange, orangefarben, orangerot
red:
  label: { en: Red, de: Rot }
  en: red, scarlet, crimson, red dots, red ant
  de: rot, rote, knallrot, feuerrot, rote Pünktchen, rote Punkte
red-and-black:
  label: { en: Red and black, de: Rot-schwarz }
  en: >-
    red and black, black and red, black and orange, orange and black, red lines, red stripes, red
    markings, orange markings, orange lines, red edges, black with red, red with black, black with
    orange, orange x, red x, red trim, red edging, red pinstripes, edged in red, edged in orange,
    outlined in red, orange stripes, orange marks, red marks on, red belly, orange trim, red
    outline, red pattern
  de: >-
    rot schwarz, schwarz rot, rotschwarz, schwarzrot, rot und schwarz, schwarz und rot, rot mit
    schwarzen, rote Linien, rote Ränder, rote Streifen, oranges X, schwarz mit rot, schwarzes Muster
black-and-white:
  label: { en: Black and white, de: Schwarz-weiß }
  en: black and white, white and black, black white, zebra, white stripes, white bands, white rings
  de: schwarz weiß, schwarzweiß, schwarz und weiß, weiße Streifen, weiß geringelt, weiße Ringe
green:
  label: { en: Green, de: Grün }
  en: green, greenish, lime green, emerald
  de: grün, grünlich, hellgrün
blue:
  label: { en: Blue or violet, de: Blau oder violett }
  en: blue, bluish, violet, purple, purplish
  de: blau, bläulich, violett, lila, blauschwarz
metallic:
  label: { en: Metallic, de: Metallisch }
  en: metallic, iridescent, shimmering, shimmery
  de: metallisch, schillernd, schimmernd
shiny:
  label: { en: Shiny, de: Glänzend }
  en: shiny, glossy, polished, gleaming, sheen, lacquered
  de: glänzend, glänzt, glänzen, poliert, lackiert
mottled:
  label: { en: Mottled, de: Gesprenkelt }
  en: >-
    mottled, speckled, speckly, marbled, patterned, flecked, blotchy, patchy, calico, camouflage,
    camo, variegated, dappled, tortoiseshell, multicoloured, multicolored, checkered, brown and
    white, salt and pepper, tweed, flecks, splotchy, splotches, splotched, speckles, tan and black,
    black and tan
  de: gesprenkelt, marmoriert, gescheckt, scheckig, gemustert, gefleckt, fleckig, meliert, bunt
spotted:
  label: { en: Spotted, de: Gepunktet }
  en: spots, spotted, spotty, dots, dotted, polka dot
  de: Punkte, Punkten, gepunktet, Tupfen, getupft, Flecken
striped:
  label: { en: Striped or banded, de: Gestreift }
  en: stripe, stripes, striped, stripy, stripey, banded, bands, ringed, rings, tiger
  de: Streifen, gestreift, geringelt, gebändert, Querstreifen, Ringe, Binden, getigert
