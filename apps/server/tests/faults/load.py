"""Customers who chat and order through two API processes, and repeat what fails."""

import itertools
import time
from collections import Counter
from dataclasses import dataclass
from uuid import uuid4

import requests

from dev.stack.clients import HttpUser
from tests.user_records import ADDRESS

MAX_CYCLE_COUNT = 300
RETRY_TIMEOUT_SECONDS = 60
RETRY_DELAY_SECONDS = 0.05
TEXTS = ["small silver insects in the bathroom", "Is it dangerous for my cat?"]


@dataclass
class PlacedOrder:
    id: str
    email: str
    quantities: Counter
    status: str


class Customer:
    """Records only what the server acknowledged."""

    def __init__(self, api_urls, stripe, variant_ids):
        push_token = f"ExponentPushToken[{uuid4().hex}]"
        self.message_ids = {}
        """By conversation id, oldest first."""
        self.orders = []
        self.failures = []
        """The status code, or the exception's name, of each attempt that had to be repeated."""
        self._api_urls = itertools.cycle(api_urls)
        self._stripe = stripe
        self._variant_ids = variant_ids
        self._authorization = {"Authorization": f"Bearer {HttpUser(api_urls[0]).token}"}
        device = {"notifyOrders": True, "notifyAppointments": True, "platform": "ios"}
        self.request("PUT", "/device", json={"pushToken": push_token, **device})

    def request(self, method, path, headers=None, **options):
        """Alternates between the API processes, like a load balancer, until one answers."""
        headers = headers or self._authorization
        deadline = time.monotonic() + RETRY_TIMEOUT_SECONDS
        while time.monotonic() < deadline:
            url = next(self._api_urls) + path
            try:
                response = requests.request(method, url, headers=headers, timeout=30, **options)
            except requests.RequestException as error:
                self.failures.append(type(error).__name__)
            else:
                if response.status_code < 500:
                    assert response.ok, f"{method} {path}: {response.text}"
                    return response
                self.failures.append(response.status_code)
            time.sleep(RETRY_DELAY_SECONDS)
        raise TimeoutError(f"{method} {path} failed for {RETRY_TIMEOUT_SECONDS} s")

    def list_items(self, path):
        items = []
        query = {}
        while True:
            page = self.request("GET", path, params=query).json()
            items += page["items"]
            if page["nextCursor"] is None:
                return items
            query = {"cursor": page["nextCursor"]}

    def run_cycles(self, stop_event):
        for index in range(MAX_CYCLE_COUNT):
            self.hold_conversation()
            self.place_order(quantity=index % 3 + 1, should_cancel=index % 2 == 1)
            if stop_event.is_set():
                return

    def hold_conversation(self):
        conversation_id = str(uuid4())
        self.request("POST", "/conversations", json={"id": conversation_id})
        path = f"/conversations/{conversation_id}/messages"
        turns = [
            self.request("POST", path, json={"id": str(uuid4()), "text": text}).json()
            for text in TEXTS
        ]
        self.message_ids[conversation_id] = [
            message["id"] for turn in turns for message in [turn["userMessage"], *turn["messages"]]
        ]
        return turns

    def place_order(self, quantity, should_cancel):
        order_id = str(uuid4())
        email = f"{order_id}@example.com"
        lines = [{"variantId": key, "quantity": quantity} for key in self._variant_ids]
        body = {"id": order_id, "lines": lines, "address": ADDRESS, "email": email}
        self.request("POST", "/orders", json=body)
        payment_url = self.request("POST", f"/orders/{order_id}/pay").json()["paymentUrl"]
        webhook = self._stripe.complete_session(payment_url.rpartition("/")[2])
        self.request("POST", "/payments/webhook", **webhook)
        if should_cancel:
            self.request("POST", f"/orders/{order_id}/cancel")
        quantities = Counter(dict.fromkeys(self._variant_ids, quantity))
        status = "cancelled" if should_cancel else "paid"
        self.orders.append(PlacedOrder(order_id, email, quantities, status))
