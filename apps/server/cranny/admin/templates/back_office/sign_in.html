{% extends "page.html" %}

{% block title %}Back office{% endblock %}

{% block content %}
  <form class="card" method="post">
    {{ form.csrf_token }}
    {% if field.name == "code" %}
      <p>If <strong>{{ session.email }}</strong> belongs to an editor, a code is on its way.</p>
    {% endif %}
    {{ field.label }}
    {{ field(required=true, autofocus=true) }}
    {% for errors in form.errors.values() %}<p class="error" role="alert">{{ errors[0] }}</p>{% endfor %}
    {% if field.name == "code" %}
      <button>Sign in</button>
      <a href="{{ url_for('.request_code') }}">Ask for a new code</a>
    {% else %}
      <button>Send me a code</button>
    {% endif %}
  </form>
{% endblock %}
