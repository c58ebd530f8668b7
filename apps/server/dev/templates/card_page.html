{% extends "payment_page.html" %}
{% set text = {
  "en": {
    "title": "Pay by card", "order": "Order", "mode": "Test mode", "number": "Card number",
    "error": "Use one of the two test cards below.", "pay": "Pay " ~ amount,
    "cards": "Test cards. No money moves.", "accepted": "Accepted", "declined": "Declined",
    "back": "Back without paying",
  },
  "de": {
    "title": "Mit Karte bezahlen", "order": "Bestellung", "mode": "Testmodus", "number": "Kartennummer",
    "error": "Verwenden Sie eine der beiden Testkarten unten.", "pay": amount ~ " bezahlen",
    "cards": "Testkarten. Es fließt kein Geld.", "accepted": "Angenommen", "declined": "Abgelehnt",
    "back": "Zurück ohne Zahlung",
  },
}[payment.locale] %}
{% block locale %}{{ payment.locale }}{% endblock %}
{% block title %}{{ text.title }}{% endblock %}
{% block head %}
<style>
  header { display: flex; align-items: center; justify-content: space-between; gap: 12px; }
  .mode { padding: 3px 10px; border-radius: 12px; background: #fdefcb; color: #7a5200; font-size: 13px; font-weight: 600; white-space: nowrap; }
  .summary { margin: 20px 0; padding: 24px; border-radius: 28px; background: linear-gradient(135deg, #1f6b4a, #14382c); color: #ffffff; }
  .summary strong { display: block; margin: 4px 0 20px; color: #cdee6e; font-size: 40px; line-height: 48px; }
  .summary span { display: block; font-size: 15px; overflow-wrap: anywhere; }
  label, h2 { display: block; margin: 0 0 8px; font-size: 15px; font-weight: 600; }
  h2 { margin-top: 28px; color: var(--text-muted); }
  input, .card { width: 100%; padding: 14px 16px; border: 1px solid var(--border); border-radius: 14px; background: var(--surface); color: inherit; font: inherit; }
  input { border-color: var(--text-muted); }
  input[aria-invalid] { border-color: var(--danger); }
  #error { color: var(--danger); font-size: 15px; }
  form .button { margin-top: 16px; }
  .card { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 0 12px; margin-bottom: 8px; font-size: 15px; cursor: pointer; }
  .card:active { opacity: 0.7; }
  .back { display: block; padding: 12px; color: var(--text-muted); text-align: center; }
</style>
{% endblock %}
{% block content %}
<header><h1>{{ text.title }}</h1><span class="mode">{{ text.mode }}</span></header>
<section class="summary">
  <span>Cranny</span>
  <strong>{{ amount }}</strong>
  <span>{{ text.order }} {{ payment.order_number }}</span>
  <span>{{ payment.email }}</span>
</section>
<form method="post">
  <label for="cardNumber">{{ text.number }}</label>
  <input id="cardNumber" name="cardNumber" value="{{ card_number }}" inputmode="numeric" autocomplete="off" required {% if has_error %}aria-invalid="true" aria-describedby="error"{% endif %} />
  {% if has_error %}<p id="error" role="alert">{{ text.error }}</p>{% endif %}
  <button class="button">{{ text.pay }}</button>
</form>
<h2>{{ text.cards }}</h2>
<button class="card" value="{{ accepted_card }}">{{ accepted_card }} <b style="color: var(--success)">{{ text.accepted }}</b></button>
<button class="card" value="{{ declined_card }}">{{ declined_card }} <b style="color: var(--danger)">{{ text.declined }}</b></button>
<a class="back" href="{{ payment.return_url }}">{{ text.back }}</a>
<script>
  for (const card of document.querySelectorAll(".card")) {
    card.addEventListener("click", () => {
      document.getElementById("cardNumber").value = card.value;
    });
  }
</script>
{% endblock %}
