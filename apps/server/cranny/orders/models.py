from collections import Counter
from datetime import date, datetime
from decimal import Decimal
from typing import Literal
from uuid import UUID, uuid4

from pydantic import BaseModel
from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from cranny.database import Base, PydanticJson, get_utc_now
from cranny.localization import Locale, LocalizedText
from cranny.orders.status import OrderStatus
from cranny.payments.interface import PaymentOutcome
from cranny.shop.addresses import AddressOut

CancellationReason = Literal["customer", "shop", "expired", "sold_out"]
ArchivedMailKind = Literal["confirmation", "withdrawal"]


class OrderLine(BaseModel):
    """A copy of the variant as it was ordered, which later catalogue changes do not affect."""

    variant_id: str
    product_id: str
    name: LocalizedText
    size_label: LocalizedText
    image_url: str | None
    is_biocide: bool
    quantity: int
    unit_price_cents: int
    vat_percent: Decimal

    @property
    def total_cents(self) -> int:
        return self.quantity * self.unit_price_cents


class StatusChange(BaseModel):
    status: OrderStatus
    changed_at: datetime


class Order(Base):
    """Lock the order before changing it or its payments, refunds and withdrawals."""

    __tablename__ = "orders"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index(None, "reserved_until", postgresql_where=text("reserved_until IS NOT NULL")),
        CheckConstraint("total_cents = subtotal_cents + shipping_cents", name="total_adds_up"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    number: Mapped[str] = mapped_column(unique=True)
    locale: Mapped[Locale]
    lines: Mapped[list[OrderLine]] = mapped_column(PydanticJson(list[OrderLine]))
    subtotal_cents: Mapped[int]
    shipping_cents: Mapped[int]
    total_cents: Mapped[int]
    address: Mapped[AddressOut | None] = mapped_column(PydanticJson(AddressOut))
    email: Mapped[str | None]
    status: Mapped[OrderStatus] = mapped_column(index=True)
    timeline: Mapped[list[StatusChange]] = mapped_column(PydanticJson(list[StatusChange]))
    cancellation_reason: Mapped[CancellationReason | None]
    reserved_until: Mapped[datetime | None] = mapped_column(
        doc="Set exactly while the order holds stock that is not paid for."
    )
    payment_ref: Mapped[str | None] = mapped_column(doc="The charge that paid for the order.")
    tracking_no: Mapped[str | None]
    has_withdrawal_instructions: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]

    payments: Mapped[list["Payment"]] = relationship(order_by="Payment.created_at")
    refunds: Mapped[list["Refund"]] = relationship(order_by="Refund.created_at", lazy="selectin")
    withdrawals: Mapped[list["Withdrawal"]] = relationship(
        order_by="Withdrawal.created_at", lazy="selectin"
    )

    @property
    def quantities(self) -> Counter[str]:
        return Counter({line.variant_id: line.quantity for line in self.lines})

    @property
    def withdrawn_quantities(self) -> Counter[str]:
        return sum((Counter(withdrawal.quantities) for withdrawal in self.withdrawals), Counter())

    @property
    def settled_quantities(self) -> Counter[str]:
        """The items of settled withdrawals, whose refund and stock are already dealt with."""
        settled = [withdrawal for withdrawal in self.withdrawals if withdrawal.settled_at]
        return sum((Counter(withdrawal.quantities) for withdrawal in settled), Counter())

    @property
    def open_payment(self) -> "Payment | None":
        return next((payment for payment in self.payments if payment.is_open), None)

    @property
    def refundable_cents(self) -> int:
        if self.payment_ref is None:
            return 0
        refunds = [refund for refund in self.refunds if refund.charge_id == self.payment_ref]
        return self.total_cents - sum(refund.amount_cents for refund in refunds)


class Payment(Base):
    """One session with the payment provider. Its id is the session's idempotency key."""

    __tablename__ = "payments"
    __table_args__ = (
        Index("uq_payments_open", "order_id", unique=True, postgresql_where=text("is_open")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), index=True)
    session_id: Mapped[str] = mapped_column(unique=True)
    url: Mapped[str | None]
    outcome: Mapped[PaymentOutcome]
    is_open: Mapped[bool]
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)


class Refund(Base):
    """Money owed to the customer. Its id is the provider call's idempotency key."""

    __tablename__ = "refunds"
    __table_args__ = (
        Index(None, "due_at", postgresql_where=text("completed_at IS NULL")),
        CheckConstraint("amount_cents > 0", name="amount_is_positive"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), index=True)
    charge_id: Mapped[str]
    amount_cents: Mapped[int]
    due_at: Mapped[datetime] = mapped_column(default=get_utc_now)
    completed_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)


class Withdrawal(Base):
    """The sender's name and e-mail address are only in the archived receipt."""

    __tablename__ = "withdrawals"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), index=True)
    quantities: Mapped[dict[str, int]] = mapped_column(PydanticJson(dict[str, int]))
    settled_at: Mapped[datetime | None]
    created_at: Mapped[datetime]


class ArchivedMail(Base):
    """An unchanged copy that tax law requires. It outlives the account and no route returns it."""

    __tablename__ = "archived_mails"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), index=True)
    kind: Mapped[ArchivedMailKind]
    recipient: Mapped[str]
    subject: Mapped[str]
    body: Mapped[str]
    delete_on: Mapped[date] = mapped_column(index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)
