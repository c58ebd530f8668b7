{% extends "payment_page.html" %}
{% block locale %}{{ page.locale }}{% endblock %}
{% block title %}{{ page.title }}{% endblock %}
{% block head %}
<meta http-equiv="refresh" content="0; url={{ page.app_url }}" />
<style>
  main { padding-top: 22vh; text-align: center; }
  svg { width: 72px; margin-bottom: 16px; fill: none; stroke: var(--text-muted); stroke-width: 3; stroke-linecap: round; stroke-linejoin: round; }
  .paid { stroke: var(--success); }
  .payment_failed { stroke: var(--danger); }
</style>
{% endblock %}
{% block content %}
<svg class="{{ page.status }}" viewBox="0 0 48 48" aria-hidden="true">
  <circle cx="24" cy="24" r="21" />
  {% if page.status == "paid" %}<path d="m15 25 6 6 12-13" />
  {% elif page.status == "pending_payment" %}<path d="M24 13v12l7 4" />
  {% else %}<path d="m17 17 14 14m0-14L17 31" />{% endif %}
</svg>
<h1>{{ page.title }}</h1>
<p>{{ page.message }}</p>
<a class="button" href="{{ page.app_url }}">{{ page.button_label }}</a>
{% endblock %}
