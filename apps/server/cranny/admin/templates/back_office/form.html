{% extends "admin/master.html" %}
{% import "admin/lib.html" as lib with context %}
{% from "back_office/fields.html" import render_field %}

{% block head %}{{ lib.form_css() }}{% endblock %}

{% block heading %}{{ action }} <small class="text-muted">{{ record }}</small>{% endblock %}

{% block body %}
  {% if request.method == "POST" %}
    <div class="alert alert-danger" role="alert">
      <strong>Nothing was saved.</strong>
      {% for error in form.form_errors + form.csrf_token.errors %}
        <div>{{ error }}</div>
      {% else %}
        Check the marked fields.
      {% endfor %}
    </div>
  {% endif %}
  {% block introduction %}{% endblock %}
  <form class="card card-body" method="post" enctype="multipart/form-data">
    {% if note %}<p>{{ note }}</p>{% endif %}
    {% if "id" in form %}{{ render_field(form.id) }}{% endif %}
    {% for field in form if field.name != "id" %}{{ render_field(field) }}{% endfor %}
    <div class="form-actions">
      <button class="btn btn-primary">{{ action }}</button>
      <a class="btn btn-link" href="{{ url_for('.index_view') }}">Back to the list</a>
    </div>
  </form>
{% endblock %}

{% block tail %}{{ lib.form_js() }}{% endblock %}
