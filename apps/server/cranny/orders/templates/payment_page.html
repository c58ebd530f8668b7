<!doctype html>
<html lang="{% block locale %}{% endblock %}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>{% block title %}{% endblock %} · Cranny</title>
    <style>
      :root {
        --background: #f6f7f2;
        --surface: #ffffff;
        --border: #e3e7dd;
        --text: #15211b;
        --muted: #58655d;
        --primary: #14382c;
        --on-primary: #ffffff;
        --success: #17602f;
        --danger: #b93a22;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --background: #0e1512;
          --surface: #17211c;
          --border: #2a3830;
          --text: #edf2ec;
          --muted: #a3b1a7;
          --primary: #cdee6e;
          --on-primary: #14382c;
          --success: #9be3ac;
          --danger: #ff9580;
        }
      }
      * { box-sizing: border-box; }
      body { margin: 0; background: var(--background); color: var(--text); font: 17px/24px system-ui, sans-serif; }
      main { max-width: 440px; margin: 0 auto; padding: 24px 20px; }
      h1 { margin: 0; font-size: 26px; line-height: 32px; }
      p { margin: 8px 0 0; color: var(--muted); }
      .button { display: block; width: 100%; margin-top: 24px; padding: 16px; border: 0; border-radius: 28px; background: var(--primary); color: var(--on-primary); font: inherit; font-weight: 600; text-align: center; text-decoration: none; cursor: pointer; }
      .button:active { opacity: 0.8; }
    </style>
    {% block head %}{% endblock %}
  </head>
  <body>
    <main>{% block content %}{% endblock %}</main>
  </body>
</html>
