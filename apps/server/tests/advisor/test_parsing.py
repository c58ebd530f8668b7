import pytest


@pytest.mark.parametrize(
    ("text", "trait_id", "polarity"),
    [
        ("it has no wings", "winged", "denied"),
        ("a wingless insect", "winged", "denied"),
        ("they don't jump or fly", "flying", "denied"),
        ("no holes but lots of droppings", "droppings", "asserted"),
        ("no idea what these beetles are", "beetle", "asserted"),
        ("no insects, droppings or slime", "droppings", "denied"),
        ("no insects, droppings or slime", "slime", "denied"),
        ("no holes, droppings everywhere", "droppings", "asserted"),
        ("I can't find any droppings", "droppings", "denied"),
        ("it has no legs", "legless", "asserted"),
        ("Sie springen aber nicht", "jumping", "denied"),
        ("Flügel haben die Tiere keine", "winged", "denied"),
        ("I hope it is not just a tick", "tick", "suspected"),
        ("shaped like a tick", "tick", "compared"),
        ("bark coloured", "firewood", "compared"),
        ("like a worm in the flour", "flour", "asserted"),
    ],
)
def test_trait_polarity(describe_text, text, trait_id, polarity):
    assert describe_text(text).traits[trait_id] == polarity


@pytest.mark.parametrize(
    ("text", "polarity"),
    [
        ("we have bed bugs", "asserted"),
        ("how do I get rid of bedbugs?", "asserted"),
        ("we had bed bugs two years ago", "suspected"),
        ("we have had bed bugs for two weeks", "asserted"),
        ("Wir hatten letztes Jahr Bettwanzen", "suspected"),
        ("bed bugs??", "suspected"),
        ("worried it's bed bugs", "suspected"),
        ("I have bed bug bites", "suspected"),
        ("Ich habe Bettwanzenstiche", "suspected"),
        ("Das sind keine Bettwanzen", "denied"),
    ],
)
def test_name_polarity(describe_text, text, polarity):
    assert describe_text(text).names == {"bed-bug": polarity}


@pytest.mark.parametrize(
    ("text", "trait_ids"),
    [
        ("cockraoches in the kitchn", {"cockroach", "kitchen"}),
        ("beatles in the flower", {"beetle", "flour"}),
        ("Kaefer in der Kueche", {"beetle", "kitchen"}),
        ("Da liegt Rattenkot an der Kellerwand", {"rat", "droppings", "cellar"}),
        ("Löcher in meinen Wollpullovern", {"fabric-damage", "wool"}),
        ("Würmchen an der Küchendecke", {"larva", "kitchen", "ceiling"}),
    ],
)
def test_traits_survive_typos_dictation_and_compounds(describe_text, text, trait_ids):
    assert trait_ids <= set(describe_text(text).asserted_traits)


@pytest.mark.parametrize(
    ("text", "trait_id"),
    [
        ("fruit flies everywhere", "fruit"),
        ("ants in the flower bed", "flour"),
        ("the beetles fly around at night", "fly"),
        ("I called the leasing office", "damp"),
        ("they hide in the bushes", "meat"),
        ("a hole. My sweater was next to it", "fabric-damage"),
        ("Wir wollen ein Haus kaufen", "wool"),
        ("on the floor", "hardwood"),
        ("they made a bad smell", "bathroom"),
        ("Ich weiß nicht, was das ist", "white"),
    ],
)
def test_ambiguous_word_gives_no_trait(describe_text, text, trait_id):
    assert trait_id not in describe_text(text).traits


@pytest.mark.parametrize(
    ("text", "subject", "size_mm"),
    [
        ("about 5mm long", "body", 5),
        ("4 to 9 mm", "body", 6),
        ('1/2" long', "body", 12.7),
        ("¼ inch", "body", 6.35),
        ("1 1/2 inches", "body", 38.1),
        ("half an inch", "body", 12.7),
        ("the size of a grain of rice", "body", 6),
        ("Die Tiere sind 1,5 cm lang", "body", 15),
        ("ein stecknadelkopfgroßes Tier", "body", 1.7),
        ("2 mm holes in the beam", "hole", 2),
        ("the droppings are about 2 cm", "dropping", 20),
    ],
)
def test_size_is_converted_to_millimetres(describe_text, text, subject, size_mm):
    assert describe_text(text).sizes_mm == {subject: pytest.approx(size_mm)}


@pytest.mark.parametrize("text", ["the nest is 30 cm", "0 mm", "1/0 inch"])
def test_unrelated_or_impossible_size_is_ignored(describe_text, text):
    assert describe_text(text).sizes_mm == {}


def test_object_of_a_size_comparison_is_not_a_food(describe_text):
    assert "grain" not in describe_text("as big as a grain of rice").traits
