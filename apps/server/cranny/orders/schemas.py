from datetime import datetime
from uuid import UUID

from pydantic import Field

from cranny.orders.models import CancellationReason
from cranny.orders.status import OrderStatus
from cranny.payments.interface import PaymentOutcome
from cranny.schemas import ApiModel
from cranny.shop.addresses import AddressIn, AddressLine, AddressOut, EmailAddress
from cranny.shop.schemas import CartLines


class OrderIn(ApiModel):
    id: UUID
    lines: CartLines = Field(min_length=1)
    address: AddressIn
    email: EmailAddress
    expected_total_cents: int | None = Field(
        default=None, description="The total that the customer saw. Another total is refused."
    )


class OrderLineOut(ApiModel):
    variant_id: str
    product_id: str
    name: str
    size_label: str
    image_url: str | None
    biocide_notice: str | None
    quantity: int
    unit_price_cents: int
    line_total_cents: int
    withdrawable_quantity: int


class StatusChangeOut(ApiModel):
    status: OrderStatus
    changed_at: datetime


class RefundOut(ApiModel):
    amount_cents: int
    created_at: datetime
    completed_at: datetime | None = Field(description="Null until the provider has accepted it.")


class WithdrawnLineOut(ApiModel):
    variant_id: str
    quantity: int


class WithdrawalOut(ApiModel):
    id: UUID
    lines: list[WithdrawnLineOut]
    created_at: datetime
    settled_at: datetime | None = Field(description="When the shop granted the refund.")


class OrderOut(ApiModel):
    id: UUID
    user_id: UUID | None
    number: str
    lines: list[OrderLineOut]
    subtotal_cents: int
    shipping_cents: int
    total_cents: int
    vat_cents: int = Field(description="The VAT that the total includes.")
    address: AddressOut | None
    email: str | None
    status: OrderStatus
    timeline: list[StatusChangeOut] = Field(description="Oldest first.")
    cancellation_reason: CancellationReason | None
    reserved_until: datetime | None
    payment_ref: str | None
    tracking_no: str | None
    refunds: list[RefundOut]
    withdrawals: list[WithdrawalOut]
    can_pay: bool
    can_cancel: bool
    can_withdraw: bool
    created_at: datetime


class OrderListOut(ApiModel):
    items: list[OrderOut]
    next_cursor: str | None


class PaymentOut(ApiModel):
    outcome: PaymentOutcome
    payment_url: str | None = Field(description="The page to open for `action_required`.")
    order: OrderOut


class WithdrawalIn(ApiModel):
    id: UUID
    name: AddressLine
    receipt_email: EmailAddress
    lines: CartLines | None = Field(
        default=None, min_length=1, description="Omit it to withdraw everything."
    )


class OrderLookupIn(ApiModel):
    order_number: str = Field(min_length=1, max_length=40)
    order_email: EmailAddress


class WithdrawalByNumberIn(WithdrawalIn, OrderLookupIn):
    pass


class OrderLookupOut(ApiModel):
    number: str
    status: OrderStatus
    lines: list[OrderLineOut]
    can_withdraw: bool
    created_at: datetime
