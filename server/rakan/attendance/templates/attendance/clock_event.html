{% extends "backoffice/page.html" %}

{% block page %}
  <form method="post" class="rk-card rk-stack rk-narrow" data-busy>
    {% csrf_token %}
    {% if flag_labels %}<p class="rk-row">{% for label in flag_labels %}<span class="rk-chip rk-warning">{{ label }}</span>{% endfor %}</p>{% endif %}
    <dl class="rk-facts">{% for label, value in facts %}<dt>{{ label }}</dt><dd>{{ value }}</dd>{% endfor %}</dl>
    <p class="rk-muted">A clock event is never edited or deleted. A correction changes the hours that count.</p>
    <div class="rk-row">
      {% if can_review %}<button type="submit" class="rk-button rk-button-primary">Mark as reviewed</button>{% endif %}
      <a href="{% url 'admin:attendance_attendancecorrection_add' %}?employee={{ event.employee_id }}&amp;date={{ event.work_session_start_at|date:'Y-m-d' }}&amp;start_at={{ event.work_session_start_at|time:'H:i' }}" class="rk-button">File a correction</a>
    </div>
  </form>
{% endblock %}
