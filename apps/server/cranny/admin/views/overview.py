from datetime import timedelta

from flask import url_for
from flask_admin import AdminIndexView, expose
from sqlalchemy import ColumnElement, func, select

from cranny.admin.views.base import EditorsOnly
from cranny.conversations.models import Message
from cranny.database import db, get_utc_now
from cranny.legal.service import list_missing_page_ids
from cranny.orders.models import Order, Refund, Withdrawal
from cranny.shop.models import Variant


def count_rows(*conditions: ColumnElement[bool]) -> int:
    return db.session.execute(select(func.count()).where(*conditions)).scalar_one()


class OverviewView(EditorsOnly, AdminIndexView):
    @expose("/")
    def index(self) -> str:
        tasks = [
            ("Orders to ship", count_rows(Order.status == "paid"), "orders_to_ship"),
            ("Open withdrawals", count_rows(Withdrawal.settled_at.is_(None)), "withdrawals"),
            ("Refunds not yet paid out", count_rows(Refund.completed_at.is_(None)), "refunds"),
            (
                "Sold-out variants",
                count_rows(Variant.stock == 0, Variant.is_published.is_(True)),
                "variants",
            ),
            ("Missing legal pages", len(list_missing_page_ids()), "legal_pages"),
            (
                "Unanswered questions in the last 7 days",
                count_rows(
                    Message.is_unanswered.expression,
                    Message.created_at > get_utc_now() - timedelta(days=7),
                ),
                "questions",
            ),
        ]
        return self.render(
            "back_office/overview.html",
            tasks=[
                (label, count, url_for(f"office_{view}.index_view")) for label, count, view in tasks
            ],
        )
