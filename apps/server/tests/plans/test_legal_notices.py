from cranny.pests.legal_notices import build_legal_notice
from tests.plans.test_product_rules import read_sheet


def test_wasp_nest_plan_has_a_legal_notice(guest):
    result = guest.identify_pest("There is a wasp nest on my balcony")

    assert "BNatSchG" in result["plan"]["legalNotice"]


def test_unprotected_insect_has_no_legal_notice(guest):
    assert guest.identify_pest()["plan"]["legalNotice"] is None


def test_protected_look_alike_puts_its_stricter_notice_first():
    hornet = read_sheet("european-hornet")

    notice = build_legal_notice(
        read_sheet("common-wasp"), "en", is_in_germany=True, protected_look_alikes=(hornet,)
    )

    assert notice.text.index("§ 44") < notice.text.index("§ 39")
