{% extends "admin/base.html" %}

{% block head_tail %}
  <link rel="stylesheet" href="{{ url_for('static', filename='back_office.css') }}">
{% endblock %}

{% block access_control %}
  <form class="form-inline" method="post" action="{{ url_for('sign_in.sign_out') }}">
    <input type="hidden" name="csrf_token" value="{{ generate_csrf() }}">
    <span class="navbar-text mr-3">{{ g.editor.email }}</span>
    <button class="btn btn-sm btn-outline-light">Sign out</button>
  </form>
{% endblock %}

{% block page_title %}
  <div class="d-flex align-items-center justify-content-between my-4">
    <h1>{% block heading %}{{ admin_view.name }}{% endblock %}</h1>
    <div>{% block page_actions %}{% endblock %}</div>
  </div>
{% endblock %}
