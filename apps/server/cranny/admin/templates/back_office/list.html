{% extends "admin/model/list.html" %}
{% import "admin/model/layout.html" as model_layout with context %}

{% block page_actions %}
  {% if admin_view.add_label %}
    <a class="btn btn-primary" href="{{ url_for('.add_record') }}">{{ admin_view.add_label }}</a>
  {% endif %}
{% endblock %}

{% block model_menu_bar %}
  <div class="d-flex align-items-center mb-3">
    {% if search_supported %}{{ model_layout.search_form() }}{% endif %}
    <span class="ml-auto text-muted">{{ count }} {{ "entry" if count == 1 else "entries" }}</span>
  </div>
{% endblock %}

{% block empty_list_message %}
  <div class="py-4 text-center text-muted">
    {{ "Nothing matches this search." if search else "There is nothing here." }}
  </div>
{% endblock %}
