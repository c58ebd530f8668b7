{% extends "page.html" %}

{% block title %}{{ texts.done_title if step == "done" else texts.title }}{% endblock %}

{% block navigation %}
  <a href="{{ url_for('.show_form', language='en') }}" lang="en">English</a>
  <a href="{{ url_for('.show_form', language='de') }}" lang="de">Deutsch</a>
{% endblock %}

{% macro field(name, label, attributes) %}
  <label for="{{ name }}">{{ label }}</label>
  <input id="{{ name }}" name="{{ name }}" required {{ attributes | xmlattr }}
    {% if error %}aria-invalid="true" aria-describedby="error"{% endif %}>
  {% if error %}<p id="error" class="error" role="alert">{{ error }}</p>{% endif %}
{% endmacro %}

{% block content %}
  <p>{{ texts.done if step == "done" else texts.scope }}</p>
  {% if step == "email" %}
    <form class="card" method="post" action="{{ url_for('.request_code', language=locale) }}">
      {{ field("email", texts.email, {"type": "email", "autocomplete": "email", "value": email}) }}
      <button>{{ texts.send_code }}</button>
    </form>
    <p class="muted">{{ texts.guests }}</p>
  {% elif step == "code" %}
    <form class="card" method="post" action="{{ url_for('.confirm_deletion', language=locale) }}">
      <p>{{ texts.code_sent }} <strong>{{ email }}</strong>.</p>
      <input type="hidden" name="email" value="{{ email }}">
      {{ field("code", texts.code, {"inputmode": "numeric", "autocomplete": "one-time-code"}) }}
      <button class="danger">{{ texts.confirm }}</button>
      <a href="{{ url_for('.show_form', language=locale) }}">{{ texts.restart }}</a>
    </form>
  {% endif %}
  <p class="muted">{{ texts.retention }}</p>
{% endblock %}
