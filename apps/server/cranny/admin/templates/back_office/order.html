{% extends "admin/master.html" %}

{% macro render_action(endpoint, label, style) %}
  <a class="btn btn-{{ style }}" href="{{ url_for(endpoint, order_id=order.id) }}">{{ label }}</a>
{% endmacro %}

{% block heading %}
  {{ order.number }} <small class="text-muted">{{ order.status | label }}</small>
{% endblock %}

{% block page_actions %}
  {% if "shipped" in next_statuses %}{{ render_action(".ship_order", "Ship", "primary") }}{% endif %}
  {% if "delivered" in next_statuses %}{{ render_action(".deliver_order", "Mark as delivered", "primary") }}{% endif %}
  {% if can_refund %}{{ render_action(".refund_order", "Refund", "outline-dark") }}{% endif %}
  {% if "cancelled" in next_statuses %}{{ render_action(".cancel_order", "Cancel order", "outline-danger") }}{% endif %}
{% endblock %}

{% block body %}
  {% for withdrawal in order.withdrawals %}
    <div class="alert alert-{{ 'secondary' if withdrawal.settled_at else 'warning' }}">
      <strong>Withdrawal of {{ withdrawal.created_at | local_time }}:</strong>
      {% for line in order.lines if line.variant_id in withdrawal.quantities %}
        {{ withdrawal.quantities[line.variant_id] }} × {{ line.name.en }}, {{ line.size_label.en }}.
      {% endfor %}
      {% if withdrawal.settled_at %}
        Settled {{ withdrawal.settled_at | local_time }}.
      {% else %}
        <a href="{{ url_for('.settle_withdrawal', withdrawal_id=withdrawal.id) }}">Settle</a>
      {% endif %}
    </div>
  {% endfor %}
  <div class="row">
    <div class="col-lg-8">
      <table class="table">
        <thead><tr><th>Item</th><th>Quantity</th><th class="text-right">Amount</th></tr></thead>
        <tbody>
          {% for line in order.lines %}
            <tr>
              <td>{{ line.name.en }}, {{ line.size_label.en }}<br><small class="text-muted">{{ line.variant_id }}</small></td>
              <td>
                {% set withdrawn_quantity = order.withdrawn_quantities[line.variant_id] %}
                {% if withdrawn_quantity and order.status == "paid" %}
                  <strong class="text-danger">Ship {{ line.quantity - withdrawn_quantity }} of {{ line.quantity }}</strong>
                {% else %}
                  {{ line.quantity }}
                {% endif %}
              </td>
              <td class="text-right">{{ line.total_cents | euros }}</td>
            </tr>
          {% endfor %}
          <tr><td colspan="2">Shipping</td><td class="text-right">{{ order.shipping_cents | euros }}</td></tr>
          <tr><th colspan="2">Total</th><th class="text-right">{{ order.total_cents | euros }}</th></tr>
          {% for refund in order.refunds %}
            <tr>
              <td colspan="2">Refund, {{ "paid out" if refund.completed_at else "due" }}</td>
              <td class="text-right">{{ (-refund.amount_cents) | euros }}</td>
            </tr>
          {% endfor %}
        </tbody>
      </table>
    </div>
    <div class="col-lg-4">
      <div class="card card-body">
        <h2>Customer</h2>
        {% if order.address %}
          <address>
            {{ order.address.name }}<br>{{ order.address.street }}<br>
            {{ order.address.postcode }} {{ order.address.city }}<br>{{ order.address.country }}
          </address>
        {% endif %}
        {{ order.email or "The account was deleted." }}
      </div>
      <div class="card card-body">
        <h2>Timeline</h2>
        {% for change in order.timeline %}
          <div><span class="text-muted">{{ change.changed_at | local_time }}</span> {{ change.status | label }}</div>
        {% endfor %}
        {% if order.tracking_no %}<div class="mt-2">Tracking number: {{ order.tracking_no }}</div>{% endif %}
      </div>
    </div>
  </div>
{% endblock %}
