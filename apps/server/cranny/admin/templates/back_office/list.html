{% extends "admin/model/list.html" %}

{% block page_actions %}
  {% if admin_view.add_label %}
    <a class="btn btn-primary" href="{{ url_for('.add_record') }}">{{ admin_view.add_label }}</a>
  {% endif %}
{% endblock %}
