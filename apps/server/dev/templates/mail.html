{% extends "page.html" %}

{% block title %}Development mail{% endblock %}

{% block navigation %}<a href="{{ request.full_path }}">Refresh</a>{% endblock %}

{% block content %}
  <p class="muted">Mail sent since this server started, newest first. None of it leaves this computer.</p>
  {% for mail in mails %}
    <article class="card">
      <p class="muted">To {{ mail.recipient }}</p>
      <h2>{{ mail.subject }}</h2>
      <pre>{{ mail.body | trim }}</pre>
    </article>
  {% else %}
    <p class="card">No mail yet. Ask for a sign-in code in the app, then refresh this page.</p>
  {% endfor %}
{% endblock %}
