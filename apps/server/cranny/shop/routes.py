from apiflask import APIBlueprint
from flask import Response

from cranny.accounts.authentication import auth, get_current_user
from cranny.http_caching import create_conditional_response
from cranny.shop import quotes, service
from cranny.shop.presenter import present_shipping
from cranny.shop.schemas import (
    CartIn,
    ProductListOut,
    ProductOut,
    ProductQuery,
    QuoteOut,
    ShippingOut,
)

blueprint = APIBlueprint("shop", __name__)


@blueprint.get("/products")
@blueprint.auth_required(auth)
@blueprint.input(ProductQuery, location="query")
@blueprint.output(ProductListOut)
def list_products(query_data: ProductQuery) -> Response:
    products = service.list_products(query_data, get_current_user().locale)
    return create_conditional_response(products)


@blueprint.get("/products/<slug:product_id>")
@blueprint.auth_required(auth)
@blueprint.output(ProductOut)
def get_product(product_id: str) -> ProductOut:
    return service.describe_product(product_id, get_current_user().locale)


@blueprint.post("/cart/quote")
@blueprint.auth_required(auth)
@blueprint.input(CartIn)
@blueprint.output(QuoteOut)
def quote_cart(json_data: CartIn) -> QuoteOut:
    return quotes.quote_cart(json_data.lines, get_current_user().locale)


@blueprint.get("/shipping")
@blueprint.auth_required(auth)
@blueprint.output(ShippingOut)
def get_shipping() -> ShippingOut:
    return present_shipping(get_current_user().locale)
