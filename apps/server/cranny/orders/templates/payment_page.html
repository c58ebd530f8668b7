<!doctype html>
<html lang="{% block locale %}{% endblock %}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% block title %}{% endblock %} · Cranny</title>
    <link rel="stylesheet" href="{{ url_for('static', filename='colors.css') }}" />
    <style>
      * { box-sizing: border-box; }
      body { margin: 0; background: var(--background); color: var(--text); font: 17px/24px system-ui, sans-serif; }
      main { max-width: 440px; margin: 0 auto; padding: 24px 20px; }
      h1 { margin: 0; font-size: 26px; line-height: 32px; }
      p { margin: 8px 0 0; color: var(--text-muted); }
      .button { display: block; width: 100%; margin-top: 24px; padding: 16px; border: 0; border-radius: 28px; background: var(--primary); color: var(--on-primary); font: inherit; font-weight: 600; text-align: center; text-decoration: none; cursor: pointer; }
      .button:active { opacity: 0.8; }
    </style>
    {% block head %}{% endblock %}
  </head>
  <body>
    <main>{% block content %}{% endblock %}</main>
  </body>
</html>
