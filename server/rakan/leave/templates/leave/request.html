{% extends "backoffice/page.html" %}

{% block actions %}
  {% if can_decide and leave_request.status == "pending" %}
    <a href="{% url 'admin:leave_leaverequest_reject_leave' leave_request.id %}" class="rk-button">Reject</a>
    <a href="{% url 'admin:leave_leaverequest_approve_leave' leave_request.id %}" class="rk-button rk-button-primary">Approve</a>
  {% elif can_decide and leave_request.status == "approved" %}
    <a href="{% url 'admin:leave_leaverequest_cancel_leave' leave_request.id %}" class="rk-button">Cancel this leave</a>
  {% endif %}
{% endblock %}

{% block page %}
  <div class="rk-card rk-stack rk-narrow">
    <p><span class="rk-chip rk-{{ tone }}">{{ leave_request.get_status_display }}</span></p>
    <dl class="rk-facts">{% for label, value in facts %}<dt>{{ label }}</dt><dd>{{ value }}</dd>{% endfor %}</dl>
  </div>
{% endblock %}
