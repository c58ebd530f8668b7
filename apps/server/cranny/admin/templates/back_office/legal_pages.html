{% extends "admin/master.html" %}

{% block body %}
  <table class="table">
    <thead><tr><th>Page</th><th>Last changed</th></tr></thead>
    <tbody>
      {% for page_id, title in titles.items() %}
        <tr>
          <td><a href="{{ url_for('.edit_page', page_id=page_id) }}">{{ title.en }}</a></td>
          <td>
            {% if page_id in pages %}
              {{ pages[page_id].updated_at | local_time }}
            {% else %}
              <span class="text-danger">Missing. The shop takes no orders until every page exists.</span>
            {% endif %}
          </td>
        </tr>
      {% endfor %}
    </tbody>
  </table>
{% endblock %}
