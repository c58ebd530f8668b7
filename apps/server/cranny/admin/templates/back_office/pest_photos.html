{% extends "back_office/form.html" %}

{% block introduction %}
  {% for photo in pest.photos %}
    <div class="card card-body flex-row align-items-center">
      {{ photo.asset_id | thumbnail }}
      <span class="mx-3 flex-grow-1">{{ photo.author }} · {{ photo.licence }}</span>
      <a href="{{ url_for('.remove_photo', record_id=pest.id, asset_id=photo.asset_id) }}">Remove</a>
    </div>
  {% endfor %}
{% endblock %}
