"""Injects each fault under load. Steps wait for the load's progress, not for a fixed time."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from threading import Event

from sqlalchemy import NullPool, create_engine, text

from cranny.database import parse_database_url
from dev.stack.processes import wait_until
from tests.faults.load import Customer

CUSTOMER_COUNT = 4
VARIANT_IDS = ["trap-1", "trap-2"]
INITIAL_STOCK = 10_000
SETUP_SCRIPT = f"""
from flask_migrate import upgrade
from cranny.commands import load_content
from cranny.production import create_app
from cranny.shop.drafts import ProductDraft, VariantDraft
from cranny.shop.editing import adjust_stock, save_product, save_variant
from dev.sample_legal_pages import load_sample_legal_pages

text = dict(en="Trap", de="Falle")
size = dict(size_label=text, content_amount=1, content_unit="piece", base_price_unit="piece")
with create_app().app_context():
    upgrade()
    load_content()
    load_sample_legal_pages()
    save_product(ProductDraft(id="trap", name=text, description=text, method="trap"))
    for variant_id in {VARIANT_IDS}:
        save_variant(VariantDraft(id=variant_id, product_id="trap", price_cents=500, **size))
        adjust_stock(variant_id, {INITIAL_STOCK})
"""
PENDING_COUNT_QUERY = text("""
SELECT (SELECT count(*) FROM outgoing_mails) + (SELECT count(*) FROM outgoing_pushes)
    + (SELECT count(*) FROM refunds WHERE completed_at IS NULL)
""")


class FaultScenario:
    def __init__(self, postgres, stack, stripe):
        self.postgres = postgres
        self.stack = stack
        self.stripe = stripe
        self._engine = create_engine(parse_database_url(postgres.url), poolclass=NullPool)

    def run_scenario(self):
        self._start_processes()
        api_urls = [api.url for api in self._apis]
        self.customers = [
            Customer(api_urls, self.stripe, VARIANT_IDS) for _ in range(CUSTOMER_COUNT)
        ]
        stop_event = Event()
        with ThreadPoolExecutor(CUSTOMER_COUNT) as executor:
            self._loads = [
                executor.submit(customer.run_cycles, stop_event) for customer in self.customers
            ]
            try:
                self._inject_faults()
            finally:
                stop_event.set()
        self._raise_load_errors()
        # After a timeout, the tests show which messages are missing.
        with suppress(TimeoutError):
            wait_until(lambda: self._query_scalar(PENDING_COUNT_QUERY) == 0, 90)

    @property
    def orders(self):
        return [order for customer in self.customers for order in customer.orders]

    @property
    def failures(self):
        return [failure for customer in self.customers for failure in customer.failures]

    def _start_processes(self):
        self.stack.run_python("-c", SETUP_SCRIPT)
        with ThreadPoolExecutor() as executor:
            apis = [executor.submit(self.stack.start_api) for _ in range(2)]
            workers = [executor.submit(self.stack.start_worker) for _ in range(2)]
            executor.submit(self.stack.start_scheduler).result()
        self._apis = [api.result() for api in apis]
        self._workers = [worker.result() for worker in workers]

    def _inject_faults(self):
        self._wait_for_cycles()
        self._stop_redis()
        self._restart_postgres()
        self._stop_smtp()
        self._workers[0].kill()
        self._wait_for_cycles()
        self._apis[0].kill()
        self._wait_for_cycles()

    def _stop_redis(self):
        earlier_failure_count = len(self.failures)
        self.stack.redis.kill()
        self._wait_for_cycles()
        self.turns_without_redis = self.customers[0].hold_conversation()
        self.failure_count_without_redis = len(self.failures) - earlier_failure_count
        self.stack.redis.start()
        self._wait_for_cycles()

    def _restart_postgres(self):
        self.postgres.stop()
        wait_until(lambda: all(503 in customer.failures for customer in self.customers))
        self.postgres.start()
        self._wait_for_cycles()

    def _stop_smtp(self):
        self.stack.smtp.stop()
        self._wait_for_cycles()
        deferred_query = text("SELECT count(*) FROM outgoing_mails WHERE attempt_count > 0")
        wait_until(lambda: self._query_scalar(deferred_query))
        self.stack.smtp.start()

    def _wait_for_cycles(self):
        """Waits until each customer has finished a cycle that began after this call."""
        target_counts = {customer: len(customer.orders) + 2 for customer in self.customers}

        def is_complete():
            self._raise_load_errors()
            return all(len(customer.orders) >= count for customer, count in target_counts.items())

        wait_until(is_complete)

    def _raise_load_errors(self):
        for load in self._loads:
            if load.done():
                load.result()

    def _query_scalar(self, query):
        with self._engine.connect() as connection:
            return connection.scalar(query)
