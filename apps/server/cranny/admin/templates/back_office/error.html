{% extends "page.html" %}

{% block title %}Back office{% endblock %}

{% block content %}
  <div class="card">
    <p role="alert">{{ message }}</p>
    <a href="{{ url_for('admin.index') }}">Open the overview</a>
  </div>
{% endblock %}
