{% macro render_hint(field) %}
  {% if field.description %}<small class="form-text text-muted">{{ field.description }}</small>{% endif %}
{% endmacro %}

{% macro render_input(field) %}
  <div class="form-group">
    {% if field.type == "BooleanField" %}
      <div class="form-check">{{ field(class="form-check-input") }} {{ field.label }}</div>
    {% else %}
      {{ field.label }}
      {% if "File" in field.type and picture_ids %}
        <div class="mb-2">{% for asset_id in picture_ids %}{{ asset_id | thumbnail }} {% endfor %}</div>
      {% endif %}
      {% set class = "form-control-file" if "File" in field.type else "form-control" %}
      {{ field(class=class ~ (" is-invalid" if field.errors else "")) }}
    {% endif %}
    {% for error in field.errors %}<div class="invalid-feedback d-block">{{ error }}</div>{% endfor %}
    {{ render_hint(field) }}
  </div>
{% endmacro %}

{% macro render_field(field) %}
  {% if field.type in ("HiddenField", "CSRFTokenField") %}
    {{ field() }}
  {% elif field.type == "FieldList" %}
    <h2>{{ field.label.text }}</h2>
    <p class="text-muted">Fill in the empty entry to add one. Clear an entry to remove it.</p>
    {% for entry in field %}
      <div class="entry">{% for child in entry %}{{ render_field(child) }}{% endfor %}</div>
    {% endfor %}
  {% elif field.type == "FormField" and "en" in field.form %}
    <fieldset class="languages">
      <legend>{{ field.label.text }}</legend>
      {{ render_hint(field) }}
      <div class="form-row">
        {% for child in field %}<div class="col-md-6">{{ render_input(child) }}</div>{% endfor %}
      </div>
    </fieldset>
  {% elif field.type == "FormField" %}
    <h2>{{ field.label.text }}</h2>
    <div class="entry">{% for child in field %}{{ render_field(child) }}{% endfor %}</div>
  {% else %}
    {{ render_input(field) }}
  {% endif %}
{% endmacro %}
