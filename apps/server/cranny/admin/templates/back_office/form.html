{% extends "admin/master.html" %}
{% import "admin/lib.html" as lib with context %}
{% from "back_office/fields.html" import render_field with context %}

{% block head %}{{ lib.form_css() }}{% endblock %}

{% block heading %}
  {{ title or action }} <small class="text-muted">{{ subtitle or record }}</small>
{% endblock %}

{% block body %}
  {% block introduction %}{% endblock %}
  <form class="card card-body" method="post" enctype="multipart/form-data"
        data-max-upload-bytes="{{ max_upload_bytes }}">
    {% if note %}<p>{{ note }}</p>{% endif %}
    {% if "id" in form %}{{ render_field(form.id) }}{% endif %}
    {% for field in form if field.name != "id" %}{{ render_field(field) }}{% endfor %}
    <div class="form-actions">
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
      <button class="btn btn-primary">{{ action }}</button>
      <a class="btn btn-link" href="{{ back_url }}">Back</a>
    </div>
  </form>
{% endblock %}

{% block tail %}
  {{ lib.form_js() }}
  <script type="module" src="{{ url_for('static', filename='back_office_form.js') }}"></script>
{% endblock %}
