import pytest

from dev.payment_provider import FakePaymentProvider
from tests.shop.factories import add_product


@pytest.fixture
def provider(replace_services):
    provider = FakePaymentProvider()
    replace_services(payment_provider=provider)
    return provider


@pytest.fixture
def trap(app):
    """The variant `trap`: 10 in stock at 10 euros. The default order has 2 and totals 24.95."""
    add_product(app)
