{% extends "admin/master.html" %}

{% block body %}
  <div class="row">
    {% for label, count, url in tasks %}
      <div class="col-sm-6 col-lg-4">
        <a class="card card-body task {{ 'is-due' if count }}" href="{{ url }}">
          <strong>{{ count }}</strong> {{ label }}
        </a>
      </div>
    {% endfor %}
  </div>
{% endblock %}
