<!doctype html>
<html lang="{{ locale }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %} · Cranny</title>
    <link rel="stylesheet" href="{{ url_for('static', filename='page.css') }}">
  </head>
  <body>
    <header>
      <strong>Cranny</strong>
      <nav>{% block navigation %}{% endblock %}</nav>
    </header>
    <main>
      <h1>{{ self.title() }}</h1>
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
